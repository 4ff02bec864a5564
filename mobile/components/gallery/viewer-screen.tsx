import { router, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { goBack } from '@/lib/base/navigation'
import { LOW_WINDOW_HEIGHT } from '@/lib/base/theme/tokens'
import { useOwnMedia, type MediaFilter } from '@/lib/gallery/listing'
import { usePaging } from '@/lib/gallery/viewer'
import { useKeys } from '@/lib/platform/use-keys'
import { ViewerBars } from './page-frame'
import { Pager } from './pager'
import { ViewerActions, ViewerHeader } from './viewer-bars'
import { ViewerPage } from './viewer-page'

export function ViewerScreen({ id, filter }: { id: string; filter: MediaFilter }) {
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const focused = useIsFocused()
  const items = useOwnMedia(filter)
  const { current, index, slot, started, step, show } = usePaging(items, id)
  const [zoomedId, setZoomedId] = useState<string>()
  const [trimmingId, setTrimmingId] = useState<string>()
  const [bareId, setBareId] = useState<string>()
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

  const overPicture = width > height && height <= LOW_WINDOW_HEIGHT
  const mayHide = overPicture && !trimming
  const hidden = mayHide && bareId === current.id
  const toggle = mayHide ? () => setBareId(hidden ? undefined : current.id) : undefined
  const actions = !trimming && (
    <ViewerActions media={current} onTrim={() => setTrimmingId(current.id)} />
  )
  return (
    <View
      className="flex-1 bg-video"
      style={{
        paddingTop: insets.top,
        paddingBottom: overPicture ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      {focused && <StatusBar style="light" />}
      <ViewerBars value={{ overPicture, hidden, toggle }}>
        <View className="flex-1">
          {!hidden && (
            <ViewerHeader
              media={current}
              index={index}
              count={items.length}
              onStep={trimming ? undefined : step}>
              {overPicture && actions}
            </ViewerHeader>
          )}
          <Pager
            pages={[items[index - 1], current, items[index + 1]]}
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
          {!overPicture && actions}
        </View>
      </ViewerBars>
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
