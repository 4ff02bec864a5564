import { DAY_MS, HOUR_MS, MINUTE_MS } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { makeClip, upload } from '../support/clips'
import { connectApp } from '../support/socket'
import { newFolder, startHousehold } from '../support/stage'

const GB = 1e9

async function startHome(quotaBytes) {
  const lines = []
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line).msg) })
  const options = { dataDir: newFolder(), cloudQuota: quotaBytes / GB, log }
  const { stage, owner, device: camera } = await startHousehold(options)
  const doorbell = await stage.pair(owner)
  const call = async (method, device, path, body?) =>
    (await stage.as(owner, method, `/devices/${device.id}${path}`, body)).body
  const sizes = new Map()

  async function add(device, ms, { bytes = 4000, eventType = 'motion' } = {}) {
    const clip = await makeClip(stage.timeIn(ms), { bytes })
    const { clipId } = (await upload(stage, device, clip, { eventType })).body
    sizes.set(clipId, clip.body.length)
    return clipId
  }

  async function pass(ms) {
    await stage.pass(ms)
    Object.assign(owner, await stage.signIn(owner))
  }

  const ids = async (device) => (await call('GET', device, '/clips')).items.map(({ id }) => id)
  const plan = (device) => call('GET', device, '/cloud-plan')
  const held = async () =>
    [...(await ids(camera)), ...(await ids(doorbell))].reduce((sum, id) => sum + sizes.get(id), 0)
  const drops = () => lines.filter((line) => line.endsWith('needed the room'))
  return { stage, owner, options, camera, doorbell, call, add, pass, ids, plan, held, drops, sizes }
}

const RING = { eventType: 'doorbell_ring' }

test("a busy camera pushes out its own clips, and not a quiet device's older ones", async () => {
  const { camera, doorbell, add, ids, plan } = await startHome(22_000)
  const quiet = [await add(doorbell, -3 * DAY_MS), await add(doorbell, -2 * DAY_MS, RING)]
  const busy = []
  for (let minute = -10; minute < 0; minute++) busy.push(await add(camera, minute * MINUTE_MS))
  expect([await ids(doorbell), await ids(camera)]).toEqual([quiet, busy.slice(-3)])
  expect([(await plan(doorbell)).quotaFull, (await plan(camera)).quotaFull]).toEqual([false, true])
})

test('a device gives way to one that holds less, whichever of them uploads', async () => {
  const { camera, doorbell, add, ids } = await startHome(18_000)
  const clips = []
  for (let hour = -4; hour < 0; hour++) clips.push(await add(camera, hour * HOUR_MS))
  const added = [await add(doorbell, -DAY_MS), await add(doorbell, 0)]
  expect([await ids(doorbell), await ids(camera)]).toEqual([added, clips.slice(2)])
})

test('an only ring stays though it is the largest holding', async () => {
  const { camera, doorbell, add, ids } = await startHome(12_000)
  const ring = await add(doorbell, -DAY_MS, { ...RING, bytes: 8000 })
  for (let minute = -5; minute < 0; minute++) await add(camera, minute * MINUTE_MS, { bytes: 1500 })
  expect([await ids(doorbell), (await ids(camera)).length]).toEqual([[ring], 2])
})

test('a stuck button pushes out its own rings, and not the clips of a camera', async () => {
  const { camera, doorbell, add, ids } = await startHome(18_000)
  const motion = await add(camera, -DAY_MS)
  const rings = []
  for (let minute = -6; minute < 0; minute++)
    rings.push(await add(doorbell, minute * MINUTE_MS, RING))
  expect([await ids(camera), await ids(doorbell)]).toEqual([[motion], rings.slice(-3)])
})

test('rings go last, also inside a clip that began as motion, whichever came first', async () => {
  const { stage, doorbell, add, ids } = await startHome(18_000)
  const press = (ms) => stage.event(doorbell, { type: 'doorbell_ring', ts: stage.timeIn(ms) })
  const rings = [await add(doorbell, -5 * HOUR_MS, RING), await add(doorbell, -4 * HOUR_MS)]
  await press(-4 * HOUR_MS + 9000)
  await press(-3 * HOUR_MS + 9000)
  rings.push(await add(doorbell, -3 * HOUR_MS))
  await add(doorbell, -2 * HOUR_MS)
  const motion = await add(doorbell, -HOUR_MS)
  expect(await ids(doorbell)).toEqual([...rings, motion])

  rings.push(await add(doorbell, -2 * MINUTE_MS, RING), await add(doorbell, -MINUTE_MS, RING))
  expect(await ids(doorbell)).toEqual(rings.slice(1))
})

