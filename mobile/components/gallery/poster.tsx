import { Image } from 'expo-image'
import Film from 'lucide-react-native/icons/film'
import Picture from 'lucide-react-native/icons/image'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { isFinished, MIME_TYPES, posterName, type LocalMedia } from '@/lib/gallery/media'
import { useFileUri } from '@/lib/platform/files/use-file-uri'

/** Fills its parent. */
export function Poster({ media, fit = 'cover' }: { media: LocalMedia; fit?: 'cover' | 'contain' }) {
  const name = posterSource(media)
  const { uri, missing } = useFileUri(name, MIME_TYPES.snapshot)
  if (name === null || missing) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon as={media.kind === 'clip' ? Film : Picture} tone="video-muted" />
      </View>
    )
  }
  return (
    <Image
      source={uri}
      alt=""
      recyclingKey={name}
      contentFit={fit}
      // A copy in the disk cache would outlive the capture's deletion.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  )
}

function posterSource(media: LocalMedia) {
  if (media.hasPoster) return posterName(media.id)
  return media.kind === 'snapshot' && isFinished(media) ? media.fileName : null
}
