import { randomBytes } from 'node:crypto'
import { alertSchema, MAX_THUMBNAIL_BYTES } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { connectApp } from '../support/socket'
import { JPEG, startHousehold } from '../support/stage'

vi.mock('../../src/limits', async (original) => ({
  ...(await original<object>()),
  PICTURE_PATIENCE_MS: 60_000,
}))

async function watching() {
  const household = await startHousehold()
  const { stage, device } = household
  const alerts = async (fields?) => {
    const { status, body } = await stage.event(device, fields)
    expect(status).toBe(200)
    return body.alertId !== null
  }
  return { ...household, alerts }
}

test('racing events give one alert, pushed with the unread count, with its picture', async () => {
  const { stage, owner, alerts } = await watching()
  const app = await connectApp(stage, owner)
  const largest = Buffer.concat([JPEG, randomBytes(MAX_THUMBNAIL_BYTES - JPEG.length)])
  const thumbnailJpegBase64 = largest.toString('base64')
  await Promise.all(
    [0, 1, 2, 3].map((ms) => alerts({ ts: stage.timeIn(-ms), thumbnailJpegBase64 }))
  )

  const [{ device }, { alert }, ...rest] = await app.drain()
  expect([device.unreadAlerts, rest]).toEqual([1, []])
  expect(await stage.alerts(owner)).toEqual([alertSchema.parse(alert)])
  expect((await stage.as(owner, 'GET', alert.thumbnailPath)).body.equals(largest)).toBe(true)
})

test('the cooldown goes by true time, for each type and channel, and outlasts the alert', async () => {
  const { stage, owner, device, alerts } = await watching()
  const at = (ms) => alerts({ ts: stage.timeIn(ms) })
  const { alertId } = (await stage.event(device)).body
  await stage.as(owner, 'DELETE', `/alerts/${alertId}`)
  expect([await at(59_999), await at(-59_999)]).toEqual([false, false])
  expect([await at(60_000), await at(-60_000), await at(-120_000)]).toEqual([true, true, true])
  expect([await alerts({ type: 'human' }), await alerts({ channel: 1 })]).toEqual([true, true])
})

test('the schedule is read in the zone of the device, at the time of the event', async () => {
  const { stage, owner, device, alerts } = await watching()
  const at = (time) => alerts({ type: 'human', ts: `2026-02-${time}:00+01:00` })
  const during = (days, start, end) =>
    stage.configure(owner, device, { schedule: [{ days, start, end }] })

  await during([0, 1, 2, 3, 4, 5, 6], '22:00', '06:00')
  expect([await at('20T12:00'), await at('20T22:00'), await at('21T06:00')]).toEqual([
    false,
    true,
    false,
  ])
  await during([1], '18:00', '09:00')
  expect([await at('24T03:00'), await at('23T03:00'), await at('24T12:00')]).toEqual([
    true,
    false,
    false,
  ])
})

test('a detection needs its own toggle and the alert switch', async () => {
  const { stage, owner, device, alerts } = await watching()
  expect(await alerts({ type: 'face' })).toBe(false)
  await stage.configure(owner, device, { face: true, motion: false })
  expect([await alerts({ type: 'face' }), await alerts()]).toEqual([true, false])
  await stage.configure(owner, device, { alertsEnabled: false })
  expect(await alerts()).toBe(false)
})

test('a wrong clock is corrected, and a bad event is refused with its field', async () => {
  const { stage, owner, device } = await watching()
  await stage.event(device, { ts: '2026-09-01T00:00:00Z', sentAt: '2026-09-01T00:05:00Z' })
  for (const [field, value] of Object.entries({
    ts: '2026-09-01T00:00:00Z',
    serial: 'another',
    type: 'offline',
    thumbnailJpegBase64: 'PGh0bWw+',
  })) {
    expect((await stage.event(device, { [field]: value })).body.field).toBe(field)
  }
  expect(await stage.alerts(owner)).toMatchObject([{ occurredAt: stage.timeIn(-300_000) }])
})
