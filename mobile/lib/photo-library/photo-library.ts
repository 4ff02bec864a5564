import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { files } from '@/lib/files'
import { MIME_TYPES, sharedName } from '@/lib/gallery/media'
import type { PhotoLibrary } from './types'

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
