import type { Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { queryClient } from '@/lib/base/api/query-client'
import { useSession } from '@/lib/base/session'
import { deviceListQuery } from '@/lib/devices/device-list'
import { useLibrary } from './library'
import { applyFilter, newestFirst, type MediaFilter } from './listing'

/** The signed-in account's items, newest first, under the names that their devices have now. */
export function useOwnMedia({ deviceId, kind }: MediaFilter = {}) {
  const items = useLibrary((state) => state.items)
  const ownerId = useSession((session) => session.user?.id)
  const names = useQuery(
    { ...deviceListQuery, select: namesById, enabled: false },
    queryClient
  ).data
  return useMemo(() => {
    const own = [...items.values()].filter((media) => media.ownerId === ownerId)
    return newestFirst(applyFilter(own, { deviceId, kind })).map((media) => {
      const deviceName = names?.[media.deviceId] ?? media.deviceName
      return deviceName === media.deviceName ? media : { ...media, deviceName }
    })
  }, [items, names, ownerId, deviceId, kind])
}

function namesById(devices: Device[]) {
  return Object.fromEntries(devices.map(({ id, name }) => [id, name]))
}
