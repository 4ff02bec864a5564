import { HEARTBEAT_INTERVAL_MS, heartbeatSchema } from '@homecam/protocol'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { startHeartbeats } from '../../src/uplink/heartbeats'
import { fakeChannel } from '../device/support'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function start() {
  const channel = fakeChannel()
  const send = vi.fn((_heartbeat) => new Promise((resolve) => setTimeout(resolve, 100)))
  const heartbeats = startHeartbeats({
    serial: 'S1',
    channels: [channel],
    batteryPct: () => null,
    send,
  })
  return { channel, send, heartbeats }
}

test('a heartbeat goes every 30 s until stopped', async () => {
  const { send, heartbeats } = start()
  await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS)
  heartbeats.stop()
  await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS)
  expect(send).toHaveBeenCalledTimes(3)
  expect(heartbeatSchema.parse(send.mock.lastCall![0])).toMatchObject({
    serial: 'S1',
    batteryPct: null,
  })
})

test('a change goes at once, and a burst of them ends with the newest', async () => {
  const { channel, send } = start()
  for (const fault of ['silent', 'unreachable', 'wrong_password']) {
    channel.status = { ...channel.status, fault }
    channel.statusChanges.emit(channel.status)
  }
  await vi.advanceTimersByTimeAsync(1000)
  expect(send.mock.calls.map(([{ channels }]) => channels[0].fault)).toEqual([
    'silent',
    'wrong_password',
  ])
})
