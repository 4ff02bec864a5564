import {
  HOUR_MS,
  RECORDING_ABANDONED_AFTER_MS,
  RECORDING_CAP_MS,
  RECORDING_LEAD_MS,
  UNCONFIRMED_CAPTURE_LIFETIME_MS,
} from '@homecam/protocol'

export const CAPTURE_LIMITS = {
  leadMs: RECORDING_LEAD_MS,
  capMs: RECORDING_CAP_MS,
  abandonedAfterMs: RECORDING_ABANDONED_AFTER_MS,
  lifetimeMs: UNCONFIRMED_CAPTURE_LIFETIME_MS,
  /** A restart forgets at most this much of a capture's age. */
  ageSavingMs: HOUR_MS,
  /** Past this, new recordings are refused. Those under way carry on. */
  storeBytes: 4_000_000_000,
  /** Below this much free disk, nothing starts and recordings end. */
  minFreeBytes: 200_000_000,
  storedCaptures: 2000,
  /** Of each kind, being made at one time. */
  runningCaptures: 32,
  /** How often deadlines are checked, recordings are synced and phones hear of their size. */
  tickMs: 500,
}
export type CaptureLimits = typeof CAPTURE_LIMITS
