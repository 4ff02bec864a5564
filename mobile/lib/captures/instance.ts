import { AppState } from 'react-native'
import { create } from 'zustand'
import { files } from '@/lib/files'
import * as library from '@/lib/gallery/library'
import { newId } from '@/lib/gallery/new-id'
import { i18n } from '@/lib/i18n'
import { fileLine } from '@/lib/live'
import { useNetwork } from '@/lib/network'
import { storage } from '@/lib/storage'
import { showToast } from '@/lib/toast'
import { Captures } from './captures'
import { TRANSFER_LIMITS } from './environment'
import { JobStore } from './job'
import type { CapturesState } from './types'

export const captures = new Captures({
  files,
  library,
  jobs: new JobStore(storage),
  fileLine,
  onMobileData: () => useNetwork.getState().mobileData,
  inBackground: () => AppState.currentState === 'background',
  notify: (notice, device) => showToast(i18n.t(`captures.${notice}`, { device })),
  newId,
  now: () => Date.now(),
  limits: TRANSFER_LIMITS,
})

export const useCaptures = create<CapturesState>(() => ({ recordings: {}, transfers: {} }))
captures.changes.on(useCaptures.setState)
