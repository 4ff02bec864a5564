import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { DAY_MS, HOUR_MS, MINUTE_MS, OFFLINE_AFTER_MS, RING_DURATION_MS } from '@homecam/protocol'
import { pino } from 'pino'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { backUp, restore } from '../src'
import { MAIL_RATE_PER_EMAIL } from '../src/limits'
import { addClip, download, makeClip, upload } from './support/clips'
import { connectDevice } from './support/socket'
import { newFolder, startHousehold, startStage } from './support/stage'
import { filesIn, storageIn } from './support/storage'

const YEAR = 365 * DAY_MS

async function startHome(options = {}) {
  const dataDir = newFolder()
  const logged: string[] = []
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line).msg) })
  const { stage, owner, device } = await startHousehold({ dataDir, log, ...options })
  await stage.restartAfter(0)
  return { dataDir, logged, owner, device, stage, ...readerOf(stage, owner, device) }
}

function readerOf(stage, owner, device) {
  const signIn = () => stage.server.signInAs(owner.user.email)
  return {
    async clips() {
      const path = `/devices/${device.id}/clips`
      return (await stage.as(await signIn(), 'GET', path)).body.items
    },
    async alerts(type) {
      return stage.alerts(await signIn(), `type=${type}`)
    },
  }
}

const WAYS = {
  'at a start': (stage, ms) => stage.restartAfter(ms),
  'during a run': (stage, ms) => stage.step(ms),
}

describe.each(Object.keys(WAYS))('a clock that jumps %s', (way) => {
  const jump = WAYS[way]

  test.each([
    [YEAR, 3000],
    [YEAR, 3 * DAY_MS],
    [-5 * YEAR, 3000],
    [-5 * YEAR, 3 * DAY_MS],
  ])('by %d ms, for %d ms, deletes nothing early and nothing late', async (byMs, forMs) => {
    const { stage, owner, device, dataDir, clips, alerts, logged } = await startHome()
    const removed = await stage.pair(owner)
    await stage.event(removed)
    await stage.as(owner, 'DELETE', `/devices/${removed.id}`)
    const before = { id: await addClip(stage, device), startAt: stage.timeIn(-5000) }

    await jump(stage, byMs)
    await addClip(stage, device)
    await stage.pass(forMs)
    await jump(stage, -byMs)
    await stage.pass(7 * DAY_MS - forMs - 1000)
    expect(await clips()).toContainEqual(expect.objectContaining(before))
    const errors = (await clips()).map(
      ({ startAt }) => Date.parse(startAt) - Date.parse(before.startAt)
    )
    expect(errors).toEqual([expect.closeTo(0, -1), expect.closeTo(0, -1)])
    expect(await alerts('motion')).toHaveLength(1)
    const { refreshToken } = owner
    expect((await stage.post('/auth/refresh', { refreshToken })).status).toBe(200)

    await stage.pass(DAY_MS + 1000)
    expect([await clips(), await filesIn(dataDir, 'clips')]).toEqual([[], []])
    expect(await alerts('motion')).toEqual([])
    expect(logged).toContainEqual(expect.stringMatching(/^Deleted 2 cloud clips .* of 1 devices/))
  })

  test.each([YEAR, -YEAR])('by %d ms gives no secret a longer life', async (byMs) => {
    const { stage, owner, device } = await startHome()
    const clipId = await addClip(stage, device)
    async function secrets() {
      const session = await stage.signIn(owner)
      const { token } = await stage.pairingToken(session)
      const { url } = (await stage.as(session, 'GET', `/clips/${clipId}/download`)).body
      const link = url.replace(stage.server.url, '')
      return async () => [
        (await stage.as(session, 'GET', '/devices')).status,
        (await stage.call('GET', link)).status,
        (await stage.claim(token)).body.secret,
      ]
    }
    const early = await secrets()
    await jump(stage, byMs)
    const late = await secrets()
    await jump(stage, -byMs)
    await stage.pass(15 * MINUTE_MS)
    for (const use of [early, late]) expect(await use()).toEqual([401, 403, undefined])
    await jump(stage, byMs - 15 * MINUTE_MS)
    expect(await late()).toEqual([401, 403, undefined])
  })

  test('leaves an outage to be noticed on time', async () => {
    const { stage, device, alerts } = await startHome()
    await jump(stage, YEAR)
    await stage.heartbeat(device)
    await jump(stage, -YEAR)
    await stage.pass(OFFLINE_AFTER_MS - 1000)
    expect(await alerts('offline')).toEqual([])
    await stage.pass(1000)
    expect(await alerts('offline')).toHaveLength(1)
  })
})

