import { AAC_FRAME_SAMPLES, PICTURE_GAP_MS, joinBytes, silentAacFrame } from '@homecam/protocol'
import { blackFrame } from './black-frame'
import { findBoxes } from './boxes'
import {
  INDEX_SPACE,
  shownAt,
  TICKS_PER_MS,
  VIDEO_TIMESCALE,
  type Clip,
  type Sample,
  type Track,
} from './clip'
import { channelsOf, describeVideo, formatIn } from './sample-entries'
import { spreadFrames, usualStep } from './spread-frames'

const GAP_TICKS = (PICTURE_GAP_MS / 1000) * VIDEO_TIMESCALE
/** A camera that always sends few frames has not lost its picture between two of them. */
const GAP_FRAMES = 5
const BLACK_FRAME_TICKS = VIDEO_TIMESCALE
const USUAL_FRAME_TICKS = VIDEO_TIMESCALE / 30

/** The samples as they arrived. */
export type StoredClip = Omit<Clip, 'durationSec'>

export interface WrittenClip extends Clip {
  /** Where the picture was lost. */
  gaps: { atSec: number; durationSec: number }[]
}

/** In ticks. `before` is the first sample after it, unless it lasts to the end. */
interface Gap {
  start: number
  end: number
  before?: Sample
}

/**
 * Mends what stalls and losses did to a clip's timing, and changes no stored byte. The caller must
 * store `filler`, the black and silence that this takes, at the end of the index's space.
 */
export function repair(stored: StoredClip, endTicks?: number) {
  const { samples, earlyTicks } = spreadFrames(stored.video.samples)
  const askedTicks = endTicks === undefined ? 0 : endTicks + earlyTicks
  const spread = {
    ...stored,
    capturedAt: stored.capturedAt - earlyTicks / TICKS_PER_MS,
    durationSec: durationTicks(samples, askedTicks) / VIDEO_TIMESCALE,
    video: { ...stored.video, samples },
  }
  const { video, gaps, black } = fillGaps(spread, INDEX_SPACE)
  const { sound, silence } =
    stored.sound && earlyTicks > 0
      ? delaySound(stored.sound, earlyTicks / VIDEO_TIMESCALE, INDEX_SPACE - black.length)
      : { sound: stored.sound, silence: new Uint8Array() }
  const clip: WrittenClip = { ...spread, video, sound, gaps }
  return { clip, filler: joinBytes([silence, black]) }
}

function durationTicks(samples: Sample[], askedTicks: number) {
  const lastShown = samples.reduce((last, sample) => Math.max(last, shownAt(sample)), 0)
  if (askedTicks > lastShown) return askedTicks
  const [first, second] = samples
  return lastShown + (second ? second.time - first!.time : USUAL_FRAME_TICKS)
}

/**
 * Finds where the picture was lost, and shows black there, since a held frame would pass for a
 * still scene. The caller must store `black` just before `offset`.
 */
function fillGaps({ video, width, height, durationSec }: Clip, offset: number) {
  const found = findGaps(video.samples, Math.round(durationSec * VIDEO_TIMESCALE))
  const gaps = found.map(({ start, end }) => ({
    atSec: start / VIDEO_TIMESCALE,
    durationSec: (end - start) / VIDEO_TIMESCALE,
  }))
  if (gaps.length === 0) return { video, gaps, black: new Uint8Array() }

  const frames = [0, 1].map((number) => blackFrame(width, height, number))
  const black = joinBytes(frames)
  const entry = findBoxes(video.description, 'avc1').length
  const samples: Sample[] = []
  const fill = (gap: Gap | undefined) => {
    if (!gap) return
    for (let index = 0; index < Math.round((gap.end - gap.start) / BLACK_FRAME_TICKS); index++) {
      const size = frames[index % 2]!.length
      const from = offset - (index % 2 === 0 ? black.length : size)
      const time = gap.start + index * BLACK_FRAME_TICKS
      samples.push({ offset: from, size, time, shift: 0, key: true, entry })
    }
  }
  const gapBefore = new Map(found.map((gap) => [gap.before, gap]))
  for (const sample of video.samples) {
    // Any other frame builds on those before the gap, which a keyframe in between would replace.
    if (sample.key) fill(gapBefore.get(sample))
    const time = Math.max(sample.time, (samples[samples.length - 1]?.time ?? -Infinity) + 1)
    samples.push({ ...sample, time, shift: Math.max(shownAt(sample) - time, 0) })
  }
  fill(gapBefore.get(undefined))
  const blackFormat = describeVideo(width, height, formatIn(frames[0]!)!)
  const description = joinBytes([video.description, blackFormat])
  return { video: { ...video, description, samples }, gaps, black }
}

function findGaps(samples: Sample[], clipEnd: number) {
  const step = usualStep(samples.map(({ time }) => time))
  const frameTicks = step !== undefined && samples.length > GAP_FRAMES ? step : 1
  const longest = Math.max(GAP_TICKS, GAP_FRAMES * frameTicks)
  const gaps: Gap[] = []
  let lastShown = 0
  for (const before of [...samples, undefined]) {
    const end = before ? shownAt(before) : clipEnd
    if (end - lastShown > longest) gaps.push({ start: lastShown + frameTicks, end, before })
    lastShown = Math.max(lastShown, end)
  }
  return gaps
}

/** Opens a track with silence, whose bytes the caller must store just before `offset`. */
function delaySound(track: Track, seconds: number, offset: number) {
  const delay = Math.round(seconds * track.timescale)
  const delayed = track.samples.map((sample) => ({ ...sample, time: sample.time + delay }))
  const startsAt = delayed[0]?.time ?? 0
  const frame = silentAacFrame(channelsOf(track.description))
  const count = Math.max(Math.ceil(startsAt / AAC_FRAME_SAMPLES), 0)
  const silent = Array.from({ length: count }, (_, index) => ({
    offset: offset - (count - index) * frame.length,
    size: frame.length,
    time: startsAt - (count - index) * AAC_FRAME_SAMPLES,
    shift: 0,
    key: true,
  }))
  return {
    sound: { ...track, samples: silent.concat(delayed) },
    silence: joinBytes(silent.map(() => frame)),
  }
}
