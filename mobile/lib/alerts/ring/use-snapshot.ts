import type { Ring } from '@homecam/protocol'
import { skipToken, useQuery } from '@tanstack/react-query'
import { fetchJpeg } from '@/lib/base/api/client'

export function useSnapshot({ thumbnailPath }: Ring) {
  return useQuery({
    queryKey: ['snapshot', thumbnailPath],
    queryFn: thumbnailPath ? () => fetchJpeg(thumbnailPath) : skipToken,
    retry: 2,
    staleTime: Infinity,
    gcTime: 0,
  }).data
}
