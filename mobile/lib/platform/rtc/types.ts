import type { Emitter } from '@homecam/protocol'

/** A connection's video, ready to be shown before any screen asks for it. */
export interface Picture {
  /** A stream's address on a phone, a video element in a browser. */
  readonly surface: string | HTMLVideoElement
  /** Fires when the surface has its first frame. */
  readonly painted: Emitter
  /** Keeps the last frame on screen. Call it before the connection closes. */
  freeze(): void
  release(): void
}

export interface Rtc {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection
  createPicture(stream: MediaStream): Picture
  routeToLoudspeaker(on: boolean): void
}

export type MicrophoneProblem = 'denied' | 'insecure' | 'no_microphone'

export interface OpenMicrophone {
  track: MediaStreamTrack
  release(): void
}

export interface Microphone {
  /** Asks for permission when it must. */
  open(): Promise<OpenMicrophone | MicrophoneProblem>
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?: () => Promise<void>
}
