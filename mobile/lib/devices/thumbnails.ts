import type { Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { useMMKVString } from 'react-native-mmkv'
import { fetchJpeg } from '@/lib/base/api/client'
import { useNetwork } from '@/lib/platform/network'
import { cache } from '@/lib/platform/storage'
import { thumbnailKey } from './device-list'

/** A browser gives the whole app about 5 million characters, and the gallery's index comes first. */
const MAX_CACHED_CHARACTERS = 2_000_000

/** The newest picture at hand as a data address: the last one stays until the next has come. */
export function useThumbnail({ id, thumbnailAt }: Device): string | undefined {
  const offline = useNetwork((network) => network.offline)
  const [cached] = useMMKVString(thumbnailKey(id), cache)
  const { data } = useQuery({
    queryKey: ['thumbnail', id, thumbnailAt],
    queryFn: () => fetchThumbnail(id),
    enabled: thumbnailAt !== null && !offline,
    placeholderData: (previous, query) => (query?.queryKey[1] === id ? previous : undefined),
    staleTime: Infinity,
    gcTime: 0,
  })
  return data ?? cached
}

async function fetchThumbnail(deviceId: string) {
  const uri = await fetchJpeg(`/devices/${deviceId}/thumbnail`)
  const key = thumbnailKey(deviceId)
  if (charactersBeside(key) + uri.length <= MAX_CACHED_CHARACTERS) cache.set(key, uri)
  else cache.remove(key)
  return uri
}

function charactersBeside(ownKey: string) {
  return cache
    .getAllKeys()
    .filter((key) => key !== ownKey)
    .reduce((sum, key) => sum + (cache.getString(key)?.length ?? 0), 0)
}
