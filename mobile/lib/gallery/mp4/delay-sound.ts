import { AAC_FRAME_SAMPLES, joinBytes, silentAacFrame } from '@homecam/protocol'
import type { Track } from './clip'
import { channelsOf } from './descriptions'

/** Opens a track with silence, whose bytes the caller must store just before `offset`. */
export function delaySound(track: Track, seconds: number, offset: number) {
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
