import {
  cloudPlanSchema,
  detectionSettingsSchema,
  type PlanChoice,
  type Settings,
} from '@homecam/protocol'
import { queryOptions } from '@tanstack/react-query'
import { saveChanges } from '@/lib/base/api/changes'
import { json, request } from '@/lib/base/api/client'

export function settingsQuery(deviceId: string) {
  return queryOptions({ queryKey: ['settings', deviceId], queryFn: () => request(call(deviceId)) })
}

/**
 * The server takes whole settings only. They are read anew, so another phone's change stays.
 * A form gives the values that it `startedFrom`, and is refused if they have changed.
 */
export async function saveSettings(
  deviceId: string,
  changes: Partial<Settings>,
  startedFrom?: Partial<Settings>
) {
  const current = await request(call(deviceId))
  const body = { ...current, ...changes, replaces: { ...current, ...startedFrom } }
  await saveChanges(['settings', deviceId], { ...call(deviceId), method: 'PUT', body }, changes)
}

function call(deviceId: string) {
  return { path: `/devices/${deviceId}/settings`, read: json(detectionSettingsSchema) }
}

export function planQuery(deviceId: string) {
  return queryOptions({ queryKey: ['plan', deviceId], queryFn: () => request(call(deviceId)) })
}

export function savePlan(deviceId: string, body: Partial<PlanChoice>) {
  return saveChanges(['plan', deviceId], { ...call(deviceId), method: 'PATCH', body }, body)
}

function call(deviceId: string) {
  return { path: `/devices/${deviceId}/cloud-plan`, read: json(cloudPlanSchema) }
}
