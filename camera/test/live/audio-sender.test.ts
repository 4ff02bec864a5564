import { expect, it } from 'vitest'
import { AudioSender } from '../../src/live/audio-sender'
import { makeChannel } from './fakes'

it('times sound by its samples, skips ahead over a gap, and stops when told', () => {
  const channel = makeChannel()
  const timestamps: number[] = []
  const sender = new AudioSender(111, (packet) => timestamps.push(packet.readUInt32BE(4) / 48))
  const hear = (at: number) => channel.sound.push({ at, key: true, data: Buffer.of(1) })

  sender.play(channel)
  for (const at of [1000, 1023, 1038, 2000]) hear(at)
  sender.play(undefined)
  hear(2020)

  expect(timestamps).toEqual([1000, 1020, 1040, 2000])
  expect(channel.leases).toBe(0)
})
