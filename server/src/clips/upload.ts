import { randomUUID } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import { CLIP_KEY_HEADER, clipKeySchema, type ClipUpload } from '@homecam/protocol'
import { announceChange } from '../base/bus'
import { seal } from '../base/crypto'
import { Refusal, StorageOutage, unauthorized } from '../base/errors'
import { type Context, inAccount, timestamp } from '../context'
import type { ClipRow, DeviceRow } from '../database/tables'
import { planOf, savePlan } from '../devices/cloud-plan'
import { trueTime } from '../devices/device-time'
import { existingDevices } from '../devices/devices'
import { UNFINISHED_UPLOAD_LIFETIME_MS } from '../limits'
import { deleteClipFiles } from './deletion'
import { Inspection } from './inspection'
import { addWithinQuota } from './quota'

/** Replies only once the file and then its row are stored. */
export async function receiveClip(
  context: Context,
  device: DeviceRow,
  upload: ClipUpload,
  request: IncomingMessage
) {
  const arrivedAt = context.now()
  const key = readKey(request)
  const inspection = new Inspection(key, context.cloudQuotaBytes)
  inspection.checkSize(Number(request.headers['content-length'] ?? 0))
  const repeat = await admit(context, device.id, upload.id)
  if (repeat) return repeat

  const id = randomUUID()
  // Until the clip's own commit takes this back, a crash leaves no file behind.
  const dueAt = timestamp(context.running, UNFINISHED_UPLOAD_LIFETIME_MS)
  await context.db.insertInto('discardedClips').values({ id, dueAt }).execute()
  try {
    await context.clipFiles.write(id, inspection.pass(request.iterator({ destroyOnReturn: false })))
    const ts = new Date(inspection.start).toJSON()
    const startAt = trueTime({ now: () => arrivedAt }, { ts, sentAt: upload.sentAt })
    const stored = await commit(context, device, {
      id,
      ownerId: device.ownerId,
      deviceId: device.id,
      uploadId: upload.id,
      channel: upload.channel,
      eventType: upload.eventType ?? null,
      startAt,
      endAt: new Date(Date.parse(startAt) + inspection.end - inspection.start).toISOString(),
      bytes: inspection.bytes,
      wrappedKey: seal(context.keys.clipKeys, key, id).toString('base64'),
    })
    if (stored.clipId !== id) await deleteClipFiles(context, [id])
    return stored
  } catch (error) {
    // A commit whose reply was lost may have been made. A file that stays goes at its deadline.
    if (!(error instanceof StorageOutage)) await deleteClipFiles(context, [id]).catch(() => {})
    throw request.errored ? new Refusal(400, 'invalid_input', 'The upload broke off') : error
  } finally {
    // A sender that is still writing may not read its refusal.
    request.resume()
  }
}

function readKey({ headers }: IncomingMessage) {
  const { data } = clipKeySchema.safeParse(headers[CLIP_KEY_HEADER])
  if (data) return Buffer.from(data, 'base64')
  throw new Refusal(400, 'invalid_input', 'The key is not 32 bytes in base64', CLIP_KEY_HEADER)
}

/** Resolves to the earlier reply if the clip is here already. */
async function admit(context: Context, deviceId: string, uploadId: string) {
  await existingDevices(context).where('id', '=', deviceId).executeTakeFirstOrThrow(unauthorized)
  const { active } = await planOf(context, deviceId)
  if (!active) throw new Refusal(409, 'plan_off', "The device's cloud plan is off")
  return context.db
    .selectFrom('clips')
    .select('id as clipId')
    .where('deviceId', '=', deviceId)
    .where('uploadId', '=', uploadId)
    .executeTakeFirst()
}

/** Admits it again, since the upload took a while. */
async function commit(context: Context, device: DeviceRow, clip: ClipRow) {
  // Asked first, so that the transaction waits for no disk.
  const lackingOnDisk = (await context.clipFiles.lackingBytes?.()) ?? 0
  const { clipId, isFirst } = await inAccount(context, device.ownerId, async (within) => {
    const { db } = within
    const repeat = await admit(within, device.id, clip.uploadId)
    if (repeat) return { ...repeat, isFirst: false }
    await savePlan(within, device, {})
    await db.deleteFrom('discardedClips').where('id', '=', clip.id).execute()
    const heldBytes = await addWithinQuota(within, clip, lackingOnDisk)
    return { clipId: clip.id, isFirst: heldBytes === clip.bytes }
  })
  // An app that shows "Nothing recorded yet" has to hear of the first clip.
  if (isFirst) await announceChange(context.bus, device.ownerId, 'plan', device.id)
  return { clipId }
}
