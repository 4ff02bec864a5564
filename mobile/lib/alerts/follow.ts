import { queryClient } from '@/lib/api/query-client'
import { serverLine } from '@/lib/api/server-line'
import { pushService } from '@/lib/push/service'
import { addToLists, changeInLists, keepOfflineCopy, reloadAlerts } from './lists'

/** Keeps the lists current, and at each connection catches up on what was missed. */
export function followAlerts() {
  const stops = [
    keepOfflineCopy(),
    pushService.onReceive((push) => {
      if (push.type !== 'alert') return
      addToLists(push.alert)
      void queryClient.invalidateQueries({ queryKey: ['alerts', 'between', push.alert.deviceId] })
    }),
    serverLine.messages.on((message) => {
      if (message.type !== 'alert_picture') return
      const { alertId, thumbnailPath } = message
      changeInLists((alerts) =>
        alerts.map((alert) => (alert.id === alertId ? { ...alert, thumbnailPath } : alert))
      )
    }),
    serverLine.changes.on((state) => {
      if (state === 'ready') void reloadAlerts()
    }),
  ]
  return () => stops.forEach((stop) => stop())
}
