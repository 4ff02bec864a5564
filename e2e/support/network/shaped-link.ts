import { fileURLToPath } from 'node:url'
import { freePort, LOOPBACK } from '../ports'
import type { Rig } from '../rig'
import { homeHost, interfaceName, newHost, type Host } from './hosts'

const SHAPER = fileURLToPath(new URL('shaper.js', import.meta.url))

export interface Conditions {
  roundTripMs: number
  kbps: number
  /** In each direction, from 0 to 1. A loss of 1 is an outage. */
  loss: number
}

export const FAR_LINK: Conditions = { roundTripMs: 60, kbps: 10_000, loss: 0 }

let subnets = 0

/** Joins two hosts by a link whose conditions can change. Its ends have no address yet. */
export async function shapedLink(rig: Rig, hosts: [Host, Host], conditions: Conditions) {
  const ports: string[] = []
  const interfaces: string[] = []
  for (const host of hosts) {
    const [name, shaperPort, tunnelPort] = [interfaceName(), await freePort(), await freePort()]
    const udp = `UDP4-DATAGRAM:${LOOPBACK}:${shaperPort},bind=${LOOPBACK}:${tunnelPort},rcvbuf=4000000`
    await rig.start({
      name: `tunnel ${name}`,
      command: ['socat', `TUN,tun-name=${name},iff-no-pi`, udp],
      onStart: (started) =>
        started.waitUntil('its interface', () =>
          homeHost().run(['ip', 'link']).includes(`${name}:`)
        ),
    })
    homeHost().ip(`link set ${name} netns ${host.pid}`)
    host.ip(`link set ${name} up`)
    ports.push(`${shaperPort}:${tunnelPort}`)
    interfaces.push(name)
  }
  const shaper = await rig.start({
    name: 'shaper',
    command: [process.execPath, SHAPER, ...ports],
    onStart: (started) => started.waitForStdout(/ready/),
  })
  const set = (changes: Partial<Conditions>) =>
    void shaper.child.stdin.write(`${JSON.stringify(changes)}\n`)
  set(conditions)
  return { interfaces: interfaces as [string, string], set }
}

/** A phone that reaches the home's address over a shaped link, with no NAT between. */
export async function farPhone(rig: Rig, conditions = FAR_LINK) {
  const phone = await newHost(rig, 'far phone')
  const link = await shapedLink(rig, [homeHost(), phone], conditions)
  const [homeEnd, phoneEnd] = link.interfaces
  const address = `10.78.${subnets++}.50`
  homeHost().ip(`route add ${address} dev ${homeEnd}`)
  phone.ip(`address add ${address}/32 dev ${phoneEnd}`, `route add default dev ${phoneEnd}`)
  return { phone, link }
}
