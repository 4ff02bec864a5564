import { viewOf } from '@homecam/protocol'
import type { OpenFile } from '@/lib/platform/files/types'
import { findBoxes, readWords, SECONDS_FROM_1904_TO_1970, WORD_RANGE } from './boxes'
import type { Clip, Track } from './clip'
import { INDEX_SPACE } from './clip-writer'
import { readRotation } from './matrix'
import { readSampleTable } from './sample-table'

const DESCRIPTION_OFFSET = 8
const SIZE_IN_DESCRIPTION = 32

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
