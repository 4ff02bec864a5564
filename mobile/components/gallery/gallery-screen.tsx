import { router, useFocusEffect } from 'expo-router'
import Images from 'lucide-react-native/icons/images'
import SearchX from 'lucide-react-native/icons/search-x'
import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { summaryLabel } from '@/lib/gallery/describe'
import {
  applyFilter,
  devicesOf,
  useOwnMedia,
  useSelection,
  type MediaFilter,
} from '@/lib/gallery/listing'
import type { LocalMedia } from '@/lib/gallery/media'
import { openViewer } from '@/lib/gallery/viewer'
import { PanelButton } from './action-button'
import { DeleteAction } from './delete-action'
import { FilterBar } from './filter-bar'
import { MediaGrid } from './media-grid'
import { SaveAction } from './save-action'

export function GalleryScreen() {
  const { t } = useTranslation()
  const own = useOwnMedia()
  if (own.length > 0) return <Captures own={own} />
  return (
    <Screen title={t('common.tabs.gallery')}>
      <EmptyState
        icon={Images}
        title={t('gallery.empty.title')}
        message={t('gallery.empty.message')}>
        <Button label={t('gallery.empty.action')} onPress={() => router.navigate('/')} />
      </EmptyState>
    </Screen>
  )
}

function Captures({ own }: { own: LocalMedia[] }) {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<MediaFilter>({})
  const devices = useMemo(() => devicesOf(own), [own])
  const items = useMemo(() => applyFilter(own, filter), [own, filter])
  const { ids, chosen, toggle, begin, end } = useSelection(items)
  const open = useCallback(({ id }: LocalMedia) => openViewer(id, filter), [filter])
  const selecting = ids !== null

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        end()
        return true
      })
      return () => listener.remove()
    }, [selecting, end])
  )

  return (
    <Screen
      title={selecting ? t('gallery.selected', { count: chosen.length }) : t('common.tabs.gallery')}
      subtitle={summaryLabel(chosen.length > 0 ? chosen : items)}
      actions={
        <Button
          variant="link"
          className="-mr-2 min-h-11 px-2"
          label={t(selecting ? 'common.cancel' : 'gallery.select')}
          onPress={selecting ? end : begin}
        />
      }>
      <FilterBar filter={filter} devices={devices} onChange={setFilter} />
      {items.length > 0 ? (
        <MediaGrid
          key={`${filter.kind} ${filter.deviceId}`}
          items={items}
          selectedIds={ids}
          onOpen={open}
          onToggle={toggle}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('gallery.noMatch.title')}
          message={t('gallery.noMatch.message')}>
          <Button label={t('gallery.noMatch.action')} onPress={() => setFilter({})} />
        </EmptyState>
      )}
      {selecting && items.length > 0 && (
        <View className="flex-row gap-2 border-t border-border px-4 py-2">
          <Button
            variant="link"
            className="-ml-2 px-2"
            label={t(chosen.length === items.length ? 'gallery.selectNone' : 'gallery.selectAll')}
            onPress={() => toggle(items)}
          />
          <SaveAction items={chosen} as={PanelButton} onDone={end} />
          <DeleteAction items={chosen} as={PanelButton} onDone={end} />
        </View>
      )}
    </Screen>
  )
}
