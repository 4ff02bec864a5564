import { apiErrorSchema, parseMessage, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import type { z } from 'zod'
import { noteFailedCall } from '@/lib/base/sentry'
import { setTimer } from '@/lib/platform/background-timer'
import { RequestError } from './request-error'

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
