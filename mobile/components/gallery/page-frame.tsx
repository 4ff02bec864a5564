import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import type { LocalMedia } from '@/lib/gallery/media'

interface Props {
  media: LocalMedia
  footer?: ReactNode
  children: ReactNode
}

/** One layout for every page of the viewer, so that the picture keeps its place in a swipe. */
export function PageFrame({ media, footer, children }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <View className="flex-1">
        {children}
        {media.state === 'cut_short' && (
          <Badge
            variant="overlay"
            icon={CircleAlert}
            className="absolute top-2 max-w-full self-center"
            label={t('gallery.viewer.cut_short')}
          />
        )}
      </View>
      {media.stoppedBy && (
        <Text variant="caption" className="px-4 pt-2 text-center text-video-muted">
          {t(`captures.stoppedBy.${media.stoppedBy}`)}
        </Text>
      )}
      <View className="min-h-[60px] w-full max-w-3xl justify-center self-center px-3">
        {footer}
      </View>
    </>
  )
}
