import { serverToDeviceSchema } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { MAX_PEERS_PER_SOCKET } from '../../src/limits'
import { connectApp, connectDevice } from '../support/socket'
import { startStage } from '../support/stage'
import { ANSWER, household, OFFER, PEER, signal } from './household'

test('an offer and its candidates arrive in order, and the answer finds its way back', async () => {
  const { device, camera, app } = await household(await startStage())
  const candidate = { kind: 'candidate', candidate: 'c', mid: '0' }
  signal(app, device)
  signal(app, device, candidate)
  const offer = serverToDeviceSchema.parse(await camera.next()) as any
  expect(offer).toMatchObject({ signal: OFFER, iceServers: [] })
  expect(await camera.next()).toMatchObject({ peerId: offer.peerId, signal: candidate })
  camera.send({ type: 'signal', peerId: offer.peerId, signal: ANSWER })
  expect(await app.next()).toEqual({ type: 'signal', peerId: PEER, signal: ANSWER })
})

test("a peer id reaches no other socket's connection", async () => {
  const stage = await startStage()
  const { owner, device, camera, app } = await household(stage)
  const other = await household(stage)
  const secondApp = await connectApp(stage, owner)
  signal(app, device)
  const { peerId } = await camera.next()

  for (const guess of [PEER, peerId]) {
    signal(secondApp, device, { kind: 'bye' }, guess)
    expect((await camera.next()).peerId).not.toBe(peerId)
  }
  other.camera.send({ type: 'signal', peerId, signal: ANSWER })
  await other.camera.drain()
  expect(await app.drain()).toEqual([])
})

test('an absent device is unreachable until the app hears that it is back', async () => {
  const stage = await startStage()
  const owner = await stage.signUp()
  const device = await stage.pair(owner)
  const app = await connectApp(stage, owner)
  signal(app, device)
  expect(await app.next()).toEqual({ type: 'refused', peerId: PEER, reason: 'unreachable' })
  await connectDevice(stage, device)
  expect(await app.next()).toEqual({ type: 'reachable', deviceId: device.id })
})

test('when two dials of a device overlap, the one that it keeps still gets offers', async () => {
  const stage = await startStage()
  const { device, camera, app } = await household(stage)
  const spare = await connectDevice(stage, device)
  spare.socket.close()
  await spare.closeCode
  signal(app, device)
  expect(await camera.next()).toMatchObject({ signal: OFFER })
})

test('only the newest peers of a socket are remembered', async () => {
  const { device, camera, app } = await household(await startStage())
  for (let i = 0; i <= MAX_PEERS_PER_SOCKET; i++) signal(app, device, OFFER, `peer-id-${i}`)
  expect(await app.drain()).toEqual([])
  const [oldest, next] = await camera.drain()
  for (const { peerId } of [oldest, next]) camera.send({ type: 'signal', peerId, signal: ANSWER })
  expect(await app.next()).toMatchObject({ peerId: 'peer-id-1' })
})

test('a sign-out closes its socket and tells devices, also one that was away', async () => {
  const stage = await startStage()
  const { owner, device, camera, app } = await household(stage)
  const away = await stage.pair(owner)
  const otherPhone = await connectApp(stage, await stage.signIn(owner))
  signal(app, device)
  const revoked = { type: 'revoked', sessionIds: [(await camera.next()).sessionId] }

  await stage.post('/auth/signout', { refreshToken: owner.refreshToken })
  expect(await app.closeCode).toBe(4401)
  expect(await camera.next()).toEqual(revoked)
  expect(await otherPhone.drain()).toEqual([])
  expect(await (await connectDevice(stage, away)).next()).toEqual(revoked)
})

test("removal closes the device's socket and tells the app", async () => {
  const stage = await startStage()
  const { owner, device, camera, app } = await household(stage)
  await stage.call('DELETE', `/devices/${device.id}`, { token: owner.accessToken })
  expect(await camera.closeCode).toBe(4401)
  expect(await app.next()).toMatchObject({ device: { id: device.id, status: 'removed' } })
})
