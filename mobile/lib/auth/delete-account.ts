import { router } from 'expo-router'
import { request } from '@/lib/api/client'
import { remove } from '@/lib/gallery/actions'
import type { LocalMedia } from '@/lib/gallery/media'
import { forgetOwner } from '@/lib/gallery/owners'
import { endSession, useSession } from './session'

/** The phone's captures go only once the server has said that the account is gone. */
export async function deleteAccount(password: string, captures: LocalMedia[]) {
  const { user } = useSession.getState()
  if (!user) return
  await deleteOnServer(password)
  await remove(captures)
  if (useSession.getState().user) router.replace('/')
  endSession()
  forgetOwner(user.id)
}

async function deleteOnServer(password: string) {
  let deleted = false
  try {
    await request({
      method: 'DELETE',
      path: '/account',
      body: { password },
      read: async () => (deleted = true),
    })
  } catch (error) {
    // The server also ends the sign-in over the socket, and that news can overtake its reply.
    if (!deleted) throw error
  }
}
