import { randomUUID } from 'node:crypto'
import type { DeviceEvent } from '@homecam/protocol'
import type { Logger } from 'pino'
import { ServerRefusal } from '../api/call'
import { DeliveryLoop } from '../api/delivery-loop'
import { cameraNow } from '../clock'
import { isRing, type Outbox, type WaitingEvent } from './outbox'

const RETRY_MS = 3000

export interface Trigger {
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

/** Keeps each event in the outbox until the server has it. A ring waits for no other. */
export class EventSender {
  private loop = new DeliveryLoop<WaitingEvent>({
    next: () => this.options.outbox.waiting[0],
    deliver: (event) => this.deliver(event),
    firstRetryMs: RETRY_MS,
    longestRetryMs: RETRY_MS,
  })

  constructor(private options: EventSenderOptions) {}

  /** Resolves to whether the event is on the disk, or with the server already. */
  send({ type, channel, at, picture }: Trigger) {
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

  flush() {
    return this.loop.flush()
  }

  stop() {
    this.loop.stop()
  }

  private async enqueue(event: WaitingEvent) {
    if (this.loop.isStopped) return false
    const isKept = this.options.outbox.put(event)
    const mustOvertake = this.loop.isFlushing && isRing(event)
    void (mustOvertake ? this.deliver(event) : this.flush())
    return isKept
  }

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
