import type { Rig } from '../rig'
import { HOME_ADDRESS, HOME_GATEWAY, homeHost, newHost, plugIn, type Host } from './hosts'
import { FAR_LINK, shapedLink } from './shaped-link'

export const PUBLIC = {
  home: '203.0.113.1',
  carrier: '203.0.113.2',
  rented: '203.0.113.3',
  stranger: '203.0.113.4',
}

/**
 * Stands for the server's HTTPS name. It leads to the server's public address, and spares the
 * tests a certificate, since plain HTTP is accepted for a private address.
 */
export const WEB_ADDRESS = '10.99.0.1'

export type Internet = Awaited<ReturnType<typeof startInternet>>

/** A small internet, with the home's LAN behind a NAT router. The server is at one of two places. */
export async function startInternet(rig: Rig, serverAt: 'home' | 'rented') {
  const hub = await newHost(rig, 'internet')
  hub.ip('link add wan type bridge', 'link set wan up')

  async function join(name: keyof typeof PUBLIC) {
    const host = await newHost(rig, name)
    plugIn(host, PUBLIC[name], hub, 'wan')
    host.ip('route add default dev wan')
    if (name === serverAt) host.ip(`address add ${WEB_ADDRESS}/32 dev wan`)
    return host
  }

  const router = await join('home')
  plugIn(router, HOME_GATEWAY, homeHost(), 'lan')
  makeRouter(router, 'masquerade')
  return { join, router }
}

/** Forwards what docs/install.md says. With `hairpin`, that also works from inside. */
export function forwardPorts(router: Host, webPort: number, hairpin: boolean) {
  const arriving = `${hairpin ? '' : 'iifname wan'} ip daddr { ${PUBLIC.home}, ${WEB_ADDRESS} }`
  router.nft(`
    add rule ip router arriving ${arriving} tcp dport { ${webPort}, 3478 } dnat to ${HOME_ADDRESS}
    add rule ip router arriving ${arriving} udp dport { 3478, 61000-61999 } dnat to ${HOME_ADDRESS}
    add rule ip router leaving iifname lan oifname lan masquerade
  `)
}

/** A phone on a far link, behind a symmetric NAT: each destination sees another random port. */
export async function phoneOnMobileData(rig: Rig, internet: Internet) {
  const carrier = await internet.join('carrier')
  const phone = await newHost(rig, 'phone')
  const link = await shapedLink(rig, [carrier, phone], FAR_LINK)
  const [carrierEnd, phoneEnd] = link.interfaces
  makeRouter(carrier, 'masquerade fully-random')
  carrier.ip(`address add 100.64.0.1/24 dev ${carrierEnd}`)

  let lastByte = 2
  const takeAddress = () =>
    phone.ip(
      `address flush dev ${phoneEnd}`,
      `address add 100.64.0.${lastByte++}/24 dev ${phoneEnd}`,
      `route replace default dev ${phoneEnd}`
    )
  takeAddress()
  return { phone, carrier, link, changeAddress: takeAddress }
}

/** Silently drops what the router would pass on, until the returned function is called. */
export function block(router: Host, match = '') {
  router.nft(`add rule ip router passing ${match} drop`)
  return () => router.nft('flush chain ip router passing')
}

function makeRouter(host: Host, translation: string) {
  host.run(['sh', '-c', 'echo 1 > /proc/sys/net/ipv4/ip_forward'])
  host.nft(`table ip router {
    chain arriving { type nat hook prerouting priority dstnat; }
    chain leaving { type nat hook postrouting priority srcnat; oifname wan ${translation}; }
    chain passing { type filter hook forward priority filter; }
    chain own { type filter hook input priority filter; policy drop; }
  }`)
}
