import { randomUUID } from 'node:crypto'
import { cloudPlanSchema, DAY_MS, HOUR_MS } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { CLIP_LINK_LIFETIME_MS } from '../../src/limits'
import { addClip, makeClip, sealRecords, upload } from '../support/clips'
import { connectDevice } from '../support/socket'
import { newFolder, startHousehold } from '../support/stage'
import { everythingStoredIn, filesIn } from '../support/storage'

vi.mock('../../src/limits', async (actual) => ({ ...(await actual()), STORE_PATIENCE_MS: 60_000 }))

async function startCloud(options = {}) {
  const dataDir = newFolder()
  const { stage, owner, device } = await startHousehold({ dataDir, ...options })
  const call = async (method, path, body?) =>
    (await stage.as(await stage.signIn(owner), method, `/devices/${device.id}${path}`, body)).body
  const clips = async (query = '') => (await call('GET', `/clips?${query}`)).items
  const ids = async (query?) => (await clips(query)).map(({ id }) => id)
  const files = () => filesIn(dataDir, 'clips')
  return { stage, owner, device, dataDir, call, clips, ids, files }
}

test('a clip counts once, at its true time, and its link opens it only for a while', async () => {
  const { stage, owner, device, dataDir, clips, files } = await startCloud()
  const clockError = -180 * DAY_MS
  const clip = await makeClip(stage.timeIn(clockError - HOUR_MS))
  const fields = { id: randomUUID(), sentAt: stage.timeIn(clockError), eventType: 'human' }
  const send = () => upload(stage, device, clip, fields)
  const replies = [...(await Promise.all([send(), send()])), await send()]
  const { clipId } = replies[0].body
  expect(replies.map(({ body }) => body)).toEqual([{ clipId }, { clipId }, { clipId }])

  await stage.restartAfter(0)
  expect(await files()).toEqual([clipId])
  expect(await clips()).toMatchObject([
    { id: clipId, startAt: stage.timeIn(-HOUR_MS), durationSec: 15, eventType: 'human' },
  ])
  const stored = await everythingStoredIn(dataDir)
  expect(stored.includes(clip.key) || stored.includes(clip.key, 'base64')).toBe(false)

  const grant = (await stage.as(owner, 'GET', `/clips/${clipId}/download`)).body
  const path = grant.url.replace(stage.server.url, '')
  expect(grant.keyMaterial).toBe(clip.key)
  expect(grant.expiresAt).toBe(stage.timeIn(CLIP_LINK_LIFETIME_MS))
  expect((await stage.call('GET', path)).body).toEqual(clip.body)
  expect((await stage.call('GET', path.slice(0, -2))).status).toBe(403)
  await stage.pass(CLIP_LINK_LIFETIME_MS)
  expect((await stage.call('GET', path)).body.code).toBe('link_expired')
})

test('a bad upload is refused with its cause, and leaves nothing', async () => {
  const { stage, device, clips, files } = await startCloud({ cloudQuota: 1e-5 })
  const now = stage.timeIn(0)
  const good = await makeClip(now)
  const cases = [
    [await makeClip(now, { bytes: 20_000 }), 413, 'larger than 10000 bytes'],
    [{ ...good, body: good.body.subarray(0, -1) }, 400, 'changed or cut short'],
    [{ ...good, key: 'c2hvcnQ=' }, 400, 'not 32 bytes'],
    [await sealRecords([]), 400, 'no video'],
    [await sealRecords([{ kind: 'frame', at: 0 }]), 400, 'does not start'],
    [await makeClip(now, { seconds: 601 }), 400, 'longer than 600'],
    [await makeClip(stage.timeIn(2 * DAY_MS)), 400, "device's clock"],
  ]
  for (const [clip, status, cause] of cases) {
    const body = { message: expect.stringContaining(cause) }
    expect(await upload(stage, device, clip)).toMatchObject({ status, body })
  }
  expect([await clips(), await files()]).toEqual([[], []])
})

test('an alert names the clip that covers it, whichever came first', async () => {
  const { stage, owner, device } = await startCloud()
  const event = (ms, fields = {}) => stage.event(device, { ts: stage.timeIn(ms), ...fields })
  await event(-2 * HOUR_MS)
  await event(-HOUR_MS)
  const first = await addClip(stage, device, stage.timeIn(-HOUR_MS - 5000))
  const second = await addClip(stage, device)
  await event(0)
  await event(1000, { channel: 1 })
  const clipIds = (await stage.alerts(owner)).map(({ clipId }) => clipId)
  expect(clipIds).toEqual([null, second, first, null])
})

test("a date is a day in the device's time zone, also one of 25 hours", async () => {
  const { stage, device, call, ids } = await startCloud()
  await call('PATCH', '', { timeZone: 'America/Chicago' })
  const added = []
  for (const time of ['02T04:59', '02T06:30', '02T07:30', '03T05:59', '03T06:00']) {
    added.push(await addClip(stage, device, `2025-11-${time}:00Z`))
  }
  expect(await ids('date=2025-11-02')).toEqual(added.slice(1, 4))
  expect(await ids('from=2025-11-02T06:30:10Z&to=2025-11-02T07:30:00Z')).toEqual([added[1]])
  expect(await ids('from=2025-11-02T07:00:00Z&limit=1&channel=0')).toEqual([added[2]])
  expect(await ids('channel=1')).toEqual([])
  expect((await call('GET', '/clips?date=2025-02-30')).field).toBe('date')
})

test('old clips go at night, and all go with their device', async () => {
  const { stage, device, call, ids, files } = await startCloud()
  await addClip(stage, device, stage.timeIn(-8 * DAY_MS))
  await stage.pass(2 * DAY_MS)
  await addClip(stage, device)
  await stage.pass(4 * DAY_MS)
  const kept = await addClip(stage, device)
  await stage.pass(DAY_MS - 1)
  await stage.pass(14 * HOUR_MS)
  expect(await ids()).toHaveLength(3)
  await stage.pass(1)
  expect(await ids()).toHaveLength(2)

  await stage.restartAfter(30 * DAY_MS)
  await stage.pass(0)
  expect(await ids()).toHaveLength(2)
  await stage.pass(2.5 * DAY_MS)
  expect([await ids(), await files()]).toEqual([[kept], [kept]])
  await call('PATCH', '/cloud-plan', { retentionDays: 30 })
  await stage.pass(20 * DAY_MS)
  expect(await ids()).toEqual([kept])
  await call('DELETE', '')
  expect(await files()).toEqual([])
})

test('a full quota drops the oldest and says so, and a plan that is off takes nothing', async () => {
  const { stage, device, call, ids, files } = await startCloud({ cloudQuota: 1e-5 })
  const add = (ms) => addClip(stage, device, stage.timeIn(ms), { bytes: 4000 })
  const plan = async () => cloudPlanSchema.parse(await call('GET', '/cloud-plan'))
  const newer = await add(-HOUR_MS)
  await add(-2 * HOUR_MS)
  expect(await plan()).toMatchObject({ active: true, retentionDays: 7, quotaFull: false })
  const newest = await add(0)
  await stage.pass(0)
  expect([await ids(), (await files()).length]).toEqual([[newer, newest], 2])
  expect(await plan()).toMatchObject({ quotaFull: true, quotaBytes: 10_000 })

  const camera = await connectDevice(stage, device)
  await call('PATCH', '/cloud-plan', { active: false })
  expect(await camera.drain()).toMatchObject([{ plan: { active: false, retentionDays: 7 } }])
  expect((await upload(stage, device, await makeClip(stage.timeIn(0)))).body.code).toBe('plan_off')
  expect(await ids()).toEqual([newer, newest])
})
