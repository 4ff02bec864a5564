import { join } from 'node:path'
import { Kysely, Migrator, sql, SqliteDialect } from 'kysely'
import Sqlite from 'libsql'
import { expect, onTestFinished, test, vi } from 'vitest'
import { spendInvitation } from '../../src/accounts/invitations'
import { digest } from '../../src/base/crypto'
import { openClocks } from '../../src/clocks'
import * as first from '../../src/database/migrations/001-accounts-and-devices'
import { openDatabase } from '../../src/database/open'
import { newFolder } from '../support/stage'

async function pathOfFirstSchema(fill = async (_old) => {}) {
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
  await fill(old)
  await old.destroy()
  return path
}

test('devices of the first schema open whole', async () => {
  const db = await openDatabase(await pathOfFirstSchema())
  const { running } = await db.selectFrom('clocks').selectAll().executeTakeFirstOrThrow()
  expect(await db.selectFrom('devices').selectAll().orderBy('id').execute()).toMatchObject([
    { name: 'Porch', settings: null, unreadAlerts: 0, removedAt: null },
    { removedAt: running },
  ])
  await db.destroy()
})

test('an upgrade with the clock in 1970 revives no expired invitation', async () => {
  const expired = { codeHash: digest('CODE'), expiresAt: '2025-06-01T00:00:00.000Z' }
  const path = await pathOfFirstSchema((old) =>
    old.insertInto('invitations').values(expired).execute()
  )
  const behind = vi.spyOn(Date, 'now').mockReturnValue(60_000)
  onTestFinished(() => behind.mockRestore())
  const db = await openDatabase(path)
  onTestFinished(() => db.destroy())
  const { elapsed } = await openClocks(db)
  expect(new Date(elapsed.now()).getUTCFullYear()).toBe(2026)
  await expect(spendInvitation({ db, elapsed }, 'CODE')).rejects.toThrow('expired')
})
