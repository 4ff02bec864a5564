import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { PixelRatio, Platform, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { fitInside, MAX_SCALE, NO_ZOOM, type Size } from '@/lib/platform/zoom/zoom'
import { ZoomSurface, type ZoomSurfaceOptions } from './zoom-surface'

interface ZoomableProps extends ZoomSurfaceOptions {
  /** Fills the frame and keeps its own proportions inside it. */
  children: ReactNode
  /** Of the picture that `children` draws. The frame's own by default. */
  aspectRatio?: number
  /** Of a live video. Android draws one with only as many pixels as its view is laid out with. */
  pixelWidth?: number
  /** The zoom is undone when this changes. */
  subject?: string | number
  /** False leaves the gestures out. Turning it on does not remount `children`. */
  interactive?: boolean
}

/** Fills its parent, and zooms by pinch, double tap, wheel, keyboard and screen reader. */
export function Zoomable(props: ZoomableProps) {
  const { children, aspectRatio, pixelWidth = 0, subject, interactive = true, ...options } = props
  const [zoomed, setZoomed] = useState(false)
  const zoom = useSharedValue(NO_ZOOM)
  useEffect(() => zoom.set(NO_ZOOM), [zoom, subject])
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 })
  const picture = useMemo(
    () => (aspectRatio ? fitInside(frame, aspectRatio) : frame),
    [frame, aspectRatio]
  )
  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get()
    return {
      transform: [{ translateX: x * picture.width }, { translateY: y * picture.height }, { scale }],
    }
  })
  const detail =
    zoomed && Platform.OS === 'android' ? pixelWidth / (picture.width * PixelRatio.get()) : 1

  function reportZoomed(now: boolean) {
    setZoomed(now)
    options.onZoomedChange?.(now)
  }

  return (
    <View
      testID="zoom-frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one measures as empty on the web.
        if (layout.width > 0 && layout.height > 0) setFrame(layout)
      }}>
      <Animated.View testID="zoom-content" style={[StyleSheet.absoluteFill, transform]}>
        <View
          testID="zoom-canvas"
          collapsable={false}
          style={
            detail > 1 ? oversized(frame, Math.min(detail, MAX_SCALE)) : StyleSheet.absoluteFill
          }>
          {children}
        </View>
      </Animated.View>
      {interactive && (
        <ZoomSurface
          zoom={zoom}
          frame={frame}
          picture={picture}
          {...options}
          zoomed={zoomed}
          onZoomedChange={reportZoomed}
        />
      )}
    </View>
  )
}

/** Laid out larger than the frame, and scaled down to fill it exactly. */
function oversized({ width, height }: Size, factor: number) {
  return {
    position: 'absolute',
    left: (width * (1 - factor)) / 2,
    top: (height * (1 - factor)) / 2,
    width: width * factor,
    height: height * factor,
    transform: [{ scale: 1 / factor }],
  } as const
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })
