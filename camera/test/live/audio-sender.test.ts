import { expect, it } from 'vitest'
import { cameraNow } from '../../src/clock'
import { AudioSender } from '../../src/live/audio-sender'
import { PlayoutDelay } from '../../src/live/playout-delay'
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

it('holds the picture back for as long as the sound is late', () => {
  const channel = makeChannel()
  const sender = new AudioSender(111, () => {})
  sender.play(channel)
  const start = cameraNow() - 2200
  for (let packet = 0; packet < 100; packet++) {
    channel.sound.push({ at: start + packet * 20, key: true, data: Buffer.of(1) })
  }
  expect(sender.lagMs).toBeGreaterThanOrEqual(2000)
  sender.play(undefined)
  expect(sender.lagMs).toBe(0)

  const playout = Object.assign(new PlayoutDelay(), { withSound: true, soundLagMs: 220 })
  for (let frame = 0; frame < 60; frame++) playout.step(0, 0)
  const [high, low] = playout.bytes
  expect(((high << 4) | (low >> 4)) * 10).toBe(300)
})
