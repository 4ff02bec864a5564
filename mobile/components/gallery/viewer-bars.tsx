import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Scissors from 'lucide-react-native/icons/scissors'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions, View } from 'react-native'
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
import { adjustable } from './adjustable'
import { DeleteAction } from './delete-action'
import { SaveAction } from './save-action'

/** Beside a clip's three other actions, Share needs this much to have its icon before its label. */
const WIDE_SHARE_POINTS = 390

interface HeaderProps {
  media: LocalMedia
  index: number
  count: number
  onStep(by: number): void
}

export function ViewerHeader({ media, index, count, onStep }: HeaderProps) {
  const { t } = useTranslation()
  // A phone's screen reader takes over swipes, and pages by adjusting the position instead.
  const stepper = Platform.OS !== 'web' && adjustable(onStep)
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
      <View className="items-end">
        <Text tabular variant="caption" className="leading-6 text-on-video" {...stepper}>
          {t('gallery.viewer.position', { index: index + 1, count })}
        </Text>
        <Text tabular variant="caption" className="min-h-[18px] text-video-muted">
          {media.bytes > 0 && formatBytes(media.bytes)}
        </Text>
      </View>
    </View>
  )
}

export function ViewerActions({ media, onTrim }: { media: LocalMedia; onTrim(): void }) {
  const { t } = useTranslation()
  const { busy, run } = useTask()
  const { width, fontScale } = useWindowDimensions()
  const unfinished = !isFinished(media)
  return (
    <View className="w-full max-w-lg flex-row items-center gap-2 self-center px-4 pb-3 pt-1">
      <Button
        className="mr-1 flex-1 px-1"
        stacked={media.kind === 'clip' && width / fontScale < WIDE_SHARE_POINTS}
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
  )
}
