import { healthSchema, sessionSchema } from '@homecam/protocol'
import { Platform } from 'react-native'
import { ignoreReply, json, send } from '@/lib/base/api/client'
import { repeated } from '@/lib/base/api/confirmed'
import { hasCode } from '@/lib/base/api/request-error'
import { i18n } from '@/lib/base/i18n'
import { saveSession, type SignIn } from '@/lib/base/session'
import { rememberPassword } from '@/lib/gallery/owners'
import { storage } from '@/lib/platform/storage'
import { revoke } from './sign-out'

type Entry = Record<string, string | undefined>

const WAYS = {
  signIn,
  signUp: (server: string, body: Entry) => repeated(() => signUp(server, body)),
  code: (server: string, body: Entry) => repeated(() => ask(server, '/auth/code/verify', body)),
  reset: (server: string, body: Entry) => repeated(() => ask(server, '/auth/reset', body)),
}
export type WayIn = keyof typeof WAYS

export async function enter(server: string, way: WayIn, body: Entry) {
  const session = await WAYS[way](server, body)
  rememberServer(server)
  try {
    if (body.password) rememberPassword(session.user.id, body.password)
  } catch (error) {
    // Full storage must not keep the user from signing in.
    console.warn(error)
  }
  saveSession({ ...session, server })
}

/** Has the server check the password of a sign-in that was made without one, and remembers it. */
export async function confirmPassword({ server, user }: SignIn, password: string) {
  const check = await signIn(server, { email: user.email, password })
  revoke({ ...check, server })
  rememberPassword(check.user.id, password)
}

export function requestCode(server: string, email: string) {
  const body = { email, locale: i18n.resolvedLanguage }
  return repeated(() =>
    send(server, { method: 'POST', path: '/auth/code/request', body, read: ignoreReply })
  )
}

export function fetchHealth(server: string) {
  return send(server, { path: '/health', read: json(healthSchema) })
}

function signIn(server: string, { email, password }: Entry) {
  return ask(server, '/auth/signin', { email, password })
}

/** An earlier try whose reply was lost may be what took the address and spent the invitation. */
async function signUp(server: string, body: Entry) {
  try {
    return await ask(server, '/auth/signup', body)
  } catch (refusal) {
    if (!hasCode(refusal, 'email_taken', 'invitation_invalid')) throw refusal
    return signIn(server, body).catch((error: unknown) => {
      throw hasCode(error, 'wrong_credentials') ? refusal : error
    })
  }
}

function ask(server: string, path: string, body: Entry) {
  return send(server, { method: 'POST', path, body, read: json(sessionSchema) })
}

const LAST_SERVER_KEY = 'last-server'

/** The address that this build comes with. Without one, Sign-in asks for it. */
export function builtInServer(): string | undefined {
  return process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? location.origin : undefined)
}

export function suggestedServer() {
  return builtInServer() ?? storage.getString(LAST_SERVER_KEY) ?? ''
}

export function rememberServer(url: string) {
  storage.set(LAST_SERVER_KEY, url)
}
