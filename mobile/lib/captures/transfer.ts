import type { Chunk } from '@homecam/protocol'
import {
  isReceiving,
  mediaIdOf,
  needsCamera,
  waitsForWifi,
  type Capture,
  type CaptureNotice,
} from './capture'
import { CaptureChannel, ReceiveWindow } from './channel'
import { ClipSink } from './clip-sink'
import { Download, type SinkOwner } from './download'
import type { Environment } from './environment'
import { addNextItem, removeFiles, removeItem, showInGallery } from './items'
import { SnapshotSink } from './snapshot-sink'
import {
  deadlinesOf,
  transition,
  type CaptureEvent,
  type Conditions,
  type Effect,
  type FileEvent,
} from './transitions'

/** A longer pause between events means that the app slept. */
const MAX_HEARTBEATS_AWAKE = 3

/** Runs one capture: gives its events to `transition`, stores each state and does the effects. */
export class Transfer implements SinkOwner {
  private readonly channel: CaptureChannel
  private readonly window: ReceiveWindow
  private readonly conditions: () => Conditions
  private readonly told = new Set<CaptureNotice>()
  private download?: Download
  private timer?: ReturnType<typeof setTimeout>

  constructor(
    private readonly env: Environment,
    public capture: Capture,
    private readonly changed: () => void
  ) {
    const { id, deviceId } = capture.tap
    this.conditions = watchConditions(env)
    this.channel = new CaptureChannel(env.fileLine(deviceId), id, {
      opened: () => {
        this.window.reset()
        this.send({ type: 'heartbeat' })
      },
      message: (message) => {
        if (message.type === 'status')
          this.window.resetIfStalled(this.download?.place, message.bytes)
        this.send(message)
      },
      chunk: (chunk) => this.receive(chunk),
    })
    this.window = new ReceiveWindow(env, this.channel)
  }

  get closed() {
    return this.channel.closed
  }

  get link() {
    const takenBytes = this.download?.place?.taken ?? 0
    return { mobileData: this.env.onMobileData(), isOpen: this.channel.isOpen, takenBytes }
  }

  send(event: CaptureEvent) {
    this.dispatch(event).catch(() => this.notify('write_failed'))
  }

  /** Takes effect at once, even when the storage is full. Settles when its effects have. */
  async dispatch(event: CaptureEvent) {
    if (this.closed) return
    if (!this.env.jobs.holdsLease(this.capture)) return this.close()
    const [next, ...effects] = transition(this.capture, event, this.conditions())
    this.capture = next
    this.storeIfPossible()
    const work = effects.map((effect) => this.perform(effect))
    this.follow()
    await Promise.all(work)
  }

  commit(event: FileEvent) {
    const { env, capture } = this
    const [next] = transition(capture, event, this.conditions())
    if (!isReceiving(next) || !env.jobs.holdsLease(next)) throw new Error('The capture has ended')
    // The item comes first, since a stored capture without one counts as deleted.
    if (event.type === 'next_part') addNextItem(env, capture, next)
    env.jobs.save(next)
    this.capture = next
    showInGallery(env, next)
    this.changed()
  }

  /** The next event stores whatever this could not. */
  private storeIfPossible() {
    const { env, capture } = this
    succeeds(() => env.jobs.save(capture))
    if (!succeeds(() => showInGallery(env, capture))) this.notify('write_failed')
  }

  /** Chunks are many, and change nothing that is stored or shown. */
  private receive(chunk: Chunk) {
    this.capture = transition(this.capture, { type: 'chunk' }, this.conditions())[0]
    if (this.download?.accept(chunk)) this.window.moved()
  }

  private async perform(effect: Effect): Promise<void> {
    const { env, capture, download } = this
    switch (effect.type) {
      case 'send':
        return void this.channel.send(effect.message)
      case 'notify':
        return this.notify(effect.notice)
      case 'start_download':
        return this.startDownload()
      case 'show_partial':
        return download?.showPartial()
      case 'cut_download':
        return download?.finish(false)
      case 'fail_download':
        return download?.fail()
      case 'end_download':
        return download?.abort()
      case 'measure_space':
        return this.send({
          type: 'space',
          freeBytes: await env.files.freeBytes().catch(() => Infinity),
        })
      case 'remove_files':
        await download?.abort()
        return removeFiles(env, capture)
      case 'remove_item':
        await download?.abort()
        return removeItem(env, mediaIdOf(capture))
      case 'close':
        return this.close()
    }
  }

  /** Holds the connection, the flow of bytes and the timer that the state calls for. */
  private follow() {
    if (this.closed) return
    this.channel.keepConnected(needsCamera(this.capture, this.link))
    this.pull()
    this.awaitDeadline()
    this.changed()
  }

  private pull() {
    const { capture, download } = this
    if (!isReceiving(capture)) return
    const place = download?.place
    if (!place || waitsForWifi(capture, this.link)) this.window.shut()
    else this.window.advance(place)
    const { status } = capture
    if (place && status?.end && place.received >= status.bytes) {
      download.finish(status.end !== 'interrupted')
    }
  }

  private awaitDeadline() {
    const deadlines = () => deadlinesOf(this.capture, this.conditions())
    const soonestMs = Math.min(...deadlines().map(({ inMs }) => inMs))
    const wake = () => {
      const due = deadlines().find(({ inMs }) => inMs <= 0)
      if (due) this.send(due.event)
      else this.awaitDeadline()
    }
    clearTimeout(this.timer)
    this.timer = setTimeout(wake, Math.max(soonestMs, 0))
  }

  private startDownload() {
    const sink = new (this.capture.tap.kind === 'snapshot' ? SnapshotSink : ClipSink)(
      this.env,
      this
    )
    this.download = new Download(sink, {
      advanced: () => this.pull(),
      finished: (outcome) => this.send({ type: 'finished', outcome, reachedStop: sink.satisfied }),
      failed: () => {
        this.download = undefined
        this.send({ type: 'write_failed' })
      },
    })
  }

  private notify(notice: CaptureNotice) {
    if (this.told.has(notice)) return
    this.told.add(notice)
    this.env.notify(notice, this.capture.tap.deviceName)
  }

  private async close() {
    clearTimeout(this.timer)
    this.window.shut()
    this.channel.close()
    this.changed()
    await this.download?.abort()
  }
}

/** Waking time starts at zero, and never runs backwards. */
function watchConditions(env: Environment) {
  const { limits } = env
  let [awake, last] = [0, env.now()]
  return (): Conditions => {
    const now = env.now()
    awake += Math.min(Math.max(now - last, 0), MAX_HEARTBEATS_AWAKE * limits.heartbeatMs)
    last = now
    return { now, awake, limits, mobileData: env.onMobileData(), inBackground: env.inBackground() }
  }
}

function succeeds(write: () => void) {
  try {
    write()
    return true
  } catch {
    return false
  }
}
