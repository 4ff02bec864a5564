import { Emitter, type CaptureKind, type Device } from '@homecam/protocol'
import type { Moment } from '../live/types'
import type { Environment } from './environment'
import { addItem, removeItem } from './items'
import { mediaIdOf, type Job } from './job'
import { Transfer } from './transfer'
import type { CapturesState } from './store'

type CaptureDevice = Pick<Device, 'id' | 'name' | 'channels'>

/** The signed-in account's captures that are under way. They belong to no screen. */
export class Captures {
  readonly changes = new Emitter<CapturesState>()
  private ownerId: string | null = null
  private transfers = new Map<string, Transfer>()
  /** Stored jobs that the last run of the app, or another tab, may still be working on. */
  private leased = new Set<string>()
  private runner: string
  private timer?: ReturnType<typeof setTimeout>
  private tickedAt = 0

  constructor(private env: Environment) {
    this.runner = env.newId()
  }

  /** Puts the last account's transfers aside, and takes up this one's. */
  async setOwner(ownerId: string | null) {
    if (ownerId === this.ownerId) return
    const { jobs } = this.env
    const closing = this.running().map((transfer) => {
      transfer.stop()
      jobs.note(transfer.job, { touchedAt: 0 })
      return transfer.close()
    })
    this.ownerId = ownerId
    this.leased = new Set(this.ownJobs().map(({ id }) => id))
    this.adoptUnattended()
    this.publish()
    await Promise.all(closing)
  }

  takeSnapshot(device: CaptureDevice, moment: Moment) {
    this.begin('snapshot', device, moment)
  }

  startRecording(device: CaptureDevice, moment: Moment) {
    if (!this.recordingOf(device.id)) this.begin('recording', device, moment)
  }

  stopRecording(deviceId: string) {
    this.recordingOf(deviceId)?.stop()
  }

  /** The cameras hear of it at once, since an app in the background may get no further tick. */
  foregroundChanged() {
    for (const transfer of this.running()) transfer.ask()
  }

  setWifiOnly(mediaId: string, wifiOnly: boolean) {
    this.transferOf(mediaId)?.setWifiOnly(wifiOnly)
  }

  /** Deletes an item, and whatever the camera still holds of it. */
  async discard(mediaId: string) {
    const transfer = this.transferOf(mediaId)
    await (transfer ? transfer.discard() : removeItem(this.env, mediaId))
  }

  /** For a removed device. What has reached the phone is kept. */
  endForDevice(deviceId: string) {
    for (const transfer of this.running()) {
      if (transfer.job.deviceId === deviceId) transfer.cameraRemoved = true
    }
  }

  countOnCamera(deviceId?: string) {
    return this.ownJobs().filter((job) => {
      if (!job.accepted || job.stage === 'releasing') return false
      if (deviceId && job.deviceId !== deviceId) return false
      const item = this.env.library.findMedia(mediaIdOf(job))
      return item !== undefined && item.state !== 'complete'
    }).length
  }

  private begin(kind: CaptureKind, device: CaptureDevice, { channel, at }: Moment) {
    const { env, ownerId, runner } = this
    if (ownerId === null) return
    const job: Job = {
      id: env.newId(),
      kind,
      channel,
      at,
      stopAt: null,
      accepted: false,
      ownerId,
      deviceId: device.id,
      deviceName: device.name,
      namesChannel: device.channels.length > 1,
      tappedAt: env.now(),
      stage: kind === 'recording' ? 'recording' : 'fetching',
      wifiOnly: false,
      part: 1,
      partOffset: 0,
      closing: null,
      runner,
      touchedAt: env.now(),
    }
    try {
      env.jobs.save(job)
      addItem(env, job, job.tappedAt)
    } catch {
      env.jobs.remove(job.id)
      return env.notify('not_started', device.name)
    }
    this.run(job)
  }

  private run(job: Job) {
    const transfer = new Transfer(this.env, job, () => this.publish())
    this.transfers.set(job.id, transfer)
    this.publish()
    return transfer
  }

  /** A recording that outlived its app ends now, unless the camera has ended it already. */
  private adoptUnattended() {
    const { jobs, library, limits, now } = this.env
    for (const id of this.leased) {
      const job = jobs.find(id)
      if (job && Math.abs(now() - job.touchedAt) < limits.leaseMs) continue
      this.leased.delete(id)
      if (!job) continue
      const deleted = !library.findMedia(mediaIdOf(job))
      const stage = deleted ? 'releasing' : job.stage
      jobs.note(job, { runner: this.runner, touchedAt: now(), stage })
      this.run(job).stop('app_closed')
    }
  }

  private async tick() {
    const { files, now } = this.env
    const freeBytes = await files.freeBytes().catch(() => Infinity)
    const elapsedMs = Math.max(now() - this.tickedAt, 0)
    this.tickedAt = now()
    try {
      for (const transfer of this.running()) this.attend(transfer, elapsedMs, freeBytes)
      this.adoptUnattended()
    } finally {
      this.timer = undefined
      this.publish()
    }
  }

  private attend(transfer: Transfer, elapsedMs: number, freeBytes: number) {
    const { jobs, library, now } = this.env
    const { job } = transfer
    if (jobs.find(job.id)?.runner !== this.runner) return void transfer.close()
    jobs.note(job, { touchedAt: now() })
    const deleted = job.stage !== 'releasing' && !library.findMedia(mediaIdOf(job))
    if (deleted) transfer.discard().catch(() => this.env.notify('write_failed', job.deviceName))
    else transfer.tick(elapsedMs, freeBytes)
  }

  private publish() {
    const state: CapturesState = { recordings: {}, transfers: {} }
    for (const [id, transfer] of this.transfers) {
      const { job, recording } = transfer
      if (transfer.closed) this.transfers.delete(id)
      if (transfer.closed || job.stage === 'releasing') continue
      state.transfers[mediaIdOf(job)] = transfer.state
      if (recording) state.recordings[job.deviceId] = recording
    }
    if (this.timer === undefined && this.transfers.size + this.leased.size > 0) {
      this.tickedAt = this.env.now()
      this.timer = setTimeout(() => void this.tick(), this.env.limits.tickMs)
    }
    this.changes.emit(state)
  }

  private ownJobs() {
    return this.env.jobs.all().filter((job) => job.ownerId === this.ownerId)
  }

  private running() {
    return [...this.transfers.values()].filter((transfer) => !transfer.closed)
  }

  private recordingOf(deviceId: string) {
    return this.running().find(({ job }) => job.deviceId === deviceId && job.stage === 'recording')
  }

  private transferOf(mediaId: string) {
    return this.running().find(({ job }) => mediaIdOf(job) === mediaId)
  }
}
