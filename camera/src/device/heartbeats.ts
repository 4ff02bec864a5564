import { HEARTBEAT_INTERVAL_MS, type Heartbeat } from '@homecam/protocol'
import type { Channel } from '../media/channel'
import { FIRMWARE } from './firmware'

export interface HeartbeatOptions {
  serial: string
  channels: Channel[]
  batteryPct(): number | null
  /** Never rejects. */
  send(heartbeat: Heartbeat): Promise<unknown>
}

/** One heartbeat is under way at a time, so an older status cannot overtake a newer one. */
export function startHeartbeats({ serial, channels, batteryPct, send }: HeartbeatOptions) {
  let isSending = false
  let isOwed = false

  function beat() {
    isOwed = true
    if (!isSending) void sendWhileOwed()
  }

  async function sendWhileOwed() {
    isSending = true
    while (isOwed) {
      isOwed = false
      await send({
        serial,
        ts: new Date().toISOString(),
        status: 'online',
        batteryPct: batteryPct(),
        cardState: 'none',
        cardFreeMb: null,
        firmware: FIRMWARE,
        channels: channels.map(({ status }) => status),
      })
    }
    isSending = false
  }

  const timer = setInterval(beat, HEARTBEAT_INTERVAL_MS)
  const subscriptions = channels.map((channel) => channel.statusChanges.on(beat))
  return {
    beat,
    stop() {
      isOwed = false
      clearInterval(timer)
      for (const unsubscribe of subscriptions) unsubscribe()
    },
  }
}
