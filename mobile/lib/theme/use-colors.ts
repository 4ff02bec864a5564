import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import { palettes, type Palette } from './tokens'

/**
 * For props that take a colour and no class name. The web's `useColorScheme` would miss a change
 * that comes while a component is not subscribed.
 */
export function useColors(): Palette {
  return useSyncExternalStore(subscribe, currentPalette)
}

function subscribe(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange)
  return () => subscription.remove()
}

function currentPalette() {
  return Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light
}
