import { layOut } from '@/lib/live/screen/layout'

const insets = { top: 47, bottom: 34, left: 0, right: 0 }
const layoutOf = (width, height, aspectRatio = 16 / 9, fullScreen = false) =>
  layOut({ window: { width, height, scale: 3, fontScale: 1 }, insets, aspectRatio, fullScreen })

test.each([
  [320, 568, 'stacked'],
  [390, 844, 'stacked'],
  [1024, 1366, 'stacked'],
  [844, 390, 'immersive'],
  [932, 430, 'immersive'],
  [1024, 768, 'wide'],
  [1920, 1080, 'wide'],
])('a window of %i×%i is %s', (width, height, kind) => {
  expect(layoutOf(width, height).kind).toBe(kind)
})

test('full screen gives the picture the whole window', () => {
  expect(layoutOf(1440, 900, 16 / 9, true)).toEqual({
    kind: 'immersive',
    picture: { left: 0, top: 0, width: 1440, height: 900 },
  })
})

describe.each([16 / 9, 4 / 3, 1, 9 / 16, 32 / 9])('a picture of ratio %d', (aspectRatio) => {
  test.each([
    [320, 568],
    [390, 844],
    [820, 1180],
    [1440, 900],
  ])('leaves room for the header and the controls at %i×%i', (width, height) => {
    const { header, picture, panel } = layoutOf(width, height, aspectRatio)
    const isBelow = panel.top >= picture.top + picture.height
    const isBeside = panel.left >= picture.left + picture.width
    expect(header.top).toBe(insets.top)
    expect(picture.top).toBe(header.top + header.height)
    expect(picture.top + picture.height).toBeLessThan(height - insets.bottom)
    expect(isBelow || isBeside).toBe(true)
    expect(panel.height).toBeGreaterThan(200)
    expect([panel.left + panel.width, panel.top + panel.height]).toEqual([width, height])
  })
})
