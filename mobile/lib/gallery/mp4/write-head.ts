import { AAC_FRAME_SAMPLES, asciiBytes, joinBytes } from '@homecam/protocol'
import {
  box,
  BOX_HEADER_BYTES,
  boxHeader,
  halfWords,
  SECONDS_FROM_1904_TO_1970,
  WORD_RANGE,
  words,
} from './boxes'
import { VIDEO_TIMESCALE, type Clip, type Track } from './clip'
import { IDENTITY_MATRIX, ONE, writeMatrix } from './matrix'
import { writeSampleTable } from './sample-table'

const FULL_VOLUME = 0x100
const VERSION_1 = 1 << 24
const ENABLED_IN_MOVIE = 3
const UNKNOWN_LANGUAGE = 0x55c4
const IN_THIS_FILE = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))))
const FILE_TYPE = box('ftyp', asciiBytes('isom'), words([0x200]), asciiBytes('isomiso2avc1mp41'))

const KINDS = {
  video: { id: 1, handler: 'vide', volume: 0, header: box('vmhd', words([1, 0, 0])) },
  sound: { id: 2, handler: 'soun', volume: FULL_VOLUME, header: box('smhd', words([0, 0])) },
}

/**
 * Everything in front of the samples. With no `fileSize` the media box runs to the end of the
 * file, so the file stays valid while it grows.
 */
export function writeHead(clip: Clip, fileSize?: number) {
  const tracks = [writeTrack(clip, 'video', clip.video)]
  if (clip.sound?.samples.length) tracks.push(writeTrack(clip, 'sound', clip.sound))
  const index = joinBytes([FILE_TYPE, box('moov', movieHeader(clip), ...tracks)])
  const mediaSize = fileSize === undefined ? 0 : Math.max(fileSize - index.length, BOX_HEADER_BYTES)
  return joinBytes([index, boxHeader('mdat', mediaSize)])
}

function movieHeader({ capturedAt, durationSec }: Clip) {
  const seconds = Math.floor(capturedAt / 1000) + SECONDS_FROM_1904_TO_1970
  const time = words([Math.floor(seconds / WORD_RANGE), seconds % WORD_RANGE])
  const nextTrackId = 3
  return box(
    'mvhd',
    words([VERSION_1]),
    time,
    time,
    words([VIDEO_TIMESCALE, 0, Math.round(durationSec * VIDEO_TIMESCALE), ONE]),
    halfWords([FULL_VOLUME, 0, 0, 0, 0, 0]),
    IDENTITY_MATRIX,
    words([0, 0, 0, 0, 0, 0, nextTrackId])
  )
}

function writeTrack(clip: Clip, kind: keyof typeof KINDS, track: Track) {
  const { id, handler, volume, header } = KINDS[kind]
  const { timescale, samples } = track
  const skipped = -samples[0]!.time
  const beforeLast = samples[samples.length - 1]!.time + skipped
  const clipTicks = Math.round(clip.durationSec * timescale)
  const lastDuration = kind === 'video' ? Math.max(clipTicks - beforeLast, 1) : AAC_FRAME_SAMPLES
  const mediaTicks = beforeLast + lastDuration
  const playedTicks = kind === 'video' ? clipTicks : Math.min(clipTicks, mediaTicks - skipped)
  const played = Math.round((playedTicks / timescale) * VIDEO_TIMESCALE)
  const size = kind === 'video' ? [clip.width * ONE, clip.height * ONE] : [0, 0]
  return box(
    'trak',
    box(
      'tkhd',
      words([ENABLED_IN_MOVIE, 0, 0, id, 0, played, 0, 0]),
      halfWords([0, 0, volume, 0]),
      kind === 'video' ? writeMatrix(clip) : IDENTITY_MATRIX,
      words(size)
    ),
    box('edts', box('elst', words([0, 1, played, skipped, ONE]))),
    box(
      'mdia',
      box('mdhd', words([0, 0, 0, timescale, mediaTicks]), halfWords([UNKNOWN_LANGUAGE, 0])),
      box('hdlr', words([0, 0]), asciiBytes(handler), words([0, 0, 0]), Uint8Array.of(0)),
      box('minf', header, IN_THIS_FILE, writeSampleTable(track, lastDuration))
    )
  )
}
