import { expect, test } from 'vitest'
import { findLanAddress } from '../src/demo/announcement'
import { expectOneLine, homecam, makeClip, newFolder, openAccount } from './support'

async function runDemo(args: string[]) {
  const demo = homecam(['demo', '--port', '0', '--json', ...args], { HOMECAM_LAN: 'false' })
  await demo.printed(/\}\n/)
  const { url, ...signIn } = JSON.parse(demo.stdout)
  const devices = await (await openAccount(url, 'signIn', signIn)).devices()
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
