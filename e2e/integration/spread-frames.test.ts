import { expect, test } from 'vitest'
import { shownAt } from '@/lib/gallery/mp4/clip'
import { spreadFrames } from '@/lib/gallery/mp4/spread-frames'

const steady = (from: number, count: number, stepMs = 100) =>
  Array.from({ length: count }, (_, index) => from + index * stepMs)
const sample = (ms: number, shiftMs = 0) => ({ time: ms * 90, shift: shiftMs * 90 })
const spread = (times: number[]) =>
  spreadFrames(times.map((ms) => sample(ms))).samples.map((moved) => shownAt(moved) / 90)

test('frames that bunched after a stall go back into it', () => {
  const times = [...steady(0, 20), ...steady(2991, 10, 1), ...steady(3100, 20)]
  expect(spread(times)).toEqual([...steady(0, 20), ...steady(2100, 30)])
})

test('a small correction of the clock does not pass for a faster rate', () => {
  const times = [...steady(0, 40), ...steady(3999, 40)]
  expect(spread(times)).toEqual(steady(0, 80))
})

test('the opening keeps to the beat', () => {
  expect(spread([...steady(0, 5), ...steady(537, 30)])).toEqual(steady(0, 35))
})

test('a gap in the first hundred frames keeps to the beat too', () => {
  expect(spread([...steady(0, 60), ...steady(9030, 30)])).toEqual([
    ...steady(0, 60),
    ...steady(9000, 30),
  ])
})

test('a bunch at the start was taken before it', () => {
  const times = [0, 1, 2, ...steady(100, 20)]
  expect(spread(times)).toEqual(steady(0, 23))
  expect(spreadFrames(times.map((ms) => sample(ms))).earlyTicks).toBe(200 * 90)
})

test('jitter is evened out', () => {
  expect(spread(steady(0, 40).map((ms, index) => ms + ((index * 7) % 5)))).toEqual(steady(0, 40))
})

test('a true gap, a change of rate and a camera with no rate are left alone', () => {
  const changing = [...steady(0, 40), ...steady(9000, 20, 50)]
  const unsteady = steady(0, 40).map((ms, index) => ms + 3 * index * index)
  expect(spread(changing)).toEqual(changing)
  expect(spread(unsteady)).toEqual(unsteady)
})

test('B-frames keep their order', () => {
  const shifts = [200, 0]
  const samples = steady(-100, 41).map((ms, index) =>
    sample(ms, index ? shifts[1 - (index % 2)] : 100)
  )
  expect(spreadFrames(samples).samples).toEqual(samples)
})
