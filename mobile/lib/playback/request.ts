import { channelIndexSchema } from '@homecam/protocol'
import { z } from 'zod'

/** What a link asks of Playback. A part that makes no sense is left out. */
export const playbackRequestSchema = z.object({
  at: z.iso.datetime({ offset: true }).transform(Date.parse).optional().catch(undefined),
  channel: z.coerce.number().pipe(channelIndexSchema).catch(0),
  source: z.enum(['cloud', 'card']).optional().catch(undefined),
})
export type PlaybackRequest = z.infer<typeof playbackRequestSchema>
