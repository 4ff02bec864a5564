import { uptime } from 'node:os'
import { DAY_MS, isClockError, MINUTE_MS, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import type { ClocksRow, Database } from './database/tables'
import { unflushed } from './database/unflushed'

const CLOCK_SAVE_INTERVAL_MS = MINUTE_MS
/** Past the life of every secret, and so little that a wild clock cannot run the count over. */
const LONGEST_COUNTED_BREAK_MS = 30 * DAY_MS
/** What was dated by a wall clock that stood this long keeps its dates at a step. */
const CLOCK_TRUSTED_AFTER_MS = DAY_MS
const MAX_PLAUSIBLE_STEP_MS = 30 * DAY_MS

/** Milliseconds from any origin, which setting the time does not move. */
export interface Stopwatch {
  awake(): number
  /** Also counts the computer's sleep. */
  sinceBoot(): number
}

const SYSTEM_STOPWATCH: Stopwatch = {
  awake: () => performance.now(),
  sinceBoot: () => uptime() * 1000,
}

/** What was stored from `from` up to `until`, on the running clock, is dated `byMs` too early. */
export interface Misdating {
  from: number
  until: number
  byMs: number
}

/** A part of this run between two steps. Offsets lead from the elapsed clock to the wall clock. */
interface Stretch {
  from: number
  until: number
  ownOffset: number
  datedWithOffset: number
}

export async function openClocks(db: Database, wall = Date.now, stopwatch = SYSTEM_STOPWATCH) {
  const saved = await db.selectFrom('clocks').selectAll().executeTakeFirstOrThrow()
  const stamps = await Promise.all(
    (['alerts', 'clips'] as const).map(async (table) => {
      const { last } = await db
        .selectFrom(table)
        .select(({ fn }) => fn.max('storedAt').as('last'))
        .executeTakeFirstOrThrow()
      return last ? Date.parse(last) : 0
    })
  )
  return new Clocks(saved, Math.max(...stamps), wall, stopwatch)
}

/**
 * The wall clock may be wrong, so it only dates things. Every deadline is on one of two clocks that
 * cannot be set, and that carry on from the last run.
 */
export class Clocks {
  /** No more time than has really passed: only what the server has seen. Deletions wait for it. */
  readonly running = { now: () => this.read() + this.runningOrigin }
  /** Also counts sleep, and the apparent break between two runs. Secrets and rings end by it. */
  readonly elapsed = { now: () => this.read() + this.elapsedOrigin }
  /** Oldest first. Whoever corrects one takes it out. */
  readonly misdatings: Misdating[] = []

  private runningOrigin: number
  private elapsedOrigin: number
  private offset: number
  private lastRunsOffset: number
  private earlierLeadMs: number
  private sleepMs: number
  private steppedAt: number
  private stretches: Stretch[] = []
  private untoldStepMs?: number
  private savedAt = -Infinity

  constructor(
    saved: ClocksRow,
    lastStamp: number,
    private wall: () => number,
    private stopwatch: Stopwatch
  ) {
    const [awake, now] = [Math.floor(stopwatch.awake()), wall()]
    const breakMs = Math.min(Math.max(0, now - Date.parse(saved.wall)), LONGEST_COUNTED_BREAK_MS)
    // Past every stamp of the last run, also of one that was killed between two saves.
    this.steppedAt = Math.max(Date.parse(saved.running), lastStamp) + 1
    this.runningOrigin = this.steppedAt - awake
    this.elapsedOrigin = Date.parse(saved.elapsed) + breakMs - awake
    this.offset = now - awake - this.elapsedOrigin
    this.lastRunsOffset = Date.parse(saved.wall) - Date.parse(saved.elapsed)
    this.sleepMs = stopwatch.sinceBoot() - awake

    this.earlierLeadMs = saved.earlierLeadMs
    const lastLeadMs = Date.parse(saved.wall) - Date.parse(saved.running)
    if (this.wasDetour(lastLeadMs) && saved.steppedAt) {
      const byMs = this.leadMs - lastLeadMs
      this.misdatings.push({ from: Date.parse(saved.steppedAt), until: this.steppedAt, byMs })
    }
  }

  /** A time of the elapsed clock as a date. It stays the same until the wall clock is stepped. */
  dateOf(elapsed: number) {
    this.read()
    return new Date(elapsed + this.offset).toISOString()
  }

  /** How far the wall clock has been stepped since the last call, if at all. */
  takeStep() {
    this.read()
    const stepMs = this.untoldStepMs
    this.untoldStepMs = undefined
    return stepMs
  }

  async saveIfDue(db: Database) {
    if (this.running.now() - this.savedAt >= CLOCK_SAVE_INTERVAL_MS) await this.save(db)
  }

  /** A save that is lost only delays deletions. */
  async save(db: Database) {
    const [running, elapsed] = [this.running.now(), this.elapsed.now()]
    const row = {
      wall: this.dateOf(elapsed),
      running: new Date(running).toISOString(),
      elapsed: new Date(elapsed).toISOString(),
      steppedAt: new Date(this.steppedAt).toISOString(),
      earlierLeadMs: this.earlierLeadMs,
    }
    await db.updateTable('clocks').set(row).modifyEnd(unflushed).execute()
    this.savedAt = running
  }

  /** Every reading looks for a step, so that a row's stamp tells on which side it was dated. */
  private read() {
    const awake = Math.floor(this.stopwatch.awake())
    const unexplainedMs = () => this.wall() - awake - this.elapsedOrigin - this.offset
    if (!isClockError(unexplainedMs())) return awake
    const sleptMs = Math.round(this.stopwatch.sinceBoot() - awake - this.sleepMs)
    if (isClockError(sleptMs)) {
      this.sleepMs += sleptMs
      this.elapsedOrigin += Math.max(0, sleptMs)
    }
    if (isClockError(unexplainedMs())) this.step(awake, unexplainedMs())
    return awake
  }

  private step(awake: number, byMs: number) {
    // No stamp is then shared by both sides.
    const until = awake + ++this.runningOrigin
    const { offset, leadMs, steppedAt: from } = this
    this.offset += byMs
    if (!this.wasDetour(leadMs) && until - from >= CLOCK_TRUSTED_AFTER_MS) this.stretches = []
    else this.stretches.push({ from, until, ownOffset: offset, datedWithOffset: offset })
    this.steppedAt = until
    this.untoldStepMs = (this.untoldStepMs ?? 0) + byMs
    this.savedAt = -Infinity
    for (const stretch of this.stretches) this.redate(stretch)
  }

  /** How far the wall clock is ahead of the running clock. In truth that can only grow. */
  private get leadMs() {
    return this.offset + this.elapsedOrigin - this.runningOrigin
  }

  /**
   * Whether the wall clock, which has just left `lastLeadMs`, was far off there: it now follows on
   * from the lead before. If not, `lastLeadMs` becomes the lead before.
   */
  private wasDetour(lastLeadMs: number) {
    const gainMs = this.leadMs - this.earlierLeadMs
    const followsOn = gainMs >= -REQUEST_TIMEOUT_MS && gainMs <= MAX_PLAUSIBLE_STEP_MS
    const wasDetour = followsOn && Math.abs(this.leadMs - lastLeadMs) > MAX_PLAUSIBLE_STEP_MS
    if (!wasDetour) this.earlierLeadMs = lastLeadMs
    return wasDetour
  }

  /** The newer time is believed, unless it is far off and also leads away from the last run's. */
  private redate(stretch: Stretch) {
    const { from, until, ownOffset, datedWithOffset } = stretch
    const byMs = this.offset - datedWithOffset
    const strayOf = (offset: number) => Math.abs(offset - this.lastRunsOffset)
    const isPlausible =
      Math.abs(this.offset - ownOffset) <= MAX_PLAUSIBLE_STEP_MS ||
      strayOf(this.offset) < strayOf(datedWithOffset)
    if (!isPlausible || !isClockError(byMs)) return
    stretch.datedWithOffset = this.offset
    this.misdatings.push({ from, until, byMs })
  }
}
