import type { Option } from 'commander'

export function httpsOptions(): Option[] {
  return []
}
