import type { Device } from '@homecam/protocol'
import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { LiveState, LiveView } from '@/lib/live/types'

export const LiveContext = createContext<{ device: Device; view: LiveView } | null>(null)

/** The device on screen and its connection. Neither changes with the picture's status. */
export function useLive() {
  return useContext(LiveContext)!
}

export function useLiveState<Value>(select: (state: LiveState) => Value) {
  return useStore(useLive().view.store, select)
}
