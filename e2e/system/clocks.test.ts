import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { HOMECAM } from '../../scripts/paths'
import { makeClip, upload } from '../../server/test/support/clips'
import { callerOf } from '../../server/test/support/stage'
import { settableClock } from '../releases/shifted-clock'
import { Account } from '../support/account'
import { startCamera, startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'

const HOUR = 3_600_000
const DAY = 24 * HOUR
/** For the deadlines, which are checked every second, to do any harm. */
const SEVERAL_CHECKS_MS = 3000
const PATIENTLY = { timeout: 90_000, interval: 500 }

const run = (...args: string[]) => promisify(execFile)(process.execPath, [HOMECAM, ...args])

test('clips and sign-ins outlast a start a year ahead, and a restore 8 days later', async () => {
  const rig = rigForTest()
  const clock = settableClock(join(rig.newFolder('clock'), 'shift'), 0)
  const server = await startServer(rig, { env: clock.env })
  const api = callerOf(server)
  let owner = await api.signUp()
  const device = await api.pair(owner)
  const clip = await makeClip(api.timeIn(-5000))
  const { clipId } = (await upload(api, device, clip)).body

  async function expectClip() {
    await sleep(SEVERAL_CHECKS_MS)
    owner = (await api.post('/auth/refresh', { refreshToken: owner.refreshToken })).body
    const listed = (await api.as(owner, 'GET', `/devices/${device.id}/clips`)).body.items
    expect(listed).toMatchObject([{ id: clipId }])
    const { url } = (await api.as(owner, 'GET', `/clips/${clipId}/download`)).body
    expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(clip.body)
  }

  for (const shiftMs of [365 * DAY, 0]) {
    await server.stop()
    clock.shift(shiftMs)
    await server.start()
    await expectClip()
  }

  const [file, data] = [join(rig.newFolder('backup'), 'home.tar'), rig.newFolder('restored')]
  await run('backup', file, '--data', server.data)
  await run('restore', file, '--data', data)
  clock.shift(8 * DAY)
  api.server = await startServer(rig, { data, env: clock.env })
  await expectClip()
})

test('a server and a camera that start 5 hours slow follow the step of their clock', async () => {
  const rig = rigForTest()
  const clock = settableClock(join(rig.newFolder('clock'), 'shift'), -5 * HOUR)
  const server = await startServer(rig, { env: clock.env })
  const account = await Account.signUp(server.url)
  const timeOfDay = (inMs) => new Date(Date.now() + inMs).toISOString().slice(11, 16)
  const schedule = [{ days: [0, 1, 2, 3, 4, 5, 6], start: timeOfDay(-HOUR), end: timeOfDay(HOUR) }]
  const detection = { motion: true, human: false, schedule }
  const camera = await startCamera(rig, account, { env: clock.env, type: 'doorbell', detection })
  const list = async (path) => (await account.call('GET', path)).items
  const clips = () => list(`/devices/${camera.deviceId}/clips`)
  await run('camera', 'ring', '--data', camera.data)
  await expect.poll(clips, PATIENTLY).toHaveLength(1)

  clock.shift(0)
  await expect.poll(() => list('/alerts?type=motion'), PATIENTLY).not.toEqual([])
  await expect.poll(async () => (await clips()).length, PATIENTLY).toBeGreaterThan(1)
  expect(await list('/alerts?type=offline')).toEqual([])
  const times = [
    ...(await list('/alerts')).map(({ occurredAt }) => occurredAt),
    ...(await clips()).map(({ startAt }) => startAt),
  ]
  for (const time of times) expect(Math.abs(Date.now() - Date.parse(time))).toBeLessThan(HOUR)
}, 240_000)
