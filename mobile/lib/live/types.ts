import type {
  ChannelStatus,
  Emitter,
  PtzCommand,
  PtzFault,
  Quality,
  Rendition,
  Rotation,
} from '@homecam/protocol'
import type { StoreApi } from 'zustand'
import type { Picture } from '@/lib/platform/rtc/types'

/** A device's data channel for captures. It outlives the connections that carry it. */
export interface FileLine {
  readonly isOpen: boolean
  /** Fires for each new connection, so that transfers can resume by id. */
  readonly opened: Emitter
  readonly closed: Emitter
  readonly messages: Emitter<string | Uint8Array>
  /** Returns false when no connection is open. Nothing is queued. */
  send(text: string): boolean
  /** Keeps the device connected, from any screen, until the returned function is called. */
  hold(): () => void
}

/** The frame on screen. */
export interface Moment {
  channel: number
  /** On the camera's clock. */
  at: number
}

export type LivePhase =
  | 'connecting'
  | 'live'
  | 'reconnecting'
  | 'source_starting'
  | 'source_fault'
  | 'no_channel'
  | 'device_offline'
  | 'phone_offline'

export interface LiveMeasures {
  width: number
  height: number
  bitsPerSecond: number
  framesPerSecond: number
  delayMs: number
  roundTripMs: number
  /** From 0 to 1. */
  loss: number
  signal: 'good' | 'fair' | 'poor'
  relayed: boolean
}

/** What a watcher wants of a channel. */
export interface Preferences {
  quality: Quality
  muted: boolean
}

/** What has really arrived of a channel. */
export interface SessionState {
  phase: LivePhase
  /** Changes only with the connection or the channel. Give it to `VideoView`. */
  picture: Picture | null
  /** How far `VideoView` has to turn it, where the receiver does not. */
  turn: Rotation
  /** When the picture on screen was last fresh, by `Date.now()`. Null while there is none. */
  freshAt: number | null
  /** What is arriving. */
  rendition: Rendition | null
  /** Why SD is arriving though HD was chosen. Null during the brief SD start, too. */
  steppedDown: 'slow_link' | 'cannot_decode' | null
  source: ChannelStatus | null
  /** False only while the device says that this channel has none. */
  hasSpeaker: boolean
  measures: LiveMeasures | null
}

export interface LiveState extends SessionState, Preferences {
  channel: number
}

export interface LiveView {
  readonly store: StoreApi<LiveState>
  setQuality: (quality: Quality) => void
  setChannel: (channel: number) => void
  setMuted: (muted: boolean) => void
  retry: () => void
  /** Dropped when no connection is open. */
  steer: (command: PtzCommand) => void
  readonly steeringFaults: Emitter<PtzFault>
  /** Null when the picture is not live. */
  moment: () => Moment | null
}
