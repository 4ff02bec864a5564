interface DeliveryOptions<Item> {
  next(): Item | undefined
  /** Takes the item off its queue, or resolves to false if it is worth another try. */
  deliver(item: Item): Promise<boolean>
  /** Doubles at each failure in a row, up to the longest. */
  firstRetryMs: number
  longestRetryMs: number
}

/** Sends what waits, one at a time, until the server has acknowledged it. It counts an id once. */
export class DeliveryLoop<Item> {
  isFlushing = false
  isStopped = false
  private retry?: NodeJS.Timeout
  private failures = 0

  constructor(private options: DeliveryOptions<Item>) {}

  /** Call it when there is more to send, or the server is back. */
  async flush() {
    if (this.isFlushing) return
    this.isFlushing = true
    clearTimeout(this.retry)
    while (!this.isStopped) {
      const item = this.options.next()
      if (!item) break
      if (!(await this.options.deliver(item))) {
        this.retryLater()
        break
      }
      this.failures = 0
    }
    this.isFlushing = false
  }

  stop() {
    this.isStopped = true
    clearTimeout(this.retry)
  }

  private retryLater() {
    const { firstRetryMs, longestRetryMs } = this.options
    const waitMs = Math.min(firstRetryMs * 2 ** this.failures++, longestRetryMs)
    this.retry = setTimeout(() => void this.flush(), waitMs).unref()
  }
}
