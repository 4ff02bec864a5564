import type { FileHandle } from 'node:fs/promises'
import { encodeRecord, type NewRecord } from '@homecam/protocol'
import { isPicture } from './piece'
import type { Segment } from './segment'

/** Appends to one segment's file. The segment tells only of what has reached the file. */
export class SegmentWriter {
  private batch: NewRecord[] = []

  constructor(
    readonly segment: Segment,
    private file: FileHandle,
    /** From the camera's clock to the true time. */
    public offsetMs: number
  ) {}

  add(record: NewRecord) {
    this.batch.push(record)
  }

  /** Resolves to the number of bytes written. */
  async flush() {
    const records = this.batch.splice(0)
    if (records.length === 0) return 0
    const bytes = Buffer.concat(records.map(encodeRecord))
    await this.file.appendFile(bytes)
    const { segment } = this
    segment.bytes += bytes.length
    for (const record of records) {
      const at = Math.round(record.at + this.offsetMs)
      if (record.kind === 'keyframe') segment.lastKeyAt = at
      if (record.kind === 'end') segment.end = Math.max(at, segment.start)
      else if (isPicture(record)) segment.end = Math.max(at + 1, segment.end)
    }
    return bytes.length
  }

  close() {
    this.segment.lastKeyAt = undefined
    return this.file.datasync().finally(() => this.file.close())
  }
}
