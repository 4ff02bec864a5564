import { randomUUID } from 'node:crypto'
import { DEFAULT_SETTINGS, OFFLINE_AFTER_MS, RING_DURATION_MS } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { addClip, makeClip, upload } from './support/clips'
import { connectDevice } from './support/socket'
import { newFolder, PASSWORD, startHousehold, startStage } from './support/stage'
import { filesIn } from './support/storage'

vi.mock('../src/limits', async (actual) => ({ ...(await actual()), MAX_DEVICES_PER_ACCOUNT: 5 }))

const RACERS = 8

function race(action: (index: number) => Promise<any>, length = RACERS) {
  return Promise.all(Array.from({ length }, (_, index) => action(index)))
}

const outcomesOf = (replies) => replies.map(({ body }) => body.code ?? 'ok').sort()
const times = (count: number, outcome: string) => Array(count).fill(outcome)

/** With PostgreSQL's connections open, so that racing requests really overlap. */
async function warmHousehold(options?) {
  const household = await startHousehold(options)
  await race(() => household.stage.devices(household.owner), 2 * RACERS)
  return household
}

test('an invitation and a refresh token each work once', async () => {
  const stage = await startStage({ openSignUp: false })
  const form = { password: PASSWORD, invitation: await stage.server.invite() }
  const signUps = await race((index) =>
    stage.post('/auth/signup', { ...form, email: `${index}@example.com` })
  )
  expect(outcomesOf(signUps)).toEqual([...times(RACERS - 1, 'invitation_invalid'), 'ok'])

  const { refreshToken } = signUps.find(({ status }) => status === 200).body
  const refreshes = await race(() => stage.post('/auth/refresh', { refreshToken }))
  expect(outcomesOf(refreshes)).toEqual(times(RACERS, 'ok'))
  expect(new Set(refreshes.map(({ body }) => body.refreshToken)).size).toBe(1)
})

test('the cap on devices holds, a serial goes to one account, and a claim can be repeated', async () => {
  const { stage, owner } = await warmHousehold()
  const tokens = (await race(() => stage.pairingToken(owner))).flatMap(({ token }) => token ?? [])
  expect(tokens).toHaveLength(4)

  const foreign = await stage.pairingToken(await stage.signUp())
  const rivals = [tokens[0], tokens[1], foreign.token]
  const claims = await race((index) => stage.claim(rivals[index], 'one-serial'), rivals.length)
  expect(claims.map(({ status }) => status).sort()).toEqual([200, 409, 409])

  const claim = { token: tokens[2], serial: 'other', firmware: '1', claimKey: randomUUID() }
  const repeats = await race(() => stage.post('/device/claim', claim))
  expect(outcomesOf(repeats)).toEqual(times(RACERS, 'ok'))
  expect(new Set(repeats.map(({ body }) => body.secret)).size).toBe(1)
})

test('events, presses and deadlines give one alert each, and the unread count stays true', async () => {
  const { stage, owner, device } = await warmHousehold()
  const replies = [
    ...(await race(() => stage.event(device, { id: 'same', type: 'human' }))),
    ...(await race(() => stage.event(device, { id: randomUUID() }))),
    ...(await race(() => stage.event(device, { id: randomUUID(), type: 'doorbell_ring' }))),
  ]
  expect(outcomesOf(replies)).toEqual(times(3 * RACERS, 'ok'))
  await race((index) => stage.pass(index === 0 ? RING_DURATION_MS + OFFLINE_AFTER_MS : 0))
  const alerts = await stage.alerts(owner)
  const types = ['doorbell_ring', 'human', 'missed_call', 'motion', 'offline']
  expect(alerts.map(({ type }) => type).sort()).toEqual(types)

  await Promise.all([
    race(() => stage.as(owner, 'PATCH', `/alerts/${alerts[0].id}`, { read: true })),
    race(() => stage.as(owner, 'DELETE', `/alerts/${alerts[1].id}`)),
    race(() => stage.as(owner, 'POST', '/alerts/read', { type: alerts[2].type })),
  ])
  expect((await stage.device(owner, device.id)).unreadAlerts).toBe(2)
})

test('uploads keep to the quota, count once, and do not outlast their device', async () => {
  const dataDir = newFolder()
  const { stage, owner, device } = await warmHousehold({ dataDir, cloudQuota: 1e-5 })
  const devices = [device, await stage.pair(owner)]
  const [clip, id] = [await makeClip(stage.timeIn(-60_000)), randomUUID()]
  const repeats = await race(() => upload(stage, device, clip, { id }), 4)
  expect(repeats.map(({ body }) => body.clipId)).toEqual(
    times(4, (await filesIn(dataDir, 'clips'))[0])
  )

  const add = (index) => addClip(stage, devices[index % 2], stage.timeIn(-index), { bytes: 4000 })
  expect(await race(add)).not.toContain(undefined)
  await stage.pass(0)
  expect(await filesIn(dataDir, 'clips')).toHaveLength(2)

  await Promise.all([
    race(add),
    ...devices.map((each) => stage.as(owner, 'DELETE', `/devices/${each.id}`)),
  ])
  await stage.pass(0)
  expect(await filesIn(dataDir, 'clips')).toEqual([])
})

test('edits to one plan all count, and the device is left with the last settings', async () => {
  const { stage, owner, device } = await warmHousehold()
  const camera = await connectDevice(stage, device)
  const edit = (change) => stage.as(owner, 'PATCH', `/devices/${device.id}/cloud-plan`, change)
  await Promise.all([
    edit({ active: false }),
    edit({ retentionDays: 30 }),
    race((cooldownSec) => stage.configure(owner, device, { cooldownSec })),
  ])
  const { cooldownSec } = (await stage.as(owner, 'GET', `/devices/${device.id}/settings`)).body
  expect((await camera.drain()).at(-1)).toMatchObject({
    settings: { cooldownSec },
    plan: { active: false, retentionDays: 30 },
  })
})

test('of saves that replace one version one passes, and a turn and a flip both count', async () => {
  const { stage, owner, device } = await warmHousehold()
  const edit = (body) => stage.as(owner, 'PATCH', `/devices/${device.id}`, body)
  const oneWinner = [...times(RACERS - 1, 'changed_meanwhile'), 'ok']
  const saves = await race((cooldownSec) =>
    stage.configure(owner, device, { cooldownSec, replaces: DEFAULT_SETTINGS })
  )
  expect(outcomesOf(saves)).toEqual(oneWinner)
  const renames = await race((index) => edit({ name: `${index}`, replaces: { name: device.name } }))
  expect(outcomesOf(renames)).toEqual(oneWinner)

  await Promise.all(
    [{ rotation: 90 }, { flipped: true }].map((orientation) => edit({ orientation }))
  )
  expect((await stage.device(owner, device.id)).orientation).toEqual({
    rotation: 90,
    flipped: true,
  })
})

test('a NUL in an id finds nothing', async () => {
  const { stage, owner, device } = await startHousehold()
  for (const path of [`/devices/${device.id}%00`, '/alerts/%00', '/clips/%00/download']) {
    expect((await stage.as(owner, 'GET', path)).status, path).toBe(404)
  }
})
