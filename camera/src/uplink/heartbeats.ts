import { HEARTBEAT_INTERVAL_MS, type Heartbeat } from '@homecam/protocol'
import type { Card } from '../card/card'
import { FIRMWARE } from '../device/firmware'
import type { Channel } from '../media/channel'

export interface HeartbeatOptions {
  serial: string
  channels: Channel[]
  card?: Pick<Card, 'status' | 'changes'>
  batteryPct(): number | null
  /** Never rejects. */
  send(heartbeat: Heartbeat): Promise<unknown>
}

/** One heartbeat is under way at a time, so an older status cannot overtake a newer one. */
export function startHeartbeats({ serial, channels, card, batteryPct, send }: HeartbeatOptions) {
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
        ...(card?.status ?? { cardState: 'none', cardFreeMb: null }),
        firmware: FIRMWARE,
        channels: channels.map(({ status }) => status),
      })
    }
    isSending = false
  }

  const timer = setInterval(beat, HEARTBEAT_INTERVAL_MS)
  const subscriptions = channels.map((channel) => channel.statusChanges.on(beat))
  if (card) subscriptions.push(card.changes.on(beat))
  return {
    beat,
    stop() {
      isOwed = false
      clearInterval(timer)
      for (const unsubscribe of subscriptions) unsubscribe()
    },
  }
}
