import { z } from 'zod'
import { MAX_CHANNELS } from './constants'
import { detectionTypeSchema } from './settings'

export const deviceTypeSchema = z.enum(['ptz_camera', 'camera', 'recorder', 'doorbell'])
export type DeviceType = z.infer<typeof deviceTypeSchema>

export const cardStateSchema = z.enum(['none', 'ok', 'full', 'error'])
export type CardState = z.infer<typeof cardStateSchema>

/** Why a source gives no picture. A code, so that the app can word it and no address leaks. */
export const sourceFaultSchema = z.enum([
  'wrong_password',
  'wrong_path',
  'unreachable',
  'missing',
  'not_video',
  'silent',
  'failed',
])
export type SourceFault = z.infer<typeof sourceFaultSchema>

export const channelIndexSchema = z.int().min(0).lt(MAX_CHANNELS)

export const channelStatusSchema = z.object({
  fault: sourceFaultSchema.nullable(),
  hasSound: z.boolean(),
  /** The source's full picture. Null until its first frame. */
  size: z.object({ width: z.int().positive(), height: z.int().positive() }).nullable(),
  /** Those that are switched on, but whose model cannot be had. */
  failedDetections: z.array(detectionTypeSchema).max(detectionTypeSchema.options.length).optional(),
})
export type ChannelStatus = z.infer<typeof channelStatusSchema>

export const channelStatusesSchema = z.array(channelStatusSchema).max(MAX_CHANNELS)

/** The picture is mirrored left to right if `flipped`, and then turned clockwise. */
export const orientationSchema = z.object({
  rotation: z.literal([0, 90, 180, 270]),
  flipped: z.boolean(),
})
export type Orientation = z.infer<typeof orientationSchema>
export const UPRIGHT: Orientation = { rotation: 0, flipped: false }

export const deviceSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  serial: z.string(),
  type: deviceTypeSchema,
  name: z.string(),
  room: z.string().nullable(),
  status: z.enum(['pairing', 'online', 'offline', 'removed']),
  lastSeenAt: z.iso.datetime(),
  firmware: z.string(),
  hasPtz: z.boolean(),
  batteryPct: z.int().nullable(),
  cardState: cardStateSchema,
  cardFreeMb: z.int().nullable(),
  /** The start of the owner's oldest recording on the card. */
  cardOldestAt: z.iso.datetime().nullish(),
  /** The card's disk is full, so the card cannot grow to its size. */
  cardCrowded: z.boolean().optional(),
  streamRoomId: z.string(),
  createdAt: z.iso.datetime(),
  channels: channelStatusesSchema,
  /** Set when the device is offline because of its source, though the program still runs. */
  offlineCause: sourceFaultSchema.nullable(),
  /** When the picture at `GET /devices/:id/thumbnail` was taken. */
  thumbnailAt: z.iso.datetime().nullable(),
  unreadAlerts: z.int().min(0),
  /** The zone in which the schedule is read. */
  timeZone: z.string(),
  orientation: orientationSchema,
})
export type Device = z.infer<typeof deviceSchema>

export const timeZoneListSchema = z.object({ items: z.array(z.string()) })
