import { type Push, RING_DURATION_MS } from '@homecam/protocol'
import { thumbnailPathOf } from '../alerts/list'
import { type Context, timestamp } from '../context'
import { push } from '../push/push'

/** Tells the owner's phones how the ring stands now: after a press, its picture or its answer. */
export async function announceRing(context: Context, ownerId: string, ringId: string) {
  for (const state of await ringStates(context, ownerId, ringId))
    await push(context, ownerId, state)
}

/** The state of each ring that has not run out, for a phone that may have missed some of it. */
export async function ringStates(context: Context, ownerId: string, ringId?: string) {
  const rows = await context.db
    .selectFrom('rings')
    .innerJoin('devices', 'devices.id', 'rings.deviceId')
    .leftJoin('alerts', 'alerts.id', 'rings.id')
    .selectAll('rings')
    .select(['devices.name as deviceName', 'alerts.hasThumbnail'])
    .where('devices.ownerId', '=', ownerId)
    .where('devices.removedAt', 'is', null)
    .where('endsAt', '>', timestamp(context.elapsed))
    .$if(ringId !== undefined, (query) => query.where('rings.id', '=', ringId!))
    .orderBy('endsAt')
    .execute()

  return rows.map(({ id, deviceId, deviceName, hasThumbnail, endsAt, answeredBy }): Push => {
    if (answeredBy) return { type: 'ring_ended', ringId: id, answeredBy }
    const thumbnailPath = hasThumbnail ? thumbnailPathOf(id) : null
    const remainingMs = Math.max(0, Date.parse(endsAt) - context.elapsed.now())
    const pressedAt = context.clocks.dateOf(Date.parse(endsAt) - RING_DURATION_MS)
    const ring = { id, deviceId, deviceName, thumbnailPath, pressedAt, remainingMs }
    return { type: 'ring', priority: 'high', ring }
  })
}
