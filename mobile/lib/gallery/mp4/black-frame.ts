import { joinBytes } from '@homecam/protocol'
import { words } from './boxes'

const NAL = { idr: 0x65, sps: 0x67, pps: 0x68 }
/** The highest ids, so that a decoder keeps the camera's own parameter sets beside these. */
const SPS_ID = 31
const PPS_ID = 255
const CONSTRAINED_BASELINE = '0100001011000000'
const SIDE = 16
const BLACK = { luma: 16, chroma: 128 }
const MACROBLOCK = { predictedFromNeighbours: 3, raw: 25 }
const I_SLICE = 7
/** Each level, and the most macroblocks that its frames may have (table A-1). */
const LEVELS = [
  [31, 3600],
  [40, 8192],
  [51, 36_864],
  [62, Infinity],
] as const

/**
 * An H.264 keyframe that is all black, with its own parameter sets (ITU-T H.264, 7.3). Its first
 * macroblock is stored raw, and every other takes its neighbours' colour, in one byte.
 * Two keyframes in a row must differ in `number`.
 */
export function blackFrame(width: number, height: number, number: number) {
  const [columns, rows] = [Math.ceil(width / SIDE), Math.ceil(height / SIDE)]
  return joinBytes([
    nal(NAL.sps, [
      CONSTRAINED_BASELINE,
      fixed(LEVELS.find(([, most]) => columns * rows <= most)![0], 8),
      golomb(SPS_ID, 0, 2, 1), // 4-bit frame numbers, shown in decoding order, one reference
      '0',
      golomb(columns - 1, rows - 1),
      '111', // whole frames, direct inference, cropped
      golomb(0, (columns * SIDE - width) >> 1, 0, (rows * SIDE - height) >> 1),
      '0',
    ]),
    nal(NAL.pps, [
      golomb(PPS_ID, SPS_ID),
      '00', // CAVLC, no field order
      golomb(0, 0, 0),
      '000', // no weighted prediction
      golomb(0, 0, 0),
      '000',
    ]),
    nal(NAL.idr, slice(columns, rows, number)),
  ])
}

function slice(columns: number, rows: number, number: number) {
  const header = [golomb(0, I_SLICE, PPS_ID), '0000', golomb(number), '00', golomb(0)]
  const bits = [
    wholeBytes(header.join('') + golomb(MACROBLOCK.raw)),
    fixed(BLACK.luma, 8).repeat(SIDE * SIDE),
    fixed(BLACK.chroma, 8).repeat((SIDE * SIDE) / 2),
  ]
  const predicted = golomb(MACROBLOCK.predictedFromNeighbours, 0, 0)
  for (let index = 1; index < columns * rows; index++) {
    // "No coefficients" has a longer code beside a raw macroblock (table 9-5).
    bits.push(predicted, index === 1 || index === columns ? '000011' : '1')
  }
  return bits
}

/** With its length in front, and with no run of bytes that could be read as a start code. */
function nal(header: number, bits: string[]) {
  const bytes = [header]
  for (const digits of wholeBytes(`${bits.join('')}1`).match(/.{8}/g)!) {
    const byte = parseInt(digits, 2)
    if (byte <= 3 && bytes[bytes.length - 1] === 0 && bytes[bytes.length - 2] === 0) bytes.push(3)
    bytes.push(byte)
  }
  return joinBytes([words([bytes.length]), Uint8Array.from(bytes)])
}

function golomb(...values: number[]) {
  const codes = values.map((value) => (value + 1).toString(2))
  return codes.map((code) => '0'.repeat(code.length - 1) + code).join('')
}

function fixed(value: number, length: number) {
  return value.toString(2).padStart(length, '0')
}

function wholeBytes(bits: string) {
  return bits.padEnd(Math.ceil(bits.length / 8) * 8, '0')
}
