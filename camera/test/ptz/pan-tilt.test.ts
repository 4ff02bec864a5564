import pino from 'pino'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { velocityOf } from '../../src/ptz/motor'
import { PanTilt } from '../../src/ptz/pan-tilt'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())
const pass = (ms) => vi.advanceTimersByTimeAsync(ms)

function setUp({ answerMs = 0, failing = [] } = {}) {
  const orders = []
  const take = async (order) => {
    orders.push(order)
    if (answerMs) await new Promise((resolve) => setTimeout(resolve, answerMs))
    if (failing[0] === order) throw new Error(failing.shift())
  }
  const motor = { move: () => take('move'), stop: () => take('stop'), goHome: () => take('home') }
  const panTilt = new PanTilt(motor, pino({ enabled: false }), Date.now)
  const phone = { refused: vi.fn() }
  const steer = (dir, driver = phone) => panTilt.steer({ cmd: 'ptz', dir, speed: 2 }, driver)
  return { orders, panTilt, phone, steer }
}

test('a held move outlasts a lost repeat, and stops within a second of the last', async () => {
  const { orders, panTilt, steer } = setUp()
  expect(panTilt.isTurning).toBe(false)
  steer('left')
  await pass(600)
  steer('left')
  await pass(900)
  expect(orders).toEqual(['move', 'move', 'stop'])
  expect(panTilt.isTurning).toBe(true)
  await pass(2000)
  expect(panTilt.isTurning).toBe(false)
})

test('a slow motor gets no queue, and its stop is tried again when it fails', async () => {
  const { orders, steer } = setUp({ answerMs: 2000, failing: ['stop'] })
  for (let count = 0; count < 100; count++) steer('left')
  steer('stop')
  await pass(60_000)
  expect(orders).toEqual(['move', 'stop', 'stop'])
})

test("a stop ends neither another phone's move nor a return home", async () => {
  const { orders, steer } = setUp()
  const other = { refused() {} }
  for (const [dir, driver] of [['left'], ['up', other], ['stop'], ['home'], ['stop']]) {
    steer(dir, driver)
    await pass(100)
  }
  await pass(5000)
  expect(orders).toEqual(['move', 'move', 'home'])
})

test('a failed return home is told, and ends the move before it', async () => {
  const { orders, phone, steer } = setUp({ failing: ['home'] })
  for (const dir of ['left', 'stop', 'home']) steer(dir)
  await pass(100)
  expect(orders).toEqual(['move', 'home', 'stop'])
  expect(phone.refused.mock.calls).toEqual([['failed']])
})

test.for([
  ['left', 0, false, -1, 0],
  ['left', 0, true, 1, 0],
  ['up', 0, true, 0, 1],
  ['right', 90, false, 0, 1],
  ['up', 90, false, -1, 0],
  ['up', 90, true, 1, 0],
  ['up', 180, false, 0, -1],
  ['up', 270, false, 1, 0],
])('%s in a picture at %i degrees, flipped: %s', ([dir, rotation, flipped, x, y]) => {
  expect(velocityOf(dir, 3, { rotation, flipped })).toEqual({ x, y })
})
