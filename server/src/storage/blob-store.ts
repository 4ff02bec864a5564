import { join } from 'node:path'
import { deleteFile, readFileIfPresent, writePrivateFile } from '@homecam/protocol/disk'
import { seal, unseal } from '../base/crypto'

/** Names are made by the server from its own ids, never from a caller's text. */
export interface BlobStore {
  put(name: string, bytes: Buffer): Promise<void>
  get(name: string): Promise<Buffer | undefined>
  delete(name: string): Promise<void>
}

export function blobName(id: string) {
  return `thumbnail-${id}`
}

export function folderStore(dir: string): BlobStore {
  return {
    put: (name, bytes) => writePrivateFile(join(dir, name), bytes),
    get: (name) => readFileIfPresent(join(dir, name)),
    delete: (name) => deleteFile(join(dir, name)),
  }
}

export function memoryStore(): BlobStore {
  const blobs = new Map<string, Buffer>()
  return {
    put: async (name, bytes) => void blobs.set(name, bytes),
    get: async (name) => blobs.get(name),
    delete: async (name) => void blobs.delete(name),
  }
}

export function encryptedStore(store: BlobStore, key: Buffer): BlobStore {
  return {
    put: (name, bytes) => store.put(name, seal(key, bytes, name)),
    async get(name) {
      const sealed = await store.get(name)
      return sealed && unseal(key, sealed, name)
    },
    delete: (name) => store.delete(name),
  }
}
