import type { AlertType, CardState, Device, DeviceType, SourceFault } from '@homecam/protocol'
import type { Kysely } from 'kysely'

export interface UserRow {
  id: string
  email: string
  passwordHash: string
  displayName: string
  locale: string
  createdAt: string
}

export interface InvitationRow {
  codeHash: string
  expiresAt: string
}

export interface SessionRow {
  id: string
  userId: string
  /** The number of the newest refresh token. */
  generation: number
  /** The number of the refresh token that it was given for. */
  parentGeneration: number | null
  rotatedAt: string
  endedAt: string | null
}

export interface DeviceRow {
  id: string
  ownerId: string
  /** Null until a device claims the pairing token. */
  serial: string | null
  secretHash: string | null
  type: DeviceType
  name: string
  room: string | null
  timeZone: string
  status: Device['status']
  offlineCause: SourceFault | null
  lastSeenAt: string
  /** Offline at this time, unless a heartbeat comes first. */
  heartbeatDueAt: string | null
  /** Offline from this time, unless a source gives a picture. Null while one does. */
  pictureDueAt: string | null
  firmware: string
  batteryPct: number | null
  cardState: CardState
  cardFreeMb: number | null
  /** ChannelStatus[] as JSON. */
  channels: string
  streamRoomId: string
  thumbnailAt: string | null
  /** Settings as JSON. Null for the defaults. */
  settings: string | null
  /** Orientation as JSON. Null for upright. */
  orientation: string | null
  unreadAlerts: number
  removedAt: string | null
  createdAt: string
}

export interface PairingTokenRow {
  tokenHash: string
  deviceId: string
  expiresAt: string
  claimedBySerial: string | null
}

export interface MailCodeRow {
  emailHash: string
  codeHash: string
  triesLeft: number
  expiresAt: string
}

export interface AlertRow {
  id: string
  ownerId: string
  deviceId: string
  channel: number
  type: AlertType
  occurredAt: string
  hasThumbnail: 0 | 1
  read: 0 | 1
}

/** Apart from the alert, so that deleting it neither ends its cooldown nor admits a repeat. */
export interface AlertedEventRow {
  deviceId: string
  eventId: string
  channel: number
  type: AlertType
  occurredAt: string
  receivedAt: string
  /** Takes the picture of a repeat. */
  alertId: string | null
}

/** Kept until `endsAt` even when answered, so that a late phone learns who did. */
export interface RingRow {
  /** That of its `doorbell_ring` alert. */
  id: string
  deviceId: string
  channel: number
  occurredAt: string
  endsAt: string
  answeredBy: string | null
}

export interface PushTokenRow {
  sessionId: string
  userId: string
  token: string
  platform: string
  updatedAt: string
}

export type Database = Kysely<{
  users: UserRow
  invitations: InvitationRow
  sessions: SessionRow
  devices: DeviceRow
  pairingTokens: PairingTokenRow
  mailCodes: MailCodeRow
  alerts: AlertRow
  alertedEvents: AlertedEventRow
  rings: RingRow
  pushTokens: PushTokenRow
  discardedThumbnails: { id: string }
}>
