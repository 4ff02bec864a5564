import { isHomeNetworkHost } from '@homecam/protocol'
import { MAX_RELAY_PORTS_PER_CALLER } from '../limits'
import type { RelayAddresses } from './addresses'

/** Above the ports that Linux hands to other programs, since a router forwards them all. */
const MEDIA_PORTS = { min: 61000, max: 61999 }

const CLOSED_RANGES = [
  '0.0.0.0-0.255.255.255',
  '10.0.0.0-10.255.255.255',
  '100.64.0.0-100.127.255.255',
  '127.0.0.0-127.255.255.255',
  '169.254.0.0-169.254.255.255',
  '172.16.0.0-172.31.255.255',
  '192.0.0.0-192.0.0.255',
  '192.168.0.0-192.168.255.255',
  '198.18.0.0-198.19.255.255',
  '224.0.0.0-255.255.255.255',
  // coturn reads a range that starts at `::` as including all of IPv4.
  '::1-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
]

/**
 * coturn tells peers apart by address and not by port, so this computer is closed as a whole.
 * A connection therefore passes through one relayed port, never from one to another.
 */
export function coturnConfig(addresses: RelayAddresses, port: number, secret: string) {
  const { outside, inside, own } = addresses
  const ownPublic = new Set([outside, ...own.filter((address) => !isHomeNetworkHost(address))])
  return [
    `listening-ip=${inside}`,
    `listening-port=${port}`,
    `relay-ip=${inside}`,
    // The form `outside/inside` would open the inside address to peers.
    ...(outside === inside ? [] : [`external-ip=${outside}`]),
    `min-port=${MEDIA_PORTS.min}`,
    `max-port=${MEDIA_PORTS.max}`,
    'realm=homecam',
    'use-auth-secret',
    `static-auth-secret=${secret}`,
    'stale-nonce=0',
    `user-quota=${MAX_RELAY_PORTS_PER_CALLER}`,
    ...[...CLOSED_RANGES, ...ownPublic].map((range) => `denied-peer-ip=${range}`),
    ...['no-tcp-relay', 'no-multicast-peers', 'no-cli', 'no-tls', 'no-dtls', 'no-rfc5780'],
    ...['no-software-attribute', 'no-stun-backward-compatibility', 'fingerprint'],
    ...['relay-threads=1', 'log-file=stdout', 'pidfile=coturn.pid', 'userdb=coturn.db', ''],
  ].join('\n')
}
