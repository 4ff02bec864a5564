import type { NewRecord } from '@homecam/protocol'
import type { AudioFrame, VideoFrame } from '../media/frames'
import { SoundTrack } from './sound-track'

/** Enough of the sound from just before the first keyframe to cover its start. */
const RECENT_SOUND_FRAMES = 4

export interface TimelineOutput {
  append(record: NewRecord): void
  clipStarted(at: number): void
}

/**
 * Turns frames into a reel's records. Many players cannot follow a change of format inside one
 * MP4, so each change starts the next clip.
 */
export class Timeline {
  private clip?: { first: VideoFrame; sound?: SoundTrack }
  /** The frames since the last keyframe. */
  private group: VideoFrame[] = []
  private recentSound: AudioFrame[] = []

  constructor(private output: TimelineOutput) {}

  addVideo(frame: VideoFrame) {
    if (frame.key) this.group = []
    this.group.push(frame)
    if (frame.key && !this.clip?.first.format.avcC.equals(frame.format.avcC))
      this.startClip(frame.at)
    else this.writeVideo(frame)
  }

  addAudio(frame: AudioFrame) {
    if (!this.clip) {
      this.recentSound = [...this.recentSound, frame].slice(-RECENT_SOUND_FRAMES)
      return
    }
    if (this.clip.sound?.accepts(frame.format) === false) this.startClip(frame.at)
    this.clip.sound ??= new SoundTrack(frame, this.clip.first.at, this.output.append)
    this.clip.sound.add(frame)
  }

  end(at: number) {
    if (this.clip) this.output.append({ kind: 'end', at })
  }

  /** A clip must open with a keyframe, so after a change of sound it repeats the current group. */
  private startClip(changedAt: number) {
    this.end(changedAt)
    const first = this.group[0]!
    const { width, height, avcC } = first.format
    this.clip = { first }
    this.output.append({ kind: 'clip', at: first.at, shape: [width, height], data: avcC })
    this.output.clipStarted(first.at)
    for (const frame of this.group) this.writeVideo(frame)
    for (const frame of this.recentSound.splice(0)) this.addAudio(frame)
  }

  private writeVideo({ key, at, decodeAt, data }: VideoFrame) {
    // A frame shown before the clip's first keyframe refers to pictures that the clip lacks.
    if (!this.clip || at < this.clip.first.at) return
    this.output.append({ kind: key ? 'keyframe' : 'frame', at, decodeAt, data })
  }
}
