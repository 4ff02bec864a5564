import { useStore } from 'zustand'
import type { TalkState } from './talk'
import { useTalk } from './talk-context'

export function useTalkState<Value>(select: (state: TalkState) => Value) {
  return useStore(useTalk().store, select)
}
