import type { Unsubscribe } from '@homecam/protocol'
import pLimit from 'p-limit'
import type { WebSocket } from 'ws'
import { MAX_GREETINGS_AT_ONCE, MAX_SOCKETS_PER_CALLER } from '../limits'

/**
 * Bounds the sockets of each sign-in or device. A new one does not simply replace the last:
 * dials overlap, and only the caller knows which one it kept.
 */
export class OpenSockets {
  private byCaller = new Map<string, Set<WebSocket>>()
  private inTurn = pLimit(MAX_GREETINGS_AT_ONCE)

  /** After an outage most dials are given up while they wait, and those then cost nothing. */
  admit(socket: WebSocket, greet: () => Promise<void>) {
    return this.inTurn(() => (socket.readyState === socket.OPEN ? greet() : undefined))
  }

  add(callerId: string, socket: WebSocket): Unsubscribe {
    const sockets = this.byCaller.get(callerId) ?? new Set()
    this.byCaller.set(callerId, sockets.add(socket))
    if (sockets.size > MAX_SOCKETS_PER_CALLER) {
      const [oldest] = sockets
      sockets.delete(oldest!)
      oldest!.terminate()
    }
    return () => {
      if (sockets.delete(socket) && sockets.size === 0) this.byCaller.delete(callerId)
    }
  }
}
