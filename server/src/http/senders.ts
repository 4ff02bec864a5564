import type { IncomingMessage } from 'node:http'
import { isIP } from 'node:net'
import { UserError } from '@homecam/protocol'
import { ipKeyGenerator } from 'express-rate-limit'
import type { Logger } from 'pino'
import proxyAddress from 'proxy-addr'
import { digest } from '../base/crypto'
import { UNTRUSTED_PROXY_SHARES } from '../limits'

/** One of the counts that a request goes into, and where that count is full. */
export interface Quota {
  key: string
  limit: number
}

/** Tells where requests and dials come from, through the proxies that the operator trusts. */
export class Senders {
  readonly trusts: (address: string) => boolean
  private hasAdvised = false

  constructor(
    trustProxy: string[],
    private log: Logger
  ) {
    const ranges = trustProxy.map(compileRange)
    this.trusts = (address) => ranges.some((includes) => includes(address, 0))
  }

  addressOf(request: IncomingMessage) {
    return ipKeyGenerator(this.trace(request).address, false)
  }

  /**
   * `whole` is the limit of the sender's address, or of its IPv6 subnet. A sender that says it
   * forwards for another cannot be believed, yet may be a proxy that nobody named. So whoever it
   * names gets a `share` of its limit: forging gains nothing, and no one stranger takes it all.
   */
  quotasOf(request: IncomingMessage, limit: number): { share?: Quota; whole: Quota } {
    const { address, forwardsFor } = this.trace(request)
    const whole = { key: ipKeyGenerator(address), limit }
    if (!forwardsFor) return { whole }
    // A short digest, since made-up names would otherwise fill the memory.
    const key = `${whole.key} ${digest(ipKeyGenerator(forwardsFor)).slice(0, 3)}`
    return { share: { key, limit: Math.floor(limit / UNTRUSTED_PROXY_SHARES) }, whole }
  }

  /** Says once that the address looks like a proxy. */
  private advise(address: string) {
    if (this.hasAdvised) return
    this.hasAdvised = true
    this.log.warn(
      `${address} forwards requests, and all who come through it share its limits. If it is your reverse proxy, name it with --trust-proxy.`
    )
  }

  private trace(request: IncomingMessage) {
    const hops = proxyAddress.all(request)
    const nearest = proxyAddress.all(request, this.trusts).findLastIndex((hop) => isIP(hop))
    const [address = '', forwardsFor] = hops.slice(nearest)
    if (forwardsFor && nearest === 0) this.advise(address)
    return { address, forwardsFor }
  }
}

function compileRange(text: string) {
  const problem = new UserError(
    `--trust-proxy takes an address, a range such as 172.18.0.0/16, or loopback, and not "${text}".`
  )
  // proxy-addr would read a bare number, which elsewhere counts hops, as an address.
  if (/^[\d.]+$/.test(text) && !isIP(text)) throw problem
  try {
    return proxyAddress.compile(text)
  } catch {
    throw problem
  }
}
