import { setTimeout as sleep } from 'node:timers/promises'
import { UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Identity, Offer, Pairing } from '../device/identity'
import type { Channel } from '../media/channel'
import type { CodeOptions } from './by-code'

const FIRST_CLAIM_TRIES = 3
const RETRY_MS = 1000

export interface PairingOptions {
  /** Wins over the remembered address, and over the one in a pairing code. */
  server?: string
  pairingToken?: string
  /** Lets a device that its server does not know look for a code in its own video. */
  byCode?: CodeOptions
  /** Its owner has ended the pairing that the folder holds. */
  wasRemoved?: boolean
  dataDir: string
  log: Logger
}

/** Resolves to the pairing to run with: the token's, the earlier one, or a QR code's. */
export async function pair(identity: Identity, channels: Channel[], options: PairingOptions) {
  const kept = options.wasRemoved ? undefined : await pairWithoutCode(identity, options)
  return kept ?? lookForCode(identity, channels, options)
}

export async function lookForCode(
  identity: Identity,
  channels: Channel[],
  { server, byCode, dataDir, log }: PairingOptions,
  signal?: AbortSignal
) {
  if (!byCode) throw new UserError('This device is not paired yet.')
  // Loaded only here, since the QR reader costs memory that a paired camera need not spend.
  const { pairByCode } = await import('./by-code')
  return pairByCode(identity, channels, {
    ...byCode,
    signal: signal ?? byCode.signal,
    server,
    dataDir,
    log,
  })
}

/** A paired device survives a token that fails: a service's command line keeps its token for good. */
async function pairWithoutCode(identity: Identity, options: PairingOptions) {
  const { pairingToken: token, log } = options
  const tryClaim = (offer: Offer) =>
    identity.claim(offer).catch((err: unknown) => {
      if (!(err instanceof UserError)) throw err
      if (identity.pairing) log.info({ err }, 'Keeping the earlier pairing')
    })

  const { openClaim } = identity
  if (openClaim && openClaim.token !== token) await tryClaim(openClaim)
  if (token === undefined || token === identity.pairing?.token) return identity.pairing

  const server = options.server ?? identity.pairing?.server
  if (!server) throw new UserError("--pair needs the server's address. Give it with --server.")
  if (!identity.pairing) return claimFirst(identity, { server, token }, FIRST_CLAIM_TRIES)
  await tryClaim({ server, token })
  return identity.pairing
}

async function claimFirst(identity: Identity, offer: Offer, tries: number): Promise<Pairing> {
  try {
    return await identity.claim(offer)
  } catch (error) {
    if (!identity.openClaim || tries === 1) throw error
    await sleep(RETRY_MS)
    return claimFirst(identity, offer, tries - 1)
  }
}
