import { z } from 'zod'
import { accountDeletionSchema } from './api'

const MAX_ASKED_ERASURES = 200

export const removalQuerySchema = z.object({ erase: z.stringbool().optional() })
export const accountRemovalSchema = accountDeletionSchema.extend({ erase: z.boolean().optional() })

export const standingRequestSchema = z.object({
  secret: z.string().min(1).max(200),
  /** The device has erased its recordings, as it was told to. */
  erased: z.boolean().optional(),
})

/**
 * Only the server that paired a device can say `removed`, or `erase`, which is a removal whose
 * owner also wants the recordings gone. Any other server says `unknown`.
 */
export const standingSchema = z.object({
  standing: z.enum(['paired', 'removed', 'erase', 'unknown']),
})
export type Standing = z.infer<typeof standingSchema>['standing']

export const erasureRequestSchema = z.object({
  deviceIds: z.array(z.uuid()).min(1).max(MAX_ASKED_ERASURES),
})

/** A device that was not told to erase is in neither list. */
export const erasuresSchema = z.object({ ordered: z.array(z.uuid()), done: z.array(z.uuid()) })
export type Erasures = z.infer<typeof erasuresSchema>
