import { setTimeout as sleep } from 'node:timers/promises'
import type pg from 'pg'
import { StorageOutage } from '../base/errors'

export const CLAIM_TIMES = {
  pulseMs: 1000,
  retryMs: 250,
  /** After this long without a pulse, PostgreSQL ends the claim of a computer that has gone. */
  silenceMs: 20_000,
  /** A database that has just started is left this long to the server that had it. */
  returnMs: 3000,
}

/** "home" in ASCII. With the schema's number, it names the lock. */
const LOCK_CLASS = 0x686f6d65
const SCHEMA = 'coalesce((select oid from pg_namespace where nspname = current_schema()), 0)'

class InUse extends StorageOutage {
  constructor() {
    super(
      'The database of --database-url is in use by another homecam. Stop that one, or give this one a database of its own.'
    )
  }
}

/**
 * Keeps a second server off a database, by a lock in a transaction that stays open. A session's lock
 * would not do: a pooler lends the session to others, and keeps it after its client has died. The
 * transaction writes nothing and holds no snapshot, so it does not hold up a vacuum.
 */
export class Claim {
  /** Set while another server has the database, having taken it when this one was cut off. */
  rival?: StorageOutage
  private client?: pg.PoolClient
  private keeping?: Promise<void>
  private stop = new AbortController()

  constructor(
    private connect: () => Promise<pg.PoolClient>,
    private times = CLAIM_TIMES
  ) {}

  async take() {
    await this.acquire(this.times.returnMs)
    this.keeping = this.keep()
  }

  async close() {
    this.stop.abort()
    await this.keeping
    // Once this is answered, a restart finds the lock free.
    if (this.client) await this.ask('rollback', this.times.pulseMs).catch(() => {})
    this.hangUp()
  }

  private async keep() {
    const { pulseMs, retryMs } = this.times
    while (await this.pause(this.client ? pulseMs : retryMs)) {
      try {
        await (this.client ? this.ask('select 1') : this.acquire(0))
        this.rival = undefined
      } catch (error) {
        this.hangUp()
        if (error instanceof InUse) this.rival = error
      }
    }
  }

  /** A holder whose pulse goes on is refused at once. A silent one is waited out. */
  private async acquire(returnMs: number) {
    const { retryMs, silenceMs } = this.times
    let firstPulse: string | undefined
    this.client = await this.connect()
    for (let waitedMs = 0; waitedMs < 2 * silenceMs + returnMs; waitedMs += retryMs) {
      const { isTaken, pulse } = await this.attempt(returnMs)
      if (isTaken) return
      await this.ask('rollback')
      firstPulse ??= pulse ?? undefined
      if ((pulse && pulse !== firstPulse) || !(await this.pause(retryMs))) break
    }
    throw new InUse()
  }

  private async attempt(returnMs: number) {
    const results = await this.ask(`
      begin isolation level read committed;
      set local idle_in_transaction_session_timeout = ${this.times.silenceMs};
      select
        case when abs(extract(epoch from now() - pg_postmaster_start_time())) * 1000 >= ${returnMs}
          then pg_try_advisory_xact_lock(${LOCK_CLASS}, ${SCHEMA}::int)
        end as "isTaken",
        (select max(query_start)::text from pg_locks join pg_stat_activity using (pid)
          where locktype = 'advisory' and classid = ${LOCK_CLASS} and objid = ${SCHEMA}
            and datname = current_database()) as pulse
    `)
    type Attempt = { isTaken: boolean | null; pulse: string | null }
    return (results as unknown as pg.QueryResult<Attempt>[]).at(-1)!.rows[0]!
  }

  private ask(text: string, timeoutMs = this.times.silenceMs / 2) {
    return this.client!.query({ text, query_timeout: timeoutMs } as pg.QueryConfig)
  }

  private pause(ms: number) {
    return sleep(ms, true, { signal: this.stop.signal }).catch(() => false)
  }

  private hangUp() {
    this.client?.release(true)
    this.client = undefined
  }
}
