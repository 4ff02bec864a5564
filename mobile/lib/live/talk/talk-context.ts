import { createContext, use } from 'react'
import type { Talk } from './talk'

export const TalkContext = createContext<Talk | null>(null)

export function useTalk() {
  return use(TalkContext)!
}
