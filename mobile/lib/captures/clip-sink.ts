import { rotatedSize, type ReelRecord } from '@homecam/protocol'
import { ClipWriter, type WrittenClip } from '@/lib/gallery/mp4'
import { finishClosing, startClosing } from './closing'
import type { Environment } from './environment'
import { fileNamesOf, savePoster, startFileAnew } from './items'
import { mediaIdOf, phoneTimeOf, type Job } from './job'
import type { Outcome, Sink } from './sink'

/** The index is rewritten as the clip grows by this share, which keeps the total work linear. */
const INDEX_GROWTH = 0.05
/** A first frame this soon after the tap still shows the tapped moment. */
const AT_TAP_SEC = 0.5

export class ClipSink implements Sink {
  satisfied = false
  private writer?: ClipWriter
  private reachedStop = false
  private indexedSec = 0
  private outcome?: Outcome

  constructor(
    private env: Environment,
    private job: Job
  ) {}

  async open() {
    const { env, job } = this
    const { closing } = job
    if (closing) await finishClosing(env, job)
    if (closing && !closing.next) {
      this.outcome = closing.state
      this.satisfied = true
      return job.partOffset
    }
    this.writer = await ClipWriter.open(env.files, fileNamesOf(env, job))
    this.indexedSec = 0
    return this.writer.mark ?? job.partOffset
  }

  async take(record: ReelRecord, start: number, end: number) {
    const { kind, decodeAt } = record
    if (kind === 'poster') await savePoster(this.env, this.job, record)
    else if (decodeAt >= (this.job.stopAt ?? Infinity)) this.reachedStop = true
    if (this.reachedStop) return this.passStop(record)
    if (kind === 'clip') return this.startClip(record, start)
    const writer = this.writer!
    writer.add(record, end)
    if (!writer.wantsFlush) return
    await writer.flush()
    if (writer.storedSec > this.indexedSec * (1 + INDEX_GROWTH)) {
      this.publish(await writer.writeIndex())
    }
  }

  async showPartial() {
    try {
      await this.writer?.flush()
      this.publish(await this.writer?.writeIndex())
    } finally {
      const id = mediaIdOf(this.job)
      const playable = this.writer && this.env.library.findMedia(id)?.durationSec
      if (playable) this.env.library.updateMedia(id, { state: 'cut_short' })
    }
  }

  async finish(whole: boolean) {
    const complete = this.reachedStop || (whole && this.writer?.endAt !== undefined)
    this.outcome ??= await this.closeClip(complete ? 'complete' : 'cut_short', null)
    return this.outcome
  }

  async close() {
    const { writer } = this
    this.writer = undefined
    await writer?.close()
  }

  /** The clip plays from here on, though after a very short recording its poster is yet to come. */
  private async passStop({ kind }: ReelRecord) {
    const { env, job } = this
    if (this.writer) this.writer.endAt = job.stopAt!
    await this.finish(true)
    this.satisfied = kind === 'clip' || env.library.findMedia(mediaIdOf(job))?.hasPoster === true
  }

  private async startClip(record: ReelRecord, offset: number) {
    const capturedAt = phoneTimeOf(this.job, record.at)
    if (this.writer!.started) {
      await this.closeClip('complete', { offset, capturedAt })
    } else {
      await this.close()
      await startFileAnew(this.env, this.job, capturedAt)
    }
    await this.open()
    this.writer!.start(record, capturedAt)
  }

  private async closeClip(
    state: 'complete' | 'cut_short',
    next: NonNullable<Job['closing']>['next']
  ): Promise<Outcome> {
    const clip = await this.writer!.finish()
    this.publish(clip)
    await this.close()
    if (!clip) return 'empty'
    await startClosing(this.env, this.job, clip, { state, next })
    await finishClosing(this.env, this.job)
    return state
  }

  private publish(clip: WrittenClip | undefined) {
    const { job, writer } = this
    if (!writer || !clip) return
    const { durationSec, rotation, gaps, capturedAt } = clip
    const lateSec = (capturedAt - job.tappedAt) / 1000
    this.indexedSec = writer.storedSec
    this.env.library.updateMedia(mediaIdOf(job), {
      durationSec,
      ...rotatedSize(clip, rotation),
      bytes: writer.size,
      gaps: gaps.length > 0 ? gaps : undefined,
      missingStartSec: job.part === 1 && lateSec > AT_TAP_SEC ? lateSec : undefined,
    })
  }
}
