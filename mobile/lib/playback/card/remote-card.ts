import { joinBytes, MAX_CARD_SPANS, type Device } from '@homecam/protocol'
import type { FileLine } from '@/lib/live/types'
import { FootageError, cardProblem, type Footage, type Span } from '@/lib/playback/footage'
import { askCard } from './ask-card'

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
