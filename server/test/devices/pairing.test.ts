import { deviceSchema, PAIRING_TOKEN_LIFETIME_MS } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { MAX_DEVICES_PER_ACCOUNT } from '../../src/limits'
import { connectApp } from '../support/socket'
import { startStage } from '../support/stage'

test('a device is listed, under its chosen name, once it has claimed its token', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  const { token, deviceId } = await stage.pairingToken(owner)
  expect(deviceSchema.parse(await stage.device(owner, deviceId)).status).toBe('pairing')
  expect(await stage.devices(owner)).toEqual([])

  expect((await stage.claim(` ${token.toUpperCase()}\n`, 'S1')).body.deviceId).toBe(deviceId)
  const name = '../Front <b>door</b>: 1/2'
  const edit = (body) =>
    stage.call('PATCH', `/devices/${deviceId}`, { token: owner.accessToken, body })
  await edit({ name })
  expect((await edit({})).status).toBe(200)
  expect((await edit({ name: 'a\0b' })).body).toMatchObject({ field: 'name' })
  expect(await stage.devices(owner)).toMatchObject([{ name, serial: 'S1', status: 'online' }])
})

test('a token works once, even in a race', async () => {
  const stage = await startStage()
  const { token } = await stage.pairingToken(await stage.signUp())
  const replies = await Promise.all(Array.from({ length: 4 }, () => stage.claim(token)))
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403])
})

test('a token lasts ten minutes, and leaves nothing behind', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  const [early, late] = [await stage.pairingToken(owner), await stage.pairingToken(owner)]
  await stage.pass(PAIRING_TOKEN_LIFETIME_MS - 1)
  expect((await stage.claim(early.token)).status).toBe(200)
  await stage.pass(1)
  expect((await stage.claim(late.token)).body).toMatchObject({ code: 'token_invalid' })
  expect(await stage.device(owner, late.deviceId)).toMatchObject({ code: 'not_found' })
  expect(await stage.devices(owner)).toMatchObject([{ name: 'Camera' }])
})

test('only the device that made a claim can repeat it, and only until its removal', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  const { token, deviceId } = await stage.pairingToken(owner)
  const request = { token, serial: 'S1', firmware: '1.0', claimKey: 'a'.repeat(32) }
  const claim = (changes = {}) => stage.post('/device/claim', { ...request, ...changes })
  const { body } = await claim()
  for (const changes of [{ claimKey: undefined }, { claimKey: 'b'.repeat(32) }, { serial: 'S2' }]) {
    expect((await claim(changes)).status).toBe(403)
  }
  await stage.pass(PAIRING_TOKEN_LIFETIME_MS)
  expect((await claim()).body).toEqual({ deviceId, ownerId: owner.user.id, secret: body.secret })
  await stage.as(owner, 'DELETE', `/devices/${deviceId}`)
  expect((await claim()).status).toBe(403)
})

test('a serial without its secret displaces nothing, and spends no token', async () => {
  const stage = await startStage()
  const [owner, neighbour] = [await stage.signUp(), await stage.signUp()]
  const device = await stage.pair(owner, 'S1')
  const { token } = await stage.pairingToken(neighbour)

  expect(await stage.claim(token, 'S1')).toMatchObject({
    status: 409,
    body: { field: 'serial', message: 'Device is bound to another account' },
  })
  expect((await stage.claim((await stage.pairingToken(owner)).token, 'S1')).status).toBe(409)
  const { secret } = (await stage.claim(token, 'S2')).body
  expect((await stage.heartbeat({ serial: 'S1', secret })).status).toBe(403)
  expect((await stage.heartbeat(device)).status).toBe(204)
})

test('a refused claim is told to the account that waits for it, and to no other', async () => {
  const stage = await startStage()
  const [owner, neighbour] = [await stage.signUp(), await stage.signUp()]
  await stage.pair(owner, 'S1')
  const { token, deviceId } = await stage.pairingToken(neighbour)
  const [owners, neighbours] = [await connectApp(stage, owner), await connectApp(stage, neighbour)]

  const { body: error } = await stage.claim(token, 'S1')
  expect(error.code).toBe('bound_elsewhere')
  expect(await neighbours.drain()).toEqual([{ type: 'claim_refused', deviceId, error }])
  expect(await owners.drain()).toEqual([])
})

test('a removed device is refused, and can be paired again', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  const device = await stage.pair(owner, 'S1')
  await stage.call('DELETE', `/devices/${device.id}`, { token: owner.accessToken })
  expect((await stage.heartbeat(device)).status).toBe(401)
  expect(await stage.devices(owner)).toEqual([])
  expect(await stage.pair(await stage.signUp(), 'S1')).toMatchObject({ status: 'online' })
})

test('an account cannot pile up tokens', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  for (let i = 0; i < MAX_DEVICES_PER_ACCOUNT; i++) await stage.pairingToken(owner)
  expect(await stage.pairingToken(owner)).toMatchObject({ code: 'too_many_devices' })
})

test("a device that nobody names is named in the phone's language, or else the account's", async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  async function nameFor(fields) {
    const request = { deviceType: 'doorbell', timeZone: 'UTC', ...fields }
    const { token, deviceId } = (await stage.as(owner, 'POST', '/devices/pairing-token', request))
      .body
    await stage.claim(token)
    return (await stage.device(owner, deviceId)).name
  }
  expect([await nameFor({}), await nameFor({ locale: 'es' })]).toEqual(['Doorbell', 'Timbre'])
  await stage.as(owner, 'PATCH', '/account', { locale: 'es' })
  expect(await nameFor({})).toBe('Timbre')
})
