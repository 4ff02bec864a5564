import { type profileEditSchema, userSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { announceChange } from '../base/bus'
import { unauthorized } from '../base/errors'
import type { Context } from '../context'
import type { UserRow } from '../database/tables'
import { readableAddress } from './address'

export async function editProfile(
  { db, bus }: Context,
  id: string,
  edit: z.infer<typeof profileEditSchema>
) {
  const user = await db
    .updateTable('users')
    .set(({ ref }) => ({ ...edit, createdAt: ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(unauthorized)
  await announceChange(bus, id, 'account')
  return describeUser(user)
}

export function describeUser(user: UserRow) {
  return userSchema.parse({ ...user, email: readableAddress(user.email) })
}
