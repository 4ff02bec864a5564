import { casings, garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { describeTracks } from '../../src/source/rtsp/tracks'
import { rtpPacket } from '../support/mock-rtsp'

const BASE = 'rtsp://cam/live?channel=1'
const SLICE = Buffer.of(0x65, 1)
const ONE_AAC_FRAME = Buffer.of(0, 16, 0, 8, 9)

function description({ type = 96, recase = String, between = ';', lineEnd = '\r\n' } = {}) {
  const options = (pairs: string[][]) =>
    pairs.map(([name, value]) => `${recase(name)}=${value}`).join(between)
  const video = { 'packetization-mode': '1', 'sprop-parameter-sets': 'ZwE=,aAI=' }
  return [
    'v=0',
    'a=control:*',
    `m=video 0 RTP/AVP ${type}`,
    `a=rtpmap:${type} ${recase('H264')}/90000`,
    `a=fmtp:${type} ${options(Object.entries(video))}`,
    'a=control:trackID=1',
    'm=audio 0 RTP/AVP 97',
    `a=rtpmap:97 ${recase('mpeg4-generic')}/16000/1`,
    `a=fmtp:97 ${options(Object.entries({ SizeLength: '13', config: '1408' }))}`,
    'a=control:rtsp://cam/sound',
    '',
  ].join(lineEnd)
}

function play(sdp: string) {
  const heard = []
  const take = (packet) => heard.push(packet)
  const { video, sound, uri } = describeTracks(sdp, BASE, { picture: take, sound: take })
  video?.read?.(rtpPacket(SLICE, 0, 0, true))
  sound?.read?.(rtpPacket(ONE_AAC_FRAME, 0, 0, true))
  return { heard, uris: [uri, video?.uri, sound?.uri] }
}

test('a description gives the same tracks in any case, spacing and line end', () => {
  const layouts = fc.record({
    type: fc.integer({ min: 96, max: 127 }),
    recase: casings,
    between: fc.constantFrom(';', '; ', ' ; '),
    lineEnd: fc.constantFrom('\r\n', '\n', ' \r\n'),
  })
  holds(
    fc.property(layouts, (layout) => {
      expect(play(description(layout))).toMatchObject({
        uris: [BASE, `${BASE}/trackID=1`, 'rtsp://cam/sound'],
        heard: [
          { codec: 'h264', nals: [Buffer.of(0x67, 1), Buffer.of(0x68, 2), SLICE] },
          { format: { sampleRate: 16_000, channels: 1 }, data: Buffer.of(9) },
        ],
      })
    })
  )
})

test('a garbled description gives addresses of one line, and packets with a time', () => {
  holds(
    fc.property(garbled(description()), (sdp) => {
      const { heard, uris } = play(sdp)
      expect(uris.join()).not.toMatch(/[\r\n]/)
      for (const { time } of heard) expect(time).toBe(0)
    })
  )
})

test('a megabyte of options is read in one pass', () => {
  const sdp = description().replace('packetization-mode=1', 'a'.repeat(1_000_000))
  expect(play(sdp).heard[0].nals).toHaveLength(3)
})
