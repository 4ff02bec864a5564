import type { Context } from '../context'
import type { Database, DeviceRow } from '../database/tables'

const DAY_MS = 24 * 60 * 60 * 1000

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
export async function describeUsage(context: Context, device: DeviceRow) {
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
