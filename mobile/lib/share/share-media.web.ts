import { browserFile, download } from './download'
import type { ShareMedia } from './types'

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
