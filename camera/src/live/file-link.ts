import type { Emitter } from '@homecam/protocol'

/** One viewer's data channel for captures. It is reliable and ordered. */
export interface FileLink {
  /** The viewer's sign-in. */
  readonly sessionId: string
  readonly messages: Emitter<string>
  readonly closed: Emitter
  /** Sends at once. Does nothing on a closed link. */
  send(message: string | Uint8Array): void
  /** Resolves when a chunk can go without holding up the live picture, or the link has closed. */
  writable(): Promise<void>
}
