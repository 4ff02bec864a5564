import { type ColumnDefinitionBuilder as Column, type Kysely, sql } from 'kysely'
import { createIndexes, key, required, unique } from './columns'

const counter = (column: Column) => column.notNull().defaultTo(0)

export async function up(db: Kysely<unknown>) {
  await startClocks(db)
  await countClips(db)

  const devices = db.schema.alterTable('devices')
  await devices.addColumn('cardOldestAt', 'text').execute()
  await devices.addColumn('cardCrowded', 'integer').execute()

  await db.schema
    .createTable('farewells')
    .addColumn('secretHash', 'text', key)
    .addColumn('deviceId', 'text', unique)
    .addColumn('erasure', 'text', required)
    .execute()

  await db.schema
    .createTable('sentMails')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('kind', 'text', required)
    .addColumn('sentAt', 'text', required)
    .execute()

  await createIndexes(db.schema, [
    ['alerts', ['storedAt']],
    ['clips', ['storedAt']],
    ['clips', ['deviceId', 'hasRing', 'storedAt', 'endAt']],
    ['clips', ['deviceId', 'startAt']],
    ['cloudPlans', ['unloggedClips']],
    ['sentMails', ['sentAt']],
  ])
}

/** Either the stored times or today's may come from a wrong clock, so every period starts anew. */
async function startClocks(db: Kysely<unknown>) {
  const now = await latestTime(db)
  await db.schema
    .createTable('clocks')
    .addColumn('wall', 'text', key)
    .addColumn('running', 'text', required)
    .addColumn('elapsed', 'text', required)
    .addColumn('steppedAt', 'text')
    .addColumn('earlierLeadMs', 'double precision', counter)
    .execute()
  await db.schema.alterTable('alerts').addColumn('storedAt', 'text').execute()
  await db.schema
    .alterTable('clips')
    .addColumn('storedAt', 'text', (column) => column.notNull().defaultTo(now))
    .execute()
  for (const statement of [
    sql`insert into clocks (wall, running, elapsed) values (${now}, ${now}, ${now})`,
    sql`update "cloudPlans" set "purgeDueAt" = ${now}`,
    sql`update sessions set "rotatedAt" = ${now}`,
    sql`update sessions set "endedAt" = ${now} where "endedAt" is not null`,
    sql`update devices set "removedAt" = ${now} where "removedAt" is not null`,
  ]) {
    await statement.execute(db)
  }
}

/** Begun behind what is stored, as after a boot in 1970, the clocks would revive expired secrets. */
async function latestTime(db: Kysely<unknown>) {
  const { rows } = await sql<{ at: string | null }>`
    select max("rotatedAt") as at from sessions
    union select max("lastSeenAt") from devices
  `.execute(db)
  const latest = Math.max(Date.now(), ...rows.map(({ at }) => Date.parse(at ?? '') || 0))
  return new Date(new Date(latest).setMilliseconds(0)).toISOString()
}

/** Sums of bytes are floats, since PostgreSQL's driver gives a bigint as text. */
async function countClips(db: Kysely<unknown>) {
  const plans = db.schema.alterTable('cloudPlans')
  await plans.addColumn('usedBytes', 'double precision', counter).execute()
  await plans.addColumn('unloggedClips', 'integer', counter).execute()
  await plans.addColumn('unloggedBytes', 'double precision', counter).execute()
  await plans.addColumn('dropsLoggedAt', 'text').execute()
  await db.schema.alterTable('clips').addColumn('hasRing', 'integer', counter).execute()
  await db.schema.alterTable('users').addColumn('clipBalanceBytes', 'integer', counter).execute()
  await sql`update clips set "hasRing" = 1 where "eventType" = 'doorbell_ring'`.execute(db)
  await sql`
    update "cloudPlans" set "usedBytes" =
      (select coalesce(sum(bytes), 0) from clips where clips."deviceId" = "cloudPlans"."deviceId")
  `.execute(db)
}
