import { apiErrorSchema, parseMessage, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import type { z } from 'zod'
import { RequestError } from './request-error'

export interface Call<Reply> {
  path: string
  method?: 'GET' | 'POST' | 'PATCH'
  body?: unknown
  read(response: Response): Promise<Reply>
}

/** One request. The timeout covers the reply's body too. */
export async function send<Reply>(server: string, call: Call<Reply>, accessToken?: string) {
  const abort = new AbortController()
  const timer = setTimeout(() => abort.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(server + call.path, {
      method: call.method ?? 'GET',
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
    if (error instanceof RequestError) throw error
    throw RequestError.local(abort.signal.aborted ? 'timeout' : 'unreachable')
  } finally {
    clearTimeout(timer)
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
