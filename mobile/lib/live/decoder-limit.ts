import type { Rendition } from '@homecam/protocol'

const RETRY_AFTER_MS = 15_000
/** A failure this soon after a second try was no accident. */
const CONFIRMED_WITHIN_MS = 30_000

/**
 * The best rendition that this viewer has not failed to decode. A phone that is only busy for a
 * moment fails in the same way, so it gets a second try.
 */
export class DecoderLimit {
  best: Rendition = 'hd'
  private retryAt = Infinity
  private retriedAt = -Infinity

  fail(playing: Rendition | null | undefined, now: number) {
    if (this.best === 'hd') {
      const isConfirmed = now - this.retriedAt < CONFIRMED_WITHIN_MS
      this.retryAt = isConfirmed ? Infinity : now + RETRY_AFTER_MS
    }
    this.best = playing === 'hd' && this.best !== 'vp8' ? 'sd' : 'vp8'
  }

  retryIfDue(now: number) {
    if (now < this.retryAt) return
    this.best = 'hd'
    this.retryAt = Infinity
    this.retriedAt = now
  }
}
