import { setImmediate } from 'node:timers/promises'
import type { Alert, StandInRequest } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Bus } from './base/bus'
import type { Clocks } from './clocks'
import type { Database } from './database/tables'
import type { Mailer } from './mail/mailer'
import type { Relay } from './relay/relay'
import type { BlobStore } from './storage/blob-store'
import type { ClipFiles } from './storage/clip-files'
import type { Keys } from './storage/keys'

/** What every rule of the server works with. */
export interface Context extends Pick<Clocks, 'running' | 'elapsed'> {
  db: Database
  blobs: BlobStore
  clipFiles: ClipFiles
  /** For each account. */
  cloudQuotaBytes: number
  keys: Keys
  bus: Bus
  relay: Relay
  mailer: Mailer
  forwarder: AlertForwarder
  /** The wall clock. It dates things, and no deadline depends on it. */
  now(): number
  clocks: Clocks
  openSignUp: boolean
  /** Only in the demo: makes a spare stand-in device claim the token. */
  pairStandIn?: (request: StandInRequest) => Promise<void>
  log: Logger
}

/** Sends alerts on by e-mail and ntfy, which reach an owner whose app is closed. */
export interface AlertForwarder {
  sendsMail: boolean
  ntfyServer: string | null
  /** Resolves once it knows the owner's choice, without waiting for any delivery. */
  forward(context: Context, ownerId: string, alert: Alert): Promise<void>
}

/** A time as the database holds it: ISO 8601 in UTC, which sorts as text. */
export function timestamp(clock: Pick<Context, 'now'>, offsetMs = 0) {
  return new Date(clock.now() + offsetMs).toISOString()
}

/**
 * Runs `work` in a transaction, after every earlier one of that account. Whatever reads and then
 * writes belongs in one, since PostgreSQL runs transactions side by side.
 */
export async function inAccount<Result>(
  context: Context,
  userId: string,
  work: (within: Context) => Promise<Result>
) {
  // SQLite never waits, so a loop over many transactions would let no request in between.
  await setImmediate()
  return context.db.transaction().execute(async (db) => {
    await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute()
    return work({ ...context, db })
  })
}
