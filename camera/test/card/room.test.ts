import fs from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { CardFolder } from '../../src/card/folder'
import { CardSlot } from '../../src/card/slot'
import { newFolder } from '../device/support'
import { DAY, oldCard, start, T } from './start'

const MB = 1_000_000
/** What the steady source writes in a segment, and a little more. */
const SEGMENT_BYTES = 70_000
const SMALL_DEFAULT = { defaultBytes: 10 * MB }

let runs = 0

/** Starts, records a little and stops. */
async function run(dir, options = {}) {
  const { card, play, spans, said } = await start({
    dir,
    startAt: T + runs++ * 10_000,
    limits: SMALL_DEFAULT,
    ...options,
  })
  await play(1)
  await play(1)
  const [{ start: oldestAt }] = spans()
  await card.close()
  const { cardFreeMb } = card.status
  const code = /--confirm-card-size (\w+)/.exec(said())?.[1]
  return { oldestAt, cardFreeMb, code, said: said() }
}

/** A disk whose free room the test sets, as another program would. */
function mockDisk(freeBytes: (usedBytes: number) => number) {
  const spy = vi.spyOn(CardFolder.prototype, 'diskFreeBytes').mockImplementation(async function () {
    return freeBytes(this.usedBytes)
  })
  onTestFinished(() => spy.mockRestore())
}

test('the size is remembered', async () => {
  const dir = oldCard(100, MB)
  await run(dir, { sizeBytes: 500 * MB })
  expect(await run(dir)).toMatchObject({ oldestAt: 0, cardFreeMb: 399 })
})

test('an old card that is larger than the default keeps its footage, with room to go on', async () => {
  const dir = oldCard(100, MB)
  expect(await run(dir)).toMatchObject({ oldestAt: 0, cardFreeMb: 9 })
  expect(await run(dir)).toMatchObject({ oldestAt: 0, cardFreeMb: 9 })
  fs.writeFileSync(join(dir, 'homecam-recordings', 'size.json'), '{')
  expect(await run(dir)).toMatchObject({ oldestAt: 0, cardFreeMb: 9 })
})

test('a default size does not cut recordings that were copied in', async () => {
  const dir = newFolder()
  await run(dir)
  fs.cpSync(oldCard(100, 10 * MB), dir, { recursive: true })
  expect(await run(dir)).toMatchObject({ oldestAt: 0, cardFreeMb: 9 })
})

test('an old card that stopped just above its size keeps that size without a question', async () => {
  const full = await run(oldCard(100, MB), { sizeBytes: 100 * MB - 1000 })
  expect(full).toMatchObject({ code: undefined, oldestAt: 1000 })
})

test('a size that would delete footage waits for its code, which works once', async () => {
  const dir = oldCard(100, MB)
  expect(await run(dir, { sizeBytes: 200 * MB })).toMatchObject({ code: undefined })
  expect(await run(dir, { sizeBytes: 150 * MB })).toMatchObject({ code: undefined, cardFreeMb: 49 })
  const { code, ...asked } = await run(dir, { sizeBytes: 60 * MB, confirmation: 'yes' })
  expect(asked).toMatchObject({
    oldestAt: 0,
    said: expect.stringMatching(/keeps its size of 150 MB.*delete 40 MB/),
  })

  const agreed = await run(dir, { sizeBytes: 60 * MB, confirmation: code })
  expect(agreed).toMatchObject({ oldestAt: 41_000, code: undefined })
  expect(agreed.said.match(/Deleted.*?room/g)).toEqual([
    'Deleted 41 segments (41 MB) from the card to make room',
  ])
  const smaller = await run(dir, { sizeBytes: 20 * MB, confirmation: code })
  expect(smaller).toMatchObject({ oldestAt: 41_000, code: expect.any(String) })
})

test('a default size that a full disk kept small grows with the room', async () => {
  let freeBytes = 20 * MB
  mockDisk(() => freeBytes)
  const dir = newFolder()
  expect(await run(dir)).toMatchObject({ cardFreeMb: 1 })
  freeBytes = 1000 * MB
  expect(await run(dir)).toMatchObject({ cardFreeMb: 9 })
})

test('on a disk that another program has filled, the card deletes no more than it writes', async () => {
  let room = 2000 * MB
  mockDisk((usedBytes) => room - usedBytes)
  const { card, play, spans, said } = await start({
    dir: oldCard(500, 10_000),
    limits: { minFreeBytes: 1000 * MB },
  })
  room = 500 * MB
  for (let turn = 0; turn < 6; turn++) await play(10)
  await expect.poll(() => spans()[0].start).toBeGreaterThanOrEqual(60_000)
  expect(card.status).toMatchObject({ cardState: 'full', cardCrowded: true })
  expect(spans()[0].start).toBeLessThanOrEqual((10 * SEGMENT_BYTES * 1000) / 10_000)
  expect(said().match(/Deleted/g)).toHaveLength(1)

  room = 2000 * MB
  await expect.poll(() => card.status).toMatchObject({ cardState: 'ok', cardCrowded: false })
})

