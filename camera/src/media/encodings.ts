import { words } from './ffmpeg'
import type { VideoFormat } from './frames'
import { parseSps } from './sps'

const SD_PIXELS = 640 * 360
const SD_RATE = '-maxrate 450k -bufsize 225k'
const EVERY_FRAME = '-fps_mode passthrough -enc_time_base:v 1:1000'
const SQUARE_PIXELS = 'scale=trunc(iw*sar/2)*2:trunc(ih/2)*2:out_range=tv,setsar=1,format=yuv420p'

export type Size = Pick<VideoFormat, 'width' | 'height'>

/** How ffmpeg makes one rendition. */
export interface Encoding {
  codec: VideoFormat['codec']
  filter: string
  encoder: string
  mirrors?: boolean
}

/** H.264 at the source's size. The fastest preset, since a small computer may have to keep up. */
export const FULL_SIZE: Encoding = {
  codec: 'h264',
  filter: SQUARE_PIXELS,
  encoder: `${x264('ultrafast', 1)} -crf 23 -maxrate 6M -bufsize 3M`,
}

/** A fixed quantiser spares x264 its look at each frame's cost, which is a third of its work. */
export const STAND_IN: Encoding = {
  codec: 'h264',
  filter: 'setsar=1',
  encoder: `${x264('ultrafast', 2)} -deblock 0:0 -threads 1 -qp 24`,
}

export function standInSdEncoding(shape: Size): Encoding {
  return { ...sdEncoding(shape), encoder: `${x264('veryfast', 0.5)} -threads 1 -qp 30` }
}

export function sdEncoding(shape: Size): Encoding {
  return {
    codec: 'h264',
    filter: sdFilter(shape, ''),
    encoder: `${x264('veryfast', 0.5)} -threads 1 -crf 25 ${SD_RATE}`,
  }
}

/** VP8 has no way to name its colours: they are always BT.601. */
export function vp8Encoding(source: VideoFormat): Encoding {
  return {
    codec: 'vp8',
    filter: sdFilter(source, toBt601(source)),
    encoder: `-c:v libvpx -deadline realtime -cpu-used 8 -lag-in-frames 0 -threads 1
      -b:v 400k ${SD_RATE} ${keyframesEvery(1)}`,
  }
}

export function mirroring(encoding: Encoding): Encoding {
  return { ...encoding, filter: `${encoding.filter},hflip`, mirrors: true }
}

/** Output options that keep every frame, and its time to the millisecond. */
export function encoderOptions({ filter, encoder }: Encoding) {
  return words(`-vf ${filter} ${encoder} ${EVERY_FRAME}`)
}

/** The same, with a copy of what the encoder is given, filtered further and named `[copy]`. */
export function encoderOptionsWithCopy({ filter, encoder }: Encoding, copyFilter: string) {
  // ffmpeg 7 holds a frame until the output that is furthest behind has one too.
  // A copy that leaves frames out is therefore dated ahead.
  const graph = `${filter},split[video][spare];[spare]${copyFilter},setpts=PTS+60/TB[copy]`
  return words(`-filter_complex_threads 1 -filter_complex ${graph}
    -map [video] ${encoder} ${EVERY_FRAME}`)
}

/** Options for the scale filter. Chromium shows untagged H.264 as BT.709, and ffmpeg as BT.601. */
export function toBt601({ parameterSets }: VideoFormat) {
  const tagged = parseSps(parameterSets[0]!)?.namesColourMatrix
  return `:in_color_matrix=${tagged ? 'auto' : 'bt709'}:out_color_matrix=bt601`
}

function x264(preset: string, keyframeSeconds: number) {
  return `-c:v libx264 -preset ${preset} -tune zerolatency -profile:v baseline -sc_threshold 0
    ${keyframesEvery(keyframeSeconds)}`
}

function keyframesEvery(seconds: number) {
  return `-g 600 -force_key_frames expr:if(n_forced,gte(t-prev_forced_t,${seconds - 0.01}),1)`
}

function sdFilter({ width, height }: Size, colour: string) {
  const scale = Math.min(1, Math.sqrt(SD_PIXELS / (width * height)))
  const even = (length: number) => Math.max(2, 2 * Math.round((length * scale) / 2))
  const size = `${even(width)}:${even(height)}`
  return `scale=${size}:flags=bilinear:out_range=tv${colour},setsar=1,format=yuv420p`
}
