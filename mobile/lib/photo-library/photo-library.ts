import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { files } from '@/lib/files'
import { MIME_TYPES } from '@/lib/gallery/media'
import type { PhotoLibrary } from './types'

const WRITE_ONLY = true

export const photoLibrary: PhotoLibrary = {
  destination: 'photos',

  async mayAdd() {
    return (await requestPermissionsAsync(WRITE_ONLY, [])).granted
  },

  async add(media) {
    const { uri } = await files.locate(media.fileName, MIME_TYPES[media.kind])
    await Asset.create(uri)
  },
}
