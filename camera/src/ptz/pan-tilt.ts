import type { Orientation, PtzCommand, PtzFault } from '@homecam/protocol'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import { Unsupported, velocityOf, type Motor } from './motor'

/** Outlasts one lost repeat, and leaves the motor time to stop within a second. */
const STOP_AFTER_MS = 750
/** The picture runs behind the motor, and its exposure has to settle. */
const SETTLING_MS = 2000
/** A camera does not say when it has arrived. */
const HOMING_MS = 8000
const STOP_TRIES = 3
const STOP: PtzCommand = { cmd: 'ptz', dir: 'stop', speed: 1 }

/** One viewer. */
export interface Driver {
  refused(fault: PtzFault): void
}

interface Order {
  command: PtzCommand
  driver: Driver
  failures?: number
}

/**
 * Turns one source for all its viewers, of whom the last to steer has it. Only the newest order
 * waits for a slow motor, so nothing queues, and a stop is replaced only by a later order.
 */
export class PanTilt {
  orientation: Orientation = { rotation: 0, flipped: false }

  private holder?: Driver
  private waiting?: Order
  private working?: Promise<void>
  private watchdog?: NodeJS.Timeout
  private stillFrom = -Infinity
  private hasWarned = false

  constructor(
    private motor: Motor | undefined,
    private log: Logger,
    private now = cameraNow
  ) {}

  /** Also true for a moment afterwards. Meanwhile, a change in the picture is not motion. */
  get isTurning() {
    return this.now() < this.stillFrom
  }

  steer(command: PtzCommand, driver: Driver) {
    if (command.dir === 'stop') return this.release(driver)
    if (!this.motor) return driver.refused('cannot_turn')
    this.holder = command.dir === 'home' ? undefined : driver
    this.give({ command, driver })
    if (this.holder) this.watchdog = setTimeout(() => this.release(driver), STOP_AFTER_MS)
  }

  /** Stops a move that this driver holds. Another's move goes on, as does a return home. */
  release(driver: Driver) {
    if (driver !== this.holder) return
    this.holder = undefined
    this.give({ command: STOP, driver })
  }

  async close() {
    if (this.holder) this.release(this.holder)
    await this.working
  }

  private give(order: Order) {
    clearTimeout(this.watchdog)
    this.waiting = order
    this.working ??= this.work()
  }

  private async work() {
    while (this.waiting) {
      const order = this.waiting
      this.waiting = undefined
      await this.carryOut(order)
    }
    this.working = undefined
  }

  private async carryOut(order: Order) {
    const { stillFrom } = this
    this.stillFrom = Infinity
    try {
      await this.drive(this.motor!, order.command)
      this.hasWarned = false
    } catch (error) {
      // It may have taken the place of a stop.
      if (order.command.dir === 'home') this.waiting ??= { command: STOP, driver: order.driver }
      if (error instanceof Unsupported) {
        this.stillFrom = stillFrom
        if (order.command.dir !== 'stop') order.driver.refused(error.fault)
        return
      }
      this.fail(order)
    }
    const movingMs = order.command.dir === 'home' ? HOMING_MS : 0
    this.stillFrom = this.now() + movingMs + SETTLING_MS
  }

  private drive(motor: Motor, { dir, speed }: PtzCommand) {
    if (dir === 'stop') return motor.stop()
    if (dir === 'home') return motor.goHome()
    return motor.move(velocityOf(dir, speed, this.orientation))
  }

  private fail(order: Order) {
    if (!this.hasWarned) this.log.warn('The source did not take a pan-tilt command')
    this.hasWarned = true
    const failures = (order.failures ?? 0) + 1
    if (order.command.dir !== 'stop') order.driver.refused('failed')
    else if (failures < STOP_TRIES) this.waiting ??= { ...order, failures }
  }
}
