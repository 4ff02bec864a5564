import Volume from 'lucide-react-native/icons/volume-2'
import VolumeOff from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Flash } from '@/components/live/flash'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'
import type { Notice } from '@/lib/playback/notice'
import type { Playback } from '@/lib/playback/use-playback'
import type { Saving } from '@/lib/playback/use-saving'
import { PartPlayer } from './part-player'

const RETRIABLE = new Set<Notice>([
  'unreachable',
  'device_silent',
  'storage_unavailable',
  'gone',
  'damaged',
  'failed',
])

interface Props {
  playback: Playback
  saving: Saving
  className: string
}

/** The picture, or in its place the reason why there is none. */
export function Stage({ playback, saving, className }: Props) {
  const { t } = useTranslation()
  const { playhead, notice, retry } = playback
  const state = useStore(playhead.store)
  const parts = new Set([state.upcoming, state.cue?.part])

  return (
    <View testID="playback-picture" className={cn('overflow-hidden bg-video', className)}>
      {[...parts].map(
        (part) => part && <PartPlayer key={part.id} part={part} playhead={playhead} />
      )}
      <Flash shots={saving.shots} />
      {notice === 'loading' && (
        <Spinner size="large" tone="on-video" className="absolute inset-0" />
      )}
      {state.cue && (
        <IconButton
          variant="overlay"
          icon={state.muted ? VolumeOff : Volume}
          label={t(state.muted ? 'gallery.viewer.unmute' : 'gallery.viewer.mute')}
          className="absolute right-2 top-2"
          onPress={() => playhead.store.setState({ muted: !state.muted })}
        />
      )}
      {notice && notice !== 'loading' && (
        <View className="absolute inset-0 items-center justify-center gap-1 bg-video/80 px-4">
          <Text role="alert" variant="heading" className="text-center text-on-video">
            {t(`playback.states.${notice}.title`)}
          </Text>
          <Text className="text-center text-sm text-video-muted">
            {t(`playback.states.${notice}.message`)}
          </Text>
          {RETRIABLE.has(notice) && (
            <Button
              variant="secondary"
              label={t('common.retry')}
              className="mt-2"
              onPress={retry}
            />
          )}
        </View>
      )}
    </View>
  )
}
