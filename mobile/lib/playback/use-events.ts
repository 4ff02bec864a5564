import type { AlertType } from '@homecam/protocol'
import { useMemo } from 'react'
import { useAlertsBetween } from '@/lib/alerts/use-alerts-between'
import { eventTimes } from './events'
import type { Span } from './footage'
import { dayAround, withLeadIn } from './timeline'

/** The times of a channel's events on a day and on the next. Undefined until the day's are known. */
export function useEvents(deviceId: string, channel: number, day: Span, filter?: AlertType) {
  const [ofDay, ofNext] = [withLeadIn(day), withLeadIn(dayAround(day.end))]
  const shown = useAlertsBetween(deviceId, ofDay.start, ofDay.end)
  const next = useAlertsBetween(deviceId, ofNext.start, ofNext.end)
  const events = useMemo(() => {
    if (!shown.data) return undefined
    const alerts = [...shown.data, ...(next.data ?? [])]
    return eventTimes(
      alerts.filter((alert) => alert.channel === channel),
      filter
    )
  }, [shown.data, next.data, channel, filter])
  const refetch = () => Promise.all([shown.refetch(), next.refetch()])
  return { events, failed: shown.isError, refetch }
}
