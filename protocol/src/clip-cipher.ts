import { joinBytes, viewOf } from './capture-bytes'

export const CLIP_KEY_BYTES = 32
export const CLIP_CHUNK_BYTES = 1024 * 1024
export const CLIP_TAG_BYTES = 16
const NONCE_BYTES = 12

/** One direction of AES-256-GCM under one clip's key. The tag follows the ciphertext. */
export type ChunkCipher = (nonce: Uint8Array, bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>
type Pieces = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

export class DamagedClip extends Error {
  constructor() {
    super('The clip was changed or cut short, or the key is not its own')
  }
}

/**
 * A sealed clip is its chunks, each with its tag. A nonce holds the chunk's number and whether it
 * is the last, which authenticates the order and the end. So a key must seal only one clip.
 */
export async function* sealClip(plain: Pieces, encrypt: ChunkCipher, size = CLIP_CHUNK_BYTES) {
  for await (const { nonce, bytes } of chunksOf(plain, size)) yield await encrypt(nonce, bytes)
}

/** Yields only what is authentic, and ends without a DamagedClip only if the clip is whole. */
export async function* openClip(sealed: Pieces, decrypt: ChunkCipher, size = CLIP_CHUNK_BYTES) {
  for await (const { nonce, bytes } of chunksOf(sealed, size + CLIP_TAG_BYTES)) {
    if (bytes.length < CLIP_TAG_BYTES) throw new DamagedClip()
    let plain: Uint8Array
    try {
      plain = await decrypt(nonce, bytes)
    } catch {
      throw new DamagedClip()
    }
    // Some Android phones append zero bytes.
    yield plain.subarray(0, bytes.length - CLIP_TAG_BYTES)
  }
}

/** A full chunk waits for one more byte, which shows that it is not the last. */
async function* chunksOf(pieces: Pieces, size: number) {
  let held: Uint8Array[] = []
  let heldBytes = 0
  let index = 0
  for await (let piece of pieces) {
    while (heldBytes + piece.length > size) {
      const cut = size - heldBytes
      yield { nonce: nonceOf(index++, false), bytes: joinBytes([...held, piece.subarray(0, cut)]) }
      piece = piece.subarray(cut)
      held = []
      heldBytes = 0
    }
    held.push(piece)
    heldBytes += piece.length
  }
  yield { nonce: nonceOf(index, true), bytes: joinBytes(held) }
}

function nonceOf(index: number, isLast: boolean) {
  const nonce = new Uint8Array(NONCE_BYTES)
  viewOf(nonce).setUint32(NONCE_BYTES - 5, index)
  nonce[NONCE_BYTES - 1] = Number(isLast)
  return nonce
}
