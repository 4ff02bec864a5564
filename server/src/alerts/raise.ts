import { randomUUID } from 'node:crypto'
import { type Context, timestamp } from '../context'
import type { AlertRow, Database, DeviceRow } from '../database/tables'
import { announceDevice, settingsOf } from '../devices/devices'
import { deleteThumbnail, writeThumbnail } from '../devices/thumbnails'
import { push } from '../push/push'
import { describeAlert, namedAlerts, thumbnailPathOf } from './list'

export type Occurrence = Pick<AlertRow, 'type' | 'channel' | 'occurredAt'>

/**
 * Resolves to the alert's id, or to null if the alert switch is off. Call it within `inAccount`,
 * and announce it after the commit.
 */
export async function insertAlert({ db, running }: Context, device: DeviceRow, what: Occurrence) {
  if (!settingsOf(device).alertsEnabled) return null
  const id = randomUUID()
  const row = { ...what, id, ownerId: device.ownerId, deviceId: device.id }
  await db
    .insertInto('alerts')
    .values({ ...row, hasThumbnail: 0, read: 0, storedAt: timestamp(running) })
    .execute()
  await shiftUnread(db, device.id, 1)
  return id
}

/** Resolves to whether the alert got it. A picture that cannot be stored does not fail its alert. */
export async function attachThumbnail(
  context: Context,
  id: string,
  getJpeg: () => Promise<Buffer | undefined>
) {
  try {
    const jpeg = await getJpeg()
    if (!jpeg) return false
    await writeThumbnail(context, id, jpeg)
    const { numUpdatedRows } = await context.db
      .updateTable('alerts')
      .set({ hasThumbnail: 1 })
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
    const wasDeletedMeanwhile = numUpdatedRows === 0n
    if (wasDeletedMeanwhile) await deleteThumbnail(context, id)
    return !wasDeletedMeanwhile
  } catch (err) {
    context.log.error({ err }, "Could not store an alert's thumbnail")
    return false
  }
}

/** Sends the alert, and its device with the new unread count, to the owner's apps. */
export async function announceAlert(context: Context, id: string) {
  const row = await namedAlerts(context).where('alerts.id', '=', id).executeTakeFirst()
  if (!row) return
  await announceUnread(context, row.deviceId)
  await push(context, row.ownerId, { type: 'alert', alert: describeAlert(row) })
}

/** For a picture that came after its alert. */
export async function announcePicture({ bus }: Context, ownerId: string, alertId: string) {
  const thumbnailPath = thumbnailPathOf(alertId)
  await bus.publish('apps', ownerId, { type: 'alert_picture', alertId, thumbnailPath })
}

/** The count is kept on the device's row, since every heartbeat sends it to the apps. */
export async function shiftUnread(transaction: Database, deviceId: string, by: number) {
  await transaction
    .updateTable('devices')
    .set((row) => ({ unreadAlerts: row('unreadAlerts', '+', by) }))
    .where('id', '=', deviceId)
    .execute()
}

export async function announceUnread(context: Context, deviceId: string) {
  const row = await context.db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .executeTakeFirst()
  if (row) await announceDevice(context, row)
}
