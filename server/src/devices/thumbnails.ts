import type { Expression } from 'kysely'
import { severalAtOnce } from '../base/concurrency'
import { notFound, Refusal } from '../base/errors'
import { type Context, timestamp } from '../context'
import type { Database } from '../database/tables'
import { blobName } from '../storage/blob-store'
import { noteReport } from './devices'

const BATCH_SIZE = 1000

/** `id` is that of a device or of an alert. */
export function writeThumbnail({ blobs }: Context, id: string, jpeg: Buffer) {
  return blobs.put(blobName(id), jpeg)
}

export function findThumbnail({ blobs }: Context, id: string) {
  return blobs.get(blobName(id))
}

export async function readThumbnail(context: Context, id: string) {
  const jpeg = await findThumbnail(context, id)
  if (!jpeg) throw notFound('thumbnail')
  return jpeg
}

export function deleteThumbnail({ blobs }: Context, id: string) {
  return blobs.delete(blobName(id))
}

/** `ids` selects the devices or alerts whose pictures are to go. */
export async function discardThumbnails(transaction: Database, ids: Expression<{ id: string }>) {
  await transaction
    .insertInto('discardedThumbnails')
    .columns(['id'])
    .expression(ids)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

export async function discardAllThumbnails(transaction: Database) {
  const alerts = transaction.selectFrom('alerts').select('id').where('hasThumbnail', '=', 1)
  const devices = transaction
    .selectFrom('devices')
    .select('id')
    .where('thumbnailAt', 'is not', null)
  for (const pictured of [alerts, devices]) await discardThumbnails(transaction, pictured)
  await transaction.updateTable('alerts').set({ hasThumbnail: 0 }).execute()
  await transaction.updateTable('devices').set({ thumbnailAt: null }).execute()
}

/**
 * A deletion lists its pictures in the same commit, so none outlives it after a crash. A call takes
 * one batch and the deadlines take the rest, so a large account holds up neither them nor a reply.
 */
export async function deleteDiscardedThumbnails(context: Context) {
  const { db } = context
  const batch = await db.selectFrom('discardedThumbnails').selectAll().limit(BATCH_SIZE).execute()
  if (batch.length === 0) return
  const ids = batch.map(({ id }) => id)
  await severalAtOnce(ids, (id) => deleteThumbnail(context, id))
  await db.deleteFrom('discardedThumbnails').where('id', 'in', ids).execute()
}

export async function saveThumbnail(context: Context, deviceId: string, jpeg: Buffer) {
  await writeThumbnail(context, deviceId, jpeg)
  try {
    await noteReport(context, deviceId, { thumbnailAt: timestamp(context) })
  } catch (error) {
    // The device was removed during the upload.
    if (error instanceof Refusal) await deleteThumbnail(context, deviceId)
    throw error
  }
}
