import { randomUUID } from 'node:crypto'
import type { signInSchema, signUpSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { Refusal, unauthorized } from '../base/errors'
import { type Context, timestamp } from '../context'
import { spendInvitation } from './invitations'
import { hashPassword, isPasswordOf } from './passwords'
import { signOut, startSession } from './sessions'

export async function signUp(context: Context, form: z.infer<typeof signUpSchema>) {
  const user = {
    id: randomUUID(),
    email: form.email,
    passwordHash: await hashPassword(form.password),
    displayName: form.displayName || form.email.split('@')[0]!,
    locale: form.locale ?? '',
    createdAt: timestamp(context),
  }
  await context.db.transaction().execute(async (db) => {
    if (!context.openSignUp) await spendInvitation({ ...context, db }, form.invitation)
    await db
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(emailTaken)
  })
  return startSession(context, user.id)
}

export async function signIn(context: Context, form: z.infer<typeof signInSchema>) {
  const user = await findUser(context, form.email)
  const isCurrent = async () =>
    (await findUser(context, form.email))?.passwordHash === user?.passwordHash
  if (user && (await isPasswordOf(user, form.password)) && (await isCurrent())) {
    const session = await startSession(context, user.id)
    // A reset that came in between has missed this sign-in.
    if (await isCurrent()) return session
    await signOut(context, session.refreshToken)
  }
  // An unknown address takes as long to refuse as a wrong password.
  if (!user) await hashPassword(form.password)
  throw new Refusal(401, 'wrong_credentials', 'Wrong e-mail or password', 'password')
}

export async function hasUsers({ db }: Pick<Context, 'db'>) {
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined
}

export function findUser({ db }: Context, email: string) {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst()
}

export function requireUser({ db }: Context, id: string) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unauthorized)
}

function emailTaken() {
  return new Refusal(409, 'email_taken', 'This e-mail address already has an account', 'email')
}