test('a slow clock that is stepped raises no alert, and what it dated gets true times', async () => {
  const { stage, device, clips, alerts } = await startHome()
  await stage.event(device)
  await addClip(stage, device)
  const [earlierAlert, earlierClip] = [stage.timeIn(0), stage.timeIn(-5000)]
  await stage.pass(1000)

  await stage.restartAfter(HOUR_MS - 5 * HOUR_MS)
  const camera = await connectDevice(stage, device)
  await stage.event(device)
  await stage.event(device, { type: 'doorbell_ring' })
  const clipId = await addClip(stage, device)
  await stage.step(5 * HOUR_MS)
  const now = stage.timeIn(0)

  expect(await camera.drain()).toEqual([{ type: 'clock' }])
  expect((await stage.heartbeat(device)).headers.get('date')).toBe(new Date(now).toUTCString())
  expect([await alerts('offline'), await alerts('missed_call')]).toEqual([[], []])
  expect((await stage.event(device, { id: crypto.randomUUID() })).body.alertId).toBeNull()
  expect(await alerts('motion')).toMatchObject([
    { occurredAt: now, clipId },
    { occurredAt: earlierAlert },
  ])
  expect(await clips()).toMatchObject([{ startAt: earlierClip }, { startAt: stage.timeIn(-5000) }])
  await stage.pass(RING_DURATION_MS)
  expect(await alerts('missed_call')).toMatchObject([{ occurredAt: now }])
})

test('a wild step moves no dates, and what it dated comes back with the clock', async () => {
  const { stage, device, alerts } = await startHome()
  const start = stage.timeIn(0)
  await stage.event(device)
  await stage.step(YEAR)
  expect(await alerts('motion')).toMatchObject([{ occurredAt: start }])
  await stage.event(device, { type: 'human' })
  await stage.step(-YEAR)
  expect(await alerts('motion')).toMatchObject([{ occurredAt: start }])
  expect(await alerts('human')).toMatchObject([{ occurredAt: start }])
})

test('a computer that always boots in 1970 does not take the right dates back there', async () => {
  const { stage, device, alerts } = await startHome()
  const start = stage.timeIn(0)
  const bootIn1970 = () => stage.restartAfter(-Date.parse(stage.timeIn(0)))
  await bootIn1970()
  await stage.pass(MINUTE_MS)
  await bootIn1970()
  await stage.step(Date.parse(start))
  await stage.event(device)
  await stage.pass(MINUTE_MS)
  await bootIn1970()
  await stage.pass(0)
  expect(await alerts('motion')).toMatchObject([{ occurredAt: start }])
})

test('a throttle that was used up under a clock far ahead lets go once it is right', async () => {
  const { stage } = await startHome()
  const ask = async () =>
    (await stage.post('/auth/code/request', { email: 'a@example.com' })).status
  const ahead = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + YEAR)
  onTestFinished(() => ahead.mockRestore())
  for (let tries = 0; tries < MAIL_RATE_PER_EMAIL.limit; tries++) await ask()
  expect(await ask()).toBe(429)
  ahead.mockRestore()
  expect(await ask()).toBeLessThan(300)
})

