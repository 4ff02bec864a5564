import { z } from 'zod'
import { channelIndexSchema } from './device'

/** A phone names its talk, so that it can take it up again on a new connection. */
const talkIdSchema = z.string().min(1).max(64)

export const talkRequestSchema = z.object({
  type: z.literal('talk'),
  id: talkIdSchema,
  channel: channelIndexSchema,
})
export type TalkRequest = z.infer<typeof talkRequestSchema>

export const hangUpSchema = z.object({ type: z.literal('hang_up'), id: talkIdSchema })

export const talkStatusSchema = z.object({
  type: z.literal('talk_status'),
  id: talkIdSchema,
  /** `dropped`: the device stopped hearing from the phone, which may ask again. */
  status: z.enum(['on', 'busy', 'no_speaker', 'failed', 'dropped']),
})
export type TalkStatus = z.infer<typeof talkStatusSchema>['status']
