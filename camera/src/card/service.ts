import { setTimeout as sleep } from 'node:timers/promises'
import {
  cardRequestSchema,
  CHUNK_DATA_BYTES,
  encodeChunk,
  isAboutCard,
  MAX_CARD_SPANS,
  parseMessage,
  type CameraCaptureMessage,
  type CardRefusal,
  type CardReply,
  type CardRequest,
} from '@homecam/protocol'
import pLimit from 'p-limit'
import type { Logger } from 'pino'
import type { FileLink } from '../live/file-link'
import type { Card } from './card'

const MAX_OPEN_REQUESTS = 16
const WORKING_EVERY_MS = 3000
const GIVE_WAY_MS = 20

export interface CardServiceOptions {
  card: Card | undefined
  link: FileLink
  /** No chunk is sent while this is true. */
  mustGiveWay(): boolean
  log: Logger
}

/** Answers one phone's questions about the card. It holds one piece in memory at a time. */
export function serveCard({ card, link, mustGiveWay, log }: CardServiceOptions) {
  const open = new Map<string, AbortController>()
  const inTurn = pLimit(1)

  link.closed.on(() => open.forEach((request) => request.abort()))
  link.messages.on((text) => {
    if (!isAboutCard(text)) return
    const { data: request, problem } = parseMessage(cardRequestSchema, text)
    if (!request) return say({ type: 'error', message: problem })
    if (request.type === 'card_cancel') return open.get(request.id)?.abort()
    if (open.has(request.id)) return
    if (!card) return refuse(request.id, 'no_card')
    if (open.size >= MAX_OPEN_REQUESTS) return refuse(request.id, 'busy')
    void track(request.id, (signal) => answer(card, request, signal))
  })

  async function track(id: string, work: (signal: AbortSignal) => Promise<void>) {
    const cancel = new AbortController()
    open.set(id, cancel)
    try {
      await work(cancel.signal)
    } catch (err) {
      log.warn({ err }, 'The card could not answer a phone')
      refuse(id, 'card_error')
    }
    open.delete(id)
  }

  async function answer(card: Card, request: CardRequest, signal: AbortSignal) {
    const { id } = request
    if (request.type === 'card_format') {
      const timer = setInterval(() => say({ type: 'card_working', id }), WORKING_EVERY_MS)
      await card.format().finally(() => clearInterval(timer))
      return say({ type: 'card_format', id })
    }
    if (card.status.cardState === 'error') return refuse(id, 'card_error')
    if (request.type === 'card_spans') {
      const spans = card.spans(request.channel, request).slice(0, MAX_CARD_SPANS)
      say({ type: 'card_spans', id, spans })
    } else if (request.type === 'card_piece') {
      await inTurn(async () => {
        const piece = await card.piece(request.channel, request.at, signal)
        if (signal.aborted) return
        if (!piece) return refuse(id, 'gone')
        const { start, end, reel } = piece
        say({ type: 'card_piece', id, start, end, bytes: reel.length })
        await sendReel(id, reel, signal)
      })
    }
  }

  async function sendReel(id: string, reel: Uint8Array, signal: AbortSignal) {
    for (let offset = 0; offset < reel.length; offset += CHUNK_DATA_BYTES) {
      while (mustGiveWay() && !signal.aborted) await sleep(GIVE_WAY_MS)
      await link.writable()
      if (signal.aborted) return
      link.send(encodeChunk({ id, offset, data: reel.subarray(offset, offset + CHUNK_DATA_BYTES) }))
    }
  }

  function refuse(id: string, reason: CardRefusal) {
    say({ type: 'card_refused', id, reason })
  }

  function say(message: CardReply | CameraCaptureMessage) {
    link.send(JSON.stringify(message))
  }
}
