import { createHash, createHmac } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { on, type EventEmitter } from 'node:events'
import { connect } from 'node:net'
import { field, isReplyTo, masked, message, readFields } from './stun'

const PATIENCE_MS = 4000
const RESEND_MS = 500
const INTEGRITY_BYTES = 24
const METHOD = { allocate: 0x3, refresh: 0x4 }
const FIELD = {
  ...{ username: 0x6, integrity: 0x8, error: 0x9, lifetime: 0xd },
  ...{ realm: 0x14, nonce: 0x15, relayed: 0x16, transport: 0x19 },
}

const UDP = 17
export const GRANTED = 0

export interface Login {
  username: string
  credential: string
}

interface Line {
  socket: EventEmitter
  replyEvent: string
  send(bytes: Buffer): void
  close(): void
}

const LINES = {
  udp(address: string, port: number): Line {
    const socket = createSocket('udp4')
    const send = (bytes: Buffer) => socket.send(bytes, port, address)
    return { socket, replyEvent: 'message', send, close: () => socket.close() }
  },
  tcp(address: string, port: number): Line {
    const socket = connect(port, address)
    const send = (bytes: Buffer) => socket.write(bytes)
    return { socket, replyEvent: 'data', send, close: () => socket.destroy() }
  },
}

export type Transport = keyof typeof LINES

/** As much of RFC 8656 as opens a relayed port. It resolves once the relay has asked for a login. */
export async function connectToRelay(transport: Transport, address: string, port: number) {
  const line = LINES[transport](address, port)
  line.socket.on('error', () => {})

  async function exchange(request: Buffer) {
    const signal = AbortSignal.timeout(PATIENCE_MS)
    const replies = on(line.socket, line.replyEvent, { signal })
    const resend = transport === 'udp' ? setInterval(line.send, RESEND_MS, request) : undefined
    line.send(request)
    try {
      for await (const [reply] of replies) if (isReplyTo(request, reply)) return readFields(reply)
    } catch (error) {
      if (!signal.aborted) throw error
    } finally {
      clearInterval(resend)
    }
    throw new Error('no answer')
  }

  const challenge = await exchange(message(METHOD.allocate, [wanted(UDP)])).catch((error) => {
    line.close()
    throw error
  })
  const realm = challenge.get(FIELD.realm)
  const nonce = challenge.get(FIELD.nonce)

  /** Each request resolves with its error code, or GRANTED. */
  function as({ username, credential }: Login) {
    const key = createHash('md5').update(`${username}:${realm}:${credential}`).digest()
    const identity = [
      field(FIELD.username, Buffer.from(username)),
      field(FIELD.realm, realm!),
      field(FIELD.nonce, nonce!),
    ]
    let relayed: Buffer | undefined

    async function request(method: number, ...fields: Buffer[]) {
      const unsigned = message(method, [...fields, ...identity], INTEGRITY_BYTES)
      const signature = field(FIELD.integrity, createHmac('sha1', key).update(unsigned).digest())
      const reply = await exchange(Buffer.concat([unsigned, signature]))
      relayed ??= reply.get(FIELD.relayed)
      const error = reply.get(FIELD.error)
      return error ? error[2]! * 100 + error[3]! : GRANTED
    }

    return {
      request,
      allocate: (protocol = UDP) => request(METHOD.allocate, wanted(protocol)),
      release: () => request(METHOD.refresh, field(FIELD.lifetime, Buffer.alloc(4))),
      relayedAddress: () => masked(relayed!.subarray(4)).join('.'),
    }
  }

  return { asksForLogin: Boolean(realm && nonce), as, send: line.send, close: line.close }
}

function wanted(protocol: number) {
  return field(FIELD.transport, Buffer.of(protocol, 0, 0, 0))
}
