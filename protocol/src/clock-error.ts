import { REQUEST_TIMEOUT_MS } from './constants'

/**
 * A smaller difference between two clocks may be only the time that a request took. Server and
 * camera correct by this one rule, so that an alert finds its recording.
 */
export function isClockError(ms: number) {
  return Math.abs(ms) > REQUEST_TIMEOUT_MS
}
