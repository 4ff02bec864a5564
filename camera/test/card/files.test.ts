import { encodeRecord } from '@homecam/protocol'
import { damaged, garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { cutPiece, isPicture, lengthOf } from '../../src/card/piece'
import { mergeSpans, nameOf, parseName } from '../../src/card/segment'
import { FRAME_MS, recordsOf } from './support'

const START = Date.parse('2026-05-01T10:00:00Z')
const PIECE_MS = 400
const DAY_MS = 86_400_000

/** For each picture, whether it is a keyframe. */
const keyPatterns = fc.array(fc.boolean(), { minLength: 1 }).map((keys) => [true, ...keys])

function fileOf(keys: boolean[]) {
  const pictures = keys.map((key, index) => ({
    kind: key ? 'keyframe' : 'frame',
    at: START + index * FRAME_MS,
    data: Uint8Array.of(index),
  }))
  return Buffer.concat([{ kind: 'clip', at: START }, ...pictures].map(encodeRecord))
}

const segmentOf = (file: Buffer) => ({ start: START, end: START + lengthOf(file), finished: true })

test("a segment's name reads back, and no other name passes for it", () => {
  const segments = fc
    .record({
      number: fc.nat(),
      owner: fc.stringMatching(/^[0-9a-f]{8}$/),
      channel: fc.nat(15),
      start: fc.integer({ min: 0, max: 4e12 }),
      extent: fc.option(fc.tuple(fc.nat(), fc.nat())),
    })
    .map(({ extent, ...fields }) => {
      const [lengthMs, bytes] = extent ?? [0, 0]
      return { ...fields, end: fields.start + lengthMs, bytes, finished: extent !== null }
    })
  const names = garbled('7-0a1b2c3d-0-1700-12-34.reel', '7-0a1b2c3d-0-1700.reel')
  holds(
    fc.property(segments, names, (segment, name) => {
      expect(parseName(nameOf(segment))).toEqual(segment)
      const found = parseName(name)
      if (found) expect(nameOf(found)).toBe(name)
    })
  )
})

test('the spans cover just the seconds that some segment covers', () => {
  const spans = fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 9 }))
    .map(([start, length]) => ({ start: start * 1000, end: (start + length) * 1000 }))
  holds(
    fc.property(fc.array(spans), (segments) => {
      const merged = mergeSpans(segments, { start: 0, end: Infinity })
      const covering = (list, at) => list.filter(({ start, end }) => start <= at && at < end).length
      for (let at = 0; at < 40_000; at += 1000) {
        expect(covering(merged, at)).toBe(Math.min(covering(segments, at), 1))
      }
    })
  )
})

test('pieces, one after another, hold each picture once and start at a keyframe', () => {
  holds(
    fc.property(keyPatterns, (keys) => {
      const file = fileOf(keys)
      const segment = segmentOf(file)
      const shown = []
      for (let at = segment.start; at < segment.end;) {
        const { reel, end } = cutPiece(segment, file, at, PIECE_MS)
        const pictures = recordsOf(reel).filter(isPicture)
        expect(pictures[0]).toMatchObject({ kind: 'keyframe', at })
        shown.push(...pictures.map(({ data }) => data[0]))
        at = end
      }
      expect(shown).toEqual([...keys.keys()])
    })
  )
})

test('a damaged file has a length that its name can hold, and pieces that read to their end', () => {
  holds(
    fc.property(damaged(keyPatterns.map(fileOf)), (file) => {
      expect(lengthOf(file)).toSatisfy((ms) => Number.isInteger(ms) && ms >= 0 && ms < DAY_MS)
      const piece = cutPiece(segmentOf(file), file, START, PIECE_MS)
      if (piece) expect(recordsOf(piece.reel).at(-1).kind).toBe('end')
    }),
    300
  )
})

test('a picture whose time is years off does not stretch its file over those years', () => {
  const stray = encodeRecord({ kind: 'frame', at: START * 2 })
  expect(lengthOf(Buffer.concat([fileOf([true, false]), stray]))).toBe(2 * FRAME_MS)
})
