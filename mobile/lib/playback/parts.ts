import { AAC_FRAME_SAMPLES, type ReelRecord } from '@homecam/protocol'
import { newId } from '@/lib/base/new-id'
import { onAccountChange } from '@/lib/base/session'
import { carriesFormat, ClipWriter, type WrittenClip } from '@/lib/gallery/mp4'
import { files } from '@/lib/platform/files'
import { FootageError, type Span } from './footage'

/** Holds every file that is only there to be played. */
const FOLDER = 'playback/'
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
  rotation?: ReelRecord
}

/** Writes records into as few files as can hold them: a gap or a new size starts another. */
export async function writeParts(records: AsyncIterable<ReelRecord>) {
  const writers: PartWriter[] = []
  let head: Head | undefined
  let held: ReelRecord[] = []
  try {
    for await (const record of records) {
      if (record.kind === 'clip') head = { clip: record }
      else if (record.kind === 'rotation' && head) head.rotation = record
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

/** Clears away what a killed app left, and what an account leaves. Returns what stops it. */
export function sweepPlaybackFiles() {
  const sweep = () => void removeTemporaryFiles().catch(console.warn)
  sweep()
  return onAccountChange(sweep)
}

async function removeTemporaryFiles() {
  for (const name of await files.list()) {
    if (name.startsWith(FOLDER)) await files.remove(name)
  }
}

class PartWriter {
  private id = FOLDER + newId()
  private fileName = `${this.id}.mp4`
  private logName = `${this.id}.log`
  private writer?: ClipWriter
  private lastDecodeAt = -Infinity
  private joined = false
  private heldBytes = 0
  private sound?: { record: ReelRecord; nextAt: number; fits: boolean }

  constructor(private head: Head) {}

  continueWith(head: Head, keyframe: ReelRecord) {
    const [clip, before] = [head.clip, this.head.clip]
    const gap = clip.at - this.lastDecodeAt
    const looksSame = lookOf(head) === lookOf(this.head)
    const decodes = sameData(clip, before) || carriesFormat(keyframe.data)
    if (!looksSame || !decodes || gap <= 0 || gap > JOIN_MS) return false
    this.head = head
    this.joined = true
    this.writer!.endAt = undefined
    return true
  }

  async take(record: ReelRecord) {
    const { kind, decodeAt, data } = record
    const writer = (this.writer ??= await this.open())
    if (kind === 'keyframe' || kind === 'frame') this.lastDecodeAt = decodeAt
    if (this.admit(record)) writer.add(record)
    this.heldBytes += data.length
    if (this.heldBytes < WRITE_BYTES) return
    this.heldBytes = 0
    await writer.flush()
  }

  async finish(): Promise<Part> {
    const clip = (await this.writer!.finish())!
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
    const writer = await ClipWriter.open(files, { media: this.fileName, log: this.logName })
    writer.start(this.head.clip)
    if (this.head.rotation) writer.add(this.head.rotation)
    return writer
  }

  private admit(record: ReelRecord) {
    if (record.kind === 'sound') return this.admitSound(record)
    return record.kind !== 'audio' || this.admitAudio(record)
  }

  /** A file has the sound track of its first piece, or none. */
  private admitSound(record: ReelRecord) {
    if (this.sound) this.sound.fits = sameData(record, this.sound.record)
    if (this.sound || this.joined) return false
    this.sound = { record, nextAt: record.at, fits: true }
    return true
  }

  /** Two pieces both hold the frame of sound that spans their seam. */
  private admitAudio({ at }: ReelRecord) {
    if (!this.sound?.fits) return false
    const frameMs = (AAC_FRAME_SAMPLES * 1000) / this.sound.record.shape[0]
    if (at < this.sound.nextAt - frameMs / 2) return false
    this.sound.nextAt += frameMs
    return true
  }

  private async close() {
    const { writer } = this
    this.writer = undefined
    await writer?.close()
    await files.remove(this.logName)
  }
}

function lookOf({ clip, rotation }: Head) {
  return [...clip.shape, rotation?.shape[0] ?? 0].join()
}

function sameData(a: ReelRecord, b: ReelRecord) {
  return a.data.join() === b.data.join()
}
