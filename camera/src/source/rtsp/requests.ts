import type { SourceFault } from '@homecam/protocol'
import type { Address } from '../../address'
import { SourceError } from '../feed'
import type { RtspConnection } from './connection'
import type { Reply } from './messages'

const UNSUPPORTED_TRANSPORT = 461
const MAX_SESSION_SECONDS = 60
const FAULTS: Record<number, SourceFault> = {
  400: 'wrong_path',
  401: 'wrong_password',
  403: 'wrong_password',
  404: 'wrong_path',
  451: 'wrong_path',
  454: 'wrong_path',
}

/** The reply is not checked. `base` is the address that its tracks are named from. */
export async function describe(connection: RtspConnection, { url: { href } }: Address) {
  const reply = await connection.request('DESCRIBE', href, ['Accept: application/sdp'])
  const base = reply.headers('content-base')[0] || reply.headers('content-location')[0] || href
  return { reply, base }
}

/** Sets up the session's track of that index. Returns null if the camera cannot use TCP for it. */
export async function setUp(connection: RtspConnection, uri: string, index: number) {
  const wanted = `Transport: RTP/AVP/TCP;unicast;interleaved=${2 * index}-${2 * index + 1}`
  const reply = await connection.request('SETUP', uri, [wanted])
  if (reply.status === UNSUPPORTED_TRANSPORT) return null
  const [session = ''] = check(reply).headers('session')
  connection.session ??= session.split(';')[0]!.trim()
  connection.sessionSeconds =
    Number(/timeout=(\d+)/i.exec(session)?.[1]) || connection.sessionSeconds
  const channel = /interleaved=(\d+)/i.exec(reply.headers('transport').join())?.[1]
  return { channel: Number(channel ?? 2 * index) }
}

export async function play(connection: RtspConnection, uri: string) {
  check(await connection.request('PLAY', uri, ['Range: npt=0.000-']))
}

/** Resolves when the connection has closed. */
export async function keepAlive(connection: RtspConnection, uri: string) {
  const everyMs = Math.min(connection.sessionSeconds, MAX_SESSION_SECONDS) * 400
  const timer = setInterval(() => void renewSession(connection, uri), everyMs)
  await connection.closed
  clearInterval(timer)
}

export function check(reply: Reply) {
  if (reply.status < 300) return reply
  throw new SourceError(FAULTS[reply.status] ?? 'failed', `RTSP status ${reply.status}`)
}

/** Some cameras count only the first of these as a sign of life, and some refuse it. */
async function renewSession(connection: RtspConnection, uri: string) {
  try {
    const { status } = await connection.request('GET_PARAMETER', uri)
    if (status >= 300) await connection.request('OPTIONS', uri)
  } catch {
    // The connection has closed, which `keepAlive` is waiting for.
  }
}
