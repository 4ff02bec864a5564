import type { Logger } from 'pino'
import type { Segment } from './segment'

/** Adds up deleted segments, to log them in one line. */
export class PurgeLog {
  count = 0
  private bytes = 0
  private start = Infinity
  private end = -Infinity

  constructor(
    private log: Logger,
    private reason: string
  ) {}

  add({ bytes, start, end }: Segment) {
    this.count++
    this.bytes += bytes
    this.start = Math.min(this.start, start)
    this.end = Math.max(this.end, end)
  }

  flush() {
    const { count, bytes, start, end } = this
    if (count === 0) return
    const [from, to] = [start, end].map((time) => new Date(time).toJSON())
    const what = `${count} ${count === 1 ? 'segment' : 'segments'} (${wordBytes(bytes)})`
    this.log.info(`Deleted ${what} from the card ${this.reason}: ${from} to ${to}`)
    Object.assign(this, { count: 0, bytes: 0, start: Infinity, end: -Infinity })
  }
}

export function wordBytes(bytes: number) {
  const [unit, size] = bytes < 1e9 ? ['MB', 1e6] : ['GB', 1e9]
  return `${Number((bytes / size).toFixed(1))} ${unit}`
}
