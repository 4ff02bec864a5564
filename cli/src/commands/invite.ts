import { createInvitationIn } from '@homecam/server'

export async function runInvite({ data }: { data: string }) {
  console.log(await createInvitationIn(data))
}
