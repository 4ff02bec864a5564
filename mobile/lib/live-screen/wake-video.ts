import type { Unsubscribe } from '@homecam/protocol'

/** A phone always has a wake lock, so only the web twin has work to do. */
export function playWakeVideo(): Unsubscribe {
  return () => {}
}
