import { isWithinSchedule, REQUEST_TIMEOUT_MS, type DeviceEvent } from '@homecam/protocol'
import { timestamp, type Context } from '../context'
import type { Database, DeviceRow } from '../database/tables'
import { settingsOf } from '../devices/config'
import { existingDevices, requireSerial } from '../devices/devices'
import { EVENT_MEMORY_MS, MAX_EVENT_LEAD_MS } from '../limits'
import { Refusal, unauthorized } from '../refusal'
import { announceAlert, attachThumbnail, insertAlert, type Occurrence } from './raise'

type Happening = Occurrence & Pick<DeviceEvent, 'type'>

/** The decision and its record share one transaction, so racing events cannot both pass. */
export async function receiveEvent(context: Context, sender: DeviceRow, event: DeviceEvent) {
  requireSerial(sender, event.serial)
  const what = {
    type: event.type,
    channel: event.channel ?? 0,
    occurredAt: trueTime(context, event),
  }
  const eventId = event.id ?? `${what.type} ${what.channel} ${Date.parse(event.ts)}`

  const alertId = await context.db.transaction().execute(async (db) => {
    const device = await existingDevices({ db })
      .where('id', '=', sender.id)
      .executeTakeFirstOrThrow(unauthorized)
    const repeat = await alertedEvents(db, device).where('eventId', '=', eventId).executeTakeFirst()
    if (repeat || !(await isWanted(db, device, what))) return null
    const id = await insertAlert(db, device, what)
    const record = { ...what, deviceId: device.id, eventId, receivedAt: timestamp(context) }
    if (id) await db.insertInto('alertedEvents').values(record).execute()
    return id
  })
  if (!alertId) return { alertId }

  if (event.thumbnailJpegBase64) {
    await attachThumbnail(context, alertId, Buffer.from(event.thumbnailJpegBase64, 'base64')).catch(
      (err: unknown) => context.log.error({ err }, "Could not store an alert's thumbnail")
    )
  }
  await announceAlert(context, alertId)
  return { alertId }
}

export async function forgetOldEvents(context: Context) {
  await context.db
    .deleteFrom('alertedEvents')
    .where('receivedAt', '<=', timestamp(context, -EVENT_MEMORY_MS))
    .execute()
}

function trueTime({ now }: Context, { ts, sentAt }: DeviceEvent) {
  const clockError = sentAt ? Date.parse(sentAt) - now() : 0
  // A smaller difference may be only the time that the request took.
  const time = Date.parse(ts) - (Math.abs(clockError) > REQUEST_TIMEOUT_MS ? clockError : 0)
  if (time >= 0 && time <= now() + MAX_EVENT_LEAD_MS) return new Date(time).toISOString()
  const message = "The time is before 1970 or over a day ahead. Set the device's clock."
  throw new Refusal(400, 'invalid_input', message, 'ts')
}

async function isWanted(db: Database, device: DeviceRow, { type, channel, occurredAt }: Happening) {
  if (type === 'doorbell_ring') return true
  const settings = settingsOf(device)
  const time = Date.parse(occurredAt)
  if (!settings[type] || !isWithinSchedule(settings.schedule, device.timeZone, time)) return false

  // Both sides count, because an event may arrive after a later one.
  const cooldownMs = settings.cooldownSec * 1000
  const neighbour = await alertedEvents(db, device)
    .where('channel', '=', channel)
    .where('type', '=', type)
    .where('occurredAt', '>', new Date(time - cooldownMs).toISOString())
    .where('occurredAt', '<', new Date(time + cooldownMs).toISOString())
    .executeTakeFirst()
  return !neighbour
}

function alertedEvents(db: Database, device: DeviceRow) {
  return db.selectFrom('alertedEvents').select('eventId').where('deviceId', '=', device.id).limit(1)
}
