import { once } from 'node:events'
import { isIP } from 'node:net'
import { connect } from 'node:tls'
import { APP_SOCKET_PATH, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { WebSocket } from 'ws'
import { hostnameOf } from '../address'
import { callServer } from '../api/call'

/** `skewMs` is how far this computer's clock is ahead of the server's. */
export async function probeHealth(server: string) {
  let skewMs = 0
  const { signUp } = await callServer(server, 'health', {
    onServerTime: (now) => (skewMs = Date.now() - now),
  })
  return { signUp, skewMs }
}

/** Opens the app's socket as a browser does, and resolves once the server has answered on it. */
export async function probeSocket(server: string) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  const socket = new WebSocket(server + APP_SOCKET_PATH, { origin: server }).on('error', () => {})
  try {
    await once(socket, 'open', { signal })
    socket.send(JSON.stringify({ type: 'ping' }))
    await once(socket, 'message', { signal })
  } catch (error) {
    throw signal.aborted ? new Error('no answer') : error
  } finally {
    socket.terminate()
  }
}

export async function certificateExpiry(server: string) {
  const url = new URL(server)
  const host = hostnameOf(url)
  const servername = isIP(host) ? undefined : host
  const socket = connect({ host, servername, port: Number(url.port || 443) })
  try {
    await once(socket, 'secureConnect', { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    return new Date(socket.getPeerCertificate().valid_to)
  } finally {
    socket.destroy()
  }
}
