import { asciiBytes, asciiText, joinBytes, viewOf } from '@homecam/protocol'

export const BOX_HEADER_BYTES = 8
export const SECONDS_FROM_1904_TO_1970 = 2_082_844_800
export const WORD_RANGE = 2 ** 32

export function box(type: string, ...contents: Uint8Array[]) {
  const size = contents.reduce((sum, content) => sum + content.length, BOX_HEADER_BYTES)
  return joinBytes([boxHeader(type, size), ...contents])
}

export function boxHeader(type: string, size: number) {
  return joinBytes([words([size]), asciiBytes(type)])
}

export function words(values: number[]) {
  const bytes = new Uint8Array(values.length * 4)
  const view = viewOf(bytes)
  values.forEach((value, index) => view.setUint32(index * 4, value))
  return bytes
}

export function halfWords(values: number[]) {
  return Uint8Array.from(values.flatMap((value) => [value >> 8, value & 0xff]))
}

export function readWords(bytes: Uint8Array) {
  const view = viewOf(bytes)
  return Array.from({ length: Math.floor(bytes.length / 4) }, (_, at) => view.getUint32(at * 4))
}

/** The contents of every box of one type, among the boxes that fill `bytes`. */
export function findBoxes(bytes: Uint8Array, type: string) {
  const found: Uint8Array[] = []
  const view = viewOf(bytes)
  let offset = 0
  while (offset + BOX_HEADER_BYTES <= bytes.length) {
    const end = offset + view.getUint32(offset)
    const start = offset + BOX_HEADER_BYTES
    if (end < start || end > bytes.length) break
    if (asciiText(bytes.subarray(offset + 4, start)) === type)
      found.push(bytes.subarray(start, end))
    offset = end
  }
  return found
}
