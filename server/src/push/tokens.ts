import type { PushToken } from '@homecam/protocol'
import { timestamp, type Context } from '../context'
import type { SessionRow } from '../database/tables'

/** A sign-in has one token, which the next replaces. */
export async function savePushToken(context: Context, session: SessionRow, token: PushToken) {
  const latest = { ...token, updatedAt: timestamp(context) }
  await context.db
    .insertInto('pushTokens')
    .values({ ...latest, sessionId: session.id, userId: session.userId })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(latest))
    .execute()
}

export async function forgetPushToken({ db }: Context, sessionId: string) {
  await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute()
}
