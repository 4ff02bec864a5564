import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { UserError } from '@homecam/protocol'
import { createInvitation } from './accounts/invitations'
import { DATABASE_FILE, openStorage } from './storage'

/** Works whether or not a server is running on that folder. */
export async function createInvitationIn(dataDir: string) {
  if (!existsSync(join(dataDir, DATABASE_FILE))) {
    throw new UserError(`${dataDir} holds no server. Name the server's folder with --data.`)
  }
  const { db, close } = await openStorage({ dataDir })
  return createInvitation({ db, now: Date.now }).finally(close)
}
