import { randomUUID } from 'node:crypto'
import type { signInSchema, signUpSchema } from '@homecam/protocol'
import { hash, verify } from '@node-rs/argon2'
import type { z } from 'zod'
import { timestamp, type Context } from '../context'
import { Refusal } from '../refusal'
import { spendInvitation } from './invitations'
import { startSession } from './sessions'

export async function signUp(context: Context, form: z.infer<typeof signUpSchema>) {
  const user = {
    id: randomUUID(),
    email: form.email,
    passwordHash: await hash(canonical(form.password)),
    displayName: form.displayName || form.email.split('@')[0]!,
    locale: 'en',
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
  const password = canonical(form.password)
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', form.email)
    .executeTakeFirst()
  if (user && (await verify(user.passwordHash, password))) return startSession(context, user.id)
  // An unknown address takes as long to refuse as a wrong password.
  if (!user) await hash(password)
  throw new Refusal(401, 'wrong_credentials', 'Wrong e-mail or password', 'password')
}

export async function hasUsers({ db }: Context) {
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined
}

/** Keyboards differ in how they encode an accented letter. */
function canonical(password: string) {
  return password.normalize('NFKC')
}

function emailTaken() {
  return new Refusal(409, 'email_taken', 'This e-mail address already has an account', 'email')
}
