import { startServer } from '@homecam/server'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { expectOneLine, homecam, makeClip, newFolder, openAccount } from './support'

test("a camera's life: paired, killed, left alone, removed", { timeout: 300_000 }, async () => {
  const options = { dataDir: newFolder(), openSignUp: true, log: pino({ level: 'silent' }) }
  let server = await startServer({ ...options, port: 0 })
  onTestFinished(() => server.close())
  const account = await openAccount(server.url, 'signUp', {
    email: 'a@example.com',
    password: 'correct horse',
  })
  const args = [
    'camera',
    '--data',
    newFolder(),
    '--type',
    'Doorbell',
    '--bind-address',
    '127.0.0.1',
  ]
  const env = {
    HOMECAM_SERVER: server.url,
    HOMECAM_SOURCE: `${makeClip()}\r\n`,
    HOMECAM_CARD_SIZE: ' 0.05 gb ',
    HOMECAM_PAIR: await account.pairingToken('doorbell'),
  }
  await expectOneLine([...args, '--source', 'gone.mp4'], /gone\.mp4/, env)

  const first = homecam(args, env)
  await first.printed(/Connected/)
  const pictured = { thumbnailAt: expect.any(String), channels: [{ size: { width: 320 } }] }
  await expect.poll(account.devices).toMatchObject([{ ...pictured, batteryPct: null }])
  const [device] = await account.devices()
  expect(device).toMatchObject({ cardState: 'ok', cardFreeMb: expect.closeTo(48, -1) })
  await expectOneLine(args, /is in use by another homecam/, env)

  await first.kill()
  await server.close()
  const second = homecam(args, { ...env, HOMECAM_SERVER: '', HOMECAM_CARD: 'None' })
  await second.printed(/Still trying/)
  const returnedAt = new Date().toISOString()
  server = await startServer({ ...options, port: server.port })
  await expect.poll(async () => (await account.devices())[0].lastSeenAt > returnedAt).toBe(true)
  expect(await account.devices()).toMatchObject([
    { id: device.id, serial: device.serial, cardState: 'none' },
  ])

  await account.remove(device.id)
  await second.printed(/was removed\.\n.*waiting for a pairing code/)
  await second.interrupt()
})

test.each([
  [['--server', 'http://example.com'], /Plain HTTP is only for/],
  [['--source', 'a.mp4', '--source', 'b.mp4'], /--type recorder/],
  [['--card-size', '500'], /in MB, GB or TB/],
  [['--type', 'toaster'], /--type is one of/],
  [['--video=rtsp://admin:p@ss@camera/1'], /^(?!.*p@ss).*unknown option/],
])('camera %j gets one line', async (args, cause) => {
  await expectOneLine(['camera', '--server', '127.0.0.1:1', '--data', newFolder(), ...args], cause)
})
