import { AAC_FRAME_SAMPLES, asciiBytes, joinBytes, viewOf, type Rotation } from '@homecam/protocol'
import type { OpenFile } from '@/lib/platform/files/types'
import {
  BOX_HEADER_BYTES,
  SECONDS_FROM_1904_TO_1970,
  WORD_RANGE,
  box,
  boxHeader,
  findBoxes,
  halfWords,
  readWords,
  words,
} from './boxes'
import { INDEX_SPACE, VIDEO_TIMESCALE, type Clip, type Track } from './clip'
import { readSampleTable, writeSampleTable } from './sample-table'

const FULL_VOLUME = 0x100
const VERSION_1 = 1 << 24
const ENABLED_IN_MOVIE = 3
const UNKNOWN_LANGUAGE = 0x55c4
const IN_THIS_FILE = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))))
const FILE_TYPE = box('ftyp', asciiBytes('isom'), words([0x200]), asciiBytes('isomiso2avc1mp41'))

const DESCRIPTION_OFFSET = 8
const SIZE_IN_DESCRIPTION = 32

/** In 16.16 fixed point. */
const ONE = 0x10000
/** In the 2.30 fixed point of a matrix's last column. */
const LAST_COLUMN_ONE = 0x40000000
const MATRIX_IN_TRACK_HEADER = 40

const IDENTITY_MATRIX = writeMatrix({ rotation: 0, width: 0, height: 0 })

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

/** Reads the index of a clip that this app wrote. Rejects anything else. */
export async function readClip(file: OpenFile): Promise<Clip> {
  const moov = descend(await file.read(0, INDEX_SPACE), 'moov')
  const [, high = 0, low = 0, , , timescale = 1, , ticks = 0] = readWords(descend(moov, 'mvhd'))
  const [video, sound] = findBoxes(moov, 'trak').map(readTrack)
  if (!video?.samples.length) throw new Error('The clip has no picture')
  const clip = {
    capturedAt: (high * WORD_RANGE + low - SECONDS_FROM_1904_TO_1970) * 1000,
    durationSec: ticks / timescale,
    width: viewOf(video.description).getUint16(SIZE_IN_DESCRIPTION),
    height: viewOf(video.description).getUint16(SIZE_IN_DESCRIPTION + 2),
    rotation: readRotation(descend(moov, 'trak', 'tkhd')),
    video,
    sound,
  }
  if (!isIntact(clip, await file.size())) throw new Error('The clip is damaged')
  return clip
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

/** Turns the picture and moves it back to the origin, as a phone's own camera writes it. */
function writeMatrix({ rotation, width, height }: Pick<Clip, 'rotation' | 'width' | 'height'>) {
  const [cos, sin, x, y] = (
    {
      0: [1, 0, 0, 0],
      90: [0, 1, height, 0],
      180: [-1, 0, width, height],
      270: [0, -1, 0, width],
    } as const
  )[rotation]
  return words([...[cos, sin, 0, -sin, cos, 0, x, y].map((value) => value * ONE), LAST_COLUMN_ONE])
}

function isIntact({ durationSec, rotation, video, sound }: Clip, fileSize: number) {
  const isReadable = ({ timescale, samples }: Track) =>
    timescale > 0 && samples.every(({ offset, size }) => offset + size <= fileSize)
  const tracks = sound ? [video, sound] : [video]
  return Number.isFinite(durationSec) && rotation % 90 === 0 && tracks.every(isReadable)
}

function readTrack(trak: Uint8Array): Track {
  const [, , , skipped = 0] = readWords(descend(trak, 'edts', 'elst'))
  const [, , , timescale = 1] = readWords(descend(trak, 'mdia', 'mdhd'))
  const stbl = descend(trak, 'mdia', 'minf', 'stbl')
  return {
    timescale,
    description: descend(stbl, 'stsd').slice(DESCRIPTION_OFFSET),
    samples: readSampleTable(stbl, 0 - skipped),
  }
}

function descend(bytes: Uint8Array, ...path: string[]) {
  return path.reduce((parent, type) => {
    const [child] = findBoxes(parent, type)
    if (!child) throw new Error(`The clip's index lacks its ${type} box`)
    return child
  }, bytes)
}

function readRotation(trackHeader: Uint8Array) {
  const matrix = viewOf(trackHeader.subarray(MATRIX_IN_TRACK_HEADER))
  const radians = Math.atan2(matrix.getInt32(4), matrix.getInt32(0))
  return ((Math.round((radians * 180) / Math.PI) + 360) % 360) as Rotation
}
