import { isHomeNetworkHost, UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { startOwnRelay } from './own-relay'
import { noRelay, type Relay } from './relay'
import { openRemoteRelay } from './remote-relay'

export const DEFAULT_RELAY_PORT = 3478

export interface RelayOptions {
  dataDir?: string
  /** A name or an IPv4 address. With one, the server runs coturn. */
  publicAddress?: string
  /** A coturn that runs elsewhere. */
  relayHost?: string
  relaySecretFile?: string
  relayPort?: number
  log: Logger
}

export async function openRelay(options: RelayOptions, now: () => number): Promise<Relay> {
  const { dataDir, publicAddress, relayHost, relaySecretFile, log } = options
  const port = options.relayPort ?? DEFAULT_RELAY_PORT
  if (relayHost || relaySecretFile) {
    if (publicAddress) throw new UserError('Give --public-address or --relay-host, not both.')
    if (!relayHost || !relaySecretFile) {
      throw new UserError('--relay-host and --relay-secret-file go together.')
    }
    return openRemoteRelay({ host: relayHost, secretFile: relaySecretFile, port, now })
  }
  if (!publicAddress || !dataDir) return noRelay
  if (isHomeNetworkHost(publicAddress)) {
    throw new UserError(`${publicAddress} is a home-network address. Give the one on the internet.`)
  }
  return startOwnRelay({ publicAddress, dataDir, port, now, log })
}
