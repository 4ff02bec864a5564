import type { ExpressionBuilder, Expression, SqlBool } from 'kysely'
import { severalAtOnce } from '../blobs/several-at-once'
import { timestamp, type Context } from '../context'
import { inAccount } from '../database/in-account'
import type { ClipRow, Database, Tables } from '../database/tables'
import { keptSince, nextNight, usedBytes } from './plan'

const BATCH_SIZE = 1000
const AT_ONCE = new Date(0).toISOString()

type ClipFilter = (eb: ExpressionBuilder<Tables, 'clips'>) => Expression<SqlBool>

export function discardClipsOf(transaction: Database, deviceId: string) {
  return discardClips(transaction, (eb) => eb('deviceId', '=', deviceId))
}

export function discardAllClips(transaction: Database) {
  return discardClips(transaction, (eb) => eb.lit(true))
}

/** A deadline that passed while the server was off is met at its next start. */
export async function purgeOldClips(context: Context) {
  const due = await context.db
    .selectFrom('cloudPlans')
    .innerJoin('devices', 'devices.id', 'cloudPlans.deviceId')
    .select(['deviceId', 'ownerId', 'retentionDays', 'timeZone'])
    .where('purgeDueAt', '<=', timestamp(context))
    .execute()
  for (const plan of due) {
    await inAccount(context, plan.ownerId, async ({ db }) => {
      await discardClips(db, (eb) =>
        eb('deviceId', '=', plan.deviceId).and('endAt', '<', keptSince(context, plan))
      )
      await db
        .updateTable('cloudPlans')
        .set({ purgeDueAt: nextNight(context, plan.timeZone) })
        .where('deviceId', '=', plan.deviceId)
        .execute()
    })
  }
}

/**
 * Drops the account's oldest clips until the rest fit the quota. On a crowded disk a new clip also
 * takes the place of old ones, but of no more, since something else may be what fills it. Call it
 * within `inAccount`.
 */
export async function makeRoomFor(context: Context, added: ClipRow) {
  const { db, clipFiles, cloudQuotaBytes } = context
  const { ownerId } = added
  const used = await usedBytes(context, ownerId)
  const lacking = (await clipFiles.lackingBytes?.()) ?? 0
  let excess = Math.max(used - cloudQuotaBytes, Math.min(lacking, added.bytes, used - added.bytes))
  while (excess > 0) {
    const oldest = await db
      .selectFrom('clips')
      .select(['id', 'deviceId', 'endAt', 'bytes'])
      .where('ownerId', '=', ownerId)
      .orderBy('endAt')
      .limit(1)
      .executeTakeFirstOrThrow()
    await discardClips(db, (eb) => eb('id', '=', oldest.id))
    await db
      .updateTable('cloudPlans')
      .set({ droppedUntil: oldest.endAt })
      .where('deviceId', '=', oldest.deviceId)
      .execute()
    excess -= oldest.bytes
  }
}

/** Takes one batch, and leaves the rest to the deadlines. */
export async function deleteDiscardedClips(context: Context) {
  const batch = await context.db
    .selectFrom('discardedClips')
    .select('id')
    .where('dueAt', '<=', timestamp(context))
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
  await transaction.deleteFrom('clips').where(filter).execute()
}
