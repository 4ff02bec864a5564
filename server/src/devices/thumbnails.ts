import { timestamp, type Context } from '../context'
import { notFound, Refusal } from '../refusal'
import { changeDevice } from './devices'

export async function saveThumbnail(context: Context, deviceId: string, jpeg: Buffer) {
  await context.blobs.put(blobName(deviceId), jpeg)
  try {
    await changeDevice(context, deviceId, { thumbnailAt: timestamp(context) })
  } catch (error) {
    // The device was removed during the upload.
    if (error instanceof Refusal) await deleteThumbnail(context, deviceId)
    throw error
  }
}

export async function readThumbnail({ blobs }: Context, deviceId: string) {
  const jpeg = await blobs.get(blobName(deviceId))
  if (!jpeg) throw notFound('thumbnail')
  return jpeg
}

export function deleteThumbnail({ blobs }: Context, deviceId: string) {
  return blobs.delete(blobName(deviceId))
}

function blobName(deviceId: string) {
  return `thumbnail-${deviceId}`
}
