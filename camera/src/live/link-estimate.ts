import type { Arrival } from '../rtp/feedback'

const MAX_UNANSWERED_PACKETS = 4096
const SAMPLE_BYTES = 6000
const SAMPLE_MS = 100
const SAMPLES = 5
const MAX_CAPACITY_BPS = 200_000_000
const LOSS_MEMORY_PACKETS = 100
const MINIMUM_MEMORY_MS = 15_000
/** Arrival times come in quarters of a millisecond, and sending a packet takes a little too. */
const BACK_TO_BACK_MS = 1

interface SentPacket {
  bytes: number
  at: number
  /** Set on the last packet of a live frame. */
  frameAt?: number
}

/**
 * What the path to one viewer can carry, from the arrival time that it reports for each packet.
 * Capacity is read from how far the path spreads packets that were queued behind each other,
 * so it does not depend on how much is sent: a still scene does not look like a slow link.
 */
export class LinkEstimate {
  /** Null until measured. */
  capacityBps: number | null = null
  roundTripMs = 0
  /** How long packets wait in the network's queues. */
  queueMs = 0
  /** From a frame's time on the camera's clock to its arrival. */
  lagMs = 0
  loss = 0
  bytesInFlight = 0

  private nextSequence = 1
  private unanswered = new Map<number, SentPacket>()
  private shortestTrip = new RecentMinimum()
  private shortestRoundTrip = new RecentMinimum()
  private lastArrivalAt: number | null = null
  private train = { bytes: 0, ms: 0 }
  private samples: number[] = []

  /** Returns the packet's transport-wide number. */
  sent(packet: SentPacket) {
    const sequence = this.nextSequence
    this.nextSequence = (sequence + 1) & 0xffff
    this.unanswered.set(sequence, packet)
    this.bytesInFlight += packet.bytes
    this.settle((sequence - MAX_UNANSWERED_PACKETS) & 0xffff)
    return sequence
  }

  answered(arrivals: Arrival[], now: number) {
    let leastQueueMs = Infinity
    for (const { sequence, at } of arrivals) {
      const packet = this.settleThrough(sequence)
      if (!packet) continue
      this.loss += ((at === null ? 1 : 0) - this.loss) / LOSS_MEMORY_PACKETS
      if (at !== null) leastQueueMs = Math.min(leastQueueMs, this.arrived(packet, at, now))
      this.lastArrivalAt = at
    }
    if (leastQueueMs < Infinity) this.queueMs = leastQueueMs
  }

  private arrived(packet: SentPacket, at: number, now: number) {
    this.roundTripMs = this.shortestRoundTrip.add(now - packet.at, now)
    const unhinderedAt = packet.at + this.shortestTrip.add(at - packet.at, now)
    const queueMs = at - unhinderedAt
    if (this.lastArrivalAt !== null && unhinderedAt <= this.lastArrivalAt + BACK_TO_BACK_MS) {
      this.extendTrain(packet.bytes, Math.max(at - this.lastArrivalAt, 0))
    }
    if (packet.frameAt !== undefined) {
      const lagMs = packet.at - packet.frameAt + queueMs + this.roundTripMs / 2
      this.lagMs += (lagMs - this.lagMs) / 3
    }
    return queueMs
  }

  private extendTrain(bytes: number, ms: number) {
    this.train.bytes += bytes
    this.train.ms += ms
    if (this.train.bytes < SAMPLE_BYTES && this.train.ms < SAMPLE_MS) return
    const bps = Math.min((this.train.bytes * 8000) / this.train.ms, MAX_CAPACITY_BPS)
    this.train = { bytes: 0, ms: 0 }
    this.samples = [...this.samples.slice(1 - SAMPLES), bps]
    this.capacityBps = this.samples.toSorted((a, b) => a - b)[this.samples.length >> 1]!
  }

  /** Older packets are settled too: the report about them was lost. */
  private settleThrough(sequence: number) {
    if (!this.unanswered.has(sequence)) return undefined
    for (const older of this.unanswered.keys()) {
      if (older === sequence) break
      this.settle(older)
      this.lastArrivalAt = null
    }
    return this.settle(sequence)
  }

  private settle(sequence: number) {
    const packet = this.unanswered.get(sequence)
    this.unanswered.delete(sequence)
    this.bytesInFlight -= packet?.bytes ?? 0
    return packet
  }
}

/** Forgets old values, because routes change and two clocks drift apart. */
class RecentMinimum {
  private previous = Infinity
  private current = Infinity
  private since = -Infinity

  add(value: number, now: number) {
    if (now - this.since > MINIMUM_MEMORY_MS) {
      this.previous = this.current
      this.current = Infinity
      this.since = now
    }
    this.current = Math.min(this.current, value)
    return Math.min(this.previous, this.current)
  }
}
