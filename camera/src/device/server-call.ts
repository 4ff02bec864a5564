import { apiErrorSchema, parseMessage, REQUEST_TIMEOUT_MS, UserError } from '@homecam/protocol'
import type { z } from 'zod'

/** The server itself said no, as opposed to being away or being something else. */
export class ServerRefusal extends UserError {
  constructor(
    readonly code: string,
    message: string
  ) {
    super(message)
  }
}

export interface Call<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  token?: string
  /** A Buffer goes as a JPEG, anything else as JSON. */
  body?: object
  reply?: z.ZodType<Reply>
  signal?: AbortSignal
}

export async function callServer<Reply = void>(server: string, call: Call<Reply>): Promise<Reply> {
  const { ok, text } = await exchange(server, call)
  if (ok && !call.reply) return undefined as Reply
  const reply = ok && call.reply ? parseMessage(call.reply, text).data : undefined
  if (reply) return reply
  const refusal = parseMessage(apiErrorSchema, text).data
  if (refusal) throw new ServerRefusal(refusal.code, refusal.message)
  throw new UserError(`${server} does not answer like a Home Camera server`)
}

async function exchange(server: string, { method, path, token, body, signal }: Call<unknown>) {
  const isJpeg = Buffer.isBuffer(body)
  // AbortSignal.any would keep a little memory on the long-lived signal for every call.
  const request = new AbortController()
  const abort = () => request.abort(new Error('no answer'))
  const timeout = setTimeout(abort, REQUEST_TIMEOUT_MS)
  signal?.addEventListener('abort', abort)
  try {
    signal?.throwIfAborted()
    const response = await fetch(server + path, {
      method,
      headers: {
        'Content-Type': isJpeg ? 'image/jpeg' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isJpeg ? body : JSON.stringify(body),
      redirect: 'error',
      signal: request.signal,
    })
    return { ok: response.ok, text: await response.text() }
  } catch (error) {
    const { cause = error } = error as Error
    const { code, message } = cause as NodeJS.ErrnoException
    throw new UserError(`Cannot reach the server at ${server} (${code ?? message})`)
  } finally {
    clearTimeout(timeout)
    signal?.removeEventListener('abort', abort)
  }
}
