import type { Logger } from 'pino'
import type { BlobStore } from './blobs/blob-store'
import type { Bus } from './bus/bus'
import type { Database } from './database/tables'
import type { Keys } from './keys'
import type { Relay } from './relay/relay'

/** What every rule of the server works with. */
export interface Context {
  db: Database
  blobs: BlobStore
  keys: Keys
  bus: Bus
  relay: Relay
  now(): number
  openSignUp: boolean
  log: Logger
}

/** A time as the database holds it: ISO 8601 in UTC, which sorts as text. */
export function timestamp(clock: Pick<Context, 'now'>, offsetMs = 0) {
  return new Date(clock.now() + offsetMs).toISOString()
}
