import type { Expression, ExpressionBuilder, SqlBool } from 'kysely'
import { severalAtOnce } from '../base/concurrency'
import { type Context, inAccount, timestamp } from '../context'
import type { Database, Tables } from '../database/tables'
import { keptSince, nextNight, planOf } from '../devices/cloud-plan'

const BATCH_SIZE = 1000
const AT_ONCE = new Date(0).toISOString()

type DuePlan = Record<'deviceId' | 'ownerId' | 'timeZone', string>
type ClipFilter = (eb: ExpressionBuilder<Tables, 'clips'>) => Expression<SqlBool>

export function discardClipsOf(transaction: Database, deviceId: string) {
  return discardClips(transaction, (eb) => eb('deviceId', '=', deviceId))
}

export function discardAllClips(transaction: Database) {
  return discardClips(transaction, (eb) => eb.lit(true))
}

/** A clip's days count from its arrival and on the running clock, whatever its date says. */
export async function purgeOldClips(context: Context) {
  const due = await context.db
    .selectFrom('cloudPlans')
    .innerJoin('devices', 'devices.id', 'cloudPlans.deviceId')
    .select(['deviceId', 'ownerId', 'timeZone'])
    .where('purgeDueAt', '<=', timestamp(context.running))
    .execute()
  const purged = { clips: 0, bytes: 0, devices: 0 }
  try {
    for (const plan of due) {
      const { clips, bytes } = await purgeClipsOf(context, plan)
      purged.clips += clips
      purged.bytes += bytes
      purged.devices += Math.sign(clips)
    }
  } finally {
    if (purged.clips > 0) {
      const what = `${purged.clips} cloud clips (${(purged.bytes / 1e6).toFixed(1)} MB)`
      context.log.info(`Deleted ${what} of ${purged.devices} devices: their days had passed`)
    }
  }
}

function purgeClipsOf(context: Context, plan: DuePlan) {
  return inAccount(context, plan.ownerId, async ({ db }) => {
    // Read again, since the owner may have just chosen more days.
    const since = keptSince(context, await planOf({ ...context, db }, plan.deviceId))
    const taken = await discardClips(db, (eb) =>
      eb('deviceId', '=', plan.deviceId).and('storedAt', '<', since)
    )
    await db
      .updateTable('cloudPlans')
      .set({ purgeDueAt: nextNight(context, plan.timeZone) })
      .where('deviceId', '=', plan.deviceId)
      .execute()
    return taken
  })
}

/** Takes one batch, and leaves the rest to the deadlines. */
export async function deleteDiscardedClips(context: Context) {
  const batch = await context.db
    .selectFrom('discardedClips')
    .select('id')
    .where('dueAt', '<=', timestamp(context.running))
    .limit(BATCH_SIZE)
    .execute()
  const ids = batch.map(({ id }) => id)
  if (ids.length > 0) await deleteClipFiles(context, ids)
}

export async function deleteClipFiles({ db, clipFiles }: Context, ids: string[]) {
  await severalAtOnce(ids, (id) => clipFiles.delete(id))
  await db.deleteFrom('discardedClips').where('id', 'in', ids).execute()
}

/** The commit that deletes the rows and keys lists the files, so none outlives it after a crash. */
export async function discardClips(transaction: Database, filter: ClipFilter) {
  const files = transaction
    .selectFrom('clips')
    .select(({ val }) => ['id', val(AT_ONCE).as('dueAt')])
    .where(filter)
  await transaction
    .insertInto('discardedClips')
    .columns(['id', 'dueAt'])
    .expression(files)
    .execute()
  const leaving = await transaction
    .selectFrom('clips')
    .select(({ fn }) => ['deviceId', fn.countAll().as('clips'), fn.sum('bytes').as('bytes')])
    .where(filter)
    .groupBy('deviceId')
    .execute()
  await transaction.deleteFrom('clips').where(filter).execute()
  const taken = { clips: 0, bytes: 0 }
  for (const { deviceId, clips, bytes } of leaving) {
    await transaction
      .updateTable('cloudPlans')
      .set((eb) => ({ usedBytes: eb('usedBytes', '-', Number(bytes)) }))
      .where('deviceId', '=', deviceId)
      .execute()
    taken.clips += Number(clips)
    taken.bytes += Number(bytes)
  }
  return taken
}
