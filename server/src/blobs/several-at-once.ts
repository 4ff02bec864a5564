/** Enough to hide the round trips to a store elsewhere. */
export const FILES_AT_ONCE = 16

/** Starts no more after a failure, and rejects only once those under way have ended. */
export async function severalAtOnce<Item>(items: Item[], work: (item: Item) => Promise<unknown>) {
  const waiting = items.values()
  const failures: unknown[] = []
  async function takeTurns() {
    for (const item of waiting) {
      if (failures.length > 0) return
      await work(item).catch((error: unknown) => failures.push(error))
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, takeTurns))
  if (failures.length > 0) throw failures[0]
}
