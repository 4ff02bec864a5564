import type { Rendition, StreamReport } from '@homecam/protocol'

const RETRY_AFTER_MS = 15_000
/** A failure this soon after a second try was no accident. */
const CONFIRMED_WITHIN_MS = 30_000
const MACROBLOCK = 16
const CONFIRMING_SAMPLES = 4

type Size = { width: number; height: number }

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

/**
 * Chromium's H.264 decoder cuts every picture to the size of its first, for as long as both fill
 * the same macroblocks. Only a new connection brings a new decoder.
 */
export class CropCheck {
  private samples = 0
  private hasTried = false

  /** True when HD keeps arriving cut, but not again if a new decoder did not help. */
  needsNewDecoder(decoded: Size | null, report: StreamReport | null) {
    const sent = report?.rendition === 'hd' ? report.source.size : null
    if (!decoded || !sent || !isCut(decoded, sent)) {
      this.samples = 0
      if (sent && decoded?.width === sent.width && decoded.height === sent.height)
        this.hasTried = false
      return false
    }
    if (++this.samples < CONFIRMING_SAMPLES || this.hasTried) return false
    this.hasTried = true
    return true
  }
}

function isCut(decoded: Size, sent: Size) {
  const blocks = (length: number) => Math.ceil(length / MACROBLOCK)
  const sides = ['width', 'height'] as const
  return (
    sides.every((side) => blocks(decoded[side]) === blocks(sent[side])) &&
    sides.some((side) => decoded[side] < sent[side])
  )
}
