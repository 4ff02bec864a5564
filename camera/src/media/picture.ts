import { rotatedSize, type Rotation } from '@homecam/protocol'
import type { Size } from './encodings'
import { words } from './ffmpeg'
import { recordReader } from './records'

/** The side of the person model's square input. */
export const PICTURE_SIDE = 416
const MIN_GAP_SECONDS = 0.115
const PPM_HEADER = /^P6\s(\d+)\s(\d+)\s255\s/
const MAX_HEADER_BYTES = 20

/** Keeps up to eight frames a second, and makes them small. */
export const PICTURE_FILTER = [
  `select=isnan(prev_selected_t)+gte(t-prev_selected_t\\,${MIN_GAP_SECONDS})`,
  `scale=${PICTURE_SIDE}:${PICTURE_SIDE}:force_original_aspect_ratio=decrease:flags=bilinear`,
  'format=rgb24',
].join()

/** A decoded frame whose longer side is PICTURE_SIDE, with three bytes to a pixel. */
export interface Picture extends Size {
  rgb: Uint8Array
  at: number
}

/** Takes a picture that is not yet upright, and whether its left and right are swapped. */
export type OnPicture = (picture: Picture, mirrored?: boolean) => void

/** PPM states each picture's size, which nothing has read from an H.265 stream. */
export function pictureOutput(descriptor: number) {
  return words(`-fps_mode passthrough -enc_time_base:v 1:1000 -c:v ppm -threads 1
    -f image2pipe -flush_packets 1 pipe:${descriptor}`)
}

export function pictureReader(onPicture: (picture: Omit<Picture, 'at'>) => void) {
  return recordReader(
    (bytes) => readHeader(bytes)?.end,
    (record) => {
      const { width, height, start } = readHeader(record)!
      onPicture({ width, height, rgb: record.subarray(start) })
    }
  )
}

/** Turns it clockwise. Were ffmpeg to do this, each new rotation would restart a conversion. */
export function turnPicture(picture: Picture, rotation: Rotation): Picture {
  if (rotation === 0) return picture
  const { width, height, rgb } = picture
  const [first, across, down] = {
    90: [(height - 1) * width, -width, 1] as const,
    180: [height * width - 1, -1, -width] as const,
    270: [width - 1, width, -1] as const,
  }[rotation]
  const size = rotatedSize({ width, height }, rotation)
  const turned = new Uint8Array(rgb.length)
  for (let y = 0, to = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const from = 3 * (first + x * across + y * down)
      for (let colour = 0; colour < 3; colour++) turned[to++] = rgb[from + colour]!
    }
  }
  return { ...picture, ...size, rgb: turned }
}

function readHeader(bytes: Buffer) {
  const header = PPM_HEADER.exec(bytes.toString('latin1', 0, MAX_HEADER_BYTES))
  if (!header) return undefined
  const [width, height, start] = [Number(header[1]), Number(header[2]), header[0].length]
  return { width, height, start, end: start + width * height * 3 }
}