test('sleep and a break end secrets, and neither moves a date nor raises an alert', async () => {
  const { stage, owner, device, alerts } = await startHome()
  const start = stage.timeIn(0)
  await stage.event(device)
  await stage.sleep(HOUR_MS)
  expect((await stage.as(owner, 'GET', '/devices')).status).toBe(401)
  expect(await alerts('motion')).toMatchObject([{ occurredAt: start }])
  expect(await alerts('offline')).toEqual([])

  const session = await stage.signIn(owner)
  await stage.restartAfter(HOUR_MS)
  expect((await stage.as(session, 'GET', '/devices')).status).toBe(401)
})

test('the days of a clip add up over many runs', async () => {
  const { stage, device, clips } = await startHome()
  await addClip(stage, device)
  for (let day = 1; day <= 7; day++) {
    await stage.pass(DAY_MS - 1000)
    await stage.restartAfter(DAY_MS)
  }
  expect(await clips()).toHaveLength(1)
  await stage.pass(DAY_MS + 1000)
  expect(await clips()).toEqual([])
})

test("a clip is taken though the device's clock was set while it waited", async () => {
  const { stage, device, clips } = await startHome()
  const clip = await makeClip(stage.timeIn(-HOUR_MS))
  await upload(stage, device, clip, { sentAt: '1970-01-01T00:01:00.000Z' })
  expect(await clips()).toMatchObject([{ startAt: stage.timeIn(-HOUR_MS) }])
})

test('what a backup restores, 8 days later, gets its full period', async () => {
  const { stage, owner, device, dataDir } = await startHome()
  const removed = await stage.pair(owner)
  await stage.event(removed)
  await stage.as(owner, 'DELETE', `/devices/${removed.id}`)
  const clip = await makeClip(stage.timeIn(-5000))
  const { clipId } = (await upload(stage, device, clip)).body
  await stage.pass(7 * DAY_MS - HOUR_MS)
  const [file, copy] = [join(newFolder(), 'home.tar'), newFolder()]
  await backUp(file, await storageIn(dataDir))
  await restore(file, await storageIn(copy))

  const later = await startStage({ dataDir: copy })
  const { clips, alerts } = readerOf(later, owner, device)
  await later.restartAfter(15 * DAY_MS)
  await later.pass(7 * DAY_MS - 1000)
  expect(await clips()).toMatchObject([{ id: clipId }])
  expect(await download(later, await later.signIn(owner), clipId)).toEqual(clip)
  expect(await alerts('motion')).toHaveLength(1)
  await later.pass(DAY_MS + 1000)
  expect([await clips(), await alerts('motion')]).toEqual([[], []])
})

test('the restore of an old backup revives no token or link from after it', async () => {
  const { stage, owner, device, dataDir } = await startHome()
  const clipId = await addClip(stage, device)
  const [file, copy] = [join(newFolder(), 'home.tar'), newFolder()]
  await backUp(file, await storageIn(dataDir))
  for (const days of [25, 25]) await stage.restartAfter(days * DAY_MS)
  const session = (await stage.post('/auth/refresh', { refreshToken: owner.refreshToken })).body
  const { url } = (await stage.as(session, 'GET', `/clips/${clipId}/download`)).body

  await restore(file, await storageIn(copy))
  const later = await startStage({ dataDir: copy })
  await later.restartAfter(60 * DAY_MS)
  expect((await later.as(session, 'GET', '/devices')).status).toBe(401)
  expect((await later.call('GET', url.replace(stage.server.url, ''))).status).toBe(403)
})

test('the log counts the clips that go with a lost key', async () => {
  const { stage, device, dataDir, logged } = await startHome({ replaceLostKey: true })
  await addClip(stage, device)
  rmSync(join(dataDir, 'master.key'))
  await stage.restartAfter(0)
  expect(logged).toContain('Deleted 1 cloud clips, which only the lost key could open')
})
