import type { Picture } from '../media/picture'
import type { Thresholds } from './sensitivity'
import { aboveNoise, brightnessOf, difference, patchesOf, type Spots } from './spots'

/** The picture is cut into this many regions a side. */
const REGIONS = 7
const MIN_CHANGED_SPOTS = 3
const WHOLE_PICTURE_SHARE = 0.6
const IN_PATCHES_SHARE = 0.7
/** A shaken camera changes most regions, but only their edges rise above the rest. */
const SHAKEN_SHARE = 0.25
/** Of the area that must change, this much must be above the noise. */
const SURE_SHARE = 0.25
const MIN_SURE_SPOTS = 5
/** Slow movement adds up over a few pictures, and noise does not. */
const KEPT_PICTURES = 5
/** A camera's exposure takes a moment to follow a lamp or a turn. */
const SETTLE_MS = 1000
const FAMILIAR_FOR_MS = 10_000

export interface Change {
  isMotion: boolean
  /** Most of the picture changed at once: a lamp, night vision, or a turn of the camera. */
  isWholePicture: boolean
  /** It reaches a region that has lately been still, as a fan or a tree does not. */
  isNew: boolean
}

const NO_CHANGE: Change = { isMotion: false, isWholePicture: false, isNew: false }

/** Compares each picture with the one before, and sets aside what noise explains. */
export class MotionDetector {
  /** The oldest first. */
  private kept: Spots[] = []
  private wasChanging = false
  private settledAt = -Infinity
  private regionMovedAt = new Float64Array(REGIONS ** 2).fill(-Infinity)

  compare(picture: Picture, { contrast, area }: Thresholds): Change {
    const { wasChanging } = this
    const now = brightnessOf(picture)
    const earlier = this.kept.filter(
      ({ columns, values }) => columns === now.columns && values.length === now.values.length
    )
    this.kept = [...earlier, now].slice(-KEPT_PICTURES)
    this.wasChanging = false
    if (earlier.length === 0) return NO_CHANGE

    const change = difference(now, earlier.at(-1)!)
    const changed = spotsReaching(contrast, change)
    const needed = now.values.length * area
    if (changed.length < needed) return NO_CHANGE
    const tests = [change, difference(now, earlier[0]!)].map(aboveNoise)
    const sure = changed.filter((spot) => tests.some((isAboveNoise) => isAboveNoise(spot)))

    if (isWholePicture(change, changed, sure, contrast)) {
      this.settledAt = picture.at + SETTLE_MS
      return { ...NO_CHANGE, isWholePicture: true }
    }
    const isSure = sure.length >= Math.max(needed * SURE_SHARE, MIN_SURE_SPOTS)
    this.wasChanging = isSure && picture.at >= this.settledAt
    // A burnt-in clock changes one picture. What moves also changes the next.
    if (!wasChanging || !this.wasChanging) return NO_CHANGE

    const regions = regionsOf(sure, now)
    const isNew = regions.some(
      (region) => picture.at - this.regionMovedAt[region]! > FAMILIAR_FOR_MS
    )
    for (const region of regions) this.regionMovedAt[region] = picture.at
    return { ...NO_CHANGE, isMotion: true, isNew }
  }

  /** The next picture is compared with nothing. */
  forget() {
    this.kept = []
  }
}

/** A coarse keyframe also changes most regions, but in single spots, which no patch follows. */
function isWholePicture(change: Spots, changed: number[], sure: number[], contrast: number) {
  const shareOfRegions = (spots: number[]) => regionsOf(spots, change).length / REGIONS ** 2
  if (shareOfRegions(changed) <= WHOLE_PICTURE_SHARE) return false
  const inPatches = spotsReaching(contrast, patchesOf(change))
  return inPatches.length > changed.length * IN_PATCHES_SHARE || shareOfRegions(sure) > SHAKEN_SHARE
}

function spotsReaching(contrast: number, { values }: Spots) {
  const spots: number[] = []
  for (let spot = 0; spot < values.length; spot++) {
    if (Math.abs(values[spot]!) >= contrast) spots.push(spot)
  }
  return spots
}

/** The regions that hold several of these spots. */
function regionsOf(spots: number[], { values, columns }: Spots) {
  const counts = new Uint32Array(REGIONS ** 2)
  for (const spot of spots) {
    const across = Math.floor(((spot % columns) * REGIONS) / columns)
    const down = Math.floor((spot * REGIONS) / values.length)
    counts[down * REGIONS + across]!++
  }
  return [...counts.keys()].filter((region) => counts[region]! >= MIN_CHANGED_SPOTS)
}
