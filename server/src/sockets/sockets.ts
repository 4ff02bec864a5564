import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http'
import type { Duplex } from 'node:stream'
import { APP_SOCKET_PATH, DEVICE_SOCKET_PATH, MAX_SOCKET_MESSAGE_BYTES } from '@homecam/protocol'
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit'
import { WebSocketServer, type WebSocket } from 'ws'
import type { Context } from '../context'
import { isForeign } from '../http/origins'
import { DIAL_RATE } from '../limits'
import { appRole } from './app-role'
import { serveConnection } from './connection'
import { deviceRole } from './device-role'
import { Roster } from './roster'

/** Serves the app's and the device's socket. Returns the function that ends them all. */
export function serveSockets(context: Context, server: Server, allowedOrigins: string[] = []) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES })
  const roster = new Roster()
  const dials = new MemoryStore()
  dials.init(DIAL_RATE as Options)

  const handlers = new Map<string | undefined, (socket: WebSocket, address: string) => void>([
    [APP_SOCKET_PATH, (...caller) => serveConnection(context, roster, ...caller, appRole)],
    [DEVICE_SOCKET_PATH, (...caller) => serveConnection(context, roster, ...caller, deviceRole)],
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
    if (isForeign(request, allowedOrigins)) return refuse(403)
    const address = request.socket.remoteAddress ?? ''
    if (await dialsTooOften(address)) return refuse(429)
    sockets.handleUpgrade(request, stream, head, (socket) => handler(socket, address))
  }

  async function dialsTooOften(address: string) {
    const { totalHits } = await dials.increment(ipKeyGenerator(address))
    return totalHits > DIAL_RATE.limit
  }

  return () => {
    dials.shutdown()
    sockets.close()
    for (const socket of sockets.clients) socket.terminate()
  }
}
