import { AAC_FRAME_SAMPLES } from '@homecam/protocol'
import { isSlice, nalType, type NalCodec } from '../../media/access-units'
import type { AudioFormat } from '../../media/frames'
import { splitAtStartCodes, splitNals } from '../../media/nal'
import type { SoundFormat } from '../../media/sound-converter'
import type { PicturePacket, SoundPacket } from '../feed'

const MAX_FRAME_BYTES = 16_000_000
/** Units and fragments. Each costs memory, however few bytes it has. */
const MAX_FRAME_PARTS = 32_000
const PACKETS = {
  h264: { aggregate: 24, fragment: 28, headerBytes: 1 },
  hevc: { aggregate: 48, fragment: 49, headerBytes: 2 },
}

export interface RtpPacket {
  payload: Buffer
  /** In milliseconds from the first packet. It does not wrap. */
  time: number
  marker: boolean
  afterLoss: boolean
}

export type Depacketizer = (packet: RtpPacket) => void

/** Reads one track's packets (RFC 3550), and leaves out malformed ones. */
export function rtpReader(clockRate: number, onPacket: Depacketizer) {
  let last: { sequence: number; timestamp: number } | undefined
  let ticks = 0
  return (bytes: Buffer) => {
    if (bytes.length < 12 || bytes[0]! >> 6 !== 2) return
    let start = 12 + 4 * (bytes[0]! & 0x0f)
    if (bytes[0]! & 0x10) {
      start += 4 + (start + 4 <= bytes.length ? 4 * bytes.readUInt16BE(start + 2) : 0)
    }
    const end = bytes.length - (bytes[0]! & 0x20 ? bytes.at(-1)! : 0)
    const sequence = bytes.readUInt16BE(2)
    const timestamp = bytes.readUInt32BE(4)
    const afterLoss = last !== undefined && sequence !== ((last.sequence + 1) & 0xffff)
    ticks += (timestamp - (last?.timestamp ?? timestamp)) | 0
    last = { sequence, timestamp }
    if (start >= end) return
    const time = (ticks * 1000) / clockRate
    onPacket({ payload: bytes.subarray(start, end), time, marker: bytes[1]! >= 0x80, afterLoss })
  }
}

/** H.264 (RFC 6184) and H.265 (RFC 7798). A frame is handed over with its last packet. */
export function videoDepacketizer(
  codec: NalCodec,
  parameterSets: Buffer[],
  onPicture: (picture: PicturePacket) => void
): Depacketizer {
  const { aggregate, fragment, headerBytes } = PACKETS[codec]
  let nals = [...parameterSets]
  let fragments: Buffer[] = []
  let bytes = 0
  let hasSlice = false
  let frameTime = 0
  let markedTime: number | undefined
  let trustMarkers = true

  const startFrame = () => {
    nals = []
    fragments = []
    bytes = 0
    hasSlice = false
  }

  const flush = () => {
    if (!hasSlice) return false
    onPicture({ codec, nals, time: frameTime })
    startFrame()
    return true
  }

  const addFragment = (payload: Buffer) => {
    const flags = payload[headerBytes] ?? 0
    if (flags & 0x80) fragments = [fragmentedHeader(codec, payload, flags)]
    if (fragments.length === 0) return []
    fragments.push(payload.subarray(headerBytes + 1))
    return flags & 0x40 ? [Buffer.concat(fragments.splice(0))] : []
  }

  const unitsIn = (payload: Buffer) => {
    const type = nalType(codec, payload)
    if (type === fragment) return addFragment(payload)
    return type === aggregate ? splitNals(payload.subarray(headerBytes), 2) : [payload]
  }

  return ({ payload, time, marker, afterLoss }) => {
    if (time !== frameTime) flush()
    frameTime = time
    if (afterLoss) fragments = []
    const units = unitsIn(payload).flatMap(splitAtStartCodes)
    const parts = nals.length + fragments.length + units.length
    bytes += payload.length
    if (bytes > MAX_FRAME_BYTES || parts > MAX_FRAME_PARTS) return startFrame()
    if (units.some((nal) => isSlice(codec, nal))) {
      hasSlice = true
      // Some cameras mark the end of every slice. Only the next frame then shows where one ends.
      if (time === markedTime) trustMarkers = false
    }
    nals.push(...units)
    if (marker && trustMarkers && flush()) markedTime = time
  }
}

function fragmentedHeader(codec: NalCodec, payload: Buffer, flags: number) {
  if (codec === 'h264') return Buffer.from([(payload[0]! & 0xe0) | (flags & 0x1f)])
  return Buffer.from([(payload[0]! & 0x81) | ((flags & 0x3f) << 1), payload[1]!])
}

/** AAC in the high bit rate mode of RFC 3640: several frames to a packet, or one over several. */
export function aacDepacketizer(
  format: AudioFormat,
  onSound: (sound: SoundPacket) => void
): Depacketizer {
  const frameMs = (AAC_FRAME_SAMPLES * 1000) / format.sampleRate
  let partial = { time: NaN, data: Buffer.alloc(0) }
  return ({ payload, time }) => {
    const count = payload.length < 2 ? 0 : payload.readUInt16BE(0) >> 4
    if (payload.length < 2 + 2 * count) return
    const earlier = partial.time === time ? [partial.data] : []
    let data = Buffer.concat([...earlier, payload.subarray(2 + 2 * count)])
    const sentUpTo = time + count * frameMs
    for (let index = 0; index < count; index++) {
      const size = payload.readUInt16BE(2 + 2 * index) >> 3
      if (size > data.length) return void (partial = { time, data })
      const frame = withoutAdts(data.subarray(0, size))
      onSound({ format, data: frame, time: time + index * frameMs, sentUpTo })
      data = data.subarray(size)
    }
    partial.time = NaN
  }
}

/** Some cameras leave a file's framing on each AAC frame. */
function withoutAdts(frame: Buffer) {
  if (frame.length < 9 || (frame.readUInt16BE(0) & 0xfff6) !== 0xfff0) return frame
  return frame.subarray(frame[1]! & 1 ? 7 : 9)
}

export function g711Depacketizer(
  format: SoundFormat,
  onSound: (sound: SoundPacket) => void
): Depacketizer {
  return ({ payload, time }) => onSound({ format, data: payload, time, sentUpTo: time })
}
