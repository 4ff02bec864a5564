import { randomUUID } from 'node:crypto'
import { type EndpointReply, type Session, signOutToken } from '@homecam/protocol'
import { isDiskFull } from '@homecam/protocol/disk'
import { unauthorized } from '../base/errors'
import { type Context, timestamp } from '../context'
import type { SessionRow } from '../database/tables'
import {
  ENDED_SESSION_MEMORY_MS,
  MAX_REVOKED_PER_MESSAGE,
  MAX_SESSIONS_PER_ACCOUNT,
  REFRESH_REPEAT_WINDOW_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '../limits'
import { forgetPushToken } from '../push/push'
import { describeUser } from './profile'
import { readAccessToken, readRefreshToken, signAccessToken, signRefreshToken } from './tokens'

/** Past the limit, the sign-in that was used longest ago ends. */
export async function startSession(context: Context, userId: string) {
  const session = await context.db
    .insertInto('sessions')
    .values({ id: randomUUID(), userId, generation: 0, rotatedAt: timestamp(context.running) })
    .returningAll()
    .executeTakeFirstOrThrow()
  const others = await openSessions(context)
    .where('userId', '=', userId)
    .where('id', '!=', session.id)
    .orderBy('rotatedAt', 'desc')
    .execute()
  for (const { id } of others.slice(MAX_SESSIONS_PER_ACCOUNT - 1)) await endSession(context, id)
  return grant(context, session)
}

export async function authenticateUser(context: Context, accessToken: string) {
  const sessionId = await readAccessToken(context, accessToken)
  if (!sessionId) throw unauthorized()
  return requireSession(context, sessionId)
}

/**
 * The newest token rotates. So does the one before it, whose reply may have been lost: within a
 * minute it gets the same token again, and later a new one that outdates the lost one. Any other
 * token of the sign-in means that two parties hold it, and ends it.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const token = readRefreshToken(context, refreshToken)
  if (!token) throw unauthorized()
  const session = await requireSession(context, token.sessionId)

  const isRepeat = token.generation === session.parentGeneration
  if (!isRepeat && token.generation !== session.generation) {
    await endSession(context, session.id)
    throw unauthorized()
  }
  if (isRepeat && session.rotatedAt > timestamp(context.running, -REFRESH_REPEAT_WINDOW_MS)) {
    return grant(context, session)
  }
  const rotated = await context.db
    .updateTable('sessions')
    .set({
      generation: session.generation + 1,
      parentGeneration: token.generation,
      rotatedAt: timestamp(context.running),
    })
    .where('id', '=', session.id)
    .where('generation', '=', session.generation)
    .returningAll()
    .executeTakeFirst()
    .catch((error: unknown) => {
      // The app must open, if only to make room. The token rotates next time.
      if (isDiskFull(error)) return session
      throw error
    })
  return rotated ? grant(context, rotated) : refreshSession(context, refreshToken)
}

export async function signOut(context: Context, refreshToken: string) {
  const token =
    readRefreshToken(context, refreshToken) ?? readRefreshToken(context, refreshToken, signOutToken)
  if (!token) throw unauthorized()
  await endSession(context, token.sessionId)
}

/** Unlike a refresh it changes nothing, and it tells a deleted account from an ended sign-in. */
export async function sessionStatus(
  context: Context,
  refreshToken: string
): Promise<EndpointReply<'signInStatus'>> {
  const token = readRefreshToken(context, refreshToken)
  if (!token) throw unauthorized()
  const session = await context.db
    .selectFrom('sessions')
    .select('endedAt')
    .where('id', '=', token.sessionId)
    .executeTakeFirst()
  if (!session) return { status: 'erased' }
  return { status: session.endedAt ? 'ended' : 'open' }
}

export async function endAllSessions(context: Context, userId: string) {
  const open = await openSessions(context).where('userId', '=', userId).execute()
  for (const { id } of open) await endSession(context, id)
}

/** For a device that may have been away when they ended. */
export async function recentlyEndedSessionIds({ db }: Context, userId: string) {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('endedAt', 'is not', null)
    .orderBy('endedAt', 'desc')
    .limit(MAX_REVOKED_PER_MESSAGE)
    .execute()
  return sessions.map(({ id }) => id)
}

export async function expireSessions(context: Context) {
  const idle = await openSessions(context)
    .where('rotatedAt', '<=', timestamp(context.running, -SESSION_IDLE_LIFETIME_MS))
    .execute()
  for (const { id } of idle) await endSession(context, id)
  if (idle.length > 0) context.log.info(`Ended ${idle.length} sign-ins that were no longer used`)
  await context.db
    .deleteFrom('sessions')
    .where('endedAt', '<=', timestamp(context.running, -ENDED_SESSION_MEMORY_MS))
    .execute()
}

async function endSession(context: Context, id: string) {
  const ended = await context.db.transaction().execute(async (db) => {
    const session = await db
      .updateTable('sessions')
      .set({ endedAt: timestamp(context.running) })
      .where('id', '=', id)
      .where('endedAt', 'is', null)
      .returning('userId')
      .executeTakeFirst()
    await forgetPushToken(db, id)
    return session
  })
  if (!ended) return
  await context.bus.publish('dismissed', id, null)
  await context.bus.publish('devices', ended.userId, { type: 'revoked', sessionIds: [id] })
}

function requireSession(context: Context, id: string) {
  return openSessions(context).where('id', '=', id).executeTakeFirstOrThrow(unauthorized)
}

function openSessions({ db }: Context) {
  return db.selectFrom('sessions').selectAll().where('endedAt', 'is', null)
}

async function grant(context: Context, session: SessionRow): Promise<Session> {
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow(unauthorized)
  return {
    accessToken: await signAccessToken(context, session.id),
    refreshToken: signRefreshToken(context, session.id, session.generation),
    user: describeUser(user),
  }
}
