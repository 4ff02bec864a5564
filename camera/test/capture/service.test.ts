import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { decodeChunk, Emitter, UNCONFIRMED_CAPTURE_LIFETIME_MS } from '@homecam/protocol'
import pino from 'pino'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { startCaptureService } from '../../src/capture/service'
import { WarmBuffer } from '../../src/media/warm-buffer'

vi.mock('../../src/media/still', () => ({
  renderJpeg: async (_channel, at) => ({
    jpeg: Buffer.alloc(50_000),
    poster: Buffer.alloc(50_000),
    at,
    width: 4,
    height: 3,
  }),
}))

function makeFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'homecam-reels-'))
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }))
  return dir
}

async function startCamera(limits = {}, dir = makeFolder()) {
  const clock = { now: Date.now() }
  const now = vi.fn(() => clock.now)
  const bounds = { keepMs: 20_000, maxBytes: Infinity }
  const channel = {
    status: { hasSound: false },
    original: new WarmBuffer(bounds),
    aac: new WarmBuffer(bounds),
  }
  const at = clock.now - 1000
  const format = { width: 4, height: 3, avcC: Buffer.of(1), parameterSets: [] }
  channel.original.push({ at, decodeAt: at, key: true, data: Buffer.alloc(1000), format })
  const service = await startCaptureService({
    channels: [channel],
    dir,
    log: pino({ level: 'silent' }),
    now,
    limits: { tickMs: 10, minFreeBytes: 0, ...limits },
  })
  onTestFinished(() => service.close())

  const replies = []
  const chunks = []
  const link = {
    sessionId: 'session',
    messages: new Emitter<string>(),
    closed: new Emitter(),
    send: (sent) =>
      typeof sent === 'string' ? replies.push(JSON.parse(sent)) : chunks.push(decodeChunk(sent)),
    writable: async () => {},
  }
  service.attach(link)
  const send = (message) => link.messages.emit(JSON.stringify(message))
  const lastAbout = (id) => replies.findLast((reply) => reply.id === id)
  const ask = (kind, fields = {}) => {
    const request = { id: randomUUID(), kind, channel: 0, at: clock.now, stopAt: null, ...fields }
    send({ type: 'capture', accepted: false, ...request })
    return lastAbout(request.id)
  }
  const ended = async (id) => {
    await expect.poll(() => lastAbout(id).end).toBeTruthy()
    return lastAbout(id)
  }
  const pass = async (ms) => {
    clock.now += ms
    now.mockClear()
    await expect.poll(() => now).toHaveBeenCalled()
  }
  return { dir, clock, pass, service, link, replies, chunks, send, ask, ended }
}

describe('the capture service', () => {
  it('makes one capture of a request that comes twice', async () => {
    const { ask, ended } = await startCamera()
    const { id } = ask('snapshot')
    ask('snapshot', { id })
    const first = await ended(id)
    expect(first).toMatchObject({ end: 'done', bytes: 2 * 50_025 })
    expect(ask('snapshot', { id })).toEqual(first)
  })

  it('sends from the offset asked, and no further than allowed', async () => {
    const { ask, ended, send, chunks } = await startCamera()
    const { id, bytes } = await ended(ask('snapshot').id)
    const sent = () => chunks.reduce((sum, { data }) => sum + data.length, 0)
    send({ type: 'pull', id, from: 100, until: 20_100 })
    await expect.poll(sent).toBe(20_000)
    await sleep(50)
    expect([sent(), chunks[0].offset]).toEqual([20_000, 100])
    send({ type: 'allow', id, until: 10 * bytes })
    await expect.poll(sent).toBe(bytes - 100)
  })

  it('answers a malformed message with one line, and makes no file', async () => {
    const { ask, link, replies, dir } = await startCamera()
    link.messages.emit('{')
    ask('snapshot', { id: '../outside' })
    expect(replies).toEqual([
      { type: 'error', message: 'The message is not JSON' },
      { type: 'error', message: expect.stringMatching(/^id: /) },
    ])
    expect(readdirSync(dir)).toEqual([])
  })

  it.each([
    ['no_picture', { channel: 3 }],
    ['too_late', { at: 0 }],
    ['gone', { accepted: true }],
  ])('refuses with %s', async (reason, fields) => {
    const { ask } = await startCamera()
    expect(ask('recording', fields)).toMatchObject({ type: 'refused', reason })
  })

  it('refuses more recordings at once than its limit', async () => {
    const { ask } = await startCamera({ runningCaptures: 1 })
    expect([ask('recording').type, ask('recording').reason]).toEqual(['status', 'busy'])
  })

  it('refuses a recording when its store is full, and evicts nothing', async () => {
    const { ask, ended } = await startCamera({ storeBytes: 1000 })
    const kept = await ended(ask('snapshot').id)
    expect(ask('recording').reason).toBe('no_room')
    expect(ask('snapshot', { id: kept.id })).toEqual(kept)
    expect(ask('snapshot').type).toBe('status')
  })

  it('refuses everything when the disk is nearly full', async () => {
    const { ask } = await startCamera({ minFreeBytes: Infinity })
    expect(ask('snapshot').reason).toBe('no_room')
  })

  it('ends a recording 60 s after it last heard of the phone', async () => {
    const { ask, ended, clock, pass } = await startCamera()
    const { id } = ask('recording')
    await pass(59_000)
    expect(ask('recording', { id }).end).toBeNull()
    clock.now += 60_001
    expect((await ended(id)).end).toBe('abandoned')
  })

  it('keeps a capture across a restart, privately, for seven days', async () => {
    const before = await startCamera()
    const { id, bytes } = await before.ended(before.ask('snapshot').id)
    await before.service.close()
    writeFileSync(join(before.dir, 'notes.txt'), 'Not ours')
    expect(statSync(join(before.dir, `${id}.snapshot`)).mode & 0o077).toBe(0)

    const { ask, clock, pass, dir } = await startCamera({}, before.dir)
    await pass(UNCONFIRMED_CAPTURE_LIFETIME_MS - 120_000)
    expect(ask('snapshot', { id, accepted: true })).toMatchObject({ bytes, end: 'done' })
    clock.now += 240_000
    await expect.poll(() => readdirSync(dir)).toEqual(['notes.txt'])
  })

  it('counts those days as it sees them pass, whatever the clock says at a start', async () => {
    const before = await startCamera()
    const { id } = await before.ended(before.ask('snapshot').id)
    before.clock.now += UNCONFIRMED_CAPTURE_LIFETIME_MS - 120_000
    await expect.poll(() => readdirSync(before.dir)).toContain('ages.json')
    await before.service.close()
    utimesSync(join(before.dir, `${id}.snapshot`), 0, 0)

    const { ask, clock, dir } = await startCamera({}, before.dir)
    expect(ask('snapshot', { id, accepted: true })).toMatchObject({ end: 'done' })
    clock.now += 240_000
    await expect.poll(() => readdirSync(dir)).toEqual([])
  })

  it('tells the phone when it cannot write', async () => {
    const { ask, ended, dir } = await startCamera()
    rmSync(dir, { recursive: true })
    expect(await ended(ask('recording').id)).toMatchObject({ end: 'interrupted', bytes: 0 })
  })
})
