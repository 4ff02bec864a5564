import { RING_DURATION_MS, type Push } from '@homecam/protocol'
import { thumbnailPathOf } from '../alerts/list'
import { timestamp, type Context } from '../context'

/** The state of each ring that has not run out, for a phone that may have missed some of it. */
export async function ringNews(context: Context, ownerId: string, ringId?: string) {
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
