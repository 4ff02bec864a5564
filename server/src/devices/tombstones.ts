import type { Erasures, Standing, standingRequestSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { digest } from '../base/crypto'
import type { Context } from '../context'
import type { Database } from '../database/tables'
import { existingDevices } from './devices'

/** Call it in the transaction that removes them. However late a device asks, it is then told. */
export async function leaveTombstones(
  transaction: Database,
  devices: { id: string }[],
  erase: boolean
) {
  for (const { id: deviceId } of devices) {
    const device = await existingDevices({ db: transaction })
      .where('id', '=', deviceId)
      .forNoKeyUpdate()
      .executeTakeFirst()
    if (!device?.secretHash) continue
    await transaction
      .insertInto('farewells')
      .values({ secretHash: device.secretHash, deviceId, erasure: erase ? 'ordered' : 'none' })
      .execute()
  }
}

export async function standingOf(
  { db }: Context,
  { secret, erased }: z.infer<typeof standingRequestSchema>
): Promise<{ standing: Standing }> {
  const secretHash = digest(secret)
  // In this order, a removal between the two reads is still seen.
  const device = await existingDevices({ db })
    .where('secretHash', '=', secretHash)
    .executeTakeFirst()
  if (device) return { standing: 'paired' }
  const tombstone = await db
    .selectFrom('farewells')
    .select('erasure')
    .where('secretHash', '=', secretHash)
    .executeTakeFirst()
  if (!tombstone) return { standing: 'unknown' }
  if (tombstone.erasure === 'none') return { standing: 'removed' }
  if (erased) {
    await db
      .updateTable('farewells')
      .set({ erasure: 'done' })
      .where('secretHash', '=', secretHash)
      .execute()
  }
  return { standing: 'erase' }
}

/** Needs no sign-in, since the account may be gone: only its phones knew the ids. */
export async function erasuresOf({ db }: Context, deviceIds: string[]): Promise<Erasures> {
  const rows = await db
    .selectFrom('farewells')
    .select(['deviceId', 'erasure'])
    .where('deviceId', 'in', deviceIds)
    .execute()
  const idsOf = (state: keyof Erasures) =>
    rows.filter(({ erasure }) => erasure === state).map(({ deviceId }) => deviceId)
  return { ordered: idsOf('ordered'), done: idsOf('done') }
}
