import { HOUR_MS, RING_DURATION_MS } from '@homecam/protocol'
import { beforeEach, expect, test, vi } from 'vitest'
import * as limits from '../src/limits'
import { connectApp } from './support/socket'
import { JPEG, newFolder, startHousehold, WITH_PICTURE } from './support/stage'
import { databaseIn } from './support/storage'

vi.mock('../src/limits', async (actual) => ({ ...(await actual()), STORE_PATIENCE_MS: 60_000 }))

/** A real time, which must run out only in the test that is about it. */
const setCallPatience = (CALL_PATIENCE_MS) => void Object.assign(limits, { CALL_PATIENCE_MS })
beforeEach(() => setCallPatience(HOUR_MS))

async function atTheDoor(options?) {
  const { stage, owner, device } = await startHousehold(options)
  return {
    stage,
    owner,
    device,
    press: async (id, fields?) =>
      (await stage.event(device, { type: 'doorbell_ring', id, ...fields })).body.alertId,
    answer: (ringId, phoneId) =>
      stage.as(owner, 'POST', `/devices/${device.id}/answer`, { ringId, phoneId }),
    alertTypes: async () => (await stage.alerts(owner)).map(({ type }) => type).sort(),
  }
}

test('a ring goes first to every phone of its owner, its snapshot follows, and a press extends it', async () => {
  const { stage, owner, device, press, alertTypes } = await atTheDoor()
  const app = await connectApp(stage, owner)
  expect(await app.drain()).toEqual([])
  const id = await press('a')
  const ring = { id, deviceId: device.id, deviceName: device.name, thumbnailPath: null }
  expect(await app.drain()).toMatchObject([
    { type: 'ring', priority: 'high', ring: { ...ring, remainingMs: 30_000 } },
    { type: 'device' },
    { type: 'alert', alert: { id, type: 'doorbell_ring' } },
  ])

  await stage.pass(10_000)
  expect(await press('a', WITH_PICTURE)).toBeNull()
  const pictured = await app.drain()
  expect(pictured).toMatchObject([
    { ring: { id, remainingMs: 20_000 } },
    { type: 'alert_picture', alertId: id },
  ])
  expect((await stage.as(owner, 'GET', pictured[0].ring.thumbnailPath)).body).toEqual(JPEG)
  expect(await (await connectApp(stage, await stage.signIn(owner))).drain()).toEqual([pictured[0]])
  expect(await (await connectApp(stage, await stage.signUp())).drain()).toEqual([])

  await stage.pass(19_000)
  expect(await press('b', WITH_PICTURE)).toBeNull()
  expect(await app.drain()).toMatchObject([
    { ring: { id, pressedAt: stage.timeIn(0), remainingMs: 30_000 } },
  ])
  await stage.pass(RING_DURATION_MS - 1)
  expect(await app.drain()).toEqual([])
  await stage.pass(1)
  expect(await app.next()).toEqual({ type: 'ring_ended', ringId: id, answeredBy: null })
  expect(await press('b')).toBeNull()
  expect(await alertTypes()).toEqual(['doorbell_ring', 'missed_call'])
})

test('one of racing phones wins, the others are told, and the door can ring again', async () => {
  const { stage, owner, press, answer, alertTypes } = await atTheDoor()
  const ringId = await press('a')
  const phones = ['phone-one', 'phone-two', 'phone-three']
  const replies = await Promise.all(phones.map((phone) => answer(ringId, phone)))
  const outcomes = replies.map(({ status, body }) => body.code ?? status)
  expect([...outcomes].sort()).toEqual([204, 'ring_answered', 'ring_answered'])
  const answeredBy = phones[outcomes.indexOf(204)]
  expect((await answer(ringId, answeredBy)).status).toBe(204)
  const late = await connectApp(stage, owner)
  expect(await late.drain()).toEqual([{ type: 'ring_ended', ringId, answeredBy }])

  await stage.pass(1000)
  const second = await press('b')
  const neighbour = await stage.signUp()
  const theirs = `/devices/${(await stage.pair(neighbour)).id}/answer`
  const foreign = await stage.as(neighbour, 'POST', theirs, { ringId: second, phoneId: phones[0] })
  expect(foreign.body.code).toBe('ring_over')
  expect((await answer(second, phones[1])).status).toBe(204)
  await stage.pass(RING_DURATION_MS)
  expect(await alertTypes()).toEqual(['doorbell_ring', 'doorbell_ring'])
})

/** Two phones, of which one has answered a ring and is in its call. */
async function inACall() {
  const door = await atTheDoor()
  const { stage, owner, device, press, answer } = door
  const ringId = await press('a')
  await answer(ringId, 'phone-one')
  const caller = await connectApp(stage, owner)
  const other = await connectApp(stage, await stage.signIn(owner))
  const say = (deviceId) => caller.send({ type: 'call', deviceId })
  say(device.id)
  await Promise.all([caller.drain(), other.drain()])
  async function pressAndTake(id) {
    const pressing = press(id)
    while ((await caller.next()).type !== 'call_press');
    say(device.id)
    return pressing
  }
  const ringsOf = async (app) => (await app.drain()).filter(({ type }) => type === 'ring')
  return { ...door, caller, other, say, pressAndTake, ringsOf }
}

