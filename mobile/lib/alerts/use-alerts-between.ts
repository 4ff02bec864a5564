import type { Alert } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { fetchAlerts } from './api'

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
