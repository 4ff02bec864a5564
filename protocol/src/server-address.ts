import ipaddr from 'ipaddr.js'

const HOME_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal']
const HOME_NAME = /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/
/** A phone's URL leaves a name such as `müller.example` as it is. */
const PLAIN_HOST = /^([\w.\u00a1-\uffff-]+|\[[\da-f:.]+\])$/i
const STARTS_WITH_IPV4 = /^(\w+:\/\/)?\d+(\.\d+){3}(?![\w.-])/
/** As in `http:/nas` or `https//nas`, where the scheme would pass for a host. */
const MISTYPED_SCHEME = /^https?:?[/\\]/i

export type ServerAddressProblem = 'malformed' | 'insecure'
export type ServerAddress =
  { url: string; problem?: undefined } | { url?: undefined; problem: ServerAddressProblem }

/**
 * Turns an address as typed or pasted into the server's origin. Plain HTTP is accepted, and
 * assumed when no scheme is given, only on a home network.
 */
export function parseServerAddress(text: string): ServerAddress {
  const typed = withoutLeadingZeros(text.trim())
  const hasScheme = typed.includes('://')
  if (!hasScheme && MISTYPED_SCHEME.test(typed)) return { problem: 'malformed' }
  const url = parseUrlWithoutLogin(hasScheme ? typed : `https://${typed}`)
  if (!url || !/^https?:$/.test(url.protocol)) return { problem: 'malformed' }
  const atHome = isHomeNetworkHost(url.hostname)
  if (!hasScheme && atHome) return parseServerAddress(`http://${typed}`)
  if (url.protocol === 'http:' && !atHome) return { problem: 'insecure' }
  return { url: url.origin.toLowerCase() }
}

export function isHomeNetworkHost(hostname: string) {
  const host = hostname.toLowerCase().replace(/^\[|\]$|\.$/g, '')
  if (ipaddr.isValid(host)) return HOME_RANGES.includes(ipaddr.process(host).range())
  return HOME_NAME.test(host)
}

/** Devices show addresses such as 192.168.001.010, whose parts URLs and resolvers read as octal. */
export function withoutLeadingZeros(address: string) {
  return address.replace(STARTS_WITH_IPV4, (start) => start.replace(/\b0+(?=\d)/g, ''))
}

/**
 * Its host is safe to print. URL alone finds a host in `me:12/34@nas`, whose password has a slash,
 * and takes all of `nas&token=1234` for one.
 */
export function parseUrlWithoutLogin(text: string) {
  try {
    const url = new URL(text)
    return !text.includes('@') && PLAIN_HOST.test(url.hostname) ? url : undefined
  } catch {
    return undefined
  }
}