test('a program that takes each freed byte gets them only once', async () => {
  let tries = 0
  mockDisk(() => (tries++, 0))
  const { feed, reels, card } = await start({ dir: oldCard(100, MB) })
  feed(2)
  await expect.poll(() => tries).toBeGreaterThan(20)
  expect(card.status).toMatchObject({ cardState: 'error', cardCrowded: true })
  expect(reels().filter((name) => name.endsWith(`-${MB}.reel`)).length).toBeGreaterThanOrEqual(97)
})

test('restarts on a disk with no room free nothing more, until the card has written as much', async () => {
  let freeBytes = 0
  mockDisk(() => freeBytes)
  const dir = oldCard(100, MB)
  const keptAfterStart = async (options = {}) => {
    const { card, reels } = await start({ dir, ...options })
    await card.close()
    return reels().filter((name) => name.endsWith(`-${MB}.reel`)).length
  }
  expect(await keptAfterStart({ channels: [] })).toBe(100)
  for (let turn = 0; turn < 3; turn++) expect(await keptAfterStart()).toBe(98)
  freeBytes = 2000 * MB
  expect(await keptAfterStart()).toBe(98)
  freeBytes = 0
  expect(await keptAfterStart()).toBe(96)
})

test('a card that joins a full disk says how little it holds', async () => {
  mockDisk((usedBytes) => 1000 * MB + 3 * SEGMENT_BYTES - usedBytes)
  const { card, play, source, said } = await start({ limits: { minFreeBytes: 1000 * MB } })
  for (let second = 0; second < 60; second++) await play(1)
  expect(card.status).toMatchObject({ cardState: 'full', cardCrowded: true })
  expect(source.now - Date.parse(card.status.cardOldestAt)).toBeLessThan(30_000)
  expect(said()).toMatch(/disk is full, so the card holds only/)
})

test('a card that was used is not made anew at a start, but only by a format', async () => {
  const mount = newFolder()
  const { dir, dataDir, ...first } = await start({ dir: join(mount, 'porch') })
  await first.play(2)
  await first.card.close()
  fs.renameSync(dir, `${dir}-away`)

  expect(await CardSlot.everyUsed(dataDir)).toMatchObject([{ dir }])
  const second = await start({ dir, dataDir, startAt: T + DAY })
  expect([second.states, fs.existsSync(dir)]).toEqual([['error'], false])
  await expect(second.card.erase()).rejects.toThrow(/not there/)
  fs.renameSync(`${dir}-away`, dir)
  await second.becomes('ok')
  expect(second.spans()).toMatchObject([{ start: T }])
  await second.card.close()

  fs.rmSync(dir, { recursive: true })
  const third = await start({ dir, dataDir })
  expect(third.said()).toMatch(/Mount its disk, or format it/)
  await third.card.format()
  await third.play(2)
  expect(third.states).toEqual(['error', 'ok'])
})

test('the first start after an upgrade waits for the card, at a second start too', async () => {
  const [dir, dataDir] = [join(newFolder(), 'porch'), newFolder()]
  await (await start({ dir, dataDir, isPaired: true })).card.close()
  const { states, becomes, spans } = await start({ dir, dataDir, isPaired: true })
  expect([states, fs.existsSync(dir)]).toEqual([['error'], false])
  fs.renameSync(oldCard(3, MB), dir)
  await becomes('ok')
  expect(spans()).toEqual([{ start: 0, end: 3000 }])
})

test('a new card waits for a disk that the system is meant to mount', async () => {
  const [mount, tables] = [fs.realpathSync(newFolder()), newFolder()]
  const mountTables = { planned: join(tables, 'fstab'), mounted: join(tables, 'mounts') }
  const line = `/dev/sdb1 ${mount} ext4 nofail 0 2\n`
  fs.writeFileSync(mountTables.planned, `# /dev/sdc1 ${mount}/porch ext4\n${line}`)
  fs.writeFileSync(mountTables.mounted, '/dev/sda1 / ext4 rw 0 0\n')
  const { said, becomes } = await start({ dir: join(mount, 'porch'), mountTables })
  expect([fs.readdirSync(mount), said()]).toEqual([[], expect.stringMatching(/No disk is mounted/)])
  fs.appendFileSync(mountTables.mounted, line)
  await becomes('ok')
})
