import { lookup } from 'node:dns/promises'
import { networkInterfaces } from 'node:os'
import { setTimeout as sleep } from 'node:timers/promises'
import { isHomeNetworkHost } from '@homecam/camera'

const LOOKUP_MS = 10_000

export async function resolve(host: string) {
  const tooLate = sleep(LOOKUP_MS, undefined, { ref: false }).then(() => {
    throw new Error('no answer')
  })
  return (await Promise.race([lookup(host, { family: 4 }), tooLate])).address
}

/** Whether a name of this computer leads to a public address that it does not hold itself. */
export async function leadsToRouter(host: string) {
  const address = await resolve(host).catch(() => undefined)
  if (!address || isHomeNetworkHost(address)) return false
  const own = Object.values(networkInterfaces()).flat()
  return !own.some((each) => each?.address === address)
}
