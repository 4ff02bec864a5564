import { queryClient } from '@/lib/base/api/query-client'
import { serverLine } from '@/lib/base/api/server-line'
import { addToLists, changeInLists, holdWholeList, keepOfflineCopy } from './lists'
import { pushService } from './push/service'

/** Puts new alerts and their pictures into the lists. `followChanges` sees to the rest. */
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
      if (state === 'ready') holdWholeList()
    }),
  ]
  return () => stops.forEach((stop) => stop())
}
