import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { Emitter } from '@homecam/protocol'
import pino from 'pino'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { parseAddress } from '../../src/address'
import { recordReader } from '../../src/media/records'
import { TalkService } from '../../src/talk/service'
import { parseSpeaker } from '../../src/talk/speaker'
import { rtpPacket } from '../support/mock-rtsp'

const REQUIRE = 'Require: www.onvif.org/ver20/backchannel'
const LOUDEST = { mulaw: 0x80, alaw: 0xaa }

function serve({ speaker = 'muted', url = '' } = {}) {
  const ducker = { lowerUntil: vi.fn(), release: vi.fn() }
  const channel = { rtspAddress: () => (url ? parseAddress(url) : undefined), ducker: () => ducker }
  const log = pino({ enabled: false })
  // These phones give no sign of life, so on the real clock stalls would drop them.
  const goneAfterMs = vi.isFakeTimers() ? undefined : 600_000
  const service = new TalkService({
    channels: [channel],
    speaker: parseSpeaker(speaker),
    goneAfterMs,
    log,
  })
  onTestFinished(() => service.close())

  function call(id: string, sessionId = id) {
    const told: string[] = []
    const tell = (_, status) => told.push(status)
    const caller = { sessionId, voice: new Emitter(), heard: new Emitter(), tell }
    service.request(caller, { type: 'talk', id, channel: 0 })
    const say = () => caller.voice.emit(rtpPacket(Buffer.alloc(160, LOUDEST.mulaw), 0, 0, true))
    return { ...caller, told, say, hangUp: () => service.hangUp(caller, id) }
  }
  return { call, ducker, mayHaveSpeaker: () => service.mayHaveSpeaker(channel) }
}

/** After section 5.3 of the ONVIF streaming specification. With no formats it has no speaker. */
async function mockCamera(formats?: string, pictureDirection = 'recvonly') {
  const camera = { url: '', requests: [] as string[], packets: [] as Buffer[] }
  const sdp = [
    ...['v=0', 'm=video 0 RTP/AVP 26', 'a=control:video', `a=${pictureDirection}`],
    ...['m=audio 0 RTP/AVP 0', 'a=control:audio', 'a=recvonly'],
    ...[`m=audio 0 RTP/AVP ${formats}`, 'a=control:audioback', 'a=rtpmap:97 G726-32/8000'],
    'a=sendonly\r\n',
  ].join('\r\n')
  const answer = (request: string) => {
    if (!request.includes('Authorization:')) return '401 No\r\nWWW-Authenticate: Basic\r\n\r\n'
    const [method, uri] = request.split(' ')
    if (request.includes(REQUIRE)) camera.requests.push(`${method} ${new URL(uri).pathname}`)
    if (!formats) return '551 Option not supported\r\n\r\n'
    if (method === 'DESCRIBE') return `200 OK\r\nContent-Length: ${sdp.length}\r\n\r\n${sdp}`
    return '200 OK\r\nSession: 7;timeout=60\r\nTransport: RTP/AVP/TCP;interleaved=4-5\r\n\r\n'
  }
  const sizeOf = (bytes: Buffer) => {
    if (bytes[0] === 0x24) return bytes.length < 4 ? undefined : 4 + bytes.readUInt16BE(2)
    return bytes.includes('\r\n\r\n') ? bytes.indexOf('\r\n\r\n') + 4 : undefined
  }
  const server = createServer((socket) => {
    const read = recordReader(sizeOf, (message) => {
      if (message[0] !== 0x24) socket.write(`RTSP/1.0 ${answer(String(message))}`)
      else if (message[1] === 4) camera.packets.push(message.subarray(4))
    })
    socket.on('error', () => {}).on('data', read)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  camera.url = `rtsp://admin:secret@127.0.0.1:${(server.address() as AddressInfo).port}/live`
  return camera
}

describe('one talk at a time', () => {
  it('resumes by id for the same sign-in only, and is free after a hang-up', () => {
    const { call, ducker } = serve()
    expect(call('a').told).toEqual(['on'])
    expect(call('b').told).toEqual(['busy'])
    const stranger = call('a', 'other')
    stranger.hangUp()
    expect(stranger.told).toEqual(['busy'])
    const resumed = call('a')
    expect(resumed.told).toEqual(['on'])
    expect(ducker.release).not.toHaveBeenCalled()
    resumed.hangUp()
    expect(ducker.release).toHaveBeenCalledOnce()
    expect(call('b').told).toEqual(['on'])
  })

  it('lets go of a vanished phone within 5 s, and lowers the sound only for a voice', () => {
    vi.useFakeTimers()
    onTestFinished(() => void vi.useRealTimers())
    const { call, ducker } = serve()
    const phone = call('a')
    vi.advanceTimersByTime(3000)
    expect(ducker.lowerUntil).not.toHaveBeenCalled()
    phone.heard.emit()
    phone.say()
    vi.advanceTimersByTime(3000)
    expect(ducker.lowerUntil).toHaveBeenCalled()
    expect(call('b').told).toEqual(['busy'])
    vi.advanceTimersByTime(1999)
    expect(phone.told).toEqual(['on', 'dropped'])
    expect(call('b').told).toEqual(['on'])
  })

  it('says when the speaker fails', async () => {
    const phone = serve({ speaker: 'file:/no/such/folder/voice' }).call('a')
    await expect.poll(() => phone.told).toEqual(['on', 'failed'])
  })
})

it.each([
  ['0', 'none', true, 1],
  ['97', 'none', false, 1],
  [undefined, 'none', false, 1],
  [undefined, 'muted', true, 0],
])('knows of a speaker before any talk: %s and %s', async (formats, speaker, has, requests) => {
  const camera = await mockCamera(formats)
  const { mayHaveSpeaker } = serve({ url: camera.url, speaker })
  expect([await mayHaveSpeaker(), await mayHaveSpeaker()]).toEqual([has, has])
  expect(camera.requests).toHaveLength(requests)
})

describe('a back channel', () => {
  it.each([
    ['0', 0, LOUDEST.mulaw],
    ['97 8', 8, LOUDEST.alaw],
  ])('with the formats %s takes G.711 of its own law', async (formats, payloadType, code) => {
    const camera = await mockCamera(formats)
    const phone = serve({ url: camera.url, speaker: 'none' }).call('a')
    await expect.poll(() => phone.told).toEqual(['on'])
    phone.say()
    await expect.poll(() => camera.packets.some((packet) => packet[12] === code)).toBe(true)
    await expect.poll(() => camera.packets.length).toBeGreaterThan(1)
    phone.hangUp()

    const [first, second] = camera.packets
    expect([first.length, first[1] & 0x7f]).toEqual([172, payloadType])
    expect(second.readUInt32BE(4) - first.readUInt32BE(4)).toBe(160)
    await expect
      .poll(() => camera.requests)
      .toEqual(['DESCRIBE /live', 'SETUP /live/audioback', 'PLAY /live', 'TEARDOWN /live'])
  })

  it.each([
    ['is refused', undefined, undefined, 'muted', 'on'],
    ['has no G.711', '97', undefined, 'none', 'no_speaker'],
    ['is really a microphone', '0', 'sendonly', 'none', 'no_speaker'],
  ])('that %s leaves the voice to the computer', async (_, formats, direction, speaker, status) => {
    const camera = await mockCamera(formats, direction)
    const phone = serve({ url: camera.url, speaker }).call('a')
    await expect.poll(() => phone.told).toEqual([status])
    expect(camera.requests).toEqual(['DESCRIBE /live'])
  })
})
