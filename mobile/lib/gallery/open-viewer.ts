import { router } from 'expo-router'
import type { MediaFilter } from './listing'

/** The viewer pages through what the filter lets in. */
export function openViewer(id: string, filter: MediaFilter) {
  router.push({ pathname: '/media/[id]', params: { id, ...filter } })
}
