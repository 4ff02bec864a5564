import { REQUEST_TIMEOUT_MS, apiErrorSchema, parseMessage, sessionSchema } from '@homecam/protocol'
import { fromByteArray } from 'base64-js'
import type { z } from 'zod'
import { noteFailedCall } from '@/lib/base/sentry'
import { endSession, reloadSession, saveSession, useSession } from '@/lib/base/session'
import { setTimer } from '@/lib/platform/background-timer'
import { RequestError } from './request-error'

let renewal: Promise<void> | undefined

/** A request of the signed-in user. A 401 renews the tokens and repeats it once. */
export async function request<Reply>(call: Call<Reply>): Promise<Reply> {
  const first = signInOf(useSession.getState().user?.id)
  const attempt = async () => {
    const { server, accessToken } = signInOf(first.user.id)
    const reply = await send(server, call, accessToken)
    // A reply that outlived its sign-in must not reach the next account's cache.
    signInOf(first.user.id)
    return reply
  }
  try {
    return await attempt()
  } catch (error) {
    if (!isUnauthorized(error)) throw error
    await renewTokens(first.accessToken)
    return attempt()
  }
}

/** Concurrent callers share one refresh. Only the server's refusal ends the sign-in. */
export async function renewTokens(refusedAccessToken: string) {
  if (reloadSession().accessToken !== refusedAccessToken) return
  renewal ??= refresh().finally(() => (renewal = undefined))
  await renewal
}

async function refresh() {
  const { user, server, refreshToken } = useSession.getState()
  if (!user) return
  // Meanwhile another tab may have renewed the tokens, or the user may have signed out.
  const stillCurrent = () => reloadSession().refreshToken === refreshToken
  try {
    const session = await send(server, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
      read: json(sessionSchema),
    })
    if (stillCurrent()) saveSession({ ...session, server })
  } catch (error) {
    if (!isUnauthorized(error)) throw error
    if (stillCurrent()) endSession({ byServer: true })
  }
}

function signInOf(userId: string | undefined) {
  const session = useSession.getState()
  if (!session.user || session.user.id !== userId) throw RequestError.local('signed_out')
  return session
}

function isUnauthorized(error: unknown) {
  return error instanceof RequestError && error.status === 401
}

/** As a data address, since an image in a browser cannot send the token itself. */
export async function fetchJpeg(path: string) {
  const jpeg = await request({ path, read: (response) => response.arrayBuffer() })
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`
}

export interface Call<Reply> {
  path: string
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  body?: unknown
  read(response: Response): Promise<Reply>
}

/** One request. The timeout covers the reply's body too. */
export async function send<Reply>(server: string, call: Call<Reply>, accessToken?: string) {
  const method = call.method ?? 'GET'
  const abort = new AbortController()
  const cancelTimeout = setTimer(() => abort.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(server + call.path, {
      method,
      headers: {
        ...(call.body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(call.body),
      signal: abort.signal,
    })
    if (!response.ok) throw new RequestError(await json(apiErrorSchema)(response), response.status)
    return await call.read(response)
  } catch (error) {
    const cause = abort.signal.aborted ? 'timeout' : 'unreachable'
    const failure = error instanceof RequestError ? error : RequestError.local(cause)
    noteFailedCall(method, call.path, failure)
    throw failure
  } finally {
    cancelTimeout()
  }
}

export function json<Reply>(schema: z.ZodType<Reply>) {
  return async (response: Response) => {
    const { data } = parseMessage(schema, await response.text())
    if (data !== undefined) return data
    // A proxy answers with a page of its own when the server behind it is away.
    throw RequestError.local(response.status >= 500 ? 'unreachable' : 'bad_reply')
  }
}

export async function ignoreReply() {}
