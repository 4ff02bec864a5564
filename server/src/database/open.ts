import { migrate } from './migrate'
import { connectSqlite } from './sqlite'

/** An SQLite database alone, with no key and no files. */
export async function openDatabase(path: string) {
  const db = connectSqlite(path)
  await migrate(db)
  return db
}
