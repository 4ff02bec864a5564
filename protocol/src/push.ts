import { z } from 'zod'
import { alertSchema } from './alerts'
import { phoneIdSchema, ringSchema } from './rings'

export const pushSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('alert'), alert: alertSchema }),
  z.object({ type: z.literal('ring'), priority: z.literal('high'), ring: ringSchema }),
  /** `answeredBy` is null for a missed call. */
  z.object({
    type: z.literal('ring_ended'),
    ringId: z.uuid(),
    answeredBy: phoneIdSchema.nullable(),
  }),
])
export type Push = z.infer<typeof pushSchema>

const word = z
  .string()
  .trim()
  .regex(/^[!-~]+$/, 'Use letters, digits and punctuation, with no spaces')

export const pushTokenSchema = z.object({
  token: word.max(4096),
  platform: word.toLowerCase().max(32),
})
export type PushToken = z.infer<typeof pushTokenSchema>
