// For Node only, and so not in the index, which the app imports.
import { mkdir, open, statfs } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import { UserError } from './user-error'

const FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE']
/** Some network and FUSE file systems cannot sync a folder, and Windows need not. */
const CANNOT_SYNC_CODES = ['EINVAL', 'ENOTSUP', 'EPERM']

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
