import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parseMessage, UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { lock } from 'proper-lockfile'
import type { z } from 'zod'

const STALE_AFTER_MS = 3000
const RETRY_MS = 250
/** Longer than a killed program's lock lasts, whose first time stamp may be a second ahead. */
const WAIT_MS = STALE_AFTER_MS + 1500

/** Makes the folder and keeps other programs out. Resolves to the function that unlocks it. */
export async function lockFolder(dir: string, log: Logger) {
  await mkdir(dir, { recursive: true, mode: 0o700 })
  let held = true
  try {
    const release = await lock(dir, {
      lockfilePath: join(dir, 'lock'),
      stale: STALE_AFTER_MS,
      update: STALE_AFTER_MS / 3,
      retries: { retries: WAIT_MS / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
      onCompromised(err) {
        held = false
        log.warn({ err }, `${dir} is no longer locked`)
      },
    })
    return async () => (held ? release() : undefined)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error
    throw new UserError(
      `${dir} is in use by another homecam. Stop that one, or choose another folder with --data.`
    )
  }
}

export async function readJsonFile<Value>(path: string, schema: z.ZodType<Value>) {
  const text = await readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error
  })
  if (text === undefined) return undefined
  const { data, problem } = parseMessage(schema, text)
  if (problem) throw new UserError(`${path} is damaged. Restore it, or delete it to start anew.`)
  return data
}

/** Only its owner can read it, and a crash leaves either the old file or the new one. */
export async function writeJsonFile(path: string, value: unknown) {
  const draft = `${path}.tmp`
  await writeFile(draft, JSON.stringify(value, null, 2), { mode: 0o600, flush: true })
  await rename(draft, path)
}
