import type { RefObject } from 'react'
import type { View, ViewProps } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { zoomBy, type Size, type Zoom } from './zoom'

const STEP = 1.5

export interface ZoomTarget {
  zoom: SharedValue<Zoom>
  frame: Size
  picture: Size
}

interface ZoomInputs {
  /** Lets the surface zoom without touch gestures. */
  props: ViewProps
  /** The surface's corner, in the coordinates in which a pinch reports its focus. */
  pinchOrigin(): { left: number; top: number }
}

export type UseZoomInputs = (surface: RefObject<View | null>, target: ZoomTarget) => ZoomInputs

export function stepZoom(zoom: Zoom, direction: 'in' | 'out') {
  return zoomBy(zoom, direction === 'in' ? STEP : 1 / STEP, { x: 0, y: 0 })
}
