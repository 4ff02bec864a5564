import { Emitter } from '@homecam/protocol'
import type { CaptureService } from '../../../camera/src/capture/service'

/** Both ends of a data channel. What is in flight when it drops is lost. */
export class FakeLine {
  readonly opened = new Emitter()
  readonly closed = new Emitter()
  readonly messages = new Emitter<string | Uint8Array>()
  holds = 0
  /** How many more chunks the link will carry. */
  allowance = Infinity
  chunkBytes = 0
  private link?: { messages: Emitter<string>; closed: Emitter }

  get isOpen() {
    return this.link !== undefined
  }

  connect(service: CaptureService) {
    this.drop()
    const link = {
      sessionId: 'session',
      messages: new Emitter<string>(),
      closed: new Emitter(),
      send: (message: string | Uint8Array) => {
        if (typeof message !== 'string') this.chunkBytes += message.length
        setImmediate(() => this.link === link && this.messages.emit(message))
      },
      writable: async () => {
        while (this.link === link && this.allowance < 1) await new Promise(setImmediate)
        this.allowance -= 1
      },
    }
    this.link = link
    service.attach(link)
    this.opened.emit()
  }

  drop() {
    const { link } = this
    this.link = undefined
    link?.closed.emit()
    if (link) this.closed.emit()
  }

  send(text: string) {
    const { link } = this
    setImmediate(() => link && this.link === link && link.messages.emit(text))
    return this.isOpen
  }

  hold() {
    this.holds += 1
    return () => void (this.holds -= 1)
  }
}
