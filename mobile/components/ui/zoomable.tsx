import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { fitInside, NO_ZOOM, type Size } from '@/lib/zoom/zoom'
import { ZoomSurface, type ZoomSurfaceOptions } from './zoom-surface'

interface ZoomableProps extends ZoomSurfaceOptions {
  /** Fills the frame and keeps its own proportions inside it. */
  children: ReactNode
  /** Of the picture that `children` draws. The frame's own by default. */
  aspectRatio?: number
  /** The zoom is undone when this changes. */
  subject?: string | number
  /** False leaves the gestures out. Turning it on does not remount `children`. */
  interactive?: boolean
}

/** Fills its parent, and zooms by pinch, double tap, wheel, keyboard and screen reader. */
export function Zoomable(props: ZoomableProps) {
  const { children, aspectRatio, subject, interactive = true, ...options } = props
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

  return (
    <View
      testID="zoom-frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one measures as empty on the web.
        if (layout.width > 0 && layout.height > 0) setFrame(layout)
      }}>
      <Animated.View testID="zoom-content" style={[StyleSheet.absoluteFill, transform]}>
        {children}
      </Animated.View>
      {interactive && <ZoomSurface zoom={zoom} frame={frame} picture={picture} {...options} />}
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })
