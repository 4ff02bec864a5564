const START_CODE = Buffer.from([0, 0, 1])
const LENGTH_BYTES = 4

/** The NAL units of an access unit. One that is cut short is left out. */
export function splitNals(data: Buffer, lengthBytes = LENGTH_BYTES) {
  const nals: Buffer[] = []
  let offset = 0
  while (offset + lengthBytes <= data.length) {
    const start = offset + lengthBytes
    offset = start + data.readUIntBE(offset, lengthBytes)
    if (offset > start && offset <= data.length) nals.push(data.subarray(start, offset))
  }
  return nals
}

export function joinNals(nals: Buffer[], lengthBytes = LENGTH_BYTES) {
  return Buffer.concat(
    nals.flatMap((nal) => {
      const length = Buffer.alloc(lengthBytes)
      length.writeUIntBE(nal.length, 0, lengthBytes)
      return [length, nal]
    })
  )
}

export function toAnnexB(nals: Buffer[]) {
  return Buffer.concat(nals.flatMap((nal) => [START_CODE, nal]))
}

/** Some cameras put several units, with start codes between them, where one belongs. */
export function splitAtStartCodes(data: Buffer) {
  const nals: Buffer[] = []
  for (let start = 0; start < data.length;) {
    const found = data.indexOf(START_CODE, start)
    const next = found < 0 ? data.length : found
    let end = next
    while (end > start && data[end - 1] === 0) end--
    if (end > start) nals.push(data.subarray(start, end))
    start = next + START_CODE.length
  }
  return nals
}

/** Reads the bits of a NAL unit's payload. Throws a RangeError past its end. */
export class NalBits {
  private bytes: Buffer
  private position = 0

  constructor(payload: Buffer) {
    this.bytes = Buffer.from(payload.toString('latin1').replaceAll('\0\0\x03', '\0\0'), 'latin1')
  }

  read(count: number) {
    let value = 0
    for (const end = this.position + count; this.position < end; this.position++) {
      const byte = this.bytes.readUInt8(this.position >> 3)
      value = value * 2 + ((byte >> (7 - (this.position & 7))) & 1)
    }
    return value
  }

  flag() {
    return this.read(1) === 1
  }

  /** An unsigned Exp-Golomb number. */
  unsigned() {
    let zeros = 0
    while (!this.flag()) zeros++
    return 2 ** zeros - 1 + this.read(zeros)
  }

  signed() {
    const code = this.unsigned()
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2
  }

  skipNumbers(count: number) {
    for (let index = 0; index < count; index++) this.unsigned()
  }
}
