import { Emitter } from '@homecam/protocol'
import { cameraNow } from '../../src/clock'
import { WarmBuffer } from '../../src/media/warm-buffer'

export const SPS = Buffer.from([0x67, 1, 2, 3])
export const PPS = Buffer.from([0x68, 4])

export function accessUnit(...units: Buffer[]) {
  return Buffer.concat(
    units.flatMap((unit) => [Buffer.from(Uint32Array.of(unit.length).buffer).reverse(), unit])
  )
}

export function makeFrame({ key = false, bytes = 100, at = cameraNow(), width = 1280 } = {}) {
  const slice = Buffer.alloc(bytes, key ? 0x65 : 0x41)
  const format = { codec: 'h264', width, height: 720, avcC: Buffer.of(), parameterSets: [SPS, PPS] }
  return { at, decodeAt: at, key, data: accessUnit(slice), format }
}

export function makeChannel() {
  const buffer = () => new WarmBuffer({ keepMs: 5000, maxBytes: 1e8 })
  const buffers = { hd: buffer(), sd: buffer(), vp8: buffer(), opus: buffer() }
  const channel = {
    ...buffers,
    leases: 0,
    status: { fault: null, hasSound: true, size: { width: 1280, height: 720 } },
    statusChanges: new Emitter(),
    video: (name) => lease(buffers[name]),
    opus: () => lease(buffers.opus),
    sound: buffers.opus,
  }
  function lease(leased) {
    channel.leases++
    return { buffer: leased, release: () => channel.leases-- }
  }
  return channel
}

export const TERMS = {
  mid: '0',
  codecs: { h264: { payloadType: 102, repairType: 103 }, vp8: { payloadType: 96 } },
  arrivalTimesId: 3,
  playoutDelayId: 5,
}

/** Reads a packet written under `TERMS`. */
export function readPacket(packet: Buffer) {
  return {
    payloadType: packet[1] & 0x7f,
    marker: packet[1] > 0x7f,
    sequence: packet.readUInt16BE(2),
    timestamp: packet.readUInt32BE(4),
    transportSequence: packet.readUInt16BE(17),
    playoutMinMs: (packet.readUInt16BE(20) >> 4) * 10,
    payload: packet.subarray(24),
  }
}
