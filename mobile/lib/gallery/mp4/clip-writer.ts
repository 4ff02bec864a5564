import { AAC_FRAME_SAMPLES, joinBytes, type ReelRecord, type Rotation } from '@homecam/protocol'
import type { FileStore, OpenFile } from '@/lib/platform/files/types'
import { INDEX_SPACE, shownAt, TICKS_PER_MS, VIDEO_TIMESCALE, type Sample } from './clip'
import { writeHead } from './movie-box'
import { repair, type StoredClip } from './repair'
import { describeSound, describeVideo, formatIn } from './sample-entries'
import { SideLog, type Batch } from './side-log'

const BATCH_TICKS = VIDEO_TIMESCALE / 2
const BATCH_BYTES = 1024 * 1024
/** Past this many, a format is named only in its keyframes. */
const MAX_FORMATS = 64

/**
 * Turns a reel into a plain MP4 in place: samples go behind space that is kept for the index.
 * Samples reach the file before the side log names them, so the log can always rebuild the index.
 */
export class ClipWriter {
  /** The mark of the last sample that is safely stored. */
  mark?: number
  /** Where the stored samples end. */
  size = INDEX_SPACE
  /** On the reel's clock: where its `end` record puts the clip's end, unless the caller moves it. */
  endAt?: number
  private clip?: StoredClip
  private startAt?: number
  private lastShown = 0
  private lastTime = -Infinity
  private soundTime = 0
  /** Each avcC that is stored, as text, and which of them the last stored sample has. */
  private formats: string[] = []
  private entry = 0
  private pending = emptyPending()

  private constructor(
    private file: OpenFile,
    private log: SideLog
  ) {}

  /** Carries on from whatever the two files hold. */
  static async open(files: Pick<FileStore, 'open'>, names: { media: string; log: string }) {
    const file = await files.open(names.media)
    let log: SideLog | undefined
    try {
      log = new SideLog(await files.open(names.log))
      const writer = new ClipWriter(file, log)
      await writer.recover()
      return writer
    } catch (error) {
      await file.close()
      await log?.close()
      throw error
    }
  }

  get started() {
    return this.startAt !== undefined
  }

  get storedSec() {
    return this.lastShown / VIDEO_TIMESCALE
  }

  /** Enough is waiting to be worth a write. */
  get wantsFlush() {
    const { batch, bytes } = this.pending
    const firstTime = batch.video[0]?.[1] ?? Infinity
    return bytes >= BATCH_BYTES || this.lastTime - firstTime >= BATCH_TICKS
  }

  /** Takes the `clip` record that opens a reel. */
  start({ at, shape: [width, height], data }: ReelRecord, capturedAt = at) {
    this.startAt = at
    this.pending.batch.start = { at, capturedAt, width, height, avcC: Array.from(data) }
  }

  /** Takes any later record, and passes over those that are no part of an MP4. */
  add(record: ReelRecord, mark = 0) {
    const { kind, at, shape } = record
    if (kind === 'keyframe' || kind === 'frame') this.addVideo(record, mark)
    else if (kind === 'audio') this.addAudio(record, mark)
    else if (kind === 'sound') this.startSound(record)
    else if (kind === 'rotation') this.pending.batch.rotation = shape[0] as Rotation
    else if (kind === 'end') this.endAt = at
  }

  /** After a failure, only `writeIndex` and `close` may still be called. */
  async flush() {
    const { batch, video, audio } = this.pending
    if (video.length === 0 && (audio.length === 0 || !this.clip)) return
    this.pending = emptyPending()
    // Real zeros claim the space, so that the index still fits when the disk has filled up.
    if (!this.clip) await this.file.write(0, new Uint8Array(INDEX_SPACE))
    await this.file.write(this.size, joinBytes(video.concat(audio)))
    await this.log.append(batch)
    this.apply(batch)
  }

  /** Makes the stored samples playable. Gives nothing while there are none. */
  writeIndex() {
    return this.index({ final: false })
  }

  /** Stores what is waiting, and gives the clip its end. */
  async finish() {
    await this.flush()
    return this.index({ final: true })
  }

  async close() {
    await this.file.close()
    await this.log.close()
  }

  private async recover() {
    const fileSize = await this.file.size()
    await this.log.replay((batch) => {
      const isStored = this.size + bytesOf(batch) <= fileSize
      if (isStored) this.apply(batch)
      return isStored
    })
  }

