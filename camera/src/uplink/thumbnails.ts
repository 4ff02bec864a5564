import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { renderJpeg } from '../media/still'

const INTERVAL_MS = 60_000
const RETRY_MS = 10_000
const MAX_WIDTH = 640

export interface ThumbnailOptions {
  channels: Channel[]
  isConnected(): boolean
  /** Resolves to whether the server took it. */
  send(jpeg: Buffer): Promise<boolean>
  log: Logger
}

/**
 * Pictures the first working channel, also as soon as it is turned or flipped. A keyframe is used,
 * since it decodes by itself.
 */
export function startThumbnails({ channels, isConnected, send, log }: ThumbnailOptions) {
  let dueAt = 0
  let sentAs = ''

  async function sendIfDue() {
    if (dueAt === Infinity || !isConnected()) return
    const channel = channels.find(({ status, original }) => !status.fault && original.latest)
    if (!channel) return
    const shownAs = `${channel.rotation} ${channel.original.latest!.format.mirrored}`
    if (cameraNow() < dueAt && shownAs === sentAs) return
    sentAs = shownAs
    dueAt = Infinity
    const isSent = await sendFrom(channel)
    dueAt = cameraNow() + (isSent ? INTERVAL_MS : RETRY_MS)
  }

  async function sendFrom(channel: Channel) {
    const [keyframe] = channel.original.from(Infinity)
    try {
      const { jpeg } = await renderJpeg(channel, keyframe!.at, { maxWidth: MAX_WIDTH })
      return await send(jpeg)
    } catch (err) {
      if (isConnected()) log.warn({ err }, 'Could not make a thumbnail')
      return false
    }
  }

  const subscriptions = channels.map((channel) =>
    channel.original.arrivals.on(() => void sendIfDue())
  )
  return {
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe()
    },
  }
}
