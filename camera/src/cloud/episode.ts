import type { NewRecord } from '@homecam/protocol'
import { Filming } from '../capture/filming'
import { LATE_FRAMES_MS } from '../capture/recorder'
import { cameraNow } from '../clock'
import type { Happening } from '../events/sender'
import type { Channel } from '../media/channel'
import type { CloudLimits } from './limits'
import type { Spool, SpooledClip } from './spool'

const RING = 'doorbell_ring'

/** One unbroken stretch of activity on a channel, filmed into clips that follow without a gap. */
export class Episode {
  private filming: Filming
  private endsAt = -Infinity
  private ringEndsAt = -Infinity
  private detected?: Happening['type']
  private clip?: SpooledClip

  constructor(
    channel: Channel,
    private trigger: Happening,
    private spool: Spool,
    private limits: CloudLimits
  ) {
    this.prolong(trigger)
    this.filming = new Filming({
      channel,
      clipMs: limits.clipMs,
      append: (record) => this.append(record),
      beforeFrame: ({ decodeAt }) => {
        if (decodeAt >= this.endsAt) this.filming.stop(this.endsAt)
      },
    })
    this.filming.start(channel.original.from(trigger.at - limits.leadMs))
  }

  get isOver() {
    return this.filming.stopped
  }

  /** A full cloud keeps rings longest, so just the clips that show one are labelled as rings. */
  prolong({ at, type }: Happening) {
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
    this.filming.flush()
    this.filming.stop(Math.min(cameraNow(), this.endsAt))
  }

  private append(record: NewRecord) {
    this.clip ??= this.spool.begin({
      channel: this.trigger.channel,
      eventType: record.at < this.ringEndsAt ? RING : (this.detected ?? RING),
    })
    this.clip.reel.append(record)
    if (record.kind !== 'end') return
    this.spool.finish(this.clip)
    this.clip = undefined
  }
}
