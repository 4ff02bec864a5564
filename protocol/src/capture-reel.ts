import { joinBytes, viewOf } from './capture-bytes'

export const AAC_FRAME_SAMPLES = 1024

/** An AAC-LC frame whose one element, a single channel or a pair, has no spectral bands. */
export function silentAacFrame(channels: number) {
  return channels === 1
    ? Uint8Array.of(0x00, 0xc8, 0x00, 0x07)
    : Uint8Array.of(0x20, 0x64, 0x00, 0x01, 0x90, 0x00, 0x0e)
}

/** An H.264 stream's AVCDecoderConfigurationRecord, for NAL units with four-byte lengths. */
export function buildAvcC(sps: Uint8Array, pictureSets: Uint8Array[]) {
  const sized = (set: Uint8Array) => [set.length >> 8, set.length & 0xff, ...set]
  const highProfileTail = sps[1] === 100 ? [0xfd, 0xf8, 0xf8, 0] : []
  const head = [1, ...sps.subarray(1, 4), 0xff, 0xe1, ...sized(sps), pictureSets.length]
  return Uint8Array.from([...head, ...pictureSets.flatMap(sized), ...highProfileTail])
}

export const MAX_RECORD_BYTES = 32 * 1024 * 1024
/** Past either of these the camera starts the next clip, so that a clip's index stays bounded. */
export const MAX_CLIP_FRAMES = 66_000
export const MAX_CLIP_BYTES = 2_000_000_000

/**
 * A capture is a reel: records that are only ever appended, and that are the same on the camera's
 * disk and on the wire. A record's first byte is its kind's place in this list, counted from 1.
 */
const KINDS = [
  'picture',
  'poster',
  'clip',
  'sound',
  'keyframe',
  'frame',
  'audio',
  'end',
  'rotation',
] as const
const HEADER_BYTES = 25

export interface ReelRecord {
  kind: (typeof KINDS)[number]
  /** On the camera's clock. */
  at: number
  decodeAt: number
  /**
   * Width and height. For `sound`, the sample rate in hertz and the number of channels. For
   * `rotation`, which follows the `clip` that it turns, the degrees clockwise and 0.
   */
  shape: [number, number]
  /**
   * A JPEG, an avcC for `clip`, an AudioSpecificConfig for `sound`, or one encoded frame. A
   * keyframe may open with its own SPS and PPS, which then count in place of the avcC's.
   */
  data: Uint8Array
}

export type NewRecord = Pick<ReelRecord, 'kind' | 'at'> & Partial<ReelRecord>

export function encodeRecord(record: NewRecord) {
  const { kind, at, decodeAt = at, shape = [0, 0], data = new Uint8Array() } = record
  const header = new Uint8Array(HEADER_BYTES)
  const view = viewOf(header)
  view.setUint8(0, KINDS.indexOf(kind) + 1)
  view.setUint32(1, data.length)
  view.setFloat64(5, decodeAt)
  view.setFloat32(13, at - decodeAt)
  view.setUint32(17, shape[0])
  view.setUint32(21, shape[1])
  return joinBytes([header, data])
}

/** Turns a reel's bytes, cut up in any way, back into records. */
export class ReelReader {
  /** Bytes that are no record were met, as a power cut can leave them. Nothing more is read. */
  damaged = false
  private pieces: Uint8Array[] = []
  private held = 0
  private needed = HEADER_BYTES

  /** `offset` is where in the reel the next record starts. */
  constructor(public offset: number) {}

  push(bytes: Uint8Array) {
    this.pieces.push(bytes)
    this.held += bytes.length
  }

  next(): ReelRecord | undefined {
    if (this.damaged || this.held < this.needed) return undefined
    const bytes = this.pieces.length === 1 ? this.pieces[0]! : joinBytes(this.pieces)
    const view = viewOf(bytes)
    const kind = KINDS[view.getUint8(0) - 1]
    const length = HEADER_BYTES + view.getUint32(1)
    const decodeAt = view.getFloat64(5)
    const at = decodeAt + view.getFloat32(13)
    this.pieces = [bytes]
    this.needed = length
    this.damaged = !kind || length > MAX_RECORD_BYTES || !Number.isFinite(at)
    if (!kind || this.damaged || this.held < length) return undefined

    this.pieces = this.held > length ? [bytes.subarray(length)] : []
    this.held -= length
    this.needed = HEADER_BYTES
    this.offset += length
    const shape: ReelRecord['shape'] = [view.getUint32(17), view.getUint32(21)]
    return { kind, at, decodeAt, shape, data: bytes.subarray(HEADER_BYTES, length) }
  }
}
