import { buildAvcC } from '@homecam/protocol'
import type { FlvPacket } from './flv'
import type { CodedFormat, VideoFormat } from './frames'
import { joinNals, NalBits, splitNals } from './nal'
import { parseSps, type Sps } from './sps'

export type NalCodec = 'h264' | 'hevc'

const H264 = { idr: 5, sei: 6, sps: 7, pps: 8, delimiter: 9, filler: 12 }
const HEVC = { firstKey: 16, lastKey: 21, vps: 32, pps: 34 }
const RECOVERY_POINT = 6
const B_SLICE = 1
const MAX_PARAMETER_SET_BYTES = 4096

export interface AccessUnit {
  key: boolean
  /** Not a keyframe, but a decoder that starts here has a whole picture before long. */
  recoveryPoint: boolean
  /** False when it is surely not a B-frame. */
  mayBeReordered: boolean
  data: Buffer
  format: VideoFormat | CodedFormat
  /** H.264 only. */
  sps?: Sps
}

/** Follows one stream's parameter sets, and takes them out of its frames and into its format. */
export class AccessUnitReader {
  private sets = new Map<number, Buffer>()
  private changed = false
  private pictureSetsAreStale = false
  private current?: Pick<AccessUnit, 'format' | 'sps'>

  constructor(private codec: NalCodec) {}

  /** Undefined when there is no picture in `nals`, or nothing that says how to decode it. */
  read(nals: Buffer[]): AccessUnit | undefined {
    const rest = nals.filter((nal) => !this.keepParameterSet(nal) && !this.isPadding(nal))
    const slice = rest.find((nal) => isSlice(this.codec, nal))
    if (!slice) return undefined
    const key = rest.some((nal) => this.isKey(nal))
    const recoveryPoint = !key && this.codec === 'h264' && rest.some(marksRecoveryPoint)
    if (this.changed && (key || recoveryPoint)) {
      this.current = this.describe()
      this.changed = false
    }
    // Sets that change between keyframes stay in the stream, since the format cannot change yet.
    const data = joinNals(this.changed ? nals : rest)
    const mayBeReordered = this.codec === 'h264' ? isBSlice(slice) : !key
    return this.current && { key, recoveryPoint, mayBeReordered, data, ...this.current }
  }

  private keepParameterSet(nal: Buffer) {
    const type = nalType(this.codec, nal)
    const [first, last] = this.codec === 'h264' ? [H264.sps, H264.pps] : [HEVC.vps, HEVC.pps]
    if (type < first || type > last) return false
    // Some encoders number their sets anew at each keyframe, and the old ones then name nothing.
    if (type === last && this.pictureSetsAreStale) {
      this.sets = new Map([...this.sets].filter(([slot]) => slot < last * 256))
      this.pictureSetsAreStale = false
    }
    const slot = type * 256 + (type === last ? this.pictureSetId(nal) : 0)
    if (nal.length > MAX_PARAMETER_SET_BYTES || this.sets.get(slot)?.equals(nal)) return true
    this.sets.set(slot, Buffer.from(nal))
    this.pictureSetsAreStale ||= type !== last
    this.changed = true
    return true
  }

  private pictureSetId(pps: Buffer) {
    try {
      return new NalBits(pps.subarray(this.codec === 'h264' ? 1 : 2)).unsigned() & 0xff
    } catch {
      return 0
    }
  }

  private isPadding(nal: Buffer) {
    return this.codec === 'h264' && [H264.delimiter, H264.filler].includes(nalType('h264', nal))
  }

  private isKey(nal: Buffer) {
    const type = nalType(this.codec, nal)
    return this.codec === 'h264' ? type === H264.idr : type >= HEVC.firstKey && type <= HEVC.lastKey
  }

  private describe() {
    const parameterSets = [...this.sets].sort(([a], [b]) => a - b).map(([, nal]) => nal)
    if (this.codec === 'hevc') return { format: { codec: this.codec, parameterSets } }
    const sequenceSet = this.sets.get(H264.sps * 256)
    const sps = sequenceSet && parseSps(sequenceSet)
    if (!sps || parameterSets.length < 2) return undefined
    const { width, height } = sps
    const avcC = Buffer.from(buildAvcC(sequenceSet, parameterSets.slice(1)))
    return { format: { codec: this.codec, width, height, avcC, parameterSets }, sps }
  }
}

export function nalType(codec: NalCodec, nal: Buffer) {
  return codec === 'h264' ? nal[0]! & 0x1f : (nal[0]! >> 1) & 0x3f
}

export function isSlice(codec: NalCodec, nal: Buffer) {
  return nalType(codec, nal) <= (codec === 'h264' ? H264.idr : HEVC.lastKey)
}

/** Turns FLV's H.264 packets into NAL units, with the header's parameter sets when they are new. */
export function flvNals() {
  let known: Buffer | undefined
  return ({ data, config }: FlvPacket) => {
    const sets = config === known ? [] : parameterSetsIn(config)
    known = config
    return [...sets, ...splitNals(data, ((config[4] ?? 3) & 3) + 1)]
  }
}

export function parameterSetsIn(avcC: Buffer) {
  const sequenceSets = splitNals(avcC.subarray(6), 2).slice(0, (avcC[5] ?? 0) & 0x1f)
  const next = 6 + joinNals(sequenceSets, 2).length
  return [...sequenceSets, ...splitNals(avcC.subarray(next + 1), 2).slice(0, avcC[next])]
}

function isBSlice(slice: Buffer) {
  const bits = new NalBits(Buffer.concat([slice.subarray(1, 9), Buffer.alloc(32, 0xff)]))
  bits.unsigned()
  return bits.unsigned() % 5 === B_SLICE
}

function marksRecoveryPoint(nal: Buffer) {
  if (nalType('h264', nal) !== H264.sei) return false
  const bits = new NalBits(nal.subarray(1))
  const number = (): number => {
    const byte = bits.read(8)
    return byte === 255 ? byte + number() : byte
  }
  try {
    while (number() !== RECOVERY_POINT) bits.read(8 * number())
    return true
  } catch {
    return false
  }
}
