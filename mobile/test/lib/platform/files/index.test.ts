import { resolveObjectURL } from 'node:buffer'
import { File } from 'expo-file-system'
import { files as phoneFiles } from '@/lib/platform/files'
import { files as webFiles } from '@/lib/platform/files/index.web'
import { installBrowserFiles } from '../../../support/browser-files'

const MIB = 1024 * 1024
const bytes = (...values: number[]) => Uint8Array.from(values)

beforeAll(installBrowserFiles)

test('the browser is asked for persistent storage at the first new file, and only then', async () => {
  const persist = jest.fn()
  Object.assign(navigator, { storage: { persist } })
  await webFiles.list()
  expect(persist).not.toHaveBeenCalled()
  await webFiles.open('first')
  await webFiles.open('second')
  expect(persist).toHaveBeenCalledTimes(1)
})

test.each([
  ['grants it', { persist: async () => true }, true],
  ['refuses it', { persist: async () => false }, false],
  ['fails', { persist: () => Promise.reject(new Error('blocked')) }, false],
  ['cannot be asked', undefined, false],
])('whether files are kept in a browser that %s', async (_, storage, expected) => {
  Object.assign(navigator, { storage })
  let files
  jest.isolateModules(() => ({ files } = jest.requireActual('@/lib/platform/files/index.web')))
  expect(await files.areKept()).toBe(expected)
})

test.each([
  ['HTTPS', { storage: { estimate: async () => ({ quota: 900, usage: 200 }) } }, 700],
  ['plain HTTP', { webkitTemporaryStorage: { queryUsageAndQuota: (done) => done(100, 500) } }, 400],
  ['a browser that gives no figure', {}, Infinity],
])('free space on %s', async (_, navigator, expected) => {
  Object.assign(globalThis, { navigator })
  expect(await webFiles.freeBytes()).toBe(expected)
})

describe.each([
  { twin: 'phone', files: phoneFiles, fetchUri: (uri) => new File(uri).bytes() },
  { twin: 'web', files: webFiles, fetchUri: (uri) => resolveObjectURL(uri).arrayBuffer() },
])('the $twin store', ({ files, fetchUri }) => {
  beforeEach(async () => {
    for (const name of await files.list()) await files.remove(name)
  })

  test('creates an empty file, and keeps what a file that was never closed holds', async () => {
    const file = await files.open('a')
    expect(await file.size()).toBe(0)
    await file.write(0, bytes(1, 2, 3))
    expect([...(await (await files.open('a')).read(0, 10))]).toEqual([1, 2, 3])
  })

  test('reads a gap as zeros, and nothing past the end', async () => {
    const file = await files.open('a')
    await file.write(2 * MIB + 1, bytes(7))
    expect([...(await file.read(2 * MIB - 2, 9))]).toEqual([0, 0, 0, 7])
    expect(await file.read(3 * MIB, 4)).toHaveLength(0)
  })

  test('keeps the order of calls that are not awaited, and their bytes at the call', async () => {
    const file = await files.open('a')
    const buffer = bytes(1, 1, 1)
    void file.write(0, buffer)
    void file.write(1, buffer.fill(2).subarray(2))
    buffer.fill(9)
    expect([...(await file.read(0, 3))]).toEqual([1, 2, 1])
  })

  test('agrees with a plain array through appends, overwrites and gaps', async () => {
    let seed = 7
    const random = (below: number) => (seed = (seed * 48271) % 2147483647) % below
    const model = Buffer.alloc(16 * MIB)
    const file = await files.open('a')
    let size = 0
    for (let step = 1; step <= 60; step++) {
      const offset = random(2) ? size : random(size + 200_000)
      const chunk = new Uint8Array(1 + random(step % 20 ? 90_000 : 2 * MIB)).fill(step)
      await file.write(offset, chunk)
      model.set(chunk, offset)
      size = Math.max(size, offset + chunk.length)
      const from = random(size)
      const read = await file.read(from, 300_000)
      expect(model.subarray(from, Math.min(size, from + 300_000)).equals(read)).toBe(true)
    }
    expect(await file.size()).toBe(size)
    const { uri, release } = await files.locate('a', 'video/mp4')
    expect(model.subarray(0, size).equals(Buffer.from(await fetchUri(uri)))).toBe(true)
    release()
  })

  test('lists and removes by name, leaving a name that merely starts alike', async () => {
    const names = ['id', 'id2/Tür 📲 14.03.22.mp4']
    for (const name of names) await (await files.open(name)).write(0, bytes(5))
    expect((await files.list()).sort()).toEqual(names)
    await files.remove('id')
    await files.remove('id')
    expect(await files.list()).toEqual([names[1]])
    expect(await (await files.open(names[1])).size()).toBe(1)
    expect(await (await files.open('id')).size()).toBe(0)
  })

  test('gives no address for a missing file', async () => {
    await expect(files.locate('missing', 'image/jpeg')).rejects.toThrow('missing')
  })
})
