import type { PushToken } from '@homecam/protocol'
import { timestamp, type Context } from '../context'
import type { Database, SessionRow } from '../database/tables'
import { unauthorized } from '../refusal'

/** A sign-in has one token, which the next replaces. */
export async function savePushToken(context: Context, session: SessionRow, token: PushToken) {
  const latest = { ...token, updatedAt: timestamp(context) }
  await context.db.transaction().execute(async (db) => {
    await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', session.id)
      .where('endedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(unauthorized)
    await db
      .insertInto('pushTokens')
      .values({ ...latest, sessionId: session.id, userId: session.userId })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(latest))
      .execute()
  })
}

export async function forgetPushToken(transaction: Database, sessionId: string) {
  await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute()
}
