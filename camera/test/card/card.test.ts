import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { Emitter } from '@homecam/protocol'
import { expect, onTestFinished, test, vi } from 'vitest'
import { CardFolder } from '../../src/card/folder'
import { serveCard } from '../../src/card/service'
import { log, newFolder } from '../device/support'
import { DAY, start, T } from './start'
import { FRAME_MS, recordsOf } from './support'

const { signal } = new AbortController()

test('pieces start at the keyframe before a time, and follow on with every frame', async () => {
  const { card, source, play, feed } = await start()
  source.rotation = 90
  await play(14)
  const pictures = []
  for (let at = T + 1550; at < T + 12_000;) {
    const piece = await card.piece(0, at, signal)
    const records = recordsOf(piece.reel)
    expect(records.slice(0, 4).map(({ kind, at }) => [kind, at])).toEqual(
      ['clip', 'rotation', 'keyframe', 'sound'].map((kind) => [kind, piece.start])
    )
    expect(records.at(-1)).toMatchObject({ kind: 'end', at: piece.end })
    expect(records.filter(({ kind }) => kind === 'audio')).toHaveLength(
      (piece.end - piece.start) / FRAME_MS
    )
    pictures.push(...records.filter(({ kind }) => /frame/.test(kind)).map(({ at }) => at))
    at = piece.end
  }
  expect(pictures).toEqual(Array.from({ length: 110 }, (_, n) => T + 1000 + n * FRAME_MS))

  const atLiveEdge = card.piece(0, T + 13_500, signal)
  feed(0.5)
  expect(await atLiveEdge).toMatchObject({ start: T + 13_000, end: T + 14_000 })
  expect(await card.piece(0, T + DAY, signal)).toBeUndefined()
})

test('a silent source leaves a gap, and a changed one starts a segment', async () => {
  const { card, source, play, spans } = await start()
  await play(2)
  source.now += DAY
  await play(2)
  source.format = { width: 8, height: 6, avcC: Buffer.of(9), parameterSets: [] }
  await play(2)
  expect(spans()).toMatchObject([{ start: T, end: T + 2000 }, { start: T + DAY + 2000 }])
  const afterGap = await card.piece(0, T + 5000, signal)
  expect(afterGap).toMatchObject({ start: T + DAY + 2000, end: T + DAY + 4000 })
  const changed = await card.piece(0, afterGap.end, signal)
  expect(recordsOf(changed.reel)[0].shape).toEqual([8, 6])
})

test('a full card drops the oldest, and a format deletes only recordings', async () => {
  const before = await start({ sizeBytes: 300_000 })
  for (let turn = 0; turn < 4; turn++) await before.play(11)
  await expect.poll(() => before.spans()[0].start).toBe(T + 18_000)
  expect(before.states).toEqual(['ok', 'full'])
  await before.card.close()

  const { dir, folder, card, play, spans, reels } = await start({
    dir: before.dir,
    sizeBytes: 300_000,
    startAt: T + DAY,
  })
  expect(card.status).toEqual({
    cardState: 'full',
    cardFreeMb: 0,
    cardCrowded: false,
    cardOldestAt: new Date(T + 18_000).toJSON(),
  })
  const others = [join(dir, reels()[0]), join(folder, 'notes.txt'), join(folder, 'mine.reel')]
  for (const path of others) fs.writeFileSync(path, 'mine')
  await play(1.5)
  await card.format()
  expect([card.status.cardState, reels()]).toEqual(['ok', ['mine.reel']])
  expect(others.map((path) => fs.readFileSync(path, 'utf8'))).toEqual(['mine', 'mine', 'mine'])
  await play(2)
  expect(spans()).toMatchObject([{ start: T + DAY + 2000 }])
})

test('the default size is a tenth of the disk, and the reserve is never used', async () => {
  const { card, dir } = await start()
  const { bavail, bsize } = fs.statfsSync(dir)
  expect(card.status.cardFreeMb / Math.min(32_000, (bavail * bsize) / 1e7)).toBeCloseTo(1, 0)

  const crowded = await start({ limits: { minFreeBytes: Infinity } })
  crowded.feed(2)
  await sleep(50)
  expect([crowded.states, crowded.reels()]).toEqual([['error'], []])
})

test('a folder that vanishes is an error until it is back', async () => {
  const { dir, folder, states, play, spans, becomes, reels, card } = await start({
    dir: join(newFolder(), 'card'),
  })
  await play(8)
  fs.renameSync(dir, `${dir}-away`)
  await becomes('error')
  await sleep(50)
  expect(fs.existsSync(dir)).toBe(false)
  fs.renameSync(`${dir}-away`, dir)
  await becomes('ok')
  await play(2)
  expect([states, spans()]).toMatchObject([['ok', 'error', 'ok'], [{ start: T }]])

  fs.rmSync(join(folder, reels().sort()[0]))
  expect(await card.piece(0, T, signal)).toMatchObject({ start: T + 6000 })
})

