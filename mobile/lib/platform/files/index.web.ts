import { createFile, fileNames, fileSize, readBlob, removeFile, writeBytes } from './blocks'
import type { FileStore } from './types'

/** Chromium's older quota call, the only one that a plain-HTTP page may use. */
interface TemporaryStorage {
  queryUsageAndQuota(done: (usage: number, quota: number) => void, fail: (e: Error) => void): void
}

let promised: Promise<boolean> | undefined

export const files: FileStore = {
  async open(name) {
    if (await createFile(name)) void askToPersist()
    return {
      size: () => fileSize(name),
      async read(offset, length) {
        const blob = await readBlob(name, offset, offset + length)
        return new Uint8Array(await blob.arrayBuffer())
      },
      write: (offset, bytes) => writeBytes(name, offset, bytes),
      async close() {},
    }
  },

  remove: removeFile,
  list: fileNames,
  areKept: askToPersist,

  async freeBytes() {
    if (navigator.storage) {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    }
    const temporary = (navigator as { webkitTemporaryStorage?: TemporaryStorage })
      .webkitTemporaryStorage
    // With no figure to go by, a capture runs until the browser refuses a write.
    if (!temporary) return Infinity
    return new Promise((resolve, reject) => {
      temporary.queryUsageAndQuota((usage, quota) => resolve(quota - usage), reject)
    })
  },

  async locate(name, mimeType) {
    const uri = URL.createObjectURL(new Blob([await readBlob(name)], { type: mimeType }))
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
}

/** A plain-HTTP page cannot ask. */
function askToPersist() {
  return (promised ??= Promise.resolve(navigator.storage?.persist?.()).then(Boolean, () => false))
}
