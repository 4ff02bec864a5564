import { cloudPlanSchema, type PlanChoice } from '@homecam/protocol'
import { queryOptions } from '@tanstack/react-query'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { queryClient } from '@/lib/api/query-client'

export function fetchPlan(deviceId: string) {
  return request(call(deviceId))
}

export function planQuery(deviceId: string) {
  return queryOptions({ queryKey: ['cloud-plan', deviceId], queryFn: () => fetchPlan(deviceId) })
}

export async function savePlan(deviceId: string, body: Partial<PlanChoice>) {
  const saved = await request({ ...call(deviceId), method: 'PATCH', body })
  const { queryKey } = planQuery(deviceId)
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, saved)
}

function call(deviceId: string) {
  return { path: `/devices/${deviceId}/cloud-plan`, read: json(cloudPlanSchema) }
}
