import { AAC_FRAME_SAMPLES, joinBytes, silentAacFrame } from '@homecam/protocol'
import type { OpenFile } from '@/lib/platform/files/types'
import { keyframeTimes, shownAt, type Clip, type Sample, type Track } from './clip'
import { writeHead } from './movie-box'
import { channelsOf } from './sample-entries'
import { chunksOf } from './sample-table'

/** Lets a time that was rounded on its way through a slider still name its keyframe. */
const SNAP_SLACK_SEC = 0.002
const BLOCK_BYTES = 1024 * 1024

/** The start snaps back to a keyframe, and the end forward to one or to the clip's end. */
export interface TrimRange {
  startSec: number
  endSec: number
}

export function trimmedBytes(clip: Clip, range: TrimRange) {
  return planTrim(clip, range).fileSize
}

/** Copies only the samples in the range to `target`, which must be empty. */
export async function writeTrim(clip: Clip, source: OpenFile, target: OpenFile, range: TrimRange) {
  const { trimmed, silence, ranges, headSize, fileSize } = planTrim(clip, range)
  for (const sample of samplesOf(trimmed)) sample.offset += headSize
  await target.write(0, joinBytes([writeHead(trimmed, fileSize), silence]))
  await copyBytes(source, ranges, target, headSize + silence.length)
}

function planTrim(clip: Clip, range: TrimRange) {
  const snapped = snap(clip, range)
  const trimmed = cut(clip, snapped)
  const inFileOrder = samplesOf(trimmed).sort((a, b) => a.offset - b.offset)
  let silence = new Uint8Array()
  const firstSound = trimmed.sound?.samples[0]
  // A frame of sound that begins before the cut holds some of what was trimmed away.
  if (snapped.startSec > 0 && firstSound && firstSound.time < 0) {
    silence = silentAacFrame(channelsOf(trimmed.sound!.description))
    inFileOrder.splice(inFileOrder.indexOf(firstSound), 1)
    Object.assign(firstSound, { offset: 0, size: silence.length })
  }
  const ranges = chunksOf(inFileOrder)
  let dataSize = silence.length
  for (const sample of inFileOrder) {
    sample.offset = dataSize
    dataSize += sample.size
  }
  const headSize = writeHead(trimmed).length
  return { trimmed, silence, ranges, headSize, fileSize: headSize + dataSize }
}

function snap(clip: Clip, range: TrimRange): TrimRange {
  const times = keyframeTimes(clip)
  const startSec = times.filter((time) => time <= range.startSec + SNAP_SLACK_SEC).pop() ?? 0
  const endSec = times.find((time) => time > startSec && time >= range.endSec - SNAP_SLACK_SEC)
  return { startSec, endSec: endSec ?? clip.durationSec }
}

function cut(clip: Clip, { startSec, endSec }: TrimRange): Clip {
  const { video, sound } = clip
  const lastSec = endSec < clip.durationSec ? endSec : Infinity
  return {
    ...clip,
    capturedAt: clip.capturedAt + startSec * 1000,
    durationSec: endSec - startSec,
    video: cutVideo(video, ticksOf(video, startSec), ticksOf(video, lastSec)),
    sound: sound && cutSound(sound, ticksOf(sound, startSec), ticksOf(sound, lastSec)),
  }
}

function cutVideo(track: Track, start: number, end: number) {
  const nextKey = track.samples.find((sample) => sample.key && shownAt(sample) >= end)
  const decodedBy = nextKey?.time ?? Infinity
  return keep(track, start, (sample) => shownAt(sample) >= start && sample.time < decodedBy)
}

/** Some players let a last frame sound in full, so one that reaches past the end is left out. */
function cutSound(track: Track, start: number, end: number) {
  return keep(track, start, ({ time }) => {
    const frameEnd = time + AAC_FRAME_SAMPLES
    return frameEnd > start && frameEnd <= end
  })
}

function keep(track: Track, start: number, isKept: (sample: Sample) => boolean): Track {
  const kept = track.samples.filter(isKept)
  return { ...track, samples: kept.map((sample) => ({ ...sample, time: sample.time - start })) }
}

function ticksOf({ timescale }: Track, seconds: number) {
  return Math.round(seconds * timescale)
}

function samplesOf({ video, sound }: Clip) {
  return video.samples.concat(sound?.samples ?? [])
}

/** Writes the source's ranges one after another, holding little more than a block at a time. */
export async function copyBytes(
  source: OpenFile,
  ranges: { offset: number; size: number }[],
  target: OpenFile,
  targetOffset: number
) {
  let written = targetOffset
  let held: Uint8Array[] = []
  let heldBytes = 0
  const flush = async () => {
    await target.write(written, joinBytes(held))
    written += heldBytes
    held = []
    heldBytes = 0
  }
  for (const { offset, size } of ranges) {
    for (let done = 0; done < size; done += BLOCK_BYTES) {
      const length = Math.min(BLOCK_BYTES, size - done)
      const block = await source.read(offset + done, length)
      if (block.length < length) throw new Error('The clip is shorter than its index says')
      held.push(block)
      heldBytes += length
      if (heldBytes >= BLOCK_BYTES) await flush()
    }
  }
  if (heldBytes > 0) await flush()
}
