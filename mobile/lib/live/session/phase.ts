import type { ChannelStatus, Device } from '@homecam/protocol'
import type { LivePhase } from '@/lib/live/types'

export interface Evidence {
  fresh: boolean
  hasHadPicture: boolean
  connected: boolean
  phoneOffline: boolean
  /** The server has said for a while that the camera is not connected to it. */
  unreachable: boolean
  /** The user has just asked for another try, whose outcome is still open. */
  retrying: boolean
  channelIsMissing: boolean
  status: Device['status'] | undefined
  source: ChannelStatus | null
}

/** What the phone sees for itself outranks what the server last said. */
export function phaseOf(evidence: Evidence): LivePhase {
  const { fresh, connected, phoneOffline, unreachable, status, source } = evidence
  const trying = evidence.hasHadPicture ? 'reconnecting' : 'connecting'
  if (fresh) return 'live'
  if (evidence.channelIsMissing) return 'no_channel'
  if (!connected && evidence.retrying) return trying
  if (!connected && phoneOffline) return 'phone_offline'
  if (!connected && unreachable) return 'device_offline'
  if (source?.fault) return 'source_fault'
  if (!connected && status === 'offline') return 'device_offline'
  return connected && source && !source.size ? 'source_starting' : trying
}
