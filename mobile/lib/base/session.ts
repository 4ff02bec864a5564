import { parseMessage, sessionSchema } from '@homecam/protocol'
import { z } from 'zod'
import { create } from 'zustand'
import { vault } from '@/lib/platform/secure-store'

/** The address is kept with the tokens, so that they go to no server but their own. */
const signInSchema = sessionSchema.extend({ server: z.string() })
export type SignIn = z.infer<typeof signInSchema>

const SIGNED_OUT = { user: null, server: null, accessToken: null, refreshToken: null }

/** `endedByServer`: the last sign-in was refused, and the user did not sign out. */
type SessionState = (SignIn | typeof SIGNED_OUT) & { endedByServer: boolean }

export const useSession = create<SessionState>(() => ({ ...readVault(), endedByServer: false }))

vault.onOutsideChange(reloadSession)

export function saveSession(signIn: SignIn) {
  vault.write(JSON.stringify(signIn))
  useSession.setState({ ...signIn, endedByServer: false })
}

export function endSession({ byServer = false } = {}) {
  vault.write('')
  useSession.setState({ ...SIGNED_OUT, endedByServer: byServer })
}

/** Takes over what another tab may have stored. */
export function reloadSession() {
  useSession.setState(readVault())
  return useSession.getState()
}

/** Not called when only the tokens are renewed. */
export function onAccountChange(listener: () => void) {
  return useSession.subscribe((session, previous) => {
    if (session.user?.id !== previous.user?.id) listener()
  })
}

function readVault() {
  return parseMessage(signInSchema, vault.read()).data ?? SIGNED_OUT
}
