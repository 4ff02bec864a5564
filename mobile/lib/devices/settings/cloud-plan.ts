import { cloudPlanSchema, type PlanChoice } from '@homecam/protocol'
import { queryOptions } from '@tanstack/react-query'
import { saveChanges } from '@/lib/base/api/changes'
import { request } from '@/lib/base/api/client'
import { json } from '@/lib/base/api/http'

export function planQuery(deviceId: string) {
  return queryOptions({ queryKey: ['plan', deviceId], queryFn: () => request(call(deviceId)) })
}

export function savePlan(deviceId: string, body: Partial<PlanChoice>) {
  return saveChanges(['plan', deviceId], { ...call(deviceId), method: 'PATCH', body }, body)
}

function call(deviceId: string) {
  return { path: `/devices/${deviceId}/cloud-plan`, read: json(cloudPlanSchema) }
}
