import { HOUR_MS, type CardSpan } from '@homecam/protocol'
import { mergeSpans, type Segment } from './segment'

/** A segment's number, its start within the hour, its length and its bytes. */
const CELLS = 4
/** An hour has about 300 segments. */
const ROWS_AT_ONCE = 320

export interface Selection {
  owner?: string
  fromNumber?: number
  fromTime?: number
}

interface Track {
  owner: string
  channel: number
  /** In the order of time. */
  hours: Hour[]
  longestMs: number
}

/** The finished segments, by owner, channel and hour, in 16 bytes each. A lookup reads few hours. */
export class SegmentIndex {
  count = 0
  private tracks: Track[] = []

  add(segment: Segment) {
    const { owner, channel, start, end } = segment
    let track = this.trackOf(segment)
    if (!track) this.tracks.push((track = { owner, channel, hours: [], longestMs: 0 }))
    const place = placeOf(track, start)
    if (!track.hours[place]?.holds(start)) track.hours.splice(place, 0, new Hour(track, start))
    track.hours[place]!.add(segment)
    track.longestMs = Math.max(track.longestMs, end - start)
    this.count++
  }

  /** False when it was not there. */
  delete(segment: Segment) {
    const track = this.trackOf(segment)
    if (!track) return false
    const place = placeOf(track, segment.start)
    const hour = track.hours[place]
    if (!hour?.delete(segment)) return false
    if (hour.count === 0) track.hours.splice(place, 1)
    if (track.hours.length === 0) this.tracks.splice(this.tracks.indexOf(track), 1)
    this.count--
    return true
  }

  get owners() {
    return new Set(this.tracks.map(({ owner }) => owner))
  }

  /** By its number, whatever the clock said. */
  oldest(owner?: string) {
    let oldest: Hour | undefined
    for (const track of this.tracks) {
      if (owner !== undefined && track.owner !== owner) continue
      for (const hour of track.hours) if (!oldest || hour.lowest < oldest.lowest) oldest = hour
    }
    return oldest?.oldest()
  }

  /** Among them are all that cover `at`, and the first after it. In the order of writing. */
  around(which: Pick<Segment, 'owner' | 'channel'>, at: number) {
    const found: Segment[] = []
    for (const hour of this.hoursFrom(which, at)) {
      found.push(...hour.segments())
      if (hour.start > at) break
    }
    return found.sort((a, b) => a.number - b.number)
  }

  /** Merged within each hour only. */
  spans(which: Pick<Segment, 'owner' | 'channel'>, range: CardSpan) {
    const spans: CardSpan[] = []
    for (const hour of this.hoursFrom(which, range.start)) {
      if (hour.start >= range.end) break
      spans.push(...mergeSpans(hour.segments(), range))
    }
    return spans
  }

  /** An hour at a time, so the caller may delete as it goes. */
  *select({ owner, fromNumber = 0, fromTime = 0 }: Selection) {
    const tracks = this.tracks.filter((track) => !owner || track.owner === owner)
    for (const hour of tracks.flatMap((track) => track.hours.slice(placeOf(track, fromTime)))) {
      if (hour.highest < fromNumber) continue
      yield* hour
        .segments()
        .filter(({ number, start }) => number >= fromNumber && start >= fromTime)
    }
  }

  private *hoursFrom(which: Pick<Segment, 'owner' | 'channel'>, at: number) {
    const track = this.trackOf(which)
    if (!track) return
    for (let place = placeOf(track, at - track.longestMs); place < track.hours.length; place++) {
      yield track.hours[place]!
    }
  }

  private trackOf({ owner, channel }: Pick<Segment, 'owner' | 'channel'>) {
    return this.tracks.find((track) => track.owner === owner && track.channel === channel)
  }
}

/** The segments of one track that start in one hour, in any order. */
class Hour {
  readonly start: number
  count = 0
  /** The range of their numbers. */
  lowest = Infinity
  highest = 0
  private cells = new Uint32Array(ROWS_AT_ONCE * CELLS)

  constructor(
    private track: Track,
    at: number
  ) {
    this.start = at - (at % HOUR_MS)
  }

  holds(at: number) {
    return at >= this.start && at < this.start + HOUR_MS
  }

  add({ number, start, end, bytes }: Segment) {
    if (this.count * CELLS === this.cells.length) {
      const cells = new Uint32Array(2 * this.cells.length)
      cells.set(this.cells)
      this.cells = cells
    }
    this.cells.set([number, start - this.start, end - start, bytes], this.count++ * CELLS)
    this.lowest = Math.min(this.lowest, number)
    this.highest = Math.max(this.highest, number)
  }

  delete({ number, start }: Segment) {
    const row = this.findRow(
      (cell) => this.cells[cell] === number && this.start + this.cells[cell + 1]! === start
    )
    if (row === undefined) return false
    this.cells.copyWithin(row * CELLS, (row + 1) * CELLS, this.count-- * CELLS)
    this.lowest = Infinity
    for (let each = 0; each < this.count; each++) {
      this.lowest = Math.min(this.lowest, this.cells[each * CELLS]!)
    }
    return true
  }

  oldest() {
    return this.segmentIn(this.findRow((cell) => this.cells[cell] === this.lowest)!)
  }

  segments() {
    return Array.from({ length: this.count }, (_, row) => this.segmentIn(row))
  }

  private findRow(matches: (firstCell: number) => boolean) {
    for (let row = 0; row < this.count; row++) if (matches(row * CELLS)) return row
    return undefined
  }

  private segmentIn(row: number): Segment {
    const { owner, channel } = this.track
    const cell = (column: number) => this.cells[row * CELLS + column]!
    const start = this.start + cell(1)
    const end = start + cell(2)
    return { number: cell(0), owner, channel, start, end, bytes: cell(3), finished: true }
  }
}

/** Where the first hour stands that ends after `at`. */
function placeOf({ hours }: Track, at: number) {
  let [low, high] = [0, hours.length]
  while (low < high) {
    const middle = (low + high) >>> 1
    if (hours[middle]!.start + HOUR_MS <= at) low = middle + 1
    else high = middle
  }
  return low
}
