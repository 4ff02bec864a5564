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
