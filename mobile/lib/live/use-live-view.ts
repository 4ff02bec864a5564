import type { Device } from '@homecam/protocol'
import { useCallback, useEffect } from 'react'
import { useWhileInFront } from '@/lib/base/navigation'
import { keepReady, sessionFor, watch } from './sessions'
import type { LiveView } from './types'

/** It streams only while its screen is in front. */
export function useLiveView({ id }: Device): LiveView {
  useEffect(() => keepReady(id), [id])
  useWhileInFront(useCallback(() => watch(id), [id]))
  return sessionFor(id)
}
