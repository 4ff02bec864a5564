import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useRef, useState } from 'react'
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native'

/**
 * Fills its parent, and keeps its place under another screen. A browser gives a covered screen no
 * size, and FlashList would take every row to have none. So it is left out for that time.
 */
export function LongList<Row>(props: Omit<FlashListProps<Row>, 'onLoad' | 'onScroll'>) {
  const list = useRef<FlashListRef<Row>>(null)
  const place = useRef<{ index: number; viewOffset: number }>(null)
  const [covered, setCovered] = useState(false)

  function remember({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (!list.current || nativeEvent.layoutMeasurement.height === 0) return
    const index = list.current.getFirstVisibleIndex()
    const top = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0)
    place.current = { index, viewOffset: nativeEvent.contentOffset.y - top }
  }

  function restore() {
    if (!place.current) return
    const index = Math.min(place.current.index, (props.data?.length ?? 0) - 1)
    void list.current?.scrollToIndex({ ...place.current, index })
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setCovered(nativeEvent.layout.width === 0)}>
      {!covered && (
        <FlashList
          ref={list}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={remember}
          onLoad={restore}
          {...props}
        />
      )}
    </View>
  )
}
