import fc from 'fast-check'

/** NAL units with that header. They hold no zero, and so no start code. */
export function nalUnits(header: number[]) {
  return fc
    .uint8Array({ min: 1, minLength: 1, maxLength: 60, size: 'max' })
    .map((bytes) => Buffer.from([...header, ...bytes]))
}
