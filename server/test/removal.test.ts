import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { REMOVED_DEVICE_ALERT_LIFETIME_MS, SOCKET_UNAUTHORIZED } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { addClip } from './support/clips'
import { connectDevice } from './support/socket'
import { JPEG, newFolder, PASSWORD, startHousehold, WITH_PICTURE } from './support/stage'
import { filesIn, rowsIn } from './support/storage'

vi.mock('../src/limits', async (actual) => ({ ...(await actual()), STORE_PATIENCE_MS: 60_000 }))

async function withAlert(options = {}) {
  const dataDir = newFolder()
  const household = await startHousehold({ dataDir, ...options })
  const { alertId } = (await household.stage.event(household.device, WITH_PICTURE)).body
  return { ...household, dataDir, alertId, files: (kind) => filesIn(dataDir, kind) }
}

test('a picture goes with its alert', async () => {
  const { stage, owner, alertId, files } = await withAlert()
  expect(await files('blobs')).toHaveLength(1)
  await stage.as(owner, 'DELETE', `/alerts/${alertId}`)
  expect(await files('blobs')).toEqual([])
})

test('a removed device is cut off, and its alerts stay under its name for seven days', async () => {
  const { stage, owner, device, files } = await withAlert()
  const camera = await connectDevice(stage, device)
  await stage.as(owner, 'DELETE', `/devices/${device.id}`)
  expect(await camera.closeCode).toBe(SOCKET_UNAUTHORIZED)
  expect(await stage.devices(owner)).toEqual([])
  expect((await stage.event(device, { type: 'human' })).status).toBe(401)

  await stage.pass(REMOVED_DEVICE_ALERT_LIFETIME_MS - 1)
  const later = await stage.signIn(owner)
  expect(await stage.alerts(later)).toMatchObject([{ deviceName: 'Camera' }])
  await stage.pass(1)
  expect([await stage.alerts(later), await files('blobs')]).toEqual([[], []])
})

test('deleting an account takes its password, and leaves no file, and no row but a farewell', async () => {
  const onMail = vi.fn()
  const { stage, owner, device, dataDir, files } = await withAlert({ onMail })
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })
  await addClip(stage, device)
  await stage.post('/auth/code/request', { email: owner.user.email })
  await expect.poll(() => onMail).toHaveBeenCalled()
  const camera = await connectDevice(stage, device)
  const mails = () => readdirSync(join(dataDir, 'outbox'))
  const remove = (password) => stage.as(owner, 'DELETE', '/account', { password })

  expect((await remove('other')).body.code).toBe('wrong_password')
  expect([(await files('blobs')).length, mails().length]).toEqual([2, 1])
  expect(await files('clips')).toHaveLength(1)
  expect((await remove(PASSWORD)).status).toBe(204)
  expect(await camera.closeCode).toBe(SOCKET_UNAUTHORIZED)
  expect([await files('blobs'), mails(), await files('clips')]).toEqual([[], [], []])
  const { installation, clocks, farewells, ...rows } = await rowsIn(dataDir)
  expect(farewells.map((row) => Object.keys(row))).toEqual([['secretHash', 'deviceId', 'erasure']])
  expect(Object.values(rows).flat()).toEqual([])
})
