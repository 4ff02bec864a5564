import type { Alert } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { fetchJpeg } from '@/lib/base/api/client'
import { useNetwork } from '@/lib/platform/network'

const KEPT_OFF_SCREEN_MS = 30_000

export function useAlertPicture({ thumbnailPath }: Alert) {
  const offline = useNetwork((network) => network.offline)
  return useQuery({
    queryKey: ['alert-picture', thumbnailPath],
    queryFn: () => fetchJpeg(thumbnailPath!),
    enabled: thumbnailPath !== null && !offline,
    staleTime: Infinity,
    gcTime: KEPT_OFF_SCREEN_MS,
  }).data
}
