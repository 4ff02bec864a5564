import { RING_DURATION_MS } from '@homecam/protocol'
import { hasEventNear } from '../alerts/event-memory'
import { insertAlert, type Occurrence } from '../alerts/raise'
import { type Context, timestamp } from '../context'
import type { DeviceRow } from '../database/tables'
import { SAME_VISIT_MS } from '../limits'

/** The alert that stands for an event. */
export interface Admission {
  id: string
  isNew: boolean
  /** The event has started a ring, or given it its full time again. */
  rings?: boolean
}

/**
 * Joins the call or the ring under way, starts a ring, or logs a missed call if the press comes
 * too late. `context.db` is a transaction.
 */
export async function admitPress(
  context: Context,
  device: DeviceRow,
  press: Occurrence,
  isTakenByCall: boolean
): Promise<Admission | null> {
  const { db } = context
  if (isTakenByCall) return (await presentVisit(context, device)) ?? log(context, device, press)
  if (isLate(context, press)) {
    if (await hasEventNear(db, device, press, RING_DURATION_MS)) return null
    return log(context, device, { ...press, type: 'missed_call' })
  }

  const endsAt = timestamp(context.elapsed, RING_DURATION_MS)
  const ringing = await db
    .updateTable('rings')
    .set({ endsAt })
    .where('deviceId', '=', device.id)
    .where('answeredBy', 'is', null)
    .where('endsAt', '>', timestamp(context.elapsed))
    .returning('id')
    .executeTakeFirst()
  if (ringing) return { id: ringing.id, isNew: false, rings: true }

  const alert = await log(context, device, press)
  if (!alert) return null
  const { channel, occurredAt } = press
  await db
    .insertInto('rings')
    .values({ id: alert.id, deviceId: device.id, channel, occurredAt, endsAt })
    .execute()
  return { ...alert, rings: true }
}

export function isLate(context: Context, press: Occurrence) {
  return press.occurredAt < timestamp(context, -RING_DURATION_MS)
}

async function presentVisit(context: Context, device: DeviceRow) {
  const last = await context.db
    .selectFrom('alertedEvents')
    .select('alertId')
    .where('deviceId', '=', device.id)
    .where('type', '=', 'doorbell_ring')
    .where('occurredAt', '>', timestamp(context, -SAME_VISIT_MS))
    .orderBy('occurredAt', 'desc')
    .executeTakeFirst()
  return last?.alertId ? { id: last.alertId, isNew: false } : undefined
}

async function log(context: Context, device: DeviceRow, what: Occurrence) {
  const id = await insertAlert(context, device, what)
  return id ? { id, isNew: true } : null
}
