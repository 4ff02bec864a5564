import { buffers, damaged, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ClipWriter, readClip } from '@/lib/gallery/mp4'
import { writeHead } from '@/lib/gallery/mp4/movie-box'
import { describeVideo } from '@/lib/gallery/mp4/sample-entries'
import { SideLog } from '@/lib/gallery/mp4/side-log'
import { MemoryFiles } from '../captures-support/memory-files'

const ROTATIONS = [0, 90, 180, 270]
const MEDIA_START = 2000
const FILE_BYTES = 4000
const sides = fc.integer({ min: 1, max: 8192 })

const samples = fc
  .array(
    fc.record({
      gap: fc.constantFrom(0, 7),
      size: fc.integer({ min: 1, max: 99 }),
      duration: fc.constantFrom(3000, 3003, 9000),
      shift: fc.constantFrom(0, 6000),
      key: fc.boolean(),
    }),
    { minLength: 1 }
  )
  .map((steps) => {
    let [offset, time] = [MEDIA_START, -3000]
    return steps.map(({ gap, duration, ...fields }) => {
      const sample = { ...fields, offset: offset + gap, time }
      offset = sample.offset + sample.size
      time += duration
      return sample
    })
  })

const clips = fc
  .record({
    capturedAt: fc.nat(2 ** 32).map((seconds) => seconds * 1000),
    durationSec: fc.integer({ min: 2, max: 1800 }),
    width: sides,
    height: sides,
    rotation: fc.constantFrom(...ROTATIONS),
    avcC: buffers(30),
    samples,
  })
  .map(({ avcC, samples, ...clip }) => {
    const description = describeVideo(clip.width, clip.height, avcC)
    return { ...clip, video: { timescale: 90_000, description, samples } }
  })

async function fileWith(bytes: Uint8Array, size = bytes.length) {
  const file = await new MemoryFiles().open('file')
  await file.write(0, new Uint8Array(size))
  await file.write(0, bytes)
  return file
}

test('an index reads back as it was written', () =>
  holds(
    fc.asyncProperty(clips, async (clip) => {
      expect(await readClip(await fileWith(writeHead(clip, FILE_BYTES), FILE_BYTES))).toEqual(clip)
    })
  ))

test('a damaged index is refused, or has a length, a quarter turn and samples in the file', () =>
  holds(
    fc.asyncProperty(damaged(clips.map((clip) => writeHead(clip, FILE_BYTES))), async (head) => {
      const clip = await readClip(await fileWith(head, FILE_BYTES)).catch((error) => error)
      if (clip instanceof Error) return
      expect(ROTATIONS).toContain(clip.rotation)
      expect(clip.durationSec).toBeLessThan(Infinity)
      expect(clip.video.timescale).toBeGreaterThan(0)
      for (const { offset, size } of clip.video.samples) {
        expect(offset + size).toBeLessThanOrEqual(FILE_BYTES)
      }
    }),
    200
  ))

test('a clip whose file was cut short is refused', async () => {
  const [clip] = fc.sample(clips, { seed: 1 })
  const file = await fileWith(writeHead(clip, FILE_BYTES), MEDIA_START)
  await expect(readClip(file)).rejects.toThrow('damaged')
})

const START = { at: 0, capturedAt: 0, width: 4, height: 4, avcC: [1] }
const SOUND = { time: 0, sampleRate: 8000, channels: 1, config: [2] }
const batchLists = fc.array(fc.nat(99), { minLength: 1, maxLength: 5 }).map((sizes) =>
  sizes.map((size, index) => ({
    mark: index,
    video: [[size, index * 3000, 0, 1]],
    audio: [size],
    ...(index === 0 && { start: START, sound: SOUND }),
  }))
)
const linesOf = (batches) => batches.map((batch) => `${JSON.stringify(batch)}\n`).join('')

async function replay(file) {
  const log = new SideLog(file)
  const batches = []
  await log.replay((batch) => batches.push(batch) > 0)
  return { log, batches }
}

test('a side log that was cut anywhere gives its whole lines, and goes on after them', () =>
  holds(
    fc.asyncProperty(batchLists, fc.noBias(fc.nat()), async (written, place) => {
      const text = linesOf(written)
      const kept = text.slice(0, place % (text.length + 1))
      const file = await fileWith(Buffer.from(kept))
      const { log, batches } = await replay(file)
      expect(batches).toEqual(written.slice(0, kept.split('\n').length - 1))
      await log.append(written.at(-1))
      expect((await replay(file)).batches).toEqual([...batches, written.at(-1)])
    })
  ))

async function resume(log: Uint8Array) {
  const withAllSamples = { size: async () => 2_000_000, write: async () => {} }
  const open = async (name: string) => (name === 'log' ? fileWith(log) : withAllSamples)
  return ClipWriter.open({ open }, { media: 'media', log: 'log' })
}

test('a clip can be taken up again whatever has happened to its side log', () =>
  holds(
    fc.asyncProperty(damaged(batchLists.map((list) => Buffer.from(linesOf(list)))), async (log) => {
      const writer = await resume(log)
      const clip = await writer.writeIndex()
      expect(clip === undefined).toBe(writer.mark === undefined)
    }),
    200
  ))

test('a line that is JSON but no batch ends the log', async () => {
  const first = { mark: 5, start: START, video: [[1, 0, 0, 1]], audio: [] }
  const log = Buffer.from(linesOf([first, { mark: 6, vidfo: [], audio: [] }]))
  expect((await resume(log)).mark).toBe(5)
})
