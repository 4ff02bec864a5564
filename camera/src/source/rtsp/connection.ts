import { connect as connectTcp, type Socket } from 'node:net'
import { connect as connectTls } from 'node:tls'
import { hostnameOf, type Address, type Login } from '../../address'
import { SourceError } from '../feed'
import { authorizer, type Authorize } from './authorization'
import { messageReader, packetMessage, type Reply } from './messages'

const UNAUTHORIZED = 401

/** RTSP requests, and the RTP packets between their replies, on one socket (RFC 2326). */
export class RtspConnection {
  /** Resolves when the socket has closed, for whatever reason. */
  readonly closed: Promise<void>
  /** The login that the server took, if it asked for one. */
  login?: Login
  session?: string
  sessionSeconds = Infinity
  onPacket?: (channel: number, packet: Buffer) => void

  private socket: Socket
  private connected = false
  private failure?: SourceError
  private sequence = 0
  private authorize?: Authorize
  private pending?: { resolve(reply: Reply): void; reject(error: SourceError): void }

  constructor(
    private address: Address,
    private standingHeaders: string[] = []
  ) {
    const { url } = address
    const host = hostnameOf(url)
    this.socket =
      url.protocol === 'rtsps:'
        ? // A camera's certificate is one that it signed itself, so there is nothing to check.
          connectTls({ host, port: Number(url.port || 322), rejectUnauthorized: false })
        : connectTcp({ host, port: Number(url.port || 554) })
    this.socket.setNoDelay()
    const read = messageReader({
      packet: (channel, packet) => this.onPacket?.(channel, packet),
      reply: (reply) => this.pending?.resolve(reply),
    })
    this.socket.on('connect', () => (this.connected = true))
    this.socket.on('data', (chunk: Buffer) => {
      try {
        read(chunk)
      } catch (error) {
        if (!(error instanceof SourceError)) throw error
        this.failure = error
        this.close()
      }
    })
    this.socket.on('error', (error: NodeJS.ErrnoException) => {
      this.failure = new SourceError('unreachable', error.code)
    })
    this.closed = new Promise((resolve) => {
      this.socket.on('close', () => {
        this.failure ??= new SourceError(this.connected ? 'silent' : 'unreachable')
        this.pending?.reject(this.failure)
        resolve()
      })
    })
  }

  get queuedBytes() {
    return this.socket.writableLength
  }

  /** Sends a request, and again with each login for as long as the server refuses it. */
  async request(method: string, uri: string, headers: string[] = []) {
    let reply = await this.exchange(method, uri, headers)
    for (const login of this.login ? [this.login] : this.address.logins) {
      if (reply.status !== UNAUTHORIZED) break
      this.authorize = authorizer(reply.headers('www-authenticate'), login)
      reply = await this.exchange(method, uri, headers)
      if (reply.status !== UNAUTHORIZED) this.login = login
    }
    return reply
  }

  sendPacket(channel: number, packet: Buffer) {
    this.socket.write(packetMessage(channel, packet))
  }

  close() {
    // Cameras allow few sessions, and some keep one for a minute unless they are told.
    if (this.session && this.socket.writable) this.send('TEARDOWN', this.address.url.href, [])
    this.socket.destroy()
  }

  private exchange(method: string, uri: string, headers: string[]) {
    return new Promise<Reply>((resolve, reject) => {
      if (this.socket.closed) return reject(this.failure ?? new SourceError('silent'))
      this.pending = { resolve, reject }
      this.send(method, uri, headers)
    })
  }

  private send(method: string, uri: string, headers: string[]) {
    const lines = [
      `${method} ${uri} RTSP/1.0`,
      `CSeq: ${++this.sequence}`,
      'User-Agent: homecam',
      this.session && `Session: ${this.session}`,
      this.authorize && `Authorization: ${this.authorize(method, uri)}`,
      ...this.standingHeaders,
      ...headers,
    ]
    this.socket.write(`${lines.filter(Boolean).join('\r\n')}\r\n\r\n`)
  }
}
