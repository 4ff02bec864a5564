import { expect, onTestFinished, test, vi } from 'vitest'
import { DeliveryLoop } from '../../src/api/delivery-loop'

test('retries slow down to the longest wait, start over after a success, and end at a stop', async () => {
  vi.useFakeTimers({ now: 0 })
  onTestFinished(() => void vi.useRealTimers())
  const waiting = ['a', 'b']
  const tries: string[] = []
  const loop = new DeliveryLoop({
    next: () => waiting[0],
    async deliver(item) {
      const isTaken = tries.push(`${item} ${Date.now()}`) === 4
      if (isTaken) waiting.shift()
      return isTaken
    },
    firstRetryMs: 100,
    longestRetryMs: 300,
  })
  await Promise.all([loop.flush(), loop.flush()])
  await vi.advanceTimersByTimeAsync(700)
  loop.stop()
  await loop.flush()
  await vi.runAllTimersAsync()
  expect(tries).toEqual(['a 0', 'a 100', 'a 300', 'a 600', 'b 600', 'b 700'])
})
