import type { Orientation, PtzDirection, PtzFault } from '@homecam/protocol'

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

const CLOCKWISE: PtzDirection[] = ['up', 'right', 'down', 'left']
const SPEED_SHARES = [0.25, 0.5, 1]

/** The source's picture is flipped and then rotated, so a direction is taken back in reverse. */
export function velocityOf(
  seen: PtzDirection,
  speed: number,
  { rotation, flipped }: Orientation
): Velocity {
  const direction = CLOCKWISE.at(CLOCKWISE.indexOf(seen) - rotation / 90)
  const share = SPEED_SHARES[speed - 1]!
  if (direction === 'up') return { x: 0, y: share }
  if (direction === 'down') return { x: 0, y: -share }
  return { x: (direction === 'right') !== flipped ? share : -share, y: 0 }
}
