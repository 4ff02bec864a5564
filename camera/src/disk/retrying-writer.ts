import { isDiskFull } from '@homecam/protocol/disk'
import pLimit from 'p-limit'
import type { Logger } from 'pino'

const RETRY_MS = 1000

/** Runs writes one after another, and repeats those that a full disk refused until there is room. */
export class RetryingWriter {
  private inTurn = pLimit(1)
  private owed = new Map<string, () => Promise<unknown>>()
  private timer = setInterval(() => this.retry(), RETRY_MS).unref()

  constructor(
    private complaint: string,
    private log: Logger
  ) {}

  /** `write` stores the present state of what `key` names. Resolves to whether this try worked. */
  save(key: string, write: () => Promise<unknown>) {
    this.owed.delete(key)
    return this.inTurn(write).then(
      () => true,
      (err: unknown) => {
        this.log.warn({ err }, this.complaint)
        if (isDiskFull(err)) this.owed.set(key, write)
        return false
      }
    )
  }

  close() {
    clearInterval(this.timer)
    this.retry()
    return this.inTurn(() => {})
  }

  private retry() {
    for (const [key, write] of this.owed) void this.save(key, write)
  }
}
