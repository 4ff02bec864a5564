import { once } from 'node:events'
import { createReadStream, createWriteStream } from 'node:fs'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { deleteFile, syncFolder } from '@homecam/protocol/disk'

const READ_BYTES = 512 * 1024

/** Sealed clips, as the devices sent them. Ids are made by the server. */
export interface ClipFiles {
  /** Resolves once the file would survive a power cut. */
  write(id: string, bytes: AsyncIterable<Uint8Array>): Promise<void>
  read(id: string): Promise<Readable | undefined>
  delete(id: string): Promise<void>
  /** Above 0 when the disk has less free than clips are to leave. */
  lackingBytes?(): Promise<number>
}

export function clipFolder(dir: string): ClipFiles {
  return {
    async write(id, bytes) {
      const file = createWriteStream(join(dir, id), { mode: 0o600, flush: true })
      await once(file, 'open')
      await pipeline(bytes, file)
      await syncFolder(dir)
    },
    async read(id) {
      const file = createReadStream(join(dir, id), { highWaterMark: READ_BYTES })
      try {
        await once(file, 'open')
        return file
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined
        throw error
      }
    },
    delete: (id) => deleteFile(join(dir, id)),
  }
}

export function clipMemory(): ClipFiles {
  const files = new Map<string, Uint8Array[]>()
  return {
    async write(id, bytes) {
      const pieces: Uint8Array[] = []
      for await (const piece of bytes) pieces.push(piece)
      files.set(id, pieces)
    },
    read: async (id) => (files.has(id) ? Readable.from(files.get(id)!) : undefined),
    delete: async (id) => void files.delete(id),
  }
}
