import { readFile } from 'node:fs/promises'
import '@tensorflow/tfjs-backend-wasm'
import { loadGraphModelSync } from '@tensorflow/tfjs-converter'
import * as tf from '@tensorflow/tfjs-core'
import { PICTURE_SIDE, type Picture } from '../../media/picture'

/** NanoDet scores each place for the 80 classes of COCO, of which the first is "person". */
const COCO_CLASSES = 80
const BGR_MEAN = [103.53, 116.28, 123.675]
const BGR_DEVIATION = [57.375, 57.12, 58.395]
const FACE_SIDE = 256

export function loadPersonModel(file: string) {
  return loadModel(file, (square, execute) => {
    const normal = tf.div(tf.sub(tf.reverse(square, 3), BGR_MEAN), BGR_DEVIATION)
    return execute(tf.transpose(normal, [0, 3, 1, 2]))
      .filter(({ shape }) => shape[2] === COCO_CLASSES)
      .map((classes) => tf.slice(classes, [0, 0, 0], [1, -1, 1]))
  })
}

export function loadFaceModel(file: string) {
  return loadModel(file, (square, execute) => {
    const small = tf.image.resizeBilinear(square, [FACE_SIDE, FACE_SIDE], false, true)
    return execute(tf.sub(tf.div(small, 127.5), 1))
      .filter(({ shape }) => shape[2] === 1)
      .map((logits) => tf.sigmoid(logits))
  })
}

type ScorePlaces = (square: tf.Tensor4D, execute: (input: tf.Tensor) => tf.Tensor[]) => tf.Tensor[]

/** Resolves to a function that gives the best score of any place in a picture. */
async function loadModel(file: string, scorePlaces: ScorePlaces) {
  if (!(await tf.setBackend('wasm'))) throw new Error('WebAssembly could not be started')
  const graph = JSON.parse(await readFile(file, 'utf8')) as tf.io.ModelJSON
  const weights = new Uint8Array(await readFile(file.replace(/json$/, 'bin'))).buffer
  const model = loadGraphModelSync([graph, weights])
  const execute = (input: tf.Tensor) => model.execute(input) as tf.Tensor[]
  const score = (picture: Picture) =>
    tf.tidy(() => {
      const places = scorePlaces(toSquare(picture), execute)
      return Math.max(...places.map((scores) => tf.max(scores).dataSync()[0]!))
    })
  // The first run is the slowest, and should not be a visitor's.
  score({ width: 1, height: 1, rgb: new Uint8Array(3), at: 0 })
  return score
}

/** Adds black bars, since a stretched person is harder to recognise. */
function toSquare({ width, height, rgb }: Picture) {
  const bars = (length: number): [number, number] => {
    const spare = PICTURE_SIDE - length
    return [Math.floor(spare / 2), Math.ceil(spare / 2)]
  }
  const pixels = tf.tensor4d(new Float32Array(rgb), [1, height, width, 3])
  return tf.pad(pixels, [[0, 0], bars(height), bars(width), [0, 0]])
}
