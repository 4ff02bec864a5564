import { router, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import type { MediaFilter } from '@/lib/gallery/listing'
import { useKeys } from '@/lib/gallery/use-keys'
import { useOwnMedia } from '@/lib/gallery/use-own-media'
import { usePaging } from '@/lib/gallery/use-paging'
import { goBack } from '@/lib/go-back'
import { Pager } from './pager'
import { ViewerActions, ViewerHeader } from './viewer-bars'
import { ViewerPage } from './viewer-page'

export function ViewerScreen({ id, filter }: { id: string; filter: MediaFilter }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const focused = useIsFocused()
  const items = useOwnMedia(filter)
  const { current, index, slot, started, step, show } = usePaging(items, id)
  const [zoomedId, setZoomedId] = useState<string>()
  const [trimmingId, setTrimmingId] = useState<string>()
  const currentId = current?.id
  const trimming = currentId !== undefined && trimmingId === currentId

  useEffect(() => {
    if (!focused || currentId === id) return
    if (currentId) router.setParams({ id: currentId })
    else if (started) goBack()
  }, [id, currentId, started, focused])

  useKeys(
    focused && !trimming
      ? { ArrowLeft: () => step(-1), ArrowRight: () => step(1), Escape: goBack }
      : {}
  )

  if (!current) return started ? <View className="flex-1 bg-video" /> : <NotFound />

  function endTrim(newId?: string) {
    setTrimmingId(undefined)
    if (newId) show(newId)
  }

  const [newer, older] = [items[index - 1], items[index + 1]]
  const arrows = Platform.OS === 'web' && !trimming
  return (
    <View
      className="flex-1 bg-video"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      {focused && <StatusBar style="light" />}
      <ViewerHeader media={current} index={index} count={items.length} onStep={step} />
      <View className="flex-1 justify-center">
        <Pager
          pages={[newer, current, older]}
          slot={slot}
          enabled={!trimming && zoomedId !== current.id}
          onStep={step}
          renderPage={(media, isCurrent) => (
            <ViewerPage
              // A clip that was cut short can still be completed, which makes it another file.
              key={media.state}
              media={media}
              active={isCurrent && focused}
              trimming={trimming}
              onTrimEnd={endTrim}
              onZoomedChange={(zoomed) => setZoomedId(zoomed ? media.id : undefined)}
            />
          )}
        />
        {arrows && newer && (
          <IconButton
            variant="overlay"
            className="absolute bottom-16 left-3 md:bottom-auto"
            icon={ChevronLeft}
            label={t('gallery.viewer.newer')}
            onPress={() => step(-1)}
          />
        )}
        {arrows && older && (
          <IconButton
            variant="overlay"
            className="absolute bottom-16 right-3 md:bottom-auto"
            icon={ChevronRight}
            label={t('gallery.viewer.older')}
            onPress={() => step(1)}
          />
        )}
      </View>
      {!trimming && <ViewerActions media={current} onTrim={() => setTrimmingId(current.id)} />}
    </View>
  )
}

function NotFound() {
  const { t } = useTranslation()
  return (
    <Screen back title={t('common.tabs.gallery')}>
      <EmptyState
        icon={ImageOff}
        title={t('gallery.viewer.goneTitle')}
        message={t('gallery.viewer.goneMessage')}
      />
    </Screen>
  )
}
