import type { Option } from 'commander'

export function storageOptions(): Option[] {
  return []
}
