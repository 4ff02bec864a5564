import type { NewRecord } from '@homecam/protocol'
import { Muxer } from '../capture/muxer'
import { LATE_FRAMES_MS } from '../capture/recorder'
import { cameraNow } from '../clock'
import type { Trigger } from '../events/sender'
import type { Channel } from '../media/channel'
import type { CloudLimits } from './limits'
import type { UploadQueue, QueuedClip } from './upload-queue'

const RING = 'doorbell_ring'

/** One unbroken stretch of activity on a channel, recorded into clips that follow without a gap. */
export class EventRecorder {
  private muxer: Muxer
  private endsAt = -Infinity
  private ringEndsAt = -Infinity
  private detected?: Trigger['type']
  private clip?: QueuedClip

  constructor(
    channel: Channel,
    private trigger: Trigger,
    private queue: UploadQueue,
    private limits: CloudLimits
  ) {
    this.prolong(trigger)
    this.muxer = new Muxer({
      channel,
      clipMs: limits.clipMs,
      append: (record) => this.append(record),
      beforeFrame: ({ decodeAt }) => {
        if (decodeAt >= this.endsAt) this.muxer.stop(this.endsAt)
      },
    })
    this.muxer.start(channel.original.from(trigger.at - limits.leadMs))
  }

  get isOver() {
    return this.muxer.stopped
  }

  /** A full cloud keeps rings longest, so just the clips that show one are labelled as rings. */
  prolong({ at, type }: Trigger) {
    const endsAt = at + this.limits.tailMs
    this.endsAt = Math.max(this.endsAt, endsAt)
    if (type !== RING) {
      this.detected ??= type
      return
    }
    this.ringEndsAt = endsAt
    if (this.clip) this.clip.label.eventType = RING
  }

  tick() {
    if (cameraNow() > this.endsAt + LATE_FRAMES_MS) this.stop()
    this.clip?.reel.sync()
  }

  stop() {
    this.muxer.flush()
    this.muxer.stop(Math.min(cameraNow(), this.endsAt))
  }

  private append(record: NewRecord) {
    this.clip ??= this.queue.begin({
      channel: this.trigger.channel,
      eventType: record.at < this.ringEndsAt ? RING : (this.detected ?? RING),
    })
    this.clip.reel.append(record)
    if (record.kind !== 'end') return
    this.queue.finish(this.clip)
    this.clip = undefined
  }
}
