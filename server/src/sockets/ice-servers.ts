import type { IceServer } from '@homecam/protocol'

/** Without a relay, viewers and devices connect directly. No public STUN server is ever named. */
export function iceServers(): IceServer[] {
  return []
}
