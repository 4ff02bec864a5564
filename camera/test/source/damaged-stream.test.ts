import { damaged, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ivfFrame } from '../../src/media/ivf'
import { splitFrame } from '../../src/rtp/payloads'
import { rtpReader, videoDepacketizer } from '../../src/source/rtsp/rtp'
import { Session } from '../../src/source/session'
import { makePictures } from '../support/clips'
import { packetize, rtpPacket } from '../support/mock-rtsp'

function framesFrom(packets: Buffer[]) {
  const frames = []
  let now = 1_000_000
  const session = new Session({ picture: (frame) => frames.push(frame) }, () => (now += 100))
  const read = rtpReader(
    90_000,
    videoDepacketizer('h264', [], (picture) => session.picture(picture))
  )
  for (const packet of packets) read(packet)
  return frames
}

test('real video with damaged packets gives frames in order, which can be sent on', async () => {
  const pictures = await makePictures({ size: '32x32', options: '-bf 2 -g 5' })
  let sequence = 0
  const packets = pictures.flatMap(({ nals, time }) =>
    packetize(nals, 200).map((payload, at, all) =>
      rtpPacket(payload, sequence++, time * 90, at === all.length - 1)
    )
  )
  expect(framesFrom(packets)).toHaveLength(pictures.length)

  const atTimesDamaged = (packet: Buffer) =>
    fc.oneof({ arbitrary: fc.constant(packet), weight: 3 }, damaged(fc.constant(packet)))
  holds(
    fc.property(fc.tuple(...packets.map(atTimesDamaged)), (received) => {
      let last = 0
      for (const frame of framesFrom(received)) {
        expect([frame.decodeAt > last, frame.at >= frame.decodeAt]).toEqual([true, true])
        expect(() => [ivfFrame(frame, frame.at), splitFrame(frame)]).not.toThrow()
        last = frame.decodeAt
      }
    }),
    50
  )
})
