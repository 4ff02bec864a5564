import type { Device } from '@homecam/protocol'
import { skipToken, useQuery } from '@tanstack/react-query'
import { z } from 'zod'
import { jpegUri, request } from '@/lib/base/api/client'
import { offlineCache } from '@/lib/base/api/offline-cache'
import { queryClient } from '@/lib/base/api/query-client'
import { useNetwork } from '@/lib/platform/network'

/** A browser gives the whole app about 5 million characters, and the gallery's index comes first. */
export const MAX_CACHED_CHARACTERS = 2_000_000

const offlineThumbnails = offlineCache(z.string(), { maxCharacters: MAX_CACHED_CHARACTERS })

/** Tells an outdated reply. The query's signal would also drop one whose card has scrolled away. */
const lastRequested = new Map<Device['id'], Device['thumbnailAt']>()

/** The newest picture at hand as a data address: the last one stays until the next has come. */
export function useThumbnail({ id, thumbnailAt }: Device): string | undefined {
  const offline = useNetwork((network) => network.offline)
  const queryKey = ['thumbnail', id]
  useQuery({
    queryKey: [...queryKey, thumbnailAt],
    async queryFn() {
      lastRequested.set(id, thumbnailAt)
      const uri = jpegUri(await request('getDeviceThumbnail', { id }))
      if (lastRequested.get(id) === thumbnailAt) queryClient.setQueryData(queryKey, uri)
      return uri
    },
    enabled: thumbnailAt !== null && !offline,
    staleTime: Infinity,
    gcTime: 0,
  })
  return useQuery({
    queryKey,
    queryFn: skipToken,
    initialData: () => offlineThumbnails.read(queryKey),
    meta: offlineThumbnails.meta,
    gcTime: Infinity,
  }).data
}

export function forgetThumbnail(deviceId: string) {
  lastRequested.delete(deviceId)
  offlineThumbnails.remove(['thumbnail', deviceId])
}
