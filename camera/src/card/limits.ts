import { DAY_MS } from '@homecam/protocol'

export const CARD_LIMITS = {
  /** A segment, and a piece of one, ends at the first keyframe after this long. */
  segmentMs: 12_000,
  pieceMs: 4000,
  /** A source that sends no further keyframe would otherwise grow one segment without end. */
  segmentBytes: 100_000_000,
  /** A source that is silent for longer leaves a gap. */
  gapMs: 3000,
  /** How often frames are written. With a frame's wait for its sound, a kill loses under 2 s. */
  tickMs: 400,
  retryMs: 2000,
  /** Each try reads the names of all segments, so a card waits as long again for this many. */
  segmentsPerRetry: 20_000,
  defaultBytes: 32_000_000_000,
  minFreeBytes: 1_000_000_000,
  /** Not written to even on a full disk: more than the data folder's reserve gives back at once. */
  marginBytes: 2_000_000,
  /** A change of the time by more than this is believed only once it has lasted. */
  leapMs: 30 * DAY_MS,
  leapLastsMs: 120_000,
  /** Dates that the true time has agreed with for this long are never moved. */
  provenMs: DAY_MS,
  /** A disk that falls this far behind counts as failed. */
  unwrittenBytes: 256_000_000,
  /** How long a piece at the very end of the recording waits for its last frames. */
  liveEdgeMs: 10_000,
}
export type CardLimits = typeof CARD_LIMITS
