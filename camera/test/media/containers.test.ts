import { buffers, cutters, damaged, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { aacFormat } from '../../src/media/aac'
import { flvNals } from '../../src/media/access-units'
import { FLV_SOUND_HEADER, flvAacConfigTag, flvReader, flvSoundTag } from '../../src/media/flv'
import { ivfFrame, ivfHeader, ivfReader } from '../../src/media/ivf'
import { joinNals, splitAtStartCodes } from '../../src/media/nal'
import { nalUnits } from '../support/nal-units'

const units = fc.array(nalUnits([0x41]), { minLength: 1, maxLength: 3 })
const frames = fc.array(fc.record({ nals: units, time: fc.nat(2 ** 23), shift: fc.nat(500) }))

function bigEndian(value: number, length: number) {
  return Buffer.from(value.toString(16).padStart(2 * length, '0'), 'hex')
}

function videoTag(kind: number, time: number, shift: number, parts: Buffer[]) {
  const body = Buffer.concat([Buffer.of(0x27, kind), bigEndian(shift, 3), ...parts])
  const head = [Buffer.of(9), bigEndian(body.length, 3), bigEndian(time, 3), Buffer.alloc(4)]
  return Buffer.concat([...head, body, bigEndian(11 + body.length, 4)])
}

const videos = fc
  .record({ sps: units, pps: units, sent: frames, lengthBytes: fc.constantFrom(1, 2, 4) })
  .map(({ sps, pps, sent, lengthBytes }) => {
    const sized = (nals, size) => nals.flatMap((nal) => [bigEndian(nal.length, size), nal])
    const avcC = [
      Buffer.of(1, 66, 0, 30, 0xfb + lengthBytes, 0xe0 + sps.length),
      ...[...sized(sps, 2), Buffer.of(pps.length), ...sized(pps, 2)],
    ]
    const tags = sent.map(({ nals, time, shift }) =>
      videoTag(1, time, shift, sized(nals, lengthBytes))
    )
    return {
      flv: Buffer.concat([FLV_SOUND_HEADER, videoTag(0, 0, 0, avcC), ...tags]),
      pictures: sent.map(({ nals, time, shift }, index) => ({
        nals: index === 0 ? [...sps, ...pps, ...nals] : nals,
        time: time + shift,
      })),
    }
  })

function picturesInFlv(pieces: Buffer[]) {
  const pictures = []
  const nalsOf = flvNals()
  pieces.forEach(flvReader((packet) => pictures.push({ nals: nalsOf(packet), time: packet.time })))
  return pictures
}

const ivfOf = (sent) =>
  Buffer.concat([
    ivfHeader('h264'),
    ...sent.map(({ nals, time }) => ivfFrame({ key: false, data: joinNals(nals) }, time)),
  ])

function picturesInIvf(pieces: Buffer[]) {
  const pictures = []
  pieces.forEach(ivfReader((data, time) => pictures.push({ nals: splitAtStartCodes(data), time })))
  return pictures
}

test('FLV gives the same sound however the pipe cuts it, also as its time wraps', () => {
  holds(
    fc.property(fc.array(buffers(80, 1)), cutters, (sent, cut) => {
      const config = Buffer.from([0x11, 0x88])
      const packets = sent.map((data, index) => ({ data, config, time: index * 2 ** 29 }))
      const tags = packets.map(({ data, time }) => flvSoundTag('aac', time % 2 ** 31, data))
      const received = []
      const read = flvReader((packet) => received.push(packet))
      cut(Buffer.concat([FLV_SOUND_HEADER, flvAacConfigTag(config), ...tags])).forEach(read)
      expect(received).toEqual(packets)
    })
  )
})

test('FLV and IVF give the same pictures however the pipe cuts them', () => {
  holds(
    fc.property(videos, cutters, ({ flv, pictures }, cut) => {
      expect(picturesInFlv(cut(flv))).toEqual(pictures)
      expect(picturesInIvf(cut(ivfOf(pictures)))).toEqual(pictures)
    }),
    50
  )
})

test.each([
  ['FLV', picturesInFlv, videos.map(({ flv }) => flv)],
  ['IVF', picturesInIvf, frames.map(ivfOf)],
])('damaged %s reads the same whole as in pieces', (_, read, files) => {
  holds(
    fc.property(damaged(files), cutters, (file, cut) => {
      expect(read(cut(file))).toEqual(read([file]))
    }),
    50
  )
})

test('an FLV picture that ends inside its own header is left out', () => {
  const tag = Buffer.from('0900000200000000000000' + '2701' + '0000000d', 'hex')
  expect(picturesInFlv([FLV_SOUND_HEADER, tag])).toEqual([])
})

test('only mono or stereo AAC-LC at a standard rate has a format', () => {
  const rates = [96, 88.2, 64, 48, 44.1, 32, 24, 22.05, 16, 12, 11.025, 8, 7.35]
  const kinds = fc.oneof(fc.constant(2), fc.nat(31))
  holds(
    fc.property(kinds, fc.nat(15), fc.nat(15), buffers(3), (kind, rate, channels, rest) => {
      const config = Buffer.concat([bigEndian(kind * 2048 + rate * 128 + channels * 8, 2), rest])
      const isPlain = kind === 2 && rate < rates.length && [1, 2].includes(channels)
      const sampleRate = Math.round(rates[rate] * 1000)
      expect(aacFormat(config)).toEqual(
        isPlain ? { codec: 'aac', sampleRate, channels, config } : undefined
      )
      expect(aacFormat(config.subarray(0, 1))).toBeUndefined()
    })
  )
})
