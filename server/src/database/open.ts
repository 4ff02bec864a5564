import { UserError } from '@homecam/protocol'
import { Kysely, Migrator, SqliteAdapter, SqliteDialect } from 'kysely'
import Sqlite from 'libsql'
import * as accountsAndDevices from './migrations/001-accounts-and-devices'
import * as codesSettingsAndAlerts from './migrations/002-codes-settings-and-alerts'
import * as ringsAndPushTokens from './migrations/003-rings-and-push-tokens'
import * as clips from './migrations/004-clips'
import * as alertDelivery from './migrations/005-alert-delivery'
import type { Database } from './tables'

const MIGRATIONS = {
  '001-accounts-and-devices': accountsAndDevices,
  '002-codes-settings-and-alerts': codesSettingsAndAlerts,
  '003-rings-and-push-tokens': ringsAndPushTokens,
  '004-clips': clips,
  '005-alert-delivery': alertDelivery,
}

export async function openDatabase(path: string): Promise<Database> {
  const db: Database = new Kysely({ dialect: new Dialect({ database: async () => connect(path) }) })
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (!error) return db
  await db.destroy()
  throw new UserError(`Cannot open the database ${path}: ${(error as Error).message}`)
}

function connect(path: string) {
  const sqlite = new Sqlite(path)
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `)
  return sqlite
}

/** Kysely would migrate SQLite outside a transaction, and a crash would leave half a schema. */
class Dialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter()
  }
}

class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true
  }
}
