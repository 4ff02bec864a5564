import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  CHUNK_BYTES,
  CHUNK_DATA_BYTES,
  captureIdSchema,
  decodeChunk,
  encodeChunk,
  encodeRecord,
  joinBytes,
  ReelReader,
} from '../src'

const ID = '0a1b2c3d-0000-4000-8000-123456789abc'

function readAll(reader: ReelReader) {
  const records = []
  for (let record = reader.next(); record; record = reader.next()) records.push(record)
  return records
}

describe('a capture id', () => {
  it.each(['../../secret', `${ID}/..`, `${ID}\n`, ID.toUpperCase(), ''])('cannot be %j', (id) => {
    expect(captureIdSchema.safeParse(id).success).toBe(false)
  })
})

describe('a chunk', () => {
  it('fills 16 KiB and keeps an offset beyond 4 GB', () => {
    const chunk = { id: ID, offset: 2 ** 33 + 1, data: new Uint8Array(CHUNK_DATA_BYTES).fill(7) }
    expect(encodeChunk(chunk)).toHaveLength(16 * 1024)
    expect(decodeChunk(encodeChunk(chunk))).toEqual(chunk)
  })

  it.each([0, 44, CHUNK_BYTES + 1])('of %i bytes is refused', (length) => {
    expect(decodeChunk(new Uint8Array(length))).toBeUndefined()
  })
})

describe('a reel', () => {
  it('keeps its stored format', () => {
    const record = { kind: 'clip', at: 3, decodeAt: 2, shape: [640, 360], data: Uint8Array.of(9) }
    expect(Buffer.from(encodeRecord(record)).toString('hex')).toBe(
      ['03', '00000001', '4000000000000000', '3f800000', '00000280', '00000168', '09'].join('')
    )
  })

  it('reads the same however its bytes are cut up', () => {
    const record = fc
      .record({
        kind: fc.constantFrom('picture', 'clip', 'keyframe', 'frame', 'audio', 'end'),
        decodeAt: fc.integer({ min: 0, max: 2e12 }),
        shift: fc.nat(500),
        shape: fc.tuple(fc.nat(), fc.nat()),
        data: fc.uint8Array({ maxLength: 200 }),
      })
      .map(({ shift, ...fields }) => ({ ...fields, at: fields.decodeAt + shift }))
    const sizes = fc.array(fc.integer({ min: 1, max: 120 }), { minLength: 1 })
    const property = fc.property(fc.array(record), sizes, (records, cuts) => {
      const bytes = joinBytes(records.map(encodeRecord))
      const reader = new ReelReader(0)
      const read = []
      for (let offset = 0, turn = 0; offset < bytes.length; turn++) {
        const size = cuts[turn % cuts.length]
        reader.push(bytes.subarray(offset, offset + size))
        read.push(...readAll(reader))
        offset += size
      }
      expect(read).toEqual(records)
      expect(reader.offset).toBe(bytes.length)
    })
    fc.assert(property, { seed: 3, numRuns: 200 })
  })

  it.each([
    ['zeros', new Uint8Array(64)],
    ['a record of 4 GB', joinBytes([Uint8Array.of(1, 255, 255, 255, 255), new Uint8Array(64)])],
  ])('stops at %s, and keeps what came before', (_, tail) => {
    const reader = new ReelReader(0)
    reader.push(joinBytes([encodeRecord({ kind: 'end', at: 1 }), tail]))
    expect(readAll(reader)).toMatchObject([{ kind: 'end' }])
    expect(reader.damaged).toBe(true)
  })
})
