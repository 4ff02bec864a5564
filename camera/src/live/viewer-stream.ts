import {
  Emitter,
  type PlayRequest,
  type Rendition,
  type StreamReport,
  type StreamStart,
} from '@homecam/protocol'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { rotationOf } from '../media/rotation'
import type { QualityGovernor } from './quality-governor'
import { VideoFeed } from './video-feed'
import type { VideoSender } from './video-sender'

/**
 * A second request for a keyframe this soon means that the viewer cannot decode HD. Another
 * restart in SD would hide that from it, and it would never step down.
 */
const REPEATED_REQUEST_MS = 15_000

/** One channel playing to one viewer. */
export class ViewerStream {
  readonly started = new Emitter<StreamStart>()
  private feed: VideoFeed
  private restartedFromHdAt = -Infinity

  constructor(
    readonly channel: Channel,
    private request: PlayRequest,
    private sender: VideoSender,
    private governor: QualityGovernor
  ) {
    sender.channel = channel
    this.feed = new VideoFeed(channel, sender)
    this.feed.started.on((replayed) => {
      this.started.emit({ channel: request.channel, replayed, turn: this.turn })
    })
  }

  get bitsPerSecond() {
    return this.feed.rendition ? this.feed.bitsPerSecond(this.feed.rendition) : 0
  }

  get report(): StreamReport {
    return {
      channel: this.request.channel,
      source: this.channel.status,
      rendition: this.feed.rendition,
      slowLink: this.request.rendition === 'hd' && this.governor.slowLink,
      lagMs: Math.round(this.sender.link.lagMs),
      turn: this.turn,
    }
  }

  /** HD also starts in SD, whose few small frames since the last keyframe decode at once. */
  start() {
    const { rendition } = this.request
    this.feed.start(rendition === 'hd' ? ['sd', 'hd'] : [rendition])
    this.feed.switchTo(this.target)
  }

  change(request: PlayRequest) {
    this.request = request
    this.feed.switchTo(this.target)
  }

  steer() {
    const { capacityBps, loss } = this.sender.link
    const hdBps = this.feed.bitsPerSecond('hd')
    const sendingHd = this.feed.rendition === 'hd'
    const late = this.sender.isLate
    this.governor.update({ capacityBps, loss, hdBps, sendingHd, late }, cameraNow())
    this.feed.switchTo(this.target)
  }

  /** After a restart of the source, its substream may have a keyframe long before HD does. */
  resumeInSd() {
    if (this.request.rendition !== 'hd' || !this.feed.isStarved) return
    if (this.feed.hasFresh('sd')) this.start()
  }

  /** The source cannot be asked for a keyframe, so the answer comes from the buffer. */
  answerKeyframeRequest() {
    if (this.sender.keyframeOnItsWay || this.sender.isLate) return
    if (this.feed.rendition === 'hd') {
      if (cameraNow() - this.restartedFromHdAt < REPEATED_REQUEST_MS) return
      this.restartedFromHdAt = cameraNow()
    }
    this.start()
  }

  stop() {
    this.feed.close()
    this.sender.restart([])
  }

  private get turn() {
    const { format } = this.feed
    return format && !this.sender.carriesRotation ? rotationOf(this.channel, format) : undefined
  }

  private get target(): Rendition {
    const { rendition } = this.request
    return rendition === 'hd' && !this.governor.allowsHd ? 'sd' : rendition
  }
}
