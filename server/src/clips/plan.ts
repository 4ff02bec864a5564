import { TZDate } from '@date-fns/tz'
import { DEFAULT_PLAN, type CloudPlan, type PlanChoice } from '@homecam/protocol'
import { timestamp, type Context } from '../context'
import type { CloudPlanRow, DeviceRow } from '../database/tables'
import { describeUsage } from './quota-usage'

const DAY_MS = 24 * 60 * 60 * 1000
const PURGE_HOUR = 3

export async function planOf(context: Context, deviceId: string) {
  return choiceOf(await findPlan(context, deviceId))
}

export async function describePlan(context: Context, device: DeviceRow): Promise<CloudPlan> {
  const row = await findPlan(context, device.id)
  const choice = choiceOf(row)
  return {
    ...choice,
    deviceId: device.id,
    expiresAt: null,
    ...(await describeUsage(context, device)),
    quotaFull: (row?.droppedUntil ?? '') > keptSince(context, choice),
  }
}

/** Makes the plan's row, and with it the deadline of the purge, if there is none yet. */
export async function savePlan(context: Context, device: DeviceRow, edit: Partial<PlanChoice>) {
  const { active, retentionDays } = { ...(await planOf(context, device.id)), ...edit }
  const choice = { active: Number(active), retentionDays }
  await context.db
    .insertInto('cloudPlans')
    .values({ ...choice, deviceId: device.id, purgeDueAt: nextNight(context, device.timeZone) })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(choice))
    .execute()
}

/** On the running clock. */
export function keptSince(context: Context, { retentionDays }: Pick<PlanChoice, 'retentionDays'>) {
  return timestamp(context.running, -retentionDays * DAY_MS)
}

/** On the running clock, so that it is never much over a day away. */
export function nextNight(context: Context, timeZone: string) {
  const now = context.now()
  const night = new TZDate(now, timeZone)
  if (night.getHours() >= PURGE_HOUR) night.setDate(night.getDate() + 1)
  night.setHours(PURGE_HOUR, 0, 0, 0)
  return timestamp(context.running, night.getTime() - now)
}

function findPlan({ db }: Context, deviceId: string) {
  return db.selectFrom('cloudPlans').selectAll().where('deviceId', '=', deviceId).executeTakeFirst()
}

function choiceOf(row: CloudPlanRow | undefined): PlanChoice {
  return row ? { active: row.active === 1, retentionDays: row.retentionDays } : DEFAULT_PLAN
}
