import type { Unsubscribe } from '@homecam/protocol'
import type { WebSocket } from 'ws'
import { MAX_SOCKETS_PER_CALLER } from '../limits'

/**
 * Bounds the sockets of each sign-in or device. A new one does not simply replace the last:
 * dials overlap, and only the caller knows which one it kept.
 */
export class Roster {
  private byCaller = new Map<string, Set<WebSocket>>()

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
