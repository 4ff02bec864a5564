/**
 * A time in milliseconds as a row of black and white blocks across the top of a frame: the time,
 * then its remainder by a prime. The mask keeps a plain black or white row from passing for one.
 */
const TIME_BITS = 42
const CHECK_BITS = 10
const CHECK_PRIME = 1021
const CHECK_MASK = 0b1010101010

export const BLOCKS = TIME_BITS + CHECK_BITS
/** The row's share of the frame's height. */
export const ROW_HEIGHT = 1 / 12

/** Readers take the middle half of the row, this wide, and so avoid the blocks' blurred edges. */
export const SAMPLES = BLOCKS * 3

/** One grey byte for each block. */
export function encodeTimeCode(time: number) {
  const bits = binary(time, TIME_BITS) + binary(checkOf(time), CHECK_BITS)
  return Uint8Array.from(bits, (bit) => (bit === '1' ? 255 : 0))
}

/** Takes SAMPLES grey values. Null means that the frame has no intact code. */
export function decodeTimeCode(samples: ArrayLike<number>) {
  const bits = Array.from({ length: BLOCKS }, (_, block) => Number(samples[block * 3 + 1]! > 127))
  const time = parseInt(bits.slice(0, TIME_BITS).join(''), 2)
  const check = parseInt(bits.slice(TIME_BITS).join(''), 2)
  return check === checkOf(time) ? time : null
}

function checkOf(time: number) {
  return (time % CHECK_PRIME) ^ CHECK_MASK
}

function binary(value: number, length: number) {
  return value.toString(2).padStart(length, '0')
}
