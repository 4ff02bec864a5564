import {
  type CameraMessage,
  type CommandRefusal,
  CONTROL_CHANNEL,
  Emitter,
  FILES_CHANNEL,
  hasPicture,
  parseMessage,
  type Signal,
  type StreamStart,
  type TalkStatus,
  UserError,
  type ViewerMessage,
  viewerMessageSchema,
} from '@homecam/protocol'
import type { DataChannel } from 'node-datachannel'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import type { TalkService } from '../talk/service'
import type { Caller } from '../talk/talk'
import type { FileLink } from './file-link'
import { readOffer } from './offer'
import { PacedFileLink } from './paced-file-link'
import { Peer, type PeerOptions, sendOn } from './peer'
import { PtzControl } from './ptz-control'
import { ViewerMedia } from './viewer-media'

const TICK_MS = 250
const QUIET_TICKS = 3000 / TICK_MS
const GONE_TICKS = 12_000 / TICK_MS
const SPEAKER_TICKS = 2000 / TICK_MS
const MAX_MESSAGES_PER_TICK = 25

export interface ViewerOptions extends PeerOptions {
  sessionId: string
  channels: Channel[]
  talk: TalkService
  onFileLink(link: FileLink): void
}

/** One phone's connection: its commands, its picture and its captures. */
export class Viewer implements Caller {
  readonly closed = new Emitter()
  /** The phone has stopped answering, perhaps because the camera's own network is down. */
  readonly quiet = new Emitter()
  readonly heard = new Emitter()
  readonly voice = new Emitter<Buffer>()
  readonly sessionId: string

  private peer: Peer
  private media?: ViewerMedia
  private control: DataChannel
  private ptz = new PtzControl((fault) => this.send({ type: 'ptz_refused', fault }))
  private silentTicks = 0
  private messagesThisTick = 0
  private speaker?: { channel: Channel; exists?: boolean; ticks: number }

  constructor(private options: ViewerOptions) {
    this.sessionId = options.sessionId
    this.peer = new Peer(options)
    this.control = this.peer.addChannel(CONTROL_CHANNEL)
    this.control.onMessage((message) => this.receive(message))
    this.serveFiles()
    this.heard.on(() => (this.silentTicks = 0))
    const timer = setInterval(() => this.tick(), TICK_MS)
    this.peer.closed.on(() => {
      clearInterval(timer)
      this.ptz.release()
      this.media?.close()
      this.closed.emit()
    })
  }

  get isOpen() {
    return this.control.isOpen()
  }

  signal(signal: Signal) {
    if (signal.kind === 'bye') return this.close()
    if (signal.kind === 'candidate') return this.peer.addCandidate(signal.candidate, signal.mid)
    if (signal.kind !== 'offer') return
    this.options.signal({ kind: 'answer', sdp: this.answer(signal.sdp) })
    if (signal.play) this.follow({ type: 'play', ...signal.play })
  }

  tell(id: string, status: TalkStatus) {
    this.send({ type: 'talk_status', id, status })
  }

  close() {
    this.peer.close()
  }

  private answer(offer: string) {
    const { video, audio } = readOffer(offer)
    if (!video) throw new UserError('The viewer offers neither H.264 nor VP8')
    if (!this.media) {
      this.media = new ViewerMedia(this.peer, video, this.options.channels)
      this.media.started.on((start) => this.announce(start))
      this.media.heard.on(() => this.heard.emit())
      this.media.voice.on((packet) => this.voice.emit(packet))
    }
    if (audio) this.media.setSound(audio)
    return this.peer.answer(offer, audio)
  }

  private announce(start: StreamStart) {
    if (!this.send({ type: 'started', ...start }))
      this.options.signal({ kind: 'started', ...start })
    this.report()
  }

  private serveFiles() {
    const channel = this.peer.addChannel(FILES_CHANNEL)
    const link = new PacedFileLink(this.sessionId, channel, () => this.media?.spareBps ?? null)
    let attached = false
    // The first message can be delivered ahead of the open event.
    const attach = () => {
      if (!attached) this.options.onFileLink(link)
      attached = true
    }
    channel.onOpen(attach)
    channel.onMessage((message) => {
      attach()
      this.heard.emit()
      if (typeof message === 'string') link.messages.emit(message)
    })
    this.peer.closed.on(() => link.closed.emit())
  }

  private receive(text: unknown) {
    this.heard.emit()
    if (++this.messagesThisTick > MAX_MESSAGES_PER_TICK) {
      if (this.messagesThisTick === MAX_MESSAGES_PER_TICK + 1)
        this.refuse('Too many commands', { reason: 'too_many' })
      return
    }
    if (typeof text !== 'string') return this.refuse('A command must be text')
    const { data, problem } = parseMessage(viewerMessageSchema, text)
    if (data) this.follow(data)
    else this.refuse(problem)
  }

  private follow(message: ViewerMessage) {
    try {
      this.handle(message)
    } catch (error) {
      const isMissing = 'channel' in message && !this.options.channels[message.channel]
      const why = isMissing
        ? ({ reason: 'no_channel', channel: message.channel } as const)
        : undefined
      this.refuse((error as Error).message, why)
    }
  }

  private handle(message: ViewerMessage) {
    if ('cmd' in message) return this.ptz.handle(message, this.media?.channel)
    switch (message.type) {
      case 'play':
        return this.media?.play(message)
      case 'pause':
        this.ptz.release()
        return this.media?.pause()
      case 'ping':
        return this.send({ type: 'pong', sentAt: message.sentAt, now: cameraNow() })
      case 'talk':
        return this.options.talk.request(this, message)
      case 'hang_up':
        return this.options.talk.hangUp(this, message.id)
      case 'offer':
        return this.send({ type: 'answer', sdp: this.answer(message.sdp) })
    }
  }

  private refuse(message: string, why: Omit<CommandRefusal, 'message'> = { reason: 'invalid' }) {
    this.send({ type: 'refused', message, ...why })
  }

  private tick() {
    this.messagesThisTick = 0
    if (++this.silentTicks >= GONE_TICKS) return this.close()
    if (this.silentTicks === QUIET_TICKS) {
      this.send({ type: 'probe' })
      this.quiet.emit()
    }
    this.media?.tick()
    this.report()
    void this.checkSpeaker()
  }

  /** Only a source that works can be asked. A lack is checked again, as one may be plugged in. */
  private async checkSpeaker() {
    const channel = this.media?.channel
    if (channel !== this.speaker?.channel) this.speaker = channel && { channel, ticks: 0 }
    const { speaker } = this
    if (!speaker || speaker.exists || !hasPicture([speaker.channel.status])) return
    if (speaker.ticks++ % SPEAKER_TICKS !== 0) return
    speaker.exists = await this.options.talk.mayHaveSpeaker(speaker.channel)
  }

  private report() {
    const report = this.media?.report
    if (!report) return
    const speaker = this.speaker?.channel === this.media?.channel ? this.speaker : undefined
    this.send({ type: 'report', ...report, hasSpeaker: speaker?.exists })
  }

  private send(message: CameraMessage) {
    return sendOn(this.control, JSON.stringify(message))
  }
}
