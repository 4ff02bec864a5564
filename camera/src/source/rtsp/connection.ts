import { connect as connectTcp, type Socket } from 'node:net'
import { connect as connectTls } from 'node:tls'
import { recordReader } from '../../media/records'
import { hostnameOf, type Address, type Login } from '../address'
import { SourceError } from '../feed'
import { authorizer, type Authorize } from './authorization'

const INTERLEAVED = 0x24
const MAX_MESSAGE_BYTES = 64_000
const UNAUTHORIZED = 401

export interface Reply {
  status: number
  headers(name: string): string[]
  body: string
}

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
    const read = recordReader(messageSize, (message) => this.receive(message))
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
    const head = Buffer.of(INTERLEAVED, channel, packet.length >> 8, packet.length & 0xff)
    this.socket.write(Buffer.concat([head, packet]))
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

  private receive(message: Buffer) {
    if (message[0] === INTERLEAVED) return this.onPacket?.(message[1]!, message.subarray(4))
    const text = message.toString()
    if (text.startsWith('HTTP/')) throw new SourceError('failed', 'that port is not for RTSP')
    const status = /^RTSP\/\S+ (\d+)/.exec(text)?.[1]
    if (!status) return
    const headEnd = text.indexOf('\r\n\r\n')
    this.pending?.resolve({
      status: Number(status),
      headers: (name) => headerValues(text.slice(0, headEnd), name),
      body: text.slice(headEnd + 4),
    })
  }
}

function messageSize(bytes: Buffer) {
  if (bytes[0] === INTERLEAVED) return bytes.length < 4 ? undefined : 4 + bytes.readUInt16BE(2)
  const isText = bytes[0]! >= 0x41 && bytes[0]! <= 0x5a
  if (!isText) return 1
  const headEnd = bytes.indexOf('\r\n\r\n')
  const [length] = headerValues(bytes.toString('latin1', 0, Math.max(headEnd, 0)), 'content-length')
  const size = headEnd < 0 ? undefined : headEnd + 4 + (Math.abs(parseInt(length ?? '')) || 0)
  if ((size ?? bytes.length) > MAX_MESSAGE_BYTES) throw new SourceError('failed', 'it is not RTSP')
  return size
}

function headerValues(head: string, name: string) {
  return [...head.matchAll(new RegExp(`^${name}:(.*)$`, 'gim'))].map((match) => match[1]!.trim())
}
