import { createContext, use } from 'react'
import { create } from 'zustand'
import type { Talk } from './talk'

export const TalkContext = createContext<Talk | null>(null)

/** For whatever covers Live View, and so is outside its context. */
export const useMicrophoneOpen = create(() => false)

export function useTalk() {
  return use(TalkContext)!
}
