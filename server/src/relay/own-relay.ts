import { randomBytes } from 'node:crypto'
import { isIPv6 } from 'node:net'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { isHomeNetworkHost } from '@homecam/protocol'
import type { Logger } from 'pino'
import { type AccessOptions, relayAccess } from './access'
import { findAddresses, type RelayAddresses } from './addresses'
import { checkCoturnCanRun, type Coturn, startCoturn } from './coturn'
import { coturnConfig } from './coturn-config'
import type { Relay } from './relay'

const CHECK_MS = 1000
const LOOK_UP_EVERY_CHECKS = 15

interface OwnRelayOptions extends Omit<AccessOptions, 'secret'> {
  publicAddress: string
  dataDir: string
  log: Logger
}

/** Keeps coturn running at the present addresses. The server works on while it cannot run. */
export async function startOwnRelay(options: OwnRelayOptions): Promise<Relay> {
  const { publicAddress, dataDir, port, log } = options
  await checkCoturnCanRun(port)
  const secret = randomBytes(32).toString('hex')
  const access = relayAccess({ ...options, secret })
  const closing = new AbortController()
  let addresses: RelayAddresses | undefined
  let coturn: Coturn | undefined
  let lastProblem: string | undefined

  async function align() {
    // A name server that is away does not mean that the address has changed.
    addresses = await findAddresses(publicAddress).catch((error: Error) => {
      if (addresses) return addresses
      throw new Error(`cannot use ${publicAddress} (${error.message})`)
    })
    const config = coturnConfig(addresses, port, secret)
    if (coturn?.config === config) return
    await coturn?.stop()
    coturn = undefined
    coturn = await startCoturn(join(dataDir, 'relay'), config, addresses.inside, port)
    lastProblem = undefined
    log.info(`The relay is at ${addresses.outside}:${port}`)
  }

  function complain({ message }: Error) {
    if (message !== lastProblem) log.warn(`The relay is down: ${message}. Still trying.`)
    lastProblem = message
  }

  async function supervise() {
    const { signal } = closing
    for (let checks = 1; await sleep(CHECK_MS, true, { signal }).catch(() => false); checks++) {
      const hasEnded = coturn?.isRunning() === false
      if (hasEnded) {
        coturn = undefined
        complain(new Error('coturn ended'))
      }
      if (hasEnded || checks % LOOK_UP_EVERY_CHECKS === 0) await align().catch(complain)
    }
    await coturn?.stop()
  }

  await align().catch(complain)
  const supervised = supervise()

  return {
    forApp: (sessionId) => access.app(sessionId, publicAddress),
    forDevice(deviceId, address) {
      if (!addresses) return []
      // Behind the same router, only the inside address is sure to work. A device there may show
      // the home's own public address, or an IPv6 one. A far one may look near, so it gets both.
      const { inside, outside } = addresses
      const mayBeNear = isHomeNetworkHost(address) || address === outside || isIPv6(address)
      return access.device(deviceId, outside, mayBeNear ? inside : outside)
    },
    close() {
      closing.abort()
      return supervised
    },
  }
}
