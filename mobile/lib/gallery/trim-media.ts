import { UserError } from '@homecam/protocol'
import { withFile } from '@/lib/captures/items'
import { files } from '@/lib/files'
import { formatBytes } from '@/lib/format'
import { i18n } from '@/lib/i18n'
import { readClip, trimmedBytes, writeTrim } from '@/lib/mp4'
import { addOnceWritten } from './library'
import { posterName, type LocalMedia } from './media'
import { newId } from './new-id'
import type { Span } from './use-clip-player'

/** A gap that ends at the copy's first keyframe may seem to reach this far past it. */
const ROUNDING_SEC = 0.05

/**
 * The file has its first frame's date to the second, and the item more exactly. An item further off
 * than that was dated by the tap.
 */
export async function openClip(media: LocalMedia) {
  const clip = await withFile(files, media.fileName, readClip)
  const dated = Date.parse(media.createdAt)
  return Math.abs(dated - clip.capturedAt) < 1000 ? { ...clip, capturedAt: dated } : clip
}

/** Adds the span as a new item, dated from its own first frame. The original is only read. */
export async function trimMedia(media: LocalMedia, { start, end }: Span, poster?: Uint8Array) {
  const clip = await openClip(media)
  const range = { startSec: start, endSec: end }
  const bytes = trimmedBytes(clip, range)
  if (bytes > (await files.freeBytes())) {
    throw new UserError(i18n.t('gallery.trim.noRoom', { size: formatBytes(bytes) }))
  }

  const createdAt = new Date(clip.capturedAt + start * 1000).toISOString()
  const hasPoster = poster !== undefined
  const copy = { ...media, id: newId(), createdAt, bytes, durationSec: end - start, hasPoster }
  return addOnceWritten(
    { ...copy, ...lossesIn(media, { start, end }), state: 'complete' },
    async (fileName) => {
      await withFile(files, media.fileName, (source) =>
        withFile(files, fileName, (target) => writeTrim(clip, source, target, range))
      )
      if (poster) await withFile(files, posterName(copy.id), (file) => file.write(0, poster))
    }
  )
}

/** What holds for the span alone. */
function lossesIn({ gaps = [], missingStartSec }: LocalMedia, { start, end }: Span) {
  const inside = gaps.flatMap(({ atSec, durationSec }) => {
    const [from, to] = [Math.max(atSec, start), Math.min(atSec + durationSec, end)]
    return to - from > ROUNDING_SEC ? { atSec: from - start, durationSec: to - from } : []
  })
  return {
    gaps: inside.length > 0 ? inside : undefined,
    missingStartSec: start === 0 ? missingStartSec : undefined,
    stoppedBy: undefined,
  }
}
