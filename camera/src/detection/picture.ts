import { createCanvas } from '@napi-rs/canvas'
import type { Size } from '../media/recipes'

/** The side of the person model's square input. */
export const PICTURE_SIDE = 416
const JPEG_QUALITY = 80

/** An upright frame whose longer side is PICTURE_SIDE, with three bytes to a pixel. */
export interface Picture extends Size {
  rgb: Uint8Array
  at: number
}

export function pictureSize({ width, height }: Size): Size {
  const scale = PICTURE_SIDE / Math.max(width, height)
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 }
}

export function encodeJpeg({ width, height, rgb }: Picture) {
  const canvas = createCanvas(width, height)
  const context = canvas.getContext('2d')
  const image = context.createImageData(width, height)
  const rgba = image.data.fill(255)
  for (let index = 0; index < rgb.length; index++) rgba[index + Math.floor(index / 3)] = rgb[index]!
  context.putImageData(image, 0, 0)
  return canvas.encode('jpeg', JPEG_QUALITY)
}
