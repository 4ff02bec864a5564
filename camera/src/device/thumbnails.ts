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

/** Pictures the first working channel. A keyframe is used, since it decodes by itself. */
export function startThumbnails({ channels, isConnected, send, log }: ThumbnailOptions) {
  let dueAt = 0

  async function sendIfDue() {
    if (cameraNow() < dueAt || !isConnected()) return
    const channel = channels.find(({ status, original }) => !status.fault && original.latest)
    if (!channel) return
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
