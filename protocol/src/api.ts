import { z } from 'zod'
import { PAIRING_TOKEN_LENGTH } from './constants'
import { cardStateSchema, channelStatusesSchema, deviceSchema, deviceTypeSchema } from './device'

export const PASSWORD_MIN_LENGTH = 8
export const PASSWORD_MAX_LENGTH = 256

/** `message` is English. `code` is stable, so that the app can word it in the user's language. */
export const apiErrorSchema = z.object({
  field: z.string().nullable(),
  message: z.string(),
  code: z.string(),
})
export type ApiError = z.infer<typeof apiErrorSchema>

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string(),
  locale: z.string(),
  createdAt: z.iso.datetime(),
})
export type User = z.infer<typeof userSchema>

const email = z.string().trim().toLowerCase().max(254).pipe(z.email())

export const signUpSchema = z.object({
  email,
  password: z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH),
  displayName: z.string().trim().max(60).optional(),
  invitation: z.string().max(100).optional(),
})
export const signInSchema = z.object({
  email,
  password: z.string().min(1).max(PASSWORD_MAX_LENGTH),
})
export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) })

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
})
export type Session = z.infer<typeof sessionSchema>

export const healthSchema = z.object({
  status: z.literal('ok'),
  signUp: z.enum(['open', 'invitation']),
})

export const deviceListSchema = z.object({ items: z.array(deviceSchema) })

export const pairingRequestSchema = z.object({
  deviceType: deviceTypeSchema,
  timeZone: z.string().max(64),
})
export const pairingTokenSchema = z.object({
  token: z.string(),
  expiresAt: z.iso.datetime(),
  deviceId: z.uuid(),
})

const serial = z.string().trim().min(1).max(64)
const firmware = z.string().max(64)

export const claimSchema = z.object({
  token: z.string().trim().length(PAIRING_TOKEN_LENGTH),
  serial,
  firmware,
})
export const claimReplySchema = z.object({ deviceId: z.uuid(), secret: z.string() })

export const heartbeatSchema = z.object({
  serial,
  ts: z.iso.datetime({ offset: true }),
  status: z.literal('online'),
  batteryPct: z.int().min(0).max(100).nullish(),
  cardState: cardStateSchema,
  cardFreeMb: z.int().min(0).nullish(),
  firmware,
  channels: channelStatusesSchema.optional(),
})
export type Heartbeat = z.infer<typeof heartbeatSchema>
