import { DamagedClip, MAX_UPLOAD_BYTES, openClip, ReelReader } from '@homecam/protocol'
import { unseal } from '../base/crypto'
import { Refusal } from '../base/errors'
import { MAX_CLIP_MS } from '../limits'

/** Learns an upload's size and times as it passes, and refuses one that would not play. */
export class Inspection {
  bytes = 0
  /** On the device's clock. */
  start = NaN
  end = -Infinity
  private maxBytes: number
  private reader = new ReelReader(0)
  private hasPicture = false

  constructor(
    private key: Buffer,
    quotaBytes: number
  ) {
    this.maxBytes = Math.min(MAX_UPLOAD_BYTES, quotaBytes)
  }

  checkSize(bytes: number) {
    if (bytes <= this.maxBytes) return
    throw new Refusal(413, 'too_large', `The clip is larger than ${this.maxBytes} bytes`)
  }

  /** Yields each sealed chunk once it has proved authentic. */
  async *pass(body: AsyncIterable<Uint8Array>) {
    let sealed: Uint8Array = new Uint8Array()
    const chunks = openClip(body, (nonce, chunk) => {
      sealed = chunk
      return unseal(this.key, Buffer.concat([nonce, chunk]))
    })
    try {
      for await (const plain of chunks) {
        this.bytes += sealed.length
        this.checkSize(this.bytes)
        this.read(plain)
        yield sealed
      }
    } catch (error) {
      throw error instanceof DamagedClip ? malformed(error.message) : error
    }
    if (!this.hasPicture) throw malformed('The clip holds no video')
    if (this.end - this.start > MAX_CLIP_MS) {
      throw malformed(`The clip is longer than ${MAX_CLIP_MS / 1000} seconds`)
    }
  }

  /** A power cut can leave a torn tail. What comes before it counts. */
  private read(plain: Uint8Array) {
    if (this.reader.damaged) return
    this.reader.push(plain)
    for (let record = this.reader.next(); record; record = this.reader.next()) {
      if (Number.isNaN(this.start)) {
        if (record.kind !== 'clip') throw malformed('The clip does not start with its format')
        this.start = record.at
      }
      this.hasPicture ||= record.kind === 'keyframe'
      if (['keyframe', 'frame', 'end'].includes(record.kind)) {
        this.end = Math.max(this.end, this.start, record.at)
      }
    }
  }
}

function malformed(message: string) {
  return new Refusal(400, 'invalid_input', message)
}
