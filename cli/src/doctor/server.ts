import { once } from 'node:events'
import { connect } from 'node:net'
import { DAY_MS, isHomeNetworkHost } from '@homecam/camera'
import { certificateExpiry, probeHealth, probeSocket, serverOrigin } from '@homecam/camera/probe'
import { leadsToRouter } from './addresses'
import { causeOf, fail, ok, skip, warn, type Finding } from './finding'

const CONNECT_MS = 5000
const MAX_SKEW_SECONDS = 10
const RENEW_WITHIN_DAYS = 14
const NO_WAY_THERE = /ECONNREFUSED|EHOSTUNREACH|ENETUNREACH|ETIMEDOUT|no answer/

const START_SERVER = 'Start `homecam server`, or give the --host and --port that it has.'

/** A problem with a certificate comes with its own advice. */
const ADVICE: [RegExp, string][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'Check the spelling of the name, and its DNS record.'],
  [NO_WAY_THERE, 'Check that the server runs, and that firewall and router let this port through.'],
  [
    /answer like/,
    'Check the address, http or https, and the port. A proxy needs a running server.',
  ],
]

/** `isOwnOutside` marks this computer's own server, called by its name on the internet. */
export async function checkServer(address: string, isOwnOutside = false): Promise<Finding[]> {
  const server = serverOrigin(address)
  const health = await probeHealth(server).catch((error: Error) => error)
  if (health instanceof Error) return [await unanswered(server, health.message, isOwnOutside)]

  const findings = [
    ok(`${server} is a Home Camera server`),
    await checkSocket(server),
    checkClock(health.skewMs),
  ]
  if (server.startsWith('https:')) findings.push(await checkCertificate(server))
  if (health.signUp === 'open' && !isHomeNetworkHost(new URL(server).hostname)) {
    findings.push(warn('Anyone on the internet can sign up', 'Leave out --open-sign-up.'))
  }
  return findings
}

/** The server's own port. Its certificate, if it has one, is for another name than this. */
export async function checkListening(host: string, port: number): Promise<Finding> {
  const socket = connect({ host, port })
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_MS) })
    return ok(`Port ${port} is open on ${host}`)
  } catch (error) {
    return fail(`Nothing listens on port ${port} of ${host} (${causeOf(error)})`, START_SERVER)
  } finally {
    socket.destroy()
  }
}

async function unanswered(server: string, problem: string, isOwnOutside: boolean) {
  if (
    isOwnOutside &&
    NO_WAY_THERE.test(problem) &&
    (await leadsToRouter(new URL(server).hostname))
  ) {
    return skip(
      `${problem} Many routers do not let the home reach its own public address.`,
      'Open that address on mobile data. If it fails there too, check the proxy and the forwarded port.'
    )
  }
  return fail(problem, ADVICE.find(([cause]) => cause.test(problem))?.[1])
}

function checkSocket(server: string) {
  return probeSocket(server).then(
    () => ok('Its WebSocket answers'),
    (error: Error) =>
      fail(
        `Its WebSocket does not open (${error.message})`,
        'Have the proxy pass on the Host, Upgrade and Connection headers, over HTTP/1.1.'
      )
  )
}

function checkClock(skewMs: number) {
  const seconds = Math.round(Math.abs(skewMs) / 1000)
  if (seconds <= MAX_SKEW_SECONDS) return ok("Its clock agrees with this computer's")
  return warn(
    `Its clock is ${seconds} s ${skewMs > 0 ? 'behind' : 'ahead of'} this computer's`,
    'Switch on network time on both: `timedatectl set-ntp true`.'
  )
}

async function checkCertificate(server: string) {
  const expiry = await certificateExpiry(server)
  const text = `Its certificate is trusted, and valid until ${expiry.toISOString().slice(0, 10)}`
  const endsSoon = expiry.getTime() - Date.now() < RENEW_WITHIN_DAYS * DAY_MS
  return endsSoon ? warn(text, 'Check that it is being renewed.') : ok(text)
}
