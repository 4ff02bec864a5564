import { MIME_TYPES, sharedName, type LocalMedia } from '@/lib/gallery/media'
import { readBlob } from '@/lib/platform/files/blocks'

/** Safari reads the address only once the user has agreed to the download. */
const ADDRESS_LIFETIME_MS = 5 * 60_000

export async function browserFile(media: LocalMedia) {
  return new File([await readBlob(media.fileName)], sharedName(media), {
    type: MIME_TYPES[media.kind],
    lastModified: Date.parse(media.createdAt),
  })
}

export function download(file: File) {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFETIME_MS)
}
