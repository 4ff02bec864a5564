import { hash } from 'node:crypto'
import { appendFileSync, cpSync, readdirSync, statSync, truncateSync } from 'node:fs'
import { join } from 'node:path'
import { CLIP_CHUNK_BYTES, ReelReader } from '@homecam/protocol'
import { expect, onTestFinished, test, vi } from 'vitest'
import { saveSession } from '@/lib/base/session'
import { cloudFootage } from '@/lib/playback/cloud'
import { callServer } from '../../camera/src/api/call'
import { startCloud } from '../../camera/src/cloud/service'
import { asStored } from '../../camera/test/card/support'
import { log } from '../../camera/test/device/support'
import { newFolder, startHousehold } from '../../server/test/support/stage'
import { steppedChannel } from './playback-support/stepped-channel'

vi.mock('@/lib/platform/secure-store', () => ({
  vault: { read: () => '', write() {}, onOutsideChange() {} },
}))
vi.mock('@/lib/base/api/query-client', () => ({}))
vi.mock('@/lib/platform/background-timer', () => ({ setTimer: () => () => {} }))
vi.mock('@/lib/base/i18n', () => ({}))
vi.mock('@/lib/base/sentry', () => ({ noteFailedCall() {} }))
vi.mock('@/lib/platform/cipher/system-cipher', () => ({}))
vi.mock('@/lib/platform/cipher', () => import('@/lib/platform/cipher/index.web'))
vi.stubGlobal('isSecureContext', false)

/** With no ticks, a source that a busy machine holds up does not count as silent. */
const LIMITS = {
  leadMs: 500,
  tailMs: 1000,
  clipMs: 900,
  firstRetryMs: 20,
  minFreeBytes: 0,
  tickMs: 600_000,
}
/** In bytes a picture. */
const SEVERAL_CHUNKS_A_CLIP = CLIP_CHUNK_BYTES / 8
const { signal } = new AbortController()

async function startWorld(pictureBytes?: number) {
  const dataDir = newFolder()
  const { stage, owner, device } = await startHousehold({ dataDir, now: Date.now })
  const { channel, play } = steppedChannel(pictureBytes)
  play(2)
  saveSession({ ...owner, server: stage.server.url })
  const send = (name, call) => callServer(stage.server.url, name, { ...call, token: device.secret })
  async function start(options) {
    const defaults = { channels: [channel], isPlanOn: () => true, call: send, limits: LIMITS, log }
    const cloud = await startCloud({ ...defaults, ...options })
    onTestFinished(cloud.close)
    return cloud
  }
  const footage = cloudFootage(device)
  const spans = () => footage.spans(0, { start: 0, end: Date.now() + 60_000 }, signal)
  return { dataDir, stage, owner, device, channel, play, send, start, footage, spans }
}

async function framesOf(piece) {
  const reader = new ReelReader(0)
  const records = []
  for await (const bytes of piece.reel) {
    reader.push(bytes)
    for (let record = reader.next(); record; record = reader.next()) records.push(record)
  }
  expect(reader.damaged).toBe(false)
  return records.filter(({ kind }) => kind.endsWith('frame'))
}

const detect = (cloud, at) => cloud.record({ channel: 0, type: 'human', at })
const away = () => Promise.reject(new Error('The server is away'))
const fingerprint = ({ decodeAt, data }) => [decodeAt, hash('sha256', data)]

test("an event's frames reach the app whole and once, though a reply was lost", async () => {
  const { dataDir, channel, play, send, start, footage, spans } =
    await startWorld(SEVERAL_CHUNKS_A_CLIP)
  const dir = newFolder()
  const call = vi.fn(send).mockImplementationOnce((...first) => send(...first).then(away))
  const cloud = await start({ dir, call })
  const { at } = channel.original.latest
  const filmed = channel.original.from(at - LIMITS.leadMs)
  channel.original.arrivals.on((frame) => filmed.push(frame))
  detect(cloud, at)
  detect(cloud, at + 500)
  const endsAt = at + 500 + LIMITS.tailMs
  play(3)
  await expect.poll(() => call).toHaveBeenCalled()
  await expect.poll(() => readdirSync(dir)).toEqual([])

  const clips = await spans()
  expect(clips.length).toBeGreaterThan(1)
  expect(call).toHaveBeenCalledTimes(clips.length + 1)
  const pieces = await Promise.all(clips.map(({ start }) => footage.piece(0, start, signal)))
  const played = (await Promise.all(pieces.map(framesOf))).flat()
  expect(pieces[0].start).toBe(Math.floor(filmed[0].at))
  const wanted = filmed.filter(({ decodeAt }) => decodeAt < endsAt)
  expect(played.map(fingerprint)).toEqual(wanted.map(asStored).map(fingerprint))

  for (const name of readdirSync(join(dataDir, 'clips'))) {
    const path = join(dataDir, 'clips', name)
    truncateSync(path, statSync(path).size - 1)
  }
  await expect(framesOf(await footage.piece(0, 0, signal))).rejects.toThrow('damaged')
})

test('of a long event, just the clips that show a ring are labelled as rings', async () => {
  const { stage, owner, device, channel, play, start } = await startWorld()
  const cloud = await start({ dir: newFolder(), limits: { ...LIMITS, leadMs: 1, tailMs: 200 } })
  const clips = async () => (await stage.as(owner, 'GET', `/devices/${device.id}/clips`)).body.items
  const { at } = channel.original.latest
  detect(cloud, at)
  detect(cloud, at + 60_000)
  cloud.record({ channel: 0, type: 'doorbell_ring', at })
  play(3)
  await expect
    .poll(async () => (await clips()).map(({ eventType }) => eventType).join())
    .toMatch(/^(doorbell_ring,)+human/)
})

test('a clip outlasts a kill, the queue is bounded, and a plan that is off makes none', async () => {
  const { stage, owner, device, channel, start, footage, spans } = await startWorld()
  const { at } = channel.original.latest
  const [dir, killed, small] = [newFolder(), newFolder(), newFolder()]
  const setPlan = (active) =>
    stage.as(owner, 'PATCH', `/devices/${device.id}/cloud-plan`, { active })

  const idle = await start({ dir, call: away, isPlanOn: () => false })
  detect(idle, at)
  await idle.close()
  expect(readdirSync(dir)).toEqual([])

  const limits = { ...LIMITS, leadMs: 5000, queuedBytes: 1 }
  const bounded = await start({ dir: small, call: away, limits })
  detect(bounded, at)
  await bounded.close()
  expect(readdirSync(small).filter((name) => name.endsWith('.recording'))).toHaveLength(1)

  await setPlan(false)
  await start({ dir: small })
  await expect.poll(() => readdirSync(small)).toEqual([])
  expect(await spans()).toEqual([])
  await setPlan(true)

  detect(await start({ dir, call: away, limits: { tailMs: 600_000, minFreeBytes: 0 } }), at)
  await expect.poll(() => statSync(join(dir, readdirSync(dir)[0])).size).toBeGreaterThan(10_000)
  cpSync(dir, killed, { recursive: true })
  // As a power cut can leave it.
  appendFileSync(join(killed, readdirSync(killed)[0]), Buffer.alloc(100))
  await start({ dir: killed })
  await expect.poll(spans).toHaveLength(1)
  expect((await framesOf(await footage.piece(0, 0, signal))).length).toBeGreaterThan(0)
})
