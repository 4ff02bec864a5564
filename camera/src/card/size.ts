import { randomBytes } from 'node:crypto'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { z } from 'zod'
import { readJsonFile, writeUnlessFull } from '../disk/data-folder'
import { formatBytes } from '../disk/purge-log'
import type { CardFolder } from './folder'
import type { CardLimits } from './limits'

export const SIZE_FILE = 'size.json'
const DEFAULT_SHARE = 0.1

const sizeSchema = z.object({
  bytes: z.number().min(0),
  /** By a person. Any other size still grows to the default, as its disk gets room. */
  isChosen: z.boolean(),
  /** A smaller size that waits for its code. The code is forgotten once it has been used. */
  asked: z.object({ bytes: z.number(), code: z.string() }).optional(),
})
type Size = z.infer<typeof sizeSchema>

export interface SizeOptions {
  sizeBytes?: number
  /** As `--confirm-card-size` takes it. */
  confirmation?: string
  log: Logger
}

/** The size to record with, which the card itself remembers. */
export async function settleSize(folder: CardFolder, options: SizeOptions, limits: CardLimits) {
  const path = join(folder.path, SIZE_FILE)
  const stored = await readJsonFile(path, sizeSchema).catch((error: unknown) => {
    // A damaged file costs no footage: the card is taken as it is.
    if (!(error instanceof UserError)) throw error
    return undefined
  })
  const { usedBytes } = folder
  const reachable = (await folder.diskFreeBytes()) + usedBytes
  const defaultBytes = Math.floor(Math.min(limits.defaultBytes, reachable * DEFAULT_SHARE))
  const isChosen = stored?.isChosen ?? false
  // Recordings were copied in, or written by an earlier release. Only a person's size may cut them.
  const isOutgrown = usedBytes > (stored ? stored.bytes + limits.unwrittenBytes : defaultBytes)
  const known = isOutgrown && !isChosen ? usedBytes + defaultBytes : (stored?.bytes ?? 0)
  const present = { bytes: isChosen ? known : Math.max(known, defaultBytes), isChosen }
  const size = choose(present, stored?.asked, folder, options)
  if (!isDeepStrictEqual(size, stored)) await writeUnlessFull(path, size)
  if (size.asked) {
    options.log.warn(
      `The card keeps its size of ${formatBytes(size.bytes)}: ${formatBytes(size.asked.bytes)} would ` +
        `delete ${formatBytes(usedBytes - size.asked.bytes)} of recordings. To agree, start again ` +
        `with --confirm-card-size ${size.asked.code}`
    )
  }
  return size.bytes
}

function choose(
  present: Size,
  asked: Size['asked'],
  { usedBytes, largestBytes }: CardFolder,
  options: SizeOptions
): Size {
  const { sizeBytes: bytes, confirmation } = options
  if (bytes === undefined) return present
  const code = asked?.bytes === bytes ? asked.code : randomBytes(4).toString('hex')
  // A full card stops a little above its size, and would drop that segment for the next anyway.
  const deletesNothing =
    bytes > usedBytes - largestBytes || bytes >= Math.min(usedBytes, present.bytes)
  if (deletesNothing || confirmation?.trim() === code) return { bytes, isChosen: true }
  return { ...present, asked: { bytes, code } }
}
