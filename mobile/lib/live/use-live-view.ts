import type { Device } from '@homecam/protocol'
import { useEffect } from 'react'
import { sessionFor, watch } from './sessions'
import type { LiveView } from './types'

export function useLiveView({ id }: Device): LiveView {
  useEffect(() => watch(id), [id])
  return sessionFor(id)
}
