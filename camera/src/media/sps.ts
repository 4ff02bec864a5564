import { NalBits } from './nal'

const PROFILES_WITH_CHROMA_FORMAT = [100, 110, 122, 244, 44, 83, 86, 118, 128, 138, 139, 134, 135]
const CHROMA_420 = 1
const CHROMA_422 = 2
const CHROMA_444 = 3
const PLAIN_SAMPLES = { chroma: CHROMA_420, extraBits: 0 }
/** The highest level allows 1055 macroblocks. */
const MAX_SIDE = 16_880
const EXTENDED_ASPECT = 255
const UNSPECIFIED_MATRIX = 2

export interface Sps {
  width: number
  height: number
  /** Progressive 8-bit 4:2:0 with square pixels, which every player shows rightly. */
  usable: boolean
  /** How many frames may be sent ahead of their turn. 0 also when the stream does not say. */
  reorderDepth: number
  namesColourMatrix: boolean
}

/** Reads an H.264 sequence parameter set (ITU-T H.264, 7.3.2.1.1). Undefined if it is broken. */
export function parseSps(nal: Buffer): Sps | undefined {
  const bits = new NalBits(nal.subarray(1))
  let sps: Sps | undefined
  try {
    sps = readPicture(bits)
    if (bits.flag()) readUsability(bits, sps)
  } catch {
    // Some cameras cut the optional last part short, and decoders accept that.
  }
  return sps && [sps.width, sps.height].every((side) => side > 0 && side <= MAX_SIDE)
    ? sps
    : undefined
}

function readPicture(bits: NalBits): Sps {
  const profile = bits.read(8)
  bits.read(16)
  bits.unsigned()
  const { chroma, extraBits } = PROFILES_WITH_CHROMA_FORMAT.includes(profile)
    ? readSampleFormat(bits)
    : PLAIN_SAMPLES
  bits.unsigned()
  skipPictureOrder(bits)
  bits.unsigned()
  bits.flag()
  const columns = bits.unsigned() + 1
  const rows = bits.unsigned() + 1
  const progressive = bits.flag()
  bits.read(progressive ? 1 : 2)
  const cropped = bits.flag()
  const crop = (inPairs: boolean) =>
    cropped ? (inPairs ? 2 : 1) * (bits.unsigned() + bits.unsigned()) : 0
  return {
    width: columns * 16 - crop(chroma === CHROMA_420 || chroma === CHROMA_422),
    height: (rows * 16 - crop(chroma === CHROMA_420)) * (progressive ? 1 : 2),
    usable: chroma === CHROMA_420 && extraBits === 0 && progressive && profile <= 100,
    reorderDepth: 0,
    namesColourMatrix: false,
  }
}

function readSampleFormat(bits: NalBits) {
  const chroma = bits.unsigned()
  if (chroma === CHROMA_444) bits.flag()
  const extraBits = bits.unsigned() + bits.unsigned()
  bits.flag()
  const scalingLists = bits.flag() ? (chroma === CHROMA_444 ? 12 : 8) : 0
  for (let list = 0; list < scalingLists; list++) {
    if (bits.flag()) skipScalingList(bits, list < 6 ? 16 : 64)
  }
  return { chroma, extraBits }
}

function skipScalingList(bits: NalBits, size: number) {
  for (let index = 0, scale = 8; index < size && scale !== 0; index++) {
    scale = (scale + bits.signed() + 256) % 256
  }
}

function skipPictureOrder(bits: NalBits) {
  const type = bits.unsigned()
  if (type === 0) bits.unsigned()
  if (type !== 1) return
  bits.flag()
  bits.skipNumbers(2)
  bits.skipNumbers(bits.unsigned())
}

function readUsability(bits: NalBits, sps: Sps) {
  const aspect = bits.flag() ? bits.read(8) : 0
  const square = aspect === EXTENDED_ASPECT ? bits.read(16) === bits.read(16) : aspect <= 1
  sps.usable &&= square
  if (bits.flag()) bits.flag() // overscan
  if (bits.flag()) {
    bits.read(4) // video format and range
    if (bits.flag()) {
      bits.read(16) // primaries and transfer
      sps.namesColourMatrix = bits.read(8) !== UNSPECIFIED_MATRIX
    }
  }
  if (bits.flag()) bits.skipNumbers(2) // chroma location
  if (bits.flag()) bits.read(65) // timing
  if ([skipBufferModel(bits), skipBufferModel(bits)].includes(true)) bits.flag()
  bits.flag()
  if (!bits.flag()) return
  bits.flag()
  bits.skipNumbers(4)
  sps.reorderDepth = Math.min(bits.unsigned(), 16)
}

function skipBufferModel(bits: NalBits) {
  if (!bits.flag()) return false
  const schedules = bits.unsigned() + 1
  bits.read(8)
  for (let index = 0; index < schedules; index++) {
    bits.skipNumbers(2)
    bits.flag()
  }
  bits.read(20)
  return true
}
