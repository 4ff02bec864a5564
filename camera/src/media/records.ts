/** The size of the record that `bytes` starts with, or undefined while its header is short. */
export type RecordSize = (bytes: Buffer) => number | undefined

/** Cuts a byte stream into records, handing each over as soon as its last byte is in. */
export function recordReader(sizeOf: RecordSize, onRecord: (record: Buffer) => void) {
  let chunks: Buffer[] = []
  let held = 0
  let needed = 0
  return (chunk: Buffer) => {
    chunks.push(chunk)
    held += chunk.length
    if (held < needed) return
    let bytes = chunks.length === 1 ? chunk : Buffer.concat(chunks)
    while (bytes.length > 0) {
      needed = sizeOf(bytes) ?? bytes.length + 1
      if (needed > bytes.length) break
      onRecord(bytes.subarray(0, needed))
      bytes = bytes.subarray(needed)
      needed = 0
    }
    chunks = bytes.length > 0 ? [bytes] : []
    held = bytes.length
  }
}
