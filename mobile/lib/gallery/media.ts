import { captureEndSchema } from '@homecam/protocol'
import { z } from 'zod'
import { readableName } from './readable-name'

const count = z.number().nonnegative().catch(0)

const stopReasonSchema = z.enum([
  ...captureEndSchema.exclude(['done']).options,
  'low_storage',
  'write_failed',
  'app_closed',
])
export type StopReason = z.infer<typeof stopReasonSchema>

/** A field that the file can be shown without falls back, so that one bad value hides nothing. */
export const localMediaSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  deviceId: z.string(),
  /** As it was at the capture, since the device can be renamed or removed. */
  deviceName: z.string().catch(''),
  kind: z.enum(['snapshot', 'clip']),
  /** A name in `files`, never a path: an update can move the app's folder. */
  fileName: z.string(),
  createdAt: z.iso.datetime({ offset: true }).catch(new Date(0).toISOString()),
  durationSec: count.nullable().catch(null),
  bytes: count,
  /** Zero until it is known. */
  width: count,
  height: count,
  hasPoster: z.boolean().catch(false),
  /** `on_camera` is still to be fetched, in part or whole. `cut_short` plays, but lacks its end. */
  state: z.enum(['recording', 'on_camera', 'complete', 'cut_short']).catch('cut_short'),
  /** Why a recording stopped by itself, and whether Live View's notice of that was dismissed. */
  stoppedBy: stopReasonSchema.optional().catch(undefined),
  stopDismissed: z.boolean().optional().catch(undefined),
})
export type LocalMedia = z.infer<typeof localMediaSchema>
export type MediaKind = LocalMedia['kind']

export const MIME_TYPES = { snapshot: 'image/jpeg', clip: 'video/mp4' } as const

/**
 * The file has its readable name from the start, in a folder of its own. So a phone shares it
 * where it lies, with no copy that needs room and no move that could lose it.
 */
export function mediaFileName(media: Pick<LocalMedia, 'id' | 'kind' | 'deviceName' | 'createdAt'>) {
  return `${media.id}/${readableName(media)}`
}

export function sharedName({ fileName }: LocalMedia) {
  return fileName.slice(fileName.lastIndexOf('/') + 1)
}

export function posterName(id: string) {
  return `${id}.poster.jpg`
}

export function isFinished({ state }: LocalMedia) {
  return state === 'complete' || state === 'cut_short'
}
