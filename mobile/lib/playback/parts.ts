import { AAC_FRAME_SAMPLES, type ReelRecord, type Rotation } from '@homecam/protocol'
import { carriesFormat, ClipWriter, type WrittenClip } from '@/lib/gallery/mp4'
import { files, type OpenFile } from '@/lib/platform/files'
import { FootageError, type Span } from './footage'
import { newTemporaryId } from './temporary'

/** Pieces with no more than this between them are joined. */
const JOIN_MS = 1000
/** Nothing here has to survive a kill, and few large writes make a seek quicker. */
const WRITE_BYTES = 4 * 1024 * 1024

/** A temporary MP4 file. */
export interface Part extends Span {
  id: string
  fileName: string
  clip: WrittenClip
}

interface Head {
  clip: ReelRecord
  rotation: Rotation
}

/** Writes records into as few files as can hold them: a gap or a new size starts another. */
export async function writeParts(records: AsyncIterable<ReelRecord>) {
  const writers: PartWriter[] = []
  let head: Head | undefined
  let held: ReelRecord[] = []
  try {
    for await (const record of records) {
      if (record.kind === 'clip') head = { clip: record, rotation: 0 }
      else if (record.kind === 'rotation' && head) head.rotation = record.shape[0] as Rotation
      else held.push(record)
      if (head && record.kind !== 'keyframe') continue
      if (head && !writers[writers.length - 1]?.continueWith(head, record)) {
        writers.push(new PartWriter(head))
      }
      for (const next of held) await writers[writers.length - 1]!.take(next)
      head = undefined
      held = []
    }
    if (writers.length === 0) throw new FootageError('damaged')
    const parts: Part[] = []
    for (const writer of writers) parts.push(await writer.finish())
    return parts
  } catch (error) {
    for (const writer of writers) await writer.abandon()
    throw error
  }
}

export async function removeParts(parts: Part[]) {
  for (const { fileName } of parts) await files.remove(fileName)
}

class PartWriter {
  private id = newTemporaryId()
  private fileName = `${this.id}.mp4`
  private logName = `${this.id}.log`
  private openFiles: OpenFile[] = []
  private writer?: ClipWriter
  private lastDecodeAt = -Infinity
  private endAt?: number
  private joined = false
  private heldBytes = 0
  private sound?: { record: ReelRecord; nextAt: number; fits: boolean }

  constructor(private head: Head) {}

  continueWith(head: Head, keyframe: ReelRecord) {
    const [clip, before] = [head.clip, this.head.clip]
    const gap = clip.at - this.lastDecodeAt
    const looksSame =
      head.rotation === this.head.rotation && clip.shape.join() === before.shape.join()
    const decodes = sameData(clip, before) || carriesFormat(keyframe.data)
    if (!looksSame || !decodes || gap <= 0 || gap > JOIN_MS) return false
    this.head = head
    this.joined = true
    this.endAt = undefined
    return true
  }

  async take(record: ReelRecord) {
    const { kind, at, decodeAt, data } = record
    const writer = (this.writer ??= await this.open())
    if (kind === 'end') this.endAt = at
    if (kind === 'sound') this.startSound(writer, record)
    if (kind === 'audio') this.addAudio(writer, record)
    if (kind === 'keyframe' || kind === 'frame') {
      writer.addVideo({ at, decodeAt, key: kind === 'keyframe', data }, 0)
      this.lastDecodeAt = decodeAt
    }
    this.heldBytes += data.length
    if (this.heldBytes < WRITE_BYTES) return
    this.heldBytes = 0
    await writer.flush()
  }

  async finish(): Promise<Part> {
    await this.writer!.flush()
    const clip = (await this.writer!.writeIndex({ at: this.endAt }))!
    await this.close()
    const { id, fileName } = this
    const start = clip.capturedAt
    return { id, fileName, clip, start, end: start + clip.durationSec * 1000 }
  }

  async abandon() {
    await this.close()
    await files.remove(this.fileName)
  }

  private async open() {
    for (const name of [this.fileName, this.logName]) this.openFiles.push(await files.open(name))
    const writer = await ClipWriter.open(this.openFiles[0]!, this.openFiles[1]!)
    const { at, shape, data } = this.head.clip
    writer.start({ at, capturedAt: at, width: shape[0], height: shape[1], avcC: data })
    writer.rotate(this.head.rotation)
    return writer
  }

  private startSound(writer: ClipWriter, record: ReelRecord) {
    if (this.sound) this.sound.fits = sameData(record, this.sound.record)
    if (this.sound || this.joined) return
    const { at, shape, data } = record
    writer.startSound({ at, sampleRate: shape[0], channels: shape[1], config: data })
    this.sound = { record, nextAt: at, fits: true }
  }

  /** Two pieces both hold the frame of sound that spans their seam. */
  private addAudio(writer: ClipWriter, { at, data }: ReelRecord) {
    if (!this.sound?.fits) return
    const frameMs = (AAC_FRAME_SAMPLES * 1000) / this.sound.record.shape[0]
    if (at < this.sound.nextAt - frameMs / 2) return
    writer.addAudio(data, 0)
    this.sound.nextAt += frameMs
  }

  private async close() {
    for (const file of this.openFiles.splice(0)) await file.close()
    await files.remove(this.logName)
  }
}

function sameData(a: ReelRecord, b: ReelRecord) {
  return a.data.join() === b.data.join()
}
