import { DEFAULT_PLAN, DEFAULT_SETTINGS, UPRIGHT } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { connectApp, connectDevice } from '../support/socket'
import { startHousehold } from '../support/stage'

test('changes reach the device at once and when it returns, and a bad one changes nothing', async () => {
  const { stage, owner, device } = await startHousehold()
  const path = `/devices/${device.id}`
  const camera = await connectDevice(stage, device)
  const rest = { timeZone: 'Europe/Madrid', plan: DEFAULT_PLAN }
  expect(camera.config).toEqual({ settings: DEFAULT_SETTINGS, orientation: UPRIGHT, ...rest })

  const schedule = [{ days: [1, 5], start: '09:00', end: '17:30' }]
  const settings = { ...DEFAULT_SETTINGS, face: true, schedule }
  const orientation = { rotation: 90, flipped: true }
  const typed = [{ days: [5, 1, 1], start: ' 9:00', end: '17.30' }]
  await stage.configure(owner, device, { face: true, schedule: typed })
  await stage.as(owner, 'PATCH', path, { orientation })
  await stage.as(owner, 'PATCH', path, { name: 'Porch' })
  const refused = await stage.configure(owner, device, {
    schedule: [{ ...typed[0], end: '25:00' }],
  })

  expect(refused.body.field).toBe('schedule.0.end')
  expect(await camera.drain()).toMatchObject([{ settings, orientation: UPRIGHT }, { orientation }])
  expect((await connectDevice(stage, device)).config).toEqual({ settings, orientation, ...rest })
  expect((await stage.as(owner, 'GET', `${path}/settings`)).body).toEqual({
    deviceId: device.id,
    ...settings,
  })
})

test("every change is announced to the account's apps, and to no others", async () => {
  const { stage, owner, device } = await startHousehold()
  const path = `/devices/${device.id}`
  const alert = `/alerts/${(await stage.event(device)).body.alertId}`
  const [app, neighbour] = [
    await connectApp(stage, owner),
    await connectApp(stage, await stage.signUp()),
  ]
  const deviceId = device.id

  for (const [method, route, body, news] of [
    ['PUT', `${path}/settings`, DEFAULT_SETTINGS, { subject: 'settings', deviceId }],
    ['PATCH', `${path}/cloud-plan`, { active: false }, { subject: 'plan', deviceId }],
    ['PATCH', path, { name: 'Gate' }, { subject: 'alerts' }],
    ['PATCH', '/account/delivery', { email: true }, { subject: 'delivery' }],
    ['POST', '/alerts/read', {}, { subject: 'alerts' }],
    ['PATCH', alert, { read: false }, { subject: 'alerts' }],
    ['DELETE', alert, undefined, { subject: 'alerts' }],
  ] as const) {
    await stage.as(owner, method, route, body)
    expect(await app.drain(), `${method} ${route}`).toContainEqual({ type: 'changed', ...news })
  }
  expect(await neighbour.drain()).toEqual([])
})

test('a save over a newer version is refused, unless it repeats it or names none', async () => {
  const { stage, owner, device } = await startHousehold()
  const path = `/devices/${device.id}`
  const from = (start) => [{ days: [1], start, end: '23:00' }]
  const replaces = DEFAULT_SETTINGS
  const save = (changes) => stage.configure(owner, device, changes)
  const rename = (name) => stage.as(owner, 'PATCH', path, { name, replaces: { name: 'Camera' } })

  for (const repeat of [1, 2]) {
    expect((await save({ schedule: from('08:00'), replaces })).status, `${repeat}`).toBe(200)
    expect((await rename('Gate')).status).toBe(200)
  }
  const refusal = { status: 409, body: { code: 'changed_meanwhile' } }
  expect(await save({ schedule: from('09:00'), replaces })).toMatchObject(refusal)
  expect(await save({ face: true, replaces })).toMatchObject(refusal)
  expect(await rename('Yard')).toMatchObject(refusal)
  expect((await stage.as(owner, 'GET', `${path}/settings`)).body.schedule).toEqual(from('08:00'))
  expect((await stage.device(owner, device.id)).name).toBe('Gate')
  expect((await save({ schedule: from('09:00') })).body.schedule).toEqual(from('09:00'))
})

test('a listed time zone can be chosen, reaches the device, and moves the schedule', async () => {
  const { stage, owner, device } = await startHousehold()
  await stage.configure(owner, device, { schedule: [{ days: [0], start: '21:00', end: '22:00' }] })
  const camera = await connectDevice(stage, device)
  expect((await stage.event(device)).body.alertId).toBeNull()

  const { items } = (await stage.as(owner, 'GET', '/time-zones')).body
  expect(items).toEqual(expect.arrayContaining(['Asia/Tokyo', 'Asia/Kolkata', 'UTC']))
  await stage.as(owner, 'PATCH', `/devices/${device.id}`, { timeZone: 'Asia/Tokyo' })
  expect(await camera.drain()).toMatchObject([{ type: 'config', timeZone: 'Asia/Tokyo' }])
  expect((await stage.event(device)).body.alertId).not.toBeNull()
})
