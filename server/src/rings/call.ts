import type { CallPress, Unsubscribe } from '@homecam/protocol'
import type { Bus } from '../base/bus'
import type { DeviceRow } from '../database/tables'
import { CALL_PATIENCE_MS } from '../limits'

/** The call that one app's socket is in. It ends with that socket, and so needs no deadline. */
export class CallSubscription {
  private unsubscribe?: Unsubscribe

  constructor(
    private bus: Bus,
    private userId: string,
    private send: (press: CallPress) => void
  ) {}

  async take(deviceId: string | null) {
    this.leave()
    if (!deviceId) return
    const topic = topicOf(this.userId, deviceId)
    this.unsubscribe = this.bus.subscribe('call', topic, this.send)
    await this.bus.publish('inCall', topic, null)
  }

  leave = () => {
    this.unsubscribe?.()
    this.unsubscribe = undefined
  }
}

/** Resolves to whether a phone took the press. One that has vanished may still hold its socket. */
export async function offerToCall(bus: Bus, { id: deviceId, ownerId }: DeviceRow) {
  const topic = topicOf(ownerId, deviceId)
  let settle!: (isTaken: boolean) => void
  const outcome = new Promise<boolean>((resolve) => (settle = resolve))
  const unsubscribe = bus.subscribe('inCall', topic, () => settle(true))
  const patience = setTimeout(settle, CALL_PATIENCE_MS, false)
  try {
    return (await bus.publish('call', topic, { type: 'call_press', deviceId })) && (await outcome)
  } finally {
    clearTimeout(patience)
    unsubscribe()
  }
}

/** With the account in it, another account's device id reaches nothing. */
function topicOf(userId: string, deviceId: string) {
  return `${userId} ${deviceId}`
}
