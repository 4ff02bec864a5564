import type {
  ChannelStatus,
  DetectionType,
  Emitter,
  Orientation,
  Rendition,
  Rotation,
} from '@homecam/protocol'
import type { Address } from '../address'
import type { PanTilt } from '../ptz/pan-tilt'
import type { AudioFrame, VideoFrame } from './frames'
import type { Ducker } from './live-sound'
import type { Picture } from './picture'
import type { WarmBuffer } from './warm-buffer'

/** Keeps a stream running. One that is made only on demand stops after its last release. */
export interface Lease<F extends VideoFrame | AudioFrame> {
  buffer: WarmBuffer<F>
  release(): void
}

/** One source, opened once. Its buffers outlive every restart and change of the source. */
export interface Channel {
  readonly status: ChannelStatus
  readonly statusChanges: Emitter<ChannelStatus>
  /** Full-quality H.264 for snapshots and recordings. It may have B-frames. */
  readonly original: WarmBuffer<VideoFrame>
  /** AAC for recordings. Empty when the source has no sound. */
  readonly aac: WarmBuffer<AudioFrame>
  /** Frames are never turned. Whatever shows or stores one applies this, through `rotationOf`. */
  readonly rotation: Rotation
  readonly panTilt: PanTilt
  /** Fires once for each press that the source reports. Only an ONVIF doorbell does. */
  readonly doorbellPresses: Emitter
  /** Takes effect at once. Only a flip is re-encoded. */
  orient(orientation: Orientation): void
  /** Puts them in the status, from where they reach Device Settings. */
  reportFailedDetections(types: DetectionType[]): void
  /** A stream for the live picture, never with B-frames. */
  video(rendition: Rendition): Lease<VideoFrame>
  /**
   * Upright pictures of what the camera sent, in its substream if that is alive, for one watcher.
   * Without one, none are made.
   */
  watchPictures(watcher: ((picture: Picture) => void) | undefined): void
  /** 20 ms Opus packets for live sound. */
  opus(): Lease<AudioFrame>
  /** For one talk at a time. Recordings keep their level. */
  ducker(): Ducker
  /** The main stream, with its login. An ONVIF source has none until it has answered. */
  rtspAddress(): Address | undefined
  close(): Promise<void>
}
