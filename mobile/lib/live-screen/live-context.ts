import type { Device } from '@homecam/protocol'
import { createContext, useContext } from 'react'
import type { LiveView } from '@/lib/live'

export const LiveContext = createContext<{ device: Device; view: LiveView } | null>(null)

/** The device on screen and its connection. Neither changes with the picture's status. */
export function useLive() {
  return useContext(LiveContext)!
}
