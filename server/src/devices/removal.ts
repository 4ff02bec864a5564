import type { Context } from '../context'
import { changeDevice } from './devices'
import { deleteThumbnail } from './thumbnails'

export async function removeDevice(context: Context, id: string) {
  await changeDevice(context, id, {
    status: 'removed',
    secretHash: null,
    heartbeatDueAt: null,
    pictureDueAt: null,
    thumbnailAt: null,
  })
  await context.bus.publish('dismissed', id, null)
  await deleteThumbnail(context, id)
}
