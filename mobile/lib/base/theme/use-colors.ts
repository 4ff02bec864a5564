import { useIsDark } from '@/lib/platform/system-settings'
import { palettes, type Palette } from './tokens'

/** For props that take a colour and no class name. */
export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light
}
