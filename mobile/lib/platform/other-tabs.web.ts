import type { WatchOtherTabs } from './other-tabs'
import { galleryStorage } from './storage'

const MMKV_PREFIX = `${galleryStorage.id}\\`

export const watchOtherTabs: WatchOtherTabs = (listener) => {
  window.addEventListener('storage', ({ key }) => {
    if (key === null) listener(null)
    else if (key.startsWith(MMKV_PREFIX)) listener(key.slice(MMKV_PREFIX.length))
  })
}
