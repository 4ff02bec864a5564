import { parse as parseSdp, type MediaDescription } from 'sdp-transform'
import { aacFormat } from '../../media/aac'
import { splitAtStartCodes } from '../../media/nal'
import type { FeedSink } from '../feed'
import { aacDepacketizer, g711Depacketizer, rtpReader, videoDepacketizer } from './rtp'

const STATIC_PAYLOADS: Record<number, string> = { 0: 'PCMU', 8: 'PCMA' }
const PARAMETER_SETS = ['sprop-parameter-sets', 'sprop-vps', 'sprop-sps', 'sprop-pps']

export interface Track {
  codec: string
  uri: string
  /** Takes the track's RTP packets. Undefined for a format that is left to ffmpeg. */
  read?: (packet: Buffer) => void
}

/** The first video and sound in a stream's description, and the address that plays them. */
export function describeTracks(sdp: string, base: string, sink: FeedSink) {
  const description = parseSdp(sdp)
  const track = (type: string): Track | undefined => {
    const media = description.media.find((each) => each.type === type)
    if (!media) return undefined
    const { payloadType, codec, rate, channels } = formatsOf(media)[0]!
    const options = parseOptions(media.fmtp.find((each) => each.payload === payloadType)?.config)
    const narrowband = rate === 8000 && channels === 1
    const depacketizer = depacketizerFor(codec, options, narrowband, sink)
    const read = depacketizer && rtpReader(rate, depacketizer)
    return { codec, uri: resolveControl(base, media.control), read }
  }
  return {
    video: track('video'),
    sound: track('audio'),
    uri: resolveControl(base, description.control),
  }
}

/** A track's formats, the camera's favourite first. */
export function formatsOf(media: MediaDescription) {
  return String(media.payloads)
    .trim()
    .split(/\s+/)
    .map((text) => {
      const payloadType = parseInt(text)
      const rtp = media.rtp.find((each) => each.payload === payloadType)
      return {
        payloadType,
        codec: String(rtp?.codec ?? STATIC_PAYLOADS[payloadType]).toUpperCase(),
        rate: Number(rtp?.rate) || (media.type === 'video' ? 90_000 : 8000),
        channels: Number(rtp?.encoding ?? 1),
      }
    })
}

function depacketizerFor(
  codec: string,
  options: Map<string, string>,
  narrowband: boolean,
  sink: FeedSink
) {
  if (codec === 'H264' || codec === 'H265') {
    const sets = PARAMETER_SETS.flatMap((name) => options.get(name)?.split(',') ?? [])
    const nals = sets.flatMap((text) => splitAtStartCodes(Buffer.from(text, 'base64')))
    return videoDepacketizer(codec === 'H264' ? 'h264' : 'hevc', nals, sink.picture)
  }
  if ((codec === 'PCMA' || codec === 'PCMU') && narrowband) {
    return g711Depacketizer({ codec: codec === 'PCMA' ? 'alaw' : 'mulaw' }, sink.sound)
  }
  if (codec !== 'MPEG4-GENERIC' || options.get('sizelength') !== '13') return undefined
  const format = aacFormat(Buffer.from(options.get('config') ?? '', 'hex'))
  return format && aacDepacketizer(format, sink.sound)
}

function parseOptions(text = '') {
  const pairs = [...String(text).matchAll(/(?<![\w-])([\w-]+)=([^;\s]*)/g)]
  return new Map(pairs.map(([, name, value]) => [name!.toLowerCase(), value!]))
}

/** Cameras expect the parts to be joined, even after a query, and not resolved as a URL would be. */
export function resolveControl(base: string, control: string | number = '*') {
  const part = String(control).trim()
  if (part === '*') return base
  if (/^rtsps?:\/\//i.test(part)) return part
  return `${base.replace(/\/$/, '')}/${part}`
}
