import { recordReader } from '../../media/records'
import { SourceError } from '../feed'

const INTERLEAVED = 0x24
const MAX_MESSAGE_BYTES = 64_000
/** A server's own request is skipped up to the version in its first line, and then as a whole. */
const TEXT_STARTS = ['RTSP/', 'HTTP/']
const EMPTY_LINE = /\r?\n\r?\n/

export interface Reply {
  status: number
  headers(name: string): string[]
  body: string
}

interface MessageEvents {
  packet(channel: number, packet: Buffer): void
  reply(reply: Reply): void
}

/** Reads replies and packets (RFC 2326), and skips what is neither. Throws a SourceError. */
export function messageReader(events: MessageEvents) {
  return recordReader(messageSize, (message) => {
    if (message[0] === INTERLEAVED) return events.packet(message[1]!, message.subarray(4))
    const text = message.toString()
    if (text.startsWith('HTTP/')) throw new SourceError('failed', 'that port is not for RTSP')
    const status = /^RTSP\/\S+ (\d+)/.exec(text)?.[1]
    if (!status) return
    const head = headOf(text)!
    events.reply({
      status: Number(status),
      headers: (name) => headerValues(head, name),
      body: text.slice(head.length),
    })
  })
}

export function packetMessage(channel: number, packet: Buffer) {
  const head = Buffer.of(INTERLEAVED, channel, packet.length >> 8, packet.length & 0xff)
  return Buffer.concat([head, packet])
}

function messageSize(bytes: Buffer) {
  if (bytes[0] === INTERLEAVED) return bytes.length < 4 ? undefined : 4 + bytes.readUInt16BE(2)
  const start = bytes.toString('latin1', 0, 5)
  if (!TEXT_STARTS.some((each) => each.startsWith(start))) return 1
  const head = headOf(bytes.toString('latin1', 0, MAX_MESSAGE_BYTES))
  const size = head === undefined ? undefined : head.length + bodySize(head)
  if ((size ?? bytes.length) >= MAX_MESSAGE_BYTES) throw new SourceError('failed', 'it is not RTSP')
  return size
}

/** With the empty line that ends it. */
function headOf(text: string) {
  const end = EMPTY_LINE.exec(text)
  return end ? text.slice(0, end.index + end[0].length) : undefined
}

function bodySize(head: string) {
  const [length = ''] = headerValues(head, 'content-length')
  return Math.abs(parseInt(length)) || 0
}

function headerValues(head: string, name: string) {
  return [...head.matchAll(new RegExp(`^${name}:(.*)$`, 'gim'))].map((match) => match[1]!.trim())
}
