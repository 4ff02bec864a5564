import { createSocket } from 'node:dgram'
import { lookup } from 'node:dns/promises'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { isHomeNetworkHost } from '@homecam/protocol'

export interface RelayAddresses {
  /** Where the internet reaches the relay. */
  outside: string
  /** This computer's address on the way there. Without a router between, the two are equal. */
  inside: string
  /** Every IPv4 address of this computer. */
  own: string[]
}

export async function findAddresses(publicAddress: string): Promise<RelayAddresses> {
  const { address: outside } = await lookup(publicAddress, { family: 4 })
  if (isHomeNetworkHost(outside)) throw new Error(`${outside} is not a public address`)
  const own = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address)
  return { outside, inside: await addressTowards(outside), own }
}

/** Connecting a UDP socket picks a route and sends nothing. */
async function addressTowards(destination: string) {
  const socket = createSocket('udp4')
  try {
    socket.connect(1, destination)
    await once(socket, 'connect')
    return socket.address().address
  } finally {
    socket.close()
  }
}
