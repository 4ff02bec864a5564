import { chromium } from '@playwright/test'
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { leanChromium } from '../chromium'
import type { Rig } from '../rig'

/** This process's address on the LAN that scripts/in-namespace.sh makes. */
export const HOME_ADDRESS = '10.77.0.2'
export const HOME_GATEWAY = '10.77.0.1'

let names = 0

/** A computer of the test's network: a network namespace. */
export class Host {
  /** Put this before a command to run it on the host. */
  readonly prefix: string[]

  constructor(readonly pid: number) {
    if (!process.env.HOMECAM_IN_NAMESPACE) {
      throw new Error('This changes the network, so run it through scripts/in-namespace.sh')
    }
    this.prefix = ['nsenter', `--net=/proc/${pid}/ns/net`]
  }

  run(command: string[], input?: string) {
    return execFileSync(this.prefix[0]!, [...this.prefix.slice(1), ...command], {
      input,
      encoding: 'utf8',
    })
  }

  /** Each argument is one `ip` command. */
  ip(...commands: string[]) {
    this.run(['ip', '-batch', '-'], commands.join('\n'))
  }

  nft(rules: string) {
    this.run(['nft', '-f', '-'], rules)
  }
}

/** Where the test itself runs, with every program that is given no prefix. */
export function homeHost() {
  return new Host(process.pid)
}

/** It lasts until the rig closes. */
export async function newHost(rig: Rig, name: string) {
  const holder = await rig.start({
    name: `host ${name}`,
    command: ['unshare', '--net', 'sh', '-c', 'ip link set lo up && echo up && exec cat'],
    onStart: (started) => started.waitForStdout(/up/),
  })
  return new Host(holder.child.pid!)
}

export function interfaceName() {
  return `net${process.pid.toString(36)}-${names++}`
}

/** Plugs a host into a bridge of another. Its own end gets the bridge's name. */
export function plugIn(host: Host, address: string, hub: Host, bridge: string) {
  const port = interfaceName()
  hub.ip(
    `link add ${port} master ${bridge} type veth peer name ${bridge} netns ${host.pid}`,
    `link set ${port} up`,
    // An earlier host may have had this address.
    `neighbour flush dev ${bridge}`
  )
  host.ip(`address add ${address}/24 dev ${bridge}`, `link set ${bridge} up`)
}

/** A computer on the home's LAN, with no delay and no limit. */
export async function hostOnLan(rig: Rig, name: string, address: string) {
  const host = await newHost(rig, name)
  plugIn(host, address, homeHost(), 'lan')
  host.ip(`route add default via ${HOME_GATEWAY}`)
  return host
}

export function phoneOnLan(rig: Rig, address = '10.77.0.50') {
  return hostOnLan(rig, 'phone', address)
}

/** Chromium as users have it, hiding its addresses behind mDNS names. The caller closes it. */
export function launchChromiumOn(rig: Rig, host: Host, options = leanChromium()) {
  const { executablePath, args = [] } = options
  const launcher = `${rig.newFolder('chromium')}/launch`
  writeFileSync(launcher, `#!/bin/sh\nexec ${host.prefix.join(' ')} "$BROWSER_PATH" "$@"\n`, {
    mode: 0o755,
  })
  return chromium.launch({
    executablePath: launcher,
    env: { ...process.env, BROWSER_PATH: executablePath! },
    args: args
      .filter((arg) => arg !== '--allow-loopback-in-peer-connection')
      .map((arg) => arg.replace('WebRtcHideLocalIpsWithMdns,', '')),
  })
}
