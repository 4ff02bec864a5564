import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { UserError } from '@homecam/protocol'
import { isDiskFull, makeFolder } from '@homecam/protocol/disk'
import { hasSchema, migrate, type MigrationStep } from '../database/migrate'
import { connectSqlite } from '../database/sqlite'
import type { Database } from '../database/tables'
import { type BlobStore, folderStore } from './blob-store'
import type { BucketOptions } from './bucket'
import { type ClipFiles, clipFolder } from './clip-files'

const DATABASE_FILE = 'homecam.db'
export const BLOB_FOLDER = 'blobs'
export const HOW_TO_MOVE =
  'To move the data, run "homecam backup" with the earlier settings, then "homecam restore" with the new ones and a new --data folder.'

export interface StoreOptions extends BucketOptions {
  dataDir: string
  /** PostgreSQL, in place of SQLite in the folder. */
  databaseUrl?: string
}

export type Stores = Awaited<ReturnType<typeof connectStores>>

interface FileStore {
  kind: 'folder' | 's3'
  clipFiles: ClipFiles
  /** Sealed. */
  blobs: BlobStore
  /** What lies beside those two in a bucket. */
  root?: BlobStore
  /** Call it before the first write. */
  prepare?(): Promise<void>
  /** Starts erasing the old versions that a bucket keeps, now and from time to time. */
  sweepVersions?(db: Database): void
  close?(): Promise<void>
}

/** The places that the settings name, as they are: nothing is written, and nothing decrypted. */
export async function connectStores(options: StoreOptions) {
  const { dataDir, databaseUrl } = options
  const databaseFile = join(dataDir, DATABASE_FILE)
  if (databaseUrl && existsSync(databaseFile)) {
    throw new UserError(`--database-url would leave ${databaseFile} unused. ${HOW_TO_MOVE}`)
  }
  const files = await connectFiles(options)
  const postgres = databaseUrl
    ? (await import('../database/postgres')).connectPostgres(databaseUrl)
    : undefined
  const db = postgres?.db ?? connectSqlite(databaseFile)
  const databaseName = databaseUrl ? 'the database of --database-url' : databaseFile

  function explain(error: Error): never {
    if (error instanceof UserError || isDiskFull(error)) throw error
    const isNewer = error.message.includes('previously executed migration')
    const cause = isNewer ? 'a later release of homecam wrote it' : error.message
    throw new UserError(`Cannot use ${databaseName}: ${cause}`)
  }

  return {
    db,
    files,
    databaseName,
    keyFile: join(dataDir, 'master.key'),
    /** Keeps other servers out until `close`. For SQLite, the folder's lock does that. */
    claim: async () => postgres?.claim().catch(explain),
    hasDatabase: async () =>
      (!!databaseUrl || existsSync(databaseFile)) && hasSchema(db).catch(explain),
    migrate: (afterEach?: MigrationStep) => migrate(db, afterEach).catch(explain),
    async makeFolders() {
      await makeFolder(dataDir)
      await files.prepare?.()
    },
    /** For an SQLite database that never got its schema. */
    async dropDatabaseFile() {
      for (const suffix of ['', '-wal', '-shm']) await rm(databaseFile + suffix, { force: true })
    },
    async close() {
      await files.close?.()
      // Rejects only if the database never opened, which has been reported.
      await Promise.all([db.destroy(), postgres?.close()]).catch(() => {})
    },
  }
}

async function connectFiles(options: StoreOptions): Promise<FileStore> {
  if (options.s3Url) {
    return { kind: 's3', ...(await import('./bucket')).connectBucket(options) }
  }
  if (options.s3AccessKey || options.s3SecretKey) {
    throw new UserError('--s3-access-key and --s3-secret-key need --s3-url.')
  }
  const [blobDir, clipDir] = [join(options.dataDir, BLOB_FOLDER), join(options.dataDir, 'clips')]
  return {
    kind: 'folder',
    blobs: folderStore(blobDir),
    clipFiles: clipFolder(clipDir),
    async prepare() {
      for (const dir of [blobDir, clipDir]) await makeFolder(dir)
    },
  }
}
