import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { cameraNow } from '../../src/clock'
import { QualityGovernor } from '../../src/live/quality-governor'
import { VideoSender } from '../../src/live/video-sender'
import { ViewerStream } from '../../src/live/viewer-stream'
import { makeChannel, makeFrame, readPacket, TERMS } from './fakes'

const FRAME_MS = 40
const ONE_WAY_MS = 30

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** A camera with 2 s keyframes in HD and 0.4 s in SD, and a viewer behind a bottleneck. */
function simulate({ linkBps = 10e6, hdBps = 2.5e6, rendition = 'hd', terms = TERMS } = {}) {
  const channel = makeChannel()
  const link = { bps: linkBps, freeAt: 0, answers: true }
  const packets = []
  const unreported = []
  const sender = new VideoSender(terms, (bytes) => {
    const packet = readPacket(bytes)
    link.freeAt = Math.max(link.freeAt, cameraNow()) + ((bytes.length + 38) * 8000) / link.bps
    packets.push(packet)
    unreported.push({ sequence: packet.transportSequence, at: link.freeAt + ONE_WAY_MS })
  })
  const stream = new ViewerStream(channel, { channel: 0, rendition }, sender, new QualityGovernor())
  const renditions = []
  let count = 0
  let started = false

  function produce(buffer, bps: number, interval: number) {
    const key = count % interval === 0
    const share = interval / (interval + 4)
    buffer.push(makeFrame({ key, bytes: Math.round((bps / 200) * share * (key ? 5 : 1)) }))
  }

  function run(ms: number) {
    for (let left = ms; left > 0; left -= FRAME_MS, count++) {
      vi.advanceTimersByTime(FRAME_MS)
      produce(channel.hd, hdBps, 50)
      produce(channel.sd, Math.min(400e3, hdBps), 10)
      if (link.answers && count % 2 === 0) {
        const arrived = unreported.filter(({ at }) => at + ONE_WAY_MS <= cameraNow()).length
        sender.receive({ arrivals: unreported.splice(0, arrived), missing: [] })
      }
      if (!started || count % 6 !== 0) continue
      stream.steer()
      if (renditions.at(-1) !== stream.report.rendition) {
        renditions.push(stream.report.rendition)
      }
    }
  }

  run(4200)
  const starts = []
  stream.started.on((start) => starts.push(start))
  stream.start()
  started = true
  return { channel, link, packets, sender, stream, starts, renditions, run }
}

describe('the start', () => {
  it('replays SD from its keyframe with squeezed times, then steps up to HD', () => {
    const { starts, packets, renditions, run } = simulate()
    vi.advanceTimersByTime(20)
    const times = packets.filter(({ marker }) => marker).map(({ timestamp }) => timestamp)
    expect(starts).toMatchObject([{ replayed: 4 }])
    expect(packets[0].payload[0]).toBe(0x67)
    expect(times.at(-1) - times[0]).toBe(4 * 90)
    run(2100)
    expect(renditions).toEqual(['sd', 'hd'])
  })

  it('goes on in SD when the substream is the first to return', () => {
    const { stream, channel, starts, run } = simulate()
    run(2100)
    stream.resumeInSd()
    vi.advanceTimersByTime(5000)
    stream.resumeInSd()
    expect(starts).toHaveLength(1)
    channel.sd.push(makeFrame({ key: true }))
    stream.resumeInSd()
    expect(starts.slice(1)).toMatchObject([{ channel: 0, replayed: 0 }])
    expect(stream.report.rendition).toBe('sd')
    channel.hd.push(makeFrame({ key: true, at: cameraNow() - 2000 }))
    expect(stream.report.rendition).toBe('sd')
    channel.hd.push(makeFrame({ key: true }))
    expect(stream.report.rendition).toBe('hd')
  })

  it('does not replay a buffer whose source has gone silent, and starts only with a frame', () => {
    const { stream, packets, starts, run } = simulate()
    vi.advanceTimersByTime(5000)
    packets.length = 0
    stream.answerKeyframeRequest()
    expect(packets).toEqual([])
    expect(starts).toHaveLength(1)
    expect(stream.report.rendition).toBeNull()
    run(2100)
    expect(starts.slice(1)).toMatchObject([{ replayed: 0 }])
    expect(packets[0].payload[0]).toBe(0x67)
  })

  it('leaves the turn to the app only where the frames cannot carry it', () => {
    const turnUnder = (terms) => {
      const { stream, channel, starts } = simulate({ terms })
      channel.rotation = 90
      stream.start()
      return [starts.at(-1).turn, stream.report.turn]
    }
    expect(turnUnder(TERMS)).toEqual([90, 90])
    expect(turnUnder({ ...TERMS, rotationId: 7 })).toEqual([undefined, undefined])
  })

  it('stays in SD when SD was chosen, and lets go of the channel at the end', () => {
    const { stream, channel, renditions, run } = simulate({ rendition: 'sd' })
    run(5000)
    stream.stop()
    expect(renditions).toEqual(['sd'])
    expect(channel.leases).toBe(0)
  })
})

