import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { adjustable, steppedByKeys } from '@/components/gallery/adjustable'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { secondLabel } from '@/lib/playback/labels'
import { clampTo, covers, firstRecorded } from '@/lib/playback/spans'
import { nearestWithin, viewAround, ZOOM_STEPS } from '@/lib/playback/timeline'
import type { Playback } from '@/lib/playback/use-playback'
import { TimelineDrawing } from './timeline-drawing'

/** A tap this near to a marker means its event, which is itself far thinner than a finger. */
const SNAP_POINTS = 12
const KEY_STEPS_PER_TICK = 12

export function Timeline({ playback: { playhead, day, spans, events } }: { playback: Playback }) {
  const { t } = useTranslation()
  const playedAt = useStore(playhead.store, ({ at }) => clampTo(day, at))
  const [zoom, setZoom] = useState(0)
  const [width, setWidth] = useState(0)
  const [draggedTo, setDraggedTo] = useState<number>()
  const view = viewAround(day, playedAt, zoom)
  const at = draggedTo ?? playedAt
  const msPerPoint = (view.end - view.start) / width
  const timeAt = (x: number) => clampTo(day, view.start + x * msPerPoint)

  function tapAt(x: number) {
    const event = nearestWithin(
      events.filter((time) => covers(day, time)),
      timeAt(x),
      SNAP_POINTS * msPerPoint
    )
    if (event === undefined) playhead.seek(timeAt(x))
    else playhead.seekEvent(event)
  }

  function step(by: number) {
    const to = clampTo(day, playedAt + (by * ZOOM_STEPS[zoom]!) / KEY_STEPS_PER_TICK)
    const earlier = spans.filter(({ start }) => start < playedAt - 1000).pop()
    if (by > 0) playhead.seek(firstRecorded(spans, to) ?? to)
    else playhead.seek(earlier && earlier.end < to ? earlier.end : to)
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('timeline-drag')
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onUpdate(({ x }) => setDraggedTo(timeAt(x)))
      .onEnd(({ x }, finished) => finished && playhead.seek(timeAt(x)))
      .onFinalize(() => setDraggedTo(undefined)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }, finished) => finished && tapAt(x))
  )

  return (
    <View className="rounded-lg border border-border bg-panel">
      <View className="flex-row items-center pl-3">
        <Text tabular className="flex-1 font-semibold">
          {secondLabel(at)}
        </Text>
        <IconButton
          icon={ZoomOut}
          label={t('playback.zoomOut')}
          disabled={zoom === 0}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('playback.zoomIn')}
          disabled={zoom === ZOOM_STEPS.length - 1}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...adjustable(step)}
          {...steppedByKeys(step)}
          collapsable={false}
          tabIndex={0}
          aria-label={t('playback.timeline')}
          aria-valuemin={0}
          aria-valuemax={(day.end - day.start) / 1000}
          aria-valuenow={Math.floor((at - day.start) / 1000)}
          aria-valuetext={secondLabel(at)}
          className="mx-3 mb-2 web:cursor-pointer"
          // A screen that is covered by another one measures as empty on the web.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
          <TimelineDrawing {...{ view, zoom, width, spans, events, at }} />
        </View>
      </GestureDetector>
    </View>
  )
}
