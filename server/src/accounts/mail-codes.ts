import { randomInt, randomUUID } from 'node:crypto'
import {
  type codeRequestSchema,
  type codeVerifySchema,
  MAIL_CODE_LENGTH,
  MAIL_CODE_LIFETIME_MS,
  type resetSchema,
} from '@homecam/protocol'
import type { ExpressionBuilder } from 'kysely'
import type { z } from 'zod'
import { keyedDigest } from '../base/crypto'
import { Refusal } from '../base/errors'
import { type Context, timestamp } from '../context'
import type { Tables } from '../database/tables'
import { MAX_CODE_TRIES } from '../limits'
import { sendWithinBudget } from '../push/mail-budget'
import { codeMail } from './code-mail'
import { hashPassword } from './passwords'
import { endAllSessions, startSession } from './sessions'
import { findUser } from './users'

type CodeForm = z.infer<typeof codeVerifySchema>

/**
 * An address without an account gets a code too, which is never sent, and no reply waits for a
 * code. So neither this nor a later try takes a time that tells the two apart.
 */
export async function requestCode(
  context: Context,
  { email, locale }: z.infer<typeof codeRequestSchema>
) {
  const code = String(randomInt(10 ** MAIL_CODE_LENGTH)).padStart(MAIL_CODE_LENGTH, '0')
  const fresh = {
    codeHash: codeHash(context, { email, code }),
    triesLeft: MAX_CODE_TRIES,
    expiresAt: timestamp(context.elapsed, MAIL_CODE_LIFETIME_MS),
  }
  async function keep() {
    await context.db
      .insertInto('mailCodes')
      .values({ emailHash: emailHash(context, email), ...fresh })
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
      .execute()
  }
  const user = await findUser(context, email)
  async function issue() {
    if (!user) return keep()
    // A code that is held back must not replace the last one that was mailed.
    await sendWithinBudget(context, { userId: user.id, kind: 'codes' }, async () => {
      await keep()
      await context.mailer.send(codeMail(user, code, locale))
    })
  }
  setImmediate(() => {
    issue().catch((error: Error) => context.log.error(`Could not send a mail: ${error.message}`))
  })
}

export async function signInWithCode(context: Context, form: CodeForm) {
  return startSession(context, (await spendCode(context, form)).id)
}

export async function resetPassword(context: Context, form: z.infer<typeof resetSchema>) {
  const { id } = await spendCode(context, form)
  const passwordHash = await hashPassword(form.password)
  await context.db.updateTable('users').set({ passwordHash }).where('id', '=', id).execute()
  await endAllSessions(context, id)
  return startSession(context, id)
}

export async function forgetCode(context: Context, email: string) {
  await context.db
    .deleteFrom('mailCodes')
    .where('emailHash', '=', emailHash(context, email))
    .execute()
}

export async function expireCodes(context: Context) {
  await context.db
    .deleteFrom('mailCodes')
    .where('expiresAt', '<=', timestamp(context.elapsed))
    .execute()
}

/**
 * One statement counts the try and spends a right code, so racing requests gain nothing. Spending
 * binds the code to the request's `repeatKey`, or without one to a key that nobody has.
 */
async function spendCode(context: Context, { repeatKey = randomUUID(), ...form }: CodeForm) {
  const spent = codeHash(context, form, repeatKey)
  const isRight = (row: ExpressionBuilder<Tables, 'mailCodes'>) =>
    row('codeHash', 'in', [codeHash(context, form), spent])
  const tried = await context.db
    .updateTable('mailCodes')
    .set((row) => ({
      codeHash: row.case().when(isRight(row)).then(spent).else(row.ref('codeHash')).end(),
      triesLeft: row
        .case()
        .when(isRight(row))
        .then(row.ref('triesLeft'))
        .else(row('triesLeft', '-', 1))
        .end(),
    }))
    .where('emailHash', '=', emailHash(context, form.email))
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', timestamp(context.elapsed))
    .returning('codeHash')
    .executeTakeFirst()
  const user = tried?.codeHash === spent && (await findUser(context, form.email))
  if (user) return user
  throw new Refusal(403, 'code_invalid', 'This code is wrong, used or expired', 'code')
}

function emailHash({ keys }: Context, email: string) {
  return keyedDigest(keys.mailCodes, email)
}

function codeHash({ keys }: Context, { email, code }: CodeForm, ...more: string[]) {
  return keyedDigest(keys.mailCodes, email, code, ...more)
}
