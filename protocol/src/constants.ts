export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS
export const OFFLINE_AFTER_MS = 90 * SECOND_MS
export const PAIRING_TOKEN_LENGTH = 32
export const PAIRING_TOKEN_LIFETIME_MS = 10 * MINUTE_MS
export const DEVICE_NAME_MAX_LENGTH = 30
export const MAX_CHANNELS = 16
export const MAIL_CODE_LENGTH = 8
export const MAIL_CODE_LIFETIME_MS = 10 * MINUTE_MS
export const RING_DURATION_MS = 30 * SECOND_MS
export const REMOVED_DEVICE_ALERT_LIFETIME_MS = 7 * DAY_MS

export const SLOW_LINK_BPS = 1_000_000
export const SLOW_LINK_AFTER_MS = 5 * SECOND_MS

export const RECORDING_LEAD_MS = 5 * SECOND_MS
export const RECORDING_CAP_MS = 10 * MINUTE_MS
export const RECORDING_ABANDONED_AFTER_MS = 60 * SECOND_MS
/** With no frame for longer than this, a recording has lost its picture. */
export const PICTURE_GAP_MS = 2 * SECOND_MS
export const UNCONFIRMED_CAPTURE_LIFETIME_MS = 7 * DAY_MS
export const MIN_FREE_PHONE_BYTES = 200_000_000

/** An event's footage runs from this long before it, until this long after its last activity. */
export const CLIP_LEAD_MS = 5000
export const CLIP_TAIL_MS = 10_000
