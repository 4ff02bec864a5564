import type { Push, Unsubscribe } from '@homecam/protocol'

export interface PushService {
  /** Resolves to the token for `/push-tokens`. It needs no permission. */
  register(): Promise<string>
  onReceive(handler: (push: Push) => void): Unsubscribe
  /** The user has opened the push's notification. */
  onOpen(handler: (push: Push) => void): Unsubscribe
}
