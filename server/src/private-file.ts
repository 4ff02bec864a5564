import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createWriteStream, existsSync } from 'node:fs'
import { readdir, readFile, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { syncFolder } from '@homecam/protocol/disk'

const WRITE_AHEAD_BYTES = 4 * 1024 * 1024
const DRAFT = /\.[\da-f-]{36}\.tmp$/

/** A crash leaves all of the old bytes or all of the new, and once this resolves, the new. */
export async function writePrivateFile(
  path: string,
  bytes: Buffer | AsyncIterable<Uint8Array>,
  signal?: AbortSignal
) {
  const draft = `${path}.${randomUUID()}.tmp`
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

export async function readFileIfPresent(path: string) {
  try {
    return await readFile(path)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined
    throw error
  }
}

/** Once this resolves, a power cut does not bring it back. */
export async function deleteFile(path: string) {
  await rm(path, { force: true })
  await syncFolder(dirname(path))
}

/** Deletes what a kill left half written. Nothing may be writing there meanwhile. */
export async function removeDrafts(dir: string, { of = '', recursive = false } = {}) {
  if (!existsSync(dir)) return
  for (const name of await readdir(dir, { recursive })) {
    if (name.startsWith(of) && DRAFT.test(name)) await rm(join(dir, name), { force: true })
  }
}
