import {
  alertListSchema,
  alertSchema,
  type Alert,
  type AlertType,
  type Ring,
} from '@homecam/protocol'
import { skipToken, useQuery } from '@tanstack/react-query'
import { fetchJpeg, json, request } from '@/lib/base/api/client'
import { deviceListQuery } from '@/lib/devices/device-list'
import { useNetwork } from '@/lib/platform/network'

export interface AlertFilter {
  deviceId?: string
  type?: AlertType
  unread?: true
}

export function fetchAlerts(query: AlertFilter & { from?: string; to?: string; cursor?: string }) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined)
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]))
  return request({ path: `/alerts?${search}`, read: json(alertListSchema) })
}

export function fetchAlert(id: string) {
  return request({ path: `/alerts/${encodeURIComponent(id)}`, read: json(alertSchema) })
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
        const page = await fetchAlerts({ deviceId, from, to, cursor })
        alerts.push(...page.items)
        cursor = page.nextCursor
      } while (cursor && !signal.aborted)
      return alerts
    },
    // A day that is kept would be read again at every change to any alert.
    gcTime: 0,
  })
}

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

export function useSnapshot({ thumbnailPath }: Ring) {
  return useQuery({
    queryKey: ['snapshot', thumbnailPath],
    queryFn: thumbnailPath ? () => fetchJpeg(thumbnailPath) : skipToken,
    retry: 2,
    staleTime: Infinity,
    gcTime: 0,
  }).data
}

export function useUnreadCount() {
  const { data = 0 } = useQuery({
    ...deviceListQuery,
    select: (devices) => devices.reduce((sum, { unreadAlerts }) => sum + unreadAlerts, 0),
  })
  return data
}
