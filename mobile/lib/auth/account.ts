import { healthSchema, sessionSchema, type signUpSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { json, send } from '@/lib/api/http'
import { rememberServer } from '@/lib/api/server-address'
import { endSession, saveSession, useSession } from './session'

export async function enter(
  server: string,
  route: 'signin' | 'signup',
  body: z.infer<typeof signUpSchema>
) {
  const session = await send(server, {
    method: 'POST',
    path: `/auth/${route}`,
    body,
    read: json(sessionSchema),
  })
  rememberServer(server)
  saveSession({ ...session, server })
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
  send(server, { ...call, read: async () => {} }).catch(() => {})
}
