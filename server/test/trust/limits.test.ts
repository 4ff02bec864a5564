import { randomUUID } from 'node:crypto'
import { request } from 'node:http'
import { CLIP_KEY_HEADER } from '@homecam/protocol'
import { hash } from '@node-rs/argon2'
import pRetry from 'p-retry'
import { expect, test, vi } from 'vitest'
import * as limits from '../../src/limits'
import { makeClip, upload } from '../support/clips'
import { connectApp, connectDevice } from '../support/socket'
import { newFolder, startHousehold, startStage } from '../support/stage'
import { rowsIn } from '../support/storage'

vi.mock('../../src/limits', async (original) => ({
  ...(await original<object>()),
  MAX_SESSIONS_PER_ACCOUNT: 3,
  MAX_REVOKED_PER_MESSAGE: 2,
}))
vi.mock('@node-rs/argon2', async (original) => {
  const real: any = await original()
  return { ...real, hash: vi.fn(real.hash) }
})
vi.mock('p-retry', { spy: true })

const sessionIdOf = ({ refreshToken }) => refreshToken.split('.')[0]

test('a sign-in too many ends the one that was idle longest, with its push token', async () => {
  const dataDir = newFolder()
  const { stage, owner } = await startHousehold({ dataDir })
  const phones = [owner]
  while (phones.length < limits.MAX_SESSIONS_PER_ACCOUNT) {
    await stage.pass(1000)
    phones.push(await stage.signIn(owner))
  }
  for (const phone of phones) {
    for (const token of ['old', 'new']) {
      await stage.as(phone, 'POST', '/push-tokens', { token, platform: 'ios' })
    }
  }
  await stage.post('/auth/refresh', { refreshToken: owner.refreshToken })
  const idle = await connectApp(stage, phones[1])
  phones.push(await stage.signIn(owner))

  const statuses = phones.map(async (phone) => (await stage.as(phone, 'GET', '/account')).status)
  expect(await Promise.all(statuses)).toEqual([200, 401, 200, 200])
  expect(await idle.closeCode).toBe(4401)
  expect(JSON.stringify(await rowsIn(dataDir)).match(/"token":"\w+"/g)).toEqual([
    '"token":"new"',
    '"token":"new"',
  ])
})

test('only a few passwords are hashed at once', async () => {
  const stage = await startStage()
  let [running, most] = [0, 0]
  const real = vi.mocked(hash).getMockImplementation()!
  const counted = async (password) => {
    most = Math.max(most, ++running)
    await new Promise((resolve) => setTimeout(resolve, 50))
    return real(password).finally(() => running--)
  }
  await vi.mocked(hash).withImplementation(counted, async () => {
    await Promise.all(Array.from({ length: 8 }, () => stage.signUp()))
  })
  expect(most).toBeGreaterThan(0)
  expect(most).toBeLessThanOrEqual(limits.MAX_PASSWORD_CHECKS_AT_ONCE)
})

test('a device hears of the newest ended sign-ins, for as long as they are remembered', async () => {
  const { stage, owner, device } = await startHousehold()
  const ended: string[] = []
  for (let i = 0; i <= limits.MAX_REVOKED_PER_MESSAGE; i++) {
    await stage.pass(1000)
    const phone = await stage.signIn(owner)
    await stage.post('/auth/signout', { refreshToken: phone.refreshToken })
    ended.unshift(sessionIdOf(phone))
  }
  const heard = async () => (await (await connectDevice(stage, device)).drain())[0]?.sessionIds
  expect(await heard()).toEqual(ended.slice(0, limits.MAX_REVOKED_PER_MESSAGE))
  await stage.pass(limits.ENDED_SESSION_MEMORY_MS - 1)
  expect(await heard()).toEqual([ended[0]])
  await stage.pass(1)
  expect(await heard()).toBeUndefined()
})

test('an event is remembered for a while, and may be only so far ahead', async () => {
  const { stage, device } = await startHousehold()
  const repeat = async () => (await stage.event(device, { id: 'once' })).body.alertId
  expect(await repeat()).not.toBeNull()
  await stage.pass(limits.EVENT_MEMORY_MS - 1)
  expect(await repeat()).toBeNull()
  await stage.pass(1)
  expect(await repeat()).not.toBeNull()

  const ahead = async (ms) => (await stage.event(device, { ts: stage.timeIn(ms) })).status
  expect(await ahead(limits.MAX_EVENT_LEAD_MS)).toBe(200)
  expect(await ahead(limits.MAX_EVENT_LEAD_MS + 1)).toBe(400)
})

test('a clip has a longest length, and an account a default quota', async () => {
  const { stage, owner, device } = await startHousehold()
  const send = async (seconds) =>
    (await upload(stage, device, await makeClip(stage.timeIn(-3_600_000), { seconds }))).status
  expect(await send(limits.MAX_CLIP_MS / 1000)).toBe(200)
  expect(await send(limits.MAX_CLIP_MS / 1000 + 1)).toBe(400)
  const { quotaBytes } = (await stage.as(owner, 'GET', `/devices/${device.id}/cloud-plan`)).body
  expect(quotaBytes).toBe(limits.DEFAULT_CLOUD_QUOTA_GB * 1e9)
})

test('an unfinished upload is swept up, but only after any upload must have ended', async () => {
  const dataDir = newFolder()
  const { stage, device } = await startHousehold({ dataDir })
  const { key, body } = await makeClip(stage.timeIn(-5000))
  const stalled = request(`${stage.server.url}/device/clips?id=${randomUUID()}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${device.secret}`, [CLIP_KEY_HEADER]: key },
  })
  stalled.on('error', () => {}).write(body.subarray(0, 10))
  const unfinished = async () => JSON.stringify(await rowsIn(dataDir)).includes('"dueAt"')
  await expect.poll(unfinished).toBe(true)
  await stage.pass(limits.UPLOAD_TIMEOUT_MS)
  expect(await unfinished()).toBe(true)
  await stage.pass(limits.UNFINISHED_UPLOAD_LIFETIME_MS - limits.UPLOAD_TIMEOUT_MS)
  await expect.poll(unfinished).toBe(false)
  stalled.destroy()
})

test('an alert is forwarded with the stated retries', async () => {
  const { stage, owner, device } = await startHousehold()
  await stage.as(owner, 'PATCH', '/account/delivery', { email: true })
  await stage.event(device)
  await expect
    .poll(() => vi.mocked(pRetry).mock.lastCall?.[1])
    .toMatchObject(limits.FORWARD_RETRIES)
})
