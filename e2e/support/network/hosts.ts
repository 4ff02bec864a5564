import { chromium } from '@playwright/test'
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { chromiumOptions } from '../chromium'
import type { Rig } from '../rig'

/** This process's address on the LAN that scripts/in-namespace.sh makes. */
export const HOME_ADDRESS = '10.77.0.2'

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

/** A phone on the home's LAN, with no delay and no limit. */
export async function phoneOnLan(rig: Rig, address = '10.77.0.50') {
  const phone = await newHost(rig, 'phone')
  const port = interfaceName()
  homeHost().ip(
    `link add ${port} master lan type veth peer name eth0 netns ${phone.pid}`,
    `link set ${port} up`
  )
  phone.ip(`address add ${address}/24 dev eth0`, 'link set eth0 up', 'route add default dev eth0')
  return phone
}

/** Chromium as users have it, hiding its addresses behind mDNS names. The caller closes it. */
export function launchChromiumOn(rig: Rig, host: Host) {
  const { executablePath, args = [] } = chromiumOptions()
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
