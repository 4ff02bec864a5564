import { holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { WarmBuffer } from '../../src/media/warm-buffer'

const frame = (at: number, key: boolean, bytes = 1) => ({
  at,
  decodeAt: at,
  key,
  data: Buffer.alloc(bytes),
  format: {},
})

test('it reaches back to the last keyframe that is old enough, and no further', () => {
  const buffer = new WarmBuffer({ keepMs: 500, maxBytes: Infinity })
  for (let at = 0; at <= 1300; at += 100) buffer.push(frame(at, at % 300 === 0))
  expect(buffer.from(0)[0].at).toBe(600)
  expect(buffer.from(1100).map(({ at }) => at)).toEqual([900, 1000, 1100, 1200, 1300])
})

test('it starts at a keyframe, has no hole, stays in bounds and announces every frame', () => {
  const property = fc.property(
    fc.array(fc.tuple(fc.boolean(), fc.nat(60)), { size: 'medium' }),
    (pushes) => {
      const buffer = new WarmBuffer({ keepMs: 20, maxBytes: 200 })
      const announced = []
      buffer.arrivals.on((arrival) => announced.push(arrival))
      for (const [at, [key, bytes]] of pushes.entries()) {
        buffer.push(frame(at, key, bytes))
        const kept = buffer.from(0)
        expect(kept[0]?.key ?? true).toBe(true)
        expect(kept.map(({ at }) => at)).toEqual(
          kept.map((_, index) => at + 1 - kept.length + index)
        )
        expect(kept.reduce((sum, { data }) => sum + data.length, 0)).toBeLessThanOrEqual(200)
      }
      expect(announced).toHaveLength(pushes.length)
    }
  )
  holds(property, 50)
})
