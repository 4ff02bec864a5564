import { once } from 'node:events'
import { type ClientRequest, type IncomingMessage, request as httpRequest } from 'node:http'
import { request as httpsRequest } from 'node:https'
import { pipeline } from 'node:stream'
import { text as readText } from 'node:stream/consumers'
import {
  apiErrorSchema,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  endpointRequest,
  parseMessage,
  REQUEST_TIMEOUT_MS,
  UserError,
} from '@homecam/protocol'
import { whyUnreachable } from './origin'

const STALLED_UPLOAD_MS = 60_000

/** The server itself said no, as opposed to being away or being something else. */
export class ServerRefusal extends UserError {
  constructor(
    readonly code: string,
    message: string,
    /** False when the server is busy, failing or not the caller's own, so a later try may pass. */
    readonly isFinal: boolean
  ) {
    super(message)
  }
}

export type Call<Name extends EndpointName> = EndpointInput<Name> & CallOptions

interface CallOptions {
  token?: string
  headers?: Record<string, string>
  signal?: AbortSignal
  /** Gets the server's clock, which a reply tells to the second. */
  onServerTime?(now: number): void
}

export async function callServer<Name extends EndpointName>(
  server: string,
  name: Name,
  call: Call<Name>
) {
  const request = endpointRequest(name, call)
  const { status, text, date } = await exchange(server, request, call)
  const ok = status < 300
  if (ok && date) call.onServerTime?.(date + 500)
  const reply = request.reply && parseMessage(request.reply, text).data
  if (ok && (reply || !request.reply)) return reply as EndpointReply<Name, never>
  const refusal = parseMessage(apiErrorSchema, text).data
  if (refusal)
    throw new ServerRefusal(
      refusal.code,
      refusal.message,
      status < 500 && ![401, 429].includes(status)
    )
  throw new UserError(`${server} does not answer like a Home Camera server`)
}

/** Not `fetch`, which adds about 15 MB to a camera's memory. */
async function exchange(
  server: string,
  { method, path, body }: ReturnType<typeof endpointRequest>,
  { token, headers, signal }: CallOptions
) {
  const request = (server.startsWith('https:') ? httpsRequest : httpRequest)(server + path, {
    method,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    agent: false,
    signal,
  })
  const timeoutMs = isStream(body) ? STALLED_UPLOAD_MS : REQUEST_TIMEOUT_MS
  const timeout = setTimeout(() => request.destroy(new Error('no answer')), timeoutMs)
  // Once the reply has begun, reading it reports the same error.
  request.on('error', () => {}).on('drain', () => timeout.refresh())
  sendBody(request, body)
  try {
    const [response] = (await once(request, 'response')) as [IncomingMessage]
    const date = Date.parse(response.headers.date ?? '')
    return { date, status: response.statusCode!, text: await readText(response) }
  } catch (error) {
    throw new UserError(whyUnreachable(server, error as Error))
  } finally {
    clearTimeout(timeout)
    request.destroy()
  }
}

function sendBody(request: ClientRequest, body: unknown) {
  if (isStream(body)) {
    // Else a server that refuses it early hangs up, and its refusal is lost.
    request.setHeader('Connection', 'keep-alive')
    request.setHeader('Content-Type', 'application/octet-stream')
    return void pipeline(body, request, () => {})
  }
  const isJpeg = body instanceof Uint8Array
  const payload = isJpeg ? body : (JSON.stringify(body) ?? '')
  request.setHeader('Content-Type', isJpeg ? 'image/jpeg' : 'application/json')
  // Node leaves it out of a DELETE, whose body the server then cannot read.
  request.setHeader('Content-Length', Buffer.byteLength(payload))
  request.end(payload)
}

function isStream(body: unknown): body is AsyncIterable<Uint8Array> {
  return Symbol.asyncIterator in Object(body)
}
