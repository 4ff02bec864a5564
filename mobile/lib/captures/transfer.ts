import type { CaptureStatus } from '@homecam/protocol'
import type { StopReason } from '../gallery/media'
import { CameraTalk, type TalkEvents } from './camera-talk'
import { ClipSink } from './clip-sink'
import { Download } from './download'
import type { Environment } from './environment'
import { removeItem } from './items'
import { mediaIdOf, type Job } from './job'
import { Pull } from './pull'
import type { Outcome } from './sink'
import { SnapshotSink } from './snapshot-sink'
import type { CaptureNotice, RecordingState, TransferState } from './types'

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
    const leadMs = status?.startAt == null ? null : Math.max(job.at - status.startAt, 0)
    const startedAt = job.tappedAt - (leadMs ?? 0)
    return { mediaId: mediaIdOf(job), startedAt, leadMs, bytes: status?.bytes ?? 0 }
  }

  get state(): TransferState {
    const taken = this.download?.place?.taken ?? 0
    const progress = this.status?.bytes ? Math.min(taken / this.status.bytes, 1) : null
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
    const { download } = this
    this.download = undefined
    this.release()
    await download?.abort()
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
  private ask() {
    if (this.closed) return
    const { id, kind, channel, at, stopAt, accepted, stage } = this.job
    if (stage === 'releasing') this.talk.send({ type: 'release', id })
    else this.talk.send({ type: 'capture', id, kind, channel, at, stopAt, accepted })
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
    if (!job.accepted) this.env.jobs.note(job, { accepted: true })
    if (message.end && message.end !== 'done') {
      this.loss = message.end
      if (job.stage === 'recording') this.leaveRecording(null, message.end)
    }
    this.advance()
    this.changed()
  }

  private leaveRecording(stopAt: number | null, stoppedBy: StopReason | undefined) {
    const { job, env } = this
    env.jobs.note(job, { stage: 'fetching', stopAt })
    if (stoppedBy && stoppedBy !== 'app_closed') this.tell(stoppedBy)
    try {
      const id = mediaIdOf(job)
      const shownAsRecording = env.library.findMedia(id)?.state === 'recording'
      env.library.updateMedia(id, { stoppedBy, ...(shownAsRecording && { state: 'on_camera' }) })
    } catch {
      this.tell('write_failed')
    }
  }

  private giveUp(reason: CaptureNotice) {
    this.loss = reason
    this.download?.finish(false)
  }

  private finish(outcome: Outcome) {
    const reachedStop = outcome === 'complete' && this.download?.satisfied
    if (outcome !== 'complete') this.tell(this.loss ?? 'interrupted')
    else if (this.loss && !reachedStop && this.job.kind === 'recording') this.tell(this.loss)
    if (outcome === 'empty') return void this.discard().catch(() => this.tell('write_failed'))
    this.download = undefined
    this.release()
  }

  private release() {
    this.env.jobs.note(this.job, { stage: 'releasing' })
    this.ask()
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
