import { z } from 'zod'
import { apiErrorSchema } from './api'
import { planChoiceSchema } from './clips'
import { deviceSchema, orientationSchema } from './device'
import { playRequestSchema, sdpSchema, streamStartSchema } from './live'
import { pushSchema } from './push'
import { callPressSchema, callSchema } from './rings'
import { settingsSchema } from './settings'

export const APP_SOCKET_PATH = '/socket'
export const DEVICE_SOCKET_PATH = '/device/socket'
export const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024
/** The close code for a token that is wrong, expired or revoked. */
export const SOCKET_UNAUTHORIZED = 4401

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
})
export type IceServer = z.infer<typeof iceServerSchema>

/** Chosen by the app, for one connection attempt. */
const peerId = z.string().regex(/^[\w-]{8,64}$/)

export const signalSchema = z.discriminatedUnion('kind', [
  /** With `play`, the picture starts as soon as media can flow, before the data channels open. */
  z.object({ kind: z.literal('offer'), sdp: sdpSchema, play: playRequestSchema.optional() }),
  z.object({ kind: z.literal('answer'), sdp: sdpSchema }),
  z.object({
    kind: z.literal('candidate'),
    candidate: z.string().max(512),
    mid: z.string().max(32),
  }),
  /** Stands in for the control message of that name until the data channels open. */
  streamStartSchema.extend({ kind: z.literal('started') }),
  z.object({ kind: z.literal('bye') }),
])
export type Signal = z.infer<typeof signalSchema>

/** The first message on either socket: an access token, or a device secret. */
const hello = z.object({ type: z.literal('hello'), token: z.string().max(2000) })
const ping = z.object({ type: z.literal('ping') })
const pong = z.object({ type: z.literal('pong') })
const error = z.object({ type: z.literal('error'), message: z.string() })

export const appToServerSchema = z.discriminatedUnion('type', [
  hello,
  ping,
  z.object({ type: z.literal('signal'), roomId: z.string().max(64), peerId, signal: signalSchema }),
  callSchema,
])
export type AppToServer = z.infer<typeof appToServerSchema>

/** What the server holds for an account, and the app reads again when told that it changed. */
export const subjectSchema = z.enum(['account', 'delivery', 'alerts', 'settings', 'plan'])
export type Subject = z.infer<typeof subjectSchema>

export const serverToAppSchema = z.discriminatedUnion('type', [
  /** Answers `hello`, and comes again with new relay credentials before the old ones expire. */
  z.object({ type: z.literal('ready'), iceServers: z.array(iceServerSchema) }),
  pong,
  error,
  z.object({ type: z.literal('signal'), peerId, signal: signalSchema }),
  z.object({ type: z.literal('refused'), peerId, reason: z.enum(['forbidden', 'unreachable']) }),
  z.object({ type: z.literal('device'), device: deviceSchema }),
  /** `deviceId` comes with `settings` and `plan`. */
  z.object({ type: z.literal('changed'), subject: subjectSchema, deviceId: z.uuid().optional() }),
  ...pushSchema.options,
  callPressSchema,
  /** An alert that came without its picture now has one. */
  z.object({ type: z.literal('alert_picture'), alertId: z.uuid(), thumbnailPath: z.string() }),
  /** A device showed the token of this pairing, and was turned down. */
  z.object({ type: z.literal('claim_refused'), deviceId: z.uuid(), error: apiErrorSchema }),
  /** The device's socket has just connected, so an offer can reach it. */
  z.object({ type: z.literal('reachable'), deviceId: z.uuid() }),
])
export type ServerToApp = z.infer<typeof serverToAppSchema>

export const deviceToServerSchema = z.discriminatedUnion('type', [
  hello,
  ping,
  z.object({ type: z.literal('signal'), peerId, signal: signalSchema }),
])
export type DeviceToServer = z.infer<typeof deviceToServerSchema>

export const deviceConfigSchema = z.object({
  settings: settingsSchema,
  orientation: orientationSchema,
  timeZone: z.string(),
  plan: planChoiceSchema,
})
export type DeviceConfig = z.infer<typeof deviceConfigSchema>

export const serverToDeviceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  pong,
  error,
  z.object({
    type: z.literal('signal'),
    peerId,
    /** The sign-in that the viewer belongs to. It stays the same across token refreshes. */
    sessionId: z.string(),
    signal: signalSchema,
    /** Comes with an offer. */
    iceServers: z.array(iceServerSchema).optional(),
  }),
  /** Follows `ready`, and comes again at every change. */
  deviceConfigSchema.extend({ type: z.literal('config') }),
  /** The server's clock has been set. A heartbeat's reply tells the new time. */
  z.object({ type: z.literal('clock') }),
  /** These sign-ins have ended: their live connections must close. */
  z.object({ type: z.literal('revoked'), sessionIds: z.array(z.string()) }),
])
export type ServerToDevice = z.infer<typeof serverToDeviceSchema>
