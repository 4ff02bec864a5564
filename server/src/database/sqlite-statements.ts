import type { SqliteDatabase, SqliteStatement } from 'kysely'
import type Sqlite from 'libsql'
import { UNFLUSHED_MARK } from './unflushed'

const MAX_KEPT_STATEMENTS = 300

/** Preparing a statement costs more than running it, and its memory is freed only much later. */
export function keepingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>()
  return {
    get inTransaction() {
      return sqlite.inTransaction
    },
    close: () => sqlite.close(),
    prepare(sql) {
      if (kept.size > MAX_KEPT_STATEMENTS) kept.clear()
      if (!kept.has(sql)) kept.set(sql, prepare(sqlite, sql))
      return kept.get(sql)!
    },
  }
}

function prepare(sqlite: Sqlite.Database, sql: string): SqliteStatement {
  const statement = sqlite.prepare(sql)
  const commit = <Result>(step: () => Result) =>
    sql.endsWith(UNFLUSHED_MARK) ? withoutFlush(sqlite, step) : step()
  return {
    reader: statement.reader,
    all: (parameters) => commit(() => statement.all(parameters)),
    run: (parameters) => commit(() => statement.run(parameters)),
    iterate: (parameters) => statement.iterate(parameters),
  }
}

function withoutFlush<Result>(sqlite: Sqlite.Database, step: () => Result) {
  sqlite.exec('pragma synchronous = normal')
  try {
    return step()
  } finally {
    sqlite.exec('pragma synchronous = full')
  }
}
