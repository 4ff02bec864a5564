import { randomUUID } from 'node:crypto'
import { DAY_MS, type Delivery } from '@homecam/protocol'
import { announceChange } from '../base/bus'
import { type Context, inAccount, timestamp } from '../context'
import type { Tables } from '../database/tables'

export type MailKind = Tables['sentMails']['kind']

/** Past half of its codes, an account gets one this often, so a stranger cannot take the day's. */
const CODE_PACE_MS = DAY_MS / 12

/**
 * Each kind has a part of the day's mails that no other can use. An account may take `most` of what
 * the others have left of it. Anyone can ask for codes to an address, so there it is little.
 */
const PARTS: Record<MailKind, { share: number; most: number }> = {
  rings: { share: 0.25, most: 0.9 },
  alerts: { share: 0.55, most: 0.9 },
  codes: { share: 0.2, most: 0.25 },
}

/** Runs `send` unless the budget holds the mail back. A mail that fails is not counted. */
export async function sendWithinBudget(
  context: Context,
  { userId, kind }: { userId: string; kind: MailKind },
  send: (isLast: boolean) => Promise<void>
) {
  const { db, bus, mailer, log } = context
  if (!mailer.perDay) return send(false)
  const id = randomUUID()
  const left = await inAccount(context, userId, async (within) => {
    const left = await mailsLeft(within, userId, kind)
    const row = { id, userId, kind, sentAt: timestamp(context.elapsed) }
    if (left > 0) await within.db.insertInto('sentMails').values(row).execute()
    return left
  })
  if (left <= 0) return
  const wasFailing = mailer.failingFor.has(userId)
  try {
    await send(left === 1)
    mailer.failingFor.delete(userId)
    if (left === 1) log.warn(`--mail-per-day holds back the ${kind} of account ${userId}`)
  } catch (error) {
    mailer.failingFor.add(userId)
    await db.deleteFrom('sentMails').where('id', '=', id).execute()
    throw error
  } finally {
    const isNews = left === 1 || wasFailing !== mailer.failingFor.has(userId)
    if (isNews) await announceChange(bus, userId, 'delivery')
  }
  await db
    .deleteFrom('sentMails')
    .where('sentAt', '<=', timestamp(context.elapsed, -DAY_MS))
    .execute()
}

export async function mailHoldOf(context: Context, userId: string): Promise<Delivery['mailHold']> {
  if (!context.mailer.perDay) return null
  if (context.mailer.failingFor.has(userId)) return 'failing'
  for (const kind of Object.keys(PARTS) as MailKind[]) {
    if ((await mailsLeft(context, userId, kind)) <= 0) return kind
  }
  return null
}

async function mailsLeft(context: Context, userId: string, kind: MailKind) {
  const { db, mailer } = context
  const counts = await db
    .selectFrom('sentMails')
    .select(({ fn }) => ['userId', fn.countAll().as('count'), fn.max('sentAt').as('lastAt')])
    .where('kind', '=', kind)
    .where('sentAt', '>', timestamp(context.elapsed, -DAY_MS))
    .groupBy('userId')
    .execute()
  const { count = 0, lastAt = '' } = counts.find((row) => row.userId === userId) ?? {}
  const own = Number(count)
  const others = counts.reduce((sum, row) => sum + Number(row.count), -own)
  const user = await db
    .selectFrom('users')
    .select('createdAt')
    .where('id', '=', userId)
    .executeTakeFirst()
  if (!user) return 0
  const { share, most } = PARTS[kind]
  // Where sign-up is open, strangers have as many new accounts as they like.
  const reach = context.openSignUp && user.createdAt > timestamp(context, -DAY_MS) ? 0.5 : 1
  const allowed = Math.ceil((Math.floor(mailer.perDay! * share * reach) - others) * most)
  if (kind !== 'codes') return allowed - own
  const isDue = lastAt <= timestamp(context.elapsed, -CODE_PACE_MS)
  const unpaced = Math.floor(allowed / 2) + 1 - own
  return Math.min(allowed - own, Math.max(unpaced, Number(isDue)))
}
