import type { BlobStore } from './blob-store'

export function memoryStore(): BlobStore {
  const blobs = new Map<string, Buffer>()
  return {
    put: async (name, bytes) => void blobs.set(name, bytes),
    get: async (name) => blobs.get(name),
    delete: async (name) => void blobs.delete(name),
  }
}
