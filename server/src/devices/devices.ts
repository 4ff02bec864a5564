import {
  type ChannelStatus,
  DEFAULT_SETTINGS,
  type Device,
  type Orientation,
  type Settings,
  UPRIGHT,
} from '@homecam/protocol'
import { digest } from '../base/crypto'
import { forbidden, notFound, Refusal, unauthorized } from '../base/errors'
import type { Context } from '../context'
import type { Database, DeviceRow } from '../database/tables'
import { unflushed } from '../database/unflushed'

/** A removed device is kept for as long as its alerts are, and counts the unread ones. */
export async function listDevices({ db }: Context, ownerId: string, withRemoved = false) {
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('status', 'not in', withRemoved ? ['pairing'] : ['pairing', 'removed'])
    .orderBy('createdAt')
    .orderBy('id')
    .execute()
  return { items: rows.map(describeDevice) }
}

export async function requireOwnDevice(context: Context, ownerId: string, id: string) {
  const row = await existingDevices(context).where('id', '=', id).executeTakeFirst()
  if (!row) throw notFound('device')
  if (row.ownerId === ownerId) return row
  throw forbidden('device')
}

export function findOwnDeviceByRoom(context: Context, ownerId: string, roomId: string) {
  return existingDevices(context)
    .where('streamRoomId', '=', roomId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst()
}

export function authenticateDevice(context: Context, secret: string) {
  return existingDevices(context)
    .where('secretHash', '=', digest(secret))
    .executeTakeFirstOrThrow(unauthorized)
}

export function requireSerial(device: DeviceRow, serial: string) {
  if (serial === device.serial) return
  throw new Refusal(403, 'forbidden', 'The secret belongs to another serial', 'serial')
}

/** Saves what the device reports again within a minute, and tells the owner's apps. */
export async function noteReport(context: Context, id: string, report: Partial<DeviceRow>) {
  const update = deviceUpdate(context.db, id, report).modifyEnd(unflushed)
  await announceDevice(context, await update.executeTakeFirstOrThrow(() => notFound('device')))
}

export function updateDevice(db: Database, id: string, change: Partial<DeviceRow>) {
  return deviceUpdate(db, id, change).executeTakeFirstOrThrow(() => notFound('device'))
}

export async function announceDevice({ bus }: Context, row: DeviceRow) {
  const device = describeDevice(row)
  if (row.status !== 'pairing') await bus.publish('apps', row.ownerId, { type: 'device', device })
  return device
}

export function describeDevice(row: DeviceRow): Device {
  return {
    id: row.id,
    ownerId: row.ownerId,
    serial: row.serial ?? '',
    type: row.type,
    name: row.name,
    room: row.room,
    status: row.status,
    lastSeenAt: row.lastSeenAt,
    firmware: row.firmware,
    hasPtz: row.type === 'ptz_camera',
    batteryPct: row.batteryPct,
    cardState: row.cardState,
    cardFreeMb: row.cardFreeMb,
    cardOldestAt: row.cardCrowded === null ? undefined : row.cardOldestAt,
    cardCrowded: row.cardCrowded === 1,
    streamRoomId: row.streamRoomId,
    createdAt: row.createdAt,
    channels: JSON.parse(row.channels) as ChannelStatus[],
    offlineCause: row.offlineCause,
    thumbnailAt: row.thumbnailAt,
    unreadAlerts: row.unreadAlerts,
    timeZone: row.timeZone,
    orientation: row.orientation === null ? UPRIGHT : (JSON.parse(row.orientation) as Orientation),
  }
}

export function settingsOf(row: DeviceRow): Settings {
  return row.settings === null ? DEFAULT_SETTINGS : (JSON.parse(row.settings) as Settings)
}

export function existingDevices({ db }: Pick<Context, 'db'>) {
  return db.selectFrom('devices').selectAll().where('status', '!=', 'removed')
}

/** A change may be empty, so one column is set to itself. With the id, SQLite reads every alert. */
function deviceUpdate(db: Database, id: string, change: Partial<DeviceRow>) {
  return db
    .updateTable('devices')
    .set(({ ref }) => ({ ...change, createdAt: ref('createdAt') }))
    .where('id', '=', id)
    .where('status', '!=', 'removed')
    .returningAll()
}
