import { MAX_CLIP_BYTES, MAX_CLIP_FRAMES, type NewRecord, type Rotation } from '@homecam/protocol'
import type { AudioFrame, VideoFormat, VideoFrame } from '../media/frames'
import { joinNals } from '../media/nal'
import { SoundTrack } from './sound-track'

/** Enough of the sound from just before the first keyframe to cover its start. */
const RECENT_SOUND_FRAMES = 4

export interface TimelineOutput {
  append(record: NewRecord): void
  rotationOf(format: VideoFormat): Rotation
  /** Calling the result puts the poster ahead of all later records. */
  addPoster?(at: number): () => void
  /** A clip of this length ends at its next keyframe. */
  clipMs?: number
}

/**
 * Turns frames into a reel's records. A track has one size, one rotation and one format of sound,
 * so a change of those starts the next clip. Any other change travels in the keyframes: each has
 * its own parameter sets, so that a player can seek to it from either side.
 */
export class Timeline {
  private clip?: {
    first: VideoFrame
    rotation: Rotation
    frames: number
    bytes: number
    sound?: SoundTrack
  }
  /** The frames since the last keyframe. */
  private group: VideoFrame[] = []
  private placePoster?: () => void
  private recentSound: AudioFrame[] = []

  constructor(private output: TimelineOutput) {}

  addVideo(frame: VideoFrame) {
    if (frame.key) this.group = []
    this.group.push(frame)
    if (frame.key && this.needsNextClip(frame)) this.startClip(frame.at)
    else this.writeVideo(frame)
  }

  addAudio(frame: AudioFrame) {
    if (!this.clip) {
      this.recentSound = [...this.recentSound, frame].slice(-RECENT_SOUND_FRAMES)
      return
    }
    if (this.clip.sound?.accepts(frame.format) === false) this.startClip(frame.at)
    this.clip.sound ??= new SoundTrack(frame, this.clip.first.at, this.append)
    this.clip.sound.add(frame)
  }

  end(at: number) {
    if (this.clip) this.output.append({ kind: 'end', at })
    this.placePoster?.()
  }

  private needsNextClip({ at, format }: VideoFrame) {
    if (this.clip?.first.format.width !== format.width) return true
    if (this.clip.first.format.height !== format.height) return true
    if (this.clip.rotation !== this.output.rotationOf(format)) return true
    if (at - this.clip.first.at >= (this.output.clipMs ?? Infinity)) return true
    return this.clip.frames >= MAX_CLIP_FRAMES || this.clip.bytes >= MAX_CLIP_BYTES
  }

  /** A clip must open with a keyframe, so after a change of sound it repeats the current group. */
  private startClip(changedAt: number) {
    this.end(changedAt)
    const first = this.group[0]!
    const { width, height, avcC } = first.format
    const rotation = this.output.rotationOf(first.format)
    this.clip = { first, rotation, frames: 0, bytes: 0 }
    this.output.append({ kind: 'clip', at: first.at, shape: [width, height], data: avcC })
    if (rotation) this.output.append({ kind: 'rotation', at: first.at, shape: [rotation, 0] })
    this.placePoster = this.output.addPoster?.(first.at)
    for (const frame of this.group) this.writeVideo(frame)
    for (const frame of this.recentSound.splice(0)) this.addAudio(frame)
  }

  private writeVideo({ key, at, decodeAt, data, format }: VideoFrame) {
    // A frame shown before the clip's first keyframe refers to pictures that the clip lacks.
    if (!this.clip || at < this.clip.first.at) return
    if (!key) return this.append({ kind: 'frame', at, decodeAt, data })
    const whole = Buffer.concat([joinNals(format.parameterSets), data])
    this.append({ kind: 'keyframe', at, decodeAt, data: whole })
  }

  private append = (record: NewRecord) => {
    this.clip!.frames += 1
    this.clip!.bytes += record.data?.length ?? 0
    this.output.append(record)
  }
}
