import { CLIP_LEAD_MS, CLIP_TAIL_MS } from '@homecam/protocol'
import { CAPTURE_LIMITS } from '../capture/limits'

export const CLOUD_LIMITS = {
  leadMs: CLIP_LEAD_MS,
  tailMs: CLIP_TAIL_MS,
  /** A longer event is split, since a clip plays only once it is uploaded and downloaded whole. */
  clipMs: 30_000,
  queuedBytes: 1_000_000_000,
  queuedClips: 2000,
  minFreeBytes: CAPTURE_LIMITS.minFreeBytes,
  /** Below this nothing is recorded, which leaves the rest to rings and settings. */
  lastFreeBytes: 10_000_000,
  /** Doubles at each failure in a row. */
  firstRetryMs: 2000,
  longestRetryMs: 60_000,
  /** How often clips under way are synced, and a silent source is noticed. */
  tickMs: 1000,
}
export type CloudLimits = typeof CLOUD_LIMITS
