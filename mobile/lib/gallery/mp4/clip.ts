import type { Rotation } from '@homecam/protocol'

export const VIDEO_TIMESCALE = 90_000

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
