import type { Push, PushToken } from '@homecam/protocol'
import { unauthorized } from '../base/errors'
import { type Context, timestamp } from '../context'
import type { Database, SessionRow } from '../database/tables'

/** The one way by which an alert, or a change of a ring, reaches its owner. */
export async function push(context: Context, ownerId: string, news: Push) {
  await context.bus.publish('apps', ownerId, news)
  if (news.type === 'alert') await context.forwarder.forward(context, ownerId, news.alert)
}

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
