import { z } from 'zod'
import { MAX_THUMBNAIL_BYTES } from './api'
import { channelIndexSchema } from './device'
import { queryTimeSchema } from './query-time'
import { detectionTypeSchema } from './settings'

export const eventTypeSchema = z.enum([...detectionTypeSchema.options, 'doorbell_ring'])
export const alertTypeSchema = z.enum([...eventTypeSchema.options, 'missed_call', 'offline'])
export type AlertType = z.infer<typeof alertTypeSchema>

export const alertSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  /** An alert outlives its device. */
  deviceName: z.string(),
  channel: channelIndexSchema,
  type: alertTypeSchema,
  occurredAt: z.iso.datetime(),
  /** The route that gives its picture. */
  thumbnailPath: z.string().nullable(),
  clipId: z.uuid().nullable(),
  read: z.boolean(),
})
export type Alert = z.infer<typeof alertSchema>

export const alertListSchema = z.object({
  items: z.array(alertSchema),
  nextCursor: z.string().optional(),
})

export const alertFilterSchema = z.object({
  deviceId: z.uuid().optional(),
  type: alertTypeSchema.optional(),
})

export const alertQuerySchema = alertFilterSchema.extend({
  from: queryTimeSchema.optional(),
  /** Not included. */
  to: queryTimeSchema.optional(),
  unread: z.stringbool().optional(),
  cursor: z.string().max(200).optional(),
})
export const alertEditSchema = z.object({ read: z.boolean() })

/** How alerts reach an owner whose app is closed. */
export const deliverySchema = z.object({
  email: z.boolean(),
  ntfy: z.boolean(),
  /** False while the server only keeps its mail in a folder. */
  sendsMail: z.boolean(),
  /** The kind of mail that the daily budget holds back, or that the last mail was not taken. */
  mailHold: z.enum(['rings', 'alerts', 'codes', 'failing']).nullable().default(null),
  /** Null unless the server's operator has set one. */
  ntfyServer: z.url().nullable(),
  ntfyTopic: z.string().nullable(),
})
export type Delivery = z.infer<typeof deliverySchema>
export const deliveryEditSchema = deliverySchema
  .pick({ email: true, ntfy: true })
  .partial()
  .strict()

const deviceTime = z.iso.datetime({ offset: true })

const jpegBase64 = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .max(
    Math.ceil(MAX_THUMBNAIL_BYTES / 3) * 4,
    `A thumbnail is at most ${MAX_THUMBNAIL_BYTES} bytes`
  )
  .regex(/^\/9j\/[A-Za-z\d+/]*={0,2}$/, 'The thumbnail is not a JPEG in base64')

export const deviceEventSchema = z.object({
  serial: z.string().trim().max(64),
  type: eventTypeSchema,
  ts: deviceTime,
  /** The same in every attempt to send one event, so that it counts once. A repeat may add the picture. */
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullish(),
  /** The device's clock at this attempt. With it, a wrong clock does not move the event. */
  sentAt: deviceTime.nullish(),
  channel: channelIndexSchema.nullish(),
  thumbnailJpegBase64: jpegBase64.nullish(),
  clipStart: deviceTime.nullish(),
  clipDurationSec: z.number().min(0).nullish(),
})
export type DeviceEvent = z.infer<typeof deviceEventSchema>

/** `alertId` is null when the event made no new alert. */
export const eventReplySchema = z.object({ alertId: z.uuid().nullable() })
