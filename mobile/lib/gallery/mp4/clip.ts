import type { Rotation } from '@homecam/protocol'

export const VIDEO_TIMESCALE = 90_000
export const TICKS_PER_MS = VIDEO_TIMESCALE / 1000
/** Holds the index of `MAX_CLIP_FRAMES` frames, however uneven their times. */
export const INDEX_SPACE = 1_500_000

export interface Sample {
  offset: number
  size: number
  /** When it is decoded, in its track's ticks from the clip's start. It can be just before that. */
  time: number
  /** How much later it is shown. */
  shift: number
  key: boolean
  /** Which of its track's descriptions it follows, counted from 0. Left out for the first. */
  entry?: number
}

export interface Track {
  timescale: number
  /** A whole `mp4a` box, or an `avc1` box for each format that the picture has. */
  description: Uint8Array
  samples: Sample[]
}

/** All that an MP4's index says. */
export interface Clip {
  /** In milliseconds since 1970. */
  capturedAt: number
  durationSec: number
  /** As coded, before the rotation. */
  width: number
  height: number
  rotation: Rotation
  video: Track
  sound?: Track
}

export function shownAt({ time, shift }: Sample) {
  return time + shift
}

/** In seconds, in the order in which they are shown. */
export function frameTimes({ video }: Clip) {
  return video.samples.map((sample) => shownAt(sample) / video.timescale).sort((a, b) => a - b)
}

/** In seconds. The first is 0. */
export function keyframeTimes({ video }: Clip) {
  return video.samples.filter(({ key }) => key).map((key) => shownAt(key) / video.timescale)
}
