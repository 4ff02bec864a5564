import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import type { AudioFrame } from '../media/frames'
import { RtpStream } from './rtp/stream'

const TICKS_PER_MS = 48
const PACKET_TICKS = 20 * TICKS_PER_MS
const GAP_TICKS = 60 * TICKS_PER_MS

/** Sends a channel's live sound to one viewer. */
export class AudioSender {
  readonly stream = new RtpStream()
  private timestamp = 0
  private drift = 0
  private release?: () => void

  constructor(
    private payloadType: number,
    private transmit: (packet: Buffer) => void
  ) {}

  play(channel: Channel | undefined) {
    this.release?.()
    this.release = undefined
    if (!channel) return
    const lease = channel.opus()
    const unsubscribe = lease.buffer.arrivals.on((frame) => this.send(frame))
    this.release = () => {
      unsubscribe()
      lease.release()
    }
  }

  report() {
    if (!this.release) return
    const now = cameraNow()
    this.transmit(this.stream.senderReport(now, now * TICKS_PER_MS + this.drift))
  }

  /** Timestamps count samples, since a viewer hears any unevenness in them as a click. */
  private send(frame: AudioFrame) {
    const exact = Math.round(frame.at * TICKS_PER_MS)
    const afterGap = exact - this.timestamp - PACKET_TICKS > GAP_TICKS
    if (this.timestamp - exact > GAP_TICKS) return
    this.timestamp = afterGap ? exact : this.timestamp + PACKET_TICKS
    this.drift = this.timestamp - exact
    const { payloadType, timestamp } = this
    const payload = { prefix: [], body: frame.data }
    this.transmit(this.stream.write({ payloadType, timestamp, marker: afterGap, payload }))
  }
}
