import { DEFAULT_SETTINGS, Emitter } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { Reporter } from '../../src/detection/reporter'

const MONDAY_NOON = Date.parse('2026-03-02T12:00:00Z')

/** Motion on two channels, every second for 61 seconds. */
async function reported(changes: object, slowByMs = 0) {
  const seen = { activity: 0, events: [] as string[] }
  const activity = new Emitter<any>()
  activity.on(() => seen.activity++)
  const reporter = new Reporter({
    config: { current: { settings: { ...DEFAULT_SETTINGS, ...changes }, timeZone: 'UTC' } as any },
    clock: { timeOf: (at) => at + slowByMs },
    activity,
    events: {
      send: ({ channel, at, picture }) =>
        seen.events.push(`${channel} ${at - MONDAY_NOON} ${picture}`),
    },
    log: pino({ level: 'silent' }),
  })
  for (let at = MONDAY_NOON; at <= MONDAY_NOON + 60_000; at += 1000) {
    for (const channel of [0, 1]) {
      await reporter.report({ channel, type: 'motion', at }, async () => Buffer.from('jpeg'))
    }
  }
  return seen
}

test('the cooldown and the alert switch hold back events, but not activity', async () => {
  const events = ['0 0 jpeg', '1 0 jpeg', '0 60000 jpeg', '1 60000 jpeg']
  expect(await reported({})).toEqual({ activity: 122, events })
  expect(await reported({ alertsEnabled: false })).toEqual({ activity: 122, events: [] })
  expect((await reported({ cooldownSec: 0 })).events).toHaveLength(42)
})

test('the schedule is judged on the true time', async () => {
  const schedule = [{ days: [1], start: '17:00', end: '18:00' }]
  expect((await reported({ schedule }, 5 * 3_600_000)).events).toHaveLength(4)
})

test('the toggle and the schedule hold back both', async () => {
  const schedule = [{ days: [1], start: '13:00', end: '14:00' }]
  expect(await reported({ motion: false })).toEqual({ activity: 0, events: [] })
  expect(await reported({ schedule })).toEqual({ activity: 0, events: [] })
})
