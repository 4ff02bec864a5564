import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { UserError } from '@homecam/protocol'
import { check } from 'proper-lockfile'
import { z } from 'zod'
import { readJsonFile, writeJsonFile } from '../disk/data-folder'
import { keptPairing } from './identity'

const REQUEST_FILE = 'hand-over.json'
const FAILURE_FILE = 'hand-over-failure.json'
const LOOK_EVERY_MS = 1000
/** A device that waits for a pairing code holds its folder, and takes no request. */
const TIMEOUT_MS = 30_000

const requestSchema = z.object({ ownerId: z.string() })
const failureSchema = z.object({ message: z.string() })

export function handOverCommand(dataDir: string) {
  const path = resolve(dataDir)
  const word = /^[\w@+=:,./-]+$/.test(path) ? path : `'${path.replaceAll("'", `'\\''`)}'`
  return `homecam camera hand-over --data ${word}`
}

/**
 * What `homecam camera hand-over` does. It leaves a request for the device, which alone knows its
 * card. Resolves to whether a running device has carried it out.
 */
export async function requestHandOver(dataDir: string) {
  const pairing = await keptPairing(dataDir)
  if (!pairing) {
    throw new UserError(`${dataDir} holds no paired device. Name its folder with --data.`)
  }
  const [request, failure] = [join(dataDir, REQUEST_FILE), join(dataDir, FAILURE_FILE)]
  await rm(failure, { force: true })
  await writeJsonFile(request, { ownerId: pairing.ownerId })
  const timeout = AbortSignal.timeout(TIMEOUT_MS)
  while (existsSync(request)) {
    const isRunning = await check(dataDir, { lockfilePath: join(dataDir, 'lock') })
    if (!isRunning || timeout.aborted) return false
    await sleep(LOOK_EVERY_MS / 4)
  }
  const failed = await readJsonFile(failure, failureSchema)
  if (failed) throw new UserError(`The footage was not handed over: ${failed.message}`)
  return true
}

/** Returns the function that stops it. */
export function watchForHandOver(dataDir: string, onRequest: () => void) {
  const path = join(dataDir, REQUEST_FILE)
  const timer = setInterval(() => existsSync(path) && onRequest(), LOOK_EVERY_MS)
  return () => clearInterval(timer)
}

/** A request counts only for the account that the device had when it was made. */
export async function answerHandOver(dataDir: string, ownerId: string, work: () => Promise<void>) {
  const path = join(dataDir, REQUEST_FILE)
  if (!existsSync(path)) return
  try {
    const request = await readJsonFile(path, requestSchema)
    if (request?.ownerId !== ownerId) throw new UserError('The device has changed its account.')
    await work()
  } catch (error) {
    await writeJsonFile(join(dataDir, FAILURE_FILE), { message: (error as Error).message })
    throw error
  } finally {
    await rm(path, { force: true })
  }
}
