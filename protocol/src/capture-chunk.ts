import { asciiBytes, asciiText, joinBytes, viewOf } from './capture-bytes'

const ID_BYTES = 36
const HEADER_BYTES = ID_BYTES + 8

export const CHUNK_BYTES = 16 * 1024
export const CHUNK_DATA_BYTES = CHUNK_BYTES - HEADER_BYTES

/** A piece of a reel, as one binary message on the data channel. */
export interface Chunk {
  id: string
  offset: number
  data: Uint8Array
}

export function encodeChunk({ id, offset, data }: Chunk) {
  const header = new Uint8Array(HEADER_BYTES)
  header.set(asciiBytes(id))
  viewOf(header).setFloat64(ID_BYTES, offset)
  return joinBytes([header, data])
}

export function decodeChunk(message: Uint8Array): Chunk | undefined {
  if (message.length <= HEADER_BYTES || message.length > CHUNK_BYTES) return undefined
  const offset = viewOf(message).getFloat64(ID_BYTES)
  if (!Number.isSafeInteger(offset) || offset < 0) return undefined
  return {
    id: asciiText(message.subarray(0, ID_BYTES)),
    offset,
    data: message.subarray(HEADER_BYTES),
  }
}
