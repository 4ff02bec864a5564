import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { IceServer } from '@homecam/protocol'
import { relayAccess } from './access'
import { DEFAULT_RELAY_PORT, openRelay, type RelayOptions } from './open'

const CALLER = 'doctor'

export interface RelayTarget {
  /** The name or address that phones are given. */
  host: string
  port: number
  /** Where coturn listens and what it announces, if it is this computer's own. */
  own?: { inside: string; outside: string }
  login?: { username: string; credential: string }
}

/** The relay that these settings name, or else the one that the server last ran. Starts nothing. */
export async function findRelay(options: RelayOptions): Promise<RelayTarget | undefined> {
  const { dataDir, publicAddress, relayHost, relaySecretFile } = options
  const port = options.relayPort ?? DEFAULT_RELAY_PORT
  if (relaySecretFile) {
    const relay = await openRelay(options, Date.now)
    return { host: relayHost!, port, login: loginIn(relay.forApp(CALLER)) }
  }
  if (relayHost) return { host: relayHost, port }

  const running = dataDir === undefined ? undefined : await readOwnRelay(dataDir)
  if (!publicAddress) return running
  return { ...running, host: publicAddress, port: options.relayPort ?? running?.port ?? port }
}

async function readOwnRelay(dataDir: string): Promise<RelayTarget | undefined> {
  const config = await readFile(join(dataDir, 'relay', 'coturn.conf'), 'utf8').catch(() => '')
  const setting = (name: string) => new RegExp(`^${name}=(.+)$`, 'm').exec(config)?.[1]
  const [inside, secret] = [setting('listening-ip'), setting('static-auth-secret')]
  if (!inside || !secret) return undefined
  const outside = setting('external-ip') ?? inside
  const port = Number(setting('listening-port'))
  const login = loginIn(relayAccess({ port, secret, now: Date.now }).app(CALLER, outside))
  return { host: outside, port, own: { inside, outside }, login }
}

function loginIn(servers: IceServer[]) {
  const { username, credential } = servers.find((server) => server.credential)!
  return { username: username!, credential: credential! }
}
