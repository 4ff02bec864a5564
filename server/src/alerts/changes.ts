import { setImmediate } from 'node:timers/promises'
import type { alertFilterSchema } from '@homecam/protocol'
import type { z } from 'zod'
import type { Context } from '../context'
import type { AlertRow, Database } from '../database/tables'
import { MARK_BATCH_SIZE } from '../limits'
import { deleteThumbnail } from '../thumbnail-files'
import { describeAlert, refuseForeignDevice, type NamedAlert } from './list'
import { announceUnread, shiftUnread } from './unread'

export async function markAlert(context: Context, alert: NamedAlert, isRead: boolean) {
  const read = isRead ? 1 : 0
  await setRead(context, alert.deviceId, { id: alert.id }, read)
  return describeAlert({ ...alert, read })
}

export async function markAllRead(
  context: Context,
  ownerId: string,
  { deviceId, type }: z.infer<typeof alertFilterSchema>
) {
  let devices = context.db
    .selectFrom('devices')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('unreadAlerts', '>', 0)
  if (deviceId) {
    await refuseForeignDevice(context, ownerId, deviceId)
    devices = devices.where('id', '=', deviceId)
  }
  for (const { id } of await devices.execute()) await setRead(context, id, type ? { type } : {}, 1)
}

export async function deleteAlert(context: Context, { id, deviceId }: AlertRow) {
  await context.db.transaction().execute(async (db) => {
    const row = await db
      .deleteFrom('alerts')
      .where('id', '=', id)
      .returning('read')
      .executeTakeFirst()
    if (!row) return
    await db.insertInto('discardedThumbnails').values({ id }).execute()
    if (!row.read) await shiftUnread(db, deviceId, -1)
  })
  await announceUnread(context, deviceId)
  await deleteThumbnail(context, id)
}

/** In batches, since the database holds up every other request while it writes. */
async function setRead(context: Context, deviceId: string, which: Partial<AlertRow>, read: 0 | 1) {
  const batch = context.db
    .selectFrom('alerts')
    .select('id')
    .where(({ and }) => and({ ...which, deviceId, read: read ? 0 : 1 }))
    .limit(MARK_BATCH_SIZE)
  const markBatch = async (db: Database) => {
    const { numUpdatedRows } = await db
      .updateTable('alerts')
      .set({ read })
      .where('id', 'in', batch)
      .executeTakeFirstOrThrow()
    await shiftUnread(db, deviceId, Number(read ? -numUpdatedRows : numUpdatedRows))
    return Number(numUpdatedRows)
  }
  while ((await context.db.transaction().execute(markBatch)) === MARK_BATCH_SIZE)
    await setImmediate()
  await announceUnread(context, deviceId)
}
