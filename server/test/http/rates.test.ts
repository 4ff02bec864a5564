import { randomUUID } from 'node:crypto'
import { request } from 'node:http'
import { APP_SOCKET_PATH, CLIP_KEY_HEADER } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import * as limits from '../../src/limits'
import { makeClip, upload } from '../support/clips'
import { dial } from '../support/socket'
import { JPEG, PASSWORD, startHousehold, startStage, WITH_PICTURE } from '../support/stage'
import { guess, passing, TRUSTING, via } from './callers'

vi.mock('../../src/limits', async (original) => {
  const real: any = await original()
  const cut = (name, limit) => ({ [name]: { limit, windowMs: 10 * real[name].windowMs } })
  return {
    ...real,
    ...cut('REQUEST_RATE', 90),
    ...cut('DIAL_RATE', 9),
    ...cut('PASSWORD_RATE', 45),
    ...cut('SIGN_UP_RATE', 3),
    ...cut('EVENT_RATE', 5),
    ...cut('ALERT_PICTURE_BYTE_RATE', 40),
    ...cut('GUESS_RATE_PER_ADDRESS_AND_EMAIL', 12),
    MAX_UNGREETED_SOCKETS_PER_ADDRESS: 3,
  }
})

const newEmail = () => `${randomUUID()}@example.com`

async function post(stage, path, body, address) {
  return (await stage.call('POST', path, { body, ...via(address) })).status
}

function dialFrom(stage, address) {
  return dial(stage, APP_SOCKET_PATH, via(address)).catch(({ message }) => {
    expect(message).toContain('429')
  })
}

const ATTEMPTS = {
  REQUEST_RATE: async (stage, address) => (await stage.call('GET', '/health', via(address))).status,
  SIGN_UP_RATE: (stage, address) =>
    post(stage, '/auth/signup', { email: newEmail(), password: PASSWORD }, address),
  PASSWORD_RATE: (stage, address) => post(stage, '/auth/signin', {}, address),
  MAIL_RATE_PER_ADDRESS: (stage, address) =>
    post(stage, '/auth/code/request', { email: newEmail() }, address),
  GUESS_RATE_PER_ADDRESS_AND_EMAIL: (stage, address) => guess(stage, address, 'a@example.com'),
  async DIAL_RATE(stage, address) {
    const client = await dialFrom(stage, address)
    // The server ends it, so that it no longer waits for a hello.
    client?.send({ type: 'hello', token: 'wrong' })
    return client?.closeCode ?? 429
  },
}

test.each(Object.entries(ATTEMPTS))('%s holds for each caller', async (name, attempt) => {
  const { limit } = limits[name]
  const trusting = await startStage(TRUSTING)
  expect(await passing(() => attempt(trusting, '203.0.113.1'))).toBe(limit)
  expect(await attempt(trusting, '198.51.100.1, 203.0.113.1')).toBe(429)
  expect(await attempt(trusting, '203.0.113.2')).not.toBe(429)

  const wary = await startStage()
  expect(await passing((i) => attempt(wary, `203.0.113.${i}`))).toBe(limit)
})

test('a refusal says when to try again', async () => {
  const stage = await startStage()
  await passing(() => guess(stage))
  const { body, headers } = await stage.post('/auth/signin', {})
  expect(body.code).toBe('rate_limited')
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0)
})

test('only so many sockets of a caller wait for their hello', async () => {
  const { stage, owner } = await startHousehold(TRUSTING)
  const waiting: any[] = []
  for (let i = 0; i < limits.MAX_UNGREETED_SOCKETS_PER_ADDRESS; i++) {
    waiting.push(await dialFrom(stage, '203.0.113.1'))
  }
  expect(await dialFrom(stage, '203.0.113.1')).toBeUndefined()
  expect(await dialFrom(stage, '203.0.113.2')).toBeDefined()
  waiting[0].send({ type: 'hello', token: owner.accessToken })
  await waiting[0].next()
  expect(await dialFrom(stage, '203.0.113.1')).toBeDefined()
})

test("a device's events are limited, and not its neighbour's", async () => {
  const { stage, owner, device } = await startHousehold()
  expect(await passing(async () => (await stage.event(device)).status)).toBe(
    limits.EVENT_RATE.limit
  )
  expect((await stage.event(await stage.pair(owner))).status).toBe(200)
})

test("past a day's pictures, a device's alerts come without one", async () => {
  const { stage, owner, device } = await startHousehold()
  const { limit, windowMs } = limits.ALERT_PICTURE_BYTE_RATE
  expect(Math.floor(limit / JPEG.length)).toBe(2)
  const raise = async (channel) => (await stage.event(device, { channel, ...WITH_PICTURE })).body
  for (const channel of [0, 1, 2]) await raise(channel)
  await stage.pass(windowMs)
  await raise(3)
  const alerts = await stage.alerts(await stage.signIn(owner), 'type=motion')
  const hasPicture = Object.fromEntries(alerts.map((each) => [each.channel, !!each.thumbnailPath]))
  expect(hasPicture).toEqual({ 0: true, 1: true, 2: false, 3: true })
})

test('a device sends only so many clips at once, and a broken upload frees its place', async () => {
  const { stage, owner, device } = await startHousehold()
  const clip = await makeClip(stage.timeIn(-5000))
  const headers = { authorization: `Bearer ${device.secret}`, [CLIP_KEY_HEADER]: clip.key }
  const refused: number[] = []
  const stalled = Array.from({ length: limits.MAX_UPLOADS_PER_DEVICE + 1 }, () => {
    const url = `${stage.server.url}/device/clips?id=${randomUUID()}`
    const open = request(url, { method: 'POST', headers }, (reply) =>
      refused.push(reply.statusCode!)
    )
    open.on('error', () => {}).write(clip.body.subarray(0, 10))
    return open
  })
  await expect.poll(() => refused).toEqual([429])
  expect((await upload(stage, await stage.pair(owner), clip)).status).toBe(200)
  for (const open of stalled) open.destroy()
  const tryAgain = async () => (await upload(stage, device, clip)).status
  await expect.poll(tryAgain, { interval: 300 }).toBe(200)
})
