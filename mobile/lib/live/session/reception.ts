import { rotatedSize, type Rotation, type StreamReport, type StreamStart } from '@homecam/protocol'
import type { Counters } from '@/lib/live/link/counters'
import type { LiveMeasures } from '@/lib/live/types'

/** With the sampling interval, this marks a picture within 2 s of its last fresh frame. */
const STALE_MS = 1500
/** So few frames are decoded within a screen refresh or two. More would be a visible fast-forward. */
const SHORT_REPLAY_FRAMES = 20
/** More than a viewer holds back for its sound, even at 60 frames a second. */
const MAX_HELD_FRAMES = 40
const WINDOW_MS = 4000
const DELAY_WINDOW_MS = 1000
const UNDECODED_MS = 2000
/** Fewer samples than this in that time mean that the app stood still, and its decoder with it. */
const UNDECODED_SAMPLES = 5
/** Above these, the link explains a lack of frames better than the decoder does. */
const UNDECODED_MAX_LOSS = 0.1
const UNDECODED_MAX_LAG_MS = 700

/** What one connection has really delivered of one channel. Times are by `performance.now()`. */
export class Reception {
  report: StreamReport | null = null
  /** When a live frame was last seen to reach the screen. */
  shownAt: number | null = null
  turn: Rotation = 0
  /** The camera has said that it has no such channel. */
  isMissing = false

  private samples: Counters[] = []
  private framesBefore: number | null = null
  private replayed: number | null = null
  /** The count of frames at which the last one of the channel before has gone by. */
  private foreignUntil: number | null
  private afterSwitch: boolean
  private hasStarted = false
  private isPainted = false
  private undecodedSince: Counters | null = null
  private heldMs = 0

  /** After a switch, the receiver still holds frames of the channel before, and plays them first. */
  constructor({ afterSwitch = false } = {}) {
    this.afterSwitch = afterSwitch
    this.foreignUntil = afterSwitch ? null : 0
  }

  /** From the camera's clock to the screen. */
  get delayMs() {
    return (this.report?.lagMs ?? 0) + this.heldMs
  }

  /** How old the picture on screen is. */
  ageMs(now: number) {
    return this.shownAt === null ? null : now - this.shownAt + this.delayMs
  }

  isFresh(now: number) {
    return (this.ageMs(now) ?? Infinity) < STALE_MS
  }

  /** A later start answers a request for a keyframe. A long replay is then the past, not live. */
  started({ replayed, turn = 0 }: StreamStart, now: number) {
    if (this.hasStarted && replayed > SHORT_REPLAY_FRAMES) {
      this.shownAt = null
      this.framesBefore = this.samples.at(-1)?.framesDone ?? null
    }
    this.hasStarted = true
    this.replayed = replayed
    this.turn = turn
    this.showShortReplay(now)
  }

  reported(report: StreamReport) {
    this.report = report
    if (report.rendition === null) return
    this.replayed ??= 0
    this.turn = report.turn ?? 0
  }

  painted(now: number) {
    // After a switch, the first frame painted may be of the channel before.
    this.isPainted = !this.afterSwitch
    this.showShortReplay(now)
  }

  counted(counters: Counters) {
    const previous = this.samples.at(-1) ?? counters
    this.samples = [...this.samples.filter(({ at }) => counters.at - at < WINDOW_MS), counters]
    const { framesDone, framesReceived } = counters
    this.framesBefore ??= framesDone
    if (this.replayed !== null)
      this.foreignUntil ??= Math.min(framesReceived, framesDone + MAX_HELD_FRAMES)

    if (counters.framesDecoded === previous.framesDecoded) {
      if (counters.packets === previous.packets) this.undecodedSince = null
      else this.undecodedSince ??= previous
      return
    }
    this.undecodedSince = null
    const replayEnd = this.framesBefore + (this.replayed ?? Infinity)
    const caughtUp = framesDone > Math.max(replayEnd, this.foreignUntil ?? Infinity)
    if (!caughtUp && this.shownAt === null) return
    this.shownAt = counters.at
    const from = this.samples.find(({ at }) => counters.at - at < DELAY_WINDOW_MS)!
    const frames = counters.framesDecoded - from.framesDecoded
    if (frames > 0) this.heldMs = (counters.heldMs - from.heldMs) / frames
  }

  /** True once for each spell in which packets arrive well but no frame comes of them. */
  takeDecodeFailure() {
    const [since, latest] = [this.undecodedSince, this.samples.at(-1)]
    if (!since || !latest || latest.at - since.at < UNDECODED_MS) return false
    if (this.samples.filter(({ at }) => at > since.at).length < UNDECODED_SAMPLES) return false
    this.undecodedSince = null
    const lagMs = this.report?.lagMs ?? 0
    return lossBetween(since, latest) < UNDECODED_MAX_LOSS && lagMs < UNDECODED_MAX_LAG_MS
  }

  get measures(): LiveMeasures | null {
    const [first, last] = [this.samples[0], this.samples.at(-1)]
    if (!first || !last || first === last || this.shownAt === null || last.width === 0) return null
    const seconds = (last.at - first.at) / 1000
    const loss = lossBetween(first, last)
    return {
      ...this.upright(last),
      bitsPerSecond: ((last.bytes - first.bytes) * 8) / seconds,
      framesPerSecond: (last.framesDecoded - first.framesDecoded) / seconds,
      delayMs: this.delayMs,
      roundTripMs: last.roundTripMs,
      loss,
      signal: signalOf(loss, last.roundTripMs, this.report?.slowLink ?? false),
      relayed: last.relayed,
    }
  }

  /** The receiver counts a frame's size before turning it, and the camera reports it after. */
  private upright(counted: Counters) {
    const source = this.report?.source.size ?? counted
    const turned = (counted.width - counted.height) * (source.width - source.height) < 0
    return rotatedSize(counted, turned ? 90 : 0)
  }

  private showShortReplay(now: number) {
    if (this.isPainted && (this.replayed ?? Infinity) <= SHORT_REPLAY_FRAMES) this.shownAt ??= now
  }
}

function lossBetween(first: Counters, last: Counters) {
  const lost = Math.max(last.packetsLost - first.packetsLost, 0)
  return lost / Math.max(lost + last.packets - first.packets, 1)
}

function signalOf(loss: number, roundTripMs: number, slowLink: boolean) {
  if (loss > 0.08 || roundTripMs > 400) return 'poor'
  return loss > 0.01 || roundTripMs > 150 || slowLink ? 'fair' : 'good'
}
