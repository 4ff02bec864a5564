import { OFFLINE_AFTER_MS, type ChannelStatus, type Heartbeat } from '@homecam/protocol'
import { timestamp, type Context } from '../context'
import type { DeviceRow } from '../database/tables'
import { Refusal } from '../refusal'
import { announceDevice, changeDevice, describeDevice } from './devices'

/** Only the server's clock counts: a device's own may be far off. */
export async function recordHeartbeat(context: Context, device: DeviceRow, beat: Heartbeat) {
  if (beat.serial !== device.serial) {
    throw new Refusal(403, 'forbidden', 'The secret belongs to another serial', 'serial')
  }
  const now = timestamp(context)
  const dueAt = timestamp(context, OFFLINE_AFTER_MS)
  const channels = beat.channels ?? []
  const pictureDueAt = hasPicture(channels) ? null : (device.pictureDueAt ?? dueAt)
  const isOverdue = pictureDueAt !== null && pictureDueAt <= now
  const stillWithoutPicture = pictureDueAt !== null && device.pictureDueAt !== null
  await changeDevice(context, device.id, {
    status: isOverdue ? 'offline' : 'online',
    offlineCause: isOverdue ? causeOf(channels) : null,
    lastSeenAt: stillWithoutPicture ? device.lastSeenAt : now,
    heartbeatDueAt: dueAt,
    pictureDueAt,
    batteryPct: beat.batteryPct ?? null,
    cardState: beat.cardState,
    cardFreeMb: beat.cardFreeMb ?? null,
    firmware: beat.firmware,
    channels: JSON.stringify(channels),
  })
}

export async function markOverdueDevicesOffline(context: Context) {
  const now = timestamp(context)
  const devices = context.db.updateTable('devices').returningAll()

  const gone = await devices
    .set({ status: 'offline', offlineCause: null, heartbeatDueAt: null })
    .where('heartbeatDueAt', '<=', now)
    .execute()
  for (const row of gone) await announceDevice(context, row)

  const blind = await devices
    .set({ status: 'offline' })
    .where('status', '=', 'online')
    .where('pictureDueAt', '<=', now)
    .execute()
  for (const row of blind) {
    await changeDevice(context, row.id, { offlineCause: causeOf(describeDevice(row).channels) })
  }
}

/** The time that the server was away is not held against its devices. */
export async function restartDeadlines(context: Context) {
  const dueAt = timestamp(context, OFFLINE_AFTER_MS)
  const devices = context.db.updateTable('devices')
  await devices.set({ heartbeatDueAt: dueAt }).where('heartbeatDueAt', 'is not', null).execute()
  await devices
    .set({ pictureDueAt: dueAt })
    .where('status', '=', 'online')
    .where('pictureDueAt', 'is not', null)
    .execute()
}

function hasPicture(channels: ChannelStatus[]) {
  return channels.length === 0 || channels.some(({ fault, size }) => !fault && size)
}

function causeOf(channels: ChannelStatus[]) {
  return channels.find(({ fault }) => fault)?.fault ?? 'silent'
}
