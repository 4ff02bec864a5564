import type { Orientation } from './device'

/** Clockwise, in degrees. */
export type Rotation = Orientation['rotation']

export function rotatedSize({ width, height }: { width: number; height: number }, by: Rotation) {
  return by % 180 ? { width: height, height: width } : { width, height }
}
