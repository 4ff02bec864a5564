import { palettes } from '@/lib/base/theme/tokens'

const on = (grounds, texts) => grounds.flatMap((ground) => texts.map((text) => [text, ground]))
const PAIRS = [
  ...on(['page', 'panel'], ['ink', 'muted', 'accent', 'calm', 'warn']),
  ...on(['accent'], ['on-accent']),
  ...on(['video'], ['on-video', 'video-muted', 'video-accent', 'video-calm', 'video-warn']),
]

test.each(['light', 'dark'])('every %s text colour has a contrast of 4.5', (theme) => {
  const palette = palettes[theme]
  expect(PAIRS.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    []
  )
})

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}
