import { z } from 'zod'

export const ringSchema = z.object({
  /** Also the id of its `doorbell_ring` alert. */
  id: z.uuid(),
  deviceId: z.uuid(),
  deviceName: z.string(),
  /** Null until the snapshot has followed. The ring is then sent again. */
  thumbnailPath: z.string().nullable(),
  /** The latest press, on the server's clock. A new one rings a phone that has declined. */
  pressedAt: z.iso.datetime(),
  /** A duration, so that the phone's clock does not matter. */
  remainingMs: z.number().min(0),
})
export type Ring = z.infer<typeof ringSchema>

/** Chosen by the app. An answer with the winner's id wins again, since a reply can be lost. */
export const phoneIdSchema = z.string().regex(/^[\w-]{8,64}$/)

export const ringAnswerSchema = z.object({ ringId: z.uuid(), phoneId: phoneIdSchema })
export type RingAnswer = z.infer<typeof ringAnswerSchema>

/** From the app: the doorbell that it is in a call with. Said again in reply to `call_press`. */
export const callSchema = z.object({ type: z.literal('call'), deviceId: z.uuid().nullable() })

export const callPressSchema = z.object({ type: z.literal('call_press'), deviceId: z.uuid() })
export type CallPress = z.infer<typeof callPressSchema>
