import { randomUUID } from 'node:crypto'
import type { DeviceEvent } from '@homecam/protocol'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import { ServerRefusal } from '../device/server-call'
import { isRing, type Outbox, type WaitingEvent } from './outbox'

const RETRY_MS = 3000

export interface Happening {
  type: DeviceEvent['type']
  channel: number
  /** On the camera's clock. */
  at: number
  /** The event does not wait for a promised picture: it is sent again with it. */
  picture?: Buffer | Promise<Buffer | undefined>
}

export interface EventSenderOptions {
  serial: string
  outbox: Outbox
  post(event: DeviceEvent): Promise<unknown>
  log: Logger
}

/** Sends each event until the server has it. The server counts an id once. */
export class EventSender {
  private isFlushing = false
  private isStopped = false
  private retry?: NodeJS.Timeout

  constructor(private options: EventSenderOptions) {}

  /** Resolves to whether the event is on the disk, or with the server already. */
  send({ type, channel, at, picture }: Happening) {
    const event = { id: randomUUID(), type, channel, ts: new Date(at).toISOString() }
    const enqueueWith = (jpeg: Buffer) =>
      this.enqueue({ ...event, thumbnailJpegBase64: jpeg.toString('base64') })
    if (Buffer.isBuffer(picture)) return enqueueWith(picture)
    const isKept = this.enqueue(event)
    picture
      ?.then((jpeg) => jpeg && enqueueWith(jpeg))
      .catch((err: unknown) => this.options.log.warn({ err }, 'Could not picture an event'))
    return isKept
  }

  /** Sends what waits, one at a time. Call it when the server is back. */
  async flush() {
    if (this.isFlushing) return
    this.isFlushing = true
    clearTimeout(this.retry)
    while (!this.isStopped) {
      const [next] = this.options.outbox.waiting
      if (!next) break
      if (await this.deliver(next)) continue
      this.retry = setTimeout(() => void this.flush(), RETRY_MS).unref()
      break
    }
    this.isFlushing = false
  }

  stop() {
    this.isStopped = true
    clearTimeout(this.retry)
  }

  private async enqueue(event: WaitingEvent) {
    if (this.isStopped) return false
    const isKept = this.options.outbox.put(event)
    const mustOvertake = this.isFlushing && isRing(event)
    void (mustOvertake ? this.deliver(event) : this.flush())
    return isKept
  }

  /** Resolves to false if it is worth another try. */
  private async deliver(event: WaitingEvent) {
    const { serial, outbox, post, log } = this.options
    const now = outbox.recovered.has(event) ? Date.now() : cameraNow()
    try {
      await post({ ...event, serial, sentAt: new Date(now).toISOString() })
    } catch (err) {
      if (!(err instanceof ServerRefusal && err.isFinal)) return false
      log.warn({ err }, `The server refused a ${event.type} event`)
    }
    outbox.remove(event)
    return true
  }
}
