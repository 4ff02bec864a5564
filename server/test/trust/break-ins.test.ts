import { join } from 'node:path'
import { APP_SOCKET_PATH, DEVICE_SOCKET_PATH, SOCKET_UNAUTHORIZED } from '@homecam/protocol'
import { describe, expect, test } from 'vitest'
import {
  CLIP_LINK_LIFETIME_MS,
  GUESS_RATE_PER_ADDRESS,
  GUESS_RATE_PER_ADDRESS_AND_EMAIL,
  GUESS_RATE_PER_EMAIL,
} from '../../src/limits'
import { guess, passing, TRUSTING, via } from '../http/callers'
import { rawRequest } from '../http/raw-request'
import { ANSWER, household, signal } from '../sockets/household'
import { addClip, makeClip, upload } from '../support/clips'
import { connectApp, connectDevice, dial } from '../support/socket'
import {
  JPEG,
  newFolder,
  PASSWORD,
  startHousehold,
  startStage,
  WITH_PICTURE,
} from '../support/stage'
import { filesIn, pathsUnder } from '../support/storage'

test("a device's id alone could re-register it: a serial without its secret displaces nothing", async () => {
  const stage = await startStage()
  const [{ owner, device, camera, app }, thief] = [await household(stage), await household(stage)]
  const { id, serial } = device
  for (const account of [thief.owner, owner]) {
    expect((await stage.claim((await stage.pairingToken(account)).token, serial)).status).toBe(409)
  }
  expect((await stage.heartbeat({ serial, secret: thief.device.secret })).status).toBe(403)
  for (const secret of [serial, id]) {
    expect((await stage.heartbeat({ serial, secret })).status).toBe(401)
    const impostor = await dial(stage, DEVICE_SOCKET_PATH)
    impostor.send({ type: 'hello', token: secret })
    expect(await impostor.closeCode).toBe(SOCKET_UNAUTHORIZED)
  }
  signal(app, device)
  expect(await camera.next()).toMatchObject({ signal: { kind: 'offer' } })
  expect((await stage.heartbeat(device)).status).toBe(204)
})

