import { rotatedSize, type ReelRecord } from '@homecam/protocol'
import { ClipWriter, copyBytes, writeTrim, type Clip, type WrittenClip } from '@/lib/gallery/mp4'
import { withFile } from '@/lib/platform/files/with-file'
import { mediaIdOf, phoneTimeOf, stopAtOf, type Capture, type Ending } from './capture'
import type { Sink, SinkOwner } from './download'
import type { Environment } from './environment'
import { fileNamesOf, removeSideFiles, savePoster, startFileAnew } from './items'
import type { Outcome } from './transitions'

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
    private owner: SinkOwner
  ) {}

  async open() {
    const { env, owner } = this
    const { file } = owner.capture
    if (file.step === 'tightening' || file.step === 'whole') {
      await this.putAway(file)
      if (!file.next) {
        this.outcome = file.state
        this.satisfied = true
        return owner.capture.part.offset
      }
    }
    this.writer = await ClipWriter.open(env.files, fileNamesOf(env, owner.capture))
    this.indexedSec = 0
    return this.writer.mark ?? owner.capture.part.offset
  }

  async take(record: ReelRecord, start: number, end: number) {
    const { kind, decodeAt } = record
    if (kind === 'poster') await savePoster(this.env, this.owner.capture, record)
    else if (decodeAt >= (stopAtOf(this.owner.capture) ?? Infinity)) this.reachedStop = true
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
      const id = mediaIdOf(this.owner.capture)
      const playable = this.writer && this.env.library.findMedia(id)?.durationSec
      if (playable) this.owner.commit({ type: 'file', file: { step: 'partial' } })
    }
  }

  async finish(whole: boolean) {
    const complete = this.reachedStop || (whole && this.writer?.endAt !== undefined)
    this.outcome ??= await this.closeClip({
      state: complete ? 'complete' : 'cut_short',
      next: null,
    })
    return this.outcome
  }

  async close() {
    const { writer } = this
    this.writer = undefined
    await writer?.close()
  }

  /** The clip plays from here on, though after a very short recording its poster is yet to come. */
  private async passStop({ kind }: ReelRecord) {
    const { env, owner } = this
    if (this.writer) this.writer.endAt = stopAtOf(owner.capture)!
    await this.finish(true)
    this.satisfied =
      kind === 'clip' || env.library.findMedia(mediaIdOf(owner.capture))?.hasPoster === true
  }

  private async startClip(record: ReelRecord, offset: number) {
    const capturedAt = phoneTimeOf(this.owner.capture, record.at)
    if (this.writer!.started) {
      await this.closeClip({ state: 'complete', next: { offset, capturedAt } })
    } else {
      await this.close()
      await startFileAnew(this.env, this.owner.capture, capturedAt)
    }
    await this.open()
    this.writer!.start(record, capturedAt)
  }

  private async closeClip(ending: Ending): Promise<Outcome> {
    const clip = await this.writer!.finish()
    this.publish(clip)
    await this.close()
    if (!clip) return 'empty'
    const tightened = await writeTightCopy(this.env, this.owner.capture, clip)
    const { capturedAt } = clip
    await this.putAway(
      tightened ? { step: 'tightening', capturedAt, ...ending } : { step: 'whole', ...ending }
    )
    return ending.state
  }

  /** Each step is stored before the one that destroys its source, so it can run again after a kill. */
  private async putAway(file: Extract<Capture['file'], Ending>) {
    const { env, owner } = this
    const { capture } = owner
    const { state, next } = file
    if (file.step === 'tightening') {
      owner.commit({ type: 'file', file })
      await replaceWithTightCopy(env, capture, file.capturedAt)
    }
    const bytes = await withFile(env.files, fileNamesOf(env, capture).media, (clip) => clip.size())
    env.library.updateMedia(mediaIdOf(capture), { bytes })
    owner.commit({ type: 'file', file: { step: 'whole', state, next } })
    await removeSideFiles(env, mediaIdOf(capture))
    if (next) owner.commit({ type: 'next_part' })
  }

  private publish(clip: WrittenClip | undefined) {
    const { writer } = this
    const { capture } = this.owner
    if (!writer || !clip) return
    const { durationSec, rotation, gaps, capturedAt } = clip
    const lateSec = (capturedAt - capture.tap.tappedAt) / 1000
    this.indexedSec = writer.storedSec
    this.env.library.updateMedia(mediaIdOf(capture), {
      durationSec,
      ...rotatedSize(clip, rotation),
      bytes: writer.size,
      gaps: gaps.length > 0 ? gaps : undefined,
      missingStartSec: capture.part.number === 1 && lateSec > AT_TAP_SEC ? lateSec : undefined,
    })
  }
}

/** Only a nicety: with no room for the copy, the clip stays as it is. */
async function writeTightCopy(env: Environment, capture: Capture, clip: Clip) {
  const { files, limits } = env
  const { media, tight } = fileNamesOf(env, capture)
  try {
    await files.remove(tight)
    return await withFile(files, media, async (source) => {
      const size = await source.size()
      const spare = (await files.freeBytes()) - limits.reservedBytes
      if (size > Math.min(limits.tightenBelowBytes, spare)) return false
      const everything = { startSec: 0, endSec: clip.durationSec }
      await withFile(files, tight, (target) => writeTrim(clip, source, target, everything))
      return true
    })
  } catch {
    await files.remove(tight)
    return false
  }
}

async function replaceWithTightCopy(env: Environment, capture: Capture, capturedAt?: number) {
  const media = await startFileAnew(env, capture, capturedAt)
  await withFile(env.files, fileNamesOf(env, capture).tight, async (source) => {
    const whole = [{ offset: 0, size: await source.size() }]
    await withFile(env.files, media, (target) => copyBytes(source, whole, target, 0))
  })
}
