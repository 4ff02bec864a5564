import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import { createServer as createSecureServer } from 'node:https'
import { type AddressInfo, isIPv6, type Socket } from 'node:net'
import { UserError } from '@homecam/protocol'
import type { Express } from 'express'
import { ipKeyGenerator } from 'express-rate-limit'
import type { Logger } from 'pino'
import {
  HEADERS_TIMEOUT_MS,
  MAX_CONNECTIONS_PER_ADDRESS,
  MAX_HEADER_BYTES,
  SILENCE_TIMEOUT_MS,
  UPLOAD_TIMEOUT_MS,
} from '../limits'
import {
  type CertificateOptions,
  certifiedHost,
  followRenewals,
  loadCertificate,
} from './certificate'
import { messageClasses } from './messages'
import { Occupancy } from './occupancy'
import type { Senders } from './senders'

const LOOPBACK = '127.0.0.1'
const SHUTDOWN_GRACE_MS = 2000

export interface ListenerOptions extends CertificateOptions {
  port: number
  host?: string
  log: Logger
}

/** The port, in HTTP or HTTPS, and the limits on a connection. It opens with `listen`. */
export async function createListener(
  options: ListenerOptions,
  senders: Senders,
  now: () => number
) {
  const certificate = await loadCertificate(options, now)
  const messages = messageClasses()
  const settings = {
    ...messages.options,
    maxHeaderSize: MAX_HEADER_BYTES,
    headersTimeout: HEADERS_TIMEOUT_MS,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    connectionsCheckingInterval: HEADERS_TIMEOUT_MS / 10,
  }
  const https =
    certificate &&
    createSecureServer({ ...settings, ...certificate.pair, handshakeTimeout: HEADERS_TIMEOUT_MS })
  const http: Server = (https ?? createServer(settings)).setTimeout(SILENCE_TIMEOUT_MS)
  const connections = boundConnections(http, senders)
  const address = () => http.address() as AddressInfo
  let stopRenewals: (() => void) | undefined

  return {
    http,
    port: () => address().port,
    url() {
      const local = ['0.0.0.0', '::'].includes(address().address) ? LOOPBACK : address().address
      const host = certificate ? certifiedHost(certificate, local) : local
      return `${https ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${address().port}`
    },
    serve(app: Express) {
      messages.useIn(app)
      http.on('request', app)
    },
    async listen() {
      await listen(http, options.port, options.host ?? LOOPBACK)
      stopRenewals = https && followRenewals(https, certificate, options, now)
    },
    /** Lets requests that are under way finish, for a short while. */
    async close() {
      stopRenewals?.()
      const hangUp = () => connections.forEach((socket) => socket.destroy())
      const deadline = setTimeout(hangUp, SHUTDOWN_GRACE_MS)
      await once(http.close(), 'close')
      clearTimeout(deadline)
    },
  }
}

/** Returns the open connections, including those still in their TLS handshake. */
function boundConnections(http: Server, senders: Senders) {
  const open = new Set<Socket>()
  const occupancy = new Occupancy()
  http.on('connection', (socket: Socket) => {
    const address = socket.remoteAddress ?? ''
    const limit = senders.trusts(address) ? Infinity : MAX_CONNECTIONS_PER_ADDRESS
    const leave = occupancy.enter({ key: ipKeyGenerator(address), limit })
    if (!leave) return void socket.destroy()
    open.add(socket)
    socket.once('close', leave).once('close', () => open.delete(socket))
  })
  return open
}

async function listen(http: Server, port: number, host: string) {
  try {
    await once(http.listen(port, host), 'listening')
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === 'EADDRINUSE')
      throw new UserError(`Port ${port} is in use. Choose another with --port.`)
    if (code === 'EACCES')
      throw new UserError(`This user may not open port ${port}. Choose another with --port.`)
    throw new UserError(
      `Cannot listen on ${host}: it is not an address of this computer (${code}).`
    )
  }
}
