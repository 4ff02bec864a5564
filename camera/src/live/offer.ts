import { type MediaDescription, parse } from 'sdp-transform'

export const ARRIVAL_TIMES_URI =
  'http://www.ietf.org/id/draft-holmer-rmcat-transport-wide-cc-extensions-01'
export const PLAYOUT_DELAY_URI = 'http://www.webrtc.org/experiments/rtp-hdrext/playout-delay'
export const ROTATION_URI = 'urn:3gpp:video-orientation'

/** Android offers this profile to every decoder, and decoders take higher ones under it. */
const PREFERRED_PROFILE = '42e01f'
const MAX_ONE_BYTE_EXTENSION_ID = 14
const MAX_PAYLOAD_TYPE = 127

export interface CodecTerms {
  payloadType: number
  /** The payload type for packets that are sent again. */
  repairType?: number
  parameters?: string
}

export interface VideoTerms {
  mid: string
  codecs: { h264?: CodecTerms; vp8?: CodecTerms }
  arrivalTimesId?: number
  playoutDelayId?: number
  rotationId?: number
}

export interface AudioTerms {
  mid: string
  payloadType: number
  /** The viewer listens. */
  wanted: boolean
  talks: boolean
  /** The payload type for the viewer's voice. */
  voiceType?: number
}

/** What a viewer's offer lets the camera send. */
export function readOffer(sdp: string): { video?: VideoTerms; audio?: AudioTerms } {
  const { media } = parse(sdp)
  const video = media.find(({ type }) => type === 'video')
  const audio = media.find(({ type }) => type === 'audio')
  return { video: video && videoTerms(video), audio: audio && audioTerms(audio) }
}

function videoTerms(media: MediaDescription): VideoTerms | undefined {
  const h264s = codecs(media, 'h264').filter((c) => c.parameters?.includes('packetization-mode=1'))
  const h264 = h264s.find((c) => c.parameters?.includes(PREFERRED_PROFILE)) ?? h264s[0]
  const [vp8] = codecs(media, 'vp8')
  if (!h264 && !vp8) return undefined
  const extensionId = (uri: string) =>
    media.ext?.find((ext) => ext.uri === uri && isWithin(ext.value, 1, MAX_ONE_BYTE_EXTENSION_ID))
      ?.value
  return {
    mid: String(media.mid),
    codecs: { h264, vp8 },
    arrivalTimesId: extensionId(ARRIVAL_TIMES_URI),
    playoutDelayId: extensionId(PLAYOUT_DELAY_URI),
    rotationId: extensionId(ROTATION_URI),
  }
}

function audioTerms(media: MediaDescription): AudioTerms | undefined {
  const [opus] = codecs(media, 'opus')
  if (!opus) return undefined
  const { direction = 'sendrecv' } = media
  return {
    mid: String(media.mid),
    payloadType: opus.payloadType,
    wanted: direction === 'sendrecv' || direction === 'recvonly',
    talks: direction === 'sendrecv' || direction === 'sendonly',
    voiceType: codecs(media, 'pcmu')[0]?.payloadType,
  }
}

function codecs(media: MediaDescription, name: string): CodecTerms[] {
  const fits = ({ payload }: { payload: number }) => isWithin(payload, 0, MAX_PAYLOAD_TYPE)
  const options = media.fmtp.filter(fits)
  return media.rtp
    .filter((rtp) => fits(rtp) && String(rtp.codec).toLowerCase() === name)
    .map(({ payload }) => ({
      payloadType: payload,
      repairType: options.find(({ config }) => config === `apt=${payload}`)?.payload,
      parameters: options.find((fmtp) => fmtp.payload === payload)?.config.toString(),
    }))
}

/** The library leaves as text whatever is not a plain number. */
function isWithin(value: number, least: number, most: number) {
  return Number.isInteger(value) && value >= least && value <= most
}
