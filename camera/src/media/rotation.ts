import type { Rotation } from '@homecam/protocol'
import type { Channel } from './channel'
import type { VideoFormat } from './frames'

const TURNS = { 90: 'transpose=clock', 180: 'hflip,vflip', 270: 'transpose=cclock' }

/** What turns frames of this format upright. A mirror reverses the direction of the turn. */
export function rotationOf(
  { rotation }: Pick<Channel, 'rotation'>,
  format: Pick<VideoFormat, 'mirrored' | 'storedRotation'>
) {
  if (format.storedRotation !== undefined) return format.storedRotation
  return format.mirrored ? (((360 - rotation) % 360) as Rotation) : rotation
}

export function turnFilters(rotation: Rotation) {
  return rotation ? [TURNS[rotation]] : []
}
