import { sql } from 'kysely'

export const UNFLUSHED_MARK = '/* unflushed */'

/**
 * Ends a statement, outside a transaction, whose data a device sends again within a minute. SQLite
 * then does not hold up the whole server until the disk has it, so a power cut may undo it.
 * PostgreSQL waits for its disk elsewhere, and reads this as a comment.
 */
export const unflushed = sql.raw(UNFLUSHED_MARK)
