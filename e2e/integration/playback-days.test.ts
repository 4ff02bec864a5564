import { afterAll, beforeAll, expect, it, vi } from 'vitest'
import { firstRecorded, mergeSpans, within } from '../../mobile/lib/playback/spans'
import {
  ZOOM_STEPS,
  dayAround,
  exportChoices,
  viewAround,
  withLeadIn,
} from '../../mobile/lib/playback/timeline'

const HOUR_MS = 3_600_000

// Jest cannot change the time zone of a running test.
beforeAll(() => void vi.stubEnv('TZ', 'America/Chicago'))
afterAll(() => void vi.unstubAllEnvs())

it.each([
  ['2026-03-08T00:00:00-06:00', 23],
  ['2026-11-01T00:00:00-05:00', 25],
  ['2026-11-02T00:00:00-06:00', 24],
])('the day from %s has %i hours, which every zoom can reach', (midnight, hours) => {
  const start = Date.parse(midnight)
  const day = { start, end: start + hours * HOUR_MS }
  for (const at of [day.start, day.end - 1]) {
    expect(dayAround(at)).toEqual(day)
    for (const zoom of ZOOM_STEPS.keys()) {
      const view = viewAround(day, at, zoom)
      expect(within([view], { start: at, end: at + 1 })).toHaveLength(1)
      expect(within([view], day)).toEqual([view])
    }
  }
})

it('both recordings from 01:30 are on the long day, and one plays after the other', () => {
  const [first, second] = ['-05:00', '-06:00'].map((offset) => {
    const start = Date.parse(`2026-11-01T01:30:00${offset}`)
    return { start, end: start + 15_000 }
  })
  const spans = within(mergeSpans([second, first]), dayAround(first.start))
  expect(spans).toEqual([first, second])
  expect(firstRecorded(spans, first.end)).toBe(second.start)
})

it.each(['2026-03-09T00:00:00-05:00', '2026-11-02T00:00:00-06:00'])(
  'the day that ends at %s, after a change of the clocks, leads into the next',
  (time) => {
    const midnight = Date.parse(time)
    const day = dayAround(midnight - 1)
    const next = dayAround(day.end)
    expect([day.end, next.start]).toEqual([midnight, midnight])
    const clip = { start: midnight - 20_000, end: midnight + 20_000 }
    expect(within([clip], withLeadIn(next))).toEqual([clip])
    const listed = mergeSpans([day, next].flatMap((each) => within([clip], withLeadIn(each))))
    expect(exportChoices(listed, midnight - 5000).slice(0, 2)).toEqual([
      { kind: 'whole', range: clip },
      { kind: 'from', range: { start: midnight - 5000, end: midnight + 5000 } },
    ])
  }
)
