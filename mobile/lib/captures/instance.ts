import { AppState } from 'react-native'
import { create } from 'zustand'
import { i18n } from '@/lib/base/i18n'
import { newId } from '@/lib/base/new-id'
import { showToast } from '@/lib/base/toast'
import * as library from '@/lib/gallery/library'
import { fileLine } from '@/lib/live'
import { files } from '@/lib/platform/files'
import { useNetwork } from '@/lib/platform/network'
import { storage } from '@/lib/platform/storage'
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
