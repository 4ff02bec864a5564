import { createHash } from 'node:crypto'
import type { FileHandle } from 'node:fs/promises'
import { Header } from 'tar/header'

const BLOCK_BYTES = 512
const READ_BYTES = 1024 * 1024
const CHECKSUM_NAME = 'sha256'
/** The checksum's header and text, and the two empty blocks that end a tar file. */
const ENDING_BYTES = 4 * BLOCK_BYTES

export interface NewEntry {
  name: string
  size: number
  bytes: Iterable<Uint8Array> | AsyncIterable<Uint8Array>
}

export interface Entry {
  name: string
  size: number
  start: number
}

export function entryOf(name: string, bytes: Buffer): NewEntry {
  return { name, size: bytes.length, bytes: [bytes] }
}

/** Gives a tar file whose last entry holds the SHA-256 of all that comes before it. */
export async function* packArchive(entries: AsyncIterable<NewEntry>) {
  const hash = createHash('sha256')
  const mtime = new Date()
  for await (const { name, size, bytes } of entries) {
    yield hashed(headerOf(name, size, mtime))
    for await (const piece of bytes) yield hashed(piece)
    yield hashed(Buffer.alloc(paddingAfter(size)))
  }
  yield endingOf(hash.digest('hex'))

  function hashed(piece: Uint8Array) {
    hash.update(piece)
    return piece
  }
}

/** Reads such a file by position, so that it can be checked whole before any of it is used. */
export class ArchiveReader {
  constructor(private file: FileHandle) {}

  async isIntact() {
    const start = await this.endOfEntries()
    if (start <= 0) return false
    const hash = createHash('sha256')
    for await (const piece of this.stream({ start: 0, size: start })) hash.update(piece)
    return (await this.read({ start, size: ENDING_BYTES })).equals(endingOf(hash.digest('hex')))
  }

  /** Resolves to nothing unless a plain file's header is there. */
  async entryAt(position: number): Promise<Entry | undefined> {
    const block = await this.read({ start: position, size: BLOCK_BYTES })
    try {
      const { cksumValid, type, path: name, size } = new Header(block)
      if (!cksumValid || type !== 'File' || !name || size === undefined || size < 0)
        return undefined
      return { name, size, start: position + BLOCK_BYTES }
    } catch {
      return undefined
    }
  }

  /** Resolves to nothing if the entries do not fill the file exactly. */
  async entries() {
    const entries: Entry[] = []
    const end = await this.endOfEntries()
    let position = 0
    while (position < end) {
      const entry = await this.entryAt(position)
      if (!entry) return undefined
      entries.push(entry)
      position = entry.start + entry.size + paddingAfter(entry.size)
    }
    return position === end ? entries : undefined
  }

  async read({ start, size }: Omit<Entry, 'name'>) {
    const { buffer, bytesRead } = await this.file.read(Buffer.allocUnsafe(size), 0, size, start)
    return buffer.subarray(0, bytesRead)
  }

  async *stream({ start, size }: Omit<Entry, 'name'>) {
    for (let done = 0; done < size; done += READ_BYTES) {
      yield await this.read({ start: start + done, size: Math.min(READ_BYTES, size - done) })
    }
  }

  private async endOfEntries() {
    return (await this.file.stat()).size - ENDING_BYTES
  }
}

function headerOf(path: string, size: number, mtime: Date) {
  const block = Buffer.alloc(BLOCK_BYTES)
  new Header({ path, size, mtime, type: 'File', mode: 0o600 }).encode(block)
  return block
}

function endingOf(checksum: string) {
  const header = headerOf(CHECKSUM_NAME, checksum.length, new Date(0))
  return Buffer.concat([header, Buffer.from(checksum)], ENDING_BYTES)
}

function paddingAfter(size: number) {
  return (BLOCK_BYTES - (size % BLOCK_BYTES)) % BLOCK_BYTES
}
