import type { LocalMedia } from '@/lib/gallery/media'

/** Hands over the file itself. Cancelling resolves like sharing does. */
export type ShareMedia = (media: LocalMedia) => Promise<void>
