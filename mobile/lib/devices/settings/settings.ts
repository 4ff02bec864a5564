import type { PlanChoice, Settings } from '@homecam/protocol'
import { queryOptions } from '@tanstack/react-query'
import { storeSaved } from '@/lib/base/api/changes'
import { request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'

export function settingsQuery(id: string) {
  return queryOptions({ queryKey: ['settings', id], queryFn: () => request('getSettings', { id }) })
}

/**
 * The server takes whole settings only. They are read anew, so another phone's change stays.
 * A form gives the values that it `startedFrom`, and is refused if they have changed.
 */
export async function saveSettings(
  id: string,
  changes: Partial<Settings>,
  startedFrom?: Partial<Settings>
) {
  const current = await request('getSettings', { id })
  const body = { ...current, ...changes, replaces: { ...current, ...startedFrom } }
  const saving = confirmed(
    () => request('saveSettings', { id, body }),
    async () => ifHolds(await request('getSettings', { id }), changes)
  )
  await storeSaved(['settings', id], saving)
}

export function planQuery(id: string) {
  return queryOptions({ queryKey: ['plan', id], queryFn: () => request('getCloudPlan', { id }) })
}

export async function savePlan(id: string, body: Partial<PlanChoice>) {
  const saving = confirmed(
    () => request('editCloudPlan', { id, body }),
    async () => ifHolds(await request('getCloudPlan', { id }), body)
  )
  await storeSaved(['plan', id], saving)
}
