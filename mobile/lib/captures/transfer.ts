import { captureRefusalSchema, type CaptureStatus } from '@homecam/protocol'
import type { LocalMedia, StopReason } from '@/lib/gallery/media'
import { CameraTalk, type TalkEvents } from './camera-talk'
import { ClipSink } from './clip-sink'
import { Download } from './download'
import type { Environment } from './environment'
import { fileNamesOf, removeItem, removeSideFiles, showStage } from './items'
import { mediaIdOf, type Job } from './job'
import { Pull } from './pull'
import type { Outcome } from './sink'
import { SnapshotSink } from './snapshot-sink'
import type { RecordingState, TransferState } from './store'
import type { CaptureNotice } from './types'

/** The camera's word that the cap is reached may take this long. */
const CAP_GRACE_MS = 2000
/** A longer pause between ticks means that the app slept, not that the camera was silent. */
const MAX_TICKS_COUNTED = 3
const MAX_RETRY_DOUBLINGS = 6

/** Sees one job through: asks for it on every connection, fetches it, then releases it. */
export class Transfer {
  closed = false
  cameraRemoved = false
  private talk: CameraTalk
  private pull: Pull
  private download?: Download
  private status?: CaptureStatus
  private silentMs = 0
  private retryAt = -Infinity
  private failures = 0
  private told = new Set<CaptureNotice>()
  /** Why the capture is missing or incomplete, to be told when it is finished. */
  private loss?: CaptureNotice

  constructor(
    private env: Environment,
    readonly job: Job,
    private changed: () => void
  ) {
    this.talk = new CameraTalk(env.fileLine(job.deviceId), job.id, {
      opened: () => {
        this.pull.restart()
        this.ask()
      },
      message: (message) => this.receive(message),
      chunk: (chunk) => {
        this.silentMs = 0
        if (this.download) this.pull.accept(this.download, chunk)
      },
    })
    this.pull = new Pull(env, job.id, this.talk)
    this.ask()
  }

  get recording(): RecordingState | undefined {
    const { job, status } = this
    if (job.stage !== 'recording') return undefined
    const leadMs = status?.startAt == null ? null : job.at - status.startAt
    const startedAt = job.tappedAt - (leadMs ?? 0)
    const { channel, accepted: confirmed } = job
    const bytes = status?.bytes ?? 0
    return { mediaId: mediaIdOf(job), channel, confirmed, startedAt, leadMs, bytes }
  }

  get state(): TransferState {
    const taken = this.download?.place?.taken ?? 0
    const { status } = this
    const progress = status?.end && status.bytes > 0 ? Math.min(taken / status.bytes, 1) : null
    return { progress, waitingFor: this.waitingFor(), wifiOnly: this.job.wifiOnly }
  }

  /** Ends the recording at this moment, however late the camera hears of it. */
  stop(reason?: StopReason) {
    const { job, env } = this
    if (job.stage !== 'recording') return
    this.leaveRecording(job.at + Math.max(env.now() - job.tappedAt, 0), reason)
    this.ask()
  }

  setWifiOnly(wifiOnly: boolean) {
    this.env.jobs.note(this.job, { wifiOnly })
    this.ask()
  }

  async discard() {
    await this.letGo()
    await removeItem(this.env, mediaIdOf(this.job))
  }

  tick(elapsedMs: number, freeBytes: number) {
    const { job, env, download } = this
    const { limits } = env
    const wasSilent = this.silentMs >= limits.abandonedAfterMs
    const counted = Math.min(elapsedMs, MAX_TICKS_COUNTED * limits.tickMs)
    this.silentMs = this.needsCamera() ? this.silentMs + counted : 0
    const silent = this.silentMs >= limits.abandonedAfterMs

    const recordedMs = env.now() - (this.recording?.startedAt ?? Infinity)
    if (recordedMs > limits.capMs + CAP_GRACE_MS) this.stop('cap')
    if (freeBytes < limits.minFreeBytes) this.stop('low_storage')
    if (this.cameraRemoved) this.stop()
    if (silent) this.stop('abandoned')
    if (silent && !job.accepted && job.stage !== 'releasing') this.tell('unconfirmed')
    if (silent && !wasSilent) download?.showPartial()
    const expired = silent && env.now() - job.tappedAt > limits.capMs + limits.lifetimeMs
    if (expired || this.cameraRemoved) {
      if (job.stage === 'releasing') return this.forget()
      this.giveUp(expired ? 'gone' : 'removed')
    }
    if (freeBytes < limits.reservedBytes && job.kind === 'recording') {
      this.retryAt = env.now() + limits.retryMs
      download?.fail()
    }
    if (download) this.pull.restartIfStalled(download, this.status?.bytes ?? 0)
    this.ask()
  }

  /** The job stays stored, for the next run or the next sign-in. */
  async close() {
    this.closed = true
    this.pull.pause()
    this.talk.close()
    await this.download?.abort()
  }

