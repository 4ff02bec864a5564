// Not node-datachannel's packetizer, which writes no transport-wide number and can be given no
// rotation, nor its RtcpSrReporter, which dates a frame by its sending and so loses lip sync.
import { randomInt } from 'node:crypto'
import type { Payload } from './payloads'

const NTP_EPOCH_SECONDS = 2_208_988_800

export interface HeaderExtension {
  id: number
  bytes: number[]
}

export interface RtpPacket {
  payloadType: number
  /** In ticks of the stream's clock. It may exceed 32 bits. */
  timestamp: number
  marker: boolean
  payload: Payload
}

/** Numbers and writes the packets of one synchronisation source (RFC 3550). */
export class RtpStream {
  readonly ssrc = randomInt(1, 2 ** 32)
  /** SRTP mistakes a wrap for a replay when the first packets are lost around it. */
  nextSequence = randomInt(2 ** 15)
  private packets = 0
  private octets = 0

  write(
    { payloadType, timestamp, marker, payload }: RtpPacket,
    extensions: HeaderExtension[] = []
  ) {
    const head = [...extensionBlock(extensions), ...payload.prefix]
    const packet = Buffer.allocUnsafe(12 + head.length + payload.body.length)
    packet[0] = extensions.length > 0 ? 0x90 : 0x80
    packet[1] = (marker ? 0x80 : 0) | payloadType
    packet.writeUInt16BE(this.nextSequence, 2)
    packet.writeUInt32BE(uint32(timestamp), 4)
    packet.writeUInt32BE(this.ssrc, 8)
    packet.set(head, 12)
    packet.set(payload.body, 12 + head.length)
    this.nextSequence = (this.nextSequence + 1) & 0xffff
    this.packets++
    this.octets += payload.prefix.length + payload.body.length
    return packet
  }

  /** Ties `timestamp` to the camera's clock, which lets a viewer keep sound and picture in step. */
  senderReport(now: number, timestamp: number) {
    const report = Buffer.from([0x80, 200, 0, 6, ...new Array<number>(24).fill(0)])
    const seconds = now / 1000
    const fields = [
      this.ssrc,
      Math.floor(seconds) + NTP_EPOCH_SECONDS,
      Math.floor((seconds % 1) * 2 ** 32),
      timestamp,
      this.packets,
      this.octets,
    ]
    fields.forEach((field, index) => report.writeUInt32BE(uint32(field), 4 + index * 4))
    return report
  }
}

/** The one-byte form of RFC 8285. */
function extensionBlock(extensions: HeaderExtension[]) {
  if (extensions.length === 0) return []
  const body = extensions.flatMap(({ id, bytes }) => [(id << 4) | (bytes.length - 1), ...bytes])
  while (body.length % 4 !== 0) body.push(0)
  return [0xbe, 0xde, 0, body.length / 4, ...body]
}

function uint32(value: number) {
  return Math.round(value) >>> 0
}
