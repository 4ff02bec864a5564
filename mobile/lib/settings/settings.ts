import { detectionSettingsSchema, type Settings } from '@homecam/protocol'
import { queryOptions } from '@tanstack/react-query'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { queryClient } from '@/lib/api/query-client'

export function settingsQuery(deviceId: string) {
  return queryOptions({ queryKey: ['settings', deviceId], queryFn: () => request(call(deviceId)) })
}

/** The server takes whole settings only. They are read anew, so another phone's change stays. */
export async function saveSettings(deviceId: string, changes: Partial<Settings>) {
  const body = { ...(await request(call(deviceId))), ...changes }
  const saved = await request({ ...call(deviceId), method: 'PUT', body })
  const { queryKey } = settingsQuery(deviceId)
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, saved)
}

function call(deviceId: string) {
  return { path: `/devices/${deviceId}/settings`, read: json(detectionSettingsSchema) }
}