test('a capture does not wait for ever for a disk that hangs', async () => {
  const { card, play } = await start({ limits: { liveEdgeMs: 50 } })
  await play(8)
  let wake
  const hung = new Promise<undefined>((resolve) => (wake = resolve))
  const open = vi.spyOn(CardFolder.prototype, 'openFile').mockReturnValue(hung)
  onTestFinished(() => {
    open.mockRestore()
    wake()
  })
  expect(await card.pieceByCameraClock(0, T)).toBeUndefined()
})

test('a card serves one program at a time, and shows no other account its past', async () => {
  // After a stall, the first card's lock would pass for stale.
  const wall = vi.spyOn(Date, 'now').mockReturnValue(Date.now())
  onTestFinished(() => wall.mockRestore())
  const { dir, card, play } = await start()
  await play(2)
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  let outcome
  void Promise.allSettled([start({ dir })]).then(([settled]) => (outcome = settled))
  while (!outcome) await vi.advanceTimersByTimeAsync(50)
  vi.useRealTimers()
  expect(outcome.reason?.message).toMatch(/in use by another homecam.*--card/)
  await card.close()
  const next = await start({ dir, ownerId: 'another' })
  expect([next.spans(), await next.card.piece(0, T, signal)]).toEqual([[], undefined])
})

test("a format and an erase spare another account's recordings, until they are handed over", async () => {
  const first = await start()
  await first.play(8)
  await first.card.close()
  const { dir, card, play, spans, said, reels } = await start({
    dir: first.dir,
    ownerId: 'next',
    startAt: T + DAY,
  })
  expect([card.hasHidden, card.status.cardOldestAt]).toEqual([true, null])
  await play(8)
  await card.format()
  expect([reels().length, spans()]).toEqual([2, []])
  expect(said()).toMatch(/Deleted 2 segments \(0.1 MB\) from the card for a format: 1970-01-02/)
  await play(3)
  await card.erase()
  await card.close()
  expect(reels()).toHaveLength(2)

  const heir = await start({ dir, ownerId: 'next', channels: [] })
  expect(await heir.card.handOver()).toBe(2)
  expect([heir.card.hasHidden, heir.card.status.cardOldestAt]).toEqual([
    false,
    new Date(T).toJSON(),
  ])
  await heir.card.close()
  const after = await start({ dir, ownerId: 'next' })
  expect(after.spans()).toEqual([{ start: T, end: T + 8000 }])
  expect(await after.card.piece(0, T, signal)).toMatchObject({ start: T })
})

test('a kill loses under 2 s, and a half-written frame harms nothing', async () => {
  const dir = newFolder()
  const program = fileURLToPath(new URL('./record-until-killed.ts', import.meta.url))
  const run = spawnSync(process.execPath, ['--import', 'tsx', program, dir], { timeout: 50_000 })
  expect(run.signal).toBe('SIGKILL')
  const folder = join(dir, 'homecam-recordings')
  const name = fs.readdirSync(folder).find((each) => each.endsWith('.reel'))
  fs.appendFileSync(join(folder, name), Buffer.of(6, 0, 0, 3))

  const { card, spans } = await start({ dir })
  expect(spans()[0].end).toBeGreaterThan(T + 1000)
  const piece = await card.piece(0, T, signal)
  expect(recordsOf(piece.reel).at(-1)).toMatchObject({ kind: 'end', at: spans()[0].end })
})

test('a piece gives way and can be cancelled, and bad requests are refused', async () => {
  const { card, play } = await start()
  await play(8)
  const connect = (options) => {
    const sent = []
    const link: any = {
      messages: new Emitter(),
      closed: new Emitter(),
      send: (each) => sent.push(typeof each === 'string' ? JSON.parse(each) : 'chunk'),
      writable: async () => {},
    }
    serveCard({ link, log, ...options })
    return { sent, ask: (message) => link.messages.emit(JSON.stringify(message)) }
  }
  let isSendingSnapshot = true
  const { sent, ask } = connect({ card, mustGiveWay: () => isSendingSnapshot })
  const request = { type: 'card_piece', id: randomUUID(), channel: 0, at: T }
  ask(request)
  await expect.poll(() => sent).toMatchObject([{ type: 'card_piece', start: T }])
  ask({ type: 'card_cancel', id: request.id })
  ask({ ...request, id: randomUUID(), at: T + 2000 })
  isSendingSnapshot = false
  await expect.poll(() => sent.slice(1)).toMatchObject([{ start: T + 2000 }, 'chunk', 'chunk'])

  ask({ ...request, channel: '../0' })
  expect(sent.at(-1)).toMatchObject({ type: 'error', message: expect.stringMatching(/^channel/) })
  for (let count = 0; count < 20; count++) ask({ ...request, id: randomUUID() })
  expect(sent.at(-1)).toMatchObject({ reason: 'busy' })

  const without = connect({})
  without.ask(request)
  expect(without.sent).toMatchObject([{ reason: 'no_card' }])
})
