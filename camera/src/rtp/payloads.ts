// node-datachannel has no packetizer for VP8, and its others send a whole frame at once, so that
// no packet can be numbered for the link's estimate, or held back by it.
import type { VideoFrame } from '../media/frames'
import { splitNals } from '../media/nal'

/** Leaves room for the RTP, SRTP, TURN and IPv6 headers within the smallest IPv6 MTU. */
export const MAX_PAYLOAD_BYTES = 1140

const SPS = 7
const FU_A = 28
/** SEI, access unit delimiter and filler. No decoder needs them, and some trip over them. */
const NEEDLESS_UNITS = new Set([6, 9, 12])

/** One RTP payload in two parts, so that the frame's bytes are copied only once, when sent. */
export interface Payload {
  prefix: number[]
  body: Buffer
}

/** Splits a frame as RFC 6184 (H.264) or RFC 7741 (VP8) says. */
export function splitFrame(frame: VideoFrame): Payload[] {
  if (frame.format.codec === 'vp8') {
    return slices(frame.data).map((body, index) => ({ prefix: [index === 0 ? 0x10 : 0], body }))
  }
  const units = splitNals(frame.data).filter((unit) => !NEEDLESS_UNITS.has(unitType(unit)))
  if (frame.key && !units.some((unit) => unitType(unit) === SPS)) {
    units.unshift(...frame.format.parameterSets)
  }
  return units.flatMap(splitUnit)
}

function splitUnit(unit: Buffer): Payload[] {
  if (unit.length <= MAX_PAYLOAD_BYTES) return [{ prefix: [], body: unit }]
  const indicator = (unit[0]! & 0xe0) | FU_A
  return slices(unit.subarray(1)).map((body, index, all) => {
    const position = (index === 0 ? 0x80 : 0) | (index === all.length - 1 ? 0x40 : 0)
    return { prefix: [indicator, position | unitType(unit)], body }
  })
}

function slices(data: Buffer) {
  const count = Math.ceil(data.length / (MAX_PAYLOAD_BYTES - 2))
  const size = Math.ceil(data.length / count)
  return Array.from({ length: count }, (_, index) =>
    data.subarray(index * size, (index + 1) * size)
  )
}

function unitType(unit: Buffer) {
  return unit[0]! & 0x1f
}
