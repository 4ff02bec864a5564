import { randomInt } from 'node:crypto'
import { codeSchema } from '@homecam/protocol'
import { digest } from '../base/crypto'
import { Refusal } from '../base/errors'
import { type Context, timestamp } from '../context'
import { INVITATION_LIFETIME_MS } from '../limits'

const UNAMBIGUOUS_CHARACTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

type InvitationContext = Pick<Context, 'db' | 'elapsed'>

export async function createInvitation(context: InvitationContext) {
  const code = Array.from({ length: 3 }, randomGroup).join('-')
  await context.db
    .insertInto('invitations')
    .values({
      codeHash: digest(codeSchema.parse(code)),
      expiresAt: timestamp(context.elapsed, INVITATION_LIFETIME_MS),
    })
    .execute()
  return code
}

export async function spendInvitation(context: InvitationContext, code: string | undefined) {
  if (!code) {
    const message = 'This server needs an invitation code. "homecam invite" prints one.'
    throw new Refusal(403, 'invitation_required', message, 'invitation')
  }
  const { numDeletedRows } = await context.db
    .deleteFrom('invitations')
    .where('codeHash', '=', digest(code))
    .where('expiresAt', '>', timestamp(context.elapsed))
    .executeTakeFirstOrThrow()
  if (numDeletedRows > 0) return
  const message = 'This invitation code is wrong, used or expired'
  throw new Refusal(403, 'invitation_invalid', message, 'invitation')
}

export async function expireInvitations({ db, elapsed }: InvitationContext) {
  await db.deleteFrom('invitations').where('expiresAt', '<=', timestamp(elapsed)).execute()
}

function randomGroup() {
  const pick = () => UNAMBIGUOUS_CHARACTERS[randomInt(UNAMBIGUOUS_CHARACTERS.length)]
  return Array.from({ length: 4 }, pick).join('')
}
