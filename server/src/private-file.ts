import { randomUUID } from 'node:crypto'
import { open, readFile, rename, rm, writeFile } from 'node:fs/promises'

/** After a crash the file holds all of the old bytes or all of the new ones. */
export async function writePrivateFile(
  path: string,
  bytes: Buffer | AsyncIterable<Uint8Array>,
  signal?: AbortSignal
) {
  const draft = `${path}.${randomUUID()}.tmp`
  try {
    await writeFile(draft, bytes, { mode: 0o600, flush: true, signal })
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
