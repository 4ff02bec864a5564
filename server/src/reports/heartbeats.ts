import {
  type ChannelStatus,
  firstFault,
  hasPicture,
  type Heartbeat,
  OFFLINE_AFTER_MS,
} from '@homecam/protocol'
import { announceAlert, insertAlert } from '../alerts/raise'
import { type Context, inAccount, timestamp } from '../context'
import type { DeviceRow } from '../database/tables'
import { announceDevice, describeDevice, noteReport, requireSerial } from '../devices/devices'

/** Only the server's clock counts: a device's own may be far off. */
export async function recordHeartbeat(context: Context, device: DeviceRow, beat: Heartbeat) {
  requireSerial(device, beat.serial)
  const now = timestamp(context.running)
  const dueAt = timestamp(context.running, OFFLINE_AFTER_MS)
  const channels = beat.channels ?? []
  const pictureDueAt = hasPicture(channels) ? null : (device.pictureDueAt ?? dueAt)
  const isOverdue = pictureDueAt !== null && pictureDueAt <= now
  const stillWithoutPicture = pictureDueAt !== null && device.pictureDueAt !== null
  const tellsOfCard = beat.cardCrowded || beat.cardOldestAt !== undefined
  await noteReport(context, device.id, {
    // Only the deadline takes a device offline, since that raises the alert.
    status: isOverdue ? undefined : 'online',
    offlineCause: isOverdue && device.status === 'offline' ? causeOf(channels) : null,
    lastSeenAt: stillWithoutPicture ? device.lastSeenAt : timestamp(context),
    heartbeatDueAt: dueAt,
    pictureDueAt,
    batteryPct: beat.batteryPct ?? null,
    cardState: beat.cardState,
    cardFreeMb: beat.cardFreeMb ?? null,
    cardOldestAt: beat.cardOldestAt ?? null,
    cardCrowded: tellsOfCard ? Number(beat.cardCrowded ?? false) : null,
    firmware: beat.firmware,
    channels: JSON.stringify(channels),
  })
}

export async function markOverdueDevicesOffline(context: Context) {
  for (const device of await overdueDevices(context).execute()) await markOffline(context, device)
}

/** The time that the server was away is not held against its devices. */
export async function restartDeadlines(context: Context) {
  const dueAt = timestamp(context.running, OFFLINE_AFTER_MS)
  const devices = context.db.updateTable('devices')
  await devices.set({ heartbeatDueAt: dueAt }).where('heartbeatDueAt', 'is not', null).execute()
  await devices
    .set({ pictureDueAt: dueAt })
    .where('status', '=', 'online')
    .where('pictureDueAt', 'is not', null)
    .execute()
}

/** The change and its alert share one commit, so an outage gives exactly one. */
async function markOffline(context: Context, { id, ownerId }: DeviceRow) {
  const outcome = await inAccount(context, ownerId, async (within) => {
    const { db } = within
    const before = await overdueDevices(within)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst()
    if (!before) return undefined
    const now = timestamp(context.running)
    const isSilent = before.heartbeatDueAt !== null && before.heartbeatDueAt <= now
    const change = isSilent
      ? { offlineCause: null, heartbeatDueAt: null }
      : { offlineCause: causeOf(describeDevice(before).channels) }
    const row = await db
      .updateTable('devices')
      .set({ ...change, status: 'offline' })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
    if (before.status !== 'online') return { row, alertId: null }
    const occurredAt = timestamp(context)
    const alertId = await insertAlert(within, row, { type: 'offline', channel: 0, occurredAt })
    return { row, alertId }
  })
  if (outcome?.alertId) await announceAlert(context, outcome.alertId)
  else if (outcome) await announceDevice(context, outcome.row)
}

function overdueDevices(context: Context) {
  const now = timestamp(context.running)
  return context.db
    .selectFrom('devices')
    .selectAll()
    .where((row) =>
      row.or([
        row('heartbeatDueAt', '<=', now),
        row('status', '=', 'online').and('pictureDueAt', '<=', now),
      ])
    )
}

function causeOf(channels: ChannelStatus[]) {
  return firstFault(channels) ?? 'silent'
}
