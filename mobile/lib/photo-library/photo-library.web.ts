import { browserFile, download } from '@/lib/share/download'
import type { PhotoLibrary } from './types'

/** Chromium silently drops downloads beyond ten in a second. */
const DOWNLOAD_GAP_MS = 150

export const photoLibrary: PhotoLibrary = {
  destination: 'downloads',

  async mayAdd() {
    return true
  },

  async add(media) {
    download(await browserFile(media))
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS))
  },
}
