import { isHomeNetworkHost } from '@homecam/camera'
import type { RelayTarget } from '@homecam/server/relay-probe'
import { resolve } from './addresses'
import { causeOf, fail, ok, skip, warn, type Finding } from './finding'
import { connectToRelay, GRANTED, type Transport } from './turn-client'

const UNAUTHORIZED = 401

export async function checkRelay(relay: RelayTarget): Promise<Finding[]> {
  const { host, port, own } = relay
  const address = await resolve(host).catch((error: Error) => error)
  if (address instanceof Error) {
    const advice = "Give the name an A record with the relay's public IPv4 address."
    return [fail(`${host} does not resolve (${causeOf(address)})`, advice)]
  }
  if (isHomeNetworkHost(address)) {
    const advice = 'Phones away from home need a public address. Check DNS and /etc/hosts.'
    return [fail(`The relay's address, ${address}, is not a public one`, advice)]
  }

  const findings = host === address ? [] : [ok(`${host} is at ${address}`)]
  const silence = `Check that it runs, and that firewall and router let port ${port} through to it.`
  if (!own || own.inside === address) {
    findings.push(...(await checkAt(address, relay, fail, silence)))
  } else {
    const stopped =
      "Start the server with --public-address, and read its log. If you gave the relay up, delete relay/ in the server's folder."
    const [inside, outside] = await Promise.all([
      checkAt(own.inside, relay, fail, stopped),
      checkAt(address, relay, skip, checkFromOutside(relay)),
    ])
    findings.push(...inside, ...outside)
  }
  return findings
}

function checkFromOutside({ host, port }: RelayTarget) {
  const command = `homecam doctor --public-address ${host} --relay-port ${port}`
  return `Many routers do not let the home reach its own public address. From elsewhere, run \`${command}\`.`
}

/** The picture needs UDP. TCP only lets a phone ask for a relayed port. */
async function checkAt(
  address: string,
  relay: RelayTarget,
  onSilence: typeof fail,
  advice: string
) {
  const place = `${address}:${relay.port}`
  const [udp, tcp] = await Promise.allSettled([
    askOver('udp', address, relay),
    askOver('tcp', address, { ...relay, login: undefined }),
  ])
  if (udp.status === 'rejected') {
    return [onSilence(`No relay answers over UDP at ${place} (${causeOf(udp.reason)})`, advice)]
  }
  if (tcp.status === 'fulfilled') return udp.value
  return [...udp.value, warn(`No relay answers over TCP at ${place}`, advice)]
}

async function askOver(transport: Transport, address: string, { port, login }: RelayTarget) {
  const place = `${address}:${port}`
  const connection = await connectToRelay(transport, address, port)
  try {
    if (!connection.asksForLogin) {
      return [fail(`The relay at ${place} asks for no login`, 'Set use-auth-secret in its coturn.')]
    }
    if (!login) {
      const advice = "Run this on the server, as the server's user and with its settings."
      return [
        ok(`A relay answers at ${place}`),
        skip('No login here, so no port was opened', advice),
      ]
    }
    const client = connection.as(login)
    const code = await client.allocate()
    if (code !== GRANTED) return [refusal(place, code)]
    await client.release()
    return [checkRelayed(place, client.relayedAddress())]
  } finally {
    connection.close()
  }
}

function refusal(place: string, code: number) {
  if (code !== UNAUTHORIZED) {
    return fail(`The relay at ${place} opens no port (error ${code})`, "See coturn's log.")
  }
  return fail(
    `The relay at ${place} refuses the server's login`,
    'Stop any other coturn on that port. One elsewhere needs the same secret, and a right clock.'
  )
}

function checkRelayed(place: string, relayed: string) {
  const text = `The relay at ${place} opened a port on ${relayed}`
  if (!isHomeNetworkHost(relayed)) return ok(text)
  return fail(`${text}, which is not a public address`, 'Set external-ip in its coturn.')
}
