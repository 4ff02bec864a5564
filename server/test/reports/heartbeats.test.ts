import { HEARTBEAT_INTERVAL_MS, OFFLINE_AFTER_MS } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { connectApp } from '../support/socket'
import { newFolder, startHousehold, WORKING } from '../support/stage'

const UNPLUGGED = { ...WORKING, fault: 'unreachable' }

async function paired(options?) {
  const { stage, owner, device } = await startHousehold(options)
  async function beatFor90Seconds(channels) {
    for (let beat = 0; beat < 3; beat++) {
      await stage.heartbeat(device, { channels })
      await stage.pass(HEARTBEAT_INTERVAL_MS)
    }
  }
  return { stage, owner, device, beatFor90Seconds, current: () => stage.device(owner, device.id) }
}

test('90 s without a heartbeat is offline, and the app hears of it and its alert once', async () => {
  const { stage, owner, device } = await paired()
  const app = await connectApp(stage, owner)
  await stage.pass(OFFLINE_AFTER_MS - 1)
  expect(await app.drain()).toEqual([])
  await stage.pass(1)
  await stage.pass(OFFLINE_AFTER_MS)
  await stage.heartbeat(device, { batteryPct: 80 })
  expect(await app.drain()).toMatchObject([
    {
      type: 'device',
      device: { status: 'offline', offlineCause: null, lastSeenAt: device.lastSeenAt },
    },
    { type: 'alert', alert: { type: 'offline', deviceId: device.id } },
    { type: 'device', device: { status: 'online', batteryPct: 80, unreadAlerts: 1 } },
  ])
})

test('a source silent for 90 s is offline with its cause, until it gives a picture', async () => {
  const { stage, device, beatFor90Seconds, current } = await paired()
  await beatFor90Seconds([UNPLUGGED])
  const offline = { status: 'offline', offlineCause: 'unreachable', lastSeenAt: device.lastSeenAt }
  expect(await current()).toMatchObject(offline)
  await beatFor90Seconds([UNPLUGGED])
  expect(await current()).toMatchObject(offline)

  await stage.heartbeat(device, { channels: [{ ...WORKING, size: null }] })
  expect(await current()).toMatchObject({ status: 'offline' })
  await stage.heartbeat(device, { channels: [WORKING] })
  expect(await current()).toMatchObject({ status: 'online', offlineCause: null })
})

test('the cause is dropped when the program falls silent too', async () => {
  const { stage, beatFor90Seconds, current } = await paired()
  await beatFor90Seconds([UNPLUGGED])
  await stage.pass(OFFLINE_AFTER_MS)
  expect(await current()).toMatchObject({ status: 'offline', offlineCause: null, unreadAlerts: 1 })
})

test('the alert switch silences the offline alert', async () => {
  const { stage, owner, device, current } = await paired()
  await stage.configure(owner, device, { alertsEnabled: false })
  await stage.pass(OFFLINE_AFTER_MS)
  expect(await current()).toMatchObject({ status: 'offline', unreadAlerts: 0 })
})

test('a recorder with one working channel stays online', async () => {
  const { beatFor90Seconds, current } = await paired()
  await beatFor90Seconds([UNPLUGGED, WORKING])
  expect(await current()).toMatchObject({ status: 'online', channels: [UNPLUGGED, WORKING] })
})

test("a server's own absence is not held against its devices", async () => {
  const { stage, device, current } = await paired({ dataDir: newFolder() })
  await stage.heartbeat(device, { channels: [UNPLUGGED] })
  await stage.restartAfter(3 * OFFLINE_AFTER_MS)
  await stage.pass(OFFLINE_AFTER_MS - 1)
  expect(await current()).toMatchObject({ status: 'online', unreadAlerts: 0 })
  await stage.pass(1)
  await stage.restartAfter(0)
  await stage.pass(OFFLINE_AFTER_MS)
  expect(await current()).toMatchObject({ status: 'offline', unreadAlerts: 1 })
})

test.each([
  [{ cardState: 'ok' }, [undefined, false]],
  [{ cardState: 'ok', cardOldestAt: null }, [null, false]],
  [
    { cardState: 'full', cardOldestAt: '2025-03-18T10:00:00.000Z', cardCrowded: true },
    ['2025-03-18T10:00:00.000Z', true],
  ],
  [{ cardState: 'error', cardCrowded: false }, [undefined, false]],
  // A card that a full disk has stopped is not read, so its oldest recording is not known.
  [{ cardState: 'error', cardCrowded: true }, [null, true]],
])('the app learns what a heartbeat tells of the card: %j', async (card, expected) => {
  const { stage, owner, device } = await startHousehold()
  await stage.heartbeat(device, card)
  const { cardOldestAt, cardCrowded } = await stage.device(owner, device.id)
  expect([cardOldestAt, cardCrowded]).toEqual(expected)
})
