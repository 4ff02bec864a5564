import type { LocalMedia } from '@/lib/gallery/media'

/** Hands over the file itself. Cancelling resolves like sharing does. */
export type ShareMedia = (media: LocalMedia) => Promise<void>

export interface PhotoLibrary {
  readonly destination: 'photos' | 'downloads'
  /** Asks the user if need be, and only for the right to add. */
  mayAdd(): Promise<boolean>
  add(media: LocalMedia): Promise<void>
}
