import { healthSchema, sessionSchema } from '@homecam/protocol'
import { ignoreReply, json, send } from '@/lib/api/http'
import { rememberServer } from '@/lib/api/server-address'
import { rememberPassword } from '@/lib/gallery/owner-proof'
import { i18n } from '@/lib/i18n'
import { endSession, saveSession, useSession } from './session'

const PATHS = {
  signIn: '/auth/signin',
  signUp: '/auth/signup',
  code: '/auth/code/verify',
  reset: '/auth/reset',
}
export type WayIn = keyof typeof PATHS

export async function enter(server: string, way: WayIn, body: Record<string, string | undefined>) {
  const session = await send(server, {
    method: 'POST',
    path: PATHS[way],
    body,
    read: json(sessionSchema),
  })
  rememberServer(server)
  saveSession({ ...session, server })
  try {
    if (body.password) rememberPassword(session.user.id, body.password)
  } catch (error) {
    // Full storage must not keep the user from signing in.
    console.warn(error)
  }
}

export function requestCode(server: string, email: string) {
  return send(server, {
    method: 'POST',
    path: '/auth/code/request',
    body: { email, locale: i18n.resolvedLanguage },
    read: ignoreReply,
  })
}

export function fetchHealth(server: string) {
  return send(server, { path: '/health', read: json(healthSchema) })
}

/** Works offline too: the tokens are gone at once, and an unused sign-in expires on the server. */
export function signOut() {
  const { server, refreshToken } = useSession.getState()
  endSession()
  if (!server) return
  const call = { method: 'POST', path: '/auth/signout', body: { refreshToken } } as const
  send(server, { ...call, read: ignoreReply }).catch(() => {})
}
