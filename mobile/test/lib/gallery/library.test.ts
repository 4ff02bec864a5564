import {
  addOnceWritten,
  allMedia,
  dateMedia,
  findMedia,
  removeMedia,
  removeSeveral,
  updateMedia,
} from '@/lib/gallery/library'
import { gridRows, newestFirst } from '@/lib/gallery/listing'
import { posterName, sharedName } from '@/lib/gallery/media'
import { files } from '@/lib/platform/files'
import { galleryStorage } from '@/lib/platform/storage'
import { emptyGallery, indexMedia, storeMedia } from '../../support/media'

/** As the first release stored it. Every later one must read it whole. */
const FIRST_RELEASE =
  '{"id":"a","ownerId":"o","deviceId":"d","deviceName":"Porch","kind":"clip","fileName":"a/Porch 2027-01-06 14.03.22.mp4","createdAt":"2027-01-06T14:03:22.000Z","durationSec":12.5,"bytes":4000,"width":1280,"height":720,"hasPoster":true,"state":"cut_short"}'

beforeEach(emptyGallery)
afterEach(() => jest.restoreAllMocks())

function restart(): typeof import('@/lib/gallery/library') {
  let library
  jest.isolateModules(() => {
    jest.doMock('@/lib/platform/storage', () => ({ galleryStorage }))
    jest.doMock('@/lib/platform/files', () => ({ files }))
    library = jest.requireActual('@/lib/gallery/library')
  })
  return library
}

test('items survive a restart', () => {
  galleryStorage.set('media.a', FIRST_RELEASE)
  const media = indexMedia({ state: 'recording' })
  updateMedia(media.id, { state: 'complete' })
  expect(restart().allMedia()).toEqual([JSON.parse(FIRST_RELEASE), { ...media, state: 'complete' }])
})

test('a bad field hides nothing, and what cannot be read stays stored', () => {
  galleryStorage.set(
    'media.a',
    JSON.stringify({ ...JSON.parse(FIRST_RELEASE), bytes: 'x', starred: true })
  )
  galleryStorage.set('media.b', '{"id":')
  const library = restart()
  library.updateMedia('a', { width: 640 })
  expect(library.allMedia()).toMatchObject([{ id: 'a', bytes: 0, width: 640 }])
  expect(JSON.parse(galleryStorage.getString('media.a'))).toMatchObject({ starred: true })
  expect(galleryStorage.getString('media.b')).toBe('{"id":')
})

test('no two items share a name, and a name holds the channel', () => {
  const items = [{}, {}, { deviceName: 'PORCH' }, { channel: 0 }, { channel: 1 }].map(indexMedia)
  expect(items.map(sharedName)).toEqual([
    'Porch 2025-01-06 14.03.22.jpg',
    'Porch 2025-01-06 14.03.22 (2).jpg',
    'PORCH 2025-01-06 14.03.22 (3).jpg',
    'Porch CH1 2025-01-06 14.03.22.jpg',
    'Porch CH2 2025-01-06 14.03.22.jpg',
  ])
})

test('a name is taken after a restart, and free once its item is gone', async () => {
  const first = indexMedia()
  const library = restart()
  const listing = jest.spyOn(galleryStorage, 'getAllKeys')
  expect(sharedName(library.addMedia({ ...first, id: 'b' }))).toMatch(/22 \(2\)\.jpg$/)
  await library.removeMedia(first.id)
  expect(sharedName(library.addMedia({ ...first, id: 'c' }))).toBe(sharedName(first))
  expect(listing).not.toHaveBeenCalled()
})

test('a file that is still being written holds its name', async () => {
  const first = indexMedia()
  await addOnceWritten({ ...first, id: 'b' }, async () => void indexMedia())
  expect(new Set(allMedia().map(sharedName)).size).toBe(3)
})

test("an item takes its first frame's date, and a free name for it", () => {
  const createdAt = new Date(2025, 0, 6, 14, 3, 15).toISOString()
  indexMedia({ createdAt })
  const { id } = indexMedia({ state: 'asked' })
  dateMedia(id, createdAt)
  const fileName = `${id}/Porch 2025-01-06 14.03.15 (2).jpg`
  expect(restart().findMedia(id)).toMatchObject({ createdAt, fileName, state: 'asked' })
})

test('a failed write is thrown and changes nothing', () => {
  const media = indexMedia()
  jest.spyOn(galleryStorage, 'set').mockImplementation(() => {
    throw new Error('quota')
  })
  expect(() => indexMedia()).toThrow('quota')
  expect(() => updateMedia(media.id, { bytes: 1 })).toThrow('quota')
  expect(allMedia()).toEqual([media])
})

test('removing takes the file and poster, and a late update does not bring the item back', async () => {
  const media = await storeMedia()
  await files.open(posterName(media.id))
  await removeMedia(media.id)
  updateMedia(media.id, { bytes: 1 })
  expect(await files.list()).toEqual([])
  expect(restart().allMedia()).toEqual([])
})

test('an item whose file cannot be removed stays, and the others go', async () => {
  const [stuck, other] = [await storeMedia(), await storeMedia()]
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('busy'))
  expect(await removeSeveral([stuck.id, other.id])).toBe(1)
  expect(findMedia(stuck.id)).toBeDefined()
  expect(findMedia(other.id)).toBeUndefined()
})

test("5,000 items with the longest names fit 5 MiB of a browser's storage as UTF-16", () => {
  const { id } = indexMedia({
    deviceName: '玄'.repeat(30),
    kind: 'clip',
    durationSec: 599.9666666666667,
    bytes: 6e8,
    width: 2560,
    height: 1920,
  })
  const key = `media.${id}`
  const characters = `gallery\\${key}`.length + galleryStorage.getString(key).length
  expect(5000 * 2 * characters).toBeLessThan(5 * 1024 * 1024)
})

test('rows break at local midnight and at the last column', () => {
  const at = (day: number, hour: number) =>
    indexMedia({ createdAt: new Date(2026, 2, day, hour).toISOString() })
  const rows = gridRows(newestFirst([at(7, 23), at(8, 0), at(8, 23), at(8, 12)]), 2)
  expect(rows.map(({ type, items }) => `${type} ${items.length}`)).toEqual([
    'day 3',
    'tiles 2',
    'tiles 1',
    'day 1',
    'tiles 1',
  ])
})
