import type { EndpointInput } from '@homecam/protocol'
import { Platform } from 'react-native'
import { send } from '@/lib/base/api/client'
import { repeated } from '@/lib/base/api/confirmed'
import { hasCode } from '@/lib/base/api/request-error'
import { currentLocale } from '@/lib/base/i18n'
import { saveSession, type SignIn } from '@/lib/base/session'
import { rememberPassword } from '@/lib/gallery/owners'
import { storage } from '@/lib/platform/storage'
import { revoke } from './sign-out'

/** What the form holds. Its schema has checked the fields that the method needs. */
type Credentials = EndpointInput<'signUp'>['body'] & EndpointInput<'resetPassword'>['body']

const LAST_SERVER_KEY = 'last-server'

const METHODS = {
  signIn,
  signUp: (server: string, body: Credentials) => repeated(() => signUp(server, body)),
  code: (server: string, body: Credentials) => repeated(() => send(server, 'verifyCode', { body })),
  reset: (server: string, body: Credentials) =>
    repeated(() => send(server, 'resetPassword', { body })),
}
export type SignInMethod = keyof typeof METHODS

export async function signInBy(server: string, method: SignInMethod, body: Partial<Credentials>) {
  const session = await METHODS[method](server, body as Credentials)
  try {
    storage.set(LAST_SERVER_KEY, server)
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
  const body = { email, locale: currentLocale() }
  return repeated(() => send(server, 'requestCode', { body }))
}

/** The address that this build comes with. Without one, Sign-in asks for it. */
export function builtInServer(): string | undefined {
  return process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? location.origin : undefined)
}

export function suggestedServer() {
  return builtInServer() ?? storage.getString(LAST_SERVER_KEY) ?? ''
}

function signIn(server: string, { email, password }: EndpointInput<'signIn'>['body']) {
  return send(server, 'signIn', { body: { email, password } })
}

/** An earlier try whose reply was lost may be what took the address and spent the invitation. */
async function signUp(server: string, body: Credentials) {
  try {
    return await send(server, 'signUp', { body })
  } catch (refusal) {
    if (!hasCode(refusal, 'email_taken', 'invitation_invalid')) throw refusal
    return signIn(server, body).catch((error: unknown) => {
      throw hasCode(error, 'wrong_credentials') ? refusal : error
    })
  }
}
