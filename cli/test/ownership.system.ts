import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { callServer, encodePairingCode } from '@homecam/camera'
import { startServer } from '@homecam/server'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { expectOneLine, filmOf, homecam, makeClip, newFolder, openAccount } from './support'

const LONG = { timeout: 300_000 }
const PATIENT = { timeout: 90_000 }

async function serverOn(dataDir: string, port = 0) {
  const server = await startServer({
    dataDir,
    port,
    openSignUp: true,
    log: pino({ level: 'silent' }),
  })
  onTestFinished(() => server.close())
  return server
}

const signUp = ({ url }) =>
  openAccount(url, 'signUp', { email: 'a@example.com', password: 'correct horse' })

function deviceOn(source: string) {
  const data = newFolder()
  const card = join(data, 'card')
  const recordings = () =>
    readdirSync(card, { recursive: true })
      .map(String)
      .filter((name) => /\d{13}/.test(name))
  return {
    data,
    recordings,
    bytes: () =>
      recordings().reduce(
        (sum, name) => sum + (statSync(join(card, name), { throwIfNoEntry: false })?.size ?? 0),
        0
      ),
    start: (...args: string[]) =>
      homecam([
        'camera',
        '--data',
        data,
        '--source',
        source,
        '--bind-address',
        '127.0.0.1',
        ...args,
      ]),
  }
}

async function expectRecording(device) {
  const before = device.bytes()
  await expect.poll(device.bytes, PATIENT).toBeGreaterThan(before)
}

test('a server on an empty folder unpairs nothing', LONG, async () => {
  const [real, device] = [newFolder(), deviceOn(makeClip())]
  const first = await serverOn(real)
  const account = await signUp(first)
  const token = await account.pairingToken('doorbell')
  const camera = device.start('--type', 'doorbell', '--server', first.url, '--pair', token)
  await camera.printed(/Connected/)
  await first.close()

  const empty = await serverOn(newFolder(), first.port)
  await camera.printed(/does not know this device. It records on/)
  expect(await homecam(['camera', 'ring', '--data', device.data]).exitCode).toBe(0)
  await expectRecording(device)
  await empty.close()

  await serverOn(real, first.port)
  await camera.printed(/Connected[^]*Connected/)
  const [{ id }] = await account.devices()
  await expect
    .poll(
      async () => (await account.call('listAlerts', { query: { type: 'doorbell_ring' } })).items,
      PATIENT
    )
    .toHaveLength(1)
  await expect
    .poll(async () => (await account.call('listClips', { id })).items, PATIENT)
    .not.toEqual([])
  expect(camera.stdout.match(/is running/g)).toHaveLength(1)
  await camera.interrupt()
})

test(
  'a stolen server: a code pairs the camera as it records, and one command hands over',
  LONG,
  async () => {
    const [stolen, nextDir] = [await serverOn(newFolder()), newFolder()]
    const prepared = await serverOn(nextDir)
    const token = await (await signUp(prepared)).pairingToken()
    await prepared.close()
    const device = deviceOn(await filmOf([encodePairingCode({ server: stolen.url, token })]))
    const handOver = ['camera', 'hand-over', '--data', device.data]
    await expectOneLine(handOver, /holds no paired device/)
    const camera = device.start(
      '--server',
      stolen.url,
      '--pair',
      await (await signUp(stolen)).pairingToken()
    )
    await camera.printed(/Connected/)
    await expectRecording(device)
    const capture = join(device.data, 'captures', 'unfetched')
    writeFileSync(capture, '')
    await stolen.close()
    const bytes = device.bytes()

    await serverOn(nextDir, stolen.port)
    await camera.printed(
      new RegExp(`hidden from this one.*homecam ${handOver.join(' ')}[^]*Connected`)
    )
    expect(device.bytes()).toBeGreaterThanOrEqual(bytes)
    expect(existsSync(capture)).toBe(false)

    const running = homecam(handOver)
    await running.printed(/now belongs/)
    await camera.printed(/Handed over [1-9]\d* card recordings and [1-9]/)
    expect(existsSync(capture)).toBe(true)
    await expectRecording(device)
    await camera.interrupt()
    expect(camera.stderr.match(/hidden from this one/g)).toHaveLength(1)

    await homecam(handOver).printed(/is noted/)
    await device.start().printed(/Handed over 0 card/)
  }
)

test(
  'recordings are erased only if the owner says so, also on a device that was off',
  LONG,
  async () => {
    const server = await serverOn(newFolder())
    const [account, device] = [await signUp(server), deviceOn(makeClip())]
    async function pairAndRecord() {
      const camera = device.start('--server', server.url, '--pair', await account.pairingToken())
      await camera.printed(/Connected/)
      await expectRecording(device)
      const [{ id }] = await account.devices()
      const body = { deviceIds: [id] }
      return {
        camera,
        remove: (query?) => account.remove(id, query),
        isErased: async () =>
          (await callServer(server.url, 'erasureStatus', { body })).done.includes(id),
      }
    }

    const first = await pairAndRecord()
    await first.remove()
    await first.camera.printed(/was removed/)
    await first.camera.interrupt()
    expect(device.bytes()).toBeGreaterThan(0)

    const second = await pairAndRecord()
    await second.camera.interrupt()
    await second.remove({ erase: true })
    const before = device.recordings()
    expect(await second.isErased()).toBe(false)

    const third = await pairAndRecord()
    expect(await second.isErased()).toBe(true)
    expect(device.recordings().filter((name) => before.includes(name))).toEqual([])
    await third.camera.interrupt()
    const cardless = device.start('--card', 'none')
    await cardless.printed(/Connected/)
    await third.remove({ erase: true })
    await expect.poll(third.isErased, PATIENT).toBe(true)
    expect(device.recordings()).toEqual([])
    await cardless.printed(/was removed/)
    await cardless.interrupt()
  }
)
