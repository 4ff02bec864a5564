import type { accountRemovalSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { forgetCode } from '../accounts/mail-codes'
import { isPasswordOf } from '../accounts/passwords'
import { endAllSessions } from '../accounts/sessions'
import { requireUser } from '../accounts/users'
import { deleteAlertsOf } from '../alerts/changes'
import { Refusal } from '../base/errors'
import { tidyUp } from '../clips/discarded-files'
import { type Context, inAccount } from '../context'
import { leaveTombstones } from '../devices/tombstones'
import { eraseDevices } from './device'

export async function deleteAccount(
  context: Context,
  userId: string,
  { password, erase = false }: z.infer<typeof accountRemovalSchema>
) {
  const user = await requireUser(context, userId)
  if (!(await isPasswordOf(user, password))) {
    throw new Refusal(403, 'wrong_password', 'Wrong password', 'password')
  }
  await endAllSessions(context, userId)
  await forgetCode(context, user.email)
  await context.mailer.forget(user.email)
  await deleteAlertsOf(context, userId)
  const { devices, clips } = await inAccount(context, userId, async ({ db }) => {
    const owned = await db
      .selectFrom('devices')
      .select('id')
      .where('ownerId', '=', userId)
      .execute()
    await leaveTombstones(db, owned, erase)
    const clips = await eraseDevices(db, owned)
    await db.deleteFrom('users').where('id', '=', userId).execute()
    return { devices: owned, clips }
  })
  context.log.info(`Deleted an account with its ${clips} cloud clips, as its owner asked`)
  for (const { id } of devices) await context.bus.publish('dismissed', id, null)
  await tidyUp(context)
}
