import { apiErrorSchema, endpoints, MAX_THUMBNAIL_BYTES } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { MAX_EVENT_BYTES, MAX_JSON_BYTES } from '../../src/limits'
import { startHousehold, startStage } from '../support/stage'

test('every route with a body refuses a malformed one, in the error format', async () => {
  const { stage, owner, device } = await startHousehold()
  const ids = { owner: device.id, alertOwner: (await stage.event(device)).body.alertId }
  const withBody = Object.values(endpoints).filter(({ body, upload }) => body || upload === 'jpeg')
  for (const { method, path, access } of withBody) {
    const token = access === 'device' ? device.secret : owner.accessToken
    for (const body of ['{"password":hunter2', '[]', 'null', '{"name":7,"type":7,"locale":7}']) {
      const reply = await stage.call(method, path.replace(':id', ids[access]), { token, body })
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
