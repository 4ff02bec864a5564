import { formatBytes, formatDuration, formatRelative } from '@/lib/base/format'

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1500, '1.5 kB'],
  [999_600, '1 MB'],
  [123_456_789, '123 MB'],
  [32e9, '32 GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text))

test.each([
  [-500, '0:00'],
  [7999, '0:07'],
  [600_000, '10:00'],
  [3_723_000, '1:02:03'],
])('%d ms read as %s', (ms, text) => expect(formatDuration(ms)).toBe(text))

test.each([
  [-3_600_000, 'just now'],
  [59_000, 'just now'],
  [119_000, '1 minute ago'],
  [3 * 3_600_000, '3 hours ago'],
])('an age of %d ms reads as %s', (age, text) => {
  const now = Date.parse('2026-06-01T12:00:00Z')
  expect(formatRelative(new Date(now - age).toISOString(), now)).toBe(text)
})