  /** Sent at every tick too, which tells each side that the other is still there. */
  ask() {
    if (this.closed) return
    const { id, kind, channel, at, stopAt, accepted, stage } = this.job
    const inBackground = this.env.inBackground()
    if (stage === 'releasing') this.talk.send({ type: 'release', id })
    else this.talk.send({ type: 'capture', id, kind, channel, at, stopAt, accepted, inBackground })
    this.advance()
    this.changed()
  }

  private advance() {
    const { env, job, status } = this
    if (this.closed) return
    this.talk.keepConnected(this.needsCamera())
    if (job.stage === 'releasing') return
    if (env.now() >= this.retryAt) this.download ??= this.startDownload()
    const { download } = this
    if (!download || this.waitsForWifi()) this.pull.pause()
    else this.pull.advance(download)
    if (status?.end && download?.place && download.place.received >= status.bytes) {
      download.finish(status.end !== 'interrupted')
    }
  }

  private startDownload() {
    const { env, job } = this
    const sink = job.kind === 'snapshot' ? new SnapshotSink(env, job) : new ClipSink(env, job)
    this.pull.restart()
    return new Download(sink, {
      advanced: () => this.advance(),
      finished: (outcome) => this.finish(outcome),
      failed: () => {
        this.download = undefined
        // Each try fetches a window anew, which must not run through a data plan.
        const wait = env.limits.retryMs * 2 ** Math.min(this.failures++, MAX_RETRY_DOUBLINGS)
        this.retryAt = env.now() + wait
        this.tell('write_failed')
        this.stop('write_failed')
        this.ask()
      },
    })
  }

  private receive(message: Parameters<TalkEvents['message']>[0]) {
    const { job } = this
    this.silentMs = 0
    if (job.stage === 'releasing') return message.type === 'released' ? this.forget() : undefined
    if (message.type === 'refused') return this.giveUp(message.reason)
    if (message.type !== 'status') return
    this.status = message
    if (!job.accepted) this.note({ accepted: true })
    if (message.end && message.end !== 'done') {
      this.loss = message.end
      if (job.stage === 'recording') this.leaveRecording(null, message.end)
    }
    this.advance()
    this.changed()
  }

  private leaveRecording(stopAt: number | null, stoppedBy: StopReason | undefined) {
    if (stoppedBy && stoppedBy !== 'app_closed' && this.job.accepted) this.tell(stoppedBy)
    this.note({ stage: 'fetching', stopAt }, { stoppedBy })
  }

  private note(changes: Partial<Job>, itemChanges: Pick<LocalMedia, 'stoppedBy'> = {}) {
    const { job, env } = this
    env.jobs.note(job, changes)
    try {
      showStage(env, job, itemChanges)
    } catch {
      this.tell('write_failed')
    }
  }

  private giveUp(reason: CaptureNotice) {
    this.loss = reason
    this.download?.finish(false)
  }

  private finish(outcome: Outcome) {
    if (outcome === 'empty') return void this.fail().catch(() => this.tell('write_failed'))
    const reachedStop = outcome === 'complete' && this.download?.satisfied
    if (outcome !== 'complete') this.tell(this.loss ?? 'interrupted')
    else if (this.loss && !reachedStop && this.job.kind === 'recording') this.tell(this.loss)
    void this.letGo()
  }

  /** Whoever tapped a while ago may not see the notice, so then the item stays, to say it too. */
  private async fail() {
    const { env, job } = this
    this.tell(captureRefusalSchema.safeParse(this.loss).data ?? 'failed')
    if (job.part > 1 || env.now() - job.tappedAt < env.limits.promptAnswerMs) return this.discard()
    const { media } = fileNamesOf(env, job)
    const closed = this.letGo()
    env.library.updateMedia(job.id, { state: 'failed', stoppedBy: undefined })
    await closed
    await removeSideFiles(env, job.id)
    await env.files.remove(media)
  }

  private async letGo() {
    const { download } = this
    this.download = undefined
    this.env.jobs.note(this.job, { stage: 'releasing' })
    this.ask()
    await download?.abort()
  }

  private forget() {
    this.env.jobs.remove(this.job.id)
    void this.close()
    this.changed()
  }

  private tell(notice: CaptureNotice) {
    if (this.told.has(notice)) return
    this.told.add(notice)
    this.env.notify(notice, this.job.deviceName)
  }

  private waitsForWifi() {
    return this.job.wifiOnly && this.env.onMobileData()
  }

  /** A transfer left for Wi-Fi needs no connection, once the camera knows where it ends. */
  private needsCamera() {
    return this.job.stage === 'releasing' || !this.waitsForWifi() || !this.status?.end
  }

  private waitingFor() {
    if (this.waitsForWifi()) return 'wifi'
    if (!this.download) return 'storage'
    return this.talk.isOpen ? null : 'camera'
  }
}
