import { viewOf, type Rotation } from '@homecam/protocol'
import { words } from './boxes'
import type { Clip } from './clip'

/** In 16.16 fixed point. */
export const ONE = 0x10000
/** In the 2.30 fixed point of a matrix's last column. */
const LAST_COLUMN_ONE = 0x40000000
const MATRIX_IN_TRACK_HEADER = 40

export const IDENTITY_MATRIX = writeMatrix({ rotation: 0, width: 0, height: 0 })

/** Turns the picture and moves it back to the origin, as a phone's own camera writes it. */
export function writeMatrix({
  rotation,
  width,
  height,
}: Pick<Clip, 'rotation' | 'width' | 'height'>) {
  const [cos, sin, x, y] = (
    {
      0: [1, 0, 0, 0],
      90: [0, 1, height, 0],
      180: [-1, 0, width, height],
      270: [0, -1, 0, width],
    } as const
  )[rotation]
  return words([...[cos, sin, 0, -sin, cos, 0, x, y].map((value) => value * ONE), LAST_COLUMN_ONE])
}

export function readRotation(trackHeader: Uint8Array) {
  const matrix = viewOf(trackHeader.subarray(MATRIX_IN_TRACK_HEADER))
  const radians = Math.atan2(matrix.getInt32(4), matrix.getInt32(0))
  return ((Math.round((radians * 180) / Math.PI) + 360) % 360) as Rotation
}
