/** Where a voice comes out. It closes when the signal that it was opened with aborts. */
export interface VoiceOutput {
  /** Takes 20 ms of µ-law, every 20 ms. */
  play(frame: Buffer): void
  /** Resolves with the cause when it has closed. */
  ended: Promise<string>
}

/** About a second of voice. An output that takes nothing for longer loses frames. */
export const MAX_QUEUED_BYTES = 8000
