import type { NewRecord } from '@homecam/protocol'
import { Filming } from '../capture/filming'
import { LATE_FRAMES_MS } from '../capture/recorder'
import { cameraNow } from '../clock'
import type { Happening } from '../events/sender'
import type { Channel } from '../media/channel'
import type { CloudLimits } from './limits'
import type { Spool, SpooledClip } from './spool'

/** One unbroken stretch of activity on a channel, filmed into clips that follow without a gap. */
export class Episode {
  private filming: Filming
  private endsAt: number
  private clip?: SpooledClip

  constructor(
    channel: Channel,
    private trigger: Happening,
    private spool: Spool,
    private limits: CloudLimits
  ) {
    this.endsAt = trigger.at + limits.tailMs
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

  prolong({ at }: Happening) {
    this.endsAt = Math.max(this.endsAt, at + this.limits.tailMs)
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
    const { channel, type } = this.trigger
    this.clip ??= this.spool.begin({ channel, eventType: type })
    this.clip.reel.append(record)
    if (record.kind !== 'end') return
    this.spool.finish(this.clip)
    this.clip = undefined
  }
}
