import { createHash, createHmac, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { connect } from 'node:net'

const COOKIE = Buffer.from('2112a442', 'hex')
const HEADER_BYTES = 20
const INTEGRITY_BYTES = 24
const METHOD = { allocate: 0x3, refresh: 0x4, permit: 0x8, send: 0x16 }
const FIELD = {
  ...{ username: 0x6, integrity: 0x8, error: 0x9, peer: 0x12, data: 0x13 },
  ...{ realm: 0x14, nonce: 0x15, relayed: 0x16, transport: 0x19 },
}

export const UDP = 17
export const TCP = 6
export const GRANTED = 0

/** As much of RFC 8656 over TCP as shows what a relay allows. A request gives its error code. */
export async function turnClient(host: string, login: { username: string; credential: string }) {
  const socket = connect(3478, host).on('error', () => {})
  await once(socket, 'connect')
  async function exchange(request: Buffer) {
    socket.write(request)
    return readFields((await once(socket, 'data'))[0])
  }

  const challenge = await exchange(message(METHOD.allocate, [transport(UDP)]))
  const [realm, nonce] = [challenge.get(FIELD.realm)!, challenge.get(FIELD.nonce)!]
  const key = createHash('md5').update(`${login.username}:${realm}:${login.credential}`).digest()
  const identity = [
    field(FIELD.username, Buffer.from(login.username)),
    field(FIELD.realm, realm),
    field(FIELD.nonce, nonce),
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
    allocate: (protocol = UDP) => request(METHOD.allocate, transport(protocol)),
    refresh: () => request(METHOD.refresh),
    permit: (address: string) => request(METHOD.permit, peer(address, 1)),
    send(address: string, port: number, text: string) {
      const data = field(FIELD.data, Buffer.from(text))
      socket.write(message(METHOD.send, [peer(address, port), data]))
    },
    relayedAddress: () => masked(relayed!.subarray(4)).join('.'),
    close: () => void socket.destroy(),
  }
}

function message(type: number, fields: Buffer[], bytesToFollow = 0) {
  const body = Buffer.concat(fields)
  const length = uint16(body.length + bytesToFollow)
  return Buffer.concat([uint16(type), length, COOKIE, randomBytes(12), body])
}

function field(type: number, value: Uint8Array) {
  return Buffer.concat([uint16(type), uint16(value.length), value, Buffer.alloc(-value.length & 3)])
}

function readFields(reply: Buffer) {
  const fields = new Map<number, Buffer>()
  for (let at = HEADER_BYTES; at < reply.length;) {
    const length = reply.readUInt16BE(at + 2)
    fields.set(reply.readUInt16BE(at), reply.subarray(at + 4, at + 4 + length))
    at += 4 + length + (-length & 3)
  }
  return fields
}

function transport(protocol: number) {
  return field(FIELD.transport, Buffer.of(protocol, 0, 0, 0))
}

function peer(address: string, port: number) {
  const bytes = Buffer.from(address.split('.').map(Number))
  return field(FIELD.peer, Buffer.concat([uint16(1), masked(uint16(port)), masked(bytes)]))
}

function masked(bytes: Buffer) {
  return bytes.map((byte, index) => byte ^ COOKIE[index]!)
}

function uint16(value: number) {
  return Buffer.of(value >> 8, value & 0xff)
}
