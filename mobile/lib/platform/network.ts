import { Emitter } from '@homecam/protocol'
import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo'
import { create } from 'zustand'

/** `offline` means that our server cannot be reached, whatever the internet does. */
export const useNetwork = create(() => ({ offline: false, mobileData: false }))

/** The phone has moved to another network, so its connections are probably dead. */
export const networkChanges = new Emitter()

export function watchNetwork() {
  configure({ reachabilityShouldRun: () => false })
  let known: string | undefined
  return addEventListener((state) => {
    useNetwork.setState({ mobileData: state.type === 'cellular' })
    const previous = known
    known = identify(state)
    if (previous !== undefined && previous !== known) networkChanges.emit()
  })
}

/** NetInfo also reports changes of signal strength and speed, which break nothing. */
function identify({ type, isConnected, details }: NetInfoState) {
  const address = details && 'ipAddress' in details ? details.ipAddress : null
  return `${type} ${isConnected} ${address}`
}
