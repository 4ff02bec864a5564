/** Consecutive bytes. A Blob's stay on disk however it is cut and joined. */
export type Piece = Blob | Uint8Array<ArrayBuffer>

export function overwrite(pieces: Piece[], offset: number, bytes: Uint8Array<ArrayBuffer>) {
  const before = padded(cut(pieces, 0, offset), offset)
  return [...before, bytes, ...cut(pieces, offset + bytes.length, Infinity)]
}

export function padded(pieces: Piece[], length: number): Piece[] {
  const missing = length - pieces.reduce((sum, piece) => sum + lengthOf(piece), 0)
  return missing > 0 ? [...pieces, new Uint8Array(missing)] : pieces
}

export function cut(pieces: Piece[], start: number, end: number) {
  const kept: Piece[] = []
  let position = 0
  for (const piece of pieces) {
    const length = lengthOf(piece)
    const from = Math.max(start - position, 0)
    const to = Math.min(end - position, length)
    if (from < to) kept.push(to - from === length ? piece : piece.slice(from, to))
    position += length
  }
  return kept
}

function lengthOf(piece: Piece) {
  return 'size' in piece ? piece.size : piece.length
}
