import type { StreamReport } from '@homecam/protocol'

const MACROBLOCK = 16
const CONFIRMING_SAMPLES = 4

type Size = { width: number; height: number }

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
