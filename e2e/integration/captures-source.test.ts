import { join } from 'node:path'
import { PICTURE_GAP_MS } from '@homecam/protocol'
import pino from 'pino'
import { expect, it, onTestFinished, vi } from 'vitest'
import { startCaptureService } from '../../camera/src/capture/service'
import { cameraNow } from '../../camera/src/clock'
import { openChannels } from '../../camera/src/source'
import { Ingest } from '../../camera/src/source/ingest'
import { ffmpeg } from '../support/ffmpeg'
import { DEVICE, Phone } from './captures-support/phone'
import { inspect, scratch } from './captures-support/world'

const LEAD_MS = 500

it('makes ten snapshots and a clip of a real source with B-frames and G.711', async () => {
  const source = join(scratch, 'source.mkv')
  const making = `-v error -f lavfi -i testsrc2=s=320x180:r=15 -f lavfi -i sine=440 -t 4
    -c:v libx264 -preset veryfast -pix_fmt yuv420p -bf 2 -g 5 -c:a pcm_alaw -ar 8000`
  await ffmpeg([...making.split(/\s+/), source])
  const log = pino({ level: 'silent' })
  // It would take a starved ffmpeg for a silent camera.
  const watchdog = vi.spyOn(Ingest.prototype, 'tick').mockReturnValue()
  onTestFinished(() => watchdog.mockRestore())
  const channels = await openChannels({ sources: [source], log })
  const dir = join(scratch, 'camera')
  const service = await startCaptureService({
    channels,
    dir,
    log,
    limits: { minFreeBytes: 0, leadMs: LEAD_MS },
  })
  const phone = new Phone()
  onTestFinished(async () => {
    phone.kill()
    await service.close()
    await channels[0].close()
  })
  phone.line.connect(service)
  const { original, aac } = channels[0]
  await expect.poll(() => original.latest && aac.latest).toBeTruthy()
  // A source that is starved as it opens sends a burst, which the clip's lead must not reach.
  const openedAt = cameraNow()
  await expect.poll(() => original.latest.at - openedAt).toBeGreaterThan(LEAD_MS + 1400)
  // After a stall the newest picture may be too old for a snapshot.
  await expect.poll(() => cameraNow() - original.latest.at).toBeLessThan(PICTURE_GAP_MS / 2)

  const moment = { channel: 0, at: cameraNow() }
  const startAt = original.from(moment.at - LEAD_MS)[0].at
  phone.app.startRecording(DEVICE, moment)
  for (let tap = 0; tap < 10; tap++) phone.app.takeSnapshot(DEVICE, moment)
  await expect.poll(() => original.latest.at - moment.at).toBeGreaterThan(700)
  const seconds = (cameraNow() - startAt) / 1000
  phone.app.stopRecording(DEVICE.id)
  await expect.poll(() => phone.isIdle, { timeout: 40_000 }).toBe(true)

  const [clipItem, ...pictures] = phone.items
  expect(pictures).toMatchObject(Array(10).fill({ state: 'complete', width: 320, hasPoster: true }))
  const picture = await inspect(phone.files.bytesOf(pictures[9].fileName))
  expect(picture.video).toMatchObject({ codec_name: 'mjpeg', width: 320, height: 180 })
  const clip = await inspect(phone.files.bytesOf(clipItem.fileName))
  expect([clip.video.codec_name, clip.audio.codec_name]).toEqual(['h264', 'aac'])
  expect(clip.seconds).toBeCloseTo(seconds, 0)
  expect(phone.notices).toEqual([])
})
