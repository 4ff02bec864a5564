import { shareAsync } from 'expo-sharing'
import { files } from '@/lib/files'
import { MIME_TYPES, sharedName } from '@/lib/gallery/media'
import type { ShareMedia } from './types'

const APPLE_TYPES = { snapshot: 'public.jpeg', clip: 'public.mpeg-4' }

export const shareMedia: ShareMedia = async (media) => {
  const mimeType = MIME_TYPES[media.kind]
  const { uri } = await files.locate(media.fileName, mimeType)
  await shareAsync(uri, { mimeType, UTI: APPLE_TYPES[media.kind], dialogTitle: sharedName(media) })
}
