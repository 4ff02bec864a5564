import type { LocalMedia } from '@/lib/gallery/media'

export interface PhotoLibrary {
  readonly destination: 'photos' | 'downloads'
  /** Asks the user if need be, and only for the right to add. */
  mayAdd(): Promise<boolean>
  add(media: LocalMedia): Promise<void>
}
