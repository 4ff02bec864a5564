import { createInvitationIn, type StoreOptions } from '@homecam/server'

export async function runInvite(options: StoreOptions & { data: string }) {
  console.log(await createInvitationIn({ ...options, dataDir: options.data }))
}
