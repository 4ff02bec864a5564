import type {
  AlertType,
  CardState,
  CloudClip,
  Device,
  DeviceType,
  PlanChoice,
  SourceFault,
} from '@homecam/protocol'
import type { Generated, Kysely } from 'kysely'

// Deadlines, and the times that they count from, are on the clocks of `clocks.ts`, and are no dates.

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
  cardOldestAt: string | null
  /** 1 or 0. Null while the device tells neither this nor `cardOldestAt`. */
  cardCrowded: number | null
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
  /** On the running clock. Null for one that is older than that clock. */
  storedAt: string | null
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

/** A device without one has the default plan, and no clips. */
export interface CloudPlanRow {
  deviceId: string
  active: number
  retentionDays: PlanChoice['retentionDays']
  purgeDueAt: string
  /** The end of the last clip that a full quota dropped. */
  droppedUntil: string | null
  usedBytes: number
  /** What the quota has dropped since `dropsLoggedAt`. */
  unloggedClips: number
  unloggedBytes: number
  dropsLoggedAt: string | null
}

export interface ClipRow extends Omit<CloudClip, 'durationSec'> {
  ownerId: string
  /** The device's own id for it. */
  uploadId: string
  bytes: number
  wrappedKey: string
}

export interface AlertDeliveryRow {
  userId: string
  byEmail: 0 | 1
  ntfyTopic: string | null
}

/** The one row that says which key and which files go with this database. */
export interface InstallationRow {
  keyFingerprint: string
  fileStore: 'folder' | 's3'
}

/** The one row that holds what the server's clocks last read together. */
export interface ClocksRow {
  wall: string
  running: string
  elapsed: string
  /** On the running clock: since when `wall` has gone on unbroken. Null before a first run. */
  steppedAt: string | null
  /** How far the wall clock was ahead of the running clock before that. */
  earlierLeadMs: number
}

/** Outlives its device and account, so that a device can tell its removal from a strange server. */
export interface TombstoneRow {
  secretHash: string
  deviceId: string
  erasure: 'none' | 'ordered' | 'done'
}

export interface SentMailRow {
  id: string
  userId: string | null
  kind: 'alerts' | 'rings' | 'codes'
  sentAt: string
}

type WithDefaults<Row, Key extends keyof Row> = Omit<Row, Key> & { [K in Key]: Generated<Row[K]> }

export type Database = Kysely<Tables>

export interface Tables {
  installation: InstallationRow
  clocks: ClocksRow
  users: UserRow & { clipBalanceBytes: Generated<number> }
  sentMails: SentMailRow
  farewells: TombstoneRow
  invitations: InvitationRow
  sessions: SessionRow
  devices: DeviceRow
  pairingTokens: PairingTokenRow
  mailCodes: MailCodeRow
  alerts: AlertRow
  alertedEvents: AlertedEventRow
  alertDeliveries: AlertDeliveryRow
  rings: RingRow
  pushTokens: PushTokenRow
  discardedThumbnails: { id: string }
  cloudPlans: WithDefaults<CloudPlanRow, 'usedBytes' | 'unloggedClips' | 'unloggedBytes'>
  /** `storedAt` is on the running clock, and starts the clip's days. */
  clips: ClipRow & { hasRing: Generated<0 | 1>; storedAt: Generated<string> }
  discardedClips: { id: string; dueAt: string }
}
