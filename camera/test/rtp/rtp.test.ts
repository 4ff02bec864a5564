import { holds } from '@test/properties'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { readFeedback } from '../../src/rtp/feedback'
import { MAX_PAYLOAD_BYTES, splitFrame } from '../../src/rtp/payloads'
import { RtpStream } from '../../src/rtp/stream'
import { accessUnit, makeFrame, PPS, SPS } from '../live/fakes'

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex')
const payloadsOf = (frame) =>
  splitFrame(frame).map(({ prefix, body }) => Buffer.concat([Buffer.from(prefix), body]))

function joinUnits(payloads: Buffer[]) {
  const units: Buffer[] = []
  for (const payload of payloads) {
    if ((payload[0] & 0x1f) !== 28) units.push(payload)
    else {
      if (payload[1] & 0x80) units.push(Buffer.of((payload[0] & 0xe0) | (payload[1] & 0x1f)))
      units.push(Buffer.concat([units.pop(), payload.subarray(2)]))
    }
  }
  return units
}

describe('payloads', () => {
  it('carries slices of any size whole, within the MTU', () => {
    const slices = fc.array(fc.integer({ min: 0, max: 5000 }), { minLength: 1, maxLength: 4 })
    const property = fc.property(slices, (sizes) => {
      const units = sizes.map((size) => Buffer.from([0x41, ...Array(size).keys()]))
      const payloads = payloadsOf({ ...makeFrame(), data: accessUnit(...units) })
      expect(joinUnits(payloads).map((unit) => unit.toString('hex'))).toEqual(
        units.map((unit) => unit.toString('hex'))
      )
      expect(Math.max(...payloads.map(({ length }) => length))).toBeLessThanOrEqual(
        MAX_PAYLOAD_BYTES
      )
    })
    holds(property)
  })

  it('puts the parameter sets before a keyframe that lacks them, and drops SEI', () => {
    const data = accessUnit(hex('0605'), hex('6501'))
    expect(payloadsOf({ ...makeFrame({ key: true }), data })).toEqual([SPS, PPS, hex('6501')])
  })

  it('marks only the first part of a VP8 frame as its start', () => {
    const frame = { data: Buffer.alloc(3000), format: { codec: 'vp8' } }
    expect(payloadsOf(frame).map((payload) => payload[0])).toEqual([0x10, 0, 0])
  })
})

describe('stream', () => {
  it('wraps the sequence number and the timestamp', () => {
    const stream = new RtpStream()
    stream.nextSequence = 0xffff
    const packet = { payloadType: 96, timestamp: 2 ** 40 + 5, marker: true }
    const write = () => stream.write({ ...packet, payload: { prefix: [], body: hex('aa') } })
    expect(write().subarray(0, 8)).toEqual(hex('80e0 ffff 00000005'))
    expect(write().readUInt16BE(2)).toBe(0)
  })

  it('reports the time in NTP form', () => {
    expect(new RtpStream().senderReport(1500, 9).subarray(8, 20)).toEqual(
      hex('83aa7e81 80000000 00000009')
    )
  })
})

describe('feedback', () => {
  const SOURCES = '00000001 00000002'

  it('reads lost packets and a keyframe request from a compound packet', () => {
    const compound = hex(`80c90001 00000001 81cd0003 ${SOURCES} fffe 0005 81ce0002 ${SOURCES}`)
    expect(readFeedback(compound)).toEqual({
      arrivals: [],
      missing: [0xfffe, 0xffff, 1],
      wantsKeyframe: true,
    })
  })

  it('reads arrival times from each kind of status chunk', () => {
    const run = '2001'
    const twoBit = 'c900'
    const oneBit = 'a000'
    const deltas = '04 fffc 08 0c'
    const packet = hex(
      `8fcd0007 ${SOURCES} 000a 0009 00000200 ${run}${twoBit}${oneBit} ${deltas} 00`
    )
    const { arrivals } = readFeedback(packet)
    expect(arrivals.map(({ at }) => at)).toEqual([129, null, 128, 130, null, null, null, null, 133])
    expect(arrivals.map(({ sequence }) => sequence)).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18])
  })

  it('reads any arrival times to a quarter of a millisecond', () => {
    const deltas = fc.option(fc.oneof(fc.nat(255), fc.integer({ min: -32_768, max: 32_767 })))
    const word = (value: number) => [(value >> 8) & 0xff, value & 0xff]
    const property = fc.property(fc.nat(0xffff), fc.array(deltas), (first, quarters) => {
      const fields = quarters.map((delta) => {
        if (delta === null) return []
        return delta >= 0 && delta <= 255 ? [delta] : word(delta)
      })
      const runsOfOne = fields.flatMap(({ length }) => word((length << 13) | 1))
      const head = [...hex(SOURCES), ...word(first), ...word(quarters.length), 0, 0, 2, 0]
      const body = [...head, ...runsOfOne, ...fields.flat(), 0, 0, 0]
      const packet = Buffer.from([0x8f, 205, ...word(body.length >> 2), ...body])
      let at = 128
      const expected = quarters.map((delta, index) => ({
        sequence: (first + index) % 2 ** 16,
        at: delta === null ? null : (at += delta / 4),
      }))
      expect(readFeedback(packet).arrivals).toEqual(expected)
    })
    holds(property)
  })

  it('reads any lost packets', () => {
    const later = fc.subarray(Array.from({ length: 16 }, (_, index) => index + 1))
    const property = fc.property(fc.nat(0xffff), later, (first, steps) => {
      const packet = hex(`81cd0003 ${SOURCES} 0000 0000`)
      const mask = steps.reduce((sum, step) => sum + 2 ** (step - 1), 0)
      packet.writeUInt32BE(first * 2 ** 16 + mask, 12)
      const missing = [0, ...steps].map((step) => (first + step) % 2 ** 16)
      expect(readFeedback(packet).missing).toEqual(missing)
    })
    holds(property)
  })

  it('takes no more arrivals from one packet than there are sequence numbers', () => {
    const allLost = `8fcd0008 ${SOURCES} 0000 ffff 00000000 ${'1fff'.repeat(8)}`
    expect(readFeedback(hex(allLost.repeat(30))).arrivals.length).toBeLessThanOrEqual(2 ** 16)
  })

  it('takes any bytes without throwing', () => {
    const header = fc.constantFrom('8fcd0020', '81cd0020', '8fcd0000', '')
    const property = fc.property(header, fc.uint8Array({ maxLength: 80 }), (start, rest) => {
      const { arrivals } = readFeedback(Buffer.concat([hex(start), rest]))
      expect(arrivals.every(({ at }) => at === null || Number.isFinite(at))).toBe(true)
    })
    holds(property)
  })
})
