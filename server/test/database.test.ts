import { join } from 'node:path'
import { Kysely, Migrator, sql, SqliteDialect } from 'kysely'
import Sqlite from 'libsql'
import { expect, test } from 'vitest'
import * as first from '../src/database/migrations/001-accounts-and-devices'
import { openDatabase } from '../src/database/open'
import { newFolder } from './support/stage'

test('devices of the first schema open whole', async () => {
  const path = join(newFolder(), 'old.db')
  const old = new Kysely({ dialect: new SqliteDialect({ database: new Sqlite(path) }) })
  const provider = { getMigrations: async () => ({ '001-accounts-and-devices': first }) }
  await new Migrator({ db: old, provider }).migrateToLatest()
  await sql`insert into users values ('u', 'a@example.com', '', '', 'en', '')`.execute(old)
  for (const status of ['online', 'removed']) {
    await sql`
      insert into devices (id, ownerId, type, name, timeZone, status, lastSeenAt, firmware,
        cardState, channels, streamRoomId, createdAt)
      values (${status}, 'u', 'camera', 'Porch', 'UTC', ${status}, '2026', '', 'none', '[]', ${status}, '')
    `.execute(old)
  }
  await old.destroy()

  const db = await openDatabase(path)
  const { running } = await db.selectFrom('clocks').selectAll().executeTakeFirstOrThrow()
  expect(await db.selectFrom('devices').selectAll().orderBy('id').execute()).toMatchObject([
    { name: 'Porch', settings: null, unreadAlerts: 0, removedAt: null },
    { removedAt: running },
  ])
  await db.destroy()
})
