/** Video sits on near-black in both themes, so what is drawn over it never changes. */
const overVideo = {
  video: '#0C0A09',
  'on-video': '#F5EADC',
  'video-muted': '#B9AA98',
  'video-accent': '#D86A4D',
  'video-calm': '#9CAC99',
  'video-warn': '#E0B15E',
}

const light = {
  page: '#F1E8DA',
  panel: '#FDF9F1',
  ink: '#191511',
  muted: '#665F58',
  accent: '#A9422A',
  'on-accent': '#FDF9F1',
  calm: '#4F6350',
  warn: '#7A5410',
  border: '#D6CAB8',
  ...overVideo,
}

export type ColorName = keyof typeof light
export type Palette = Record<ColorName, string>

const dark: Palette = {
  page: '#171310',
  panel: '#211B16',
  ink: '#F5EADC',
  muted: '#B9AA98',
  accent: '#D86A4D',
  'on-accent': '#171310',
  calm: '#9CAC99',
  warn: '#E0B15E',
  border: '#40362D',
  ...overVideo,
}

export const palettes = { light, dark }

/** A phone on its side is at most this high. Classes that start with `low:` apply there. */
export const LOW_WINDOW_HEIGHT = 480
