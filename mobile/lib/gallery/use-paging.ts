import { useState } from 'react'
import type { LocalMedia } from './media'

/**
 * Follows one item through a list that changes. `slot` counts the user's steps, so that a capture
 * arriving or leaving elsewhere in the list moves nothing on screen.
 */
export function usePaging(items: LocalMedia[], firstId: string) {
  const [place, setPlace] = useState({ id: firstId, index: -1, slot: 0 })
  const found = items.findIndex(({ id }) => id === place.id)
  const index = found >= 0 ? found : Math.min(place.index, items.length - 1)
  const current = items[index]
  if (current && (current.id !== place.id || index !== place.index)) {
    setPlace({ ...place, id: current.id, index })
  }

  return {
    current,
    index,
    slot: place.slot,
    /** True once an item has been shown, even if none is left. */
    started: place.index >= 0,
    step(by: number) {
      const next = items[index + by]
      if (next) setPlace({ id: next.id, index: index + by, slot: place.slot + by })
    },
    show: (id: string) => setPlace((before) => ({ ...before, id })),
  }
}