describe('the link', () => {
  it('is measured', () => {
    const { sender, run } = simulate({ linkBps: 6e6 })
    run(5000)
    expect(sender.link.capacityBps / 6e6).toBeCloseTo(1, 1)
    expect(sender.link.roundTripMs).toBeGreaterThanOrEqual(60)
    expect(sender.link.roundTripMs).toBeLessThan(110)
  })

  it('falls to SD after 5 s below 1 Mbps, and returns once the link allows', () => {
    const { stream, link, renditions, run } = simulate()
    run(4000)
    link.bps = 800e3
    run(4800)
    expect(stream.report).toMatchObject({ rendition: 'hd', slowLink: false })
    run(2000)
    expect(stream.report).toMatchObject({ rendition: 'sd', slowLink: true })
    run(30_000)
    expect(stream.report.lagMs).toBeLessThan(200)
    link.bps = 10e6
    run(10_000)
    expect(stream.report.slowLink).toBe(false)
    expect(renditions).toEqual(['sd', 'hd', 'sd', 'hd'])
  })

  it('does not flap on a link a little too slow for HD', () => {
    const { link, renditions, run } = simulate()
    run(4000)
    link.bps = 2.2e6
    run(120_000)
    expect(renditions).toEqual(['sd', 'hd', 'sd'])
  })

  it('never steps up on a link that is slow from the start', () => {
    const { stream, renditions, run } = simulate({ linkBps: 900e3 })
    run(20_000)
    expect(renditions).toEqual(['sd'])
    expect(stream.report.slowLink).toBe(true)
  })

  it('does not take a still scene for a slow link', () => {
    const { stream, run } = simulate({ hdBps: 100e3, linkBps: 3e6 })
    run(30_000)
    expect(stream.report).toMatchObject({ rendition: 'hd', slowLink: false })
  })

  it('sends a stalled viewer next to nothing, and is live again when it wakes', () => {
    const { stream, link, packets, run } = simulate()
    run(4000)
    link.answers = false
    run(3000)
    packets.length = 0
    run(10_000)
    expect(packets.length).toBeLessThanOrEqual(51)
    link.answers = true
    run(3000)
    expect(stream.report.lagMs).toBeLessThan(200)
  })
})

describe('loss', () => {
  it('resends a lost packet on the repair stream, and holds frames longer for a while', () => {
    const { sender, packets, run } = simulate()
    run(3000)
    const lost = packets.at(-5)
    expect(lost.playoutMinMs).toBe(0)
    sender.receive({ arrivals: [], missing: [lost.sequence] })
    run(2000)
    const repairs = packets.filter(({ payloadType }) => payloadType === 103)
    expect(repairs.map(({ payload }) => payload.readUInt16BE(0))).toEqual([lost.sequence])
    expect(repairs[0].payload.subarray(2)).toEqual(lost.payload)
    expect(packets.at(-1).playoutMinMs).toBeGreaterThan(2 * ONE_WAY_MS + FRAME_MS)
    run(32_000)
    expect(packets.at(-1).playoutMinMs).toBe(0)
  })

  it('answers a keyframe request from SD once, but lets repeated failures in HD show', () => {
    const { stream, run } = simulate()
    run(3000)
    stream.answerKeyframeRequest()
    expect(stream.report.rendition).toBe('sd')
    run(2000)
    stream.answerKeyframeRequest()
    expect(stream.report.rendition).toBe('hd')
  })
})
