import { HOUR_MS } from '@homecam/protocol'

const NOTHING = { count: 0, bytes: 0, start: Infinity, end: -Infinity }

type Purged = typeof NOTHING

/** Adds up what is deleted piece by piece, to log it in one line. */
export class PurgeLog {
  private sum = NOTHING
  private quiet?: NodeJS.Timeout

  constructor(private report: (sum: Purged) => void) {}

  get count() {
    return this.sum.count
  }

  add({ bytes = 0, start = Infinity, end = -Infinity } = {}) {
    const { sum } = this
    this.sum = {
      count: sum.count + 1,
      bytes: sum.bytes + bytes,
      start: Math.min(sum.start, start),
      end: Math.max(sum.end, end),
    }
  }

  /** Reports at once, or else when the last report is an hour old. */
  flushHourly() {
    if (!this.quiet) this.flush()
  }

  flush() {
    clearTimeout(this.quiet)
    this.quiet = undefined
    if (this.count === 0) return
    this.report(this.sum)
    this.sum = NOTHING
    this.quiet = setTimeout(() => this.flush(), HOUR_MS).unref()
  }
}

export function formatBytes(bytes: number) {
  const [unit, size] = bytes < 1e9 ? ['MB', 1e6] : ['GB', 1e9]
  return `${Number((bytes / size).toFixed(1))} ${unit}`
}
