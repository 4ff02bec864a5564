import { allMedia, removeHalfWritten } from '@/lib/gallery/library'
import { sharedName } from '@/lib/gallery/media'
import { writeTrim } from '@/lib/gallery/mp4'
import { moveEdge, nearestEdge, nearestStop, trimMedia } from '@/lib/gallery/trim-media'
import { files } from '@/lib/platform/files'
import { galleryStorage } from '@/lib/platform/storage'
import { emptyGallery, storeMedia } from '../../support/media'

jest.mock('@/lib/gallery/mp4', () => ({
  readClip: async () => ({ capturedAt: new Date(2025, 0, 6, 14, 3, 17).getTime() }),
  trimmedBytes: () => 400,
  writeTrim: jest.fn(),
}))

const SPAN = { start: 2, end: 6 }
const gap = (atSec, durationSec) => ({ atSec, durationSec })
let original

beforeEach(async () => {
  await emptyGallery()
  original = await storeMedia({ kind: 'clip', durationSec: 10 })
  jest.spyOn(files, 'freeBytes').mockResolvedValue(400)
})

async function expectOnlyTheOriginal() {
  expect(allMedia()).toEqual([original])
  expect(await files.list()).toEqual([original.fileName])
}

test('the copy is a new item, named for its own first frame', async () => {
  const copy = await trimMedia(original, SPAN)
  expect(copy).toMatchObject({ durationSec: 4, bytes: 400 })
  expect(copy.fileName).toBe(`${copy.id}/Porch 2025-01-06 14.03.19.mp4`)
  expect(allMedia()).toEqual([original, copy])
  expect(await files.list()).toContain(copy.fileName)
})

test("the copy's date keeps the fraction of a second that the file lacks", async () => {
  const at = (second: number) => new Date(2025, 0, 6, 14, 3, second, 750).toISOString()
  expect((await trimMedia({ ...original, createdAt: at(17) }, SPAN)).createdAt).toBe(at(19))
})

test('copies with one first frame have names of their own, also when written at once', async () => {
  const copies = await Promise.all([trimMedia(original, SPAN), trimMedia(original, SPAN)])
  expect(copies.map(sharedName)).toEqual([
    'Porch 2025-01-06 14.03.19.mp4',
    'Porch 2025-01-06 14.03.19 (2).mp4',
  ])
  expect(await files.list()).toEqual(expect.arrayContaining(copies.map((copy) => copy.fileName)))
})

test.each([
  [0, 10, [gap(1, 2), gap(5, 3)], 22],
  [0, 1, undefined, 22],
  [2, 6, [gap(0, 1), gap(3, 1)], undefined],
  [2.999, 5, undefined, undefined],
])('from %d to %d s, the copy keeps the losses that it holds', async (start, end, gaps, late) => {
  const lossy = { ...original, channel: 1, gaps: [gap(1, 2), gap(5, 3)], missingStartSec: 22 }
  const copy = await trimMedia(lossy, { start, end })
  expect([copy.channel, copy.gaps, copy.missingStartSec]).toEqual([1, gaps, late])
})

test('the copy has a poster of its own, or none', async () => {
  const withPoster = { ...original, hasPoster: true }
  expect((await trimMedia(withPoster, SPAN)).hasPoster).toBe(false)
  const copy = await trimMedia(withPoster, SPAN, Uint8Array.of(7))
  expect(copy.hasPoster).toBe(true)
  expect(await (await files.open(`${copy.id}.poster.jpg`)).read(0, 9)).toEqual(Uint8Array.of(7))
})

test('a copy that would not fit is refused with its size', async () => {
  jest.mocked(files.freeBytes).mockResolvedValue(399)
  await expect(trimMedia(original, SPAN)).rejects.toThrow('needs 400 B')
  await expectOnlyTheOriginal()
})

test('a failed write leaves nothing behind', async () => {
  jest.mocked(writeTrim).mockRejectedValueOnce(new Error('full'))
  await expect(trimMedia(original, SPAN)).rejects.toThrow('full')
  await expectOnlyTheOriginal()
})

test('what a killed app was writing goes at the next start', async () => {
  await new Promise((writing) => {
    jest.mocked(writeTrim).mockImplementationOnce(() => new Promise(() => writing(null)))
    void trimMedia(original, SPAN)
  })
  expect(await files.list()).toHaveLength(2)
  await removeHalfWritten()
  await expectOnlyTheOriginal()
})

test('so does what an earlier release was writing', async () => {
  await files.open('copy/Porch.mp4')
  galleryStorage.set('pending-trim', 'copy/Porch.mp4')
  await removeHalfWritten()
  await expectOnlyTheOriginal()
})

test('handles snap to the nearest stop and never meet', () => {
  const stops = [0, 2, 4, 5.5]
  const whole = { start: 0, end: 3 }
  expect([nearestStop(stops, 2.9), nearestStop(stops, 5)]).toEqual([1, 3])
  expect([nearestEdge(stops, whole, 2), nearestEdge(stops, whole, 3)]).toEqual(['start', 'end'])
  expect(moveEdge(stops, whole, 'start', 3)).toEqual({ start: 2, end: 3 })
  expect(moveEdge(stops, whole, 'end', -1)).toEqual({ start: 0, end: 1 })
})
