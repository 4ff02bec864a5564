import type { PtzFault } from '@homecam/protocol'

/** Shares of full speed, from -1 to 1: rightwards and upwards in the source's own picture. */
export interface Velocity {
  x: number
  y: number
}

/** What turns a source. It is given one order at a time. */
export interface Motor {
  move(velocity: Velocity): Promise<void>
  stop(): Promise<void>
  goHome(): Promise<void>
}

/** The motor has not taken the order, and has no such order to take. */
export class Unsupported extends Error {
  constructor(readonly fault: Exclude<PtzFault, 'failed'>) {
    super(fault)
  }
}
