import type { Size } from '../media/recipes'

/** The side of the person model's square input. */
export const PICTURE_SIDE = 416

/** An upright frame whose longer side is PICTURE_SIDE, with three bytes to a pixel. */
export interface Picture extends Size {
  rgb: Uint8Array
  at: number
}

export function pictureSize({ width, height }: Size): Size {
  const scale = PICTURE_SIDE / Math.max(width, height)
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 }
}
