import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createWriteStream } from 'node:fs'
import { open, readFile, rename, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'

const WRITE_AHEAD_BYTES = 4 * 1024 * 1024

/** After a crash the file holds all of the old bytes or all of the new ones. */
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
  } finally {
    await rm(draft, { force: true })
  }
}

export async function readFileIfPresent(path: string) {
  try {
    return await readFile(path)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined
    throw error
  }
}

/** A new file's name is the folder's data. Windows cannot sync a folder, and need not. */
export async function syncFolder(dir: string) {
  if (process.platform === 'win32') return
  const folder = await open(dir)
  await folder.sync().finally(() => folder.close())
}
