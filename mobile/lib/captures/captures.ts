import { Emitter, type CaptureKind, type Device } from '@homecam/protocol'
import type { Moment } from '@/lib/live/types'
import {
  isReceiving,
  mediaIdOf,
  newCapture,
  partIdOf,
  recordingStateOf,
  transferStateOf,
  type Capture,
} from './capture'
import type { Environment } from './environment'
import { addItem, removeItem } from './items'
import { captureOf, type Job } from './job'
import type { CapturesState } from './store'
import { Transfer } from './transfer'

type CaptureDevice = Pick<Device, 'id' | 'name' | 'channels'>

/** The signed-in account's captures that are under way. They belong to no screen. */
export class Captures {
  readonly changes = new Emitter<CapturesState>()
  private readonly transfers = new Set<Transfer>()
  private ownerId: string | null = null
  private leaseTimer?: ReturnType<typeof setTimeout>

  constructor(private readonly env: Environment) {}

  /** Puts the last account's captures aside, and takes up this one's. */
  async setOwner(ownerId: string | null) {
    if (ownerId === this.ownerId) return
    const closing = [...this.transfers].map((transfer) => transfer.dispatch({ type: 'hand_over' }))
    this.ownerId = ownerId
    this.adoptWhenFree(this.ownJobs().map(({ id }) => id))
    await Promise.all(closing)
  }

  takeSnapshot(device: CaptureDevice, moment: Moment) {
    this.begin('snapshot', device, moment)
  }

  startRecording(device: CaptureDevice, moment: Moment) {
    if (!this.recordingOf(device.id)) this.begin('recording', device, moment)
  }

  stopRecording(deviceId: string) {
    this.recordingOf(deviceId)?.send({ type: 'stop' })
  }

  setWifiOnly(mediaId: string, wifiOnly: boolean) {
    this.transferOf(mediaId)?.send({ type: 'wifi_only', wifiOnly })
  }

  /** Deletes an item, and whatever the camera still holds of it. */
  async discard(mediaId: string) {
    const transfer = this.transferOf(mediaId)
    const runsHere = transfer && this.env.jobs.holdsLease(transfer.capture)
    await (runsHere ? transfer.dispatch({ type: 'discard' }) : removeItem(this.env, mediaId))
  }

  /** For a removed device. What has reached the phone is kept. */
  endForDevice(deviceId: string) {
    for (const transfer of this.where(({ tap }) => tap.deviceId === deviceId)) {
      transfer.send({ type: 'device_removed' })
    }
  }

  /** For a change of network, or a move to the background, where no timer may fire again. */
  conditionsChanged() {
    for (const transfer of this.transfers) transfer.send({ type: 'heartbeat' })
  }

  /** Ends the captures whose item is gone, as when another tab has deleted it. */
  galleryChanged() {
    const isDeleted = (capture: Capture) =>
      isReceiving(capture) && !this.env.library.findMedia(mediaIdOf(capture))
    for (const transfer of this.where(isDeleted)) transfer.send({ type: 'discard' })
  }

  countOnCamera(deviceId?: string) {
    return this.ownJobs().filter((job) => {
      if (!job.accepted || job.stage === 'releasing') return false
      if (deviceId && job.deviceId !== deviceId) return false
      const item = this.itemOf(job)
      return item !== undefined && item.state !== 'complete'
    }).length
  }

  private begin(kind: CaptureKind, device: CaptureDevice, { channel, at }: Moment) {
    const { env, ownerId } = this
    if (ownerId === null) return
    const tap = {
      id: env.newId(),
      kind,
      ownerId,
      deviceId: device.id,
      deviceName: device.name,
      channel,
      namesChannel: device.channels.length > 1,
      at,
      tappedAt: env.now(),
    }
    const capture = newCapture(tap, this.newLease())
    try {
      env.jobs.save(capture)
      addItem(env, capture, tap.tappedAt)
    } catch {
      env.jobs.remove(tap.id)
      return env.notify('not_started', device.name)
    }
    this.run(capture)
  }

  /** The last run of the app, or another tab, may be working on a job until its lease runs out. */
  private adoptWhenFree(ids: string[]) {
    const { jobs, limits, now } = this.env
    const waits = new Map<string, number>()
    for (const job of ids.flatMap((id) => jobs.find(id) ?? [])) {
      const ageMs = now() - job.touchedAt
      if (Math.abs(ageMs) < limits.leaseMs) waits.set(job.id, limits.leaseMs - ageMs)
      else if (!this.adopt(job)) waits.set(job.id, limits.retryMs)
    }
    clearTimeout(this.leaseTimer)
    if (waits.size === 0) return
    const tryAgain = () => this.adoptWhenFree([...waits.keys()])
    this.leaseTimer = setTimeout(tryAgain, Math.min(...waits.values()))
  }

  /** A recording that outlived its app ends now. False when there is no room to store the lease. */
  private adopt(job: Job) {
    const capture = captureOf({ ...job, ...this.newLease() }, this.itemOf(job))
    try {
      this.env.jobs.save(capture)
    } catch {
      return false
    }
    this.run(capture).send({ type: 'stop', reason: 'app_closed' })
    return true
  }

  private run(capture: Capture) {
    const transfer: Transfer = new Transfer(this.env, capture, () => {
      if (transfer.closed) this.transfers.delete(transfer)
      this.publish()
    })
    this.transfers.add(transfer)
    transfer.send({ type: 'start' })
    return transfer
  }

  private publish() {
    const state: CapturesState = { recordings: {}, transfers: {} }
    for (const { capture, link } of this.transfers) {
      if (!isReceiving(capture)) continue
      state.transfers[mediaIdOf(capture)] = transferStateOf(capture, link)
      if (capture.stage === 'recording') {
        state.recordings[capture.tap.deviceId] = recordingStateOf(capture)
      }
    }
    this.changes.emit(state)
  }

  private newLease() {
    return { runner: this.env.newId(), touchedAt: this.env.now() }
  }

  private ownJobs() {
    return this.env.jobs.all().filter((job) => job.ownerId === this.ownerId)
  }

  private itemOf({ id, part }: Job) {
    return this.env.library.findMedia(partIdOf(id, part))
  }

  private recordingOf(deviceId: string) {
    return this.where(({ tap, stage }) => tap.deviceId === deviceId && stage === 'recording')[0]
  }

  private transferOf(mediaId: string) {
    return this.where((capture) => mediaIdOf(capture) === mediaId)[0]
  }

  private where(matches: (capture: Capture) => boolean) {
    return [...this.transfers].filter(({ capture }) => matches(capture))
  }
}
