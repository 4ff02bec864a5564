import { captureEndSchema, channelIndexSchema } from '@homecam/protocol'
import { format } from 'date-fns/format'
import { z } from 'zod'

const count = z.number().nonnegative().catch(0)

const stopReasonSchema = z.enum([
  ...captureEndSchema.exclude(['done']).options,
  'low_storage',
  'write_failed',
  'app_closed',
])
export type StopReason = z.infer<typeof stopReasonSchema>

const gapSchema = z.object({ atSec: z.number().nonnegative(), durationSec: z.number().positive() })
export type Gap = z.infer<typeof gapSchema>

/** A field that the file can be shown without falls back, so that one bad value hides nothing. */
export const localMediaSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  deviceId: z.string(),
  /** As it was at the capture, since the device can be renamed or removed. */
  deviceName: z.string().catch(''),
  /** Only for a device with several. */
  channel: channelIndexSchema.optional().catch(undefined),
  kind: z.enum(['snapshot', 'clip']),
  /** A name in `files`, never a path: an update can move the app's folder. */
  fileName: z.string(),
  /** The time of its first frame. Until the camera has named that, the tap's. */
  createdAt: z.iso.datetime({ offset: true }).catch(new Date(0).toISOString()),
  durationSec: count.nullable().catch(null),
  bytes: count,
  /** Zero until it is known. */
  width: count,
  height: count,
  hasPoster: z.boolean().catch(false),
  /** Where in the file the picture was lost, and for how long. In order. */
  gaps: z.array(gapSchema).optional().catch(undefined),
  /** How long after the tap the first frame is, when the tapped moment could not be had. */
  missingStartSec: z.number().positive().optional().catch(undefined),
  /**
   * `asked` is not confirmed by the camera, and may not exist. `on_camera` is still to be fetched,
   * in part or whole. `cut_short` plays, but lacks its end. `failed` never arrived, and has no file.
   */
  state: z
    .enum(['asked', 'recording', 'on_camera', 'complete', 'cut_short', 'failed'])
    .catch('cut_short'),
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
export function mediaFileName(media: Named & { id: string }, isTaken?: (name: string) => boolean) {
  let number = 1
  while (isTaken?.(readableName(media, number))) number++
  return `${media.id}/${readableName(media, number)}`
}

export function sharedName({ fileName }: Pick<LocalMedia, 'fileName'>) {
  return fileName.slice(fileName.lastIndexOf('/') + 1)
}

export function posterName(id: string) {
  return `${id}.poster.jpg`
}

export function isFinished({ state }: LocalMedia) {
  return state === 'complete' || state === 'cut_short'
}

/** The camera has confirmed it, and more of it is to come. */
export function isArriving({ state }: LocalMedia) {
  return state === 'recording' || state === 'on_camera'
}

const EXTENSIONS = { snapshot: 'jpg', clip: 'mp4' }
/** With four bytes to a character, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 50

const MARKUP = /<\/?[a-z]+>/gi
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu
const SEPARATORS = /[/\\|]/g
/** What a file system refuses, and what changes its meaning in a file's address. */
const UNSAFE = /[\p{Cc}<>:"?*%#^`{}[\]]/gu
/** Windows reserves these before a dot, whatever follows. */
const RESERVED = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) ?\./i

export type Named = Pick<LocalMedia, 'kind' | 'deviceName' | 'channel' | 'createdAt'>

/** Such as `Porch 2027-01-06 14.03.22.mp4` or `Shed CH2 2027-01-06 14.03.22 (2).jpg`, in the phone's zone. */
export function readableName(media: Named, number = 1) {
  const channel = media.channel !== undefined && `CH${media.channel + 1}`
  const time = format(media.createdAt, 'yyyy-MM-dd HH.mm.ss')
  const words = [safeText(media.deviceName), channel, time, number > 1 && `(${number})`]
  return `${words.filter(Boolean).join(' ')}.${EXTENSIONS[media.kind]}`
}

function safeText(text: string) {
  const cleaned = text
    .normalize('NFC')
    .replace(MARKUP, '')
    .replace(INVISIBLE, '')
    .replace(SEPARATORS, '-')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/^[-.~ ]+/, '')
    .replace(RESERVED, '$1-')
  return [...cleaned].slice(0, MAX_CHARACTERS).join('').trim()
}
