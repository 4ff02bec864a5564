import { type Context, timestamp } from '../context'
import type { Database, DeviceRow } from '../database/tables'
import { EVENT_MEMORY_MS } from '../limits'
import type { Occurrence } from './raise'

export function findEvent(db: Database, device: DeviceRow, eventId: string) {
  return eventsOf(db, device).where('eventId', '=', eventId).executeTakeFirst()
}

/** Both sides count, because an event may arrive after a later one. */
export async function hasEventNear(
  db: Database,
  device: DeviceRow,
  { type, channel, occurredAt }: Occurrence,
  withinMs: number
) {
  const time = Date.parse(occurredAt)
  const neighbour = await eventsOf(db, device)
    .where('channel', '=', channel)
    .where('type', '=', type)
    .where('occurredAt', '>', new Date(time - withinMs).toISOString())
    .where('occurredAt', '<', new Date(time + withinMs).toISOString())
    .executeTakeFirst()
  return neighbour !== undefined
}

export async function forgetOldEvents(context: Context) {
  await context.db
    .deleteFrom('alertedEvents')
    .where('receivedAt', '<=', timestamp(context.running, -EVENT_MEMORY_MS))
    .execute()
}

function eventsOf(db: Database, device: DeviceRow) {
  return db.selectFrom('alertedEvents').select('alertId').where('deviceId', '=', device.id).limit(1)
}
