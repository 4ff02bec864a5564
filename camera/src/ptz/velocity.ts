import type { Orientation, PtzDirection } from '@homecam/protocol'
import type { Velocity } from './motor'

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
