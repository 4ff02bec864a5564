import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http'
import type { Duplex } from 'node:stream'
import { APP_SOCKET_PATH, DEVICE_SOCKET_PATH, MAX_SOCKET_MESSAGE_BYTES } from '@homecam/protocol'
import { MemoryStore, type Options } from 'express-rate-limit'
import { WebSocketServer } from 'ws'
import type { Context } from '../context'
import type { Gate } from '../http/app'
import { Occupancy } from '../http/occupancy'
import { originRefusal } from '../http/origins'
import { DIAL_RATE, MAX_UNGREETED_SOCKETS_PER_ADDRESS } from '../limits'
import { appRole } from './app-role'
import { type Arrival, serveConnection } from './connection'
import { deviceRole } from './device-role'
import { OpenSockets } from './open-sockets'

/** Serves the app's and the device's socket. Returns the function that ends them all. */
export function serveSockets(context: Context, server: Server, { senders, origins }: Gate) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES })
  const openSockets = new OpenSockets()
  const ungreeted = new Occupancy()
  const dials = new MemoryStore()
  dials.init(DIAL_RATE as Options)

  const handlers = new Map<string | undefined, (arrival: Arrival) => void>([
    [APP_SOCKET_PATH, (arrival) => serveConnection(context, openSockets, arrival, appRole)],
    [DEVICE_SOCKET_PATH, (arrival) => serveConnection(context, openSockets, arrival, deviceRole)],
  ])

  server.on('upgrade', (request, stream, head) => void upgrade(request, stream, head))

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    stream.on('error', () => stream.destroy())
    const refuse = (status: number) => {
      const reply = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`
      stream.end(reply, () => stream.destroy())
    }
    const handler = handlers.get(request.url)
    if (!handler) return refuse(404)
    if (originRefusal(request, origins)) return refuse(403)
    if (await dialsTooOften(request)) return refuse(429)
    const onGreeted = ungreeted.enter(...quotasOf(request, MAX_UNGREETED_SOCKETS_PER_ADDRESS))
    if (!onGreeted) return refuse(429)
    stream.once('close', onGreeted)
    const address = senders.addressOf(request)
    sockets.handleUpgrade(request, stream, head, (socket) =>
      handler({ socket, address, onGreeted })
    )
  }

  async function dialsTooOften(request: IncomingMessage) {
    for (const { key, limit } of quotasOf(request, DIAL_RATE.limit)) {
      if ((await dials.increment(key)).totalHits > limit) return true
    }
    return false
  }

  function quotasOf(request: IncomingMessage, limit: number) {
    const { share, whole } = senders.quotasOf(request, limit)
    return share ? [share, whole] : [whole]
  }

  return () => {
    dials.shutdown()
    sockets.close()
    for (const socket of sockets.clients) socket.terminate()
  }
}
