import { createCanvas, loadImage } from '@napi-rs/canvas'

/** Red, green and blue at a place, which is given in shares of the width and the height. */
export async function colourAt(jpeg: Buffer, x = 0.5, y = 0.5) {
  const image = await loadImage(jpeg)
  const context = createCanvas(1, 1).getContext('2d')
  context.drawImage(image, -Math.floor(x * image.width), -Math.floor(y * image.height))
  return [...context.getImageData(0, 0, 1, 1).data.subarray(0, 3)]
}
