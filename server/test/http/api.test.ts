import { apiErrorSchema, MAX_THUMBNAIL_BYTES } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { routes } from '../../src/http/routes'
import { MAX_EVENT_BYTES, MAX_JSON_BYTES } from '../../src/limits'
import { addClip } from '../support/clips'
import { startHousehold, startStage } from '../support/stage'

const guarded = routes.filter(({ access }) => access !== 'anyone')

async function idFor(stage, device, access) {
  if (access === 'clipOwner') return addClip(stage, device)
  return access === 'alertOwner' ? (await stage.event(device)).body.alertId : device.id
}

test('every route that names an id is for its owner', () => {
  const named = routes.filter(({ path }) => path.includes(':'))
  expect(new Set(named.map(({ access }) => access))).toEqual(
    new Set(['owner', 'alertOwner', 'clipOwner'])
  )
})

test.each(guarded)('$method $path admits only the $access', async ({ method, path, access }) => {
  const stage = await startStage()
  const [owner, neighbour] = [await stage.signUp(), await stage.signUp()]
  const { secret, ...device } = await stage.pair(owner)
  const id = await idFor(stage, { ...device, secret }, access)
  const before = [await stage.devices(owner), await stage.alerts(owner)]
  const statusFor = async (token) =>
    (await stage.call(method, path.replace(':id', id), { token })).status
  const [right, otherKind] =
    access === 'device' ? [secret, owner.accessToken] : [owner.accessToken, secret]

  for (const token of [
    undefined,
    otherKind,
    owner.refreshToken,
    device.serial,
    device.streamRoomId,
  ]) {
    expect(await statusFor(token)).toBe(401)
  }
  if (path.includes(':')) expect(await statusFor(neighbour.accessToken)).toBe(403)
  expect(await stage.devices(neighbour)).toEqual([])
  expect(await stage.alerts(neighbour)).toEqual([])
  expect([await stage.devices(owner), await stage.alerts(owner)]).toEqual(before)
  expect([401, 403, 500]).not.toContain(await statusFor(right))
})

test('every route with a body refuses a malformed one, in the error format', async () => {
  const { stage, owner, device } = await startHousehold()
  for (const { method, path, access } of routes.filter(({ body }) => body)) {
    const token = access === 'device' ? device.secret : owner.accessToken
    const id = await idFor(stage, device, access)
    for (const body of ['{"password":hunter2', '[]', 'null', '{"name":7,"type":7,"locale":7}']) {
      const reply = await stage.call(method, path.replace(':id', id), { token, body })
      expect(reply.status, `${path} ${body}`).toBe(400)
      expect(apiErrorSchema.parse(reply.body).message).not.toContain('hunter2')
    }
  }
})

test('errors name the field, the limit or the missing thing', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  const token = owner.accessToken
  const { secret } = await stage.pair(owner)
  const replies = [
    await stage.post('/auth/signup', { email: 'a@example.com', password: 'short' }),
    await stage.post('/devices/pairing-token', { deviceType: 'camera', timeZone: 'Mars' }, token),
    await stage.post('/auth/signin', { email: 'a'.repeat(MAX_JSON_BYTES) }),
    await stage.call('PUT', '/device/thumbnail', {
      token: secret,
      body: Buffer.alloc(MAX_THUMBNAIL_BYTES + 1),
    }),
    await stage.post('/device/events', { serial: 'a'.repeat(MAX_EVENT_BYTES) }, secret),
    await stage.call('GET', '/nowhere'),
    await stage.call('GET', '/devices/%E0', { token }),
  ]
  expect(replies.map(({ status, body }) => [status, body.field])).toEqual([
    [400, 'password'],
    [400, 'timeZone'],
    [413, null],
    [413, null],
    [413, null],
    [404, null],
    [400, null],
  ])
})

test("only the server's own pages and allowed sites may call it", async () => {
  const allowed = 'http://localhost:8081'
  const stage = await startStage({ allowedOrigins: [allowed] })
  const from = (origin, method = 'GET') => stage.call(method, '/health', { headers: { origin } })
  expect((await from(stage.server.url)).status).toBe(200)
  for (const origin of ['https://example.com', 'http://127.0.0.1:1', 'null']) {
    expect((await from(origin)).body.code).toBe('foreign_origin')
  }
  const preflight = await from(allowed, 'OPTIONS')
  expect(preflight.headers.get('access-control-allow-origin')).toBe(allowed)
})
