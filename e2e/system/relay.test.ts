import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, test } from 'vitest'
import { MAX_RELAY_PORTS_PER_CALLER, RELAY_LOGIN_LIFETIME_MS } from '../../server/src/limits'
import { relayAccess } from '../../server/src/relay/access'
import { startServer } from '../support/homecam'
import { HOME_ADDRESS, hostOnLan, type Host } from '../support/network/hosts'
import { PUBLIC } from '../support/network/internet'
import { homeServer, rentedServer } from '../support/network/layouts'
import { GRANTED, TCP, turnClient } from '../support/network/turn-client'
import { descendantsOf } from '../support/processes'
import type { Rig } from '../support/rig'
import { rigForTest } from '../support/vitest-rig'

const LISTENER_PORT = 9000
const [UNAUTHORIZED, FORBIDDEN, UNSUPPORTED_TRANSPORT, QUOTA_REACHED] = [401, 403, 442, 486]
const NEIGHBOUR = ['10.77.0.61', '169.254.77.1', '172.16.77.1', '192.168.77.1', '100.64.77.1']

test.each([
  ['home', homeServer, HOME_ADDRESS, PUBLIC.home],
  ['rented', rentedServer, PUBLIC.rented, PUBLIC.rented],
])('the relay of a %s server leads to the internet alone', async (_, layout, at, outside) => {
  const rig = rigForTest()
  const { internet, host, server } = await layout(rig)
  const neighbour = await hostOnLan(rig, 'neighbour', NEIGHBOUR[0])
  neighbour.ip(...NEIGHBOUR.slice(1).map((address) => `address add ${address} dev lan`))
  const closed = [await listen(rig, host), await listen(rig, neighbour)]
  const stranger = await listen(rig, await internet.join('stranger'))

  expect(await (await clientOf(server, at)).allocate(TCP)).toBe(UNSUPPORTED_TRANSPORT)
  const client = await clientOf(server, at)
  expect(await client.allocate()).toBe(GRANTED)
  expect(client.relayedAddress()).toBe(outside)
  for (const address of ['127.0.0.1', '0.0.0.0', '239.77.0.1', at, outside, ...NEIGHBOUR]) {
    expect(await client.permit(address), address).toBe(FORBIDDEN)
    client.send(address, LISTENER_PORT, `to ${address}`)
  }
  expect(await client.permit(PUBLIC.stranger)).toBe(GRANTED)
  client.send(PUBLIC.stranger, LISTENER_PORT, 'to the internet')

  await stranger.waitForStdout(/to the internet/)
  expect(closed.map(({ stdout }) => stdout)).toEqual(['', ''])
})

test('a login expires, what it opened stays open, and a caller holds only so many ports', async () => {
  const rig = rigForTest()
  const { internet, server } = await homeServer(rig)
  const stranger = await listen(rig, await internet.join('stranger'))
  const expiresAt = Date.now() + 10_000
  const client = await clientOf(server, HOME_ADDRESS, expiresAt)
  expect(await client.allocate()).toBe(GRANTED)

  await sleep(expiresAt + 2000 - Date.now())
  expect(await (await clientOf(server, HOME_ADDRESS, expiresAt)).allocate()).toBe(UNAUTHORIZED)
  expect(await client.refresh()).toBe(GRANTED)
  expect(await client.permit(PUBLIC.stranger)).toBe(GRANTED)
  client.send(PUBLIC.stranger, LISTENER_PORT, 'still here')
  await stranger.waitForStdout(/still here/)

  const allocate = async () => (await clientOf(server, HOME_ADDRESS)).allocate()
  for (let held = 1; held < MAX_RELAY_PORTS_PER_CALLER; held++)
    expect(await allocate()).toBe(GRANTED)
  expect(await allocate()).toBe(QUOTA_REACHED)
})

test('coturn follows the public address, returns after a crash, and ends with the server', async () => {
  const rig = rigForTest()
  const hostsFile = rig.file('hosts')
  const pointNameAt = (address) => writeFileSync(hostsFile, `${address} home.example.com\n`)
  pointNameAt(PUBLIC.home)
  const args = ['--public-address', ' https://Home.Example.com/app ', '--log-level', 'debug']
  const prefix = ['unshare', '--mount', 'sh', '-c', 'mount --bind "$0" /etc/hosts && exec "$@"']
  const server = await startServer(rig, { args, prefix: [...prefix, hostsFile] })
  const processes = () => descendantsOf(server.child.pid)
  async function expectRelayAt(address, starts) {
    await server.waitUntil('the relay', () => server.log.split('The relay is at').length > starts)
    const client = await clientOf(server, HOME_ADDRESS)
    expect(await client.allocate()).toBe(GRANTED)
    expect(client.relayedAddress()).toBe(address)
  }

  await expectRelayAt(PUBLIC.home, 1)
  await expect(startServer(rig, { args })).rejects.toThrow('The relay cannot open port 3478')
  process.kill(processes().find(({ command }) => command.startsWith('turnserver')).pid, 'SIGKILL')
  await expectRelayAt(PUBLIC.home, 2)
  pointNameAt(PUBLIC.stranger)
  await expectRelayAt(PUBLIC.stranger, 3)

  expect(statSync(configOf(server)).mode & 0o777).toBe(0o600)
  expect(server.log + JSON.stringify(processes())).not.toContain(secretOf(server))
  // This fails if any process stays behind.
  await server.kill()
})

function configOf(server) {
  return `${server.data}/relay/coturn.conf`
}

function secretOf(server) {
  return /^static-auth-secret=(.+)$/m.exec(readFileSync(configOf(server), 'utf8'))[1]
}

async function clientOf(server, host: string, expiresAt = Date.now() + 60_000) {
  const now = () => expiresAt - RELAY_LOGIN_LIFETIME_MS
  const [, login] = relayAccess({ port: 3478, secret: secretOf(server), now }).device('test', host)
  const client = await turnClient(host, login)
  onTestFinished(client.close)
  return client
}

function listen(rig: Rig, host: Host) {
  return rig.start({
    name: 'listener',
    command: [...host.prefix, 'socat', '-d', '-d', '-u', `UDP4-RECV:${LISTENER_PORT}`, '-'],
    onStart: (started) => started.waitUntil('listening', () => started.log.includes('loop')),
  })
}
