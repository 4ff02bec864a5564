import {
  cameraMessageSchema,
  CONTROL_CHANNEL,
  Emitter,
  FILES_CHANNEL,
  parseMessage,
  type CameraMessage,
  type IceServer,
  type PlayRequest,
  type Signal,
  type ViewerMessage,
} from '@homecam/protocol'
import { rtc } from '@/lib/platform/rtc'
import type { Picture } from '@/lib/platform/rtc/types'
import { readCounters } from './counters'
import { Negotiation } from './negotiation'

/** Silence is counted in ticks, not by the clock, so that a pause of our own is not blamed on the path. */
const TICK_MS = 250
const UNANSWERED_TICKS = 8
const PLAYING = { pingTicks: 2, quietTicks: 4, deadTicks: 9 }
const IDLE = { pingTicks: 8, quietTicks: 14, deadTicks: 25 }
const CLOCK_SAMPLES = 16

/** The owner of a play request. Links and connections read it, and keep no copy. */
export interface Player {
  readonly request: PlayRequest
  readonly wantsSound: boolean
}

interface ConnectionOptions {
  peerId: string
  iceServers: IceServer[]
  /** Undefined while nothing is to be sent. */
  player: () => Player | undefined
  /** How long it may take to open. */
  patienceMs: number
  signal: (signal: Signal) => void
}

/** One WebRTC connection to a camera. Once broken it is closed, never repaired. */
export class Connection {
  readonly opened = new Emitter()
  readonly closed = new Emitter()
  /** Nothing has arrived for a while, though too short a while to give up. */
  readonly quiet = new Emitter()
  readonly messages = new Emitter<CameraMessage>()
  readonly files = new Emitter<string | Uint8Array>()
  readonly pictures = new Emitter<Picture>()
  readonly clock = new CameraClock()
  readonly peerId: string
  state: 'opening' | 'open' | 'closed' = 'opening'

  private peer: RTCPeerConnection
  private negotiation: Negotiation
  private control: RTCDataChannel
  private fileChannel: RTCDataChannel
  private stream?: MediaStream
  private sparePicture?: Picture
  private pace = IDLE
  private timer = setInterval(() => this.tick(), TICK_MS)
  private ticks = 0
  private silentTicks = 0
  private packetsHeard = 0

  constructor(private options: ConnectionOptions) {
    this.peerId = options.peerId
    this.peer = rtc.createPeerConnection({
      iceServers: options.iceServers.map((server) => ({ ...server })),
      bundlePolicy: 'max-bundle',
    })
    this.negotiation = new Negotiation(this.peer, {
      signal: options.signal,
      renegotiate: (sdp) => this.send({ type: 'offer', sdp }),
      fail: () => this.close(),
    })
    this.peer.addEventListener('track', (event) => this.receiveTrack(event))
    this.peer.addEventListener('connectionstatechange', () => {
      if (this.peer.connectionState === 'failed') this.close()
    })
    this.control = this.openChannel(CONTROL_CHANNEL, (data) => this.receive(String(data)))
    this.fileChannel = this.openChannel(FILES_CHANNEL, (data) => {
      this.files.emit(typeof data === 'string' ? data : new Uint8Array(data))
    })
    this.negotiation.begin(this.request)
  }

  get hasHadSound() {
    return this.negotiation.hasHadSound
  }

  get isHealthy() {
    return this.state === 'open' && this.silentTicks < this.pace.quietTicks
  }

  receiveSignal(signal: Signal) {
    if (signal.kind === 'bye') this.close()
    if (signal.kind === 'answer') this.negotiation.accept(signal.sdp)
    if (signal.kind === 'started') this.messages.emit({ ...signal, type: 'started' })
    if (signal.kind === 'candidate') {
      this.negotiation.addCandidate({ candidate: signal.candidate, sdpMid: signal.mid })
    }
  }

  ask() {
    this.askForPicture()
    this.askForSound()
  }

  askForPicture() {
    const { request } = this
    if (this.pace === IDLE) this.silentTicks = 0
    this.pace = request ? PLAYING : IDLE
    this.send(request ? { type: 'play', ...request } : { type: 'pause' })
  }

  askForSound() {
    if (this.state === 'open') this.negotiation.setSound(this.options.player()?.wantsSound ?? false)
  }

