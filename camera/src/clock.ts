import { Emitter, isClockError } from '@homecam/protocol'

const WATCH_INTERVAL_MS = 1000

/**
 * The camera's clock, in milliseconds since 1970. It starts at the wall clock and never steps,
 * so a time correction cannot tear a recording. Frames, taps and reports are all timed on it.
 */
export function cameraNow() {
  return performance.timeOrigin + performance.now()
}

/** How far this computer's wall clock has been set since the program started. */
export function wallLeadMs() {
  const leadMs = Math.round(Date.now() - cameraNow())
  return isClockError(leadMs) ? leadMs : 0
}

/** The true time: the server's, or this computer's if that has been set since the server spoke. */
export class TrueClock {
  /** This computer's clock has been set, so the server should be asked again. */
  readonly steps = new Emitter()
  private offsetMs = 0
  private seenLeadMs = 0

  constructor(
    private steady = cameraNow,
    private wall = Date.now
  ) {}

  now() {
    return this.timeOf(this.steady())
  }

  /** Takes a time on the camera's clock. */
  timeOf(at: number) {
    this.look()
    return at + this.offsetMs
  }

  sync(serverNow: number) {
    this.look()
    const measuredMs = serverNow - this.steady()
    if (isClockError(measuredMs - this.offsetMs)) this.offsetMs = measuredMs
  }

  /** Returns its stop. */
  watch() {
    const timer = setInterval(() => this.look(), WATCH_INTERVAL_MS)
    return () => clearInterval(timer)
  }

  private look() {
    const leadMs = this.wall() - this.steady()
    if (!isClockError(leadMs - this.seenLeadMs)) return
    this.offsetMs = this.seenLeadMs = leadMs
    this.steps.emit()
  }
}
