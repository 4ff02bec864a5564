import { existsSync } from 'node:fs'
import { UserError } from '@homecam/protocol'
import { createInvitation } from '../accounts/invitations'
import { openClocks } from '../clocks'
import { connectStores, type StoreOptions, type Stores } from '../storage/stores'
import { openInstallation } from './installation'

export function createInvitationIn(options: StoreOptions) {
  return besideServer(options, async ({ db }) =>
    createInvitation({ db, elapsed: (await openClocks(db)).elapsed })
  )
}

/** Works on a server's data, whether or not that server is running. */
export async function besideServer<Result>(
  options: StoreOptions,
  work: (stores: Stores, masterKey: Buffer) => Promise<Result>
) {
  const stores = await connectStores(options)
  try {
    if (!existsSync(stores.keyFile)) {
      throw new UserError(
        `${options.dataDir} holds no server, or no master.key. Name the server's folder with --data.`
      )
    }
    return await work(stores, await openInstallation(stores))
  } finally {
    await stores.close()
  }
}
