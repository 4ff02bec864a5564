import { ReelReader, type Chunk } from '@homecam/protocol'
import type { Outcome, Sink } from './sink'

export interface DownloadEvents {
  /** The sink is open, or has taken more bytes. */
  advanced(): void
  finished(outcome: Outcome): void
  failed(): void
}

/** One try at feeding a sink. It keeps the sink's calls in order, and ends at the first failure. */
export class Download {
  /** How far into the reel it has received, and how far the sink has taken. Null until open. */
  place: { received: number; taken: number } | null = null
  private reader!: ReelReader
  private queue = Promise.resolve()
  private over = false

  constructor(
    private sink: Sink,
    private events: DownloadEvents
  ) {
    this.run(async () => {
      const offset = await sink.open()
      this.reader = new ReelReader(offset)
      this.place = { received: offset, taken: offset }
      await this.drain()
    })
  }

  get satisfied() {
    return this.sink.satisfied
  }

  /** A chunk from before a resume can overlap what is here, or lie beyond it. */
  accept({ offset, data }: Chunk) {
    const { place } = this
    if (!place || !(offset <= place.received && place.received < offset + data.length)) return false
    const fresh = data.subarray(place.received - offset)
    place.received += fresh.length
    this.run(async () => {
      this.reader.push(fresh)
      place.taken += fresh.length
      await this.drain()
    })
    return true
  }

  showPartial() {
    this.run(() => this.sink.showPartial())
  }

  /** Ends as after a failed write. */
  fail() {
    this.run(() => Promise.reject(new Error('The download was given up')))
  }

  /** Finishes once all that was received has been taken. */
  finish(whole: boolean) {
    this.run(() => this.conclude(whole))
  }

  /** Resolves when the files are closed. */
  async abort() {
    this.over = true
    await this.queue
    await this.sink.close().catch(ignore)
  }

  private async drain() {
    const { reader, sink } = this
    while (!sink.satisfied && !this.over) {
      const start = reader.offset
      const record = reader.next()
      if (!record) break
      await sink.take(record, start, reader.offset)
    }
    if (this.over) return
    if (sink.satisfied || reader.damaged) await this.conclude(false)
    else this.events.advanced()
  }

  private async conclude(whole: boolean) {
    const outcome = await this.sink.finish(whole)
    if (this.over) return
    this.over = true
    this.events.finished(outcome)
  }

  private run(step: () => Promise<void>) {
    this.queue = this.queue
      .then(() => (this.over ? undefined : step()))
      .catch(async () => {
        await this.sink.showPartial().catch(ignore)
        await this.sink.close().catch(ignore)
        if (this.over) return
        this.over = true
        this.events.failed()
      })
  }
}

function ignore() {}
