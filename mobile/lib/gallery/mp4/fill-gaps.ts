import { joinBytes, PICTURE_GAP_MS } from '@homecam/protocol'
import { blackFrame } from './black-frame'
import { findBoxes } from './boxes'
import { shownAt, VIDEO_TIMESCALE, type Clip, type Sample } from './clip'
import { describeVideo, formatIn } from './descriptions'
import { usualStep } from './spread-frames'

const GAP_TICKS = (PICTURE_GAP_MS / 1000) * VIDEO_TIMESCALE
/** A camera that always sends few frames has not lost its picture between two of them. */
const GAP_FRAMES = 5
const BLACK_FRAME_TICKS = VIDEO_TIMESCALE

/** In ticks. `before` is the first sample after it, unless it lasts to the end. */
interface Gap {
  start: number
  end: number
  before?: Sample
}

/**
 * Finds where the picture was lost, and shows black there, since a held frame would pass for a
 * still scene. The caller must store `black` just before `offset`.
 */
export function fillGaps({ video, width, height, durationSec }: Clip, offset: number) {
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
