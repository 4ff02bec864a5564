import { Emitter, type PlayRequest, type StreamStart, UserError } from '@homecam/protocol'
import type { Track } from 'node-datachannel'
import type { Channel } from '../media/channel'
import { AudioSender } from './audio-sender'
import { Broadcast } from './broadcast'
import type { AudioTerms, VideoTerms } from './offer'
import { type Peer, sendOn } from './peer'
import { QualityGovernor } from './quality-governor'
import { readFeedback } from './rtp/feedback'
import { VideoSender } from './video-sender'

const MAX_LINK_SHARE = 0.85
/** Captures never stop altogether, or a snapshot could wait for ever on a full link. */
const MIN_CAPTURE_SHARE = 0.05
const BUSY_QUEUE_MS = 60

/** The picture and sound of one connection. It carries nothing until it is asked to play. */
export class ViewerMedia {
  readonly started = new Emitter<StreamStart>()
  readonly heard = new Emitter()
  readonly voice = new Emitter<Buffer>()

  private track: Track
  private video: VideoSender
  private audio?: AudioSender
  private governor = new QualityGovernor()
  private broadcast?: Broadcast
  private request?: PlayRequest
  private videoBps = 0

  constructor(
    private peer: Peer,
    private terms: VideoTerms,
    private channels: Channel[]
  ) {
    this.video = new VideoSender(terms, (packet) => sendOn(this.track, packet))
    this.track = peer.addVideo(terms, this.video.media.ssrc, this.video.repair.ssrc)
    this.track.onOpen(() => this.request && this.play(this.request))
    this.track.onMessage((packet) => this.receive(packet))
  }

  /** The one that is playing. */
  get channel() {
    return this.broadcast?.channel
  }

  get report() {
    return this.broadcast?.report
  }

  /** What is left of the link beside the picture. Null when nothing limits it. */
  get spareBps() {
    const { capacityBps, queueMs } = this.video.link
    if (!this.broadcast || capacityBps === null) return null
    const busy = !this.video.isIdle || queueMs > BUSY_QUEUE_MS
    const spare = busy ? 0 : capacityBps * MAX_LINK_SHARE - this.videoBps
    return Math.max(spare, capacityBps * MIN_CAPTURE_SHARE)
  }

  play({ channel: index, rendition }: PlayRequest) {
    const channel = this.channels[index]
    if (!channel) throw new UserError(`This device has no channel ${index + 1}`)
    const { h264, vp8 } = this.terms.codecs
    if (rendition === 'vp8' && !vp8) throw new UserError('The viewer did not offer VP8')
    this.request = { channel: index, rendition: h264 ? rendition : 'vp8' }
    if (!this.track.isOpen()) return
    if (this.broadcast?.channel === channel) return this.broadcast.change(this.request)

    this.broadcast?.stop()
    this.broadcast = new Broadcast(channel, this.request, this.video, this.governor)
    this.broadcast.started.on((start) => this.started.emit(start))
    this.broadcast.start()
    this.routeSound()
  }

  pause() {
    this.broadcast?.stop()
    this.broadcast = this.request = undefined
    this.routeSound()
  }

  setSound(terms: AudioTerms) {
    if (!this.audio) {
      this.audio = new AudioSender(terms.payloadType, (packet) => sendOn(track, packet))
      const track = this.peer.addAudio(terms, this.audio.stream.ssrc)
      track.onMessage((packet) => {
        if ((packet[1]! & 0x7f) === terms.voiceType) this.voice.emit(packet)
      })
    }
    this.video.playout.withSound = terms.wanted
    this.routeSound()
  }

  tick() {
    if (!this.broadcast) return
    this.broadcast.resumeInSd()
    this.broadcast.steer()
    this.videoBps = this.broadcast.bitsPerSecond
    this.video.report()
    this.audio?.report()
    this.video.playout.soundLagMs = this.audio?.lagMs ?? 0
  }

  close() {
    this.pause()
    this.video.close()
  }

  private routeSound() {
    this.audio?.play(this.video.playout.withSound ? this.broadcast?.channel : undefined)
  }

  private receive(packet: Buffer) {
    const feedback = readFeedback(packet)
    this.heard.emit()
    this.video.receive(feedback)
    if (feedback.wantsKeyframe) this.broadcast?.answerKeyframeRequest()
  }
}
