import { randomBytes } from 'node:crypto'
import type { Delivery, deliveryEditSchema } from '@homecam/protocol'
import type { InferResult } from 'kysely'
import type { z } from 'zod'
import { announceChange } from '../base/bus'
import { Refusal, unauthorized } from '../base/errors'
import type { Context } from '../context'
import { mailHoldOf } from './mail-budget'

export async function describeDelivery(context: Context, userId: string): Promise<Delivery> {
  const { sendsMail, ntfyServer } = context.forwarder
  const recipient = await recipients(context, userId).executeTakeFirstOrThrow(unauthorized)
  const ntfyTopic = ntfyServer && recipient.ntfyTopic
  const mailHold = await mailHoldOf(context, userId)
  return {
    email: !!recipient.byEmail,
    ntfy: !!ntfyTopic,
    sendsMail,
    mailHold,
    ntfyServer,
    ntfyTopic,
  }
}

/** Switching ntfy off forgets the topic, so whoever knew it hears no more. */
export async function editDelivery(
  context: Context,
  userId: string,
  { email, ntfy }: z.infer<typeof deliveryEditSchema>
) {
  if (ntfy && !context.forwarder.ntfyServer) {
    throw new Refusal(400, 'invalid_input', 'This server has no ntfy server set', 'ntfy')
  }
  const byEmail = email ? 1 : 0
  const ntfyTopic = ntfy ? `homecam-${randomBytes(16).toString('hex')}` : null
  await context.db
    .insertInto('alertDeliveries')
    .values({ userId, byEmail, ntfyTopic })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet(({ fn, val }) => ({
        userId,
        ...(email !== undefined && { byEmail }),
        ...(ntfy === true && {
          ntfyTopic: fn.coalesce('alertDeliveries.ntfyTopic', val(ntfyTopic)),
        }),
        ...(ntfy === false && { ntfyTopic }),
      }))
    )
    .execute()
  await announceChange(context.bus, userId, 'delivery')
  return describeDelivery(context, userId)
}

export type Recipient = InferResult<ReturnType<typeof recipients>>[number]

export function recipients({ db }: Context, userId: string) {
  return db
    .selectFrom('users')
    .leftJoin('alertDeliveries', 'alertDeliveries.userId', 'users.id')
    .select(['users.id', 'email', 'locale', 'byEmail', 'ntfyTopic'])
    .where('users.id', '=', userId)
}