test('stream addresses needed no sign-in: a room id alone, or an expired link, opens nothing', async () => {
  const stage = await startStage()
  const { owner, device, camera } = await household(stage)
  const stranger = await dial(stage, APP_SOCKET_PATH)
  signal(stranger, device)
  expect(await stranger.closeCode).toBe(SOCKET_UNAUTHORIZED)
  expect(await camera.drain()).toEqual([])

  const clipId = await addClip(stage, device)
  const { url } = (await stage.as(owner, 'GET', `/clips/${clipId}/download`)).body
  const ticket = new URL(url).searchParams.get('ticket')!
  const open = async (text) => (await stage.call('GET', `/clip-file?ticket=${text}`)).status
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${ticket.split('.')[1]}.`
  for (const forged of [clipId, unsigned, owner.accessToken]) expect(await open(forged)).toBe(403)
  expect((await stage.call('GET', '/devices', { token: ticket })).status).toBe(401)
  expect(await open(ticket)).toBe(200)
  await stage.pass(CLIP_LINK_LIFETIME_MS)
  expect(await open(ticket)).toBe(403)
})

test('a cache mixed up users in a mass reconnect: nothing crosses', async () => {
  const stage = await startStage({ dataDir: newFolder() })
  const homes = await Promise.all(Array.from({ length: 12 }, () => household(stage)))
  await stage.restartAfter(0)
  const apps = await Promise.all(
    homes.map(async ({ owner, device }) => {
      const picture = Buffer.concat([JPEG, Buffer.from(device.id)])
      await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: picture })
      const camera = await connectDevice(stage, device)
      await camera.drain()
      const app = await connectApp(stage, owner)
      signal(app, device, { kind: 'offer', sdp: device.id })
      const { peerId, signal: offer } = await camera.next()
      camera.send({ type: 'signal', peerId, signal: { ...ANSWER, sdp: offer.sdp } })
      expect((await app.next()).signal.sdp).toBe(device.id)
      await stage.heartbeat(device)
      const { body, headers } = await stage.as(owner, 'GET', `/devices/${device.id}/thumbnail`)
      expect([body, headers.get('cache-control')]).toEqual([picture, 'no-store'])
      return app
    })
  )
  for (const [index, app] of apps.entries()) {
    expect(await app.drain()).toMatchObject([{ device: { id: homes[index].device.id } }])
  }
})

test('thumbnails outlived deletion: they go with their alert and with their account', async () => {
  const dataDir = newFolder()
  const { stage, owner, device } = await startHousehold({ dataDir })
  const raise = async (type) => (await stage.event(device, { type, ...WITH_PICTURE })).body.alertId
  const [first] = [await raise('motion'), await raise('human')]
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })
  await addClip(stage, device)
  const counts = async () => [
    (await filesIn(dataDir, 'blobs')).length,
    (await filesIn(dataDir, 'clips')).length,
  ]
  await expect.poll(counts).toEqual([3, 1])
  await stage.as(owner, 'DELETE', `/alerts/${first}`)
  await expect.poll(counts).toEqual([2, 1])
  await stage.as(owner, 'DELETE', '/account', { password: PASSWORD })
  await expect.poll(counts).toEqual([0, 0])
})

describe('passwords were guessed in bulk', () => {
  test('wrong passwords and codes share one limit, which then holds for the right password too', async () => {
    const { stage, owner } = await startHousehold()
    const signIn = async (password) =>
      (await stage.post('/auth/signin', { email: owner.user.email, password })).status
    const wrong = (index) => (index % 10 ? guess(stage) : signIn('guess'))
    expect(await passing(wrong)).toBe(GUESS_RATE_PER_ADDRESS.limit)
    expect(await signIn(PASSWORD)).toBe(429)
  })

  test('many addresses together have a limit for an account, which one alone cannot reach', async () => {
    const { stage, owner } = await startHousehold(TRUSTING)
    const { email } = owner.user
    await passing(() => guess(stage, '203.0.113.1', email))
    for (let i = 0; i < GUESS_RATE_PER_EMAIL.limit; i++) await guess(stage, '203.0.113.1', email)
    const body = { email, password: PASSWORD }
    expect((await stage.call('POST', '/auth/signin', { body, ...via('192.0.2.1') })).status).toBe(
      200
    )
    const others = await passing((i) => guess(stage, `198.51.100.${i}`, ` ${email.toUpperCase()}`))
    expect(GUESS_RATE_PER_ADDRESS.limit + others).toBe(GUESS_RATE_PER_EMAIL.limit)
    expect(2 * GUESS_RATE_PER_ADDRESS_AND_EMAIL.limit).toBeLessThan(GUESS_RATE_PER_EMAIL.limit)
  })

  test('without an invitation, sign-up does not tell who has an account', async () => {
    const stage = await startStage({ openSignUp: false })
    const signUp = (email, invitation?) =>
      stage.post('/auth/signup', { email, password: PASSWORD, invitation })
    expect((await signUp('a@example.com', await stage.server.invite())).status).toBe(200)
    for (const code of [undefined, 'wrong']) {
      const [known, unknown] = [
        await signUp('a@example.com', code),
        await signUp('b@example.com', code),
      ]
      expect([known.status, known.body]).toEqual([403, unknown.body])
    }
  })
})

test("an export took the caller's path: no client's text becomes a path on the server", async () => {
  const root = newFolder()
  const dataDir = join(root, 'data')
  const stage = await startStage({ dataDir, webRoot: join(root, 'web') })
  const escape = '../../escaped'
  const owner = await stage.signUp('escaped@example.com')
  const device = await stage.pair(owner, escape)
  await stage.as(owner, 'PATCH', `/devices/${device.id}`, { name: escape, room: escape })
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })
  expect((await stage.event(device, { id: 'escaped', ...WITH_PICTURE })).status).toBe(200)
  const clip = await makeClip(stage.timeIn(-5000))
  expect((await upload(stage, device, clip, { id: escape })).status).toBe(400)
  expect((await upload(stage, device, clip)).status).toBe(200)
  await stage.post('/auth/code/request', { email: owner.user.email })
  await expect.poll(() => pathsUnder(root).join()).toMatch(/outbox.*txt(,|$)/)
  expect([...pathsUnder(root), ...(await filesIn(dataDir, 'blobs'))].join()).not.toContain(
    'escaped'
  )

  const headers = { authorization: `Bearer ${owner.accessToken}` }
  for (const path of [
    '/app/../data/master.key',
    '/app/%2e%2e%2fdata%2fmaster.key',
    '/alerts/..%2fmaster.key/thumbnail',
    '/clips/..%2fmaster.key/download',
    '/clip-file?ticket=../master.key',
  ]) {
    expect([403, 404], path).toContain(
      (await rawRequest(stage.server.url, { path, headers })).status
    )
  }
})

describe("another site could drive the server from the owner's browser", () => {
  async function answers(stage, origin: string, host = `127.0.0.1:${stage.server.port}`) {
    const headers = { origin, host }
    const { status } = await rawRequest(`${stage.server.url}/auth/signup`, {
      method: 'POST',
      headers,
    })
    const socket = await dial(stage, APP_SOCKET_PATH, { headers }).then(
      () => 'open',
      ({ message }) => message.slice(-3)
    )
    return [status, socket]
  }
  const [ADMITTED, REFUSED] = [
    [400, 'open'],
    [403, '403'],
  ]

  test('foreign origins are refused, on the socket too', async () => {
    const allowed = 'http://localhost:8081'
    const stage = await startStage({ allowedOrigins: [allowed] })
    for (const origin of [stage.server.url, allowed]) {
      expect(await answers(stage, origin), origin).toEqual(ADMITTED)
    }
    for (const origin of ['https://example.com', 'http://127.0.0.1:1', 'null', 'file://', '']) {
      expect(await answers(stage, origin), origin).toEqual(REFUSED)
    }
    const { headers } = await stage.call('OPTIONS', '/health', { headers: { origin: allowed } })
    expect(headers.get('access-control-allow-origin')).toBe(allowed)
    expect((await stage.call('GET', '/health')).headers.get('x-frame-options')).toBe('SAMEORIGIN')
  })

  test('so is a site that points its own name at the server', async () => {
    const stage = await startStage({ allowedOrigins: ['http://pi.home.example:8470'] })
    const under = (origin) => answers(stage, origin, new URL(origin).host)
    for (const origin of ['http://rebound.example:8470', 'http://127.0.0.1.rebound.example']) {
      expect(await under(origin), origin).toEqual(REFUSED)
    }
    for (const origin of [
      'http://localhost:8470',
      'http://pi.local:8470',
      'http://100.64.0.7:8470',
      'http://[2001:db8::7]:8470',
      'http://pi.home.example:8470',
      'https://home.example.com',
    ]) {
      expect(await under(origin), origin).toEqual(ADMITTED)
    }
  })
})
