import { Emitter } from '@homecam/protocol'
import type { DataChannel } from 'node-datachannel'
import { setTimeout as sleep } from 'node:timers/promises'
import { cameraNow } from '../clock'
import type { FileLink } from './file-link'
import { sendOn } from './peer'
import { TokenBucket } from './token-bucket'

const MAX_BUFFERED_BYTES = 128 * 1024
const BURST_BYTES = 16 * 1024
const BURST_MS = 10
const MAX_NAP_MS = 50
const BUFFER_NAP_MS = 4

/** Lets captures use only what the live picture leaves of the link. */
export class PacedFileLink implements FileLink {
  readonly messages = new Emitter<string>()
  readonly closed = new Emitter()
  private bucket = new TokenBucket()

  constructor(
    readonly sessionId: string,
    private channel: DataChannel,
    /** Null when no picture is playing. */
    private spareBps: () => number | null
  ) {}

  send(message: string | Uint8Array) {
    this.bucket.spend(message.length)
    sendOn(this.channel, message)
  }

  async writable() {
    while (this.channel.isOpen()) {
      const waitMs = this.waitMs()
      if (waitMs === 0) return
      await sleep(Math.min(waitMs, MAX_NAP_MS))
    }
  }

  private waitMs() {
    if (this.channel.bufferedAmount() > MAX_BUFFERED_BYTES) return BUFFER_NAP_MS
    const bps = this.spareBps() ?? Number.MAX_SAFE_INTEGER
    return this.bucket.wait(cameraNow(), bps, Math.max(BURST_BYTES, (bps / 8000) * BURST_MS))
  }
}
