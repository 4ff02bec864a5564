import type { ServerToApp } from '@homecam/protocol'

export interface Received {
  route: string
  origin: string
  token?: string
  body?: Record<string, unknown>
  signal: AbortSignal
}
type Handler = (request: Received) => unknown

export function refusal(status: number, code: string, field: string | null = null) {
  return new Response(JSON.stringify({ code, field, message: `Refused: ${code}` }), { status })
}

export const away: Handler = () => Promise.reject(new TypeError('Network request failed'))

/** The server acts on the request, and its reply never arrives. */
export function losingReply(handler: Handler): Handler {
  return async (request) => {
    await handler(request)
    return away(request)
  }
}

export const neverAnswers: Handler = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))))

/** Replaces `fetch` and `WebSocket`. Routes are named like "GET /devices". No reply is a 204. */
export function fakeServer(routes: Record<string, Handler> = {}) {
  const received: Received[] = []
  const sockets: FakeSocket[] = []

  globalThis.fetch = async (address, { method, headers, body, signal }) => {
    const { origin, pathname } = new URL(address)
    const request = {
      route: `${method} ${pathname}`,
      origin,
      token: headers.Authorization?.replace('Bearer ', ''),
      body: body && JSON.parse(body),
      signal,
    }
    received.push(request)
    const reply = await (routes[request.route] ?? (() => refusal(404, 'not_found')))(request)
    if (reply instanceof Response) return reply
    return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 })
  }
  globalThis.WebSocket = function (url: string) {
    const socket = new FakeSocket(url)
    sockets.push(socket)
    return socket
  }

  return {
    routes,
    received,
    calls: (route: string) => received.filter((request) => request.route === route),
    openSockets: () => sockets.filter((socket) => !socket.closed),
    socket: () => sockets.at(-1),
  }
}

class FakeSocket {
  sent: unknown[] = []
  closed = false
  private listeners: [string, (event: unknown) => void][] = []

  constructor(readonly url: string) {}

  addEventListener(type: string, listener: (event: unknown) => void) {
    this.listeners.push([type, listener])
  }

  send(text: string) {
    const message = JSON.parse(text)
    this.sent.push(message)
    if (message.type === 'ping') setTimeout(() => this.push({ type: 'pong' }))
  }

  close() {
    this.closed = true
  }

  accept() {
    this.raise('open')
    this.push({ type: 'ready', iceServers: [] })
  }

  push(message: ServerToApp) {
    this.raise('message', { data: JSON.stringify(message) })
  }

  drop(code = 1006) {
    this.closed = true
    this.raise('close', { code })
  }

  private raise(type: string, event?: unknown) {
    for (const [wanted, listener] of this.listeners) if (wanted === type) listener(event)
  }
}
