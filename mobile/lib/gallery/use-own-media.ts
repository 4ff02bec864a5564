import { useMemo } from 'react'
import { useSession } from '@/lib/auth/session'
import { useLibrary } from './library'
import { applyFilter, newestFirst, type MediaFilter } from './listing'

/** The signed-in account's items, newest first. */
export function useOwnMedia({ deviceId, kind }: MediaFilter = {}) {
  const items = useLibrary((state) => state.items)
  const ownerId = useSession((session) => session.user?.id)
  return useMemo(() => {
    const own = [...items.values()].filter((media) => media.ownerId === ownerId)
    return newestFirst(applyFilter(own, { deviceId, kind }))
  }, [items, ownerId, deviceId, kind])
}
