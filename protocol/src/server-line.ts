import type { z } from 'zod'
import { Emitter, type Unsubscribe } from './emitter'
import { parseMessage } from './message'
import { SOCKET_UNAUTHORIZED } from './signalling'

const REDIAL_MS = 700
const SLOW_REDIAL_MS = 5000
const SLOW_REDIAL_AFTER_MS = 120_000
const DIAL_TIMEOUT_MS = 6000
const PING_INTERVAL_MS = 15_000
const RIVAL_DIAL_MS = 400
const PONG_TIMEOUT_MS = 1500

/** What the browser's, React Native's and ws's sockets have in common. */
export interface LineSocket {
  send(text: string): void
  close(): void
  addEventListener(type: 'open' | 'error', listener: () => void): void
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void
}

/** Returns the function that cancels it. */
export type SetTimer = (action: () => void, ms: number) => Unsubscribe

export interface ServerLineOptions<Inbound> {
  schema: z.ZodType<Inbound>
  dial(): LineSocket
  token(): string
  /** For a platform whose own timers can stop. */
  setTimer?: SetTimer
}

/** `down` means that a whole dial has failed, `connecting` that none has yet. */
export type LineState = 'closed' | 'connecting' | 'ready' | 'down'

/**
 * The app's and the camera's socket to the server. Dials overlap, because TCP backs off for
 * many seconds during an outage, while a fresh dial gets through as soon as the path is back.
 */
export class ServerLine<Inbound extends { type: string }, Outbound> {
  readonly messages = new Emitter<Inbound>()
  readonly changes = new Emitter<LineState>()
  readonly unauthorized = new Emitter()
  state: LineState = 'closed'

  private socket?: LineSocket
  private dials = new Map<LineSocket, Unsubscribe>()
  private cancelTimer?: Unsubscribe
  private awaitingPong = false

  constructor(private options: ServerLineOptions<Inbound>) {}

  open() {
    if (this.state === 'closed') this.reconnect()
  }

  close() {
    this.hangUp()
    this.enter('closed')
  }

  /** Returns false when there is no connection. Nothing is queued. */
  send(message: Outbound) {
    this.socket?.send(JSON.stringify(message))
    return this.socket !== undefined
  }

  /** Call when the path is in doubt. A socket that does not answer promptly is replaced. */
  check() {
    if (!this.socket || this.awaitingPong) return
    this.awaitingPong = true
    this.socket.send('{"type":"ping"}')
    this.after(RIVAL_DIAL_MS, () => {
      this.dial()
      this.after(PONG_TIMEOUT_MS - RIVAL_DIAL_MS, () => this.reconnect())
    })
  }

  reconnect() {
    this.hangUp()
    this.enter('connecting')
    this.keepDialling(Date.now())
  }

  private keepDialling(since: number) {
    this.dial()
    const wait = Date.now() - since < SLOW_REDIAL_AFTER_MS ? REDIAL_MS : SLOW_REDIAL_MS
    this.after(wait * (0.8 + 0.4 * Math.random()), () => this.keepDialling(since))
  }

  private dial() {
    const socket = this.options.dial()
    const fail = () => {
      if (socket === this.socket) return this.reconnect()
      if (!this.dials.has(socket)) return
      this.abandon(socket)
      if (!this.socket) this.enter('down')
    }
    this.dials.set(socket, this.setTimer(fail, DIAL_TIMEOUT_MS))
    socket.addEventListener('open', () => {
      socket.send(JSON.stringify({ type: 'hello', token: this.options.token() }))
    })
    socket.addEventListener('message', ({ data }) => this.receive(socket, String(data)))
    socket.addEventListener('error', fail)
    socket.addEventListener('close', ({ code }) => {
      if (socket !== this.socket && !this.dials.has(socket)) return
      if (code !== SOCKET_UNAUTHORIZED) return fail()
      this.abandon(socket)
      if (socket === this.socket) this.reconnect()
      this.unauthorized.emit()
    })
  }

  private receive(socket: LineSocket, text: string) {
    const { data: message } = parseMessage(this.options.schema, text)
    if (!message) return
    if (message.type === 'ready' && this.dials.has(socket)) {
      this.dials.get(socket)?.()
      this.dials.delete(socket)
      if (this.socket) this.enter('connecting')
      this.hangUp()
      this.socket = socket
    }
    if (socket !== this.socket) return
    this.abandonDials()
    this.awaitingPong = false
    this.after(PING_INTERVAL_MS, () => this.check())
    this.messages.emit(message)
    if (socket === this.socket) this.enter('ready')
  }

  private abandon(socket: LineSocket) {
    this.dials.get(socket)?.()
    this.dials.delete(socket)
    socket.close()
  }

  private hangUp() {
    const socket = this.socket
    this.socket = undefined
    this.cancelTimer?.()
    socket?.close()
    this.abandonDials()
  }

  private abandonDials() {
    for (const dial of [...this.dials.keys()]) this.abandon(dial)
  }

  private after(ms: number, action: () => void) {
    this.cancelTimer?.()
    this.cancelTimer = this.setTimer(action, ms)
  }

  private setTimer(action: () => void, ms: number): Unsubscribe {
    if (this.options.setTimer) return this.options.setTimer(action, ms)
    const timeout = setTimeout(action, ms)
    return () => clearTimeout(timeout)
  }

  private enter(state: LineState) {
    if (state === this.state) return
    this.state = state
    this.changes.emit(state)
  }
}
