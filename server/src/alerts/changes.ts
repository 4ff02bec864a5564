import { setImmediate } from 'node:timers/promises'
import type { alertFilterSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { tidyUp } from '../blobs/discarded'
import type { Context } from '../context'
import { inAccount } from '../database/in-account'
import type { AlertRow, DeviceRow } from '../database/tables'
import { MARK_BATCH_SIZE } from '../limits'
import { describeAlert, refuseForeignDevice, type NamedAlert } from './list'
import { announceUnread, shiftUnread } from './unread'

export async function markAlert(context: Context, alert: NamedAlert, isRead: boolean) {
  const read = isRead ? 1 : 0
  await setRead(context, { id: alert.deviceId, ownerId: alert.ownerId }, { id: alert.id }, read)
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
}

export async function deleteAlert(context: Context, { id, deviceId, ownerId }: AlertRow) {
  await inAccount(context, ownerId, async ({ db }) => {
    const row = await db
      .deleteFrom('alerts')
      .where('id', '=', id)
      .returning('read')
      .executeTakeFirst()
    if (!row) return
    await db
      .insertInto('discardedThumbnails')
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    if (!row.read) await shiftUnread(db, deviceId, -1)
  })
  await announceUnread(context, deviceId)
  await tidyUp(context)
}

/** In batches, since the database holds up every other request while it writes. */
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
    return Number(numUpdatedRows)
  }
  while ((await inAccount(context, ownerId, markBatch)) === MARK_BATCH_SIZE) await setImmediate()
  await announceUnread(context, deviceId)
}
