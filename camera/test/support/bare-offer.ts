import type { PeerConnection } from 'node-datachannel'

/**
 * An offer with no candidates. Given some, the camera can finish its handshake while its answer
 * is still being applied, and libdatachannel then rejects a fingerprint that it has not yet stored.
 */
export function bareOffer(peer: PeerConnection) {
  peer.setLocalDescription('offer')
  return peer.localDescription()!.sdp.replace(/^a=(candidate|end-of-candidates).*\r\n/gm, '')
}
