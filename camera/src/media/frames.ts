import type { Rotation } from '@homecam/protocol'

export interface VideoFormat {
  codec: 'h264' | 'vp8'
  width: number
  height: number
  /** H.264 only: the AVCDecoderConfigurationRecord, with four-byte lengths. */
  avcC: Buffer
  /** H.264 only: each SPS, then each PPS, without start codes. */
  parameterSets: Buffer[]
  /** Left and right of the source's picture are swapped. */
  mirrored?: boolean
  /** Only in frames that were read back from the card: what turned them upright at the time. */
  storedRotation?: Rotation
}

export interface AudioFormat {
  codec: 'aac' | 'opus' | 'float'
  sampleRate: number
  channels: number
  /** AAC only: the AudioSpecificConfig. */
  config: Buffer
}

export interface Frame<Format> {
  /** When it is shown or heard, on the camera's clock. All of a channel's streams share this. */
  at: number
  /** Equal to `at`, unless the stream has B-frames. It always rises, across restarts too. */
  decodeAt: number
  /** Decoding can start here. Always true for sound. */
  key: boolean
  /** One access unit. H.264 is NAL units with four-byte lengths. */
  data: Buffer
  /** The same object until the stream changes or restarts, which it does only at a keyframe. */
  format: Format
}

export type VideoFrame = Frame<VideoFormat>
export type AudioFrame = Frame<AudioFormat>

/** A source's video as it came, which may need converting before anything else reads it. */
export interface CodedFormat {
  codec: VideoFormat['codec'] | 'hevc'
  parameterSets: Buffer[]
  mirrored?: boolean
}

export type CodedFrame = Frame<CodedFormat>
