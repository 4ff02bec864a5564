import { damaged, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NalBits } from '../../src/media/nal'
import { parseSps } from '../../src/media/sps'

const bits = (value: number, count: number) => value.toString(2).padStart(count, '0')
const unsigned = (value: number) => bits(value + 1, 2 * (value + 1).toString(2).length - 1)
const signed = (value: number) => unsigned(value > 0 ? 2 * value - 1 : -2 * value)

/** With the stop bit, and with a 3 wherever a start code could otherwise appear. */
function payloadOf(fields: string[]) {
  const bytes = []
  for (const digits of `${fields.join('')}1`.match(/.{1,8}/g)) {
    const byte = parseInt(digits.padEnd(8, '0'), 2)
    if (byte <= 3 && bytes.at(-1) === 0 && bytes.at(-2) === 0) bytes.push(3)
    bytes.push(byte)
  }
  return Buffer.from(bytes)
}

/** By ITU-T H.264, 7.3.2.1.1 and E.1.1. */
function writeSps({ chroma, order, columns, rows, progressive, right, bottom, reorderDepth }) {
  const pictureOrder = [unsigned(4), `0${signed(-3)}${signed(2)}${unsigned(1)}${signed(7)}`, '']
  const timing = `1${bits(1, 32)}${bits(50, 32)}1`
  const limits = `11${[2, 1, 16, 16, reorderDepth, 16].map(unsigned).join('')}`
  return payloadOf([
    ...[bits(0x67, 8), bits(100, 8), bits(31, 16), unsigned(0)],
    ...[unsigned(chroma), chroma === 3 ? '0' : '', unsigned(0), unsigned(0), '00'],
    ...[unsigned(0), unsigned(order), pictureOrder[order], unsigned(1), '0'],
    ...[unsigned(columns - 1), unsigned(rows - 1), progressive ? '11' : '001'],
    ...['1', ...[0, right, 0, bottom].map(unsigned)],
    ...['1', '0000', timing, '000', limits],
  ])
}

const pictures = fc.record({
  chroma: fc.nat(3),
  order: fc.nat(2),
  columns: fc.integer({ min: 1, max: 512 }),
  rows: fc.integer({ min: 1, max: 270 }),
  progressive: fc.boolean(),
  right: fc.nat(7),
  bottom: fc.nat(7),
  reorderDepth: fc.nat(16),
})

test('Exp-Golomb numbers read back, also across escaped bytes', () => {
  holds(
    fc.property(fc.array(fc.oneof(fc.integer(), fc.constant(2 ** 30))), (numbers) => {
      const reader = new NalBits(payloadOf(numbers.map(signed)))
      expect(numbers.map(() => reader.signed() + 0)).toEqual(numbers)
    })
  )
})

test('an SPS gives the size and order that were written, in every chroma format', () => {
  holds(
    fc.property(pictures, (picture) => {
      const { chroma, columns, rows, progressive, right, bottom, reorderDepth } = picture
      expect(parseSps(writeSps(picture))).toMatchObject({
        width: columns * 16 - right * [1, 2, 2, 1][chroma],
        height: (rows * 16 - bottom * [1, 2, 1, 1][chroma]) * (progressive ? 1 : 2),
        usable: chroma === 1 && progressive,
        reorderDepth,
      })
    })
  )
})

test('a damaged SPS is refused, or gives a size that an MP4 can hold', () => {
  holds(
    fc.property(damaged(pictures.map(writeSps)), (nal) => {
      const { width, height } = parseSps(nal) ?? { width: 1, height: 1 }
      return [width, height].every((side) => side >= 1 && side <= 0xffff)
    }),
    500
  )
})

test('a picture that is wider than H.264 allows is refused', () => {
  const plain = { chroma: 1, order: 0, rows: 1, right: 0, bottom: 0, reorderDepth: 0 }
  expect(parseSps(writeSps({ ...plain, columns: 1055 })).width).toBe(16_880)
  expect(parseSps(writeSps({ ...plain, columns: 1056 }))).toBeUndefined()
})
