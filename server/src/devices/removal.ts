import { REMOVED_DEVICE_ALERT_LIFETIME_MS } from '@homecam/protocol'
import { deleteDiscardedClips, discardClipsOf } from '../clips/deletion'
import { timestamp, type Context } from '../context'
import type { Database } from '../database/tables'
import { deleteThumbnail } from '../thumbnail-files'
import { changeDevice } from './devices'

/** The row stays for as long as its alerts do. */
export async function removeDevice(context: Context, id: string) {
  await changeDevice(context, id, {
    status: 'removed',
    removedAt: timestamp(context),
    secretHash: null,
    settings: null,
    orientation: null,
    heartbeatDueAt: null,
    pictureDueAt: null,
    thumbnailAt: null,
  })
  await context.bus.publish('dismissed', id, null)
  await deleteThumbnail(context, id)
  await context.db.transaction().execute((db) => discardClipsOf(db, id))
  await deleteDiscardedClips(context)
}

export async function expireRemovedDevices(context: Context) {
  const expired = await context.db
    .selectFrom('devices')
    .select('id')
    .where('removedAt', '<=', timestamp(context, -REMOVED_DEVICE_ALERT_LIFETIME_MS))
    .execute()
  if (expired.length > 0) await context.db.transaction().execute((db) => eraseDevices(db, expired))
}

/** Deletes them with their alerts and clips, and discards the files of all three. */
export async function eraseDevices(transaction: Database, devices: { id: string }[]) {
  const discard = transaction.insertInto('discardedThumbnails')
  for (const { id } of devices) {
    await discard
      .columns(['id'])
      .expression(transaction.selectFrom('alerts').select('id').where('deviceId', '=', id))
      .execute()
    await discard.values({ id }).execute()
    await discardClipsOf(transaction, id)
    await transaction.deleteFrom('devices').where('id', '=', id).execute()
  }
}
