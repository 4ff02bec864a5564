import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Scissors from 'lucide-react-native/icons/scissors'
import Share from 'lucide-react-native/icons/share'
import { use, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { TitlePlace } from '@/components/ui/toast-host'
import { formatBytes } from '@/lib/base/format'
import { goBack } from '@/lib/base/navigation'
import { cn } from '@/lib/base/theme/cn'
import { useTask } from '@/lib/base/use-task'
import { channelLabel, momentLabel } from '@/lib/gallery/describe'
import { isFinished, type LocalMedia } from '@/lib/gallery/media'
import { share } from '@/lib/gallery/share'
import { ViewerButton, ViewerIcon } from './action-button'
import { adjustable } from './adjustable'
import { DeleteAction } from './delete-action'
import { ViewerBars } from './page-frame'
import { SaveAction } from './save-action'

/** Beside a clip's three other actions, Share needs this much to have its icon before its label. */
const WIDE_SHARE_POINTS = 390

/** In a narrower header, the arrows would leave the title no room. */
const ONE_ROW_POINTS = 520

interface HeaderProps {
  media: LocalMedia
  index: number
  count: number
  /** Absent while the viewer must stay on this item. */
  onStep?(by: number): void
  children?: ReactNode
}

export function ViewerHeader({ children, ...props }: HeaderProps) {
  const { t } = useTranslation()
  const { overPicture } = use(ViewerBars)
  const { width } = useWindowDimensions()
  const { media } = props
  const channel = channelLabel(media)
  const twoRows = Platform.OS === 'web' && width < ONE_ROW_POINTS && !overPicture
  return (
    <View
      className={cn(
        'px-3',
        overPicture ? 'absolute inset-x-0 top-0 z-10 bg-video/70 py-1' : 'py-3'
      )}>
      <View className={cn('flex-row items-center', overPicture ? 'gap-2' : 'gap-3')}>
        <IconButton variant="overlay" icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
        <TitlePlace>
          <View className="flex-row items-baseline gap-2">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              className="shrink text-on-video">
              {media.deviceName}
            </Text>
            {channel && (
              <Text variant="caption" className="shrink-0 text-on-video">
                {channel}
              </Text>
            )}
          </View>
          <Text
            tabular
            variant="caption"
            className={overPicture ? 'text-on-video' : 'text-video-muted'}>
            {momentLabel(media)}
          </Text>
        </TitlePlace>
        {!twoRows && <Position {...props} />}
        {children}
      </View>
      {twoRows && <Position {...props} />}
    </View>
  )
}

/** A browser may have nothing to swipe with. A phone's screen reader takes over swipes, and adjusts. */
function Position({ media, index, count, onStep }: HeaderProps) {
  const { t } = useTranslation()
  const { overPicture } = use(ViewerBars)
  const arrows = Platform.OS === 'web'
  return (
    <View className="flex-row items-center justify-between">
      {arrows && (
        <ViewerIcon
          icon={ChevronLeft}
          label={t('gallery.viewer.newer')}
          disabled={!onStep || index === 0}
          onPress={() => onStep?.(-1)}
        />
      )}
      <View className="items-center">
        <Text
          tabular
          variant="caption"
          className="text-on-video"
          {...(!arrows && onStep && adjustable(onStep))}>
          {t('gallery.viewer.position', { index: index + 1, count })}
        </Text>
        <Text
          tabular
          variant="caption"
          className={cn('min-h-[18px]', overPicture ? 'text-on-video' : 'text-video-muted')}>
          {media.bytes > 0 && formatBytes(media.bytes)}
        </Text>
      </View>
      {arrows && (
        <ViewerIcon
          icon={ChevronRight}
          label={t('gallery.viewer.older')}
          disabled={!onStep || index === count - 1}
          onPress={() => onStep?.(1)}
        />
      )}
    </View>
  )
}

export function ViewerActions({ media, onTrim }: { media: LocalMedia; onTrim(): void }) {
  const { t } = useTranslation()
  const { overPicture } = use(ViewerBars)
  const { busy, run } = useTask()
  const { width, fontScale } = useWindowDimensions()
  const unfinished = !isFinished(media)
  const Action = overPicture ? ViewerIcon : ViewerButton
  const shareProps = {
    icon: Share,
    label: t('gallery.share'),
    busy,
    disabled: unfinished,
    onPress: () => void run(() => share(media)),
  }
  return (
    <View
      className={cn(
        'flex-row items-center',
        !overPicture && 'w-full max-w-lg gap-2 self-center px-4 pb-3 pt-1'
      )}>
      {overPicture ? (
        <ViewerIcon variant="primary" {...shareProps} />
      ) : (
        <Button
          className="mr-1 flex-1 px-1"
          stacked={media.kind === 'clip' && width / fontScale < WIDE_SHARE_POINTS}
          {...shareProps}
        />
      )}
      {media.kind === 'clip' && (
        <Action
          icon={Scissors}
          label={t('gallery.trim.action')}
          disabled={unfinished}
          onPress={onTrim}
        />
      )}
      <SaveAction items={[media]} as={Action} />
      <DeleteAction items={[media]} as={Action} />
    </View>
  )
}
