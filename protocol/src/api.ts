import { z } from 'zod'
import { DEVICE_NAME_MAX_LENGTH, MAIL_CODE_LENGTH, PAIRING_TOKEN_LENGTH } from './constants'
import {
  cardStateSchema,
  channelStatusesSchema,
  deviceSchema,
  deviceTypeSchema,
  orientationSchema,
} from './device'
import { emailSchema as email } from './email'

export const PASSWORD_MIN_LENGTH = 8
export const PASSWORD_MAX_LENGTH = 256
export const DISPLAY_NAME_MAX_LENGTH = 60
export const MAX_THUMBNAIL_BYTES = 1024 * 1024

/** `message` is English. `code` is stable, so that the app can word it in the user's language. */
export const apiErrorSchema = z.object({
  field: z.string().nullable(),
  message: z.string(),
  code: z.string(),
})
export type ApiError = z.infer<typeof apiErrorSchema>

export const localeSchema = z.enum(['en', 'es'])
export type Locale = z.infer<typeof localeSchema>

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string(),
  /** Empty until a language is chosen: the app then follows the phone. */
  locale: z.string(),
  createdAt: z.iso.datetime(),
})
export type User = z.infer<typeof userSchema>

/** A code means the same in either case, and with any spaces or dashes. */
export const codeSchema = z
  .string()
  .max(100)
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toLowerCase())

/** No control characters: a name is one line, and databases cut or refuse a NUL. */
const label = z
  .string()
  .trim()
  .refine((text) => [...text].every((character) => character >= ' '), 'Use plain text on one line')

const newPassword = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH)
const password = z.string().min(1).max(PASSWORD_MAX_LENGTH)
const displayName = label.max(DISPLAY_NAME_MAX_LENGTH)
const mailCode = codeSchema.length(MAIL_CODE_LENGTH, `A code has ${MAIL_CODE_LENGTH} digits`)
/** Random and private. It marks a request as the repeat of one whose reply was lost. */
const repeatKey = z.string().min(32).max(128)
const timeZone = z.string().trim().max(64).refine(isTimeZone, 'Unknown time zone')

export const signUpSchema = z.object({
  email,
  password: newPassword,
  displayName: displayName.optional(),
  locale: localeSchema.optional(),
  invitation: codeSchema.optional(),
})
export const signInSchema = z.object({ email, password })
/** One mailed code serves either to sign in or to reset the password. */
export const codeRequestSchema = z.object({
  email,
  /** The language of the mail, for an account that has chosen none. */
  locale: localeSchema.optional(),
})
export const codeVerifySchema = z.object({
  email,
  code: mailCode,
  /** The code works again with this key, and only with it. */
  repeatKey: repeatKey.optional(),
})
export const resetSchema = codeVerifySchema.extend({ password: newPassword })
export const profileEditSchema = z.object({
  displayName: displayName.min(1).optional(),
  locale: localeSchema.optional(),
})
export const accountDeletionSchema = z.object({ password })
export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) })

/** Half of the signature is cut off: enough is left to end the sign-in, and too little to use it. */
export function signOutToken(refreshToken: string) {
  return refreshToken.slice(0, -21)
}

/** A sign-in is erased with its account, or long after it ended. */
export const signInStatusSchema = z.object({ status: z.enum(['open', 'ended', 'erased']) })

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
})
export type Session = z.infer<typeof sessionSchema>

export const healthSchema = z.object({
  status: z.literal('ok'),
  signUp: z.enum(['open', 'invitation']),
  /** Where mailed codes go. */
  mail: z.enum(['smtp', 'outbox']).optional(),
  /** The server offers `POST /demo/stand-in`. */
  demo: z.boolean().optional(),
})

export const deviceQuerySchema = z.object({ withRemoved: z.stringbool().optional() })
export const deviceListSchema = z.object({ items: z.array(deviceSchema) })

export const deviceEditSchema = z.object({
  name: label.min(1).max(DEVICE_NAME_MAX_LENGTH).optional(),
  room: label.max(DEVICE_NAME_MAX_LENGTH).nullish(),
  orientation: orientationSchema.partial().optional(),
  timeZone: timeZone.optional(),
  /** What the edit started from. If the device has other values by now, the edit is refused. */
  replaces: deviceSchema.pick({ name: true, room: true }).partial().optional(),
})

export const pairingRequestSchema = z.object({
  deviceType: deviceTypeSchema,
  timeZone,
  /** The language of the default name. Without it, the account's. */
  locale: localeSchema.optional(),
})
export const pairingTokenSchema = z.object({
  token: z.string(),
  expiresAt: z.iso.datetime(),
  deviceId: z.uuid(),
})

const serial = label.min(1).max(64)
const firmware = label.max(64)

export const claimSchema = z.object({
  token: codeSchema.length(
    PAIRING_TOKEN_LENGTH,
    `A pairing token has ${PAIRING_TOKEN_LENGTH} characters`
  ),
  serial,
  firmware,
  /** Random, and kept private by the device. The same claim with it gets the same reply again. */
  claimKey: repeatKey.optional(),
})
export const claimReplySchema = z.object({
  deviceId: z.uuid(),
  ownerId: z.uuid(),
  secret: z.string(),
})
export const standInRequestSchema = z.object({
  token: claimSchema.shape.token,
  deviceType: deviceTypeSchema,
})
export type StandInRequest = z.infer<typeof standInRequestSchema>

export const heartbeatSchema = z.object({
  serial,
  ts: z.iso.datetime({ offset: true }),
  status: z.literal('online'),
  batteryPct: z.int().min(0).max(100).nullish(),
  cardState: cardStateSchema,
  cardFreeMb: z.int32().min(0).nullish(),
  ...deviceSchema.pick({ cardOldestAt: true, cardCrowded: true }).shape,
  firmware,
  channels: channelStatusesSchema.optional(),
})
export type Heartbeat = z.infer<typeof heartbeatSchema>

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}
