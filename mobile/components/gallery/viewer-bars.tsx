import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Scissors from 'lucide-react-native/icons/scissors'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { formatBytes } from '@/lib/format'
import { share } from '@/lib/gallery/actions'
import { momentLabel } from '@/lib/gallery/describe'
import { isFinished, type LocalMedia } from '@/lib/gallery/media'
import { useTask } from '@/lib/gallery/use-task'
import { goBack } from '@/lib/go-back'
import { ViewerButton } from './action-button'
import { DeleteAction } from './delete-action'
import { SaveAction } from './save-action'

export function ViewerHeader(props: { media: LocalMedia; index: number; count: number }) {
  const { media, index, count } = props
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-3 py-3 pl-3 pr-4">
      <IconButton variant="overlay" icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1} className="text-on-video">
          {media.deviceName}
        </Text>
        <Text tabular variant="caption" className="text-video-muted">
          {momentLabel(media)}
        </Text>
      </View>
      <Text tabular variant="caption" className="text-video-muted">
        {t('gallery.viewer.position', { index: index + 1, count })}
      </Text>
    </View>
  )
}

export function ViewerActions({ media, onTrim }: { media: LocalMedia; onTrim(): void }) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const unfinished = !isFinished(media)
  const facts = [
    media.width > 0 && `${media.width} × ${media.height}`,
    media.bytes > 0 && formatBytes(media.bytes),
  ]
  return (
    <View className="w-full max-w-lg gap-2 self-center px-4 pb-3 pt-1">
      <Text tabular variant="caption" className="min-h-[18px] text-center text-video-muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {media.state === 'cut_short' && (
        <Text variant="caption" className="text-center text-video-warn">
          {t('gallery.viewer.cut_short')}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Button
          className="mr-1 flex-1"
          icon={Share}
          label={t('gallery.share')}
          busy={busy}
          disabled={unfinished}
          onPress={() => void run(() => share(media))}
        />
        {media.kind === 'clip' && (
          <ViewerButton
            icon={Scissors}
            label={t('gallery.trim.action')}
            disabled={unfinished}
            onPress={onTrim}
          />
        )}
        <SaveAction items={[media]} as={ViewerButton} />
        <DeleteAction items={[media]} as={ViewerButton} />
      </View>
    </View>
  )
}
