import {
  APP_SOCKET_PATH,
  ServerLine,
  serverToAppSchema,
  type AppToServer,
  type ServerToApp,
} from '@homecam/protocol'
import { useSession } from '@/lib/auth/session'
import { setTimer } from '@/lib/background-timer'

let presented = ''

/** Open while signed in: see `keepConnected`. */
export const serverLine = new ServerLine<ServerToApp, AppToServer>({
  schema: serverToAppSchema,
  dial: () => new WebSocket(useSession.getState().server?.replace(/^http/, 'ws') + APP_SOCKET_PATH),
  token: () => (presented = useSession.getState().accessToken ?? ''),
  setTimer,
})

/** The token of the last hello. A request may have renewed the session's since. */
export function presentedToken() {
  return presented
}
