import { setImmediate } from 'node:timers/promises'
import type { Context } from '../context'

/**
 * Runs `work` in a transaction, after every earlier one of that account. Whatever reads and then
 * writes belongs in one, since PostgreSQL runs transactions side by side.
 */
export async function inAccount<Result>(
  context: Context,
  userId: string,
  work: (within: Context) => Promise<Result>
) {
  // SQLite never waits, so a loop over many transactions would let no request in between.
  await setImmediate()
  return context.db.transaction().execute(async (db) => {
    await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute()
    return work({ ...context, db })
  })
}
