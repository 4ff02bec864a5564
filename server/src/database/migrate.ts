import { DEFAULT_MIGRATION_TABLE, type Kysely, type Migration, Migrator, sql } from 'kysely'
import * as accountsAndDevices from './migrations/001-accounts-and-devices'
import * as codesSettingsAndAlerts from './migrations/002-codes-settings-and-alerts'
import * as ringsAndPushTokens from './migrations/003-rings-and-push-tokens'
import * as clips from './migrations/004-clips'
import * as alertDelivery from './migrations/005-alert-delivery'
import * as installation from './migrations/006-installation'
import * as clocksQuotaAndFarewells from './migrations/007-clocks-quota-and-farewells'
import type { Database } from './tables'

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-devices': accountsAndDevices,
  '002-codes-settings-and-alerts': codesSettingsAndAlerts,
  '003-rings-and-push-tokens': ringsAndPushTokens,
  '004-clips': clips,
  '005-alert-delivery': alertDelivery,
  '006-installation': installation,
  '007-clocks-quota-and-farewells': clocksQuotaAndFarewells,
}

/** A schema goes by the name of the migration that made it. */
export const SCHEMAS = Object.keys(MIGRATIONS)
export const LATEST_SCHEMA = SCHEMAS.at(-1)!

export type MigrationStep = (schema: string, transaction: Database) => Promise<void>

/** All pending migrations share one transaction, and so does `afterEach`. */
export async function migrate(db: Database, afterEach?: MigrationStep) {
  // The migrator takes the write lock, for which a backup would have to wait on a busy server.
  if ((await schemaOf(db)) === LATEST_SCHEMA) return
  const { error } = await migratorOf(db, afterEach).migrateToLatest()
  if (error) throw error
}

export async function hasSchema(db: Database) {
  return (await migratorOf(db).getMigrations()).some(({ executedAt }) => executedAt)
}

async function schemaOf(db: Database) {
  if (!(await hasSchema(db))) return undefined
  const { rows } = await sql<{ name: string }>`
    select max(name) as name from ${sql.table(DEFAULT_MIGRATION_TABLE)}
  `.execute(db)
  return rows[0]?.name
}

function migratorOf(db: Database, afterEach?: MigrationStep) {
  const migrations = Object.entries(MIGRATIONS).map(([schema, migration]) => {
    async function up(transaction: Kysely<never>) {
      await migration.up(transaction)
      await afterEach?.(schema, transaction as unknown as Database)
    }
    return [schema, { up }] as const
  })
  const getMigrations = async () => Object.fromEntries(migrations)
  return new Migrator({ db, provider: { getMigrations } })
}
