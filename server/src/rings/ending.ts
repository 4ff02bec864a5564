import { RING_DURATION_MS, type RingAnswer } from '@homecam/protocol'
import { announceAlert, attachThumbnail, insertAlert } from '../alerts/raise'
import { endsSoon } from '../base/concurrency'
import { Refusal } from '../base/errors'
import { type Context, inAccount, timestamp } from '../context'
import type { DeviceRow } from '../database/tables'
import { existingDevices } from '../devices/devices'
import { findThumbnail } from '../devices/thumbnails'
import { push } from '../push/push'
import { announceRing } from './state'

/**
 * One statement picks the winner, so racing phones cannot both pass. The outcome is kept for as
 * long as a ring, for a phone that has lost the reply.
 */
export async function answerRing(context: Context, device: DeviceRow, answer: RingAnswer) {
  const { ringId, phoneId } = answer
  const ring = await context.db
    .updateTable('rings')
    .set(({ fn, val }) => ({ answeredBy: fn.coalesce('answeredBy', val(phoneId)) }))
    .set('endsAt', timestamp(context.elapsed, RING_DURATION_MS))
    .where('id', '=', ringId)
    .where('deviceId', '=', device.id)
    .where('endsAt', '>', timestamp(context.elapsed))
    .returning('answeredBy')
    .executeTakeFirst()
  if (!ring) throw new Refusal(409, 'ring_over', 'The doorbell is no longer ringing')
  if (ring.answeredBy !== phoneId) {
    throw new Refusal(409, 'ring_answered', 'Another phone has answered')
  }
  await announceRing(context, device.ownerId, ringId)
}

export async function expireRings(context: Context) {
  const due = await context.db
    .selectFrom('rings')
    .innerJoin('devices', 'devices.id', 'rings.deviceId')
    .select(['rings.id', 'ownerId'])
    .where('endsAt', '<=', timestamp(context.elapsed))
    .execute()
  for (const { id, ownerId } of due) await expireRing(context, ownerId, id)
}

/** The ring's end and its missed call share one commit, so there is exactly one. */
async function expireRing(context: Context, ownerId: string, ringId: string) {
  const missed = await inAccount(context, ownerId, async (within) => {
    const { db } = within
    const ring = await db
      .deleteFrom('rings')
      .where('id', '=', ringId)
      .where('endsAt', '<=', timestamp(context.elapsed))
      .returningAll()
      .executeTakeFirst()
    if (!ring || ring.answeredBy) return undefined
    const { deviceId, channel, occurredAt } = ring
    const device = await existingDevices({ db }).where('id', '=', deviceId).executeTakeFirst()
    if (!device) return undefined
    const alertId = await insertAlert(within, device, { type: 'missed_call', channel, occurredAt })
    return { alertId }
  })
  if (!missed) return
  await push(context, ownerId, { type: 'ring_ended', ringId, answeredBy: null })
  if (!missed.alertId) return
  const snapshot = () => findThumbnail(context, ringId)
  await endsSoon(attachThumbnail(context, missed.alertId, snapshot))
  await announceAlert(context, missed.alertId)
}
