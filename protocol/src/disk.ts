// For Node only, and so not in the index, which the app imports.
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, open, readdir, readFile, rename, rm, statfs } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { UserError } from './user-error'

const FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE']
/** Some network and FUSE file systems cannot sync a folder, and Windows need not. */
const CANNOT_SYNC_CODES = ['EINVAL', 'ENOTSUP', 'EPERM']
const WRITE_AHEAD_BYTES = 4 * 1024 * 1024
const DRAFT = /\.[\da-f-]{36}\.tmp$/

interface WriteOptions {
  signal?: AbortSignal
  /** A file's only writer can reuse one draft's path, and then needs no `removeDrafts`. */
  draft?: string
}

/** A write that we refuse ourselves, before the disk would. */
export class TooLittleRoom extends UserError {
  readonly code = 'ENOSPC'
}

export function isDiskFull(error: unknown) {
  return hasCode(error, FULL_CODES)
}

export async function diskOf(dir: string) {
  const { bavail, blocks, bsize } = await statfs(dir)
  return { freeBytes: bavail * bsize, sizeBytes: blocks * bsize }
}

/**
 * Only its owner can read the file. A crash leaves all of the old bytes or all of the new, and once
 * this resolves, the new. Not write-file-atomic, which takes no stream and syncs no folder.
 */
export async function writePrivateFile(
  path: string,
  bytes: Buffer | AsyncIterable<Uint8Array>,
  { signal, draft = `${path}.${randomUUID()}.tmp` }: WriteOptions = {}
) {
  try {
    const options = { mode: 0o600, flush: true, highWaterMark: WRITE_AHEAD_BYTES }
    const file = createWriteStream(draft, options)
    await once(file, 'open')
    await pipeline(Buffer.isBuffer(bytes) ? [bytes] : bytes, file, { signal })
    await rename(draft, path)
  } catch (error) {
    await rm(draft, { force: true })
    throw error
  }
  await syncFolder(dirname(path))
}

/** Deletes what a kill left half written. Nothing may be writing there meanwhile. */
export async function removeDrafts(dir: string, { of = '', recursive = false } = {}) {
  if (!existsSync(dir)) return
  for (const name of await readdir(dir, { recursive })) {
    if (name.startsWith(of) && DRAFT.test(name)) await rm(join(dir, name), { force: true })
  }
}

export function readFileIfPresent(path: string) {
  return readFile(path).catch((error: unknown) => {
    if (!hasCode(error, ['ENOENT'])) throw error
    return undefined
  })
}

/** Once this resolves, a power cut does not bring it back. */
export async function deleteFile(path: string) {
  await rm(path, { force: true })
  await syncFolder(dirname(path))
}

/** A file's name is its folder's data: until this, a power cut can undo a create, rename or delete. */
export async function syncFolder(dir: string) {
  const folder = await open(dir)
  try {
    await folder.sync()
  } catch (error) {
    if (!hasCode(error, CANNOT_SYNC_CODES)) throw error
  } finally {
    await folder.close()
  }
}

/** With its parents, for its owner alone, and so that it outlasts a power cut. */
export async function makeFolder(dir: string) {
  const path = resolve(dir)
  const first = await mkdir(path, { recursive: true, mode: 0o700 })
  if (!first) return
  for (let made = path; made.length >= first.length; made = dirname(made)) {
    await syncFolder(dirname(made))
  }
}

function hasCode(error: unknown, codes: string[]) {
  return codes.includes((error as NodeJS.ErrnoException | undefined)?.code ?? '')
}
