import type { Context } from '../context'
import type { Database } from '../database/tables'
import { announceDevice } from '../devices/devices'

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