test('a press joins a call, however long, and one much later is logged without ringing', async () => {
  const { stage, press, caller, other, pressAndTake, ringsOf, alertTypes } = await inACall()
  expect(await pressAndTake('b')).toBeNull()
  await stage.pass(2 * RING_DURATION_MS)
  expect(await pressAndTake('c')).toBeNull()
  await press('c', WITH_PICTURE)
  expect((await caller.drain()).map(({ type }) => type)).not.toContain('call_press')
  expect(await alertTypes()).toEqual(['doorbell_ring'])

  await stage.pass(limits.SAME_VISIT_MS)
  expect(await pressAndTake('d')).not.toBeNull()
  await stage.pass(RING_DURATION_MS)
  expect(await ringsOf(other)).toEqual([])
  expect(await alertTypes()).toEqual(['doorbell_ring', 'doorbell_ring', 'offline'])
})

test.each([
  ['has ended it', ({ say, caller }) => (say(null), caller.drain())],
  ['has closed', ({ caller }) => (setCallPatience(10), caller.socket.close(), caller.closeCode)],
  ['has vanished with its socket open', () => setCallPatience(10)],
])('a press rings when the phone of a call %s', async (_, leave) => {
  const call = await inACall()
  await leave(call)
  const id = await call.press('b')
  expect(await call.ringsOf(call.other)).toMatchObject([{ ring: { id } }])
})

test("an answer in a ring's last moment can be repeated by a phone that lost the reply", async () => {
  const { stage, press, answer } = await atTheDoor()
  const ringId = await press('a')
  await stage.pass(RING_DURATION_MS - 1)
  await answer(ringId, 'phone-one')
  await stage.pass(10_000)
  expect((await answer(ringId, 'phone-one')).status).toBe(204)
})

test('an unanswered ring is one missed call with its picture, across restarts', async () => {
  const { stage, owner, press, answer, alertTypes } = await atTheDoor({ dataDir: newFolder() })
  const ringId = await press('a', WITH_PICTURE)
  await stage.restartAfter(RING_DURATION_MS - 1)
  await stage.pass(0)
  expect(await alertTypes()).toEqual(['doorbell_ring'])
  await stage.restartAfter(1)
  expect((await answer(ringId, 'too-late')).body.code).toBe('ring_over')
  await Promise.all([stage.pass(0), stage.pass(0)])
  await stage.restartAfter(1000)
  await stage.pass(0)
  const missed = await stage.alerts(owner, 'type=missed_call')
  expect(missed).toHaveLength(1)
  expect((await stage.as(owner, 'GET', missed[0].thumbnailPath)).body).toEqual(JPEG)
})

test('late presses are one missed call at their true time, and do not ring', async () => {
  const { stage, owner, press } = await atTheDoor()
  const app = await connectApp(stage, owner)
  await press('a', { ts: stage.timeIn(-40_000) })
  await press('b', { ts: stage.timeIn(-30_001) })
  expect(await app.drain()).toMatchObject([
    { type: 'device' },
    { alert: { type: 'missed_call', occurredAt: stage.timeIn(-40_000) } },
  ])
})

test('the switch silences a ring, the schedule does not, and removal ends it', async () => {
  const { stage, owner, device, press, alertTypes } = await atTheDoor()
  await stage.configure(owner, device, { alertsEnabled: false })
  expect([await press('a'), await press('b', { ts: stage.timeIn(-60_000) })]).toEqual([null, null])
  await stage.configure(owner, device, { schedule: [{ days: [3], start: '01:00', end: '02:00' }] })
  await press('c')
  await stage.as(owner, 'DELETE', `/devices/${device.id}`)
  expect(await (await connectApp(stage, owner)).drain()).toEqual([])
  await stage.pass(RING_DURATION_MS)
  expect(await alertTypes()).toEqual(['doorbell_ring'])
})

test('a sign-in has one push token, which ends with it', async () => {
  const dataDir = newFolder()
  const { stage, owner } = await atTheDoor({ dataDir })
  const other = await stage.signIn(owner)
  await stage.as(owner, 'POST', '/push-tokens', { token: 'old', platform: 'ios' })
  await stage.as(owner, 'POST', '/push-tokens', { token: ' new\n', platform: 'iOS' })
  expect(
    (await stage.as(other, 'POST', '/push-tokens', { token: 'b', platform: 'web' })).status
  ).toBe(204)
  await stage.post('/auth/signout', { refreshToken: other.refreshToken })

  const db = await databaseIn(dataDir)
  expect(await db.selectFrom('pushTokens').selectAll().execute()).toMatchObject([
    { userId: owner.user.id, token: 'new', platform: 'ios' },
  ])
})
