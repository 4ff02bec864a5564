import { Kysely, PostgresAdapter, PostgresDialect, type PostgresPoolClient, sql } from 'kysely'
import pg from 'pg'
import { StorageOutage } from '../base/errors'
import { NO_TLS, readAddress, withAdvice } from './postgres-address'
import { Claim, type CLAIM_TIMES } from './postgres-claim'
import type { Database } from './tables'

const CONNECT_TIMEOUT_MS = 10_000
const SILENCE_TIMEOUT_MS = 60_000
const IDLE_CONNECTION_MS = 10 * 60_000
/** The SQLSTATE classes for a broken connection, a lack of room, and a shutdown. */
const OUTAGE_CODE = /^(08|53|57)/
/** Kysely's own number for it. */
const MIGRATION_LOCK = sql.raw('3853314791062309107')

/** Nothing here outlasts a transaction, since a pooler may run each in another session. */
export function connectPostgres(text: string, claimTimes?: typeof CLAIM_TIMES) {
  const { address, unencrypted } = readAddress(text)
  const pool = new pg.Pool({
    connectionString: address,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: SILENCE_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_TIMEOUT_MS,
  })
  // Unheard, these would end the process. The pool drops the connection, and its query fails.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))

  async function open() {
    try {
      return await pool.connect().catch((error: Error) => {
        if (!unencrypted || !NO_TLS.test(error.message)) throw error
        pool.options.connectionString = unencrypted
        return pool.connect()
      })
    } catch (error) {
      throw outageOf(error as Error)
    }
  }
  const claim = new Claim(open, claimTimes)
  const connect = () => (claim.rival ? Promise.reject(claim.rival) : open().then(guarded))
  const db: Database = new Kysely({
    dialect: new Dialect({ pool: { connect, end: async () => {} } }),
  })
  return { db, claim: () => claim.take(), close: () => claim.close().then(() => pool.end()) }
}

class Dialect extends PostgresDialect {
  override createAdapter() {
    return new Adapter()
  }
}

/** Kysely would lock for the session. Its migration carries on this transaction, and ends it. */
class Adapter extends PostgresAdapter {
  override async acquireMigrationLock(db: Kysely<unknown>) {
    await sql`begin; select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db)
  }

  override async releaseMigrationLock() {}
}

function guarded(client: pg.PoolClient) {
  let outage: StorageOutage | undefined
  async function query(text: string, parameters: unknown[]) {
    if (outage) throw outage
    try {
      return await client.query(withIdleLimit(text), parameters.map(withoutNul))
    } catch (error) {
      if (error instanceof pg.DatabaseError && !OUTAGE_CODE.test(error.code!)) {
        // The detail quotes the row, and would reach the log.
        throw Object.assign(error, { detail: undefined })
      }
      outage = outageOf(error as Error)
      throw outage
    }
  }
  const release = (discard?: boolean) => client.release(discard || outage !== undefined)
  return { query, release } as unknown as PostgresPoolClient
}

/** A link that drops within a transaction would otherwise keep its rows locked for hours. */
function withIdleLimit(text: string) {
  if (!/^(begin|start transaction)\b/.test(text)) return text
  return `${text}; set local idle_in_transaction_session_timeout = ${SILENCE_TIMEOUT_MS}`
}

/** PostgreSQL's text cannot hold that character. */
function withoutNul(value: unknown) {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value
}

function outageOf(error: NodeJS.ErrnoException) {
  // PostgreSQL quotes the user and the database, where a slip may have put the password.
  const message =
    error instanceof pg.DatabaseError ? error.message.replace(/ ".*"/s, '') : error.message
  const cause = withAdvice(message || `${error.code}`)
  return new StorageOutage(`Cannot use the database of --database-url: ${cause}`)
}

function ignore() {}
