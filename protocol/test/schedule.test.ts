import { holds, typists } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isWithinSchedule, timeOfDaySchema } from '../src'

const DAY = 24 * 60
const WEEK = 7 * DAY
const A_SUNDAY = Date.parse('2026-01-04T00:00:00Z')
const OFFSET_MINUTES = { UTC: 0, 'Asia/Kathmandu': 345, 'Pacific/Honolulu': -600 }

const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16)

test('a moment is inside when it lies within the length of a window from its start', () => {
  // Few distinct times, so that moments often fall on an edge.
  const minute = fc.constantFrom(0, 1, 359, 360, 720, 1320, DAY - 1)
  const days = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
  const windows = fc.array(fc.record({ days, start: minute, end: minute }), { maxLength: 3 })
  const zone = fc.constantFrom(...Object.keys(OFFSET_MINUTES))
  const property = fc.property(windows, zone, fc.nat(365), minute, (windows, zone, day, time) => {
    const local = day * DAY + time
    const isInside = ({ days, start, end }) =>
      days.some(
        (first) => (local + WEEK - first * DAY - start) % WEEK < ((end - start + DAY) % DAY || DAY)
      )
    const schedule = windows.map((each) => ({
      ...each,
      start: clock(each.start),
      end: clock(each.end),
    }))
    const at = A_SUNDAY + (local - OFFSET_MINUTES[zone]) * 60_000
    expect(isWithinSchedule(schedule, zone, at)).toBe(
      windows.length === 0 || windows.some(isInside)
    )
  })
  holds(property, 500)
})

test.each([
  ['2026-03-08T01:59-06:00', true],
  ['2026-03-08T03:00-05:00', false],
  ['2026-11-01T01:30-05:00', true],
  ['2026-11-01T01:15-06:00', false],
  ['2026-11-01T01:30-06:00', true],
  ['2026-11-01T02:30-06:00', false],
])('Sunday 01:30 to 02:30 follows the wall clock as it changes: %s', (time, isInside) => {
  const schedule = [{ days: [0], start: '01:30', end: '02:30' }]
  expect(isWithinSchedule(schedule, 'America/Chicago', Date.parse(time))).toBe(isInside)
})

test('a time of day is the same with a colon, a dot or neither, and needs its hour', () => {
  const marks = fc.constantFrom(':', '.', '')
  const property = fc.property(fc.nat(DAY - 1), marks, typists, (minute, mark, type) => {
    for (const text of [clock(minute), clock(minute).replace(/^0/, '')]) {
      expect(timeOfDaySchema.parse(type(text.replace(':', mark)))).toBe(clock(minute))
    }
    expect(timeOfDaySchema.safeParse(clock(minute).slice(2)).success).toBe(false)
  })
  holds(property)
})
