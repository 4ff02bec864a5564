import { useEffect } from 'react'
import { create } from 'zustand'
import { useNetwork } from '@/lib/platform/network'

/** Kept in memory only, so that each run of the app tells once. */
export const useDataNoticeSeen = create(() => false)

const markSeen = () => useDataNoticeSeen.setState(true)

/** The notice counts as seen once it is dismissed, or the live view that showed it is left. */
export function useDataNotice() {
  const mobileData = useNetwork((network) => network.mobileData)
  const seen = useDataNoticeSeen()
  useEffect(() => (mobileData ? markSeen : undefined), [mobileData])
  return { shown: mobileData && !seen, dismiss: markSeen }
}
