import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { files } from '@/lib/platform/files'
import type { PhotoLibrary, ShareFile } from './types'

const APPLE_TYPES = { 'image/jpeg': 'public.jpeg', 'video/mp4': 'public.mpeg-4' }

export const shareFile: ShareFile = async ({ fileName, name, mimeType }) => {
  const { uri } = await files.locate(fileName, mimeType)
  await shareAsync(uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name })
}

const WRITE_ONLY = true

export const photoLibrary: PhotoLibrary = {
  destination: 'photos',

  async mayAdd() {
    return (await requestPermissionsAsync(WRITE_ONLY, [])).granted
  },

  async add({ fileName, name, mimeType }) {
    const { uri } = await files.locate(fileName, mimeType)
    await Asset.create(uri.slice(0, uri.lastIndexOf('/') + 1) + escaped(name))
  },
}

/** Android reads no file type from an address whose name has any but `a-zA-Z0-9_.-()%`. */
function escaped(name: string) {
  return encodeURIComponent(name).replace(
    /[!'*~]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`
  )
}
