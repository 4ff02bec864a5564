import { z } from 'zod'
import { channelIndexSchema } from './device'

/** A lower-case UUID, chosen by the app. It is safe as a file's name on any system. */
export const captureIdSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)

export const captureKindSchema = z.enum(['snapshot', 'recording'])
export type CaptureKind = z.infer<typeof captureKindSchema>

/** `done` is a snapshot that was taken, or a recording that reached the user's Stop. */
export const captureEndSchema = z.enum(['done', 'cap', 'abandoned', 'store_full', 'interrupted'])
export type CaptureEnd = z.infer<typeof captureEndSchema>

export const captureRefusalSchema = z.enum(['no_picture', 'too_late', 'no_room', 'busy', 'gone'])
export type CaptureRefusal = z.infer<typeof captureRefusalSchema>

const id = captureIdSchema
const offset = z.int().min(0)

export const captureRequestSchema = z.object({
  id,
  kind: captureKindSchema,
  channel: channelIndexSchema,
  /** The tapped moment and the moment of Stop, on the camera's clock. */
  at: z.number(),
  stopAt: z.number().nullable(),
  /** The camera has answered before, so it must not make the capture anew. */
  accepted: z.boolean(),
  /** The app is in the background, where it may be put to sleep, so its silence ends nothing. */
  inBackground: z.boolean().optional(),
})
export type CaptureRequest = z.infer<typeof captureRequestSchema>

/** Each of these can be sent any number of times. */
export const phoneCaptureMessageSchema = z.discriminatedUnion('type', [
  captureRequestSchema.extend({ type: z.literal('capture') }),
  /** Sends the reel's bytes from `from`, as they come to exist, and no further than `until`. */
  z.object({ type: z.literal('pull'), id, from: offset, until: offset }),
  z.object({ type: z.literal('allow'), id, until: offset }),
  /** The phone has the capture, or no longer wants it. */
  z.object({ type: z.literal('release'), id }),
])
export type PhoneCaptureMessage = z.infer<typeof phoneCaptureMessageSchema>

export const captureStatusSchema = z.object({
  id,
  /** The reel's size so far. It is final once there is an `end`. */
  bytes: offset,
  /** A running recording's first frame, on the camera's clock. */
  startAt: z.number().nullable(),
  end: captureEndSchema.nullable(),
})
export type CaptureStatus = z.infer<typeof captureStatusSchema>

export const cameraCaptureMessageSchema = z.discriminatedUnion('type', [
  captureStatusSchema.extend({ type: z.literal('status') }),
  z.object({ type: z.literal('refused'), id, reason: captureRefusalSchema }),
  z.object({ type: z.literal('released'), id }),
  z.object({ type: z.literal('error'), message: z.string() }),
])
export type CameraCaptureMessage = z.infer<typeof cameraCaptureMessageSchema>
