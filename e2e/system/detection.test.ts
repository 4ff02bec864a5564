import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import path from 'node:path'
import { DEFAULT_SETTINGS, Emitter } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { TrueClock } from '../../camera/src/clock'
import { startDetection } from '../../camera/src/detection/service'
import { ConfigStore } from '../../camera/src/device/config-store'
import { openChannels } from '../../camera/src/source'
import { scratchFile } from '../../camera/test/support/clips'
import { ffmpeg, probe } from '../support/ffmpeg'
import { LOOPBACK } from '../support/ports'
import { SHARED_MODELS, sharedMedia } from '../support/shared-media'

const FACES = sharedMedia('video/faces-two.mp4')
const CRY = sharedMedia('audio/cry/baby-cry_1-211527-C.ogg')
const PATIENTLY = { timeout: 90_000 }
const log = pino({ level: 'silent' })

test(
  'a camera on its side finds all four, once the crying model has come whole',
  { timeout: 240_000 },
  async ({ skip }) => {
    skip(FACES.skip, FACES.reason)
    const source = scratchFile('sideways.mp4')
    await ffmpeg([
      '-i',
      FACES.file,
      '-i',
      CRY.file,
      '-vf',
      'transpose=cclock',
      '-preset',
      'ultrafast',
      '-g',
      '12',
      '-shortest',
      source,
    ])
    const model = readFileSync(path.join(SHARED_MODELS, 'yamnet.tflite'))
    const downloads = [model.subarray(1), model]
    const maker = createServer((_, response) => response.end(downloads.shift()))
    await once(maker.listen(0, LOOPBACK), 'listening')

    const dataDir = path.dirname(source)
    const channels = await openChannels({ sources: [source], log })
    const channel = channels[0]!
    channel.orient({ rotation: 90, flipped: false })
    const config = await ConfigStore.open(dataDir, log)
    const set = (changes: object) =>
      config.set({ ...config.current, settings: { ...DEFAULT_SETTINGS, face: true, ...changes } })
    const events = new Map<string, any>()
    const stop = startDetection({
      channels,
      config,
      clock: new TrueClock(),
      activity: new Emitter(),
      events: { send: (event) => events.set(event.type, event) },
      dataDir,
      cryingModelUrl: `http://${LOOPBACK}:${(maker.address() as any).port}/model`,
      log,
    })
    onTestFinished(async () => {
      maker.close()
      await stop()
      await Promise.all([channel.close(), config.close()])
    })

    set({})
    await expect
      .poll(() => [...events.keys()].sort(), PATIENTLY)
      .toEqual(['face', 'human', 'motion'])
    expect(downloads).toHaveLength(2)

    set({ crying: true })
    await expect.poll(() => channel.status.failedDetections).toEqual(['crying'])
    set({ crying: false })
    set({ crying: true })
    await expect.poll(() => events.has('crying'), PATIENTLY).toBe(true)
    expect(channel.status.failedDetections).toBeUndefined()

    for (const [type, { picture }] of events) {
      const file = path.join(dataDir, `${type}.jpg`)
      await writeFile(file, picture)
      expect((await probe(file)).video).toMatchObject({
        codec_name: 'mjpeg',
        width: 416,
        height: 234,
      })
    }
  }
)
