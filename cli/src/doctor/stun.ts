import { randomBytes } from 'node:crypto'

const COOKIE = Buffer.from('2112a442', 'hex')
const HEADER_BYTES = 20

/** A STUN message (RFC 8489). Its length also counts the bytes that the caller will append. */
export function message(type: number, fields: Buffer[], bytesToFollow = 0) {
  const body = Buffer.concat(fields)
  const length = uint16(body.length + bytesToFollow)
  return Buffer.concat([uint16(type), length, COOKIE, randomBytes(12), body])
}

export function field(type: number, value: Uint8Array) {
  return Buffer.concat([uint16(type), uint16(value.length), value, Buffer.alloc(-value.length & 3)])
}

export function isReplyTo(request: Buffer, reply: Buffer) {
  return reply.subarray(4, HEADER_BYTES).equals(request.subarray(4, HEADER_BYTES))
}

export function readFields(reply: Buffer) {
  const fields = new Map<number, Buffer>()
  for (let at = HEADER_BYTES; at + 4 <= reply.length;) {
    const length = reply.readUInt16BE(at + 2)
    fields.set(reply.readUInt16BE(at), reply.subarray(at + 4, at + 4 + length))
    at += 4 + length + (-length & 3)
  }
  return fields
}

/** Hides or reveals a port or an IPv4 address. */
export function masked(bytes: Buffer) {
  return bytes.map((byte, index) => byte ^ COOKIE[index]!)
}

export function uint16(value: number) {
  return Buffer.of(value >> 8, value & 0xff)
}
