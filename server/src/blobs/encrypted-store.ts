import type { BlobStore } from './blob-store'
import { seal, unseal } from './sealing'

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
