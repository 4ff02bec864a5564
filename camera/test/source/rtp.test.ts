import { buffers, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aacFormat } from '../../src/media/aac'
import { toAnnexB } from '../../src/media/nal'
import { aacDepacketizer, rtpReader, videoDepacketizer } from '../../src/source/rtsp/rtp'
import { packetize, rtpPacket } from '../support/mock-rtsp'
import { nalUnits } from '../support/nal-units'

const slice = (...bytes: number[]) => Buffer.from([0x41, ...bytes])
const AAC = aacFormat(Buffer.from('1408', 'hex'))!

function receiver(codec = 'h264') {
  const pictures = []
  const read = rtpReader(
    90_000,
    videoDepacketizer(codec, [], (each) => pictures.push(each))
  )
  return { pictures, read }
}

test('a frame is whole with its last packet, also as the counters wrap', () => {
  const frames = fc.array(fc.array(nalUnits([0x41]), { minLength: 1, maxLength: 3 }))
  const property = fc.property(frames, fc.integer({ min: 3, max: 40 }), (sent, size) => {
    const { pictures, read } = receiver()
    let sequence = 65_530
    for (const [index, nals] of sent.entries()) {
      packetize(nals, size).forEach((payload, at, all) => {
        read(rtpPacket(payload, sequence++, 2 ** 32 - 9000 + index * 9000, at === all.length - 1))
      })
      expect(pictures[index]).toEqual({ codec: 'h264', nals, time: index * 100 })
    }
  })
  holds(property)
})

test('H.265 units come whole alone, in fragments or several to a packet', () => {
  const ways = {
    alone: (nals) => nals,
    together: (nals) => [Buffer.from([96, 1, ...nals.flatMap((nal) => [0, nal.length, ...nal])])],
    inFragments: (nals) =>
      nals.flatMap((nal) => [
        Buffer.from([98, 1, 0x80 | 19, ...nal.subarray(2, 9)]),
        Buffer.from([98, 1, 19, ...nal.subarray(9, 30)]),
        Buffer.from([98, 1, 0x40 | 19, ...nal.subarray(30)]),
      ]),
  }
  const units = fc.array(nalUnits([19 << 1, 1]), { minLength: 1, maxLength: 4 })
  const property = fc.property(units, fc.constantFrom(...Object.keys(ways)), (nals, way) => {
    const { pictures, read } = receiver('hevc')
    ways[way](nals).forEach((payload, at, all) => {
      read(rtpPacket(payload, at, 0, at === all.length - 1))
    })
    expect(pictures).toEqual([{ codec: 'hevc', nals, time: 0 }])
  })
  holds(property)
})

test('sources, an extension and padding are no part of a payload', () => {
  const extras = fc.record({ sources: fc.nat(15), words: fc.option(fc.nat(5)), pad: fc.nat(9) })
  const property = fc.property(buffers(40, 1), extras, (payload, { sources, words, pad }) => {
    const filler = (length: number, value = 0xee) => Array(length).fill(value)
    const extension = words === null ? [] : [0xbe, 0xde, 0, words, ...filler(4 * words)]
    const body = [...filler(4 * sources), ...extension, ...payload, ...filler(pad, pad)]
    const packet = rtpPacket(Buffer.from(body), 0, 0, false)
    packet[0] |= sources | (words === null ? 0 : 0x10) | (pad ? 0x20 : 0)
    const payloads = []
    rtpReader(8000, (each) => payloads.push(each.payload))(packet)
    expect(payloads).toEqual([payload])
  })
  holds(property)
})

