import { joinBytes } from '@homecam/protocol'
import type { FileStore } from '@/lib/platform/files/types'

/** A phone's storage, with a size, and with writes that can be made to fail half way. */
export class MemoryFiles implements FileStore {
  capacity = Infinity
  failsWrite = (_name: string) => false
  contents = new Map<string, { bytes: Uint8Array; size: number }>()

  get used() {
    return [...this.contents.values()].reduce((sum, { size }) => sum + size, 0)
  }

  bytesOf(name: string) {
    const { bytes, size } = this.contents.get(name)
    return bytes.subarray(0, size)
  }

  async open(name: string) {
    if (!this.contents.has(name)) this.contents.set(name, { bytes: new Uint8Array(), size: 0 })
    const file = this.contents.get(name)
    const put = (offset: number, bytes: Uint8Array) => {
      const end = offset + bytes.length
      if (end > file.bytes.length) file.bytes = joinBytes([file.bytes, new Uint8Array(end)])
      file.bytes.set(bytes, offset)
      file.size = Math.max(file.size, end)
    }
    return {
      size: async () => file.size,
      read: async (offset: number, length: number) =>
        file.bytes.slice(offset, Math.min(offset + length, file.size)),
      write: async (offset: number, bytes: Uint8Array) => {
        const growth = Math.max(offset + bytes.length - file.size, 0)
        if (growth > 0 && this.used + growth > this.capacity) throw new Error('No space left')
        if (!this.failsWrite(name)) return put(offset, bytes)
        if (growth > 0) put(offset, bytes.subarray(0, bytes.length >> 1))
        throw new Error('The write failed')
      },
      close: async () => {},
    }
  }

  async remove(name: string) {
    this.contents.delete(name)
  }

  async list() {
    return [...this.contents.keys()]
  }

  async freeBytes() {
    return this.capacity - this.used
  }

  async locate(name: string) {
    return { uri: name, release() {} }
  }
}
