import type { Push } from '@homecam/protocol'
import type { Context } from '../context'

/** The one way by which news reaches an owner: once for each alert, press and end of a ring. */
export async function push(context: Context, ownerId: string, news: Push) {
  await context.bus.publish('apps', ownerId, news)
  if (news.type === 'alert') await context.forwarder.forward(context, ownerId, news.alert)
}
