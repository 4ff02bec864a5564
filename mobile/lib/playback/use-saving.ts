import { UserError, rotatedSize, type Device } from '@homecam/protocol'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { newId } from '@/lib/base/new-id'
import { showToast } from '@/lib/base/toast'
import { useTask } from '@/lib/base/use-task'
import { withExifDate } from '@/lib/gallery/exif'
import { addOnceWritten } from '@/lib/gallery/library'
import { localMediaSchema, MIME_TYPES, posterName, type LocalMedia } from '@/lib/gallery/media'
import { frameTimes, keyframeTimes } from '@/lib/gallery/mp4'
import { trimMedia } from '@/lib/gallery/trim-media'
import { files } from '@/lib/platform/files'
import { withFile } from '@/lib/platform/files/with-file'
import { stillOf } from '@/lib/platform/still'
import { POSTER_WIDTH } from '@/lib/platform/still/types'
import { FootageError, problemOf, recordsOf, type Footage, type Span } from './footage'
import { removeParts, writeParts, type Part } from './parts'
import type { Position } from './playhead'
import { overlapping } from './spans'
import type { Playback } from './use-playback'

/** A time that a player rounds down must not name the frame before. */
const INTO_FRAME_SEC = 0.001

interface Origin {
  device: Device
  channel: number
}

interface Export extends Origin {
  footage: Footage
  range: Span
  signal: AbortSignal
}

export type Saving = ReturnType<typeof useSaving>

export function useSaving({ device, footage, channel, playhead }: Playback) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const [shots, setShots] = useState(0)
  const [savedId, setSavedId] = useState<string>()
  const exporting = useRef<AbortController>(null)
  const cancel = () => exporting.current?.abort()
  useEffect(() => cancel, [])

  function report(error: unknown) {
    const cause = t(`playback.states.${problemOf(error)}.message`)
    showToast(error instanceof UserError ? error.message : t('playback.notSaved', { cause }))
  }

  function snapshot() {
    void run(async () => {
      const saving = playhead.readShown((position) => saveSnapshot({ device, channel }, position))
      if (!saving) return showToast(t('playback.noPicture'))
      setShots(shots + 1)
      void impactAsync(ImpactFeedbackStyle.Light)
      setSavedId((await saving).id)
    }).catch(report)
  }

  async function saveRange(range: Span) {
    const { signal } = (exporting.current = new AbortController())
    await run(async () => {
      const clips = await exportClips({ device, channel, footage, range, signal })
      setSavedId(clips[0]!.id)
      const { length } = clips
      showToast(length > 1 ? t('playback.exportedParts', { length }) : t('playback.exported'))
    }).catch((error) => signal.aborted || report(error))
  }

  return { savedId, shots, busy, snapshot, saveRange, cancel }
}

/** The frame at the position, dated from when that frame was recorded. */
async function saveSnapshot(origin: Origin, { part, seconds }: Position) {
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

/** Adds the range to the gallery: as one clip, or as several where the recording breaks. */
async function exportClips(request: Export) {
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
