import {
  cameraCaptureMessageSchema,
  decodeChunk,
  parseMessage,
  type CameraCaptureMessage,
  type Chunk,
  type PhoneCaptureMessage,
  type Unsubscribe,
} from '@homecam/protocol'
import type { FileLine } from '@/lib/live/types'
import type { Place } from './download'
import type { Environment } from './environment'

interface ChannelEvents {
  opened(): void
  message(message: Exclude<CameraCaptureMessage, { type: 'error' }>): void
  chunk(chunk: Chunk): void
}

/** One capture's share of a device's data channel. */
export class CaptureChannel {
  closed = false
  private subscriptions: Unsubscribe[]
  private letGo?: () => void

  constructor(
    private line: FileLine,
    readonly id: string,
    events: ChannelEvents
  ) {
    const receive = (raw: string | Uint8Array) => {
      if (typeof raw !== 'string') {
        const chunk = decodeChunk(raw)
        if (chunk?.id === id) events.chunk(chunk)
        return
      }
      const message = raw.includes(id) && parseMessage(cameraCaptureMessageSchema, raw).data
      if (message && message.type !== 'error' && message.id === id) events.message(message)
    }
    this.subscriptions = [line.opened.on(events.opened), line.messages.on(receive)]
  }

  get isOpen() {
    return this.line.isOpen
  }

  /** False when no connection is open, or it throws, as a data channel with a full queue does. */
  send(message: PhoneCaptureMessage) {
    try {
      return this.line.send(JSON.stringify(message))
    } catch {
      return false
    }
  }

  keepConnected(wanted: boolean) {
    if (wanted) {
      this.letGo ??= this.line.hold()
      return
    }
    this.letGo?.()
    this.letGo = undefined
  }

  close() {
    this.closed = true
    for (const unsubscribe of this.subscriptions) unsubscribe()
    this.keepConnected(false)
  }
}

/** Flow control: lets the camera send one window beyond what the download has stored. */
export class ReceiveWindow {
  /** How far the camera may send. Null while it has not been asked on this connection. */
  private until: number | null = null
  private movedAt = 0

  constructor(
    private env: Environment,
    private channel: CaptureChannel
  ) {}

  advance({ received, taken }: Place) {
    const { channel } = this
    const { id } = channel
    const { windowBytes } = this.env.limits
    const until = taken + windowBytes
    if (this.until === null) {
      this.moved()
      if (channel.send({ type: 'pull', id, from: received, until })) this.until = until
    } else if (until - this.until >= windowBytes / 4) {
      channel.send({ type: 'allow', id, until })
      this.until = until
    }
  }

  shut() {
    if (this.until !== null) this.channel.send({ type: 'allow', id: this.channel.id, until: 0 })
    this.reset()
  }

  moved() {
    this.movedAt = this.env.now()
  }

  /** The next advance asks anew. */
  reset() {
    this.until = null
  }

  /** For when bytes that the camera has do not come. */
  resetIfStalled(place: Place | undefined, available: number) {
    if (!place || place.received >= available) this.moved()
    if (this.env.now() - this.movedAt > this.env.limits.retryMs) this.reset()
  }
}
