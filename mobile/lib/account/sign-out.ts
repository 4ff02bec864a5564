import { DAY_MS, MINUTE_MS, parseMessage, signOutToken } from '@homecam/protocol'
import { AppState } from 'react-native'
import { z } from 'zod'
import { send } from '@/lib/base/api/client'
import { serverLine } from '@/lib/base/api/server-line'
import { endSession, useSession, type SignIn } from '@/lib/base/session'
import { networkChanges } from '@/lib/platform/network'
import { storage } from '@/lib/platform/storage'

const KEY_PREFIX = 'sign-out.'
const FIRST_PAUSE_MS = 5000
const LONGEST_PAUSE_MS = 5 * MINUTE_MS
/** By then the server has ended an unused sign-in by itself. */
const GIVE_UP_AFTER_MS = 180 * DAY_MS

const pendingSchema = z.object({ server: z.string(), token: z.string(), since: z.number() })
type PendingSignOut = z.infer<typeof pendingSchema>

let retry: ReturnType<typeof setTimeout> | undefined
let running = false

/** Works offline too: the tokens are gone at once, and the server is told when it can be. */
export function signOut() {
  const session = useSession.getState()
  if (session.user) revoke(session)
  endSession()
}

/** Ends that sign-in on its server, now or at the next contact. */
export function revoke({ server, refreshToken }: Pick<SignIn, 'server' | 'refreshToken'>) {
  const pending = { server, token: signOutToken(refreshToken), since: Date.now() }
  try {
    storage.set(KEY_PREFIX + pending.token, JSON.stringify(pending))
    void deliverAll()
  } catch {
    // Full storage must not keep the user from signing out.
    void deliver(pending)
  }
}

/** Sends the sign-outs that no server has confirmed yet. Returns the function that stops it. */
export function deliverSignOuts() {
  running = true
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void deliverAll()
  })
  const stops = [
    () => appState.remove(),
    networkChanges.on(() => void deliverAll()),
    serverLine.changes.on((state) => state === 'ready' && void deliverAll()),
    () => clearTimeout(retry),
    () => (running = false),
  ]
  void deliverAll()
  return () => stops.forEach((stop) => stop())
}

async function deliverAll(pause = FIRST_PAUSE_MS) {
  const keys = storage.getAllKeys().filter((key) => key.startsWith(KEY_PREFIX))
  const settled = await Promise.all(keys.map(settle))
  if (!running || settled.every(Boolean)) return
  clearTimeout(retry)
  retry = setTimeout(() => void deliverAll(Math.min(pause * 2, LONGEST_PAUSE_MS)), pause)
}

async function settle(key: string) {
  const { data: pending } = parseMessage(pendingSchema, storage.getString(key) ?? '')
  const settled =
    !pending || (await deliver(pending)) || Date.now() - pending.since > GIVE_UP_AFTER_MS
  if (settled) storage.remove(key)
  return settled
}

/** On another network the same address may be a portal, or another server that refuses it. */
function deliver({ server, token }: PendingSignOut) {
  return send(server, 'signOut', { body: { refreshToken: token } }).then(
    () => true,
    () => false
  )
}
