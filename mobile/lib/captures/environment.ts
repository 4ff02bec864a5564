import {
  MIN_FREE_PHONE_BYTES,
  RECORDING_ABANDONED_AFTER_MS,
  RECORDING_CAP_MS,
  UNCONFIRMED_CAPTURE_LIFETIME_MS,
} from '@homecam/protocol'
import type { FileStore } from '@/lib/platform/files/types'
import type * as Library from '@/lib/gallery/library'
import type { FileLine } from '@/lib/live/types'
import type { CaptureNotice } from './capture'
import type { JobStore } from './job'

export const TRANSFER_LIMITS = {
  capMs: RECORDING_CAP_MS,
  /** A camera that is silent for this long ends the recording, and what has arrived plays. */
  abandonedAfterMs: RECORDING_ABANDONED_AFTER_MS,
  lifetimeMs: UNCONFIRMED_CAPTURE_LIFETIME_MS,
  /** Below this a recording ends. Its rest is still fetched, down to `reservedBytes`. */
  minFreeBytes: MIN_FREE_PHONE_BYTES,
  reservedBytes: 20_000_000,
  /** How far the camera may send beyond what is stored. */
  windowBytes: 2 * 1024 * 1024,
  /** A clip up to this size is rewritten without the unused space of its index. */
  tightenBelowBytes: 15_000_000,
  /** Before the first new try after a failed write, and before a stalled transfer is renewed. */
  retryMs: 5000,
  /** A capture that no app has touched for this long is not another browser tab's. */
  leaseMs: 4000,
  /** A capture that comes to nothing later than this stays in the gallery, to say so. */
  promptAnswerMs: 3000,
  /** How often a capture repeats its request and renews its lease. */
  heartbeatMs: 1000,
}
export type TransferLimits = typeof TRANSFER_LIMITS

/** All that the transfers need of the platform. */
export interface Environment {
  files: FileStore
  library: Pick<
    typeof Library,
    'addMedia' | 'dateMedia' | 'updateMedia' | 'removeMedia' | 'findMedia'
  >
  jobs: JobStore
  fileLine(deviceId: string): FileLine
  onMobileData(): boolean
  inBackground(): boolean
  notify(notice: CaptureNotice, deviceName: string): void
  newId(): string
  now(): number
  limits: TransferLimits
}
