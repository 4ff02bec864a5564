import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aacFormat } from '../../src/media/aac'
import { toAnnexB } from '../../src/media/nal'
import { aacDepacketizer, rtpReader, videoDepacketizer } from '../../src/source/rtsp/rtp'
import { packetize, rtpPacket } from '../support/mock-rtsp'

const slice = (...bytes: number[]) => Buffer.from([0x41, ...bytes])
const AAC = aacFormat(Buffer.from('1408', 'hex'))!

function receiver() {
  const pictures = []
  const read = rtpReader(
    90_000,
    videoDepacketizer('h264', [], (each) => pictures.push(each))
  )
  return { pictures, read }
}

test('a frame is whole with its last packet, also as the counters wrap', () => {
  const nal = fc.array(fc.integer({ min: 1, max: 255 }), { maxLength: 60 }).map((b) => slice(...b))
  const frames = fc.array(fc.array(nal, { minLength: 1, maxLength: 3 }))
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
  fc.assert(property, { seed: 1 })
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
  fc.assert(property, { seed: 1 })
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
