import { detectionTypeSchema, type DeviceEvent, isWithinSchedule } from '@homecam/protocol'
import { findEvent, hasEventNear } from '../alerts/event-memory'
import { namedAlerts } from '../alerts/list'
import {
  announceAlert,
  announcePicture,
  attachThumbnail,
  insertAlert,
  type Occurrence,
} from '../alerts/raise'
import { endsSoon } from '../base/concurrency'
import { unauthorized } from '../base/errors'
import { type Context, inAccount, timestamp } from '../context'
import type { DeviceRow } from '../database/tables'
import { trueTime } from '../devices/device-time'
import { existingDevices, requireSerial, settingsOf } from '../devices/devices'
import { PICTURE_PATIENCE_MS } from '../limits'
import { offerToCall } from '../rings/call'
import { type Admission, admitPress, isLate } from '../rings/press'
import { announceRing } from '../rings/state'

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

  const picture = offerPicture(context, alert, event)
  const goesWithAlert = alert.isNew && (await endsSoon(picture, PICTURE_PATIENCE_MS))
  if (alert.rings) await announceRing(context, sender.ownerId, alert.id)
  if (alert.isNew) await announceAlert(context, alert.id)
  if (!goesWithAlert && (await picture)) {
    if (isPress) await announceRing(context, sender.ownerId, alert.id)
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
