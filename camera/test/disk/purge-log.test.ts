import { expect, onTestFinished, test, vi } from 'vitest'
import { PurgeLog } from '../../src/disk/purge-log'

test('the first deletion is reported at once, and later ones together after an hour', () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const reports = []
  const purged = new PurgeLog((sum) => reports.push(sum))
  for (const start of [0, 20, 10]) {
    purged.add({ bytes: 5, start, end: start + 10 })
    purged.flushHourly()
  }
  expect(reports).toEqual([{ count: 1, bytes: 5, start: 0, end: 10 }])
  vi.advanceTimersByTime(2 * 3_600_000)
  expect(reports.slice(1)).toEqual([{ count: 2, bytes: 10, start: 10, end: 30 }])
})
