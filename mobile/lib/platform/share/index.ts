import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { MIME_TYPES, sharedName } from '@/lib/gallery/media'
import { files } from '@/lib/platform/files'
import type { PhotoLibrary, ShareMedia } from './types'

const APPLE_TYPES = { snapshot: 'public.jpeg', clip: 'public.mpeg-4' }

export const shareMedia: ShareMedia = async (media) => {
  const mimeType = MIME_TYPES[media.kind]
  const { uri } = await files.locate(media.fileName, mimeType)
  await shareAsync(uri, { mimeType, UTI: APPLE_TYPES[media.kind], dialogTitle: sharedName(media) })
}

const WRITE_ONLY = true

export const photoLibrary: PhotoLibrary = {
  destination: 'photos',

  async mayAdd() {
    return (await requestPermissionsAsync(WRITE_ONLY, [])).granted
  },

  async add(media) {
    const { uri } = await files.locate(media.fileName, MIME_TYPES[media.kind])
    await Asset.create(uri.slice(0, uri.lastIndexOf('/') + 1) + escaped(sharedName(media)))
  },
}

/** Android reads no file type from an address whose name has any but `a-zA-Z0-9_.-()%`. */
function escaped(name: string) {
  return encodeURIComponent(name).replace(
    /[!'*~]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`
  )
}
