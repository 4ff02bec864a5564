import {
  MAX_CARD_SPANS,
  cardReplySchema,
  decodeChunk,
  joinBytes,
  parseMessage,
  type CardReply,
  type CardRequest,
  type Device,
} from '@homecam/protocol'
import type { FileLine } from '@/lib/live/types'
import { FootageError, cardProblem, type Footage, type Span } from './footage'

const PATIENCE_MS = 15_000
/** Keeps the connection between one piece and the next. */
const LINGER_MS = 20_000

type Question = Exclude<CardRequest, { type: 'card_cancel' }>
type Answer<Asked extends Question> = Extract<CardReply, { type: Asked['type'] }> & {
  chunks: Uint8Array[]
}

/** A device's memory card, at the far end of its live channel. */
export class RemoteCard implements Footage {
  constructor(
    private device: Pick<Device, 'status' | 'cardState'>,
    private line: FileLine,
    private newId: () => string
  ) {}

  async spans(channel: number, { start, end }: Span, signal: AbortSignal): Promise<Span[]> {
    this.requirePlayable()
    const question = { type: 'card_spans', id: this.newId(), channel, start, end } as const
    const { spans } = await askCard(this.line, question, signal)
    if (spans.length < MAX_CARD_SPANS) return spans
    return [...spans, ...(await this.spans(channel, { start: spans.at(-1)!.end, end }, signal))]
  }

  async piece(channel: number, at: number, signal: AbortSignal) {
    this.requirePlayable()
    const question = { type: 'card_piece', id: this.newId(), channel, at } as const
    const { start, end, chunks } = await askCard(this.line, question, signal)
    return { start, end, reel: streamOf(joinBytes(chunks)) }
  }

  async format() {
    await askCard(this.line, { type: 'card_format', id: this.newId() })
  }

  private requirePlayable() {
    const problem = cardProblem(this.device)
    if (problem) throw new FootageError(problem)
  }
}

async function* streamOf(bytes: Uint8Array) {
  yield await Promise.resolve(bytes)
}

/**
 * Asks anew on each new connection, and gives up only when nothing arrives for a long while.
 * A format is sent once: a second would erase what was recorded since the first.
 */
function askCard<Asked extends Question>(line: FileLine, question: Asked, signal?: AbortSignal) {
  return new Promise<Answer<Asked>>((resolve, reject) => {
    const { id } = question
    let piece: Extract<CardReply, { type: 'card_piece' }> | undefined
    let chunks: Uint8Array[] = []
    let received = 0
    let wasSent = false
    let timer: ReturnType<typeof setTimeout> | undefined

    const letGo = line.hold()
    const subscriptions = [
      line.opened.on(ask),
      line.messages.on((raw) => (typeof raw === 'string' ? takeReply(raw) : takeChunk(raw))),
    ]
    signal?.addEventListener('abort', cancel)
    keepWaiting()
    if (signal?.aborted) cancel()
    else ask()

    function ask() {
      if (wasSent && question.type === 'card_format') return fail(new FootageError('device_silent'))
      piece = undefined
      chunks = []
      received = 0
      wasSent = line.send(JSON.stringify(question))
    }

    function takeReply(text: string) {
      const reply = text.includes(id) && parseMessage(cardReplySchema, text).data
      if (!reply || reply.id !== id) return
      keepWaiting()
      if (reply.type === 'card_refused') {
        fail(new FootageError(reply.reason === 'busy' ? 'device_silent' : reply.reason))
      } else if (reply.type === 'card_piece') piece = reply
      else if (reply.type === question.type) succeed(reply)
    }

    /** Any chunk shows progress, since a piece waits for earlier ones and for snapshots. */
    function takeChunk(bytes: Uint8Array) {
      keepWaiting()
      const chunk = decodeChunk(bytes)
      if (!piece || chunk?.id !== id) return
      if (chunk.offset !== received) return fail(new FootageError('damaged'))
      chunks.push(chunk.data)
      received += chunk.data.length
      if (received >= piece.bytes) succeed(piece)
    }

    function keepWaiting() {
      clearTimeout(timer)
      timer = setTimeout(() => fail(new FootageError('device_silent')), PATIENCE_MS)
    }

    function cancel() {
      fail(new Error('Cancelled'))
    }

    function succeed(reply: CardReply) {
      end()
      resolve({ ...reply, chunks } as Answer<Asked>)
    }

    function fail(error: Error) {
      line.send(JSON.stringify({ type: 'card_cancel', id } satisfies CardRequest))
      end()
      reject(error)
    }

    function end() {
      clearTimeout(timer)
      for (const unsubscribe of subscriptions) unsubscribe()
      signal?.removeEventListener('abort', cancel)
      setTimeout(letGo, LINGER_MS)
    }
  })
}
