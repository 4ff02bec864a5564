import {
  openSource,
  SourceError,
  surveySource,
  type Source,
  type Survey,
} from '@homecam/camera/probe'
import { asFailure, fail, ok, warn, type Finding } from './finding'

/** 2 s, and room for a camera that counts its interval in frames and runs a little slow. */
const MAX_KEYFRAME_SECONDS = 2.5
const MAX_SD_PIXELS = 640 * 480
const CODEC_NAMES: Record<string, string> = {
  H264: 'H.264',
  H265: 'H.265',
  JPEG: 'MJPEG',
  'MPEG4-GENERIC': 'AAC',
  PCMA: 'G.711',
  PCMU: 'G.711',
}
const CONVERTED = 'so this computer has to encode the whole picture again'
const ADVICE: Partial<Record<SourceError['fault'], string>> = {
  wrong_password:
    "Use the camera's own RTSP or ONVIF login, and put single quotes around the address.",
  wrong_path: "Look up the stream's path in the camera's manual, or try onvif:// with no path.",
  unreachable: "Check the camera's address and port, and that RTSP or ONVIF is switched on in it.",
  missing: 'Check that the camera is plugged in. `ls /dev/v4l/by-id` lists USB cameras.',
  not_video: 'Give the path of a stream with a picture.',
  silent: 'Set its keyframe interval to 2 s or less, and close other programs that watch it.',
}

export async function checkSource(text: string, substreamText = ''): Promise<Finding[]> {
  const { survey, findings } = await examine(await openSource(text))
  // A refused login is not tried again for the substream, since cameras lock the account.
  if (!survey) return findings
  const substream = substreamText.trim() || survey.substream
  if (substream) return [...findings, ...(await checkSubstream(substream).catch(asFailure))]

  const { size, codecs } = survey
  if (!codecs || !size || size.width * size.height <= MAX_SD_PIXELS) return findings
  const advice = "Give the camera's small stream, of about 640x360, as --substream."
  return [...findings, warn('No substream, so this computer has to encode SD all the time', advice)]
}

async function checkSubstream(given: string | Source) {
  const source = typeof given === 'string' ? await openSource(given) : given
  return (await examine({ ...source, label: `${source.label} (substream)` })).findings
}

async function examine(source: Source) {
  try {
    const survey = await surveySource(source)
    return { survey, findings: describe(source.label, survey) }
  } catch (error) {
    if (!(error instanceof SourceError)) throw error
    return { findings: [fail(error.about(source.label), ADVICE[error.fault])] }
  }
}

function describe(label: string, survey: Survey) {
  const { codecs, size, framesPerSecond, keyframeSeconds, hasBFrames, hasSound } = survey
  const traits = [
    nameOf(codecs?.video) ?? 'read as H.264',
    size ? `${size.width}x${size.height}` : 'size unknown',
    `${Math.round(framesPerSecond)} frames a second`,
    keyframeSeconds ? `a keyframe every ${keyframeSeconds.toFixed(1)} s` : 'no second keyframe',
    hasBFrames ? 'B-frames' : 'no B-frames',
    hasSound ? `${nameOf(codecs?.sound) ?? 'with'} sound` : 'no sound',
  ]
  return [ok(`${label}: ${traits.join(', ')}`), ...adviseOn(survey)]
}

function* adviseOn({ codecs, size, usable, hasBFrames, keyframeSeconds = Infinity }: Survey) {
  if (!size) yield fail('ffmpeg cannot decode its picture', 'Set the camera to H.264.')
  else if (codecs?.video && codecs.video !== 'H264') {
    yield warn(`It is ${nameOf(codecs.video)}, ${CONVERTED}`, 'Set the camera to H.264.')
  } else if (!usable) {
    yield warn(
      `Phones cannot play its kind of picture, ${CONVERTED}`,
      'Choose progressive 8-bit H.264 with square pixels, and switch off intra refresh.'
    )
  }
  if (hasBFrames) {
    yield warn(
      `It has B-frames, ${CONVERTED}, and it comes later`,
      'Switch B-frames off on the camera, or choose the Baseline profile.'
    )
  }
  if (keyframeSeconds > MAX_KEYFRAME_SECONDS) {
    yield warn(
      'Its keyframes are far apart, and HD can start only at one',
      'Set the keyframe (I-frame) interval to 2 s or less, and switch off any "smart" or "+" codec.'
    )
  }
}

function nameOf(codec: string | undefined) {
  return codec && (CODEC_NAMES[codec] ?? codec)
}
