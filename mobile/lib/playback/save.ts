import { rotatedSize, type Device } from '@homecam/protocol'
import { newId } from '@/lib/base/new-id'
import { withFile } from '@/lib/platform/files/with-file'
import { withExifDate } from '@/lib/gallery/exif'
import { addOnceWritten } from '@/lib/gallery/library'
import { localMediaSchema, MIME_TYPES, posterName, type LocalMedia } from '@/lib/gallery/media'
import { frameTimes, keyframeTimes } from '@/lib/gallery/mp4'
import { trimMedia } from '@/lib/gallery/trim-media'
import { files } from '@/lib/platform/files'
import { stillOf } from '@/lib/platform/still'
import { POSTER_WIDTH } from '@/lib/platform/still/types'
import { FootageError, type Footage, type Span } from './footage'
import { removeParts, writeParts, type Part } from './parts'
import type { Position } from './playhead'
import { recordsOf } from './records'
import { overlapping } from './spans'

/** A time that a player rounds down must not name the frame before. */
const INTO_FRAME_SEC = 0.001

interface Origin {
  device: Device
  channel: number
}

/** The frame at the position, dated from when that frame was recorded. */
export async function saveSnapshot(origin: Origin, { part, seconds }: Position) {
  const shown = frameTimes(part.clip).filter((time) => time <= seconds + INTO_FRAME_SEC)
  const frameSec = shown.pop() ?? 0
  const at = part.start + frameSec * 1000
  const { width, height, ...still } = await stillOf(part.uri, frameSec + INTO_FRAME_SEC)
  const poster = await posterOf(part, frameSec)
  const jpeg = withExifDate(still.jpeg, at)
  const fields = { id: newId(), kind: 'snapshot', bytes: jpeg.length, width, height } as const
  return addOnceWritten(mediaOf(origin, at, fields), async (fileName) => {
    await writeFile(fileName, jpeg)
    await writeFile(posterName(fields.id), poster)
  })
}

interface Export extends Origin {
  footage: Footage
  range: Span
  signal: AbortSignal
}

/** Adds the range to the gallery: as one clip, or as several where the recording breaks. */
export async function exportClips(request: Export) {
  const parts = await writeParts(recordsIn(request))
  try {
    const items = []
    for (const part of overlapping(parts, request.range)) items.push(await addPart(part, request))
    if (items.length === 0) throw new FootageError('gone')
    return items
  } finally {
    await removeParts(parts)
  }
}

async function* recordsIn({ footage, channel, range, signal }: Export) {
  let at = range.start
  while (at < range.end) {
    const piece = await footage.piece(channel, at, signal)
    yield* recordsOf(piece, signal)
    if (piece.end <= at) return
    at = piece.end
  }
}

async function addPart(part: Part, request: Export) {
  const { id, fileName, clip, start } = part
  const keys = keyframeTimes(clip)
  const span = {
    start: keys.filter((time) => start + time * 1000 <= request.range.start).pop() ?? 0,
    end: keys.find((time) => start + time * 1000 >= request.range.end) ?? clip.durationSec,
  }
  const size = rotatedSize(clip, clip.rotation)
  const media = mediaOf(request, start, { id, fileName, kind: 'clip', gaps: clip.gaps, ...size })
  return trimMedia(media, span, await posterOf(part, span.start))
}

async function posterOf({ fileName }: Part, frameSec: number) {
  const { uri, release } = await files.locate(fileName, MIME_TYPES.clip)
  return (await stillOf(uri, frameSec + INTO_FRAME_SEC, POSTER_WIDTH).finally(release)).jpeg
}

function mediaOf({ device, channel }: Origin, at: number, fields: Partial<LocalMedia>) {
  return localMediaSchema.parse({
    ownerId: device.ownerId,
    deviceId: device.id,
    deviceName: device.name,
    channel: device.channels.length > 1 ? channel : undefined,
    createdAt: new Date(at).toISOString(),
    state: 'complete',
    hasPoster: true,
    fileName: '',
    ...fields,
  })
}

function writeFile(name: string, bytes: Uint8Array) {
  return withFile(files, name, (file) => file.write(0, bytes))
}
