import { View } from 'react-native'
import type * as Real from 'react-native-webrtc'

type Peer = Real.RTCPeerConnection
type Channel = ReturnType<Peer['createDataChannel']>
type Listener = (event: object) => void

class Target {
  private listeners: [string, Listener][] = []

  addEventListener(type: string, listener: Listener) {
    this.listeners.push([type, listener])
  }

  fire(type: string, event: object = {}) {
    for (const [each, listener] of this.listeners) if (each === type) listener(event)
  }
}

export class FakeChannel extends Target implements Pick<Channel, 'readyState' | 'binaryType'> {
  readyState = 'connecting'
  binaryType = 'arraybuffer'
  sent: string[] = []

  send(text: string) {
    this.sent.push(text)
    this.fire('sent', { text })
  }
}

export class RTCPeerConnection
  extends Target
  implements
    Pick<
      Peer,
      | 'createOffer'
      | 'setLocalDescription'
      | 'setRemoteDescription'
      | 'addIceCandidate'
      | 'getStats'
      | 'close'
      | 'connectionState'
    >
{
  static all: RTCPeerConnection[] = []
  connectionState: Peer['connectionState'] = 'new'
  channels: FakeChannel[] = []
  transceivers: { kind: string; direction: string }[] = []
  candidates: unknown[] = []
  video = {
    framesReceived: 0,
    framesDecoded: 0,
    framesDropped: 0,
    packetsReceived: 0,
    packetsLost: 0,
    bytesReceived: 0,
  }
  private hasAnswer = false

  constructor(readonly configuration: ConstructorParameters<typeof Real.RTCPeerConnection>[0]) {
    super()
    RTCPeerConnection.all.push(this)
  }

  createDataChannel(...[, options]: Parameters<Peer['createDataChannel']>) {
    return (this.channels[options!.id!] = new FakeChannel())
  }

  addTransceiver(kind: 'audio' | 'video', { direction }: { direction: string }) {
    const sender = {
      track: null,
      replaceTrack: (track: null) => Promise.resolve(void (sender.track = track)),
    }
    // Not enumerable, so that tests compare only the kind and the direction.
    this.transceivers.push(Object.defineProperty({ kind, direction }, 'sender', { value: sender }))
    return this.transceivers.at(-1)
  }

  createOffer() {
    const sdp = this.transceivers.map(({ kind, direction }) => `${kind} ${direction}`).join()
    return Promise.resolve({ type: 'offer', sdp })
  }

  setLocalDescription() {
    return Promise.resolve()
  }

  setRemoteDescription() {
    const address = `stream-${RTCPeerConnection.all.indexOf(this)}`
    const stream: Pick<Real.MediaStream, 'toURL'> = { toURL: () => address }
    if (!this.hasAnswer) this.fire('track', { track: { kind: 'video' }, streams: [stream] })
    this.hasAnswer = true
    return Promise.resolve()
  }

  addIceCandidate(candidate: unknown) {
    if (!this.hasAnswer) return Promise.reject(new Error('There is no remote description'))
    this.candidates.push(candidate)
    return Promise.resolve()
  }

  getStats() {
    const size = { frameWidth: 1280, frameHeight: 720 }
    const entries = [
      { id: 'v', type: 'inbound-rtp', kind: 'video', ...size, ...this.video },
      { id: 't', type: 'transport', selectedCandidatePairId: 'p' },
      { id: 'p', type: 'candidate-pair', currentRoundTripTime: 0.06, localCandidateId: 'l' },
      { id: 'l', type: 'local-candidate', candidateType: 'relay' },
    ]
    return Promise.resolve(new Map(entries.map((entry) => [entry.id, entry])))
  }

  close() {
    this.connectionState = 'closed'
  }
}

export const mediaDevices: Pick<typeof Real.mediaDevices, 'getUserMedia'> = {
  getUserMedia: jest.fn(),
}

export function RTCView(props: Real.RTCVideoViewProps) {
  return <View testID="rtc-view" {...props} />
}
