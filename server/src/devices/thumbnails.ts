import { timestamp, type Context } from '../context'
import { Refusal } from '../refusal'
import { deleteThumbnail, writeThumbnail } from '../thumbnail-files'
import { noteReport } from './devices'

export async function saveThumbnail(context: Context, deviceId: string, jpeg: Buffer) {
  await writeThumbnail(context, deviceId, jpeg)
  try {
    await noteReport(context, deviceId, { thumbnailAt: timestamp(context) })
  } catch (error) {
    // The device was removed during the upload.
    if (error instanceof Refusal) await deleteThumbnail(context, deviceId)
    throw error
  }
}
