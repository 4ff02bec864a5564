import { PICTURE_GAP_MS, ReelReader, type Rotation } from '@homecam/protocol'
import { aacFormat } from '../media/aac'
import { AccessUnitReader, parameterSetsIn } from '../media/access-units'
import type { Channel } from '../media/channel'
import type { AudioFormat, AudioFrame, VideoFormat, VideoFrame } from '../media/frames'
import { splitNals } from '../media/nal'

/** The card keeps whole milliseconds, so a frame's time can come back this far off. */
const ROUNDING_MS = 2

/**
 * A reel of a few seconds that covers `at`, or else the first after it, and where it starts and
 * ends on the camera's clock. Nothing when there is none, or when it cannot be read.
 */
export type ReadCard = (
  at: number
) => Promise<{ reel: Uint8Array; start: number; end: number } | undefined>

/** Footage that has left a channel's buffer. It opens with a keyframe. */
export interface CardFrames {
  video: VideoFrame[]
  audio: AudioFrame[]
  end: number
}

/** Takes frames back from the card, for a tap that reached the camera late. */
export class Backfill {
  constructor(
    private channel: Channel,
    private readCard: ReadCard
  ) {}

  /** Whether the buffer starts after `at`, so that only the card can have that moment. */
  holds(at: number) {
    return at + ROUNDING_MS < (this.channel.original.oldest?.at ?? Infinity)
  }

  /** From the last keyframe at or before `at`, or else the first after it, up to the buffer. */
  async from(at: number): Promise<CardFrames | undefined> {
    const piece = await this.readCard(at)
    if (!piece || !this.holds(piece.start)) return undefined
    const { video, audio } = framesOf(piece.reel, piece.start)
    if (!video[0]?.key) return undefined
    const inBuffer = video.find((frame) => frame.key && !this.holds(frame.at))
    if (!inBuffer) return { video, audio, end: piece.end }
    const end = inBuffer.at
    const before = audio.filter((frame) => frame.at < end)
    return { video: video.slice(0, video.indexOf(inBuffer)), audio: before, end }
  }

  /** With the last frame before `at`, also when a kill has cost the card that very moment. */
  async upTo(at: number) {
    let fromCard = await this.from(at - PICTURE_GAP_MS)
    while (fromCard && fromCard.end <= at) {
      const next = await this.after(fromCard)
      if (!next || next.video[0]!.at > at) break
      fromCard = next
    }
    return fromCard
  }

  /** Nothing when the buffer has what follows, or the card has no more. */
  async after({ end }: CardFrames) {
    return this.holds(end) ? this.from(end + ROUNDING_MS) : undefined
  }
}

/** Leaves out the frames from before the source was lost, when that was before `at`. */
export function sinceGap(frames: VideoFrame[], at: number) {
  const resumed = frames.findIndex((frame) => frame.at >= at)
  const lastBefore = frames[resumed - 1]
  const wasLost = lastBefore && frames[resumed]!.key && at - lastBefore.at > PICTURE_GAP_MS
  return wasLost ? frames.slice(resumed) : frames
}

/** `start` is the reel's start on today's clock, which is not its own if an earlier run wrote it. */
function framesOf(reel: Uint8Array, start: number) {
  const reader = new ReelReader(0)
  reader.push(reel)
  const units = new AccessUnitReader('h264')
  const video: VideoFrame[] = []
  const audio: AudioFrame[] = []
  let shift = 0
  let storedRotation: Rotation = 0
  let soundFormat: AudioFormat | undefined
  for (let record = reader.next(); record; record = reader.next()) {
    const { kind, shape } = record
    const data = Buffer.from(record.data)
    const times = { at: record.at + shift, decodeAt: record.decodeAt + shift }
    if (kind === 'clip') {
      if (Math.abs(start - record.at) > ROUNDING_MS) shift = start - record.at
      units.read(parameterSetsIn(data))
    }
    if (kind === 'rotation') storedRotation = shape[0] as Rotation
    if (kind === 'sound') soundFormat = aacFormat(data)
    if (kind === 'audio' && soundFormat) {
      audio.push({ ...times, key: true, data, format: soundFormat })
    }
    const unit = (kind === 'keyframe' || kind === 'frame') && units.read(splitNals(data))
    if (!unit) continue
    const format = { ...(unit.format as VideoFormat), storedRotation }
    video.push({ ...times, key: kind === 'keyframe', data: unit.data, format })
  }
  return { video, audio }
}
