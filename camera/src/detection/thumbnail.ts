import { createCanvas } from '@napi-rs/canvas'
import type { Picture } from '../media/picture'

const JPEG_QUALITY = 80

export function encodeJpeg({ width, height, rgb }: Picture) {
  const canvas = createCanvas(width, height)
  const context = canvas.getContext('2d')
  const image = context.createImageData(width, height)
  const rgba = image.data.fill(255)
  for (let index = 0; index < rgb.length; index++) rgba[index + Math.floor(index / 3)] = rgb[index]!
  context.putImageData(image, 0, 0)
  return canvas.encode('jpeg', JPEG_QUALITY)
}
