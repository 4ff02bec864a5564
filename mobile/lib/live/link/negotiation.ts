import type { PlayRequest, Signal } from '@homecam/protocol'
import pLimit from 'p-limit'

/** The offers and answers of one connection, one step at a time. */
export class Negotiation {
  answered = false
  private inTurn = pLimit(1)
  private early: RTCIceCandidateInit[] = []
  private audio?: RTCRtpTransceiver
  private awaitingAnswer = false
  private listening = false
  private talking = false
  private offered: RTCRtpTransceiverDirection = 'inactive'

  constructor(
    private peer: RTCPeerConnection,
    private ways: { signal(signal: Signal): void; renegotiate(sdp: string): void; fail(): void }
  ) {}

  get hasHadSound() {
    return this.audio !== undefined
  }

  begin(play: PlayRequest | undefined) {
    this.peer.addTransceiver('video', { direction: 'recvonly' })
    this.peer.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate) return
      const mid = candidate.sdpMid ?? '0'
      this.enqueue(() =>
        this.ways.signal({ kind: 'candidate', candidate: candidate.candidate, mid })
      )
    })
    this.offer((sdp) => this.ways.signal({ kind: 'offer', sdp, play }))
  }

  accept(sdp: string) {
    this.answered = true
    this.enqueue(async () => {
      await this.peer.setRemoteDescription({ type: 'answer', sdp })
      for (const candidate of this.early.splice(0)) this.addCandidate(candidate)
      this.awaitingAnswer = false
      this.offerSound()
    })
  }

  addCandidate(candidate: RTCIceCandidateInit) {
    if (!this.answered) this.early.push(candidate)
    // One unusable candidate leaves the others to try.
    else this.enqueue(() => this.peer.addIceCandidate(candidate).catch(() => {}))
  }

  /** Sound is offered only on demand, because iOS asks for the microphone even to receive it. */
  setSound(on: boolean) {
    this.listening = on
    this.offerSound()
  }

  /** Resolves with whether it worked: react-native-webrtc swallows a failure. */
  async setMicrophone(track: MediaStreamTrack | null) {
    this.talking = track !== null
    const { sender } = this.addAudio()
    this.offerSound()
    await sender.replaceTrack(track).catch(() => {})
    return sender.track === track
  }

  private get direction() {
    if (this.talking) return this.listening ? 'sendrecv' : 'sendonly'
    return this.listening ? 'recvonly' : 'inactive'
  }

  private addAudio() {
    return (this.audio ??= this.peer.addTransceiver('audio', { direction: 'recvonly' }))
  }

  private offerSound() {
    if (this.awaitingAnswer || this.direction === this.offered) return
    const audio = this.addAudio()
    // Read late, so that sound and voice that start together take one offer.
    this.enqueue(() => void (audio.direction = this.offered = this.direction))
    this.offer((sdp) => this.ways.renegotiate(sdp))
  }

  private offer(send: (sdp: string) => void) {
    this.awaitingAnswer = true
    this.enqueue(async () => {
      const offer = await this.peer.createOffer()
      send(offer.sdp!)
      await this.peer.setLocalDescription(offer)
    })
  }

  private enqueue(step: () => void | Promise<void>) {
    this.inTurn(step).catch(() => this.ways.fail())
  }
}
