import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@homecam/protocol'

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS
export const REFRESH_REPEAT_WINDOW_MS = MINUTE_MS
export const SESSION_IDLE_LIFETIME_MS = 180 * DAY_MS
export const ENDED_SESSION_MEMORY_MS = 30 * DAY_MS
export const INVITATION_LIFETIME_MS = 7 * DAY_MS
export const MAX_CODE_TRIES = 5
export const MAX_SESSIONS_PER_ACCOUNT = 100
/** Node has four threads for such work, and reading and writing files needs them too. */
export const MAX_PASSWORD_CHECKS_AT_ONCE = 2

export const EVENT_MEMORY_MS = 30 * DAY_MS
export const MAX_EVENT_LEAD_MS = DAY_MS
/** A picture that takes longer to store follows its alert. */
export const PICTURE_PATIENCE_MS = 100
/** A phone in a call has this long to take a press, which otherwise rings every phone. */
export const CALL_PATIENCE_MS = 2000
/** A press during a call, this long after the one before it, may be another visitor's. */
export const SAME_VISIT_MS = 5 * MINUTE_MS
export const ALERT_PAGE_SIZE = 50
export const MARK_BATCH_SIZE = 1000
export const DELETE_BATCH_SIZE = 4000
export const FORWARD_RATES = {
  email: { limit: 60, windowMs: HOUR_MS },
  ntfy: { limit: 240, windowMs: HOUR_MS },
}
export const FORWARD_RETRIES = { retries: 5, minTimeout: 2 * SECOND_MS, factor: 3 }

/** A reply or a shutdown waits no longer for the store. */
export const STORE_PATIENCE_MS = 3 * SECOND_MS
export const DEFAULT_CLOUD_QUOTA_GB = 20
export const MAX_CLIP_MS = 10 * MINUTE_MS
export const CLIP_LINK_LIFETIME_MS = 5 * MINUTE_MS
/** Well past `UPLOAD_TIMEOUT_MS`. */
export const UNFINISHED_UPLOAD_LIFETIME_MS = HOUR_MS

/**
 * A caller behind a proxy that is not trusted gets one of this many shares of the proxy's limits.
 * With two, the end of one window and the start of the next would add up to the whole.
 */
export const UNTRUSTED_PROXY_SHARES = 3

export const MAX_CONNECTIONS_PER_ADDRESS = 4000
export const MAX_HEADER_BYTES = 16 * 1024
export const HEADERS_TIMEOUT_MS = 10 * SECOND_MS
export const BODY_TIMEOUT_MS = 30 * SECOND_MS
export const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS
export const SILENCE_TIMEOUT_MS = MINUTE_MS
export const MAX_UPLOADS_PER_DEVICE = 4

export const MAX_JSON_BYTES = 16 * 1024
export const MAX_EVENT_BYTES = 1.5 * 1024 * 1024
export const MAX_DEVICES_PER_ACCOUNT = 200

export const REQUEST_RATE = { limit: 3000, windowMs: MINUTE_MS }
export const PASSWORD_RATE = { limit: 120, windowMs: MINUTE_MS }
export const SIGN_UP_RATE = { limit: 60, windowMs: HOUR_MS }
export const GUESS_RATE_PER_ADDRESS = { limit: 30, windowMs: 10 * MINUTE_MS }
/** Under half of the next, so that one address cannot lock an account, even across two windows. */
export const GUESS_RATE_PER_ADDRESS_AND_EMAIL = { limit: 40, windowMs: HOUR_MS }
export const GUESS_RATE_PER_EMAIL = { limit: 100, windowMs: HOUR_MS }
export const MAIL_RATE_PER_ADDRESS = { limit: 30, windowMs: 10 * MINUTE_MS }
export const MAIL_RATE_PER_EMAIL = { limit: 5, windowMs: 10 * MINUTE_MS }
export const EVENT_RATE = { limit: 600, windowMs: MINUTE_MS }
/** For the whole server. Past it, a device's thumbnail is replaced only once it is stale. */
export const THUMBNAIL_RENEWAL_RATE = { limit: 10, windowMs: SECOND_MS }
export const THUMBNAIL_STALE_AFTER_MS = 10 * MINUTE_MS
export const ALERT_PICTURE_BYTE_RATE = { limit: 256 * 1024 * 1024, windowMs: DAY_MS }

export const DIAL_RATE = { limit: 3000, windowMs: MINUTE_MS }
export const SOCKET_MESSAGE_RATE = { limit: 2000, windowMs: 10 * SECOND_MS }
export const HELLO_TIMEOUT_MS = 10 * SECOND_MS
export const MAX_MESSAGES_BEFORE_HELLO = 10
export const MAX_UNGREETED_SOCKETS_PER_ADDRESS = 256
/** Fewer than PostgreSQL has connections, so that a crowd's return leaves some for requests. */
export const MAX_GREETINGS_AT_ONCE = 6
export const SOCKET_PROBE_INTERVAL_MS = 30 * SECOND_MS
export const MAX_SOCKET_BACKLOG_BYTES = 2 * 1024 * 1024
export const MAX_SOCKETS_PER_CALLER = 32
export const MAX_PEERS_PER_SOCKET = 256
export const MAX_REVOKED_PER_MESSAGE = 500

export const RELAY_LOGIN_LIFETIME_MS = 10 * MINUTE_MS
export const RELAY_LOGIN_RENEWAL_MS = 4 * MINUTE_MS
export const MAX_RELAY_PORTS_PER_CALLER = 250
