import { casings, garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readOffer, ROTATION_URI } from '../../src/live/offer'

function offer([h264, repair, vp8, opus]: unknown[], recase = String, lineEnd = '\r\n') {
  return [
    'v=0',
    `m=video 9 UDP/TLS/RTP/SAVPF ${vp8} ${h264} ${repair}`,
    'a=mid:0',
    `a=extmap:3 ${ROTATION_URI}`,
    `a=rtpmap:${vp8} ${recase('VP8')}/90000`,
    `a=rtpmap:${h264} ${recase('H264')}/90000`,
    `a=fmtp:${h264} packetization-mode=1`,
    `a=rtpmap:${repair} rtx/90000`,
    `a=fmtp:${repair} apt=${h264}`,
    `m=audio 9 UDP/TLS/RTP/SAVPF ${opus} 0`,
    'a=mid:1',
    'a=recvonly',
    `a=rtpmap:${opus} ${recase('opus')}/48000/2`,
    'a=rtpmap:0 PCMU/8000',
  ].join(lineEnd)
}

test('an offer gives the numbers that the viewer chose', () => {
  const types = fc.uniqueArray(fc.integer({ min: 35, max: 127 }), { minLength: 4, maxLength: 4 })
  holds(
    fc.property(types, casings, fc.constantFrom('\r\n', '\n'), (numbers, recase, lineEnd) => {
      const [h264, repairType, vp8, opus] = numbers
      expect(readOffer(offer(numbers, recase, lineEnd))).toMatchObject({
        video: {
          mid: '0',
          rotationId: 3,
          codecs: { h264: { payloadType: h264, repairType }, vp8: { payloadType: vp8 } },
        },
        audio: { mid: '1', payloadType: opus, wanted: true, talks: false, voiceType: 0 },
      })
    })
  )
})

test('a garbled offer gives only numbers that fit in a packet', () => {
  const offers = garbled(offer([96, 97, 98, 111]), offer([96, 300, '', 128]))
  holds(
    fc.property(offers, (sdp) => {
      const { video, audio } = readOffer(sdp)
      const { h264, vp8 } = video?.codecs ?? {}
      const types = [h264?.payloadType, h264?.repairType, vp8?.payloadType, audio?.payloadType]
      for (const type of types) expect(String(type ?? 0)).toMatch(/^(\d\d?|1[01]\d|12[0-7])$/)
      expect(String(video?.rotationId ?? 1)).toMatch(/^([1-9]|1[0-4])$/)
    })
  )
})

test('extension number 0, which stands for padding, is not used', () => {
  const sdp = offer([96, 97, 98, 111]).replace('extmap:3', 'extmap:0')
  expect(readOffer(sdp).video.rotationId).toBeUndefined()
})
