import { palettes, type Palette } from './tokens'
import { useIsDark } from './use-is-dark'

/** For props that take a colour and no class name. */
export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light
}
