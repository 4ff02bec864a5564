import {
  APP_SOCKET_PATH,
  ServerLine,
  serverToAppSchema,
  type AppToServer,
  type ServerToApp,
} from '@homecam/protocol'
import { AppState, type AppStateStatus } from 'react-native'
import { onAccountChange, useSession } from '@/lib/base/session'
import { setTimer } from '@/lib/platform/background-timer'
import { networkChanges, useNetwork } from '@/lib/platform/network'
import { renewTokens } from './client'

/** The token of the last hello. A request may have renewed the session's since. */
let presentedToken = ''

/** Open while signed in: see `keepConnected`. */
export const serverLine = new ServerLine<ServerToApp, AppToServer>({
  schema: serverToAppSchema,
  dial: () => new WebSocket(useSession.getState().server?.replace(/^http/, 'ws') + APP_SOCKET_PATH),
  token: () => (presentedToken = useSession.getState().accessToken ?? ''),
  setTimer,
})

/** Runs the server's socket, and from its state says whether the phone is offline. */
export function keepConnected() {
  const appState = AppState.addEventListener('change', checkOnReturn)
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

/** It stays open in the background for as long as the system allows, since pushes come on it. */
function openOrClose() {
  if (useSession.getState().user) serverLine.open()
  else serverLine.close()
}

/** The system may have cut the socket, unnoticed, while the app was suspended. */
function checkOnReturn(state: AppStateStatus) {
  if (state !== 'active') return
  if (serverLine.state === 'down') serverLine.reconnect()
  else serverLine.check()
}

function renew() {
  // The line keeps dialling, so a refresh that fails is tried again at the next refusal.
  renewTokens(presentedToken).catch(() => {})
}
