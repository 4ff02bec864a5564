import type { Alert, Ring } from '@homecam/protocol'
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query'
import { jpegUri, request } from '@/lib/base/api/client'
import { deviceListQuery } from '@/lib/devices/device-list'
import { useNetwork } from '@/lib/platform/network'

const KEPT_OFF_SCREEN_MS = 30_000

export function useLinkedAlert(id: string) {
  return useQuery({
    queryKey: ['linked-alert', id],
    queryFn: () => request('getAlert', { id }),
    gcTime: 0,
  })
}

/** Every alert of the device from `fromMs` until before `toMs`, newest first. */
export function useAlertsBetween(deviceId: string, fromMs: number, toMs: number) {
  return useQuery({
    queryKey: ['alerts', 'between', deviceId, fromMs, toMs],
    async queryFn({ signal }) {
      const [from, to] = [fromMs, toMs].map((time) => new Date(time).toISOString())
      const alerts: Alert[] = []
      let cursor: string | undefined
      do {
        const page = await request('listAlerts', { query: { deviceId, from, to, cursor } })
        alerts.push(...page.items)
        cursor = page.nextCursor
      } while (cursor && !signal.aborted)
      return alerts
    },
    // A day that is kept would be read again at every change to any alert.
    gcTime: 0,
  })
}

export function useUnreadCount() {
  const { data = 0 } = useQuery({
    ...deviceListQuery,
    select: (devices) => devices.reduce((sum, { unreadAlerts }) => sum + unreadAlerts, 0),
  })
  return data
}

export function useAlertPicture(alert: Alert) {
  const offline = useNetwork((network) => network.offline)
  return useQuery({
    ...pictureQuery('alert-picture', alert),
    enabled: !offline,
    gcTime: KEPT_OFF_SCREEN_MS,
  }).data
}

/** A ring has the id of its alert. */
export function useSnapshot(ring: Ring) {
  return useQuery({ ...pictureQuery('snapshot', ring), retry: 2, gcTime: 0 }).data
}

function pictureQuery(use: string, { id, thumbnailPath }: Alert | Ring) {
  return queryOptions({
    queryKey: [use, thumbnailPath],
    queryFn: thumbnailPath ? () => request('getAlertThumbnail', { id }).then(jpegUri) : skipToken,
    staleTime: Infinity,
  })
}
