import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { encodePairingCode } from '@homecam/camera'
import { startServer } from '@homecam/server'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { standInNmcli } from './stand-in-nmcli'
import { filmOf, homecam, newFolder, openAccount } from './support'

const WIFI = { name: '-"a;b:c\\の📲 ', password: ' se\\cret: 42 ' }
const PASSWORD_FILE = '802-11-wireless-security.psk:\\040se\\134cret:\\04042\\040\n'

test(
  'a camera reads codes until one pairs it, and later changes hands',
  { timeout: 300_000 },
  async () => {
    const server = await startServer({ port: 0, openSignUp: true, log: pino({ level: 'silent' }) })
    onTestFinished(() => server.close())
    const signUp = (email) =>
      openAccount(server.url, 'signUp', { email, password: 'correct horse' })
    const [first, second] = [await signUp('a@example.com'), await signUp('b@example.com')]
    const code = (token, wifi?, address = server.url) =>
      encodePairingCode({ server: address, token, wifi })
    const nmcli = standInNmcli(newFolder(), PASSWORD_FILE)
    const data = newFolder()
    const show = async (texts: string[], ...args: string[]) =>
      homecam(['camera', '--data', data, '--source', await filmOf(texts), ...args], {
        PATH: nmcli.PATH,
        HOMECAM_BIND_ADDRESS: '127.0.0.1',
      })

    const token = await first.pairingToken()
    const refused = await show(
      [
        'WIFI:S:Cafe;T:WPA;P:espresso;;',
        code('0'.repeat(32)),
        code(token, { ...WIFI, password: 'mistyped' }),
        code(token, undefined, 'http://example.invalid'),
      ],
      '--join-wifi'
    )
    await refused.printed(/Device HC-\w+ is waiting for a pairing code/)
    for (const line of [/used or expired/, /check its name and password/, /Plain HTTP is only/]) {
      await refused.printed(line)
    }
    await refused.interrupt()
    expect(refused.stderr.match(/Still waiting/g)).toHaveLength(3)
    expect(nmcli.calls().at(-1)).toContain('delete')

    const paired = await show([code(token, WIFI)], '--join-wifi')
    await paired.printed(/Connected/)
    const [added, connected] = nmcli.calls().slice(-2)
    expect(added[added.indexOf('ssid') + 1]).toBe(WIFI.name)
    expect(connected).toContain('up')
    expect(JSON.stringify([nmcli.calls(), paired.stderr, refused.stderr])).not.toMatch(
      /cret|mistyped/
    )
    expect(readdirSync(data)).not.toContain('wifi-password')
    const [device] = await first.devices()
    const orientation = { rotation: 180, flipped: false }
    await first.call('editDevice', { id: device.id, body: { orientation } })
    await expect
      .poll(() => JSON.parse(readFileSync(join(data, 'config.json'), 'utf8')))
      .toMatchObject({ orientation })
    await paired.interrupt()

    const callCount = nmcli.calls().length
    const secondToken = await second.pairingToken()
    const moved = await show([code(secondToken, WIFI)], '--pair', secondToken)
    await moved.printed(/Device is bound to another account/)
    await moved.printed(/Connected/)
    const capture = join(data, 'captures', 'unfetched')
    writeFileSync(capture, '')
    await first.remove(device.id)
    await expect
      .poll(second.devices, { timeout: 90_000 })
      .toMatchObject([{ serial: device.serial }])
    await moved.printed(/is running[^]*is waiting[^]*is running/)
    expect(existsSync(capture)).toBe(false)
    expect(existsSync(join(data, 'earlier-owners', device.ownerId, 'captures', 'unfetched'))).toBe(
      true
    )
    expect(nmcli.calls()).toHaveLength(callCount)
    await moved.interrupt()
  }
)
