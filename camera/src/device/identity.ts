import { randomBytes } from 'node:crypto'
import { join } from 'node:path'
import { claimReplySchema, UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { z } from 'zod'
import { readJsonFile, writeJsonFile } from './data-folder'
import { FIRMWARE } from './firmware'
import { callServer } from './server-call'

const identitySchema = z.object({ serial: z.string(), pairing: claimReplySchema.optional() })

export interface Identity {
  serial: string
  deviceId: string
  secret: string
}

export interface IdentityOptions {
  server: string
  dataDir: string
  pairingToken?: string
  log: Logger
}

/**
 * Reads the device's identity from its folder, pairing first when given a token. A paired device
 * survives a token that fails, because a service's command line keeps its used token for good.
 */
export async function loadIdentity(options: IdentityOptions): Promise<Identity> {
  const { server, dataDir, pairingToken: token, log } = options
  const path = join(dataDir, 'identity.json')
  const { serial, pairing } =
    (await readJsonFile(path, identitySchema)) ?? (await createIdentity(path))

  if (token === undefined) {
    if (pairing) return { serial, ...pairing }
    throw new UserError('This device is not paired yet. Give it a pairing token with --pair.')
  }
  try {
    const claimed = await callServer(server, {
      method: 'POST',
      path: '/device/claim',
      body: { token, serial, firmware: FIRMWARE },
      reply: claimReplySchema,
    })
    await writeJsonFile(path, { serial, pairing: claimed })
    return { serial, ...claimed }
  } catch (error) {
    if (!pairing || !(error instanceof UserError)) throw error
    log.info({ err: error }, 'Keeping the earlier pairing')
    return { serial, ...pairing }
  }
}

/** Saved before any claim, so that a folder which cannot be written does not spend a token. */
async function createIdentity(path: string): Promise<z.infer<typeof identitySchema>> {
  const identity = { serial: `HC-${randomBytes(8).toString('hex').toUpperCase()}` }
  await writeJsonFile(path, identity)
  return identity
}
