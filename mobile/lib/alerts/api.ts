import { alertListSchema, alertSchema, type AlertType } from '@homecam/protocol'
import { request } from '@/lib/base/api/client'
import { json } from '@/lib/base/api/http'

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
