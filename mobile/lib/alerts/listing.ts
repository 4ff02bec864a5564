import type { Alert, AlertType } from '@homecam/protocol'
import { startOfDay } from 'date-fns/startOfDay'

export interface AlertFilter {
  deviceId?: string
  type?: AlertType
  unread?: true
}

export type ListRow = { key: string } & ({ day: number } | { alert: Alert })

export function isFiltered(filter: AlertFilter) {
  return Object.values(filter).some(Boolean)
}

export function matches(alert: Alert, { deviceId, type, unread }: AlertFilter) {
  return (
    (!deviceId || alert.deviceId === deviceId) &&
    (!type || alert.type === type) &&
    !(unread && alert.read)
  )
}

/** The server's order. */
export function isNewer(a: Alert, b: Alert) {
  return a.occurredAt === b.occurredAt ? a.id > b.id : a.occurredAt > b.occurredAt
}

/** Takes alerts newest first. Days are the phone's. */
export function listRows(alerts: Alert[]) {
  const rows: ListRow[] = []
  let day = Infinity
  for (const alert of alerts) {
    if (Date.parse(alert.occurredAt) < day) {
      day = startOfDay(alert.occurredAt).getTime()
      rows.push({ key: `${day}`, day })
    }
    rows.push({ key: alert.id, alert })
  }
  return rows
}
