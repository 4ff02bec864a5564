import { existsSync } from 'node:fs'
import { open, rm } from 'node:fs/promises'
import { dirname } from 'node:path'
import { UserError } from '@homecam/protocol'
import { severalAtOnce } from '../base/concurrency'
import { StorageOutage } from '../base/errors'
import { discardClips } from '../clips/deletion'
import { LATEST_SCHEMA } from '../database/migrate'
import type { Database, Tables } from '../database/tables'
import { bindToKey, BUCKET_LABEL, readBucketLabel } from '../installation/installation'
import { blobName } from '../storage/blob-store'
import { writeMasterKey } from '../storage/keys'
import { connectStores, type Stores } from '../storage/stores'
import { ArchiveReader } from './archive'
import type { BackupOptions } from './backup'
import { type Contents, readContents } from './contents'

/** Into empty places only. The caller keeps a server from starting there meanwhile. */
export async function restore(path: string, options: BackupOptions) {
  const file = await open(path)
  let stores: Stores | undefined
  try {
    if (!(await file.stat()).isFile()) throw new UserError(`${path} is not a file.`)
    stores = await connectStores(options)
    await refuseOccupied(stores)
    await stores.claim()
    const archive = new ArchiveReader(file)
    const contents = await readContents(archive, path)
    return await new Restoration(stores, archive, contents, options.signal).run()
  } finally {
    await Promise.all([file.close(), stores?.close()])
  }
}

async function refuseOccupied(stores: Stores) {
  if (existsSync(stores.keyFile)) throw occupied(dirname(stores.keyFile), '--data folder')
  if (await stores.hasDatabase()) throw occupied(stores.databaseName, 'folder or database')
  if (await readBucketLabel(stores)) throw occupied('the store of --s3-url', 'bucket or prefix')
}

function occupied(place: string, kind: string) {
  return new UserError(
    `There is a server's data in ${place}, and a restore overwrites nothing. Choose a new ${kind}.`
  )
}

/** Files go first. One commit then makes the schema and the rows, so a kill leaves no server. */
class Restoration {
  /** The steps that take back what has been written. */
  private undo: (() => Promise<unknown>)[] = []

  constructor(
    private stores: Stores,
    private archive: ArchiveReader,
    private contents: Contents,
    private signal?: AbortSignal
  ) {}

  async run() {
    const { clips, thumbnails, leftOut } = this.contents
    const skipped = new Set(leftOut.clips)
    const wholeClips = clips.filter(({ id }) => !skipped.has(id))
    try {
      await this.stores.makeFolders()
      await this.writeFiles(wholeClips)
      await this.writeDatabase()
    } catch (error) {
      // A commit whose reply was lost may have been made, and then needs its files.
      if (!(error instanceof StorageOutage)) await severalAtOnce(this.undo, (step) => step())
      throw error
    }
    return { clips: wholeClips.length, pictures: thumbnails.length }
  }

  private async writeFiles(clips: Contents['clips']) {
    const { clipFiles, blobs } = this.stores.files
    await severalAtOnce(clips, async (clip) => {
      this.signal?.throwIfAborted()
      this.undo.push(() => clipFiles.delete(clip.id))
      await clipFiles.write(clip.id, this.archive.stream(clip))
    })
    await severalAtOnce(this.contents.thumbnails, async (thumbnail) => {
      this.signal?.throwIfAborted()
      this.undo.push(() => blobs.delete(blobName(thumbnail.id)))
      await blobs.put(blobName(thumbnail.id), await this.archive.read(thumbnail))
    })
  }

  /** The rows go into the schema that they came from, and later migrations then carry them on. */
  private async writeDatabase() {
    const { stores, contents, undo } = this
    undo.push(stores.dropDatabaseFile)
    await stores.migrate(async (schema, transaction) => {
      if (schema === contents.schema) await this.insertRows(transaction)
      if (schema !== LATEST_SCHEMA) return
      await forgetLeftOut(transaction, contents)
      await restartPeriods(transaction)
      undo.push(async () => stores.files.root?.delete(BUCKET_LABEL))
      await bindToKey(stores, transaction, contents.key)
      undo.push(() => rm(stores.keyFile, { force: true }))
      await writeMasterKey(stores.keyFile, contents.key)
    })
  }

  private async insertRows(transaction: Database) {
    for (const page of this.contents.pages) {
      this.signal?.throwIfAborted()
      const rows = await this.contents.readRows(page)
      if (page.table === 'clocks') await transaction.deleteFrom('clocks').execute()
      await transaction
        .insertInto(page.table as keyof Tables)
        .values(rows as never)
        .execute()
    }
  }
}

/** What was about to go when the backup was made may be just what it is restored for. */
async function restartPeriods(db: Database) {
  const { running } = await db.selectFrom('clocks').select('running').executeTakeFirstOrThrow()
  // These stamps no longer tell under which wall clock a clip was dated.
  await db.updateTable('clocks').set({ steppedAt: null }).execute()
  await db.updateTable('clips').set({ storedAt: running }).execute()
  await db
    .updateTable('sessions')
    .set({ rotatedAt: running })
    .where('endedAt', 'is', null)
    .execute()
  await db
    .updateTable('devices')
    .set({ removedAt: running })
    .where('removedAt', 'is not', null)
    .execute()
}

async function forgetLeftOut(db: Database, { leftOut }: Contents) {
  for (const id of leftOut.clips) await discardClips(db, (eb) => eb('id', '=', id))
  for (const id of leftOut.thumbnails) {
    await db.updateTable('alerts').set({ hasThumbnail: 0 }).where('id', '=', id).execute()
    await db.updateTable('devices').set({ thumbnailAt: null }).where('id', '=', id).execute()
  }
}
