import { UserError } from '@homecam/protocol'
import { formatBytes } from '@/lib/base/format'
import { i18n } from '@/lib/base/i18n'
import { newId } from '@/lib/base/new-id'
import { withFile } from '@/lib/platform/files/with-file'
import { files } from '@/lib/platform/files'
import { addOnceWritten } from './library'
import { posterName, type LocalMedia } from './media'
import { readClip, trimmedBytes, writeTrim } from './mp4'
import type { Span } from './viewer'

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

export type Edge = 'start' | 'end'

/** Indexes into the times at which a clip can be cut: its keyframes, then its end. */
export type Cut = Record<Edge, number>

export function nearestStop(stops: number[], seconds: number) {
  const distances = stops.map((stop) => Math.abs(stop - seconds))
  return distances.indexOf(Math.min(...distances))
}

export function nearestEdge(stops: number[], cut: Cut, seconds: number): Edge {
  return seconds < (stops[cut.start]! + stops[cut.end]!) / 2 ? 'start' : 'end'
}

/** The edges never meet, so something is always kept. */
export function moveEdge(stops: number[], cut: Cut, edge: Edge, index: number): Cut {
  const [lowest, highest] = edge === 'start' ? [0, cut.end - 1] : [cut.start + 1, stops.length - 1]
  return { ...cut, [edge]: Math.min(Math.max(index, lowest), highest) }
}
