import { Emitter } from '@homecam/protocol'
import type { CaptureService } from '../../../camera/src/capture/service'

/** Both ends of a data channel. What is in flight when it drops is lost. */
export class FakeLine {
  readonly opened = new Emitter()
  readonly closed = new Emitter()
  readonly messages = new Emitter<string | Uint8Array>()
  holds = 0
  inFlight = 0
  chunkBytes = 0
  private chunksLeft = Infinity
  private unblock?: () => void
  private link?: { messages: Emitter<string>; closed: Emitter }

  get isOpen() {
    return this.link !== undefined
  }

  /** How many more chunks the link will carry. */
  set allowance(chunks: number) {
    this.chunksLeft = chunks
    this.unblock?.()
  }

  connect(service: CaptureService) {
    this.drop()
    const link = {
      sessionId: 'session',
      messages: new Emitter<string>(),
      closed: new Emitter(),
      send: (message: string | Uint8Array) => {
        if (typeof message !== 'string') this.chunkBytes += message.length
        this.carry(() => this.link === link && this.messages.emit(message))
      },
      writable: async () => {
        while (this.link === link && this.chunksLeft < 1) {
          await new Promise<void>((resolve) => (this.unblock = resolve))
        }
        this.chunksLeft -= 1
      },
    }
    this.link = link
    service.attach(link)
    this.opened.emit()
  }

  drop() {
    const { link } = this
    this.link = undefined
    this.unblock?.()
    link?.closed.emit()
    if (link) this.closed.emit()
  }

  send(text: string) {
    const { link } = this
    this.carry(() => link && this.link === link && link.messages.emit(text))
    return this.isOpen
  }

  hold() {
    this.holds += 1
    return () => void (this.holds -= 1)
  }

  private carry(deliver: () => unknown) {
    this.inFlight += 1
    setImmediate(() => {
      this.inFlight -= 1
      deliver()
    })
  }
}
