import { randomInt } from 'node:crypto'
import { createSocket, type Socket } from 'node:dgram'
import { once } from 'node:events'
import { createServer, type Server } from 'node:net'

export const LOOPBACK = '127.0.0.1'

/** Below the ports that the system hands out, which any other test could be given meanwhile. */
const FIRST_PORT = 21_000
const PORT_COUNT = 9000

/** Free for TCP and UDP. No other test gets it while this process runs, so a program can restart. */
export async function freePort() {
  for (;;) {
    const port = FIRST_PORT + randomInt(PORT_COUNT)
    const claim = udpOn(port - PORT_COUNT).unref()
    const isOurs =
      (await listens(claim)) &&
      (await isFree(udpOn(port))) &&
      (await isFree(createServer().listen(port, LOOPBACK)))
    if (isOurs) return port
    claim.close()
  }
}

function udpOn(port: number) {
  return createSocket('udp4').bind(port, LOOPBACK)
}

async function isFree(probe: Socket | Server) {
  const free = await listens(probe)
  await once(probe.close(), 'close')
  return free
}

async function listens(socket: Socket | Server) {
  try {
    await once(socket, 'listening')
    return true
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error
    return false
  }
}
