import type { Device } from '@homecam/protocol'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { FlatList, useWindowDimensions, View, type ScaledSize, type ViewToken } from 'react-native'
import { usePreconnect } from '@/lib/live'
import { DeviceCard } from './device-card'

const TWO_COLUMNS_FROM = 600
const THREE_COLUMNS_FROM = 1000
const VIEWABILITY = { itemVisiblePercentThreshold: 10 }

interface Props {
  devices: Device[]
  empty: ReactElement
  refreshing: boolean
  onRefresh(): void
}

export function DeviceGrid({ devices, empty, ...refresh }: Props) {
  const columns = columnsFor(useWindowDimensions(), devices.length)
  const [firstVisible, setFirstVisible] = useState(0)
  const [lastVisible, setLastVisible] = useState(Infinity)

  usePreconnect(
    useMemo(
      () => devices.slice(firstVisible, lastVisible + 1),
      [devices, firstVisible, lastVisible]
    )
  )

  const noteVisible = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    // A browser reports none while another screen covers the list. Its connections stay warm.
    if (viewableItems.length === 0) return
    const indexes = viewableItems.map(({ index }) => index ?? 0)
    setFirstVisible(Math.min(...indexes))
    setLastVisible(Math.max(...indexes))
  }, [])

  return (
    <FlatList
      key={columns}
      testID="device-grid"
      data={devices}
      numColumns={columns}
      renderItem={({ item }) => (
        <View className="px-2 pb-4" style={{ width: `${100 / columns}%` }}>
          <DeviceCard device={item} />
        </View>
      )}
      ListEmptyComponent={empty}
      contentContainerClassName="grow px-2"
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={noteVisible}
      {...refresh}
    />
  )
}

/** Up to four devices make a square of large pictures. */
function columnsFor({ width, height }: ScaledSize, deviceCount: number) {
  if (width < TWO_COLUMNS_FROM && width <= height) return 1
  return width >= THREE_COLUMNS_FROM && deviceCount > 4 ? 3 : 2
}
