import { once } from 'node:events'
import { request as httpRequest, type IncomingMessage } from 'node:http'
import { request as httpsRequest } from 'node:https'
import { text as readText } from 'node:stream/consumers'
import { apiErrorSchema, parseMessage, REQUEST_TIMEOUT_MS, UserError } from '@homecam/protocol'
import type { z } from 'zod'

/** The server itself said no, as opposed to being away or being something else. */
export class ServerRefusal extends UserError {
  constructor(
    readonly code: string,
    message: string,
    /** False when the server is only busy or failing, and may agree later. */
    readonly isFinal: boolean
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
  const { status, text } = await exchange(server, call)
  const ok = status < 300
  if (ok && !call.reply) return undefined as Reply
  const reply = ok && call.reply ? parseMessage(call.reply, text).data : undefined
  if (reply) return reply
  const refusal = parseMessage(apiErrorSchema, text).data
  if (refusal)
    throw new ServerRefusal(refusal.code, refusal.message, status < 500 && status !== 429)
  throw new UserError(`${server} does not answer like a Home Camera server`)
}

/** Not `fetch`, which adds about 15 MB to a camera's memory. */
async function exchange(server: string, { method, path, token, body, signal }: Call<unknown>) {
  const isJpeg = Buffer.isBuffer(body)
  const payload = isJpeg ? body : (JSON.stringify(body) ?? '')
  const request = (server.startsWith('https:') ? httpsRequest : httpRequest)(server + path, {
    method,
    headers: {
      'Content-Type': isJpeg ? 'image/jpeg' : 'application/json',
      // Node leaves it out of a DELETE, whose body the server then cannot read.
      'Content-Length': Buffer.byteLength(payload),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    agent: false,
    signal,
  })
  const timeout = setTimeout(() => request.destroy(new Error('no answer')), REQUEST_TIMEOUT_MS)
  // Once the reply has begun, reading it reports the same error.
  request.on('error', () => {}).end(payload)
  try {
    const [response] = (await once(request, 'response')) as [IncomingMessage]
    return { status: response.statusCode!, text: await readText(response) }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    throw new UserError(`Cannot reach the server at ${server} (${code ?? message})`)
  } finally {
    clearTimeout(timeout)
  }
}
