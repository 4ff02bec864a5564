import { ReelReader, type Chunk, type ReelRecord } from '@homecam/protocol'
import pLimit from 'p-limit'
import type { Capture } from './capture'
import type { FileEvent, Outcome } from './transitions'

/** Turns a reel's records into gallery items. One call at a time. */
export interface Sink {
  /** It has all that the user asked for, though the reel may go on. */
  readonly satisfied: boolean
  /** Gives the place in the reel to fetch from. */
  open(): Promise<number>
  /** `start` and `end` are the record's place in the reel. */
  take(record: ReelRecord, start: number, end: number): Promise<void>
  /** Shows what has arrived as cut short. More can follow. */
  showPartial(): Promise<void>
  /** No more will come. `whole` is false when the camera lost the end. */
  finish(whole: boolean): Promise<Outcome>
  close(): Promise<void>
}

export interface SinkOwner {
  readonly capture: Capture
  /** Stores the step before the sink goes on from it. Throws when it cannot. */
  commit(event: FileEvent): void
}

/** How far into the reel a download has received, and how far its sink has taken. */
export interface Place {
  received: number
  taken: number
}

export interface DownloadEvents {
  /** The sink is open, or has taken more bytes. */
  advanced(): void
  finished(outcome: Outcome): void
  failed(): void
}

/** One try at feeding a sink. It keeps the sink's calls in order, and ends at the first failure. */
export class Download {
  /** Undefined until the sink is open. */
  place?: Place
  private reader!: ReelReader
  private readonly inTurn = pLimit(1)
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
    await this.inTurn(() => this.sink.close()).catch(ignore)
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
    void this.inTurn(() => (this.over ? undefined : step().catch(() => this.salvage())))
  }

  private async salvage() {
    await this.sink.showPartial().catch(ignore)
    await this.sink.close().catch(ignore)
    if (this.over) return
    this.over = true
    this.events.failed()
  }
}

function ignore() {}
