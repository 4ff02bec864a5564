import { appendFile, mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { encryptedStore } from './blobs/encrypted-store'
import { folderStore } from './blobs/folder-store'
import { memoryStore } from './blobs/memory-store'
import { clipFolder, clipMemory } from './clips/files'
import type { Context } from './context'
import { openDatabase } from './database/open'
import { deriveKeys, loadKeys } from './keys'

export const DATABASE_FILE = 'homecam.db'

export interface StorageOptions {
  /** Without one, everything lives in memory: that is the stand-in server. */
  dataDir?: string
}

export async function openStorage({ dataDir }: StorageOptions) {
  const stores = await openStores(dataDir)
  return { ...stores, close: () => stores.db.destroy() }
}

async function openStores(
  dir?: string
): Promise<Pick<Context, 'db' | 'blobs' | 'clipFiles' | 'keys'>> {
  if (dir === undefined) {
    return {
      db: await openDatabase(':memory:'),
      blobs: memoryStore(),
      clipFiles: clipMemory(),
      keys: deriveKeys(),
    }
  }
  const blobDir = join(dir, 'blobs')
  await mkdir(blobDir, { recursive: true, mode: 0o700 })
  const clipDir = join(dir, 'clips')
  await mkdir(clipDir, { recursive: true, mode: 0o700 })
  const keys = await loadKeys(join(dir, 'master.key'))
  const databasePath = join(dir, DATABASE_FILE)
  // SQLite would make it readable by all. Its journal files copy this mode.
  await appendFile(databasePath, '', { mode: 0o600 })
  return {
    db: await openDatabase(databasePath),
    blobs: encryptedStore(folderStore(blobDir), keys.blobs),
    clipFiles: clipFolder(clipDir),
    keys,
  }
}
