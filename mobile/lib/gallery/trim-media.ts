import { UserError } from '@homecam/protocol'
import { withFile } from '@/lib/captures/items'
import { files } from '@/lib/files'
import { formatBytes } from '@/lib/format'
import { i18n } from '@/lib/i18n'
import { readClip, trimmedBytes, writeTrim } from '@/lib/mp4'
import { galleryStorage } from './gallery-storage'
import { addMedia, findMedia, type NewMedia } from './library'
import { mediaFileName, posterName, type LocalMedia } from './media'
import { newId } from './new-id'
import type { Span } from './use-clip-player'

/** The file of a copy being written, so that a killed app leaves no hidden file. */
const PENDING_KEY = 'pending-trim'

export function openClip(media: LocalMedia) {
  return withFile(files, media.fileName, readClip)
}

/** Adds the span as a new item, dated from its own first frame. The original is only read. */
export async function trimMedia(media: LocalMedia, { start, end }: Span, poster?: Uint8Array) {
  const clip = await openClip(media)
  const range = { startSec: start, endSec: end }
  const bytes = trimmedBytes(clip, range)
  if (bytes > (await files.freeBytes())) {
    throw new UserError(i18n.t('gallery.trim.noRoom', { size: formatBytes(bytes) }))
  }

  // The original is dated from the tap, which came some seconds after its first frame.
  const createdAt = new Date(clip.capturedAt + start * 1000).toISOString()
  const hasPoster = poster !== undefined
  const copy = { ...media, id: newId(), createdAt, bytes, durationSec: end - start, hasPoster }
  return addOnceWritten({ ...copy, state: 'complete', stoppedBy: undefined }, async (fileName) => {
    await withFile(files, media.fileName, (source) =>
      withFile(files, fileName, (target) => writeTrim(clip, source, target, range))
    )
    if (poster) await withFile(files, posterName(copy.id), (file) => file.write(0, poster))
  })
}

/** The item appears with its files whole, or nothing of it stays. */
export async function addOnceWritten(media: NewMedia, write: (fileName: string) => Promise<void>) {
  const fileName = mediaFileName(media)
  galleryStorage.set(PENDING_KEY, fileName)
  try {
    await write(fileName)
    return addMedia(media)
  } finally {
    await removeUnfinishedTrim()
  }
}

export async function removeUnfinishedTrim() {
  const fileName = galleryStorage.getString(PENDING_KEY)
  if (fileName === undefined) return
  const id = fileName.slice(0, fileName.indexOf('/'))
  if (!findMedia(id)) {
    await files.remove(fileName)
    await files.remove(posterName(id))
  }
  galleryStorage.remove(PENDING_KEY)
}
