import { AppState } from 'react-native'
import { onAccountChange, useSession } from '@/lib/auth/session'
import { networkChanges, useNetwork } from '@/lib/network'
import { renewTokens } from './client'
import { presentedToken, serverLine } from './server-line'

/** Runs the server's socket, and from its state says whether the phone is offline. */
export function keepConnected() {
  const appState = AppState.addEventListener('change', openOrClose)
  const stops = [
    () => appState.remove(),
    onAccountChange(() => {
      serverLine.close()
      useNetwork.setState({ offline: false })
      openOrClose()
    }),
    networkChanges.on(() => {
      if (serverLine.state !== 'closed') serverLine.reconnect()
    }),
    serverLine.changes.on((state) => {
      if (state === 'ready' || state === 'down') useNetwork.setState({ offline: state === 'down' })
    }),
    serverLine.unauthorized.on(renew),
    () => serverLine.close(),
  ]
  openOrClose()
  return () => stops.forEach((stop) => stop())
}

/** iOS is "inactive" under a share sheet or a permission prompt, which must not hang up. */
function openOrClose() {
  if (useSession.getState().user && AppState.currentState !== 'background') serverLine.open()
  else serverLine.close()
}

function renew() {
  // The line keeps dialling, so a refresh that fails is tried again at the next refusal.
  renewTokens(presentedToken()).catch(() => {})
}
