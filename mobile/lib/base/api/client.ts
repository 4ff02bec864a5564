import {
  apiErrorSchema,
  endpointRequest,
  parseMessage,
  REQUEST_TIMEOUT_MS,
  type Endpoint,
  type EndpointArgs,
  type EndpointName,
  type EndpointReply,
} from '@homecam/protocol'
import { fromByteArray } from 'base64-js'
import type { z } from 'zod'
import { noteFailedCall } from '@/lib/base/sentry'
import { endSession, reloadSession, saveSession, useSession } from '@/lib/base/session'
import { setTimer } from '@/lib/platform/background-timer'
import { RequestError } from './request-error'

interface Options {
  /** The server ends the sign-in over the socket, and that news can overtake its reply. */
  endsSignIn?: boolean
}

let renewal: Promise<void> | undefined

/** A request of the signed-in user. A 401 renews the tokens and repeats it once. */
export async function request<Name extends EndpointName>(
  name: Name,
  ...args: EndpointArgs<Name, Options>
) {
  const input: Options | undefined = args[0]
  const first = signInOf(useSession.getState().user?.id)
  const attempt = async () => {
    const { server, accessToken } = signInOf(first.user.id)
    const reply = await exchange(server, name, input, accessToken)
    // A reply that outlived its sign-in must not reach the next account's cache.
    if (!input?.endsSignIn) signInOf(first.user.id)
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

/** A request that needs no sign-in. */
export function send<Name extends EndpointName>(
  server: string,
  name: Name,
  ...args: EndpointArgs<Name>
) {
  return exchange(server, name, args[0])
}

/** Concurrent callers share one refresh. Only the server's refusal ends the sign-in. */
export async function renewTokens(refusedAccessToken: string) {
  if (reloadSession().accessToken !== refusedAccessToken) return
  renewal ??= refresh().finally(() => (renewal = undefined))
  await renewal
}

export async function refusalOf(response: Response) {
  return new RequestError(await readJson(apiErrorSchema, response), response.status)
}

/** An image in a browser cannot send the token, so it is given the bytes as its address. */
export function jpegUri(jpeg: Uint8Array) {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`
}

/** The timeout covers the reply's body too. */
async function exchange<Name extends EndpointName>(
  server: string,
  name: Name,
  input: unknown,
  accessToken?: string
) {
  const { method, path, body, ...expected } = endpointRequest(name, input)
  const abort = new AbortController()
  const cancelTimeout = setTimer(() => abort.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(server + path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: abort.signal,
    })
    if (!response.ok) throw await refusalOf(response)
    return (await readReply(expected, response)) as EndpointReply<Name>
  } catch (error) {
    const cause = abort.signal.aborted ? 'timeout' : 'unreachable'
    const failure = error instanceof RequestError ? error : RequestError.local(cause)
    noteFailedCall(method, path, failure)
    throw failure
  } finally {
    cancelTimeout()
  }
}

async function readReply(
  { reply, download }: Pick<Endpoint, 'reply' | 'download'>,
  response: Response
) {
  if (reply) return readJson(reply, response)
  if (download) return new Uint8Array(await response.arrayBuffer())
  // On another network, the same address may be a portal that answers everything with its page.
  if (response.status !== 204) throw RequestError.local('bad_reply')
}

async function readJson<Reply>(schema: z.ZodType<Reply>, response: Response) {
  const { data } = parseMessage(schema, await response.text())
  if (data !== undefined) return data
  // A proxy answers with a page of its own when the server behind it is away.
  throw RequestError.local(response.status >= 500 ? 'unreachable' : 'bad_reply')
}

async function refresh() {
  const { user, server, refreshToken } = useSession.getState()
  if (!user) return
  // Meanwhile another tab may have renewed the tokens, or the user may have signed out.
  const stillCurrent = () => reloadSession().refreshToken === refreshToken
  try {
    const session = await send(server, 'refreshSession', { body: { refreshToken } })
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
