// node-datachannel reads no arrival times and has no handler for keyframe requests. Its
// RtcpNackResponder resends past the pacing, and tells nobody of the loss.
const TRANSPORT_FEEDBACK = 205
const PAYLOAD_FEEDBACK = 206
const NACK = 1
const ARRIVAL_TIMES = 15
const KEYFRAME_REQUESTS = new Set([1, 4])
const FEEDBACK_HEADER_BYTES = 12
/** Two bytes can report 8191 losses, so a packet's size is no limit. */
const MAX_ARRIVALS = 2 ** 16

export interface Arrival {
  /** The packet's 16-bit transport-wide number. */
  sequence: number
  /** In milliseconds on the viewer's clock. Null for a packet that did not arrive. */
  at: number | null
}

export interface Feedback {
  arrivals: Arrival[]
  /** RTP sequence numbers to send again. */
  missing: number[]
  wantsKeyframe: boolean
}

/** Reads a viewer's compound RTCP packet (RFC 4585). Whatever is cut short is ignored. */
export function readFeedback(compound: Buffer): Feedback {
  const feedback: Feedback = { arrivals: [], missing: [], wantsKeyframe: false }
  for (let offset = 0; offset + 4 <= compound.length;) {
    const format = compound[offset]! & 0x1f
    const type = compound[offset + 1]
    const end = offset + 4 + compound.readUInt16BE(offset + 2) * 4
    const body = compound.subarray(offset + FEEDBACK_HEADER_BYTES, end)
    if (type === PAYLOAD_FEEDBACK && KEYFRAME_REQUESTS.has(format)) feedback.wantsKeyframe = true
    if (type === TRANSPORT_FEEDBACK && format === NACK) readMissing(body, feedback.missing)
    if (type === TRANSPORT_FEEDBACK && format === ARRIVAL_TIMES)
      readArrivals(body, feedback.arrivals)
    offset = end
  }
  return feedback
}

function readMissing(body: Buffer, missing: number[]) {
  for (let offset = 0; offset + 4 <= body.length; offset += 4) {
    const first = body.readUInt16BE(offset)
    const mask = (body.readUInt16BE(offset + 2) << 1) | 1
    for (let bit = 0; bit <= 16; bit++) if (mask & (1 << bit)) missing.push((first + bit) & 0xffff)
  }
}

/** draft-holmer-rmcat-transport-wide-cc-extensions-01. A status is also its delta's size. */
function readArrivals(body: Buffer, arrivals: Arrival[]) {
  if (body.length < 8) return
  const first = body.readUInt16BE(0)
  const count = Math.min(body.readUInt16BE(2), MAX_ARRIVALS - arrivals.length)
  let at = body.readIntBE(4, 3) * 64
  let offset = 8
  const statuses: number[] = []
  for (; statuses.length < count && offset + 2 <= body.length; offset += 2) {
    statuses.push(...readStatusChunk(body.readUInt16BE(offset)))
  }
  for (const [index, size] of statuses.slice(0, count).entries()) {
    if (size > 2 || offset + size > body.length) return
    if (size > 0) at += (size === 1 ? body.readUInt8(offset) : body.readInt16BE(offset)) / 4
    arrivals.push({ sequence: (first + index) & 0xffff, at: size > 0 ? at : null })
    offset += size
  }
}

function readStatusChunk(chunk: number) {
  const isRun = (chunk & 0x8000) === 0
  if (isRun) return new Array<number>(chunk & 0x1fff).fill(chunk >> 13)
  const bits = chunk & 0x4000 ? 2 : 1
  return Array.from(
    { length: 14 / bits },
    (_, index) => (chunk >> (14 - bits * (index + 1))) & (2 ** bits - 1)
  )
}
