import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import type { AudioFrame } from '../media/frames'
import { RtpStream } from '../rtp/stream'

const TICKS_PER_MS = 48
const PACKET_TICKS = 20 * TICKS_PER_MS
const GAP_TICKS = 60 * TICKS_PER_MS
const LAG_PACKETS = 100
const LAG_SHARE = 0.9

/** Sends a channel's live sound to one viewer. */
export class AudioSender {
  readonly stream = new RtpStream()
  private timestamp = 0
  private drift = 0
  private lags: number[] = []
  private release?: () => void

  constructor(
    private payloadType: number,
    private transmit: (packet: Buffer) => void
  ) {}

  /** How old sound is when it leaves, at its usual worst. Cameras send it in bundles, and late. */
  get lagMs() {
    if (this.lags.length < LAG_PACKETS / 2) return 0
    return this.lags.toSorted((a, b) => a - b)[Math.floor(this.lags.length * LAG_SHARE)]!
  }

  play(channel: Channel | undefined) {
    this.release?.()
    this.release = undefined
    this.lags = []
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
    if (this.lags.push(cameraNow() - frame.at) > LAG_PACKETS) this.lags.shift()
    const { payloadType, timestamp } = this
    const payload = { prefix: [], body: frame.data }
    this.transmit(this.stream.write({ payloadType, timestamp, marker: afterGap, payload }))
  }
}
