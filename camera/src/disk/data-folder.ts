import { readFile, rm, unlink, writeFile } from 'node:fs/promises'
import { hostname } from 'node:os'
import { join } from 'node:path'
import { parseMessage, UserError } from '@homecam/protocol'
import { isDiskFull, makeFolder, readFileIfPresent, writePrivateFile } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { lock } from 'proper-lockfile'
import type { z } from 'zod'
import { drawOnReserve, keepReserve } from './reserve'

const STALE_AFTER_MS = 3000
const RETRY_MS = 250
/** Longer than a killed program's lock lasts, whose first time stamp may be a second ahead. */
const WAIT_MS = STALE_AFTER_MS + 1500

interface LockOptions {
  /** The command's option that chooses this folder. */
  option?: string
  onLost?(error: Error): void
}

/** Locks a running program's folder, and keeps a reserve there. Resolves to what ends both. */
export async function holdDataFolder(dir: string, log: Logger) {
  await drawOnReserve(dir)
  const unlock = await lockFolder(dir, log)
  const stopReserve = keepReserve(dir, log)
  return () => stopReserve().then(unlock)
}

/** Makes the folder and keeps other programs out. Resolves to the function that unlocks it. */
export async function lockFolder(dir: string, log: Logger, options: LockOptions = {}) {
  const { option = '--data', onLost } = options
  await makeFolder(dir)
  const [lockfilePath, holderFile] = [join(dir, 'lock'), join(dir, 'lock-holder')]
  if (await isLeftByDeadHolder(holderFile)) await rm(lockfilePath, { recursive: true, force: true })
  let held = true
  try {
    const release = await lock(dir, {
      lockfilePath,
      stale: STALE_AFTER_MS,
      update: STALE_AFTER_MS / 3,
      retries: { retries: WAIT_MS / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
      onCompromised(err) {
        held = false
        log.warn({ err }, `${dir} is no longer locked`)
        onLost?.(err)
      },
    })
    await writeFile(holderFile, `${process.pid} ${hostname()}`, { mode: 0o600 }).catch(
      async (error: unknown) => {
        // The lock holds without it.
        if (isDiskFull(error)) return
        await release()
        throw error
      }
    )
    return async () => {
      if (!held) return
      await rm(holderFile, { force: true }).finally(release)
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error
    throw new UserError(
      `${dir} is in use by another homecam. Stop that one, or choose another folder with ${option}.`
    )
  }
}

/** Spares a restart the wait for a stale lock. Of several that ask at once, one is told yes. */
async function isLeftByDeadHolder(holderFile: string) {
  const [pid, host] = (await readFile(holderFile, 'utf8').catch(() => '')).split(' ')
  if (host !== hostname() || isRunning(Number(pid))) return false
  return unlink(holderFile).then(
    () => true,
    () => false
  )
}

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0)
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH'
  }
}

export async function readJsonFile<Value>(path: string, schema: z.ZodType<Value>) {
  const bytes = await readFileIfPresent(path)
  if (!bytes) return undefined
  const { data, problem } = parseMessage(schema, bytes.toString())
  if (problem) throw new UserError(`${path} is damaged. Restore it, or delete it to start anew.`)
  return data
}

export function writeJsonFile(path: string, value: unknown) {
  const bytes = Buffer.from(JSON.stringify(value, null, 2))
  return writePrivateFile(path, bytes, { draft: `${path}.tmp` })
}

/** For what the next start writes again, and a full disk must not stop. */
export function writeUnlessFull(path: string, value: unknown) {
  return writeJsonFile(path, value).catch((error: unknown) => {
    if (!isDiskFull(error)) throw error
  })
}
