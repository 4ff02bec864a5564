import { setImmediate } from 'node:timers/promises'
import { MINUTE_MS } from '@homecam/protocol'
import { announceChange } from '../base/bus'
import type { Misdating } from '../clocks'
import type { Context } from '../context'
import type { Database } from '../database/tables'

/** Of what was stored, this much is corrected in one commit. */
const SLICE_MS = MINUTE_MS
const STAMPS = [
  ['alerts', 'storedAt'],
  ['alertedEvents', 'receivedAt'],
  ['clips', 'storedAt'],
] as const

/** After a step of the wall clock, tells the devices and corrects the dates of alerts and clips. */
export async function followWallClock(context: Context) {
  const { clocks, db, bus, log } = context
  const stepMs = clocks.takeStep()
  if (stepMs !== undefined) {
    const way = stepMs < 0 ? 'back' : 'forward'
    log.warn(`This computer's clock was set ${way} by ${Math.round(Math.abs(stepMs) / 1000)} s`)
    const devices = await db
      .selectFrom('devices')
      .select('id')
      .where('heartbeatDueAt', 'is not', null)
      .execute()
    for (const { id } of devices) await bus.publish('device', id, { type: 'clock' })
  }

  const owners = new Set<string>()
  for (let rest = clocks.misdatings.shift(); rest; rest = clocks.misdatings.shift()) {
    try {
      while (rest.from < rest.until) {
        const until = Math.min(rest.until, (await firstStoredSince(db, rest.from)) + SLICE_MS)
        const slice = { ...rest, until }
        await db.transaction().execute((transaction) => redate(transaction, slice, owners))
        rest.from = slice.until
        await setImmediate()
      }
    } finally {
      if (rest.from < rest.until) clocks.misdatings.unshift(rest)
    }
  }
  for (const ownerId of owners) await announceChange(bus, ownerId, 'alerts')
}

/** Infinity if nothing was. */
async function firstStoredSince(db: Database, since: number) {
  let first = Infinity
  for (const [table, column] of STAMPS) {
    const { stamp } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.min<string | null>(column).as('stamp'))
      .where(column, '>=', new Date(since).toISOString())
      .executeTakeFirstOrThrow()
    if (stamp) first = Math.min(first, Date.parse(stamp))
  }
  return first
}

async function redate(db: Database, slice: Misdating, owners: Set<string>) {
  const [from, until] = [new Date(slice.from).toISOString(), new Date(slice.until).toISOString()]
  const moved = (time: string) => new Date(Date.parse(time) + slice.byMs).toISOString()

  const alerts = await db
    .selectFrom('alerts')
    .select(['id', 'ownerId', 'occurredAt'])
    .where((eb) => eb('storedAt', '>=', from).and('storedAt', '<', until))
    .execute()
  for (const { id, ownerId, occurredAt } of alerts) {
    const change = { occurredAt: moved(occurredAt) }
    await db.updateTable('alerts').set(change).where('id', '=', id).execute()
    await db.updateTable('rings').set(change).where('id', '=', id).execute()
    owners.add(ownerId)
  }

  const events = await db
    .selectFrom('alertedEvents')
    .select(['deviceId', 'eventId', 'occurredAt'])
    .where((eb) => eb('receivedAt', '>=', from).and('receivedAt', '<', until))
    .execute()
  for (const { occurredAt, ...key } of events) {
    const update = db.updateTable('alertedEvents').set({ occurredAt: moved(occurredAt) })
    await update.where(({ and }) => and(key)).execute()
  }

  const clips = await db
    .selectFrom('clips')
    .select(['id', 'startAt', 'endAt'])
    .where((eb) => eb('storedAt', '>=', from).and('storedAt', '<', until))
    .execute()
  for (const { id, startAt, endAt } of clips) {
    const change = { startAt: moved(startAt), endAt: moved(endAt) }
    await db.updateTable('clips').set(change).where('id', '=', id).execute()
  }
}
