import { HOUR_MS } from '@homecam/protocol'
import { type Context, inAccount, timestamp } from '../context'
import type { ClipRow, Database } from '../database/tables'
import { holdersIn } from '../devices/cloud-plan'
import { discardClips } from './deletion'

const LOG_INTERVAL_MS = HOUR_MS

type Candidate = NonNullable<Awaited<ReturnType<typeof firstToGoOf>>>

/** Resolves to the bytes that the device then holds. Call it within `inAccount`, after `savePlan`. */
export async function addWithinQuota(context: Context, clip: ClipRow, lackingOnDisk: number) {
  const { db } = context
  await makeRoomFor(context, clip, lackingOnDisk)
  const hasRing = clip.eventType === 'doorbell_ring' ? 1 : 0
  await db
    .insertInto('clips')
    .values({ ...clip, hasRing, storedAt: timestamp(context.running) })
    .execute()
  const { usedBytes } = await db
    .updateTable('cloudPlans')
    .set((eb) => ({ usedBytes: eb('usedBytes', '+', clip.bytes) }))
    .where('deviceId', '=', clip.deviceId)
    .returning('usedBytes')
    .executeTakeFirstOrThrow()
  return usedBytes
}

/** A full quota drops a clip at each upload, so a device gets a line an hour at most. */
export async function logDroppedClips(context: Context) {
  const due = await context.db
    .selectFrom('cloudPlans')
    .innerJoin('devices', 'devices.id', 'cloudPlans.deviceId')
    .select(['deviceId', 'ownerId'])
    .select(['unloggedClips as clips', 'unloggedBytes as bytes'])
    .where('unloggedClips', '>', 0)
    .where(({ eb, or }) =>
      or([
        eb('dropsLoggedAt', 'is', null),
        eb('dropsLoggedAt', '<=', timestamp(context.running, -LOG_INTERVAL_MS)),
      ])
    )
    .execute()
  for (const { ownerId, deviceId, clips, bytes } of due) {
    const { numUpdatedRows } = await inAccount(context, ownerId, ({ db }) =>
      db
        .updateTable('cloudPlans')
        .set((eb) => ({
          unloggedClips: eb('unloggedClips', '-', clips),
          unloggedBytes: eb('unloggedBytes', '-', bytes),
          dropsLoggedAt: timestamp(context.running),
        }))
        .where('deviceId', '=', deviceId)
        .where('unloggedClips', '>=', clips)
        .executeTakeFirstOrThrow()
    )
    const wasLoggedMeanwhile = numUpdatedRows === 0n
    if (wasLoggedMeanwhile) continue
    const what = `${clips} cloud clips (${(bytes / 1e6).toFixed(1)} MB) of device ${deviceId}`
    context.log.info(`Deleted ${what}: new ones needed the room`)
  }
}

/**
 * An account that fitted its quota still does afterwards. A quota that has shrunk, or a disk that
 * something else fills, is no reason to delete: new clips then take the place of as many old
 * bytes. Clips differ in size, so what is left of that balance is carried to the next upload.
 */
async function makeRoomFor(context: Context, added: ClipRow, lackingOnDisk: number) {
  const { db, cloudQuotaBytes } = context
  const { clipBalanceBytes } = await db
    .selectFrom('users')
    .select('clipBalanceBytes')
    .where('id', '=', added.ownerId)
    .executeTakeFirstOrThrow()
  const holders = await holdersIn(db, added.ownerId).execute()
  const used = holders.reduce((sum, { usedBytes }) => sum + usedBytes, 0)
  const fitted = used <= cloudQuotaBytes
  const overQuota = used + added.bytes - cloudQuotaBytes
  const allowed = clipBalanceBytes + added.bytes
  const needed = Math.max(overQuota, lackingOnDisk)

  let freed = 0
  while (freed < needed) {
    const clip = await nextToGo(db, added)
    if (!clip) break
    const isForQuota = freed < overQuota && (fitted || freed + clip.bytes <= allowed)
    const isForDisk = freed < Math.min(lackingOnDisk, allowed)
    if (!isForQuota && !isForDisk) break
    await drop(db, clip)
    freed += clip.bytes
  }

  const balance = freed < needed ? allowed - freed : 0
  if (balance === clipBalanceBytes) return
  await db
    .updateTable('users')
    .set({ clipBalanceBytes: balance })
    .where('id', '=', added.ownerId)
    .execute()
}

/** The device that holds the most gives way, unless a single ring is all that it has left. */
async function nextToGo(db: Database, added: ClipRow) {
  const offers = []
  for (const { deviceId, usedBytes } of await holdersIn(db, added.ownerId).execute()) {
    const clip = await firstToGoOf(db, deviceId)
    if (!clip) continue
    const holds = usedBytes + (deviceId === added.deviceId ? added.bytes : 0)
    offers.push({ clip, holds, isLastRing: clip.bytes === usedBytes ? clip.hasRing : 0 })
  }
  offers.sort(
    (a, b) =>
      a.isLastRing - b.isLastRing ||
      b.holds - a.holds ||
      a.clip.hasRing - b.clip.hasRing ||
      a.clip.storedAt.localeCompare(b.clip.storedAt)
  )
  return offers[0]?.clip
}

/** A ring's alert may arrive before or after its clip, so it is looked for when the clip is due. */
async function firstToGoOf(db: Database, deviceId: string) {
  for (;;) {
    const clip = await db
      .selectFrom('clips')
      .select(['id', 'deviceId', 'startAt', 'endAt', 'storedAt', 'bytes', 'hasRing'])
      .where('deviceId', '=', deviceId)
      .orderBy('hasRing')
      .orderBy('storedAt')
      .orderBy('endAt')
      .limit(1)
      .executeTakeFirst()
    if (!clip || clip.hasRing) return clip
    const ring = await db
      .selectFrom('alerts')
      .select('id')
      .where('deviceId', '=', deviceId)
      .where('type', 'in', ['doorbell_ring', 'missed_call'])
      .where('occurredAt', '>=', clip.startAt)
      .where('occurredAt', '<', clip.endAt)
      .limit(1)
      .executeTakeFirst()
    if (!ring) return clip
    await db.updateTable('clips').set({ hasRing: 1 }).where('id', '=', clip.id).execute()
  }
}

async function drop(db: Database, { id, deviceId, storedAt, bytes }: Candidate) {
  await discardClips(db, (eb) => eb('id', '=', id))
  await db
    .updateTable('cloudPlans')
    .set((eb) => ({
      droppedUntil: eb
        .case()
        .when('droppedUntil', '>', storedAt)
        .then(eb.ref('droppedUntil'))
        .else(storedAt)
        .end(),
      unloggedClips: eb('unloggedClips', '+', 1),
      unloggedBytes: eb('unloggedBytes', '+', bytes),
    }))
    .where('deviceId', '=', deviceId)
    .execute()
}
