import { randomBytes } from 'node:crypto'
import { appendFile, stat, truncate } from 'node:fs/promises'
import { join } from 'node:path'
import { diskOf } from '@homecam/protocol/disk'
import type { Logger } from 'pino'

const FILE = 'reserve'
const RESERVE_BYTES = 16_000_000
/** Given back a piece at a time, so that whatever filled the disk does not get it all at once. */
const PIECE_BYTES = 1_000_000
const CHECK_MS = 500

/** Holds room in a file while there is plenty, for small writes on a full disk. Gives its stop. */
export function keepReserve(dir: string, log: Logger) {
  let running: Promise<unknown> | undefined
  function check() {
    running ??= drawOnReserve(dir)
      .then(() => refill(dir))
      .catch((err: unknown) => log.debug({ err }, 'Could not keep a reserve on the disk'))
      .finally(() => (running = undefined))
  }
  const timer = setInterval(check, CHECK_MS).unref()
  check()
  return async () => {
    clearInterval(timer)
    await running
  }
}

/** Gives a piece back if the disk is full. */
export async function drawOnReserve(dir: string) {
  const held = await heldBytes(dir)
  if (held === 0 || (await diskOf(dir)).freeBytes >= PIECE_BYTES / 2) return
  await truncate(join(dir, FILE), Math.max(0, held - PIECE_BYTES))
}

async function refill(dir: string) {
  const missing = RESERVE_BYTES - (await heldBytes(dir))
  if (missing <= 0 || (await diskOf(dir)).freeBytes < 2 * RESERVE_BYTES) return
  // Zeros would take no room on a file system that compresses.
  const pieces = Array<Buffer>(Math.ceil(missing / PIECE_BYTES)).fill(randomBytes(PIECE_BYTES))
  for (const piece of pieces) await appendFile(join(dir, FILE), piece, { mode: 0o600 })
}

function heldBytes(dir: string) {
  return stat(join(dir, FILE)).then(
    ({ size }) => size,
    () => 0
  )
}
