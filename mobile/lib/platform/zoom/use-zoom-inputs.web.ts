import { useEffect } from 'react'
import {
  NO_ZOOM,
  panBy,
  pointAt,
  stepZoom,
  zoomBy,
  type Point,
  type UseZoomInputs,
  type Zoom,
} from './zoom'

const WHEEL_PIXELS_PER_DOUBLING = 300
/** Browsers report a trackpad pinch as a fine wheel with the Control key down. */
const PINCH_PIXELS_PER_DOUBLING = 70
const PIXELS_PER_LINE = 33
const ARROW_SHIFTS: Record<string, Point> = {
  ArrowLeft: { x: 0.1, y: 0 },
  ArrowRight: { x: -0.1, y: 0 },
  ArrowUp: { x: 0, y: 0.1 },
  ArrowDown: { x: 0, y: -0.1 },
}

export const useZoomInputs: UseZoomInputs = (surface, { zoom, frame, picture }) => {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement
    const onWheel = (event: WheelEvent) => {
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) return
      event.preventDefault()
      const { left, top } = element.getBoundingClientRect()
      const focus = pointAt(event.clientX - left, event.clientY - top, frame, picture)
      zoom.set(zoomBy(zoom.get(), wheelFactor(event), focus))
    }
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.ctrlKey || event.metaKey || event.altKey) return
      const next = zoomAfterKey(zoom.get(), event.key)
      if (!next) return
      event.preventDefault()
      event.stopPropagation()
      zoom.set(next)
    }
    element.addEventListener('wheel', onWheel, { passive: false })
    element.addEventListener('keydown', onKeyDown)
    return () => {
      element.removeEventListener('wheel', onWheel)
      element.removeEventListener('keydown', onKeyDown)
    }
  }, [surface, zoom, frame, picture])

  return {
    props: { role: 'img', tabIndex: 0 },
    pinchOrigin: () => (surface.current as unknown as HTMLElement).getBoundingClientRect(),
  }
}

function wheelFactor({ deltaY, deltaMode, ctrlKey }: WheelEvent) {
  const pixels = deltaMode === WheelEvent.DOM_DELTA_PIXEL ? deltaY : deltaY * PIXELS_PER_LINE
  return 2 ** (-pixels / (ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING))
}

function zoomAfterKey(zoom: Zoom, key: string) {
  if (key === '+' || key === '=') return stepZoom(zoom, 'in')
  if (key === '-') return stepZoom(zoom, 'out')
  if (key === '0') return NO_ZOOM
  const shift = ARROW_SHIFTS[key]
  return shift && zoom.scale > 1 ? panBy(zoom, shift) : null
}
