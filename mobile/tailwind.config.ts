import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'
import { LOW_WINDOW_HEIGHT, palettes, type Palette } from './lib/base/theme/tokens'

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])
      ),
    },
    extend: {
      maxWidth: { form: '420px', page: '1200px' },
      screens: { low: { raw: `(max-height: ${LOW_WINDOW_HEIGHT}px)` } },
    },
  },
  future: { hoverOnlyWhenSupported: true },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      })
    ),
  ],
} satisfies Config

function variables(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])
  )
}

function channels(hex: string) {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ')
}
