import { DEFAULT_PLAN, DEFAULT_SETTINGS, UPRIGHT } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { connectDevice } from '../support/socket'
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
