import type { CardState, Device, DeviceType, SourceFault } from '@homecam/protocol'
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
  createdAt: string
}

export interface PairingTokenRow {
  tokenHash: string
  deviceId: string
  expiresAt: string
  claimedBySerial: string | null
}

export type Database = Kysely<{
  users: UserRow
  invitations: InvitationRow
  sessions: SessionRow
  devices: DeviceRow
  pairingTokens: PairingTokenRow
}>
