import { DEFAULT_SETTINGS } from '@homecam/protocol'
import { VideoDetector } from '../../src/detection/video-detector'
import { runFfmpeg, words } from '../../src/media/ffmpeg'
import { PICTURE_FILTER, pictureOutput, pictureReader } from '../../src/media/picture'

const FPS = 15
/** Every second frame is kept. */
const PICTURE_GAP_MS = 2000 / FPS
const SPECKS = 'geq=lum=random(1)*255:cb=128:cr=128'
const RIPPLES = '128+70*sin(Y/(1+Y/200)+4*sin(X/23)+3*sin(X/65+Y/20))+50*(random(1)-0.5)'

/** lavfi graphs, of which only the first frame is used. */
export const STILL_SCENES = {
  gravel: `nullsrc=s=192x108,${SPECKS}`,
  lawn: `nullsrc=s=480x90,${SPECKS}`,
  dunes: `nullsrc=s=960x540,geq=lum='if(lt(Y,200),200,${RIPPLES})':cb=110:cr=145`,
  fractal: 'mandelbrot=s=1280x720:start_scale=0.01:maxiter=600',
}

/** Substreams with too few bits for these scenes, so that each keyframe is coarse. */
export const POOR_STREAMS = {
  starved: { noise: 0, encoder: '-b:v 128k -maxrate 128k -bufsize 128k -g 30' },
  noisy: { noise: 25, encoder: '-b:v 512k -maxrate 512k -bufsize 512k -g 15' },
  'starved and noisy': { noise: 14, encoder: '-b:v 256k -maxrate 256k -bufsize 128k -g 30' },
}

export interface Footage {
  scene: string
  stream: { noise: number; encoder: string }
  seconds: number
  /** A box on the scene. `x` is an expression of the time `t`. */
  mover?: { size: string; colour: string; x: string }
}

/** The first frame of a lavfi graph, for ever. */
export function frozen(scene: string, size: string, fps: number) {
  return `${scene},trim=end_frame=1,scale=${size},setsar=1,format=yuv420p,loop=-1:1,settb=1/${fps},setpts=N,fps=${fps}`
}

/**
 * Encodes footage, and takes it through detection as fast as it goes. Counts, for each
 * sensitivity, the pictures with motion and those shown to the models, which alone find people.
 */
export async function detectIn(footage: Footage, sensitivities: number[]) {
  const counts = sensitivities.map(() => ({ motion: 0, looks: 0 }))
  const detectors = counts.map(
    (count, index) =>
      new VideoDetector({
        settings: () => ({ ...DEFAULT_SETTINGS, sensitivity: sensitivities[index]! }),
        isTurning: () => false,
        models: {
          isReady: () => true,
          inTurn: async () => void count.looks++,
          score: async () => 0,
        },
        onFound: () => count.motion++,
      })
  )
  const camera = runFfmpeg(encoding(footage))
  const decoder = runFfmpeg([
    ...words('-threads 1 -f nut -i pipe:0'),
    ...['-vf', PICTURE_FILTER, ...pictureOutput(1)],
  ])
  camera.pipe(1).pipe(decoder.pipe(0))
  let pictures = 0
  const read = pictureReader((picture) => {
    const at = pictures++ * PICTURE_GAP_MS
    for (const detector of detectors) void detector.analyse({ ...picture, at })
  })
  decoder.pipe(1).on('data', read)
  const errors = (await Promise.all([camera.ended, decoder.ended])).join('')
  if (pictures < (footage.seconds * FPS) / 2) throw new Error(`Pictures are missing: ${errors}`)
  return counts
}

function encoding({ scene, stream, seconds, mover }: Footage) {
  const box = mover
    ? `[scene];color=${mover.colour}:s=${mover.size}:r=${FPS}[box];[scene][box]overlay=${mover.x}:220`
    : ''
  const graph = `${frozen(scene, '640x360', FPS)}${box},noise=c0s=${stream.noise}:c0f=t`
  return words(`-f lavfi -i ${graph} -t ${seconds} -c:v libx264 -preset veryfast -tune zerolatency
    -threads 1 -sc_threshold 0 ${stream.encoder} -f nut pipe:1`)
}
