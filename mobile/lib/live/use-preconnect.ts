import type { Device } from '@homecam/protocol'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { linkTo } from './links'

const PRECONNECTED_DEVICES = 4
/** Hanging up costs time that a tap must not pay, and the user is often back soon. */
const LINGER_MS = 10_000

/** Holds idle connections to the first visible devices, so that a tap needs one message only. */
export function usePreconnect(visible: Device[]) {
  const ids = visible
    .filter(({ status }) => status === 'online')
    .slice(0, PRECONNECTED_DEVICES)
    .map(({ id }) => id)
    .join()

  useFocusEffect(
    useCallback(() => {
      const releases = ids ? ids.split(',').map((id) => linkTo(id).hold('screen')) : []
      return () => void setTimeout(() => releases.forEach((release) => release()), LINGER_MS)
    }, [ids])
  )
}
