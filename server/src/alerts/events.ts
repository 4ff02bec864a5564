import { setTimeout as sleep } from 'node:timers/promises'
import {
  detectionTypeSchema,
  isWithinSchedule,
  isClockError,
  REQUEST_TIMEOUT_MS,
  type DeviceEvent,
} from '@homecam/protocol'
import { timestamp, type Context } from '../context'
import { inAccount } from '../database/in-account'
import type { DeviceRow } from '../database/tables'
import { settingsOf } from '../devices/config'
import { existingDevices, requireSerial } from '../devices/devices'
import { MAX_EVENT_LEAD_MS, PICTURE_PATIENCE_MS } from '../limits'
import { push } from '../push/push'
import { Refusal, unauthorized } from '../refusal'
import { offerToCall } from '../rings/call'
import { ringNews } from '../rings/news'
import { admitPress, isLate, type Admission } from '../rings/press'
import { findEvent, hasEventNear } from './event-memory'
import { namedAlerts } from './list'
import {
  announceAlert,
  announcePicture,
  attachThumbnail,
  insertAlert,
  type Occurrence,
} from './raise'

/** The decision and its record share one transaction, so racing events cannot both pass. */
export async function receiveEvent(context: Context, sender: DeviceRow, event: DeviceEvent) {
  requireSerial(sender, event.serial)
  const what = {
    type: event.type,
    channel: event.channel ?? 0,
    occurredAt: trueTime(context, event),
  }
  const eventId = event.id ?? `${what.type} ${what.channel} ${Date.parse(event.ts)}`
  const isPress = what.type === 'doorbell_ring'
  const isTakenByCall =
    isPress &&
    !isLate(context, what) &&
    !(await findEvent(context.db, sender, eventId)) &&
    (await offerToCall(context.bus, sender))

  const alert = await inAccount<Admission | null>(context, sender.ownerId, async (within) => {
    const { db } = within
    const device = await existingDevices({ db })
      .where('id', '=', sender.id)
      .executeTakeFirstOrThrow(unauthorized)
    const repeat = await findEvent(db, device, eventId)
    if (repeat) return repeat.alertId ? { id: repeat.alertId, isNew: false } : null
    const admitted = isPress
      ? await admitPress(within, device, what, isTakenByCall)
      : await admitDetection(within, device, what)
    if (!admitted) return null
    const record = { ...what, deviceId: device.id, eventId, receivedAt: timestamp(context.running) }
    await db
      .insertInto('alertedEvents')
      .values({ ...record, alertId: admitted.id })
      .execute()
    return admitted
  })
  if (!alert) return { alertId: null }

  const findRing = async () => (isPress ? ringNews(context, sender.ownerId, alert.id) : [])
  const picture = offerPicture(context, alert, event)
  const goesWithAlert =
    alert.isNew &&
    (await Promise.race([picture, sleep(PICTURE_PATIENCE_MS, false, { ref: false })]))
  if (alert.rings) {
    const [ring] = await findRing()
    if (ring) await push(context, sender.ownerId, ring)
  }
  if (alert.isNew) await announceAlert(context, alert.id)
  if (!goesWithAlert && (await picture)) {
    const [ring] = await findRing()
    if (ring) await context.bus.publish('apps', sender.ownerId, ring)
    await announcePicture(context, sender.ownerId, alert.id)
  }
  return { alertId: alert.isNew ? alert.id : null }
}

/** An alert keeps its first picture. Resolves to whether this is it. */
async function offerPicture(
  context: Context,
  { id, isNew }: Admission,
  { thumbnailJpegBase64 }: DeviceEvent
) {
  if (!thumbnailJpegBase64) return false
  if (!isNew) {
    const alert = await namedAlerts(context).where('alerts.id', '=', id).executeTakeFirst()
    if (!alert || alert.hasThumbnail) return false
  }
  return attachThumbnail(context, id, async () => Buffer.from(thumbnailJpegBase64, 'base64'))
}

export function trueTime(
  { now }: Pick<Context, 'now'>,
  { ts, sentAt }: Pick<DeviceEvent, 'ts' | 'sentAt'>
) {
  const clockError = sentAt ? Date.parse(sentAt) - now() : 0
  // A smaller difference may be only the time that the request took.
  const time = Date.parse(ts) - (isClockError(clockError) ? clockError : 0)
  const isPossible = time >= 0 && time <= now() + (sentAt ? REQUEST_TIMEOUT_MS : MAX_EVENT_LEAD_MS)
  if (isPossible) return new Date(time).toISOString()
  // The device's clock was set while this waited, and a refusal would make it drop the footage.
  if (sentAt) return new Date(Math.max(0, Math.min(Date.parse(ts), now()))).toISOString()
  const message = "The time is before 1970 or over a day ahead. Set the device's clock."
  throw new Refusal(400, 'invalid_input', message, 'ts')
}

async function admitDetection(context: Context, device: DeviceRow, what: Occurrence) {
  const { db } = context
  const settings = settingsOf(device)
  const isWanted =
    settings[detectionTypeSchema.parse(what.type)] &&
    isWithinSchedule(settings.schedule, device.timeZone, Date.parse(what.occurredAt))
  if (!isWanted || (await hasEventNear(db, device, what, settings.cooldownSec * 1000))) return null
  const id = await insertAlert(context, device, what)
  return id ? { id, isNew: true } : null
}
