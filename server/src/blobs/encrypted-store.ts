import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import type { BlobStore } from './blob-store'

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** Stores nonce, ciphertext and tag. The name is authenticated, so blobs cannot be swapped. */
export function encryptedStore(store: BlobStore, key: Buffer): BlobStore {
  return {
    put(name, bytes) {
      const nonce = randomBytes(NONCE_BYTES)
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(name))
      const sealed = [nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]
      return store.put(name, Buffer.concat(sealed))
    },
    async get(name) {
      const sealed = await store.get(name)
      if (!sealed) return undefined
      const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES))
      decipher.setAAD(Buffer.from(name)).setAuthTag(sealed.subarray(-TAG_BYTES))
      const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES))
      return Buffer.concat([bytes, decipher.final()])
    },
    delete: (name) => store.delete(name),
  }
}
