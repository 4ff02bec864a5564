import type { PlayRequest, Signal } from '@homecam/protocol'

/** The offers and answers of one connection, one step at a time. */
export class Negotiation {
  answered = false
  private steps = Promise.resolve()
  private early: RTCIceCandidateInit[] = []
  private audio?: RTCRtpTransceiver
  private awaitingAnswer = false
  private sound = { wanted: false, offered: false }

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
      this.setSound(this.sound.wanted)
    })
  }

  addCandidate(candidate: RTCIceCandidateInit) {
    if (!this.answered) this.early.push(candidate)
    // One unusable candidate leaves the others to try.
    else this.enqueue(() => this.peer.addIceCandidate(candidate).catch(() => {}))
  }

  /** Sound is offered only on demand, because iOS asks for the microphone even to receive it. */
  setSound(on: boolean) {
    this.sound.wanted = on
    if (this.awaitingAnswer || on === this.sound.offered) return
    this.sound.offered = on
    if (this.audio) this.audio.direction = on ? 'recvonly' : 'inactive'
    else this.audio = this.peer.addTransceiver('audio', { direction: 'recvonly' })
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
    this.steps = this.steps.then(step).catch(() => this.ways.fail())
  }
}
