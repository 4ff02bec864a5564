import type { Device } from '@homecam/protocol'
import type { LiveState } from '@/lib/live/types'

const USUAL_ASPECT_RATIO = 16 / 9

/** The device list knows the source before the connection does, so nothing moves on arrival. */
export function sourceOf(state: LiveState, device: Device) {
  return state.source ?? device.channels[state.channel]
}

export function aspectRatioOf(state: LiveState, device: Device) {
  const size = state.source?.size ?? device.channels[state.channel]?.size
  return size ? size.width / size.height : USUAL_ASPECT_RATIO
}

/** What stands in for the live picture. A recorder's thumbnail may be of any of its channels. */
export function stillOf(state: LiveState, device: Device): 'last_frame' | 'thumbnail' | 'nothing' {
  if (state.picture && state.freshAt !== null) return 'last_frame'
  return state.channel === 0 && device.channels.length < 2 ? 'thumbnail' : 'nothing'
}

/** When that still was taken, or null when there is none. */
export function stillTimeOf(state: LiveState, device: Device) {
  const still = stillOf(state, device)
  if (still === 'last_frame') return state.freshAt
  return still === 'thumbnail' && device.thumbnailAt ? Date.parse(device.thumbnailAt) : null
}

/** The fault that explains the present phase, if one does. */
export function faultOf(state: LiveState, device: Device) {
  if (state.phase === 'source_fault') return sourceOf(state, device)?.fault ?? 'failed'
  return state.phase === 'device_offline' ? device.offlineCause : null
}
