import { useColorScheme } from 'react-native'
import { palettes, type Palette } from './tokens'

/** For props that take a colour and no class name. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light
}
