import { UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { hasUsers } from '../accounts/users'
import { discardAllClips } from '../clips/deletion'
import { unwrapKey } from '../clips/download'
import type { Database } from '../database/tables'
import { discardAllThumbnails } from '../devices/thumbnails'
import {
  deriveKeys,
  fingerprintOf,
  newMasterKey,
  readMasterKey,
  writeMasterKey,
} from '../storage/keys'
import { HOW_TO_MOVE, type Stores } from '../storage/stores'

/** The object that ties a bucket to its server. It holds the key's fingerprint. */
export const BUCKET_LABEL = 'server'

export interface InstallationOptions {
  /** If the key is gone, makes a new one and deletes all that the old one sealed. */
  replaceLostKey?: boolean
  log?: Logger
}

/**
 * Resolves to the master key, once key, database and files have proved to belong together. At the
 * first start it makes them.
 */
export async function openInstallation(stores: Stores, options: InstallationOptions = {}) {
  const { db, keyFile } = stores
  const key = await readMasterKey(keyFile)
  const label = await readBucketLabel(stores)
  if (!(await stores.hasDatabase())) {
    if (key) throw keyWithoutDatabase(stores)
    if (label) throw bucketInUse()
  }
  await stores.makeFolders()
  await stores.migrate()

  const record = await db.selectFrom('installation').selectAll().executeTakeFirst()
  const hasAccounts = await hasUsers({ db })
  // Before there was a record, files were always in the folder.
  const fileStore = record?.fileStore ?? (hasAccounts ? 'folder' : stores.files.kind)
  if (fileStore !== stores.files.kind) throw filesElsewhere(fileStore)
  if (record && fileStore === 's3' && label !== record.keyFingerprint) throw otherBucket()

  if (key) {
    const fits = record ? record.keyFingerprint === fingerprintOf(key) : await opensClips(db, key)
    if (!fits) throw wrongKey(stores)
    if (!record) await db.transaction().execute((within) => bindToKey(stores, within, key))
    return key
  }
  if (hasAccounts && !options.replaceLostKey) throw lostKey(stores)
  if (fileStore === 's3') {
    options.log?.info(`Copy the new ${keyFile} off this computer: no clip opens without it.`)
  }
  return startWithNewKey(stores, options.log)
}

export async function readBucketLabel({ files }: Stores) {
  return (await files.root?.get(BUCKET_LABEL))?.toString()
}

/** Notes in the database and in the bucket which key they go with. The key itself is in neither. */
export async function bindToKey({ files }: Stores, transaction: Database, key: Buffer) {
  const keyFingerprint = fingerprintOf(key)
  await transaction.deleteFrom('installation').execute()
  await transaction
    .insertInto('installation')
    .values({ keyFingerprint, fileStore: files.kind })
    .execute()
  await files.root?.put(BUCKET_LABEL, Buffer.from(keyFingerprint))
}

function bucketInUse() {
  return new UserError(
    "--s3-url holds the files of a server with another database. Give that server's --database-url, or choose another bucket or prefix."
  )
}

/** The key is saved last, so that a start that is cut short leaves no key that nothing knows. */
async function startWithNewKey(stores: Stores, log?: Logger) {
  const key = newMasterKey()
  const { clips } = await stores.db.transaction().execute(async (db) => {
    const lost = await discardAllClips(db)
    await discardAllThumbnails(db)
    await bindToKey(stores, db, key)
    return lost
  })
  if (clips > 0) log?.info(`Deleted ${clips} cloud clips, which only the lost key could open`)
  await writeMasterKey(stores.keyFile, key)
  return key
}

async function opensClips(db: Database, key: Buffer) {
  const clip = await db
    .selectFrom('clips')
    .selectAll()
    .orderBy('endAt', 'desc')
    .limit(1)
    .executeTakeFirst()
  try {
    return !clip || !!unwrapKey(deriveKeys(key), clip)
  } catch {
    return false
  }
}

function keyWithoutDatabase({ keyFile, databaseName }: Stores) {
  return new UserError(
    `${keyFile} belongs to a server whose data is not in ${databaseName}. Give the --database-url that it had, restore a backup, or start anew in another --data folder.`
  )
}

function lostKey({ keyFile, databaseName }: Stores) {
  return new UserError(
    `${keyFile} is missing, and the clips in ${databaseName} do not open without it. Put your copy there. If there is none, --replace-lost-key keeps accounts, devices and alerts, and deletes all clips and pictures.`
  )
}

function wrongKey({ keyFile, databaseName }: Stores) {
  return new UserError(`${keyFile} is not the key of ${databaseName}. Put the right one there.`)
}

function filesElsewhere(fileStore: string) {
  const fact =
    fileStore === 's3'
      ? 'in an S3 store, and --s3-url is not set'
      : 'in its --data folder, not at --s3-url'
  return new UserError(`This server keeps its clips ${fact}. ${HOW_TO_MOVE}`)
}

function otherBucket() {
  return new UserError(
    `--s3-url is not where this server keeps its clips. Check the bucket and the prefix. ${HOW_TO_MOVE}`
  )
}
