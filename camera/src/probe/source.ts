import type { Address } from '../address'
import type { Size } from '../media/encodings'
import { runFfmpeg, words } from '../media/ffmpeg'
import type { CodedFrame, VideoFormat } from '../media/frames'
import { ivfFrame, ivfHeader, ivfInput } from '../media/ivf'
import { sourceFor } from '../source'
import { SourceError, type FeedSink, type Source } from '../source/feed'
import { RtspConnection } from '../source/rtsp/connection'
import { describe } from '../source/rtsp/requests'
import { describeTracks } from '../source/rtsp/tracks'
import { Session, type PictureTraits } from '../source/session'

const WATCH_MS = 20_000
const STEP_MS = 5000
/** Long enough to hear sound, and to see past the keyframe that some cameras send on connecting. */
const ENOUGH_MS = 2500

export interface Survey extends PictureTraits {
  /** As an RTSP camera names them. Other sources do not say. */
  codecs?: { video?: string; sound?: string }
  size?: Size
  framesPerSecond: number
  /** Undefined when no second keyframe came. */
  keyframeSeconds?: number
  hasSound: boolean
  /** The one that an ONVIF camera offers. */
  substream?: Source
}

export function openSource(text: string) {
  return sourceFor(text.trim())
}

/** Watches one connection as the camera program would. Throws a SourceError. */
export async function surveySource(source: Source): Promise<Survey> {
  const watching = new AbortController()
  const seen = { usable: false, hasBFrames: false, hasSound: false }
  const times: number[] = []
  const keyframes: CodedFrame[] = []
  let substream: Source | undefined

  const session = new Session({
    picture(frame, traits) {
      Object.assign(seen, traits)
      times.push(frame.decodeAt)
      if (!frame.key) return
      keyframes.push(frame)
      if (keyframes.length > 1 && frame.decodeAt - times[0]! > ENOUGH_MS) watching.abort()
    },
    sound: () => (seen.hasSound = true),
  })
  const sink: FeedSink = {
    picture: (packet) => session.picture(packet),
    sound: (packet) => session.sound(packet),
    allow() {},
    offerSubstream: (offered) => (substream = offered),
  }

  const timer = setTimeout(() => watching.abort(), WATCH_MS)
  try {
    await source.feed(sink, watching.signal)
    if (keyframes.length === 0) throw new SourceError('silent')
    if (!watching.signal.aborted) throw new SourceError('failed', 'it ended the stream')
  } finally {
    clearTimeout(timer)
  }

  const [last, previous] = keyframes.toReversed()
  const address = source.rtspAddress?.()
  return {
    ...seen,
    codecs: address && (await codecsAt(address, sink)),
    size: last!.format.codec === 'h264' ? (last!.format as VideoFormat) : await decodedSize(last!),
    framesPerSecond: ((times.length - 1) * 1000) / (times.at(-1)! - times[0]!),
    keyframeSeconds: previous && (last!.at - previous.at) / 1000,
    // A stand-in's substream runs only along with its main stream.
    substream: address && substream,
  }
}

/** The frames do not tell, since a format that is left to ffmpeg arrives as H.264. */
async function codecsAt(address: Address, sink: FeedSink) {
  const connection = new RtspConnection(address)
  const timer = setTimeout(() => connection.close(), STEP_MS)
  try {
    const { reply, base } = await describe(connection, address)
    const { video, sound } = describeTracks(reply.body, base, sink)
    return { video: video?.codec, sound: sound?.codec }
  } catch {
    return undefined
  } finally {
    clearTimeout(timer)
    connection.close()
  }
}

async function decodedSize(keyframe: CodedFrame) {
  const { codec } = keyframe.format
  const ffmpeg = runFfmpeg([...ivfInput(codec), ...words('-frames:v 1 -f framecrc pipe:1')])
  const timer = setTimeout(() => void ffmpeg.stop(), STEP_MS)
  let report = ''
  ffmpeg.pipe(1).on('data', (text) => (report += text))
  ffmpeg.pipe(0).end(Buffer.concat([ivfHeader(codec), ivfFrame(keyframe, 0)]))
  await ffmpeg.ended
  clearTimeout(timer)
  const [, width, height] = /^#dimensions 0: (\d+)x(\d+)/m.exec(report) ?? []
  return width ? { width: Number(width), height: Number(height) } : undefined
}
