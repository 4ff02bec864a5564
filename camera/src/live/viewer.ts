import {
  type CameraMessage,
  CONTROL_CHANNEL,
  Emitter,
  FILES_CHANNEL,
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
import { Steering } from '../ptz/steering'
import type { TalkService } from '../talk/service'
import type { Caller } from '../talk/talk'
import type { FileLink } from './file-link'
import { readOffer } from './offer'
import { PacedFileLink } from './paced-file-link'
import { Peer, type PeerOptions, sendOn } from './peer'
import { ViewerMedia } from './viewer-media'

const TICK_MS = 250
const QUIET_TICKS = 3000 / TICK_MS
const GONE_TICKS = 12_000 / TICK_MS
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
  private steering = new Steering((fault) => this.send({ type: 'ptz_refused', fault }))
  private silentTicks = 0
  private messagesThisTick = 0
  private speakerIsUnchecked = false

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
      this.steering.letGo()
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
    if (signal.play) this.refusing(() => this.media?.play(signal.play!))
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
    this.speakerIsUnchecked = true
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
      if (this.messagesThisTick === MAX_MESSAGES_PER_TICK + 1) this.refuse('Too many commands')
      return
    }
    if (typeof text !== 'string') return this.refuse('A command must be text')
    const { data, problem } = parseMessage(viewerMessageSchema, text)
    if (data) this.refusing(() => this.obey(data))
    else this.refuse(problem)
  }

  private obey(message: ViewerMessage) {
    if ('cmd' in message) return this.steering.obey(message, this.media?.channel)
    switch (message.type) {
      case 'play':
        return this.media?.play(message)
      case 'pause':
        this.steering.letGo()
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

  private refusing(action: () => void) {
    try {
      action()
    } catch (error) {
      this.refuse((error as Error).message)
    }
  }

  private refuse(message: string) {
    this.send({ type: 'refused', message })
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
    if (this.speakerIsUnchecked && this.isOpen) void this.checkSpeaker()
  }

  /** It waits for a source that works, since only that can be asked. */
  private async checkSpeaker() {
    const { channel, report } = this.media!
    if (!channel || !report?.source.size || report.source.fault) return
    this.speakerIsUnchecked = false
    if (await this.options.talk.mayHaveSpeaker(channel)) return
    this.send({ type: 'no_speaker', channel: report.channel })
  }

  private report() {
    const report = this.media?.report
    if (report) this.send({ type: 'report', ...report })
  }

  private send(message: CameraMessage) {
    return sendOn(this.control, JSON.stringify(message))
  }
}
