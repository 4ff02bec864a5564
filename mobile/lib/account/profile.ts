import { userSchema, type profileEditSchema, type User } from '@homecam/protocol'
import type { z } from 'zod'
import { json, request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { serverLine } from '@/lib/base/api/server-line'
import { reloadSession, saveSession } from '@/lib/base/session'

const CALL = { path: '/account', read: json(userSchema) }

let lastCall = 0

export async function editProfile(body: z.infer<typeof profileEditSchema>) {
  const user = await confirmed(
    () => request({ ...CALL, method: 'PATCH', body }),
    async () => ifHolds(await request(CALL), body)
  )
  lastCall += 1
  saveUser(user)
}

/** Another phone may change it. Returns the function that stops following. */
export function followProfile() {
  const stops = [
    serverLine.messages.on((message) => {
      if (message.type === 'changed' && message.subject === 'account') refreshProfile()
    }),
    serverLine.changes.on((state) => state === 'ready' && refreshProfile()),
  ]
  return () => stops.forEach((stop) => stop())
}

/** Without an answer, or with one that a later call has outdated, the stored profile stays. */
function refreshProfile() {
  const call = ++lastCall
  request(CALL)
    .then((user) => call === lastCall && saveUser(user))
    .catch(() => {})
}

function saveUser(user: User) {
  const { user: current, server, accessToken, refreshToken } = reloadSession()
  if (current && current.id === user.id) saveSession({ user, server, accessToken, refreshToken })
}
