import { AAC_FRAME_SAMPLES } from '@homecam/protocol'
import type { OpenFile } from '../files/types'
import { shownAt, type Clip, type Sample, type Track } from './clip'
import { copyBytes } from './copy'
import { chunksOf } from './sample-table'
import { writeHead } from './write-head'

/** Lets a time that was rounded on its way through a slider still name its keyframe. */
const SNAP_SLACK_SEC = 0.002

/** The start snaps back to a keyframe, and the end forward to one or to the clip's end. */
export interface TrimRange {
  startSec: number
  endSec: number
}

/** In seconds. The first is 0. */
export function keyframeTimes({ video }: Clip) {
  return video.samples.filter(({ key }) => key).map((key) => shownAt(key) / video.timescale)
}

export function trimmedBytes(clip: Clip, range: TrimRange) {
  return planTrim(clip, range).fileSize
}

/** Copies only the samples in the range to `target`, which must be empty. */
export async function writeTrim(clip: Clip, source: OpenFile, target: OpenFile, range: TrimRange) {
  const { trimmed, ranges, headSize, fileSize } = planTrim(clip, range)
  for (const sample of samplesOf(trimmed)) sample.offset += headSize
  await target.write(0, writeHead(trimmed, fileSize))
  await copyBytes(source, ranges, target, headSize)
}

function planTrim(clip: Clip, range: TrimRange) {
  const trimmed = cut(clip, snap(clip, range))
  const inFileOrder = samplesOf(trimmed).sort((a, b) => a.offset - b.offset)
  const ranges = chunksOf(inFileOrder)
  let dataSize = 0
  for (const sample of inFileOrder) {
    sample.offset = dataSize
    dataSize += sample.size
  }
  const headSize = writeHead(trimmed).length
  return { trimmed, ranges, headSize, fileSize: headSize + dataSize }
}

function snap(clip: Clip, range: TrimRange): TrimRange {
  const times = keyframeTimes(clip)
  const startSec = times.filter((time) => time <= range.startSec + SNAP_SLACK_SEC).pop() ?? 0
  const endSec = times.find((time) => time > startSec && time >= range.endSec - SNAP_SLACK_SEC)
  return { startSec, endSec: endSec ?? clip.durationSec }
}

function cut(clip: Clip, range: TrimRange): Clip {
  const { video, sound } = clip
  return {
    ...clip,
    capturedAt: clip.capturedAt + range.startSec * 1000,
    durationSec: range.endSec - range.startSec,
    video: cutTrack(video, range, (start, end) => {
      const next = video.samples.find((sample) => sample.key && shownAt(sample) >= end)
      const decodedBy = next?.time ?? Infinity
      return (sample) => shownAt(sample) >= start && sample.time < decodedBy
    }),
    sound:
      sound &&
      cutTrack(sound, range, (start, end) => {
        return ({ time }) => time + AAC_FRAME_SAMPLES > start && time < end
      }),
  }
}

function cutTrack(
  track: Track,
  { startSec, endSec }: TrimRange,
  between: (start: number, end: number) => (sample: Sample) => boolean
): Track {
  const start = Math.round(startSec * track.timescale)
  const kept = track.samples.filter(between(start, Math.round(endSec * track.timescale)))
  return { ...track, samples: kept.map((sample) => ({ ...sample, time: sample.time - start })) }
}

function samplesOf({ video, sound }: Clip) {
  return video.samples.concat(sound?.samples ?? [])
}
