import { UserError } from '@homecam/protocol'
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { StorageOutage } from '../outage'
import type { Database } from './tables'

const CONNECT_TIMEOUT_MS = 10_000
const SILENCE_TIMEOUT_MS = 60_000
const IDLE_CONNECTION_MS = 10 * 60_000
/** The SQLSTATE classes for a broken connection, a lack of room, and a shutdown. */
const OUTAGE_CODE = /^(08|53|57)/

export function connectPostgres(address: string): Database {
  const pool = new pg.Pool({
    connectionString: checkAddress(address),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: SILENCE_TIMEOUT_MS,
    // A link that drops within a transaction would otherwise keep its rows locked for hours.
    idle_in_transaction_session_timeout: SILENCE_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_TIMEOUT_MS,
  })
  // Unheard, these would end the process. The pool drops the connection, and its query fails.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
  const connect = () =>
    pool.connect().then(guarded, (error: Error) => Promise.reject(outageOf(error)))
  return new Kysely({ dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }) })
}

/** A bare `/`, `?` or `#` in a password would make a host name of what comes before it. */
function checkAddress(text: string) {
  const address = text.trim()
  if (/^postgres(ql)?:\/\/[^/?#]*\/[^@#]+$/i.test(address) && URL.canParse(address)) return address
  throw new UserError(
    'Give --database-url as postgres://USER:PASSWORD@HOST/DATABASE. In the password, write / as %2F, ? as %3F and # as %23.'
  )
}

function guarded(client: pg.PoolClient) {
  let outage: StorageOutage | undefined
  async function query(sql: string, parameters: unknown[]) {
    if (outage) throw outage
    try {
      return await client.query(sql, parameters.map(withoutNul))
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

/** PostgreSQL's text cannot hold that character. */
function withoutNul(value: unknown) {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value
}

function outageOf({ message, code }: NodeJS.ErrnoException) {
  return new StorageOutage(`Cannot use the database of --database-url: ${message || code}`)
}

function ignore() {}
