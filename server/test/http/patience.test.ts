import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { connect } from 'node:net'
import { setImmediate } from 'node:timers/promises'
import { APP_SOCKET_PATH, CLIP_KEY_HEADER } from '@homecam/protocol'
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import * as limits from '../../src/limits'
import { household, signal } from '../sockets/household'
import { makeClip } from '../support/clips'
import { connectApp, dial } from '../support/socket'
import { newFolder, startHousehold, startStage } from '../support/stage'
import { databaseIn } from '../support/storage'
import { newAuthority } from './authority'
import { TRUSTING } from './callers'

const SHORT_MS = 200
const NEVER_MS = 3_600_000

vi.mock('../../src/limits', async (original) => ({ ...(await original<object>()) }))

/** Each test shortens one time, so that only that one can end a connection. */
const real = { ...limits }
const set = (changes: object) => void Object.assign(limits, changes)
beforeEach(() => {
  const times = Object.keys(real).filter((name) => /_TIMEOUT_MS|PROBE/.test(name))
  set({ ...real, ...Object.fromEntries(times.map((name) => [name, NEVER_MS])) })
})

function holdTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
}

async function open({ server }, text = '') {
  const socket = connect(server.port, '127.0.0.1').on('error', () => {})
  onTestFinished(() => void socket.destroy())
  const line = { socket, reply: '', closed: new Promise((done) => socket.on('close', done)) }
  await once(
    socket.on('data', (data) => (line.reply += data)),
    'connect'
  )
  socket.write(text)
  return line
}

function trickle({ socket }, bytes: Uint8Array = Buffer.alloc(10_000, 'a')) {
  let sent = 0
  const timer = setInterval(() => socket.write(bytes.subarray(sent, ++sent)), 10)
  socket.on('close', () => clearInterval(timer))
}

function head(path: string, headers: object) {
  const lines = Object.entries({ host: 'localhost', ...headers }).map((pair) => pair.join(': '))
  return [`POST ${path} HTTP/1.1`, ...lines, '', ''].join('\r\n')
}

function startUpload(stage, device, { key, body }) {
  const headers = { authorization: `Bearer ${device.secret}`, 'content-length': body.length }
  return open(
    stage,
    head(`/device/clips?id=${randomUUID()}`, { ...headers, [CLIP_KEY_HEADER]: key })
  )
}

test('headers may be neither large nor slow, and nor may a TLS handshake', async () => {
  const padding = 'a'.repeat(limits.MAX_HEADER_BYTES)
  expect((await (await startStage()).call('GET', '/health', { headers: { padding } })).status).toBe(
    431
  )

  set({ HEADERS_TIMEOUT_MS: SHORT_MS })
  const slow = await open(await startStage(), 'GET /health HTTP/1.1\r\nPadding: ')
  trickle(slow)
  await slow.closed
  const silent = await open(await startStage(newAuthority(newFolder()).issue()))
  expect(await silent.closed).toBe(false)
})

test('a slow body is cut off, refused or not, but a slow upload is let through', async () => {
  const dataDir = newFolder()
  const { stage, device } = await startHousehold({ dataDir })
  const admitted = (await databaseIn(dataDir)).selectFrom('discardedClips').select('id')
  set({ BODY_TIMEOUT_MS: SHORT_MS })
  holdTimeouts()
  const clip = await makeClip(stage.timeIn(-5000))
  const upload = await startUpload(stage, device, clip)
  while (!(await admitted.executeTakeFirst())) await setImmediate()
  const slow = await Promise.all(
    ['/auth/signin', '/device/clips'].map((path) =>
      open(stage, head(path, { 'content-length': 10_000 }))
    )
  )
  for (const line of slow) trickle(line)
  await once(slow[1].socket, 'data')
  vi.advanceTimersByTime(SHORT_MS)
  vi.useRealTimers()
  for (const line of slow) await line.closed
  expect(slow.map(({ reply }) => reply.slice(9, 12))).toEqual(['', '401'])
  upload.socket.write(clip.body)
  await expect.poll(() => upload.reply).toContain('clipId')
})

test.each([
  [{ UPLOAD_TIMEOUT_MS: SHORT_MS, HEADERS_TIMEOUT_MS: SHORT_MS }, trickle],
  [{ SILENCE_TIMEOUT_MS: SHORT_MS }, () => {}],
])('an upload ends after %o', async (times, send) => {
  const { stage, device } = await startHousehold({ dataDir: newFolder() })
  set(times)
  await stage.restartAfter(0)
  const clip = await makeClip(stage.timeIn(-5000), { bytes: 20_000 })
  const upload = await startUpload(stage, device, clip)
  send(upload, clip.body)
  await upload.closed
  expect(upload.reply).not.toContain('clipId')
})

test('an address holds only so many connections, unless it is a trusted proxy', async () => {
  set({ MAX_CONNECTIONS_PER_ADDRESS: 2 })
  const [wary, trusting] = [await startStage(), await startStage(TRUSTING)]
  const [first] = [await open(wary), await open(wary), await open(trusting), await open(trusting)]
  await expect(wary.call('GET', '/health')).rejects.toThrow()
  expect((await trusting.call('GET', '/health')).status).toBe(200)
  first.socket.destroy()
  await expect.poll(async () => (await wary.call('GET', '/health')).status).toBe(200)
})

test('a socket that says no hello is dropped, and one that did is kept', async () => {
  const { stage, owner } = await startHousehold()
  holdTimeouts()
  set({ HELLO_TIMEOUT_MS: real.HELLO_TIMEOUT_MS })
  const [app, stranger] = [await connectApp(stage, owner), await dial(stage, APP_SOCKET_PATH)]
  vi.advanceTimersByTime(real.HELLO_TIMEOUT_MS - 1)
  expect(await stranger.drain()).toEqual([])
  vi.advanceTimersByTime(1)
  expect(await stranger.closeCode).toBe(1006)
  expect(await app.drain()).toEqual([])
})

test('a socket that answers no probe is dropped', async () => {
  set({ SOCKET_PROBE_INTERVAL_MS: SHORT_MS })
  const dead = await dial(await startStage(), APP_SOCKET_PATH, { autoPong: false })
  expect(await dead.closeCode).toBe(1006)
})

test('a device that stops reading is dropped once its backlog is full', async () => {
  const { device, camera, app } = await household(await startStage())
  camera.socket.pause()
  const offer = { kind: 'offer', sdp: 'x'.repeat(30_000) }
  let sent = 0
  let replies: any[] = []
  while (replies.length === 0) {
    for (let i = 0; i < 20; i++, sent += offer.sdp.length) signal(app, device, offer)
    replies = await app.drain()
  }
  expect(replies[0]).toMatchObject({ type: 'refused', reason: 'unreachable' })
  expect(sent).toBeGreaterThan(limits.MAX_SOCKET_BACKLOG_BYTES)
})
