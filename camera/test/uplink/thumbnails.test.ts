import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { startThumbnails } from '../../src/uplink/thumbnails'
import { fakeChannel, log } from '../device/support'

vi.mock('../../src/clock', () => ({ cameraNow: () => Date.now() }))
vi.mock('../../src/media/still', () => ({ renderJpeg: async (_, at) => ({ jpeg: at / 1000 }) }))

beforeEach(() => void vi.useFakeTimers({ now: 0 }))
afterEach(() => void vi.useRealTimers())

/** Plays a frame a second, every fourth a keyframe. Resolves to the seconds that were pictured. */
async function picturedWithin(
  seconds,
  { isConnected = () => true, accepts = () => true, rotation = () => 0 }
) {
  const [broken, working] = [fakeChannel(), fakeChannel()]
  broken.status.fault = 'unreachable'
  const send = vi.fn(async (_second) => accepts())
  startThumbnails({ channels: [broken, working], isConnected, send, log })
  for (let second = 0; second < seconds; second++) {
    const at = Date.now()
    working.rotation = rotation()
    working.original.push({
      at,
      decodeAt: at,
      key: second % 4 === 0,
      data: Buffer.alloc(1),
      format: {},
    })
    await vi.advanceTimersByTimeAsync(1000)
  }
  return send.mock.calls.flat()
}

test('the first frame is pictured, then one a minute', async () => {
  expect(await picturedWithin(130, {})).toEqual([0, 60, 120])
})

test('nothing is made while the server is away, then the newest keyframe', async () => {
  expect(await picturedWithin(40, { isConnected: () => Date.now() >= 30_000 })).toEqual([28])
})

test('a turn is pictured at once', async () => {
  expect(await picturedWithin(40, { rotation: () => (Date.now() < 9000 ? 0 : 90) })).toEqual([0, 8])
})

test('a failed upload is tried again sooner', async () => {
  expect(await picturedWithin(40, { accepts: () => Date.now() > 0 })).toEqual([0, 8])
})
