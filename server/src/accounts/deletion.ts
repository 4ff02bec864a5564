import type { accountRemovalSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { deleteAlertsOf } from '../alerts/changes'
import { tidyUp } from '../blobs/discarded'
import type { Context } from '../context'
import { inAccount } from '../database/in-account'
import { noteFarewells } from '../devices/farewells'
import { eraseDevices } from '../devices/removal'
import { Refusal } from '../refusal'
import { forgetCode } from './mail-codes'
import { isPasswordOf } from './passwords'
import { endAllSessions } from './sessions'
import { requireUser } from './users'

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
    await noteFarewells(db, owned, erase)
    const clips = await eraseDevices(db, owned)
    await db.deleteFrom('users').where('id', '=', userId).execute()
    return { devices: owned, clips }
  })
  context.log.info(`Deleted an account with its ${clips} cloud clips, as its owner asked`)
  for (const { id } of devices) await context.bus.publish('dismissed', id, null)
  await tidyUp(context)
}
