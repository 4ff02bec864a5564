import { join } from 'node:path'
import { removeDrafts } from '@homecam/protocol/disk'
import type { Context } from '../context'
import { openDatabase } from '../database/open'
import { IN_MEMORY } from '../database/sqlite'
import { OUTBOX_FOLDER } from '../mail/outbox'
import { encryptedStore, memoryStore } from '../storage/blob-store'
import { clipMemory } from '../storage/clip-files'
import { leavingRoom } from '../storage/disk-room'
import { deriveKeys, newMasterKey } from '../storage/keys'
import { BLOB_FOLDER, connectStores, type StoreOptions } from '../storage/stores'
import { type InstallationOptions, openInstallation } from './installation'

export interface StorageOptions
  extends Omit<StoreOptions, 'dataDir' | 'log'>, Omit<InstallationOptions, 'log'> {
  /** Without one, everything lives in memory: that is the stand-in server. */
  dataDir?: string
}

type Storage = Pick<Context, 'db' | 'blobs' | 'clipFiles' | 'keys'> & { close(): Promise<void> }

export async function openStorage(options: StorageOptions & InstallationOptions): Promise<Storage> {
  const { dataDir } = options
  if (dataDir === undefined) return openInMemory()
  const stores = await connectStores({ ...options, dataDir })
  const { db, files, close } = stores
  try {
    await stores.claim()
    const keys = deriveKeys(await openInstallation(stores, options))
    await removeDrafts(join(dataDir, BLOB_FOLDER))
    await removeDrafts(join(dataDir, OUTBOX_FOLDER), { recursive: true })
    files.sweepVersions?.(db)
    const { blobs, clipFiles } = files.kind === 'folder' ? leavingRoom(dataDir, files) : files
    return { db, blobs: encryptedStore(blobs, keys.blobs), clipFiles, keys, close }
  } catch (error) {
    await close()
    throw error
  }
}

async function openInMemory(): Promise<Storage> {
  const db = await openDatabase(IN_MEMORY)
  const keys = deriveKeys(newMasterKey())
  return { db, blobs: memoryStore(), clipFiles: clipMemory(), keys, close: () => db.destroy() }
}
