import type { StandInRequest } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { BlobStore } from './blobs/blob-store'
import type { Bus } from './bus/bus'
import type { ClipFiles } from './clips/files'
import type { Clocks } from './clocks'
import type { Database } from './database/tables'
import type { Keys } from './keys'
import type { Mailer } from './mail/mailer'
import type { Forwarder } from './push/forwarder'
import type { Relay } from './relay/relay'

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
  forwarder: Forwarder
  /** The wall clock. It dates things, and no deadline depends on it. */
  now(): number
  clocks: Clocks
  openSignUp: boolean
  /** Only in the demo: makes a spare stand-in device claim the token. */
  pairStandIn?: (request: StandInRequest) => Promise<void>
  log: Logger
}

/** A time as the database holds it: ISO 8601 in UTC, which sorts as text. */
export function timestamp(clock: Pick<Context, 'now'>, offsetMs = 0) {
  return new Date(clock.now() + offsetMs).toISOString()
}
