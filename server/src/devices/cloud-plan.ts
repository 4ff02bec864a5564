import { TZDate } from '@date-fns/tz'
import { type CloudPlan, DAY_MS, DEFAULT_PLAN, type PlanChoice } from '@homecam/protocol'
import { type Context, timestamp } from '../context'
import type { CloudPlanRow, Database, DeviceRow } from '../database/tables'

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

/** The account's devices that have clips. Their sizes are counted as clips come and go. */
export function holdersIn(db: Database, ownerId: string) {
  return db
    .selectFrom('cloudPlans')
    .innerJoin('devices', 'devices.id', 'cloudPlans.deviceId')
    .select(['deviceId', 'usedBytes'])
    .where('ownerId', '=', ownerId)
    .where('usedBytes', '>', 0)
}

/** What the account holds, how far back the device's clips go, and how far they will. */
async function describeUsage(context: Context, device: DeviceRow) {
  const rows = await holdersIn(context.db, device.ownerId)
    .select(['active', 'retentionDays'])
    .select(({ selectFrom }) =>
      selectFrom('clips')
        .select('startAt')
        .whereRef('clips.deviceId', '=', 'cloudPlans.deviceId')
        .orderBy('startAt')
        .limit(1)
        .as('oldestAt')
    )
    .execute()
  const holders = rows.map((row) => {
    const days = row.oldestAt ? (context.now() - Date.parse(row.oldestAt)) / DAY_MS : 0
    // Less than a day says little, since a day has its busy hours.
    const bytesPerDay = row.usedBytes / Math.max(days, 1)
    const wanted = row.active ? bytesPerDay * row.retentionDays : 0
    return { ...row, bytesPerDay, wanted }
  })
  const own = holders.find(({ deviceId }) => deviceId === device.id)
  const usedBytes = holders.reduce((sum, holder) => sum + holder.usedBytes, 0)
  const share = largestShare(
    holders.map(({ wanted }) => wanted),
    // An account that is over a shrunk quota keeps the room that it has.
    Math.max(context.cloudQuotaBytes, usedBytes)
  )
  return {
    usedBytes,
    quotaBytes: context.cloudQuotaBytes,
    oldestAt: own?.oldestAt ?? null,
    roomForDays: own && own.wanted > share ? share / own.bytesPerDay : null,
  }
}

/** Small wants are met whole, and the rest share what is left equally. */
function largestShare(wants: number[], quota: number) {
  let left = quota
  for (const [index, wanted] of wants.sort((a, b) => a - b).entries()) {
    const share = left / (wants.length - index)
    if (wanted > share) return share
    left -= wanted
  }
  return Infinity
}
