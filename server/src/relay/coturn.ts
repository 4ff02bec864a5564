import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdir } from 'node:fs/promises'
import { connect, createServer } from 'node:net'
import { resolve } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { UserError } from '@homecam/protocol'
import { removeDrafts, writePrivateFile } from '@homecam/protocol/disk'

const START_TIMEOUT_MS = 10_000
const START_POLL_MS = 25

/** Ends coturn when its stdin closes, which also happens when the server is killed. */
const TIED_TO_STDIN = 'exec 3<&0; (read -r _ <&3; kill -9 $$) & exec turnserver -c "$1"'

export type Coturn = Awaited<ReturnType<typeof startCoturn>>

export async function checkCoturnCanRun(port: number) {
  if (spawnSync('turnserver', ['--version']).error) {
    throw new UserError('--public-address needs coturn, and turnserver is not on PATH. Install it.')
  }
  // coturn would share a port with another coturn, and each would get half of the callers.
  const probe = createServer().listen(port, '0.0.0.0')
  await once(probe, 'listening').catch(() => {
    throw new UserError(
      `The relay cannot open port ${port}. Stop the system's coturn, or choose another with --relay-port.`
    )
  })
  await once(probe.close(), 'close')
}

/** Resolves once it listens. */
export async function startCoturn(folder: string, config: string, host: string, port: number) {
  const configFile = resolve(folder, 'coturn.conf')
  await mkdir(folder, { recursive: true, mode: 0o700 })
  await removeDrafts(folder)
  await writePrivateFile(configFile, Buffer.from(config))
  const child = spawn('/bin/sh', ['-c', TIED_TO_STDIN, 'sh', configFile], {
    cwd: folder,
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  })
  await once(child, 'spawn')
  const ended = once(child, 'exit')
  const isRunning = () => child.exitCode === null && child.signalCode === null
  async function stop() {
    child.stdin.destroy()
    await ended
  }

  const deadline = performance.now() + START_TIMEOUT_MS
  while (!(await listens(host, port))) {
    if (!isRunning() || performance.now() > deadline) {
      await stop()
      throw new Error(`coturn did not start. To see why, run turnserver -c ${configFile}`)
    }
    await sleep(START_POLL_MS)
  }
  return { config, isRunning, stop }
}

function listens(host: string, port: number) {
  const socket = connect(port, host)
  return once(socket, 'connect')
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy())
}
