const WITH_SOUND_MS = 100
const LOSS_MEMORY_MS = 30_000
const MAX_MS = 600
const STEP_MS = 10

/**
 * How long the viewer holds a frame before showing it. It is nothing on a clean link. After a loss
 * it covers two tries at sending a packet again, and with sound it leaves room to keep in step.
 */
export class PlayoutDelay {
  withSound = false
  private ms = 0
  private lossAt = -Infinity

  sawLoss(now: number) {
    this.lossAt = now
  }

  /** A start shows its replayed frames at once. */
  reset() {
    this.ms = 0
  }

  /** Moves one small step for each frame, since a jump would be a visible freeze. */
  step(now: number, roundTripMs: number) {
    const forLoss = now - this.lossAt < LOSS_MEMORY_MS ? 2 * roundTripMs + 70 : 0
    const target = Math.min(Math.max(forLoss, this.withSound ? WITH_SOUND_MS : 0), MAX_MS)
    if (this.ms < target) this.ms += STEP_MS
    else if (this.ms >= target + STEP_MS) this.ms -= STEP_MS
  }

  /** The RTP playout-delay extension: a 12-bit minimum and maximum, in tens of milliseconds. */
  get bytes() {
    const min = this.ms / 10
    const max = this.withSound && min > 0 ? MAX_MS / 10 : min
    return [min >> 4, ((min & 0xf) << 4) | (max >> 8), max & 0xff]
  }
}
