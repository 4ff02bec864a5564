const ARGUMENTS_AT_ONCE = 4096

export function joinBytes(pieces: Uint8Array[]) {
  const joined = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0))
  let offset = 0
  for (const piece of pieces) {
    joined.set(piece, offset)
    offset += piece.length
  }
  return joined
}

export function viewOf(bytes: Uint8Array) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

export function asciiBytes(text: string) {
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index))
}

export function asciiText(bytes: Uint8Array) {
  let text = ''
  for (let offset = 0; offset < bytes.length; offset += ARGUMENTS_AT_ONCE) {
    text += String.fromCharCode(...bytes.subarray(offset, offset + ARGUMENTS_AT_ONCE))
  }
  return text
}
