import CircleEmpty from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { LongList } from '@/components/ui/long-list'
import { Text } from '@/components/ui/text'
import { useNow } from '@/lib/base/use-now'
import { dayLabel } from '@/lib/gallery/describe'
import { gridRows, type GridRow } from '@/lib/gallery/listing'
import type { LocalMedia } from '@/lib/gallery/media'
import { KeepNotice } from './keep-notice'
import { MediaTile } from './media-tile'

const TILE_WIDTH = 190
const MAX_COLUMNS = 6
/** Below this, a tile in three columns has no room for its tags. */
const TWO_COLUMNS_BELOW = 360
const DAY_LABEL_REFRESH_MS = 60_000

interface Props {
  items: LocalMedia[]
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null
  onOpen(media: LocalMedia): void
  onToggle(items: LocalMedia[]): void
}

export function MediaGrid({ items, selectedIds, onOpen, onToggle }: Props) {
  const { width } = useWindowDimensions()
  const fewest = width < TWO_COLUMNS_BELOW ? 2 : 3
  const columns = Math.min(MAX_COLUMNS, Math.max(fewest, Math.round(width / TILE_WIDTH)))
  const rows = useMemo(() => gridRows(items, columns), [items, columns])
  const toggleOne = useCallback((media: LocalMedia) => onToggle([media]), [onToggle])

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.type === 'day')
      return <DayHeader row={row} selectedIds={selectedIds} onToggle={onToggle} />
    return (
      <View className="flex-row px-3.5">
        {row.items.map((media, column) => (
          // Keyed by column, so that a recycled row keeps its tiles' views.
          <View key={column} className="p-0.5" style={{ width: `${100 / columns}%` }}>
            <MediaTile
              media={media}
              checked={selectedIds?.has(media.id)}
              onPress={selectedIds ? toggleOne : onOpen}
              onLongPress={toggleOne}
            />
          </View>
        ))}
      </View>
    )
  }

  return (
    <LongList
      testID="media-grid"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<KeepNotice className="mx-4 mt-1" />}
      contentContainerStyle={{ paddingBottom: 16 }}
    />
  )
}

type DayProps = Pick<Props, 'selectedIds' | 'onToggle'> & { row: Extract<GridRow, { type: 'day' }> }

function DayHeader({ row, selectedIds, onToggle }: DayProps) {
  const { t } = useTranslation()
  const day = dayLabel(row.day, useNow(DAY_LABEL_REFRESH_MS))
  const allIn = row.items.every(({ id }) => selectedIds?.has(id))
  return (
    <View className="min-h-[52px] flex-row items-center pl-4 pr-2 pt-2">
      <Text role="heading" className="flex-1 font-semibold">
        {day}
      </Text>
      {selectedIds && (
        <IconButton
          icon={allIn ? CircleCheck : CircleEmpty}
          variant={allIn ? 'link' : 'ghost'}
          label={t(allIn ? 'gallery.deselectDay' : 'gallery.selectDay', { day })}
          onPress={() => onToggle(row.items)}
        />
      )}
    </View>
  )
}
