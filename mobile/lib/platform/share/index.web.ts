import { browserFile, download } from './download'
import type { PhotoLibrary, ShareMedia } from './types'

export const shareMedia: ShareMedia = async (media) => {
  const file = await browserFile(media)
  if (!navigator.canShare?.({ files: [file] })) return download(file)
  try {
    await navigator.share({ files: [file] })
  } catch (error) {
    // Anything but a cancel is the browser's refusal, such as Chromium's of a large file.
    if ((error as DOMException).name !== 'AbortError') download(file)
  }
}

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
