import { buildAvcC, joinBytes, viewOf } from '@homecam/protocol'
import { box, halfWords, words } from './boxes'

const DATA_REFERENCE = halfWords([0, 0, 0, 1])
const DPI_72 = 72 << 16
const MPEG4_AUDIO = 0x40
const AUDIO_STREAM = 0x15
/** The low byte of the channel count in an `mp4a` box. */
const CHANNELS_OFFSET = 25
const NAL = { lengthBytes: 4, typeMask: 0x1f, sps: 7, pps: 8 }

export function describeVideo(width: number, height: number, avcC: Uint8Array) {
  const compressorName = new Uint8Array(32)
  return box(
    'avc1',
    DATA_REFERENCE,
    words([0, 0, 0, 0]),
    halfWords([width, height]),
    words([DPI_72, DPI_72, 0]),
    halfWords([1]),
    compressorName,
    halfWords([24, 0xffff]),
    box('avcC', avcC)
  )
}

/** The avcC of a keyframe that opens with its own SPS and PPS. */
export function formatIn(keyframe: Uint8Array) {
  const sets: Uint8Array[] = []
  for (let start = NAL.lengthBytes; start < keyframe.length;) {
    if ((keyframe[start]! & NAL.typeMask) !== (sets.length === 0 ? NAL.sps : NAL.pps)) break
    const end = start + viewOf(keyframe).getUint32(start - NAL.lengthBytes)
    sets.push(keyframe.subarray(start, end))
    start = end + NAL.lengthBytes
  }
  return sets.length > 1 ? buildAvcC(sets[0]!, sets.slice(1)) : undefined
}

export function carriesFormat(keyframe: Uint8Array) {
  return formatIn(keyframe) !== undefined
}

export function describeSound(sampleRate: number, channels: number, config: Uint8Array) {
  const unknownBufferAndRates = new Uint8Array(11)
  const decoder = descriptor(
    4,
    Uint8Array.of(MPEG4_AUDIO, AUDIO_STREAM),
    unknownBufferAndRates,
    descriptor(5, config)
  )
  const stream = descriptor(3, Uint8Array.of(0, 0, 0), decoder, descriptor(6, Uint8Array.of(2)))
  return box(
    'mp4a',
    DATA_REFERENCE,
    words([0, 0]),
    halfWords([channels, 16, 0, 0, sampleRate > 0xffff ? 0 : sampleRate, 0]),
    box('esds', words([0]), stream)
  )
}

export function channelsOf(soundDescription: Uint8Array) {
  return soundDescription[CHANNELS_OFFSET]!
}

function descriptor(tag: number, ...contents: Uint8Array[]) {
  const body = joinBytes(contents)
  return joinBytes([Uint8Array.of(tag, body.length), body])
}
