import {
  fitInside,
  MAX_SCALE,
  NO_ZOOM,
  panBy,
  pointAt,
  toggleZoom,
  zoomBy,
} from '@/lib/platform/zoom/zoom'

const spotUnder = (zoom, point) => ({
  x: (point.x - zoom.x) / zoom.scale,
  y: (point.y - zoom.y) / zoom.scale,
})

test('the spot under the finger stays there, wherever and however often one zooms in', () => {
  const places = [-0.5, -0.31, 0, 0.12, 0.5]
  for (const factor of [1.01, 1.5, 20]) {
    let zoom = NO_ZOOM
    for (const focus of places.flatMap((x) => places.map((y) => ({ x, y })))) {
      const before = spotUnder(zoom, focus)
      zoom = zoomBy(zoom, factor, focus)
      expect(spotUnder(zoom, focus).x).toBeCloseTo(before.x, 9)
      expect(spotUnder(zoom, focus).y).toBeCloseTo(before.y, 9)
    }
    expect(zoom.scale).toBeGreaterThan(1)
    expect(zoom.scale).toBeLessThanOrEqual(MAX_SCALE)
  }
})

test('zooming out anywhere ends at the whole picture', () => {
  const zoom = zoomBy(zoomBy(NO_ZOOM, 4, { x: 0.5, y: 0.5 }), 0.01, { x: -0.4, y: 0.1 })
  expect([zoom.scale, Math.abs(zoom.x), Math.abs(zoom.y)]).toEqual([1, 0, 0])
})

test('panning stops at the edges of the picture', () => {
  expect(panBy({ scale: 3, x: 0, y: 0 }, { x: 9, y: -9 })).toEqual({ scale: 3, x: 1, y: -1 })
})

test('a double tap zooms in, and the next one undoes it', () => {
  const zoomed = toggleZoom(NO_ZOOM, { x: 0.2, y: 0 })
  expect(zoomed.scale).toBe(2.5)
  expect(toggleZoom(zoomed, { x: 0, y: 0.3 })).toEqual(NO_ZOOM)
})

test('positions are measured on the picture, not on the bars beside it', () => {
  const frame = { width: 800, height: 300 }
  const picture = fitInside(frame, 4 / 3)
  expect(picture).toEqual({ width: 400, height: 300 })
  expect(pointAt(200, 300, frame, picture)).toEqual({ x: -0.5, y: 0.5 })
})
