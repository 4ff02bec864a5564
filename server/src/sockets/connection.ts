import { parseMessage, SOCKET_UNAUTHORIZED, type Unsubscribe } from '@homecam/protocol'
import pLimit from 'p-limit'
import type { WebSocket } from 'ws'
import type { z } from 'zod'
import { Refusal } from '../base/errors'
import { rateMeter } from '../base/rate-meter'
import type { Context } from '../context'
import {
  HELLO_TIMEOUT_MS,
  MAX_MESSAGES_BEFORE_HELLO,
  MAX_SOCKET_BACKLOG_BYTES,
  SOCKET_MESSAGE_RATE,
  SOCKET_PROBE_INTERVAL_MS,
} from '../limits'
import type { OpenSockets } from './open-sockets'

const POLICY_VIOLATION = 1008
const SERVER_ERROR = 1011

type Greeting = { type: 'hello'; token: string } | { type: 'ping' }
type Routed = { type: 'signal' | 'call' }
type Reply = { type: 'pong' } | { type: 'error'; message: string }

export interface Arrival {
  socket: WebSocket
  /** The IP address that the socket comes from. */
  address: string
  onGreeted(): void
}

export interface Peer<Outbound> {
  address: string
  send(message: Outbound): void
  /** Ends a subscription when the socket closes. */
  hold(unsubscribe: Unsubscribe): void
}

/** What sets the app's socket apart from the device's. */
export interface Role<Caller extends { id: string }, Message extends Routed, Outbound> {
  schema: z.ZodType<Greeting | Message>
  authenticate(context: Context, token: string): Promise<Caller>
  /** Sends `ready`, and resolves to the handler of the caller's other messages. */
  welcome(
    context: Context,
    caller: Caller,
    peer: Peer<Outbound>
  ): Promise<(message: Message) => Promise<unknown>>
}

/** Runs one socket: the hello, pings, limits, and its messages strictly in order. */
export function serveConnection<Caller extends { id: string }, Message extends Routed, Outbound>(
  context: Context,
  openSockets: OpenSockets,
  { socket, address, onGreeted }: Arrival,
  role: Role<Caller, Message, Outbound>
) {
  const peer = peerOf<Outbound | Reply>(socket, address)
  const messagesLeft = rateMeter(context.now, SOCKET_MESSAGE_RATE)
  const helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS)
  peer.hold(() => clearTimeout(helloTimer))
  peer.hold(dropWhenDead(socket))

  let onMessage: ((message: Message) => Promise<unknown>) | undefined
  const inOrder = pLimit(1)
  let messagesBeforeHello = 0

  socket.on('error', (err) => context.log.debug({ err }, 'A socket failed'))
  socket.on('message', (data) => {
    if (messagesLeft() < 0) return refuseFlood()
    void inOrder(() => receive(String(data)).catch(fail))
  })

  function refuseFlood() {
    socket.close(POLICY_VIOLATION, 'Too many messages')
  }

  async function receive(text: string) {
    if (socket.readyState !== socket.OPEN) return
    if (!onMessage && messagesBeforeHello++ >= MAX_MESSAGES_BEFORE_HELLO) return refuseFlood()
    const { data: message, problem } = parseMessage(role.schema, text)
    if (problem !== undefined) return peer.send({ type: 'error', message: problem })
    if (message.type === 'ping') return peer.send({ type: 'pong' })
    if (message.type !== 'hello') return onMessage ? onMessage(message) : dismiss()
    if (onMessage) return peer.send({ type: 'error', message: 'Say hello only once' })
    return openSockets.admit(socket, () => greet(message.token))
  }

  async function greet(token: string) {
    const { id } = await role.authenticate(context, token)
    peer.hold(context.bus.subscribe('dismissed', id, dismiss))
    // A sign-out just before that subscription would otherwise go unheard.
    const caller = await role.authenticate(context, token)
    clearTimeout(helloTimer)
    onGreeted()
    peer.hold(openSockets.add(id, socket))
    onMessage = await role.welcome(context, caller, peer)
  }

  function dismiss() {
    socket.close(SOCKET_UNAUTHORIZED, 'Not signed in')
  }

  function fail(err: unknown) {
    if (err instanceof Refusal) return dismiss()
    if (socket.readyState === socket.OPEN) context.log.error({ err }, 'A socket message failed')
    socket.close(SERVER_ERROR)
  }
}

function peerOf<Outbound>(socket: WebSocket, address: string): Peer<Outbound> {
  return {
    address,
    send(message) {
      if (socket.bufferedAmount > MAX_SOCKET_BACKLOG_BYTES) socket.terminate()
      else socket.send(JSON.stringify(message))
    },
    hold(unsubscribe) {
      if (socket.readyState === socket.CLOSED) unsubscribe()
      else socket.once('close', unsubscribe)
    },
  }
}

/** Only a silent socket is probed. */
function dropWhenDead(socket: WebSocket): Unsubscribe {
  let answered = true
  socket.on('pong', () => (answered = true))
  const timer = setInterval(() => {
    if (!answered) return socket.terminate()
    answered = false
    socket.ping()
  }, SOCKET_PROBE_INTERVAL_MS)
  socket.on('message', () => {
    answered = true
    timer.refresh()
  })
  return () => clearInterval(timer)
}