  /** `at` is when the first frame of sound starts: at the clip's start or just before it. */
  private startSound({ at, shape: [sampleRate, channels], data }: ReelRecord) {
    const time = Math.min(Math.round(((at - this.startAt!) / 1000) * sampleRate), 0)
    this.pending.batch.sound = { time, sampleRate, channels, config: Array.from(data) }
  }

  private addVideo({ kind, at, decodeAt, data }: ReelRecord, mark: number) {
    const key = kind === 'keyframe'
    const time = Math.max(this.ticksAt(Math.min(decodeAt, at)), this.lastTime + 1)
    const shift = Math.max(this.ticksAt(at) - time, 0)
    this.lastTime = time
    const { batch } = this.pending
    const avcC = key && formatIn(data)
    if (avcC) (batch.formats ??= []).push([batch.video.length, Array.from(avcC)])
    batch.video.push([data.length, time, shift, key ? 1 : 0])
    this.hold(this.pending.video, data, mark)
  }

  /** Frames of sound follow each other with no gap. */
  private addAudio({ data }: ReelRecord, mark: number) {
    this.pending.batch.audio.push(data.length)
    this.hold(this.pending.audio, data, mark)
  }

  private async index({ final }: { final: boolean }) {
    if (!this.clip) return undefined
    const endTicks = final && this.endAt !== undefined ? this.ticksAt(this.endAt) : undefined
    const { clip, filler } = repair(this.clip, endTicks)
    const head = writeHead(clip, final ? await this.file.size() : undefined)
    if (head.length + filler.length > INDEX_SPACE) {
      throw new Error('The index has outgrown its space')
    }
    if (filler.length > 0) await this.file.write(INDEX_SPACE - filler.length, filler)
    await this.file.write(0, head)
    return clip
  }

  private ticksAt(at: number) {
    return Math.round((at - this.startAt!) * TICKS_PER_MS)
  }

  private hold(list: Uint8Array[], data: Uint8Array, mark: number) {
    list.push(data)
    this.pending.bytes += data.length
    this.pending.batch.mark = mark
  }

  private apply({ mark, start, rotation = 0, sound, formats, video, audio }: Batch) {
    if (start) {
      const { at, capturedAt, width, height, avcC } = start
      const track = { timescale: VIDEO_TIMESCALE, description: new Uint8Array(), samples: [] }
      this.clip = { capturedAt, width, height, rotation, video: track }
      this.startAt = at
      this.formats = []
      this.useFormat(formats?.[0]?.[0] === 0 ? formats[0][1] : avcC)
    }
    const clip = this.clip!
    if (sound) {
      const { time, sampleRate, channels, config } = sound
      const description = describeSound(sampleRate, channels, Uint8Array.from(config))
      clip.sound = { timescale: sampleRate, description, samples: [] }
      this.soundTime = time
    }
    const formatAt = new Map(formats)
    for (const [index, [size, time, shift, key]] of video.entries()) {
      const avcC = formatAt.get(index)
      if (avcC) this.useFormat(avcC)
      const sample: Sample = { offset: this.size, size, time, shift, key: key === 1 }
      if (this.entry > 0) sample.entry = this.entry
      clip.video.samples.push(sample)
      this.size += size
      this.lastShown = Math.max(this.lastShown, shownAt(sample))
      this.lastTime = Math.max(this.lastTime, time)
    }
    for (const size of audio) {
      clip.sound!.samples.push({
        offset: this.size,
        size,
        time: this.soundTime,
        shift: 0,
        key: true,
      })
      this.size += size
      this.soundTime += AAC_FRAME_SAMPLES
    }
    this.mark = mark
  }

  private useFormat(avcC: number[]) {
    const { width, height, video } = this.clip!
    const text = avcC.join()
    if (!this.formats.includes(text) && this.formats.length < MAX_FORMATS) {
      const description = describeVideo(width, height, Uint8Array.from(avcC))
      video.description = joinBytes([video.description, description])
      this.formats.push(text)
    }
    if (this.formats.includes(text)) this.entry = this.formats.indexOf(text)
  }
}

function emptyPending() {
  const batch: Batch = { mark: 0, video: [], audio: [] }
  return { batch, video: [] as Uint8Array[], audio: [] as Uint8Array[], bytes: 0 }
}

function bytesOf({ video, audio }: Batch) {
  return video.reduce((sum, [size]) => sum + size, 0) + audio.reduce((sum, size) => sum + size, 0)
}
