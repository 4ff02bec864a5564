import { REMOVED_DEVICE_ALERT_LIFETIME_MS } from '@homecam/protocol'
import { deleteAlertsOf } from '../alerts/changes'
import { announceUnread } from '../alerts/raise'
import { announceChange } from '../base/bus'
import { notFound } from '../base/errors'
import { discardClipsOf } from '../clips/deletion'
import { tidyUp } from '../clips/discarded-files'
import { type Context, inAccount, timestamp } from '../context'
import type { Database } from '../database/tables'
import { announceDevice, existingDevices, updateDevice } from '../devices/devices'
import { discardThumbnails } from '../devices/thumbnails'
import { leaveTombstones } from '../devices/tombstones'

/** The row stays for as long as its alerts do. */
export async function removeDevice(context: Context, id: string, erase = false) {
  const { ownerId } = await existingDevices(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('device'))
  const { removed, clips } = await inAccount(context, ownerId, async ({ db }) => {
    await leaveTombstones(db, [{ id }], erase)
    const clips = await discardFilesOf(db, id)
    const removed = await updateDevice(db, id, {
      status: 'removed',
      removedAt: timestamp(context.running),
      secretHash: null,
      settings: null,
      orientation: null,
      heartbeatDueAt: null,
      pictureDueAt: null,
      thumbnailAt: null,
    })
    return { removed, clips }
  })
  context.log.info(`Deleted device ${id} with its ${clips} cloud clips, as its owner asked`)
  await announceDevice(context, removed)
  await context.bus.publish('dismissed', id, null)
  await tidyUp(context)
}

export async function expireRemovedDevices(context: Context) {
  const expired = await context.db
    .selectFrom('devices')
    .select(['id', 'ownerId'])
    .where('removedAt', '<=', timestamp(context.running, -REMOVED_DEVICE_ALERT_LIFETIME_MS))
    .execute()
  for (const device of expired) {
    await deleteAlertsOf(context, device.ownerId, device.id)
    await announceUnread(context, device.id)
    await announceChange(context.bus, device.ownerId, 'alerts')
    await inAccount(context, device.ownerId, ({ db }) => eraseDevices(db, [device]))
  }
  if (expired.length > 0) {
    context.log.info(
      `Deleted the alerts of ${expired.length} removed devices: their days had passed`
    )
  }
}

/** Deletes them with their alerts and clips, and discards all files. Resolves to how many clips. */
export async function eraseDevices(transaction: Database, devices: { id: string }[]) {
  let clips = 0
  for (const { id } of devices) {
    const alerts = transaction.selectFrom('alerts').select('id').where('deviceId', '=', id)
    await discardThumbnails(transaction, alerts)
    clips += await discardFilesOf(transaction, id)
    await transaction.deleteFrom('devices').where('id', '=', id).execute()
  }
  return clips
}

async function discardFilesOf(transaction: Database, id: string) {
  const device = transaction.selectFrom('devices').select('id').where('id', '=', id)
  await discardThumbnails(transaction, device)
  return (await discardClipsOf(transaction, id)).clips
}
