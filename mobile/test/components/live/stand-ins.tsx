import { Emitter } from '@homecam/protocol'
import { useEffect } from 'react'
import { create, createStore } from 'zustand'
import type { LiveView } from '@/lib/live'
import type { LiveState } from '@/lib/live/types'
import type { CapturesState } from '@/lib/captures/store'

export const CONNECTING: LiveState = {
  phase: 'connecting',
  picture: null,
  turn: 0,
  freshAt: null,
  channel: 0,
  quality: 'hd',
  rendition: null,
  steppedDown: null,
  source: null,
  muted: true,
  hasSpeaker: true,
  measures: null,
}
export const MOMENT = { channel: 0, at: 1234 }

const store = createStore(() => CONNECTING)

export const view: LiveView = {
  store,
  setQuality: (quality) => store.setState({ quality }),
  setChannel: (channel) => store.setState({ channel }),
  setMuted: (muted) => store.setState({ muted }),
  retry: jest.fn(),
  steer: jest.fn(),
  steeringFaults: new Emitter(),
  moment: () => (store.getState().phase === 'live' ? MOMENT : null),
}

export const useCaptures = create<CapturesState>(() => ({ recordings: {}, transfers: {} }))

export const captures = {
  takeSnapshot: jest.fn(),
  startRecording: jest.fn(),
  stopRecording: jest.fn(),
  setWifiOnly: jest.fn(),
  useRecording: (deviceId: string) => useCaptures((state) => state.recordings[deviceId]),
  useTransfer: (mediaId: string) => useCaptures((state) => state.transfers[mediaId]),
}

export const video = { rendered: jest.fn(), mounted: jest.fn() }

export function VideoView(props: object) {
  video.rendered(props)
  useEffect(() => void video.mounted(), [])
  return null
}
