import { Emitter, type IceServer, type Signal } from '@homecam/protocol'
import rtc, { type DataChannel, type PeerConnection, type Track } from 'node-datachannel'
import {
  ARRIVAL_TIMES_URI,
  type AudioTerms,
  PLAYOUT_DELAY_URI,
  ROTATION_URI,
  type VideoTerms,
} from './offer'

/** Sound and picture share a name and a stream, which makes a viewer keep them in step. */
const STREAM_NAME = 'camera'

// The default megabyte would put seconds of a clip in front of a snapshot on a slow link.
rtc.setSctpSettings({ sendBufferSize: 256 * 1024 })

export interface PeerOptions {
  iceServers: IceServer[]
  bindAddress?: string
  signal(signal: Signal): void
}

/** One WebRTC connection, and the only place that knows node-datachannel's ways. */
export class Peer {
  readonly closed = new Emitter()
  private connection: PeerConnection
  private parts: (Track | DataChannel)[] = []
  private isClosed = false

  constructor({ iceServers, bindAddress, signal }: PeerOptions) {
    this.connection = new rtc.PeerConnection(STREAM_NAME, {
      iceServers: iceServers.flatMap(serverAddresses),
      disableAutoNegotiation: true,
      ...(bindAddress && { bindAddress }),
    })
    this.connection.onLocalCandidate((candidate, mid) => {
      signal({ kind: 'candidate', candidate: candidate.replace(/^a=/, ''), mid })
    })
    this.connection.onStateChange((state) => {
      if (['disconnected', 'failed', 'closed'].includes(state)) this.close()
    })
  }

  addVideo(terms: VideoTerms, ssrc: number, repairSsrc: number) {
    const media = new rtc.Video(terms.mid, 'SendOnly')
    for (const [name, codec] of Object.entries(terms.codecs)) {
      if (!codec) continue
      const { payloadType, repairType, parameters } = codec
      media.addVideoCodec(payloadType, name.toUpperCase())
      if (parameters) media.parseSdpLine(`a=fmtp:${payloadType} ${parameters}`)
      media.parseSdpLine(`a=rtcp-fb:${payloadType} transport-cc`)
      if (repairType !== undefined) media.addRTXCodec(repairType, payloadType, 90000)
    }
    const { arrivalTimesId, playoutDelayId, rotationId } = terms
    if (arrivalTimesId) media.parseSdpLine(`a=extmap:${arrivalTimesId} ${ARRIVAL_TIMES_URI}`)
    if (playoutDelayId) media.parseSdpLine(`a=extmap:${playoutDelayId} ${PLAYOUT_DELAY_URI}`)
    if (rotationId) media.parseSdpLine(`a=extmap:${rotationId} ${ROTATION_URI}`)
    media.parseSdpLine(`a=ssrc-group:FID ${ssrc} ${repairSsrc}`)
    for (const each of [ssrc, repairSsrc]) media.addSSRC(each, STREAM_NAME, STREAM_NAME, 'video')
    return this.keep(this.connection.addTrack(media))
  }

  addAudio(terms: AudioTerms, ssrc: number) {
    const media = new rtc.Audio(terms.mid, 'SendRecv')
    // A viewer sends in the first codec of the answer, and takes any of them.
    if (terms.voiceType !== undefined) media.addAudioCodec(terms.voiceType, 'PCMU')
    media.addOpusCodec(terms.payloadType)
    media.addSSRC(ssrc, STREAM_NAME, STREAM_NAME, 'audio')
    return this.keep(this.connection.addTrack(media))
  }

  addChannel({ label, id }: { label: string; id: number }) {
    return this.keep(this.connection.createDataChannel(label, { negotiated: true, id }))
  }

  answer(offer: string, audio?: AudioTerms) {
    this.connection.setRemoteDescription(offer, 'offer')
    this.connection.setLocalDescription('answer')
    const { sdp } = this.connection.localDescription()!
    // node-datachannel cannot change the direction of a track that exists.
    return audio ? sdp.replace(/(m=audio[^]*?a=)sendrecv/, `$1${directionFor(audio)}`) : sdp
  }

  addCandidate(candidate: string, mid: string) {
    this.connection.addRemoteCandidate(candidate, mid)
  }

  close() {
    if (this.isClosed) return
    this.isClosed = true
    this.closed.emit()
    for (const part of this.parts) part.close()
    this.connection.close()
  }

  /** node-datachannel frees a part only after calling its `onClosed`, so each needs one. */
  private keep<Part extends Track | DataChannel>(part: Part) {
    part.onClosed(() => this.close())
    this.parts.push(part)
    return part
  }
}

/** The other side can close at any moment, on another thread, and sending then throws. */
export function sendOn(part: Track | DataChannel, message: string | Uint8Array) {
  if (!part.isOpen()) return false
  try {
    if (typeof message === 'string') part.sendMessage(message)
    else part.sendMessageBinary(Buffer.from(message.buffer, message.byteOffset, message.length))
    return true
  } catch {
    return false
  }
}

function directionFor({ wanted, talks }: AudioTerms) {
  if (wanted) return talks ? 'sendrecv' : 'sendonly'
  return talks ? 'recvonly' : 'inactive'
}

/** The camera's ICE library relays over UDP only. */
function serverAddresses({ urls, username, credential }: IceServer) {
  const login =
    username && `${encodeURIComponent(username)}:${encodeURIComponent(credential ?? '')}@`
  return urls
    .filter((url) => !/^turns:|transport=tcp/.test(url))
    .map((url) => url.replace(/^turn:/, `turn:${login ?? ''}`))
}
