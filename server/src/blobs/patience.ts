import { setTimeout as sleep } from 'node:timers/promises'

const PATIENCE_MS = 3000

/** Waits for work on the store, but not for a store that is slow or silent. The work goes on. */
export function endsSoon(work: Promise<unknown>) {
  return Promise.race([work.then(() => true), sleep(PATIENCE_MS, false, { ref: false })])
}
