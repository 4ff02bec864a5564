const SECOND = 1000
const MINUTE = 60 * SECOND
const DAY = 24 * 60 * MINUTE

export const REQUEST_TIMEOUT_MS = 10 * SECOND
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND
export const OFFLINE_AFTER_MS = 90 * SECOND
export const PAIRING_TOKEN_LENGTH = 32
export const PAIRING_TOKEN_LIFETIME_MS = 10 * MINUTE
export const DEVICE_NAME_MAX_LENGTH = 30
export const MAX_CHANNELS = 16
export const MAIL_CODE_LENGTH = 8
export const MAIL_CODE_LIFETIME_MS = 10 * MINUTE
export const RING_DURATION_MS = 30 * SECOND
export const REMOVED_DEVICE_ALERT_LIFETIME_MS = 7 * DAY

export const SLOW_LINK_BPS = 1_000_000
export const SLOW_LINK_AFTER_MS = 5 * SECOND

export const RECORDING_LEAD_MS = 5 * SECOND
export const RECORDING_CAP_MS = 10 * MINUTE
export const RECORDING_ABANDONED_AFTER_MS = 60 * SECOND
/** With no frame for longer than this, a recording has lost its picture. */
export const PICTURE_GAP_MS = 2 * SECOND
export const UNCONFIRMED_CAPTURE_LIFETIME_MS = 7 * DAY
export const MIN_FREE_PHONE_BYTES = 200_000_000

/** An event's footage runs from this long before it, until this long after its last activity. */
export const CLIP_LEAD_MS = 5000
export const CLIP_TAIL_MS = 10_000
