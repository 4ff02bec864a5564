import { uptime } from 'node:os'
import { isClockError, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { CardFolder } from './folder'
import type { CardLimits } from './limits'

export interface TimeCorrectionOptions {
  limits: CardLimits
  log: Logger
  now(): number
  /** Grows while the computer sleeps, when the camera's clock stands still. */
  sleptMs?(): number
}

/**
 * Dates the recordings. The camera's clock never steps, so one offset is right for a whole run:
 * when the true time is corrected, what was dated by the old offset moves with it. That
 * renames files, so unlike `TrueClock`, which it follows, it doubts a leap and waits for the card.
 */
export class TimeCorrection {
  /** From the camera's clock to the true time. */
  offsetMs = 0
  /** Since when the true time has agreed with the offset. */
  private agreedAt?: number
  private pending?: { offsetMs: number; dueAt: number }
  /** The first segment that a correction moves. */
  private firstNumber?: number
  private leftAt?: number
  private sleptMs: () => number
  private lastSleptMs: number
  private beganAt: number

  constructor(private options: TimeCorrectionOptions) {
    this.sleptMs = options.sleptMs ?? (() => uptime() * 1000 - performance.now())
    this.lastSleptMs = this.sleptMs()
    this.beganAt = options.now() - options.limits.segmentMs
  }

  /** A leap far from where the run began must last a while, before it is believed. */
  sync(trueNow: number) {
    const { limits, now } = this.options
    const offsetMs = Math.round(trueNow - now())
    // A clock that started at zero would date this run before 1970, which no name can hold.
    if (this.beganAt + offsetMs < 0) return
    if (this.pending && isSame(offsetMs, this.pending.offsetMs)) return
    const isLeap =
      this.agreedAt !== undefined &&
      Math.abs(offsetMs) > Math.abs(this.offsetMs) &&
      Math.abs(offsetMs - this.offsetMs) > limits.leapMs
    this.pending = { offsetMs, dueAt: now() + (isLeap ? limits.leapLastsMs : 0) }
  }

  /** Comes before each write. */
  async apply(folder: CardFolder) {
    const { limits, log, now } = this.options
    if ((this.leftAt ?? folder.nextNumber) !== folder.nextNumber) this.firstNumber = undefined
    this.leftAt = undefined
    this.firstNumber ??= folder.nextNumber
    this.allowForSleep(folder)
    const { pending, agreedAt } = this
    if (!pending || now() < pending.dueAt) return
    this.pending = undefined
    const stepMs = isSame(pending.offsetMs, this.offsetMs) ? 0 : pending.offsetMs - this.offsetMs
    if (stepMs === 0 && agreedAt !== undefined) return
    if (now() - (agreedAt ?? Infinity) > limits.provenMs) this.firstNumber = folder.nextNumber
    this.offsetMs += stepMs
    this.agreedAt = now()
    if (stepMs !== 0) {
      const count = await folder.shift(stepMs, { fromNumber: this.firstNumber })
      log.info(`The time changed by ${Math.round(stepMs / 1000)} s. Card segments moved: ${count}`)
    }
    await this.moveBackFromFuture(folder, now() + this.offsetMs)
  }

  /** A card that comes back with other numbers is another, and none of its past is this run's. */
  leave(folder: CardFolder) {
    this.leftAt ??= folder.nextNumber
  }

  private allowForSleep(folder: CardFolder) {
    const sleptMs = Math.round(this.sleptMs() - this.lastSleptMs)
    this.lastSleptMs += sleptMs
    if (sleptMs <= REQUEST_TIMEOUT_MS) return
    this.offsetMs += sleptMs
    this.firstNumber = folder.nextNumber
  }

  /**
   * A run that ended with its clock far ahead is put right after the segment before it. Where that
   * would end in the future, it may be the present clock that is behind, and nothing moves.
   */
  private async moveBackFromFuture(folder: CardFolder, trueNow: number) {
    const fromTime = trueNow + this.options.limits.leapMs
    const strays = { number: Infinity, start: Infinity, end: -Infinity }
    for (const { number, start, end } of folder.select({ fromTime })) {
      strays.number = Math.min(strays.number, number)
      strays.start = Math.min(strays.start, start)
      strays.end = Math.max(strays.end, end)
    }
    for (const before of folder.select({ fromNumber: strays.number - 1 })) {
      if (before.number !== strays.number - 1) continue
      const stepMs = before.end - strays.start
      if (strays.end + stepMs > trueNow) return
      const count = await folder.shift(stepMs, { fromTime })
      return this.options.log.info(`Card segments moved back from the future: ${count}`)
    }
  }
}

function isSame(offsetMs: number, otherMs: number) {
  return !isClockError(offsetMs - otherMs)
}
