import { RING_DURATION_MS } from '@homecam/protocol'
import { hasEventNear } from '../alerts/event-memory'
import { insertAlert, type Occurrence } from '../alerts/raise'
import { timestamp, type Context } from '../context'
import type { DeviceRow } from '../database/tables'

/**
 * Starts a ring, joins the one under way, or logs a missed call if the press comes too late.
 * `context.db` is a transaction. Resolves to the alert that stands for the press, if any.
 */
export async function admitPress(context: Context, device: DeviceRow, press: Occurrence) {
  const { db } = context
  if (press.occurredAt < timestamp(context, -RING_DURATION_MS)) {
    if (await hasEventNear(db, device, press, RING_DURATION_MS)) return null
    const id = await insertAlert(db, device, { ...press, type: 'missed_call' })
    return id ? { id, isNew: true } : null
  }

  const ringing = await db
    .selectFrom('rings')
    .select('id')
    .where('deviceId', '=', device.id)
    .where('answeredBy', 'is', null)
    .where('endsAt', '>', timestamp(context))
    .executeTakeFirst()
  if (ringing) return { id: ringing.id, isNew: false }

  const id = await insertAlert(db, device, press)
  if (!id) return null
  const { channel, occurredAt } = press
  const endsAt = timestamp(context, RING_DURATION_MS)
  await db
    .insertInto('rings')
    .values({ id, deviceId: device.id, channel, occurredAt, endsAt })
    .execute()
  return { id, isNew: true }
}
