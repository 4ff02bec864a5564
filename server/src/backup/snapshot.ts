import { sql } from 'kysely'
import type { Database, Tables } from '../database/tables'

const PAGE_ROWS = 500

/** Every table, after those that it refers to, with indexed columns that tell its rows apart. */
const KEYS: { [Name in keyof Tables]: (keyof Tables[Name])[] } = {
  installation: ['keyFingerprint'],
  clocks: ['wall'],
  users: ['id'],
  sentMails: ['id'],
  farewells: ['secretHash'],
  invitations: ['codeHash'],
  sessions: ['id'],
  devices: ['id'],
  pairingTokens: ['tokenHash'],
  mailCodes: ['emailHash'],
  // By time, in which order their many indexes fill fastest at a restore.
  alerts: ['ownerId', 'occurredAt', 'id'],
  alertedEvents: ['deviceId', 'eventId'],
  alertDeliveries: ['userId'],
  rings: ['id'],
  pushTokens: ['sessionId'],
  discardedThumbnails: ['id'],
  cloudPlans: ['deviceId'],
  clips: ['id'],
  discardedClips: ['id'],
}

export type Page = { [Name in keyof Tables]: { table: Name; rows: Tables[Name][] } }[keyof Tables]

/** Yields every row as it was at one moment, and holds up no writer. */
export async function* snapshotOf(db: Database) {
  const moment = await db
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute()
  try {
    for (const [table, key] of Object.entries(KEYS)) yield* pagesOf(moment, table, key)
  } finally {
    await moment.rollback().execute()
  }
}

async function* pagesOf(db: Database, table: string, key: string[]) {
  const columns = sql.join(key.map((column) => sql.ref(column)))
  let rest = sql``
  for (;;) {
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${sql.table(table)} ${rest} order by ${columns} limit ${PAGE_ROWS}
    `.execute(db)
    const last = rows.at(-1)
    if (!last) return
    yield { table, rows } as unknown as Page
    rest = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`
  }
}
