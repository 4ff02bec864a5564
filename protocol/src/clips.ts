import { z } from 'zod'
import { eventTypeSchema } from './alerts'
import { channelIndexSchema } from './device'
import { queryTimeSchema } from './query-time'

export const MAX_UPLOAD_BYTES = 128 * 1024 * 1024
/** More than a day of unbroken activity on every channel of a recorder. */
export const MAX_LISTED_CLIPS = 50_000
/** Not in the address, which a proxy may log. */
export const CLIP_KEY_HEADER = 'clip-key'

export const planChoiceSchema = z.object({ active: z.boolean(), retentionDays: z.literal([7, 30]) })
export type PlanChoice = z.infer<typeof planChoiceSchema>
export const DEFAULT_PLAN: PlanChoice = { active: true, retentionDays: 7 }

export const planEditSchema = planChoiceSchema
  .partial()
  .refine((edit) => Object.keys(edit).length > 0, 'Give active or retentionDays')

export const cloudPlanSchema = planChoiceSchema.extend({
  deviceId: z.uuid(),
  /** Nothing is billed, so a plan never ends. */
  expiresAt: z.null(),
  /** Of all the account's devices, which share the quota. */
  usedBytes: z.number(),
  quotaBytes: z.number(),
  /** A clip of this device that the plan would still keep was deleted to make room. */
  quotaFull: z.boolean(),
  /** The start of this device's oldest clip. Null if it has none. */
  oldestAt: z.iso.datetime().nullable(),
  /** The days that fit its share of the quota at the present rates. Null if all the plan's do. */
  roomForDays: z.number().nullable(),
})
export type CloudPlan = z.infer<typeof cloudPlanSchema>

export const cloudClipSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  channel: channelIndexSchema,
  startAt: z.iso.datetime(),
  endAt: z.iso.datetime(),
  durationSec: z.int(),
  eventType: eventTypeSchema.nullable(),
})
export type CloudClip = z.infer<typeof cloudClipSchema>
export const clipListSchema = z.object({ items: z.array(cloudClipSchema) })

const channelInQuery = z.coerce.number().pipe(channelIndexSchema)

export const clipQuerySchema = z
  .object({
    date: z.iso.date().optional(),
    from: queryTimeSchema.optional(),
    to: queryTimeSchema.optional(),
    channel: channelInQuery.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_LISTED_CLIPS).default(MAX_LISTED_CLIPS),
  })
  .refine(({ date, from, to }) => !date || !(from || to), 'Give date, or from and to, but not both')
export type ClipQuery = z.infer<typeof clipQuerySchema>

/** The query of `POST /device/clips`. The clip's times are read from the clip itself. */
export const clipUploadSchema = z.object({
  /** The same in every attempt to send one clip, so that it counts once. */
  id: z.uuid(),
  channel: channelInQuery.default(0),
  eventType: eventTypeSchema.optional(),
  /** The device's clock at this attempt. With it, a wrong clock does not move the clip. */
  sentAt: z.iso.datetime({ offset: true }).optional(),
})
export type ClipUpload = z.infer<typeof clipUploadSchema>
export const clipReceiptSchema = z.object({ clipId: z.uuid() })

/** 32 bytes. */
export const clipKeySchema = z.base64().regex(/^[^=]{43}=$/)

export const clipDownloadSchema = z.object({
  url: z.url(),
  expiresAt: z.iso.datetime(),
  keyMaterial: clipKeySchema,
})
export const clipTicketSchema = z.object({ ticket: z.string().max(1000) })
