import { decodeChunk, encodeChunk, encodeRecord, joinBytes } from '@homecam/protocol'
import { holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Download } from '@/lib/captures/download'

const ID = '0a1b2c3d-0000-4000-8000-123456789abc'

test('a download takes each record once, through repeated, overlapping and early chunks', () => {
  const contents = fc.array(fc.uint8Array({ maxLength: 40 }), { minLength: 1 })
  const strays = fc.array(
    fc.tuple(fc.integer({ min: -90, max: 90 }), fc.integer({ min: 1, max: 90 }))
  )
  return holds(
    fc.asyncProperty(contents, fc.nat(), strays, async (frames, resume, chunks) => {
      const records = frames.map((data) => encodeRecord({ kind: 'frame', at: 1, data }))
      const reel = joinBytes(records)
      const stored = resume % frames.length
      const taken = []
      const sink = {
        open: async () => joinBytes(records.slice(0, stored)).length,
        take: async ({ data }) => void taken.push(data),
        finish: async () => 'complete',
      }
      let download
      await new Promise((finished, failed) => {
        const send = (offset: number, length: number) => {
          const data = reel.subarray(offset, offset + length)
          const chunk = decodeChunk(encodeChunk({ id: ID, offset, data }))
          if (chunk) download.accept(chunk)
        }
        const pending = [...chunks]
        const advanced = () => {
          const { received } = download.place
          if (received === reel.length) return download.finish(true)
          const [distance, length] = pending.shift() ?? [0, 50]
          send(Math.max(received + distance, 0), length)
          send(received, 7)
        }
        download = new Download(sink, { advanced, finished, failed })
      })
      expect(taken).toEqual(frames.slice(stored))
    })
  )
})