  /** For an open connection. Resolves with whether it worked. */
  setMicrophone(track: MediaStreamTrack | null) {
    return this.negotiation.setMicrophone(track)
  }

  send(message: ViewerMessage) {
    sendOn(this.control, JSON.stringify(message))
  }

  sendFile(text: string) {
    return sendOn(this.fileChannel, text)
  }

  /** A picture that has shown nothing yet, which the caller must release. */
  takePicture() {
    const picture = this.sparePicture ?? (this.stream && rtc.createPicture(this.stream))
    this.sparePicture = undefined
    return picture
  }

  /** Call once the last frames of a paused stream have drained. */
  prepareNextPicture() {
    if (this.state === 'closed' || this.request || !this.stream) return
    this.sparePicture ??= rtc.createPicture(this.stream)
  }

  async counters() {
    const counters = readCounters(await this.peer.getStats())
    if (counters.packets > this.packetsHeard) this.silentTicks = 0
    this.packetsHeard = counters.packets
    return counters
  }

  close() {
    if (this.state === 'closed') return
    this.state = 'closed'
    clearInterval(this.timer)
    this.options.signal({ kind: 'bye' })
    this.sparePicture?.release()
    this.closed.emit()
    this.peer.close()
  }

  private get request() {
    return this.options.player()?.request
  }

  private openChannel(
    { label, id }: { label: string; id: number },
    onData: (data: string | ArrayBuffer) => void
  ) {
    const channel = this.peer.createDataChannel(label, { negotiated: true, id })
    channel.binaryType = 'arraybuffer'
    channel.addEventListener('open', () => this.openWhenReady())
    channel.addEventListener('close', () => this.close())
    channel.addEventListener('message', ({ data }: MessageEvent<string | ArrayBuffer>) => {
      this.silentTicks = 0
      if (this.state !== 'closed') onData(data)
    })
    return channel
  }

  private openWhenReady() {
    const ready = [this.control, this.fileChannel].every(({ readyState }) => readyState === 'open')
    if (!ready || this.state !== 'opening') return
    this.state = 'open'
    this.silentTicks = 0
    this.ping()
    this.ask()
    this.opened.emit()
  }

  private receiveTrack({ track, streams: [stream] }: RTCTrackEvent) {
    if (track.kind !== 'video' || this.stream) return
    this.stream = stream
    if (this.request) this.pictures.emit(this.takePicture()!)
    else this.prepareNextPicture()
  }

  private receive(text: string) {
    const { data: message } = parseMessage(cameraMessageSchema, text)
    if (!message) return
    if (message.type === 'pong') this.clock.add(message.sentAt, message.now)
    else if (message.type === 'probe') this.ping()
    else if (message.type === 'answer') this.negotiation.accept(message.sdp)
    else this.messages.emit(message)
  }

  private tick() {
    this.ticks++
    if (this.state === 'opening') {
      const unanswered = !this.negotiation.answered && this.ticks >= UNANSWERED_TICKS
      if (unanswered || this.ticks * TICK_MS >= this.options.patienceMs) this.close()
      return
    }
    const { pingTicks, quietTicks, deadTicks } = this.pace
    if (++this.silentTicks > deadTicks) return this.close()
    if (this.silentTicks === quietTicks) this.quiet.emit()
    if (this.ticks % pingTicks === 0) this.ping()
  }

  private ping() {
    this.send({ type: 'ping', sentAt: performance.now() })
  }
}

function sendOn(channel: RTCDataChannel, text: string) {
  if (channel.readyState !== 'open') return false
  channel.send(text)
  return true
}

/** The camera's clock as seen from here. The quickest recent round trip gives the best reading. */
class CameraClock {
  private samples: { offset: number; roundTripMs: number }[] = []

  add(sentAt: number, cameraAt: number) {
    const roundTripMs = performance.now() - sentAt
    const offset = cameraAt - (sentAt + roundTripMs / 2)
    this.samples = [...this.samples.slice(1 - CLOCK_SAMPLES), { offset, roundTripMs }]
  }

  /** Turns a time of `performance.now()` into the camera's. Null before the first round trip. */
  read(localAt: number) {
    const [best] = [...this.samples].sort((a, b) => a.roundTripMs - b.roundTripMs)
    return best ? localAt + best.offset : null
  }
}
