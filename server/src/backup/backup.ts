import { existsSync } from 'node:fs'
import { open } from 'node:fs/promises'
import { dirname } from 'node:path'
import { Readable } from 'node:stream'
import { UserError } from '@homecam/protocol'
import { writePrivateFile } from '@homecam/protocol/disk'
import { FILES_AT_ONCE } from '../base/concurrency'
import { LATEST_SCHEMA } from '../database/migrate'
import type { ClipRow } from '../database/tables'
import { besideServer } from '../installation/operator'
import { blobName } from '../storage/blob-store'
import type { StoreOptions, Stores } from '../storage/stores'
import { ArchiveReader, entryOf, packArchive } from './archive'
import { FORMAT, isBackup, type LeftOut, NAMES } from './contents'
import { snapshotOf } from './snapshot'

export interface BackupOptions extends StoreOptions {
  signal?: AbortSignal
}

type Clip = Pick<ClipRow, 'id' | 'bytes' | 'endAt'>

/** `lostClips` counts those that the server lists, but whose file is gone or has the wrong size. */
export function backUp(path: string, options: BackupOptions) {
  return besideServer(options, async (stores, key) => {
    await checkTarget(path)
    const backup = new Backup(stores)
    await writePrivateFile(path, packArchive(backup.entries(key)), { signal: options.signal })
    return backup.summary()
  })
}

async function checkTarget(path: string) {
  if (!existsSync(dirname(path))) throw new UserError(`There is no folder ${dirname(path)}.`)
  if (!existsSync(path)) return
  const file = await open(path)
  try {
    if ((await file.stat()).isFile() && (await isBackup(new ArchiveReader(file)))) return
  } finally {
    await file.close()
  }
  throw new UserError(`${path} exists, and is not a homecam backup. Name another file.`)
}

/** Rows go first, as of one moment. A file that the server deletes after it is left out. */
class Backup {
  private clips: Clip[] = []
  private pictured: string[] = []
  private leftOut: LeftOut = { clips: [], thumbnails: [] }

  constructor(private stores: Stores) {}

  async *entries(key: Buffer) {
    yield jsonEntry(NAMES.manifest, { format: FORMAT, schema: LATEST_SCHEMA })
    yield entryOf(NAMES.key, key)
    yield* this.rowEntries()
    yield* this.clipEntries()
    yield* this.thumbnailEntries()
    yield jsonEntry(NAMES.leftOut, this.leftOut)
  }

  async summary() {
    const listed = await this.stores.db.selectFrom('clips').select('id').execute()
    const leftOut = new Set(this.leftOut.clips)
    return {
      clips: this.clips.length - leftOut.size,
      pictures: this.pictured.length - this.leftOut.thumbnails.length,
      lostClips: listed.filter(({ id }) => leftOut.has(id)).length,
    }
  }

  private async *rowEntries() {
    let number = 0
    for await (const { table, rows } of snapshotOf(this.stores.db)) {
      if (table === 'clips')
        this.clips.push(...rows.map(({ id, bytes, endAt }) => ({ id, bytes, endAt })))
      if (table === 'alerts') this.pictured.push(...idsOf(rows.filter((row) => row.hasThumbnail)))
      if (table === 'devices') this.pictured.push(...idsOf(rows.filter((row) => row.thumbnailAt)))
      yield jsonEntry(`rows/${table}/${number++}.json`, rows)
    }
  }

  /** Oldest first, since the server deletes in that order. */
  private async *clipEntries() {
    for (const clip of this.clips.sort((a, b) => Date.parse(a.endAt) - Date.parse(b.endAt))) {
      const file = await this.stores.files.clipFiles.read(clip.id)
      if (file)
        yield { name: `clips/${clip.id}`, size: clip.bytes, bytes: this.exactly(clip, file) }
      else this.leftOut.clips.push(clip.id)
    }
  }

  /** The header has promised a size. One damaged clip must not spoil every backup. */
  private async *exactly({ id, bytes }: Clip, file: AsyncIterable<Uint8Array>) {
    let left = bytes
    try {
      for await (const piece of file) {
        if (left > 0) yield piece.subarray(0, left)
        left -= piece.length
      }
    } catch (error) {
      throw new UserError(`Could not read the clip ${id}: ${(error as Error).message}`)
    }
    if (left > 0) yield Buffer.alloc(left)
    if (left !== 0) this.leftOut.clips.push(id)
  }

  private async *thumbnailEntries() {
    const fetch = async (id: string) => ({
      id,
      sealed: await this.stores.files.blobs.get(blobName(id)),
    })
    const fetched = Readable.from(this.pictured).map(fetch, { concurrency: FILES_AT_ONCE })
    for await (const { id, sealed } of fetched) {
      if (sealed) yield entryOf(`thumbnails/${id}`, sealed)
      else this.leftOut.thumbnails.push(id)
    }
  }
}

function jsonEntry(name: string, value: unknown) {
  return entryOf(name, Buffer.from(JSON.stringify(value)))
}

function idsOf(rows: { id: string }[]) {
  return rows.map(({ id }) => id)
}
