import { expect, test, vi } from 'vitest'
import { TrueClock } from '../src/clock'

const HOUR = 3_600_000
const NOON = Date.parse('2026-03-02T12:00:00Z')

function bootSlow() {
  const time = { steady: NOON - 5 * HOUR, wall: NOON - 5 * HOUR }
  const clock = new TrueClock(
    () => time.steady,
    () => time.wall
  )
  const stepped = vi.fn()
  clock.steps.on(stepped)
  return { time, clock, stepped }
}

test("follows a step of this computer's clock at once, and says so once", () => {
  const { time, clock, stepped } = bootSlow()
  clock.sync(time.wall)
  time.wall = NOON
  expect([clock.now(), clock.timeOf(time.steady - 1000)]).toEqual([NOON, NOON - 1000])
  expect(stepped).toHaveBeenCalledOnce()
})

test("takes the server's time, and does not count the same correction twice", () => {
  const { time, clock } = bootSlow()
  clock.sync(NOON)
  expect(clock.now()).toBe(NOON)
  time.wall = NOON
  expect(clock.now()).toBe(NOON)
  clock.sync(NOON + 3000)
  expect(clock.now()).toBe(NOON)
  time.wall += 1000 * HOUR
  clock.sync(NOON)
  expect(clock.now()).toBe(NOON)
})
