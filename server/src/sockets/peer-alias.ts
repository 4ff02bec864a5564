import { digest } from '../base/crypto'

/**
 * A device never sees the peer id that an app chose, only this alias. It starts with the id of
 * the app's socket, so equal peer ids on two sockets cannot meet.
 */
export function peerAlias(socketId: string, roomId: string, peerId: string) {
  return `${socketId}_${digest(`${peerId} ${roomId}`).slice(0, 24)}`
}

export function socketIdOf(alias: string) {
  return alias.split('_')[0]!
}
