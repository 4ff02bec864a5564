import type { Picture } from './picture'
import type { Thresholds } from './sensitivity'

/** Brightness is averaged over spots of this many pixels a side, which evens out noise. */
const SPOT = 3
/** The picture is cut into this many regions a side. */
const REGIONS = 7
const MIN_CHANGED_SPOTS = 3
const WHOLE_PICTURE_SHARE = 0.6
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

/** Compares each picture with the one before. */
export class MotionDetector {
  private previous?: { spots: Float32Array; width: number }
  private wasChanging = false
  private settledAt = -Infinity
  private regionMovedAt = new Float64Array(REGIONS ** 2).fill(-Infinity)

  compare(picture: Picture, { contrast, area }: Thresholds): Change {
    const { previous, wasChanging } = this
    const spots = brightnessOf(picture)
    this.previous = { spots, width: picture.width }
    this.wasChanging = false
    if (previous?.spots.length !== spots.length || previous.width !== picture.width)
      return NO_CHANGE

    const counts = changesByRegion(
      previous.spots,
      spots,
      Math.floor(picture.width / SPOT),
      contrast
    )
    const regions = [...counts.keys()].filter((region) => counts[region]! >= MIN_CHANGED_SPOTS)
    if (regions.length > counts.length * WHOLE_PICTURE_SHARE) {
      this.settledAt = picture.at + SETTLE_MS
      return { ...NO_CHANGE, isWholePicture: true }
    }
    const changed = counts.reduce((sum, count) => sum + count)
    this.wasChanging = picture.at >= this.settledAt && changed >= spots.length * area
    // A burnt-in clock or a keyframe changes one picture. What moves also changes the next.
    if (!wasChanging || !this.wasChanging) return NO_CHANGE

    const isNew = regions.some(
      (region) => picture.at - this.regionMovedAt[region]! > FAMILIAR_FOR_MS
    )
    for (const region of regions) this.regionMovedAt[region] = picture.at
    return { ...NO_CHANGE, isMotion: true, isNew }
  }

  /** The next picture is compared with nothing. */
  forget() {
    this.previous = undefined
  }
}

function brightnessOf({ width, height, rgb }: Picture) {
  const [columns, rows] = [Math.floor(width / SPOT), Math.floor(height / SPOT)]
  const spots = new Float32Array(columns * rows)
  for (let y = 0; y < rows * SPOT; y++) {
    let byte = y * width * 3
    const rowStart = Math.floor(y / SPOT) * columns
    for (let column = 0; column < columns; column++) {
      let sum = 0
      for (let x = 0; x < SPOT; x++, byte += 3)
        sum += rgb[byte]! + 2 * rgb[byte + 1]! + rgb[byte + 2]!
      spots[rowStart + column]! += sum / (4 * SPOT * SPOT)
    }
  }
  return spots
}

function changesByRegion(
  before: Float32Array,
  now: Float32Array,
  columns: number,
  contrast: number
) {
  const counts = new Uint32Array(REGIONS ** 2)
  for (let spot = 0; spot < now.length; spot++) {
    if (Math.abs(now[spot]! - before[spot]!) < contrast) continue
    const across = Math.floor(((spot % columns) * REGIONS) / columns)
    const down = Math.floor((spot * REGIONS) / now.length)
    counts[down * REGIONS + across]!++
  }
  return counts
}
