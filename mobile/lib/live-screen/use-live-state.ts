import { useStore } from 'zustand'
import type { LiveState } from '@/lib/live/types'
import { useLive } from './live-context'

export function useLiveState<Value>(select: (state: LiveState) => Value) {
  return useStore(useLive().view.store, select)
}
