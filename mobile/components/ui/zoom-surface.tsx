import { useRef } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useZoomInputs } from '@/lib/platform/zoom/use-zoom-inputs'
import { panBy, pointAt, toggleZoom, zoomBy, type ZoomTarget } from '@/lib/platform/zoom/zoom'

const DOUBLE_TAP_GAP_MS = 250
const TAP_SLOP = 16

export interface ZoomSurfaceOptions {
  /** The picture's accessible name. */
  label: string
  onTap?: () => void
  onZoomedChange?: (zoomed: boolean) => void
}

type Props = ZoomTarget &
  ZoomSurfaceOptions & { zoomed: boolean; onZoomedChange(zoomed: boolean): void }

export function ZoomSurface(props: Props) {
  const { zoom, frame, picture, zoomed, label, onTap, onZoomedChange } = props
  const surface = useRef<View>(null)
  const { props: inputProps, pinchOrigin } = useZoomInputs(surface, { zoom, frame, picture })
  const lastFocus = useSharedValue({ x: 0, y: 0 })

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (now, before) => {
      if (now !== (before ?? false)) scheduleOnRN(onZoomedChange, now)
    }
  )

  const focusOf = ({ focalX, focalY }: { focalX: number; focalY: number }) => {
    'worklet'
    const { left, top } = pinchOrigin()
    return pointAt(focalX - left, focalY - top, frame, picture)
  }
  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onStart((event) => lastFocus.set(focusOf(event)))
    .onChange((event) => {
      // When one finger lifts, the focus jumps to the other.
      if (event.numberOfPointers < 2) return
      const from = lastFocus.get()
      const to = focusOf(event)
      const scaled = zoomBy(zoom.get(), event.scaleChange, from)
      zoom.set(panBy(scaled, { x: to.x - from.x, y: to.y - from.y }))
      lastFocus.set(to)
    })

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .enabled(zoomed)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      zoom.set(panBy(zoom.get(), { x: changeX / picture.width, y: changeY / picture.height }))
    )

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP_MS)
    .maxDistance(TAP_SLOP * 2)
    .onEnd(({ x, y }, recognised) => {
      if (recognised) zoom.set(withTiming(toggleZoom(zoom.get(), pointAt(x, y, frame, picture))))
    })

  const tap = Gesture.Tap()
    .withTestId('zoom-tap')
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onEnd((_event, recognised) => {
      if (recognised) onTap?.()
    })

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}>
      <View
        ref={surface}
        collapsable={false}
        aria-label={label}
        className="absolute inset-0 web:-outline-offset-2"
        {...inputProps}
      />
    </GestureDetector>
  )
}
