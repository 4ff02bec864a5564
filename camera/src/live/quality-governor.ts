import { SLOW_LINK_AFTER_MS, SLOW_LINK_BPS } from '@homecam/protocol'

const HEAVY_LOSS = 0.15
const HEADROOM = 1.25
/** A slow spell survives a shorter lull, such as the one after each skip to a keyframe. */
const LULL_MS = 1000
const FIRST_HOLD_MS = 4000
const MAX_HOLD_MS = 128_000
/** Falling back sooner than this after a return means that the return was a mistake. */
const FLAP_MS = 30_000

export interface LinkReading {
  capacityBps: number | null
  loss: number
  hdBps: number
  sendingHd: boolean
  /** Frames are piling up on the camera. */
  late: boolean
}

/** Decides whether a viewer's link can carry HD. */
export class QualityGovernor {
  slowLink = false
  allowsHd = true

  private slowSince: number | null = null
  private lastSlowAt = -Infinity
  private lastTightAt = -Infinity
  private returnedAt = -Infinity
  private holdMs = FIRST_HOLD_MS

  update(reading: LinkReading, now: number) {
    const capacityBps = reading.capacityBps ?? Infinity
    const neededBps = Math.max(SLOW_LINK_BPS, reading.hdBps)
    const slow = reading.late || reading.loss > HEAVY_LOSS || capacityBps < neededBps

    if (slow || capacityBps < neededBps * HEADROOM) this.lastTightAt = now
    if (slow) {
      this.slowSince ??= now
      this.lastSlowAt = now
    } else if (now - this.lastSlowAt > LULL_MS) {
      this.slowSince = null
    }

    if (this.slowLink) this.considerReturn(now)
    else if (slow && now - this.slowSince! >= SLOW_LINK_AFTER_MS) this.fallBack(now)
    this.allowsHd = !this.slowLink && (reading.sendingHd || this.slowSince === null)
  }

  private fallBack(now: number) {
    const flapped = now - this.returnedAt < FLAP_MS
    this.holdMs = flapped ? Math.min(this.holdMs * 4, MAX_HOLD_MS) : FIRST_HOLD_MS
    this.slowLink = true
  }

  private considerReturn(now: number) {
    if (now - this.lastTightAt < this.holdMs) return
    this.slowLink = false
    this.returnedAt = now
  }
}
