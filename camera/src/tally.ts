const QUIET_MS = 3_600_000

/** Sums up what is deleted piece by piece: it reports the first at once, and then once an hour. */
export class Tally {
  private count = 0
  private bytes = 0
  private quiet?: NodeJS.Timeout

  constructor(private report: (count: number, bytes: number) => void) {}

  add(bytes = 0) {
    this.count++
    this.bytes += bytes
    if (!this.quiet) this.flush()
  }

  flush() {
    clearTimeout(this.quiet)
    this.quiet = undefined
    if (this.count === 0) return
    this.report(this.count, this.bytes)
    this.count = this.bytes = 0
    this.quiet = setTimeout(() => this.flush(), QUIET_MS).unref()
  }
}
