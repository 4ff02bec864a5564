import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb'
import { cut, overwrite, padded, type Piece } from './pieces'

const BLOCK_BYTES = 1024 * 1024
const MAX_PATCHES = 256
const STORES = ['files', 'blocks', 'patches'] as const

interface Entry {
  size: number
  patchCount: number
  patchBytes: number
  patchedBlocks: number[]
}

/**
 * A browser's file is a row of Blobs, which play and download straight from disk. A Blob can only
 * be replaced whole, so a write is first stored as a small patch, and patches are folded into
 * their blocks about once a megabyte.
 */
interface Schema extends DBSchema {
  files: { key: string; value: Entry }
  blocks: { key: [name: string, block: number]; value: { block: number; blob: Blob } }
  patches: {
    key: [name: string, block: number, order: number]
    value: { block: number; offset: number; bytes: Uint8Array<ArrayBuffer> }
  }
}

type Transaction<Mode extends IDBTransactionMode> = IDBPTransaction<Schema, typeof STORES, Mode>

let database: Promise<IDBPDatabase<Schema>> | undefined

/** Resolves to false if the file was already there. */
export function createFile(name: string) {
  return transact('readwrite', async (tx) => {
    if (await tx.objectStore('files').get(name)) return false
    await tx.objectStore('files').put(unpatched(0), name)
    return true
  })
}

export function removeFile(name: string) {
  return transact('readwrite', async (tx) => {
    await tx.objectStore('files').delete(name)
    await tx.objectStore('blocks').delete(blockRange(name))
    await tx.objectStore('patches').delete(blockRange(name))
  })
}

export function fileNames() {
  return transact('readonly', (tx) => tx.objectStore('files').getAllKeys())
}

export function fileSize(name: string) {
  return transact('readonly', async (tx) => (await entryOf(tx, name)).size)
}

export function readBlob(name: string, start = 0, end = Infinity) {
  return transact('readonly', async (tx) => {
    const stop = Math.min(end, (await entryOf(tx, name)).size)
    if (start >= stop) return new Blob([])
    const [first, last] = [blockAt(start), blockAt(stop - 1)]
    const blocks = await patchedBlocks(tx, name, first, last)
    const pieces: Piece[] = []
    for (let block = first; block <= last; block++) {
      const base = block * BLOCK_BYTES
      const length = Math.min(BLOCK_BYTES, stop - base)
      pieces.push(...cut(padded(blocks.get(block) ?? [], length), start - base, length))
    }
    return new Blob(pieces)
  })
}

export function writeBytes(name: string, start: number, bytes: Uint8Array) {
  const patches = splitByBlock(start, bytes)
  return transact('readwrite', async (tx) => {
    const entry = await entryOf(tx, name)
    for (const patch of patches) {
      await tx.objectStore('patches').put(patch, [name, patch.block, entry.patchCount++])
      if (!entry.patchedBlocks.includes(patch.block)) entry.patchedBlocks.push(patch.block)
      entry.patchBytes += patch.bytes.length
      entry.size = Math.max(entry.size, start + bytes.length)
    }
    const due = entry.patchBytes >= BLOCK_BYTES || entry.patchCount >= MAX_PATCHES
    if (due) await foldPatches(tx, name, entry)
    await tx.objectStore('files').put(due ? unpatched(entry.size) : entry, name)
  })
}

async function foldPatches(tx: Transaction<'readwrite'>, name: string, entry: Entry) {
  for (const block of entry.patchedBlocks) {
    const pieces = (await patchedBlocks(tx, name, block, block)).get(block)
    await tx.objectStore('blocks').put({ block, blob: new Blob(pieces) }, [name, block])
  }
  await tx.objectStore('patches').delete(blockRange(name))
}

async function patchedBlocks<Mode extends IDBTransactionMode>(
  tx: Transaction<Mode>,
  name: string,
  first: number,
  last: number
) {
  const range = blockRange(name, first, last)
  const [stored, patches] = await Promise.all([
    tx.objectStore('blocks').getAll(range),
    tx.objectStore('patches').getAll(range),
  ])
  const blocks = new Map<number, Piece[]>(stored.map(({ block, blob }) => [block, [blob]]))
  for (const { block, offset, bytes } of patches) {
    blocks.set(block, overwrite(blocks.get(block) ?? [], offset, bytes))
  }
  return blocks
}

/** Copies the bytes: the caller may reuse them, and a stored view would drag its buffer along. */
function splitByBlock(start: number, bytes: Uint8Array) {
  const patches: Schema['patches']['value'][] = []
  for (let done = 0; done < bytes.length;) {
    const offset = (start + done) % BLOCK_BYTES
    const part = new Uint8Array(bytes.subarray(done, done + BLOCK_BYTES - offset))
    patches.push({ block: blockAt(start + done), offset, bytes: part })
    done += part.length
  }
  return patches
}

async function entryOf<Mode extends IDBTransactionMode>(tx: Transaction<Mode>, name: string) {
  const entry = await tx.objectStore('files').get(name)
  if (!entry) throw new Error(`No stored file is named ${name}`)
  return entry
}

async function transact<Mode extends 'readonly' | 'readwrite', Result>(
  mode: Mode,
  work: (tx: Transaction<Mode>) => Promise<Result>
) {
  database ??= openDB<Schema>('captures', 1, {
    upgrade: (db) => STORES.forEach((store) => db.createObjectStore(store)),
    terminated: () => (database = undefined),
  })
  const tx = (await database).transaction(STORES, mode)
  const [result] = await Promise.all([work(tx), tx.done])
  return result
}

function unpatched(size: number): Entry {
  return { size, patchCount: 0, patchBytes: 0, patchedBlocks: [] }
}

function blockAt(offset: number) {
  return Math.floor(offset / BLOCK_BYTES)
}

function blockRange(name: string, first = 0, last = Infinity) {
  return IDBKeyRange.bound([name, first], [name, last, Infinity])
}
