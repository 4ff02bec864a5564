import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import { STORE_PATIENCE_MS } from '../limits'

/** Enough to hide the round trips to a store elsewhere. */
export const FILES_AT_ONCE = 16

/** Starts no more after a failure, and rejects only once those under way have ended. */
export async function severalAtOnce<Item>(items: Item[], work: (item: Item) => Promise<unknown>) {
  const limit = pLimit(FILES_AT_ONCE)
  const failures: unknown[] = []
  async function attempt(item: Item) {
    if (failures.length === 0) await work(item).catch((error: unknown) => failures.push(error))
  }
  await Promise.all(items.map((item) => limit(attempt, item)))
  if (failures.length > 0) throw failures[0]
}

/** Waits for work on the store, but not for a store that is slow or silent. The work goes on. */
export function endsSoon(work: Promise<unknown>, withinMs = STORE_PATIENCE_MS) {
  return Promise.race([work.then(() => true), sleep(withinMs, false, { ref: false })])
}

/** Work that needs the storage. A request's goes on after its connection has closed. */
export class UnderWay {
  private running = new Set<Promise<unknown>>()

  track<Args extends unknown[]>(work: (...args: Args) => unknown) {
    return (...args: Args) => {
      const task = Promise.resolve(work(...args)).finally(() => this.running.delete(task))
      this.running.add(task)
      return task
    }
  }

  async settle() {
    await endsSoon(Promise.allSettled(this.running))
  }
}
