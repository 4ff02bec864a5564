import { useCallback, useMemo, useState } from 'react'
import type { LocalMedia } from './media'

/** Only what is listed counts as chosen, so nothing that is out of sight gets deleted. */
export function useSelection(listed: LocalMedia[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null)

  /** Adds the items, or takes them out if all of them are in. Starts selecting if need be. */
  const toggle = useCallback((items: LocalMedia[]) => {
    setIds((before) => {
      const next = new Set(before)
      const allIn = items.every(({ id }) => next.has(id))
      for (const { id } of items) next[allIn ? 'delete' : 'add'](id)
      return next
    })
  }, [])
  const end = useCallback(() => setIds(null), [])
  const chosen = useMemo(() => listed.filter(({ id }) => ids?.has(id)), [listed, ids])

  return { ids, chosen, toggle, begin: () => toggle([]), end }
}
