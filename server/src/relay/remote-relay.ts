import { stat } from 'node:fs/promises'
import { UserError } from '@homecam/protocol'
import { readFileIfPresent } from '@homecam/protocol/disk'
import { type AccessOptions, relayAccess } from './access'
import type { Relay } from './relay'

const OTHER_USERS = 0o077

interface RemoteRelayOptions extends Omit<AccessOptions, 'secret'> {
  host: string
  secretFile: string
}

export async function openRemoteRelay(options: RemoteRelayOptions): Promise<Relay> {
  const access = relayAccess({ ...options, secret: await readSecret(options.secretFile) })
  return {
    forApp: (sessionId) => access.app(sessionId, options.host),
    forDevice: (deviceId) => access.device(deviceId, options.host),
    close: async () => {},
  }
}

async function readSecret(path: string) {
  const secret = (await readFileIfPresent(path))?.toString().trim()
  if (!secret) throw new UserError(`${path} is missing or empty. Put the relay's secret in it.`)
  if (/[\r\n\0]|^static-auth-secret/.test(secret)) {
    throw new UserError(`${path} must hold only the secret, on one line of UTF-8.`)
  }
  if ((await stat(path)).mode & OTHER_USERS) {
    throw new UserError(`Other users can open ${path}. Close it to them with chmod 600.`)
  }
  return secret
}
