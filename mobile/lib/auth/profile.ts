import { userSchema, type profileEditSchema, type User } from '@homecam/protocol'
import type { z } from 'zod'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { reloadSession, saveSession } from './session'

let edits = 0

export async function editProfile(body: z.infer<typeof profileEditSchema>) {
  edits += 1
  saveUser(await request({ method: 'PATCH', path: '/account', body, read: json(userSchema) }))
}

/** Another phone may have changed it. Without an answer, the stored profile stays. */
export function refreshProfile() {
  const editsBefore = edits
  request({ path: '/account', read: json(userSchema) })
    .then((user) => edits === editsBefore && saveUser(user))
    .catch(() => {})
}

function saveUser(user: User) {
  const { user: current, server, accessToken, refreshToken } = reloadSession()
  if (current && current.id === user.id) saveSession({ user, server, accessToken, refreshToken })
}
