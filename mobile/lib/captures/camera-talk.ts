import {
  cameraCaptureMessageSchema,
  decodeChunk,
  parseMessage,
  type CameraCaptureMessage,
  type Chunk,
  type PhoneCaptureMessage,
  type Unsubscribe,
} from '@homecam/protocol'
import type { FileLine } from '../live/types'

export interface TalkEvents {
  opened(): void
  message(message: Exclude<CameraCaptureMessage, { type: 'error' }>): void
  chunk(chunk: Chunk): void
}

/** One capture's share of a device's line. */
export class CameraTalk {
  private subscriptions: Unsubscribe[]
  private letGo?: () => void

  constructor(
    private line: FileLine,
    id: string,
    events: TalkEvents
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

  /** Returns false when no connection is open. */
  send(message: PhoneCaptureMessage) {
    return this.line.send(JSON.stringify(message))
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
    for (const unsubscribe of this.subscriptions) unsubscribe()
    this.keepConnected(false)
  }
}
