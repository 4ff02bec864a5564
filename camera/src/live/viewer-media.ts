import { Emitter, type PlayRequest, type StreamStart, UserError } from '@homecam/protocol'
import type { Track } from 'node-datachannel'
import type { Channel } from '../media/channel'
import { readFeedback } from '../rtp/feedback'
import { AudioSender } from './audio-sender'
import type { AudioTerms, VideoTerms } from './offer'
import { type Peer, sendOn } from './peer'
import { QualityGovernor } from './quality-governor'
import { VideoSender } from './video-sender'
import { ViewerStream } from './viewer-stream'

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
  private stream?: ViewerStream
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
    return this.stream?.channel
  }

  get report() {
    return this.stream?.report
  }

  /** What is left of the link beside the picture. Null when nothing limits it. */
  get spareBps() {
    const { capacityBps, queueMs } = this.video.link
    if (!this.stream || capacityBps === null) return null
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
    if (this.stream?.channel === channel) return this.stream.change(this.request)

    this.stream?.stop()
    this.stream = new ViewerStream(channel, this.request, this.video, this.governor)
    this.stream.started.on((start) => this.started.emit(start))
    this.stream.start()
    this.routeSound()
  }

  pause() {
    this.stream?.stop()
    this.stream = this.request = undefined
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
    if (!this.stream) return
    this.stream.resumeInSd()
    this.stream.steer()
    this.videoBps = this.stream.bitsPerSecond
    this.video.report()
    this.audio?.report()
    this.video.playout.soundLagMs = this.audio?.lagMs ?? 0
  }

  close() {
    this.pause()
    this.video.close()
  }

  private routeSound() {
    this.audio?.play(this.video.playout.withSound ? this.stream?.channel : undefined)
  }

  private receive(packet: Buffer) {
    const feedback = readFeedback(packet)
    this.heard.emit()
    this.video.receive(feedback)
    if (feedback.wantsKeyframe) this.stream?.answerKeyframeRequest()
  }
}