test('AAC frames keep their bytes and times, in shared packets or in fragments', () => {
  const groups = fc.array(fc.array(nalUnits([0x21]), { minLength: 1, maxLength: 3 }))
  const property = fc.property(groups, fc.integer({ min: 9, max: 70 }), (sent, most) => {
    const sounds = []
    const depacketize = aacDepacketizer(AAC, ({ data, time }) => sounds.push({ data, time }))
    for (const frames of sent) {
      const time = sounds.length * 64
      const sizes = frames.flatMap(({ length }) => [length >> 5, (length << 3) & 0xff])
      const data = Buffer.concat(frames)
      const step = frames.length === 1 ? most : data.length
      for (let at = 0; at < data.length; at += step) {
        const payload = Buffer.from([
          0,
          8 * sizes.length,
          ...sizes,
          ...data.subarray(at, at + step),
        ])
        depacketize({ payload, time })
      }
    }
    expect(sounds).toEqual(sent.flat().map((data, index) => ({ data, time: index * 64 })))
  })
  holds(property)
})

test('a frame of countless units is dropped, and the next one is read', () => {
  const { pictures, read } = receiver()
  const countless = Buffer.concat([slice(1), Buffer.alloc(800_000, Buffer.of(0, 0, 1, 0x41))])
  const payloads = packetize([countless], 60_000)
  payloads.forEach((payload, at) => read(rtpPacket(payload, at, 0, at === payloads.length - 1)))
  read(rtpPacket(slice(2), payloads.length, 9000, true))
  expect(pictures.map(({ nals }) => nals)).toEqual([[slice(2)]])
})

test('units that never make a picture do not pile up', () => {
  const { pictures, read } = receiver()
  const sei = rtpPacket(Buffer.of(6, 1), 0, 0, true)
  for (let count = 0; count < 200_000; count++) read(sei)
  read(rtpPacket(slice(1), 1, 0, true))
  expect(pictures[0].nals.length).toBeLessThan(40_000)
})

test('malformed packets throw nothing', () => {
  const property = fc.property(
    fc.array(fc.uint8Array({ maxLength: 40, size: 'max' })),
    (packets) => {
      const depacketizers = [
        videoDepacketizer('h264', [], () => {}),
        videoDepacketizer('hevc', [], () => {}),
        aacDepacketizer(AAC, () => {}),
      ]
      for (const read of depacketizers.map((each) => rtpReader(8000, each))) {
        for (const bytes of packets) {
          expect(() => read(Buffer.from(bytes))).not.toThrow()
          expect(() => read(rtpPacket(Buffer.from(bytes), 0, 0, true))).not.toThrow()
        }
      }
    }
  )
  holds(property)
})

test.for([
  ['no', false],
  ['every', true],
])('frames come whole from a camera that marks %s packet', ([, marker]) => {
  const { pictures, read } = receiver()
  for (let index = 0; index < 8; index++)
    read(rtpPacket(slice(index + 1), index, index >> 1, marker))
  expect(pictures.at(-1).nals).toEqual([slice(5), slice(6)])
})

test('units joined by start codes are taken apart', () => {
  const { pictures, read } = receiver()
  const nals = [Buffer.from([0x67, 1]), Buffer.from([0x68, 2]), slice(3)]
  read(rtpPacket(toAnnexB(nals).subarray(3), 0, 0, true))
  expect(pictures[0].nals).toEqual(nals)
})

test('a unit that lost a fragment is left out', () => {
  const { pictures, read } = receiver()
  const [first, , last] = packetize([slice(1, 2, 3, 4, 5, 6)], 4)
  read(rtpPacket(first, 0, 0, false))
  read(rtpPacket(last, 2, 0, true))
  expect(pictures).toEqual([])
})

test('AAC frames may share a packet, or span two', () => {
  const sounds = []
  const read = rtpReader(
    16_000,
    aacDepacketizer(AAC, ({ data, time }) => sounds.push([[...data], time]))
  )
  read(rtpPacket(Buffer.from([0, 32, 0, 8, 0, 16, 1, 2, 3]), 0, 0, true))
  read(rtpPacket(Buffer.from([0, 16, 0, 24, 4, 5]), 1, 2048, false))
  read(rtpPacket(Buffer.from([0, 16, 0, 24, 6]), 2, 2048, true))
  expect(sounds).toEqual([
    [[1], 0],
    [[2, 3], 64],
    [[4, 5, 6], 128],
  ])
})
