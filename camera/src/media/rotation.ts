import type { Rotation } from '@homecam/protocol'
import type { Channel } from './channel'
import type { VideoFormat } from './frames'

/** What turns frames of this format upright. A mirror reverses the direction of the turn. */
export function rotationOf({ rotation }: Pick<Channel, 'rotation'>, { mirrored }: VideoFormat) {
  return mirrored ? (((360 - rotation) % 360) as Rotation) : rotation
}
