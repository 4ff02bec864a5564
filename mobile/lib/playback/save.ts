import { rotatedSize, type Device } from '@homecam/protocol'
import { withFile } from '@/lib/captures/items'
import { files } from '@/lib/files'
import { localMediaSchema, posterName, type LocalMedia } from '@/lib/gallery/media'
import { newId } from '@/lib/gallery/new-id'
import { addOnceWritten, trimMedia } from '@/lib/gallery/trim-media'
import { keyframeTimes } from '@/lib/mp4'
import { FootageError, type Footage, type Span } from './footage'
import { removeParts, writeParts, type Part } from './parts'
import { recordsOf } from './records'
import { overlapping } from './spans'
import type { Still } from './still'

/** Dated from when it was recorded. */
export function saveSnapshot(device: Device, at: number, still: Still, poster: Still) {
  const { jpeg, width, height } = still
  const fields = { id: newId(), kind: 'snapshot', bytes: jpeg.length, width, height } as const
  return addOnceWritten(mediaOf(device, at, fields), async (fileName) => {
    await writeFile(fileName, jpeg)
    await writeFile(posterName(fields.id), poster.jpeg)
  })
}

interface Export {
  device: Device
  footage: Footage
  channel: number
  range: Span
  poster: Still
  signal: AbortSignal
}

/** Adds the range to the gallery: as one clip, or as several where the recording breaks. Gives the first. */
export async function exportClip(request: Export) {
  const parts = await writeParts(recordsIn(request))
  try {
    const items = []
    for (const part of overlapping(parts, request.range)) items.push(await addPart(part, request))
    if (!items[0]) throw new FootageError('gone')
    return items[0]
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

function addPart({ id, fileName, clip, start }: Part, { device, range, poster }: Export) {
  const keys = keyframeTimes(clip)
  const span = {
    start: keys.filter((time) => start + time * 1000 <= range.start).pop() ?? 0,
    end: keys.find((time) => start + time * 1000 >= range.end) ?? clip.durationSec,
  }
  const fields = { id, fileName, kind: 'clip', ...rotatedSize(clip, clip.rotation) } as const
  return trimMedia(mediaOf(device, start, fields), span, poster.jpeg)
}

function mediaOf(device: Device, at: number, fields: Partial<LocalMedia>) {
  return localMediaSchema.parse({
    ownerId: device.ownerId,
    deviceId: device.id,
    deviceName: device.name,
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
