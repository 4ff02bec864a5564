import { z } from 'zod'
import { captureIdSchema } from './capture'
import { channelIndexSchema } from './device'
import { parseMessage } from './message'

/** Keeps a reply within one chunk's size. */
export const MAX_CARD_SPANS = 300
export const MAX_CARD_PIECE_BYTES = 128_000_000

const id = captureIdSchema
const channel = channelIndexSchema
/** True milliseconds since 1970, whatever the device's own clock says. */
const time = z.number()
const cardSpanSchema = z.object({ start: time, end: time })
export type CardSpan = z.infer<typeof cardSpanSchema>

export const cardRequestSchema = z.discriminatedUnion('type', [
  cardSpanSchema.extend({ type: z.literal('card_spans'), id, channel }),
  z.object({ type: z.literal('card_piece'), id, channel, at: time }),
  z.object({ type: z.literal('card_format'), id }),
  z.object({ type: z.literal('card_cancel'), id }),
])
export type CardRequest = z.infer<typeof cardRequestSchema>

const cardRefusalSchema = z.enum(['no_card', 'card_error', 'gone', 'busy'])
export type CardRefusal = z.infer<typeof cardRefusalSchema>

export const cardReplySchema = z.discriminatedUnion('type', [
  /** Oldest first. A full list may have more after it. */
  z.object({
    type: z.literal('card_spans'),
    id,
    spans: z.array(cardSpanSchema).max(MAX_CARD_SPANS),
  }),
  /** The reel follows, in chunks with the same id. */
  cardSpanSchema.extend({
    type: z.literal('card_piece'),
    id,
    bytes: z.int().positive().max(MAX_CARD_PIECE_BYTES),
  }),
  z.object({ type: z.literal('card_format'), id }),
  /** The answer is still being made. */
  z.object({ type: z.literal('card_working'), id }),
  z.object({ type: z.literal('card_refused'), id, reason: cardRefusalSchema }),
])
export type CardReply = z.infer<typeof cardReplySchema>

const aboutCardSchema = z.object({ type: z.string().startsWith('card_') })

/** The card shares a data channel with captures. */
export function isAboutCard(text: string) {
  return parseMessage(aboutCardSchema, text).data !== undefined
}
