import { buffers, cutters, damaged, holds } from '@test/properties'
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

function readPieces(pieces: Uint8Array[]) {
  const reader = new ReelReader(0)
  const records = []
  for (const piece of pieces) {
    reader.push(piece)
    for (let record = reader.next(); record; record = reader.next()) records.push(record)
  }
  return { records, offset: reader.offset, damaged: reader.damaged }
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

  it('reads back, and has a whole offset or is refused once damaged', () => {
    const chunks = fc.record({
      id: fc.uuid(),
      offset: fc.maxSafeNat(),
      data: fc.uint8Array({ minLength: 1 }),
    })
    const property = fc.property(chunks, damaged(chunks.map(encodeChunk)), (chunk, bytes) => {
      expect(decodeChunk(encodeChunk(chunk))).toEqual(chunk)
      expect(String(decodeChunk(bytes)?.offset ?? 0)).toMatch(/^\d{1,16}$/)
    })
    holds(property)
  })

  it.each([-1, 0.5, NaN])('at offset %d is refused', (offset) => {
    expect(decodeChunk(encodeChunk({ id: ID, offset, data: Uint8Array.of(1) }))).toBeUndefined()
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
    const property = fc.property(fc.array(record), cutters, (records, cut) => {
      const bytes = joinBytes(records.map(encodeRecord))
      expect(readPieces(cut(bytes))).toEqual({ records, offset: bytes.length, damaged: false })
    })
    holds(property)
  })

  it('stops at the same place in a damaged reel, however it is cut up', () => {
    const reels = fc
      .array(buffers(20))
      .map((frames) =>
        joinBytes(frames.map((data) => encodeRecord({ kind: 'frame', at: 1, data })))
      )
    const property = fc.property(damaged(reels), cutters, (buffer, cut) => {
      const bytes = new Uint8Array(buffer)
      expect(readPieces(cut(bytes))).toEqual(readPieces([bytes]))
    })
    holds(property)
  })

  it.each([
    ['zeros', new Uint8Array(64)],
    ['a record of 4 GB', joinBytes([Uint8Array.of(1, 255, 255, 255, 255), new Uint8Array(64)])],
  ])('stops at %s, and keeps what came before', (_, tail) => {
    const reel = joinBytes([encodeRecord({ kind: 'end', at: 1 }), tail])
    expect(readPieces([reel])).toMatchObject({ records: [{ kind: 'end' }], damaged: true })
  })
})
