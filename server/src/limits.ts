const SECOND = 1000
const MINUTE = 60 * SECOND
const DAY = 24 * 60 * MINUTE

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE
export const REFRESH_REPEAT_WINDOW_MS = MINUTE
export const SESSION_IDLE_LIFETIME_MS = 180 * DAY
export const ENDED_SESSION_MEMORY_MS = 30 * DAY
export const INVITATION_LIFETIME_MS = 7 * DAY
export const MAX_CODE_TRIES = 5
export const MAX_SESSIONS_PER_ACCOUNT = 100
/** Node has four threads for such work, and reading and writing files needs them too. */
export const MAX_PASSWORD_CHECKS_AT_ONCE = 2

export const EVENT_MEMORY_MS = 30 * DAY
export const MAX_EVENT_LEAD_MS = DAY
/** A picture that takes longer to store follows its alert. */
export const PICTURE_PATIENCE_MS = 100
/** A phone in a call has this long to take a press, which otherwise rings every phone. */
export const CALL_PATIENCE_MS = 2000
/** A press during a call, this long after the one before it, may be another visitor's. */
export const SAME_VISIT_MS = 5 * MINUTE
export const ALERT_PAGE_SIZE = 50
export const MARK_BATCH_SIZE = 1000
export const DELETE_BATCH_SIZE = 4000
export const FORWARD_RATES = {
  email: { limit: 60, windowMs: 60 * MINUTE },
  ntfy: { limit: 240, windowMs: 60 * MINUTE },
}
export const FORWARD_RETRIES = { retries: 5, minTimeout: 2 * SECOND, factor: 3 }

export const DEFAULT_CLOUD_QUOTA_GB = 20
export const MAX_CLIP_MS = 10 * MINUTE
export const CLIP_LINK_LIFETIME_MS = 5 * MINUTE
/** Well past `UPLOAD_TIMEOUT_MS`. */
export const UNFINISHED_UPLOAD_LIFETIME_MS = 60 * MINUTE

/**
 * A caller behind a proxy that is not trusted gets one of this many shares of the proxy's limits.
 * With two, the end of one window and the start of the next would add up to the whole.
 */
export const UNTRUSTED_PROXY_SHARES = 3

export const MAX_CONNECTIONS_PER_ADDRESS = 4000
export const MAX_HEADER_BYTES = 16 * 1024
export const HEADERS_TIMEOUT_MS = 10 * SECOND
export const BODY_TIMEOUT_MS = 30 * SECOND
export const UPLOAD_TIMEOUT_MS = 5 * MINUTE
export const SILENCE_TIMEOUT_MS = MINUTE
export const MAX_UPLOADS_PER_DEVICE = 4

export const MAX_JSON_BYTES = 16 * 1024
export const MAX_EVENT_BYTES = 1.5 * 1024 * 1024
export const MAX_DEVICES_PER_ACCOUNT = 200

export const REQUEST_RATE = { limit: 3000, windowMs: MINUTE }
export const PASSWORD_RATE = { limit: 120, windowMs: MINUTE }
export const SIGN_UP_RATE = { limit: 60, windowMs: 60 * MINUTE }
export const GUESS_RATE_PER_ADDRESS = { limit: 30, windowMs: 10 * MINUTE }
/** Under half of the next, so that one address cannot lock an account, even across two windows. */
export const GUESS_RATE_PER_ADDRESS_AND_EMAIL = { limit: 40, windowMs: 60 * MINUTE }
export const GUESS_RATE_PER_EMAIL = { limit: 100, windowMs: 60 * MINUTE }
export const MAIL_RATE_PER_ADDRESS = { limit: 30, windowMs: 10 * MINUTE }
export const MAIL_RATE_PER_EMAIL = { limit: 5, windowMs: 10 * MINUTE }
export const EVENT_RATE = { limit: 600, windowMs: MINUTE }
/** For the whole server. Past it, a device's thumbnail is replaced only once it is stale. */
export const THUMBNAIL_RENEWAL_RATE = { limit: 10, windowMs: SECOND }
export const THUMBNAIL_STALE_AFTER_MS = 10 * MINUTE
export const ALERT_PICTURE_BYTE_RATE = { limit: 256 * 1024 * 1024, windowMs: DAY }

export const DIAL_RATE = { limit: 3000, windowMs: MINUTE }
export const SOCKET_MESSAGE_RATE = { limit: 2000, windowMs: 10 * SECOND }
export const HELLO_TIMEOUT_MS = 10 * SECOND
export const MAX_MESSAGES_BEFORE_HELLO = 10
export const MAX_UNGREETED_SOCKETS_PER_ADDRESS = 256
/** Fewer than PostgreSQL has connections, so that a crowd's return leaves some for requests. */
export const MAX_GREETINGS_AT_ONCE = 6
export const SOCKET_PROBE_INTERVAL_MS = 30 * SECOND
export const MAX_SOCKET_BACKLOG_BYTES = 2 * 1024 * 1024
export const MAX_SOCKETS_PER_CALLER = 32
export const MAX_PEERS_PER_SOCKET = 256
export const MAX_REVOKED_PER_MESSAGE = 500

export const RELAY_LOGIN_LIFETIME_MS = 10 * MINUTE
export const RELAY_LOGIN_RENEWAL_MS = 4 * MINUTE
export const MAX_RELAY_PORTS_PER_CALLER = 250
