/** What a viewer's own buffers add to the sound's delay. */
const SOUND_BUFFER_MS = 80
const LOSS_MEMORY_MS = 30_000
const MAX_MS = 600
const STEP_MS = 10

/**
 * How long the viewer holds a frame before showing it. It is nothing on a clean link. After a loss
 * it hides one try at sending a packet again, which leaves a second too short to be a freeze.
 * With sound it waits for the sound.
 * A viewer would find that wait by itself, but only over half a minute.
 */
export class PlayoutDelay {
  withSound = false
  soundLagMs = 0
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
    const forLoss = now - this.lossAt < LOSS_MEMORY_MS ? roundTripMs + 50 : 0
    const forSound = this.withSound ? this.soundLagMs + SOUND_BUFFER_MS : 0
    const target = Math.min(Math.max(forLoss, forSound), MAX_MS)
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
