import { cloudPlanSchema, type PlanChoice } from '@homecam/protocol'
import { queryOptions } from '@tanstack/react-query'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { saveChanges } from '@/lib/changes'

export function planQuery(deviceId: string) {
  return queryOptions({ queryKey: ['plan', deviceId], queryFn: () => request(call(deviceId)) })
}

export function savePlan(deviceId: string, body: Partial<PlanChoice>) {
  return saveChanges(['plan', deviceId], { ...call(deviceId), method: 'PATCH', body }, body)
}

function call(deviceId: string) {
  return { path: `/devices/${deviceId}/cloud-plan`, read: json(cloudPlanSchema) }
}
