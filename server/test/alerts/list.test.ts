import { REMOVED_DEVICE_ALERT_LIFETIME_MS } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { ALERT_PAGE_SIZE } from '../../src/limits'
import { connectApp } from '../support/socket'
import { startHousehold } from '../support/stage'

vi.mock('../../src/limits', async (actual) => ({ ...(await actual()), MARK_BATCH_SIZE: 2 }))

test('paging gives each alert once, through equal times, new alerts and deletions', async () => {
  const { stage, owner, device } = await startHousehold()
  await stage.configure(owner, device, { cooldownSec: 0 })
  const ids: string[] = []
  for (let i = 0; i < ALERT_PAGE_SIZE + 3; i++) {
    ids.push((await stage.event(device, { id: `${i}` })).body.alertId)
  }
  const first = (await stage.as(owner, 'GET', '/alerts?deviceId=&type=&unread=&cursor=')).body
  await stage.event(device, { ts: stage.timeIn(1) })
  await stage.as(owner, 'DELETE', `/alerts/${first.items.at(-1).id}`)
  const last = (await stage.as(owner, 'GET', `/alerts?cursor=${first.nextCursor}`)).body

  expect([...first.items, ...last.items].map(({ id }) => id).sort()).toEqual(ids.sort())
  expect(last.nextCursor).toBeUndefined()
  await stage.as(owner, 'POST', '/alerts/read')
  expect(await stage.alerts(owner, 'unread=true')).toEqual([])
  expect((await stage.device(owner, device.id)).unreadAlerts).toBe(0)
  expect((await stage.as(owner, 'GET', '/alerts?cursor=x')).body.field).toBe('cursor')
})

test('filters and unread counts follow every change, and stay within the account', async () => {
  const { stage, owner, device } = await startHousehold()
  const [second, neighbour] = [await stage.pair(owner), await stage.signUp()]
  const path = `/alerts/${(await stage.event(device)).body.alertId}`
  await stage.event(device, { type: 'human' })
  await stage.event(second)
  const count = async (query) => (await stage.alerts(owner, query)).length
  async function expectUnreadAfter(method, route, body, counts) {
    await Promise.all([1, 2].map(() => stage.as(owner, method, route, body)))
    for (const [index, { id }] of [device, second].entries()) {
      expect((await stage.device(owner, id)).unreadAlerts).toBe(counts[index])
      expect(await count(`deviceId=${id}&unread=true`)).toBe(counts[index])
    }
  }

  expect([await count('type=motion'), await count(`type=motion&deviceId=${second.id}`)]).toEqual([
    2, 1,
  ])
  expect((await stage.as(neighbour, 'GET', `/alerts?deviceId=${device.id}`)).status).toBe(403)
  expect((await stage.as(neighbour, 'POST', '/alerts/read', { deviceId: device.id })).status).toBe(
    403
  )
  await stage.as(neighbour, 'POST', '/alerts/read')
  await expectUnreadAfter('PATCH', path, { read: true }, [1, 1])
  await expectUnreadAfter('PATCH', path, { read: false }, [2, 1])
  await expectUnreadAfter('POST', '/alerts/read', { type: 'human' }, [1, 1])
  await expectUnreadAfter('DELETE', path, undefined, [0, 1])
  await expectUnreadAfter('POST', '/alerts/read', {}, [0, 0])
})

test('a range includes its start and not its end, however its times are written', async () => {
  const { stage, owner, device } = await startHousehold()
  for (const hour of ['09', '10', '11'])
    await stage.event(device, { ts: `2026-03-01T${hour}:00:00Z` })
  const range = new URLSearchParams({
    from: '2026-03-01T10:00:00Z',
    to: '2026-03-01T12:00:00+01:00',
  })
  expect(await stage.alerts(owner, range)).toMatchObject([
    { occurredAt: '2026-03-01T10:00:00.000Z' },
  ])
  expect((await stage.as(owner, 'GET', '/alerts?from=monday')).body.field).toBe('from')
})

test("a removed device's unread alerts are counted until they are read or expire", async () => {
  const { stage, owner, device } = await startHousehold()
  const { alertId } = (await stage.event(device)).body
  await stage.event(device, { type: 'human' })
  await stage.as(owner, 'DELETE', `/devices/${device.id}`)
  const { items } = (await stage.as(owner, 'GET', '/devices?withRemoved=true')).body
  expect(items).toMatchObject([{ status: 'removed', unreadAlerts: 2 }])
  expect(await stage.devices(owner)).toEqual([])

  const app = await connectApp(stage, owner)
  const counted = (unreadAlerts) => [{ device: { unreadAlerts } }, { subject: 'alerts' }]
  await stage.as(owner, 'PATCH', `/alerts/${alertId}`, { read: true })
  expect(await app.drain()).toMatchObject(counted(1))
  await stage.pass(REMOVED_DEVICE_ALERT_LIFETIME_MS)
  expect(await app.drain()).toMatchObject(counted(0))
})
