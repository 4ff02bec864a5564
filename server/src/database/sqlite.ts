import { existsSync } from 'node:fs'
import { appendFile } from 'node:fs/promises'
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely'
import Sqlite from 'libsql'
import { keepingStatements } from './sqlite-statements'
import type { Database } from './tables'

export const IN_MEMORY = ':memory:'

/** The first query opens the file, or makes it. */
export function connectSqlite(path: string): Database {
  return new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createDriver: () => new Driver({ database: () => connect(path) }),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  })
}

async function connect(path: string) {
  // SQLite would make it readable by all. Its journal files copy this mode.
  if (path !== IN_MEMORY && !existsSync(path)) await appendFile(path, '', { mode: 0o600 })
  const sqlite = new Sqlite(path)
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma cache_size = -32000;
  `)
  return keepingStatements(sqlite)
}

/** Kysely would migrate SQLite outside a transaction, and a crash would leave half a schema. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true
  }
}

/** A transaction that began as a reader cannot write once another process, such as `invite`, has. */
class Driver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'
    await connection.executeQuery(CompiledQuery.raw(begin))
  }
}

/** SQLite has no row locks, and needs none: a transaction locks the whole database. */
class Compiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node)
  }
}
