import { UserError } from '@homecam/protocol'
import { z } from 'zod'
import { SCHEMAS } from '../database/migrate'
import { KEY_BYTES } from '../storage/keys'
import type { ArchiveReader, Entry } from './archive'

/** Raise it only when an earlier release could not read the archive, and keep reading the old. */
export const FORMAT = 1
export const NAMES = {
  manifest: 'homecam-backup.json',
  key: 'master.key',
  leftOut: 'left-out.json',
}

/** What is read whole. The largest that a backup makes is the list of what it left out. */
const MAX_SMALL_ENTRY_BYTES = 64 * 1024 * 1024
const GROUPED_NAME = /^(?:(clips|thumbnails)\/([\da-f-]{36})|rows\/(\w+)\/\d+\.json)$/

/** Ids name files, so nothing else passes for one. */
const idSchema = z.guid()
const manifestSchema = z.object({ format: z.int(), schema: z.string().optional() })
const leftOutSchema = z.object({ clips: z.array(idSchema), thumbnails: z.array(idSchema) })
const cellSchema = z.union([z.string(), z.number(), z.null()])
const rowsSchema = z.array(z.object({ id: idSchema.optional() }).catchall(cellSchema)).min(1)

/** Ids whose rows are in the archive, and whose files were gone when their turn came. */
export type LeftOut = z.infer<typeof leftOutSchema>
export type Contents = Awaited<ReturnType<typeof readContents>>

export async function isBackup(archive: ArchiveReader) {
  return (await archive.entryAt(0))?.name === NAMES.manifest
}

/** Checks the whole file, and says what is in it. */
export async function readContents(archive: ArchiveReader, path: string) {
  const damaged = () => new UserError(`${path} is damaged or cut short. Nothing was restored.`)

  async function readSmall(entry: Entry | undefined) {
    if (!entry || entry.size > MAX_SMALL_ENTRY_BYTES) throw damaged()
    return archive.read(entry)
  }

  async function readJson<Value>(entry: Entry | undefined, schema: z.ZodType<Value>) {
    const text = (await readSmall(entry)).toString()
    try {
      return schema.parse(JSON.parse(text))
    } catch {
      throw damaged()
    }
  }

  if (!(await isBackup(archive))) throw new UserError(`${path} is not a homecam backup.`)
  const { format, schema = '' } = await readJson(await archive.entryAt(0), manifestSchema)
  const isIntact = format <= FORMAT && (await archive.isIntact())
  if (format > FORMAT || (isIntact && !SCHEMAS.includes(schema))) {
    throw new UserError(`${path} is from a later release of homecam. Restore it with that one.`)
  }
  const entries = isIntact && (await archive.entries())
  const groups = entries && groupEntries(entries)
  if (!groups) throw damaged()

  const { named, ...grouped } = groups
  const key = await readSmall(named.get(NAMES.key))
  if (key.length !== KEY_BYTES) throw damaged()
  return {
    ...grouped,
    schema,
    key,
    leftOut: await readJson(named.get(NAMES.leftOut), leftOutSchema),
    readRows: (page: Entry) => readJson(page, rowsSchema),
  }
}

/** Gives nothing if a name is not one that a backup has. */
function groupEntries(entries: Entry[]) {
  const named = new Map<string, Entry>()
  const pages: (Entry & { table: string })[] = []
  const files: Record<keyof LeftOut, (Entry & { id: string })[]> = { clips: [], thumbnails: [] }
  for (const entry of entries) {
    const [, kind, id, table] = GROUPED_NAME.exec(entry.name) ?? []
    if (id) files[kind as keyof LeftOut].push({ ...entry, id })
    else if (table) pages.push({ ...entry, table })
    else if (Object.values(NAMES).includes(entry.name)) named.set(entry.name, entry)
    else return undefined
  }
  return { named, pages, ...files }
}
