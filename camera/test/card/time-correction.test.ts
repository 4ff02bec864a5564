import { renameSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { newFolder } from '../device/support'
import { DAY, HOUR, oldCard, start, T } from './start'

const YEAR = 365 * DAY
const span = (start, seconds) => ({ start, end: start + seconds * 1000 })

/** What the next start finds in the names. */
async function spansAfter({ card, dir }) {
  await card.close()
  return (await start({ dir })).spans()
}

test("times follow the server's clock from its first answer, and earlier runs stay", async () => {
  const run = await start()
  const { card, source, play, dir } = run
  await play(8)
  await card.setTrueTime(source.now + 180 * DAY)
  await card.setTrueTime(source.now + 180 * DAY + 900)
  await play(3, 180 * DAY)
  await card.close()
  const after = await start({ dir })
  await after.card.setTrueTime(T + 200 * DAY)
  expect(after.spans()).toEqual([span(T + 180 * DAY, 11)])
})

test('what was recorded while both clocks were 5 hours slow moves with their step', async () => {
  const run = await start()
  const { card, source, play } = run
  await card.setTrueTime(source.now)
  await play(14)
  await card.setTrueTime(source.now + 5 * HOUR)
  await play(6, 5 * HOUR)
  expect(await spansAfter(run)).toEqual([span(T + 5 * HOUR, 20)])
})

test('a clock that is a year ahead for 3 s changes no date, even if the run ends in them', async () => {
  const run = await start()
  const { card, source, play } = run
  await card.setTrueTime(source.now)
  await play(5)
  await card.setTrueTime(source.now + YEAR)
  await play(3)
  await card.setTrueTime(source.now)
  await play(5)
  await card.setTrueTime(source.now + YEAR)
  expect(await spansAfter(run)).toEqual([span(T, 13)])
})

test('a leap that lasts is believed, and undone with the clock', async () => {
  const run = await start({ limits: { leapLastsMs: 4000 } })
  const { card, source, play, spans } = run
  await card.setTrueTime(source.now)
  await play(3)
  await card.setTrueTime(source.now + YEAR)
  await play(5, YEAR)
  expect(spans()).toMatchObject([{ start: T + YEAR }])
  await card.setTrueTime(source.now)
  expect(await spansAfter(run)).toEqual([span(T, 8)])
})

test('a clock that starts at zero loses no recording', async () => {
  const run = await start()
  await run.play(8)
  await run.card.setTrueTime(1000)
  expect(await spansAfter(run)).toEqual([span(T, 8)])
})

test('dates that have long been right stay where they are at a jump', async () => {
  const run = await start({ limits: { provenMs: 7000 } })
  const { card, source, play, spans } = run
  await card.setTrueTime(source.now)
  await play(8)
  await card.setTrueTime(source.now + HOUR)
  await play(6, HOUR)
  expect(spans()).toMatchObject([span(T, 12), { start: T + HOUR + 12_000 }])
  await card.setTrueTime(source.now)
  expect(await spansAfter(run)).toEqual([span(T, 14)])
})

test('what was recorded before the computer slept keeps its time', async () => {
  let sleptMs = 0
  const run = await start({ sleptMs: () => sleptMs })
  const { card, source, play } = run
  await card.setTrueTime(source.now)
  await play(11)
  sleptMs = DAY
  await card.setTrueTime(source.now + DAY)
  await play(3, DAY)
  expect(await spansAfter(run)).toEqual([span(T, 12), span(T + DAY + 12_000, 2)])
})

test('a card that is put in during a run keeps its own dates', async () => {
  const { card, source, play, dir, spans, becomes } = await start()
  await play(2)
  renameSync(dir, join(newFolder(), 'away'))
  await becomes('error')
  renameSync(oldCard(5, 1000), dir)
  await becomes('ok')
  await card.setTrueTime(source.now + HOUR)
  expect(spans()[0]).toEqual(span(0, 5))
})

async function record(dir, startAt, seconds) {
  const { card, play, ...run } = await start({ dir, startAt })
  await card.setTrueTime(startAt)
  await play(seconds)
  await card.close()
  return { card, dir: run.dir }
}

test('a whole run that was a year ahead comes back, to follow the run before it', async () => {
  const { dir } = await record(undefined, T, 8)
  await record(dir, T + YEAR, 3)
  expect(await spansAfter(await record(dir, T + 60_000, 2))).toEqual([
    span(T, 11),
    span(T + 60_000, 2),
  ])
})

test('a clock that is a year behind moves no earlier run', async () => {
  const { dir } = await record(undefined, T + YEAR, 8)
  await record(dir, T + YEAR + 90 * DAY, 3)
  expect(await spansAfter(await record(dir, T, 2))).toEqual([
    span(T, 2),
    span(T + YEAR, 8),
    span(T + YEAR + 90 * DAY, 3),
  ])
})
