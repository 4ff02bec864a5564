import type { CaptureEnd, CaptureRefusal } from '@homecam/protocol'

export interface RecordingState {
  /** The clip's item in the gallery. */
  mediaId: string
  channel: number
  /** Until the camera has answered, nothing is known to be recorded. */
  confirmed: boolean
  /** The clip's first frame, by `Date.now()`. The timer shows the time since then. */
  startedAt: number
  /** How long before the tap the clip starts, or after it if negative. Null until it is known. */
  leadMs: number | null
  /** The size so far, on the camera. */
  bytes: number
}

export interface TransferState {
  /** From 0 to 1. Null until the camera has named the final size. */
  progress: number | null
  /** What the transfer is held up by, if anything. */
  waitingFor: 'camera' | 'wifi' | 'storage' | null
  /** The user chose to keep it off mobile data. */
  wifiOnly: boolean
}

export interface CapturesState {
  /** By device id. */
  recordings: Record<string, RecordingState>
  /** By gallery item id. */
  transfers: Record<string, TransferState>
}

/** What can go wrong on the phone's side. */
export type PhoneProblem = 'low_storage' | 'write_failed' | 'not_started'

/** Something to tell the user, as a key in the texts. */
export type CaptureNotice =
  Exclude<CaptureEnd, 'done'> | CaptureRefusal | PhoneProblem | 'removed' | 'unconfirmed' | 'failed'
