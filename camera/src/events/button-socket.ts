import { once } from 'node:events'
import { chmod, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises'
import { connect, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { text } from 'node:stream/consumers'
import { UserError } from '../user-error'

const FOLDER = 'button'
const SOCKET = 'socket'
/** The limit of macOS. Linux allows 4 more. */
const MAX_SOCKET_PATH_BYTES = 103
const TIMEOUT_MS = 5000

export type PressOutcome = 'rang' | 'not kept' | 'no doorbell'

/** What `homecam camera ring` does. This file imports little, so that the command starts fast. */
export async function pressButton(dataDir: string) {
  const reply = await withSocketPath(dataDir, (path) => {
    const socket = connect(path).setTimeout(TIMEOUT_MS)
    socket.on('timeout', () =>
      socket.destroy(new UserError(`The device in ${dataDir} does not answer.`))
    )
    socket.write('\n')
    return text(socket)
  }).catch((error: NodeJS.ErrnoException) => {
    throw explain(error, dataDir)
  })
  if (reply === 'rang') return
  if (reply === 'no doorbell') {
    throw new UserError(`The device in ${dataDir} is no doorbell. Start it with --type doorbell.`)
  }
  throw new UserError(
    `The device in ${dataDir} could not keep the ring on its disk, so a restart may lose it. Its log says why.`
  )
}

/** The caller holds the folder's lock. */
export async function listenForButton(dataDir: string, press: () => Promise<PressOutcome>) {
  const folder = join(dataDir, FOLDER)
  const removeFolder = () => rm(folder, { recursive: true, force: true })
  await removeFolder()
  await mkdir(folder, { mode: 0o700 })
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on('error', () => socket.destroy())
    socket.setTimeout(TIMEOUT_MS, () => socket.destroy())
    socket.once('data', () => void press().then((outcome) => socket.end(outcome)))
  })
  await withSocketPath(dataDir, (path) => once(server.listen(path), 'listening'))
  await chmod(join(folder, SOCKET), 0o600)
  return () => {
    server.close()
    return removeFolder()
  }
}

/** A folder that lies too deep for a socket's address is reached through a short-lived link. */
async function withSocketPath<Result>(dataDir: string, use: (path: string) => Promise<Result>) {
  const folder = resolve(dataDir, FOLDER)
  const path = join(folder, SOCKET)
  if (Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES) return use(path)
  const shortcut = await mkdtemp(join(tmpdir(), 'homecam-'))
  try {
    await symlink(folder, join(shortcut, FOLDER))
    return await use(join(shortcut, FOLDER, SOCKET))
  } finally {
    await rm(shortcut, { recursive: true })
  }
}

function explain(error: NodeJS.ErrnoException, dataDir: string) {
  if (error.code === 'EACCES') {
    return new UserError(`Only the user who runs the device in ${dataDir} can ring it.`)
  }
  if (!['ENOENT', 'ENOTDIR', 'ECONNREFUSED'].includes(error.code ?? '')) return error
  return new UserError(
    `No paired device is running in ${dataDir}. Start the doorbell, or name its folder with --data.`
  )
}
