import type { Rotation } from '@homecam/protocol'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import type { VideoFrame } from '../media/frames'
import { rotationOf } from '../media/rotation'
import type { Feedback } from '../rtp/feedback'
import { splitFrame } from '../rtp/payloads'
import { type HeaderExtension, type RtpPacket, RtpStream } from '../rtp/stream'
import { FrameQueue, type QueuedFrame } from './frame-queue'
import { LinkEstimate } from './link-estimate'
import type { VideoTerms } from './offer'
import { PlayoutDelay } from './playout-delay'
import { TokenBucket } from './token-bucket'

const TICKS_PER_MS = 90
const HISTORY_PACKETS = 1024
const UNMEASURED_BPS = 20_000_000
const MIN_PACE_BPS = 200_000
const MAX_PACE_BPS = 100_000_000
const MIN_BURST_BYTES = 12_000
const MAX_BURST_BYTES = 64_000
const MIN_WINDOW_BYTES = 32_000
/** A viewer reports arrivals up to 250 ms late, and a short queue keeps the link busy. */
const WINDOW_SLACK_MS = 350
/** A full window lets one packet through this often, since lost packets are never reported. */
const WINDOW_PROBE_MS = 200
/** IP, UDP, RTP and SRTP. */
const PACKET_OVERHEAD_BYTES = 62

interface Outgoing extends RtpPacket {
  repairType?: number
  frameAt?: number
  /** Set on a frame's last packet, where a viewer looks for it. */
  rotation?: Rotation
}

/**
 * Sends one viewer's frames no faster than its link carries them, and resends what it loses.
 * node-datachannel's PacingHandler keeps one rate for good, and its queue cannot be dropped.
 */
export class VideoSender {
  readonly media = new RtpStream()
  readonly repair = new RtpStream()
  readonly link = new LinkEstimate()
  readonly playout = new PlayoutDelay()
  /** Where the frames come from. */
  channel: Pick<Channel, 'rotation'> = { rotation: 0 }

  private queue = new FrameQueue()
  private packets: Outgoing[] = []
  private history = new Map<number, Outgoing>()
  private missing = new Set<number>()
  private bucket = new TokenBucket()
  private timer?: NodeJS.Timeout
  private lastShowAt = 0
  private lastSentAt = 0
  private keyframeSentAt = -Infinity

  constructor(
    private terms: VideoTerms,
    private transmit: (packet: Buffer) => void
  ) {}

  get isIdle() {
    return this.packets.length === 0 && this.queue.isEmpty
  }

  get carriesRotation() {
    return this.terms.rotationId !== undefined
  }

  get isLate() {
    return this.queue.isLate(cameraNow())
  }

  /** A viewer repeats its request for a keyframe until the one on its way has arrived. */
  get keyframeOnItsWay() {
    const tripMs = this.link.roundTripMs + this.link.queueMs + WINDOW_SLACK_MS
    return cameraNow() - this.keyframeSentAt < tripMs
  }

  /** Drops what is unsent and starts again with these frames, the first of them a keyframe. */
  restart(frames: VideoFrame[]) {
    this.playout.reset()
    this.queue.replace(frames, cameraNow())
    this.pump()
  }

  send(frame: VideoFrame) {
    this.queue.add(frame, cameraNow())
    this.pump()
  }

  receive({ arrivals, missing }: Feedback) {
    const now = cameraNow()
    this.link.answered(arrivals, now)
    for (const sequence of missing) if (this.history.has(sequence)) this.missing.add(sequence)
    if (missing.length > 0) this.playout.sawLoss(now)
    this.pump()
  }

  report() {
    const now = cameraNow()
    this.transmit(this.media.senderReport(now, now * TICKS_PER_MS))
  }

  close() {
    clearTimeout(this.timer)
    this.history.clear()
  }

  private pump = () => {
    clearTimeout(this.timer)
    while (this.missing.size > 0 || !this.isIdle) {
      const now = cameraNow()
      const waitMs = this.waitMs(now)
      if (waitMs > 0) {
        this.timer = setTimeout(this.pump, waitMs)
        return
      }
      const [sequence] = this.missing
      if (sequence === undefined) this.sendNext(now)
      else this.resend(sequence, now)
    }
  }

  private waitMs(now: number) {
    const { capacityBps, roundTripMs, bytesInFlight } = this.link
    const bps = clamp((capacityBps ?? UNMEASURED_BPS) * 1.1, MIN_PACE_BPS, MAX_PACE_BPS)
    const bytesPerMs = bps / 8000
    const window = Math.max(MIN_WINDOW_BYTES, bytesPerMs * (roundTripMs + WINDOW_SLACK_MS))
    if (bytesInFlight > window) return this.lastSentAt + WINDOW_PROBE_MS - now
    return this.bucket.wait(now, bps, clamp(bytesPerMs * 10, MIN_BURST_BYTES, MAX_BURST_BYTES))
  }

  private sendNext(now: number) {
    if (this.packets.length === 0) this.packets = this.packetize(this.queue.take()!, now).reverse()
    const packet = this.packets.pop()
    if (!packet) return
    const sequence = this.media.nextSequence
    this.history.set(sequence, packet)
    this.history.delete((sequence - HISTORY_PACKETS) & 0xffff)
    this.write(this.media, packet, now)
  }

  /** As RFC 4588 says: on a stream of its own, with the first sequence number in front. */
  private resend(sequence: number, now: number) {
    this.missing.delete(sequence)
    const packet = this.history.get(sequence)
    if (packet?.repairType === undefined) return
    const prefix = [sequence >> 8, sequence & 0xff, ...packet.payload.prefix]
    const payload = { prefix, body: packet.payload.body }
    const copy = { ...packet, payloadType: packet.repairType, payload, frameAt: undefined }
    this.write(this.repair, copy, now)
  }

  private packetize({ frame, showAt, replayed }: QueuedFrame, now: number): Outgoing[] {
    const codec = this.terms.codecs[frame.format.codec]
    if (!codec) return []
    if (frame.key) this.keyframeSentAt = now
    if (!replayed) this.playout.step(now, this.link.roundTripMs)
    this.lastShowAt = Math.max(showAt, this.lastShowAt + 1)
    return splitFrame(frame).map((payload, index, all) => {
      const marker = index === all.length - 1
      return {
        payloadType: codec.payloadType,
        repairType: codec.repairType,
        timestamp: this.lastShowAt * TICKS_PER_MS,
        marker,
        payload,
        frameAt: marker && !replayed ? frame.at : undefined,
        rotation: marker ? rotationOf(this.channel, frame.format) : undefined,
      }
    })
  }

  private write(stream: RtpStream, packet: Outgoing, now: number) {
    const { arrivalTimesId, playoutDelayId, rotationId } = this.terms
    const bytes = packet.payload.body.length + PACKET_OVERHEAD_BYTES
    const extensions: HeaderExtension[] = []
    if (arrivalTimesId) {
      const sequence = this.link.sent({ bytes, at: now, frameAt: packet.frameAt })
      extensions.push({ id: arrivalTimesId, bytes: [sequence >> 8, sequence & 0xff] })
    }
    if (playoutDelayId) extensions.push({ id: playoutDelayId, bytes: this.playout.bytes })
    if (rotationId && packet.rotation !== undefined) {
      extensions.push({ id: rotationId, bytes: [packet.rotation / 90] })
    }
    this.bucket.spend(bytes)
    this.lastSentAt = now
    this.transmit(stream.write(packet, extensions))
  }
}

function clamp(value: number, min: number, max: number) {
  return Math.min(Math.max(value, min), max)
}
