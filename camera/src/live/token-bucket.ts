/** Spends bytes at a rate that may change at any time. It may run into debt by one spend. */
export class TokenBucket {
  private bytes = Infinity
  private filledAt = 0

  /** How long until the next spend, in milliseconds. Zero means now. */
  wait(now: number, bitsPerSecond: number, burstBytes: number) {
    const bytesPerMs = bitsPerSecond / 8000
    this.bytes = Math.min(burstBytes, this.bytes + (now - this.filledAt) * bytesPerMs)
    this.filledAt = now
    return Math.max(0, -this.bytes / bytesPerMs)
  }

  spend(bytes: number) {
    this.bytes -= bytes
  }
}
