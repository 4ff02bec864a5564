import { CONTROL_CHANNEL, Emitter, FILES_CHANNEL } from '@homecam/protocol'
import rtc from 'node-datachannel'
import pino from 'pino'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { startLiveService } from '../../src/live/service'
import { bareOffer } from '../support/bare-offer'
import { makeChannel, makeFrame } from './fakes'

const bindAddress = '127.0.0.1'

function serve({ speaker = () => [] } = {}) {
  const channel = Object.assign(makeChannel(), { rtspAddress() {} })
  const replies = new Emitter()
  const line = { messages: new Emitter(), send: (message) => replies.emit(message), check() {} }
  const fileLinks = []
  const service = startLiveService({
    channels: [channel],
    speaker,
    line,
    bindAddress,
    onFileLink: (link) => fileLinks.push(link),
    log: pino({ enabled: false }),
  })
  const frames = setInterval(() => {
    for (const name of ['hd', 'sd', 'vp8']) channel[name].push(makeFrame({ key: true }))
  }, 50)
  onTestFinished(() => {
    clearInterval(frames)
    service.close()
  })

  function connect({ sessionId = 'phone', codecs = ['H264', 'VP8'] } = {}) {
    const peerId = crypto.randomUUID()
    const peer = new rtc.PeerConnection('viewer', {
      iceServers: [],
      bindAddress,
      disableAutoNegotiation: true,
    })
    const signal = (signal) => line.messages.emit({ type: 'signal', peerId, sessionId, signal })
    const video = new rtc.Video('0', 'RecvOnly')
    codecs.forEach((codec, index) => video[`add${codec}Codec`](96 + index))
    const track = peer.addTrack(video)
    const [control, files] = [CONTROL_CHANNEL, FILES_CHANNEL].map(({ label, id }) =>
      peer.createDataChannel(label, { negotiated: true, id })
    )
    const viewer = { control, files, signal, packets: [], messages: [], signals: [] }
    track.onMessage((packet) => viewer.packets.push(packet))
    control.onMessage((text) => viewer.messages.push(JSON.parse(text)))
    replies.on(({ peerId: to, signal }) => {
      if (to !== peerId) return
      viewer.signals.push(signal.kind)
      if (signal.kind === 'answer') peer.setRemoteDescription(signal.sdp, 'answer')
      if (signal.kind === 'candidate') peer.addRemoteCandidate(signal.candidate, signal.mid)
    })
    signal({ kind: 'offer', sdp: bareOffer(peer) })
    onTestFinished(() => [track, control, files, peer].forEach((part) => part.close()))
    return viewer
  }

  async function open(options?) {
    const viewer = connect(options)
    await expect.poll(() => viewer.control.isOpen()).toBe(true)
    const last = (type) => viewer.messages.findLast((message) => message.type === type)
    const send = (message) => viewer.control.sendMessage(JSON.stringify(message))
    return { ...viewer, last, send }
  }
  return { channel, line, fileLinks, connect, open }
}

const PLAY = { type: 'play', channel: 0, rendition: 'hd' }

describe('the live service', () => {
  it('sends no media until asked, and lets go of the source on pause', async () => {
    const { channel, open } = serve()
    const viewer = await open()
    viewer.send({ type: 'ping', sentAt: 1 })
    await expect.poll(() => viewer.last('pong')?.sentAt).toBe(1)
    expect(viewer.packets).toEqual([])

    viewer.send(PLAY)
    await expect.poll(() => viewer.last('report')?.rendition).toBe('hd')
    await expect.poll(() => viewer.packets.length).toBeGreaterThan(0)
    viewer.send({ type: 'pause' })
    await expect.poll(() => channel.leases).toBe(0)
  })

  it('gives VP8 to a viewer that offers no H.264, and turns away one with neither', async () => {
    const { connect, open } = serve()
    const viewer = await open({ codecs: ['VP8'] })
    viewer.send(PLAY)
    await expect.poll(() => viewer.last('report')?.rendition).toBe('vp8')
    expect(connect({ codecs: ['AV1'] }).signals).toEqual(['bye'])
  })

  it.each([
    ['{', 'The message is not JSON'],
    [JSON.stringify({ ...PLAY, rendition: '4k' }), 'rendition: '],
    [JSON.stringify({ cmd: 'ptz', dir: 'left', speed: 9 }), 'speed: '],
    [JSON.stringify({ ...PLAY, channel: 3 }), 'This device has no channel 4'],
    [JSON.stringify({ type: 'offer', sdp: 'nonsense' }), 'neither H.264 nor VP8'],
  ])('refuses %s and plays on', async (text, cause) => {
    const viewer = await serve().open()
    viewer.send(PLAY)
    viewer.control.sendMessage(text)
    await expect.poll(() => viewer.last('refused')?.message).toContain(cause)
    const before = viewer.packets.length
    await expect.poll(() => viewer.packets.length).toBeGreaterThan(before)
  })

  it('names a channel that it does not have', async () => {
    const viewer = await serve().open()
    viewer.send({ ...PLAY, channel: 3 })
    await expect
      .poll(() => viewer.last('refused'))
      .toMatchObject({ reason: 'no_channel', channel: 3 })
  })

  it('says that there is no speaker only until one is plugged in', async () => {
    let output = null
    const viewer = await serve({ speaker: () => output }).open()
    const hasSpeaker = () => viewer.last('report')?.hasSpeaker
    viewer.send(PLAY)
    await expect.poll(hasSpeaker).toBe(false)
    output = []
    await expect.poll(hasSpeaker).toBe(true)
  })

  it('lets go of the pan-tilt on stop, on pause and on leaving', async () => {
    const { channel, open } = serve()
    const panTilt = (channel.panTilt = { steer: vi.fn(), release: vi.fn() })
    const viewer = await open()
    const left = { cmd: 'ptz', dir: 'left', speed: 2 }
    const endings = [
      () => viewer.send({ ...left, dir: 'stop' }),
      () => viewer.send({ type: 'pause' }),
      () => viewer.signal({ kind: 'bye' }),
    ]
    for (const end of endings) {
      viewer.send(PLAY)
      await expect.poll(() => channel.leases).toBeGreaterThan(0)
      vi.clearAllMocks()
      viewer.send(left)
      await expect.poll(() => panTilt.steer.mock.lastCall?.[0]).toEqual(left)
      expect(panTilt.release).not.toHaveBeenCalled()
      end()
      await expect.poll(() => panTilt.release).toHaveBeenCalled()
    }
  })

  it('refuses a flood of commands', async () => {
    const viewer = await serve().open()
    for (let sentAt = 0; sentAt < 2000; sentAt++) viewer.send({ type: 'ping', sentAt })
    await expect.poll(() => viewer.last('refused')?.message).toBe('Too many commands')
  })

  it('closes the connections of a sign-in that has ended, and no others', async () => {
    const { line, fileLinks, open } = serve()
    const [ended, other] = [await open({ sessionId: 'ended' }), await open()]
    await expect
      .poll(() => fileLinks.map(({ sessionId }) => sessionId).sort())
      .toEqual(['ended', 'phone'])
    line.messages.emit({ type: 'revoked', sessionIds: ['ended'] })
    await expect.poll(() => ended.control.isOpen()).toBe(false)
    expect(other.control.isOpen()).toBe(true)
  })
})