test('a clip that arrives late is kept, and takes the place of another', async () => {
  const { camera, add, ids } = await startHome(10_000)
  await add(camera, -2 * HOUR_MS)
  const newer = await add(camera, -HOUR_MS)
  const late = await add(camera, -DAY_MS)
  expect(await ids(camera)).toEqual([late, newer])
})

test('under a quota that has shrunk, no more is deleted than is written', async () => {
  const { stage, options, camera, add, pass, held, plan } = await startHome(GB)
  for (let hour = -10; hour < 0; hour++) await add(camera, hour * HOUR_MS, { bytes: 9000 })
  const before = await held()
  options.cloudQuota = 10_000 / GB
  await stage.restartAfter(0)
  await pass(DAY_MS)
  expect(await held()).toBe(before)

  for (let minute = -25; minute < 0; minute++) {
    await add(camera, minute * MINUTE_MS, { bytes: 1000 })
    const now = await held()
    expect(now).toBeGreaterThanOrEqual(before)
    expect(now).toBeLessThan(before + 9200)
  }
  expect(await plan(camera)).toMatchObject({ usedBytes: await held(), quotaBytes: 10_000 })
})

test('over a quota that has shrunk, a plan promises the days that the account holds', async () => {
  const { stage, options, camera, add, plan } = await startHome(GB)
  for (let day = -5; day < 0; day++) await add(camera, day * DAY_MS)
  options.cloudQuota = 5000 / GB
  await stage.restartAfter(0)
  expect((await plan(camera)).roomForDays).toBeCloseTo(5)
})

test('the count of bytes follows a drop, the nightly purge and a removal', async () => {
  const { camera, doorbell, call, add, pass, held, plan, sizes } = await startHome(18_000)
  for (const hours of [-3, -2, -1]) await add(camera, hours * HOUR_MS)
  await pass(6 * DAY_MS)
  const ring = await add(doorbell, -HOUR_MS, RING)
  await add(camera, -HOUR_MS)
  expect([(await plan(camera)).usedBytes, await held()]).toEqual(Array(2).fill(4 * sizes.get(ring)))
  await pass(2 * DAY_MS)
  expect([(await plan(camera)).usedBytes, await held()]).toEqual(Array(2).fill(2 * sizes.get(ring)))
  await call('DELETE', camera, '')
  expect((await plan(doorbell)).usedBytes).toBe(sizes.get(ring))
})

test('drops are logged in sums, the first at once and then hourly', async () => {
  const { stage, camera, add, drops } = await startHome(150_000)
  const line = (what) => `Deleted ${what} of device ${camera.id}: new ones needed the room`
  for (let minute = -5; minute < 0; minute++) {
    await add(camera, minute * MINUTE_MS, { bytes: 100_000 })
    await Promise.all([stage.pass(0), stage.pass(0)])
  }
  await expect.poll(drops).toEqual([line('1 cloud clips (0.1 MB)')])
  await stage.restartAfter(0)
  await stage.pass(HOUR_MS)
  await stage.pass(HOUR_MS)
  await expect.poll(drops).toEqual([line('1 cloud clips (0.1 MB)'), line('3 cloud clips (0.3 MB)')])
})

test("the app hears of a device's first clip, and of no other", async () => {
  const { stage, owner, camera, add } = await startHome(GB)
  const app = await connectApp(stage, owner)
  await add(camera, -HOUR_MS)
  await add(camera, 0)
  expect(await app.drain()).toEqual([{ type: 'changed', subject: 'plan', deviceId: camera.id }])
})

test("a plan says how far back its clips go, and when the quota won't hold its days", async () => {
  const { stage, camera, doorbell, call, add, plan, sizes } = await startHome(50_000)
  expect(await plan(camera)).toMatchObject({ oldestAt: null, roomForDays: null })
  const bytes = sizes.get(await add(doorbell, -6 * DAY_MS, RING))
  await add(doorbell, -HOUR_MS)
  for (const days of [-3, -2, -1]) await add(camera, days * DAY_MS)
  expect(await plan(doorbell)).toMatchObject({ oldestAt: stage.timeIn(-6 * DAY_MS) })
  expect(await plan(camera)).toMatchObject({
    oldestAt: stage.timeIn(-3 * DAY_MS),
    roomForDays: null,
  })

  const { roomForDays } = await call('PATCH', camera, '/cloud-plan', { retentionDays: 30 })
  expect(roomForDays).toBeCloseTo(50_000 / bytes - 7 / 3)
  expect((await plan(doorbell)).roomForDays).toBeNull()
})
