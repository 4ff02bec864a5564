import type { alertFilterSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { announceChange } from '../base/bus'
import { tidyUp } from '../clips/discarded-files'
import { type Context, inAccount } from '../context'
import type { AlertRow, Database, DeviceRow } from '../database/tables'
import { discardThumbnails } from '../devices/thumbnails'
import { DELETE_BATCH_SIZE, MARK_BATCH_SIZE } from '../limits'
import { describeAlert, type NamedAlert, refuseForeignDevice } from './list'
import { announceUnread, shiftUnread } from './raise'

export async function markAlert(context: Context, alert: NamedAlert, isRead: boolean) {
  const read = isRead ? 1 : 0
  await setRead(context, { id: alert.deviceId, ownerId: alert.ownerId }, { id: alert.id }, read)
  await announceChange(context.bus, alert.ownerId, 'alerts')
  return describeAlert({ ...alert, read })
}

export async function markAllRead(
  context: Context,
  ownerId: string,
  { deviceId, type }: z.infer<typeof alertFilterSchema>
) {
  let devices = context.db
    .selectFrom('devices')
    .select(['id', 'ownerId'])
    .where('ownerId', '=', ownerId)
    .where('unreadAlerts', '>', 0)
  if (deviceId) {
    await refuseForeignDevice(context, ownerId, deviceId)
    devices = devices.where('id', '=', deviceId)
  }
  for (const device of await devices.execute()) {
    await setRead(context, device, type ? { type } : {}, 1)
  }
  await announceChange(context.bus, ownerId, 'alerts')
}

export async function deleteAlert(context: Context, { id, deviceId, ownerId }: AlertRow) {
  await inAccount(context, ownerId, ({ db }) => deleteBatch(db, deviceId, { id }))
  await announceUnread(context, deviceId)
  await announceChange(context.bus, ownerId, 'alerts')
  await tidyUp(context)
}

/** Goes before erasing a device or an account, whose one commit would otherwise take seconds. */
export async function deleteAlertsOf(context: Context, ownerId: string, deviceId?: string) {
  const devices = await context.db
    .selectFrom('devices')
    .select('id')
    .where('ownerId', '=', ownerId)
    .$if(deviceId !== undefined, (query) => query.where('id', '=', deviceId!))
    .execute()
  for (const { id } of devices) await inBatches(context, ownerId, ({ db }) => deleteBatch(db, id))
}

async function setRead(
  context: Context,
  { id: deviceId, ownerId }: Pick<DeviceRow, 'id' | 'ownerId'>,
  which: Partial<AlertRow>,
  read: 0 | 1
) {
  const batch = context.db
    .selectFrom('alerts')
    .select('id')
    .where(({ and }) => and({ ...which, deviceId, read: read ? 0 : 1 }))
    .limit(MARK_BATCH_SIZE)
  const markBatch = async ({ db }: Context) => {
    const { numUpdatedRows } = await db
      .updateTable('alerts')
      .set({ read })
      .where('id', 'in', batch)
      .executeTakeFirstOrThrow()
    await shiftUnread(db, deviceId, Number(read ? -numUpdatedRows : numUpdatedRows))
    return Number(numUpdatedRows) === MARK_BATCH_SIZE
  }
  await inBatches(context, ownerId, markBatch)
  await announceUnread(context, deviceId)
}

/** Since the database holds up every other request while it writes. `batch` tells if it was full. */
async function inBatches(
  context: Context,
  ownerId: string,
  batch: (within: Context) => Promise<boolean>
) {
  let mayBeMore = true
  while (mayBeMore) mayBeMore = await inAccount(context, ownerId, batch)
}

/** Deletes up to a batch of the alerts that `which` selects, all of one device. */
async function deleteBatch(transaction: Database, deviceId: string, which: Partial<AlertRow> = {}) {
  const batch = transaction
    .selectFrom('alerts')
    .select('id')
    .where(({ and }) => and({ ...which, deviceId }))
    .orderBy('occurredAt')
    .orderBy('id')
    .limit(DELETE_BATCH_SIZE)
  await discardThumbnails(transaction, batch)
  const rows = await transaction
    .deleteFrom('alerts')
    .where('id', 'in', batch)
    .returning('read')
    .execute()
  await shiftUnread(transaction, deviceId, -rows.filter(({ read }) => !read).length)
  return rows.length === DELETE_BATCH_SIZE
}
