import { holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Session } from '../../src/source/session'
import { Anchor, DecodeOrder } from '../../src/source/timeline'
import { CAMERA_CLIPS, makePictures } from '../support/clips'

const FRAME_MS = 40
const jitters = fc.sample(fc.integer({ min: 0, max: 60 }), { seed: 1, numRuns: 997 })

/** How far each frame's time is from its true time. */
function errors(
  frames: number,
  stamp: (trueTime: number) => number,
  arrive = (t, i) => t + jitters[i % 997]
) {
  const anchor = new Anchor()
  return Array.from({ length: frames }, (_, index) => {
    const trueTime = index * FRAME_MS
    anchor.observe(stamp(trueTime), arrive(trueTime, index))
    return Math.abs(stamp(trueTime) + anchor.offset - trueTime)
  })
}
const worst = (values: number[]) => values.reduce((a, b) => Math.max(a, b))

test.for([0.999, 1, 1.001])(
  'a source clock at %f of true speed does not drift in 3 hours',
  (speed) => {
    expect(worst(errors(270_000, (time) => time * speed).slice(100))).toBeLessThan(20)
  }
)

test('a jump in the timestamps, either way, is mended within seconds', () => {
  const property = fc.property(
    fc.integer({ min: -1e7, max: 1e7 }).filter((ms) => Math.abs(ms) > 300),
    (jump) => {
      const all = errors(500, (time) => time + (time >= 8000 ? jump : 0))
      expect(worst(all.slice(100))).toBeLessThanOrEqual(60)
      expect(worst(all.slice(300))).toBeLessThan(20)
    }
  )
  holds(property)
})

test('frames that a stalled network held back keep their true times', () => {
  const arrive = (time) => (time > 4000 && time < 6500 ? 6500 : time)
  expect(worst(errors(300, (time) => time, arrive))).toBe(0)
})

test('a source whose clock stood still is caught up with', () => {
  const arrive = (time) => (time > 4000 ? time + 2500 : time)
  expect(errors(300, (time) => time, arrive).at(-1)).toBe(2500)
})

test('decoding times rise, and are never after the showing', () => {
  const frames = [0, 4, 2, 1, 3, 8, 6, 5, 7].map((n) => ({
    time: n * FRAME_MS,
    mayBeReordered: n % 4 > 0,
  }))
  const order = DecodeOrder.learnedFrom(frames)
  const times = frames.map((frame) => order.next(frame))
  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b))
  expect(times.filter((time, index) => time > frames[index].time)).toEqual([])
})

test('B-frames that are declared but come late are never decoded after their time', () => {
  const frames = [0, 1, 2, 3, 4, 8, 6, 5, 7].map((n, index) => ({
    time: n * FRAME_MS,
    mayBeReordered: index > 5,
    sps: { reorderDepth: 2 },
  }))
  const order = DecodeOrder.learnedFrom(frames.slice(0, 4))
  const times = frames.map((frame) => order.next(frame))
  expect(times).toEqual(times.toSorted((a, b) => a - b))
  expect(times.filter((time, index) => time > frames[index].time)).toEqual([])
})

test('a step back in the timestamps is not taken for B-frames', () => {
  const frames = [0, 40, 80, 60, 100].map((time) => ({ time, mayBeReordered: false }))
  expect(DecodeOrder.learnedFrom(frames).depth).toBe(0)
})

test.for([
  ['plain', 0],
  ['plain', 8],
  ['b-frames', 0],
  ['b-frames', 8],
])('%s video that opens with a burst of %i is timed evenly, up to now', async ([name, burst]) => {
  const pictures = await makePictures(CAMERA_CLIPS[name])
  const frames = []
  let now = 0
  const session = new Session({ picture: (frame) => frames.push(frame), sound() {} }, () => now)
  for (const [index, picture] of pictures.entries()) {
    now = 10_000 + Math.max(index, burst) * 100
    session.picture({ codec: 'h264', ...picture })
  }
  const times = frames.map(({ at }) => at).sort((a, b) => a - b)
  expect(times).toEqual(times.map((_, index) => times[0] + index * 100))
  expect(frames.at(-1).decodeAt).toBe(now)
})
