import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useOwnMedia } from '@/lib/gallery/listing'
import type { LocalMedia } from '@/lib/gallery/media'
import { openViewer } from '@/lib/gallery/viewer'
import { MediaTile } from './media-tile'

const MAX_SHOWN = 12

export function RecentCaptures({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation()
  const items = useOwnMedia({ deviceId }).slice(0, MAX_SHOWN)
  const open = useCallback(({ id }: LocalMedia) => openViewer(id, { deviceId }), [deviceId])
  if (items.length === 0) return null
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="px-4 text-muted">
        {t('gallery.recent')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4">
        {items.map((media) => (
          <View key={media.id} className="w-32">
            <MediaTile media={media} onPress={open} />
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
