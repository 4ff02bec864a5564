import { readBlob } from '@/lib/platform/files/blocks'
import type { PhotoLibrary, SharedFile, ShareFile } from './types'

/** Safari reads the address only once the user has agreed to the download. */
const ADDRESS_LIFETIME_MS = 5 * 60_000
/** Chromium silently drops downloads beyond ten in a second. */
const DOWNLOAD_GAP_MS = 150

export const shareFile: ShareFile = async (shared) => {
  const file = await browserFile(shared)
  if (!navigator.canShare?.({ files: [file] })) return download(file)
  try {
    await navigator.share({ files: [file] })
  } catch (error) {
    // Anything but a cancel is the browser's refusal, such as Chromium's of a large file.
    if ((error as DOMException).name !== 'AbortError') download(file)
  }
}

export const photoLibrary: PhotoLibrary = {
  destination: 'downloads',

  async mayAdd() {
    return true
  },

  async add(shared) {
    download(await browserFile(shared))
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS))
  },
}

async function browserFile({ fileName, name, mimeType, createdAt }: SharedFile) {
  return new File([await readBlob(fileName)], name, {
    type: mimeType,
    lastModified: Date.parse(createdAt),
  })
}

function download(file: File) {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFETIME_MS)
}
