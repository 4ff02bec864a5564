import type { EndpointInput, User } from '@homecam/protocol'
import { request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { serverLine } from '@/lib/base/api/server-line'
import { reloadSession, saveSession } from '@/lib/base/session'

let lastCall = 0

export async function editProfile(body: EndpointInput<'editAccount'>['body']) {
  const user = await confirmed(
    () => request('editAccount', { body }),
    async () => ifHolds(await request('getAccount'), body)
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
  request('getAccount')
    .then((user) => call === lastCall && saveUser(user))
    .catch(() => {})
}

function saveUser(user: User) {
  const { user: current, server, accessToken, refreshToken } = reloadSession()
  if (current && current.id === user.id) saveSession({ user, server, accessToken, refreshToken })
}
