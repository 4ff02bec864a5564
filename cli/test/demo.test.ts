import { startServer } from '@homecam/server'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { addClip } from '../../server/test/support/clips'
import { callerOf } from '../../server/test/support/stage'
import { findLanAddress } from '../src/demo/announcement'
import { chooseCast } from '../src/demo/cast'
import { Household } from '../src/demo/household'
import { expectOneLine, homecam, makeClip, newFolder, openAccount } from './support'

async function runDemo(args: string[]) {
  const demo = homecam(['demo', '--port', '0', '--json', ...args], { HOMECAM_LAN: 'false' })
  await demo.printed(/\}\n/)
  const { url, ...signIn } = JSON.parse(demo.stdout)
  const devices = await (await openAccount(url, '/auth/signin', signIn)).devices()
  await demo.interrupt()
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/)
  return { signIn, devices }
}

test('each run shows its own devices, under the same sign-in', { timeout: 300_000 }, async () => {
  const data = ['--data', newFolder()]
  const down = await runDemo([...data, '--source', 'rtsp://127.0.0.1:1/main'])
  expect(down.devices).toMatchObject([{ channels: [{ fault: 'unreachable' }] }])
  const own = await runDemo([...data, '--source', makeClip()])
  expect(own.devices).toMatchObject([
    {
      id: down.devices[0].id,
      name: 'Camera',
      status: 'online',
      channels: [{ size: { width: 320, height: 180 } }],
    },
  ])
  await expectOneLine(['demo', '--port', '0', ...data, '--source', 'gone.mp4'], /gone\.mp4/)

  const standIns = await runDemo(data)
  expect(standIns.signIn).toEqual(own.signIn)
  expect(standIns.devices).toMatchObject([
    { type: 'doorbell', status: 'online', batteryPct: expect.any(Number) },
    { type: 'ptz_camera', status: 'online', batteryPct: null, hasPtz: true },
    { type: 'camera', status: 'online', batteryPct: null },
    { type: 'recorder', status: 'online', batteryPct: null, channels: [{}, {}] },
  ])
})

test("--lan names the home network's address, not a container's", () => {
  const on = (address, internal = false): any => [{ address, family: 'IPv4', internal }]
  const elsewhere = { lo: on('127.0.0.1', true), eth0: on('203.0.113.7') }
  const interfaces = { ...elsewhere, docker0: on('172.17.0.1'), wlan0: on('192.168.1.10') }
  expect(findLanAddress(interfaces)).toBe('192.168.1.10')
  expect(() => findLanAddress(elsewhere)).toThrow('needs a home network')
})

test('a run without --source keeps that camera for as long as it has cloud clips', async () => {
  const log = pino({ level: 'silent' })
  const stage = callerOf(await startServer({ port: 0, log }))
  onTestFinished(() => stage.server.close())
  const household = await Household.signIn(stage.server, newFolder())
  const [own] = chooseCast({ source: 'rtsp://127.0.0.1:1/main' })
  const { secret } = (await stage.claim(await household.admit(own))).body
  await addClip(stage, { secret })
  await household.keepOnly(chooseCast({}), log)
  expect(await household.devices()).toMatchObject([{ name: 'Camera' }])
})
