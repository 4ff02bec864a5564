import { readdirSync } from 'node:fs'
import path from 'node:path'
import { DEFAULT_SETTINGS } from '@homecam/protocol'
import { describe, expect, test } from 'vitest'
import { CryDetector } from '../../camera/src/detection/cry-detector'
import { loadCryingModel } from '../../camera/src/detection/models/crying'
import { visionModelFile } from '../../camera/src/detection/models/files'
import { loadFaceModel, loadPersonModel } from '../../camera/src/detection/models/vision'
import { VideoDetector } from '../../camera/src/detection/video-detector'
import { ffmpeg, rawPieces } from '../support/ffmpeg'
import { SHARED_MODELS, sharedMedia } from '../support/shared-media'

const SIZE = { width: 416, height: 234 }
const HALF_WINDOW_BYTES = 7800 * 4
/** In seconds of the people clip, each with the moments at which a part of the person shows. */
const VISITS = [
  [6, 20],
  [23, 45],
  [50, 70],
  [75, 87],
  [92, 120],
  [124, 136],
]
const settings = () => DEFAULT_SETTINGS

describe.skipIf(sharedMedia('video').skip)('on ../shared/media, at default sensitivity', () => {
  test(
    'six people are found, and the backs of their heads are not faces',
    { timeout: 400_000 },
    async () => {
      const { human, face } = await watch('one-by-one-person-detection', 5)
      const visitAt = (second: number) =>
        VISITS.findIndex(([from, to]) => second >= from! - 1 && second < to!)
      expect([...new Set(human.map(visitAt))]).toEqual([0, 1, 2, 3, 4, 5])
      expect(face).toEqual([])
    }
  )

  test('cars are motion and nothing else', async () => {
    const { motion, ...others } = await watch('car-detection', 6.25)
    expect(motion.length).toBeGreaterThan(0)
    expect(others).toEqual({ human: [], face: [] })
  })

  test.each(['faces-two', 'faces-three'])('%s has a face', async (clip) => {
    expect((await watch(clip, 6)).face.length).toBeGreaterThan(0)
  })

  test('at least 36 of 40 cries alert, and at most 1 of 80 other sounds', async () => {
    const score = await loadCryingModel(path.join(SHARED_MODELS, 'yamnet.tflite'))
    const cries = await listen('cry', score)
    const others = await listen('not-cry', score)
    expect([cries.length, others.length]).toEqual([40, 80])
    expect(cries.filter(Boolean).length).toBeGreaterThanOrEqual(36)
    expect(others.filter(Boolean).length).toBeLessThanOrEqual(1)
  })
})

/** The seconds at which each type is found. `rate` is what the decoder keeps of that clip. */
async function watch(clip: string, rate: number) {
  const scorers = {
    human: await loadPersonModel(visionModelFile('human')),
    face: await loadFaceModel(visionModelFile('face')),
  }
  const found: Record<string, number[]> = { motion: [], human: [], face: [] }
  const detector = new VideoDetector({
    settings,
    isTurning: () => false,
    models: {
      isReady: () => true,
      inTurn: (work) => work(),
      score: async (type, picture) => scorers[type](picture),
    },
    onFound: (type, { at }) => found[type]!.push(at / 1000),
  })
  const filter = `fps=${rate},scale=${SIZE.width}:${SIZE.height}:flags=bilinear,format=rgb24`
  const { file } = sharedMedia(`video/${clip}.mp4`)
  const { stdout } = await ffmpeg(['-i', file, '-vf', filter, '-f', 'rawvideo', '-'])
  for (const [index, rgb] of rawPieces(stdout, SIZE.width * SIZE.height * 3).entries()) {
    await detector.analyse({ ...SIZE, rgb, at: (index * 1000) / rate })
  }
  return found
}

/** Whether each sound of the folder alerts. */
async function listen(folder: string, score: (window: Uint8Array) => Promise<number>) {
  const { file: dir } = sharedMedia(`audio/${folder}`)
  const results = []
  for (const name of readdirSync(dir)) {
    let hasAlerted = false
    const cryDetector = new CryDetector({
      settings,
      models: { score: (_, window: any) => score(window) },
      onCrying: () => (hasAlerted = true),
    })
    const { stdout } = await ffmpeg([
      '-i',
      path.join(dir, name),
      '-ac',
      '1',
      '-ar',
      '16000',
      '-f',
      'f32le',
      '-',
    ])
    for (const [index, samples] of rawPieces(stdout, HALF_WINDOW_BYTES).entries()) {
      await cryDetector.analyse(samples, index * 487.5)
    }
    results.push(hasAlerted)
  }
  return results
}
