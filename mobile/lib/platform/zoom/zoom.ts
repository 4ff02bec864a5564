import type { RefObject } from 'react'
import type { View, ViewProps } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'

export interface Size {
  width: number
  height: number
}

/** From the frame's centre, in unzoomed picture widths and heights. */
export interface Point {
  x: number
  y: number
}

/** The offset is in the picture's own units, so a zoom shows the same spot in a resized frame. */
export type Zoom = { scale: number; x: number; y: number }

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

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }
export const MAX_SCALE = 8
const DOUBLE_TAP_SCALE = 2.5
const STEP = 1.5

// Worklets are not hoisted, so here each helper comes before its users.

function clamp(value: number, min: number, max: number) {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

/** The largest size of that aspect ratio that fits the frame. */
export function fitInside(frame: Size, aspectRatio: number): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

/** Converts a position in pixels from the frame's top left corner. */
export function pointAt(left: number, top: number, frame: Size, picture: Size): Point {
  'worklet'
  return {
    x: (left - frame.width / 2) / picture.width,
    y: (top - frame.height / 2) / picture.height,
  }
}

/**
 * The zoomed picture always covers its unzoomed place. Centring it between black bars instead
 * would pull it from under the finger.
 */
export function panBy(zoom: Zoom, shift: Point): Zoom {
  'worklet'
  const reach = (zoom.scale - 1) / 2
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + shift.x, -reach, reach),
    y: clamp(zoom.y + shift.y, -reach, reach),
  }
}

/** Keeps whatever is at `focus` in its place. */
export function zoomBy(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet'
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE)
  const growth = scale / zoom.scale - 1
  return panBy(
    { scale, x: zoom.x, y: zoom.y },
    { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth }
  )
}

export function toggleZoom(zoom: Zoom, focus: Point): Zoom {
  'worklet'
  return zoom.scale > 1 ? NO_ZOOM : zoomBy(zoom, DOUBLE_TAP_SCALE, focus)
}

export function stepZoom(zoom: Zoom, direction: 'in' | 'out') {
  return zoomBy(zoom, direction === 'in' ? STEP : 1 / STEP, { x: 0, y: 0 })
}
