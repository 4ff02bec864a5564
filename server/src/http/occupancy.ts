import type { Quota } from './senders'

/** Bounds how many of something are open at once. */
export class Occupancy {
  private open = new Map<string, Set<object>>()

  /** Returns the function that gives the place back, or undefined if a quota is full. */
  enter(...quotas: Quota[]) {
    if (quotas.some(({ key, limit }) => (this.open.get(key)?.size ?? 0) >= limit)) return undefined
    const place = {}
    for (const { key } of quotas) this.open.set(key, (this.open.get(key) ?? new Set()).add(place))
    return () => {
      for (const { key } of quotas) {
        const places = this.open.get(key)
        if (places?.delete(place) && places.size === 0) this.open.delete(key)
      }
    }
  }
}
