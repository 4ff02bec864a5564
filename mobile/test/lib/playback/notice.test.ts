import { noticeFor, sourceFor, UNLISTED } from '@/lib/playback/notice'

const MINUTE = 60_000
const day = { start: 0, end: 24 * 60 * MINUTE }
const NOW = 720 * MINUTE
const around = (at) => ({ start: at - 5000, end: at + 10_000 })
const EARLIER = 60 * MINUTE
const AGES = { fresh: 1000, recent: MINUTE, old: 30 * MINUTE, none: undefined }
const HOLDINGS = ['unlisted', 'failing', 'nothing', 'earlier', 'event']

const CHOICES = {
  phoneOffline: [false, true],
  plan: [true, false, undefined],
  cardState: ['none', 'ok', 'full', 'error'],
  status: ['online', 'offline'],
  chosen: [undefined, 'cloud', 'card'],
  age: Object.keys(AGES),
  filter: ['off', 'unknown', 'no event', 'the event', 'another event'],
  cloud: HOLDINGS,
  card: HOLDINGS,
  phase: ['waiting', 'loading', 'shown', 'ended', 'failed'],
}

function knownIn(world) {
  const event = world.age === 'none' ? undefined : NOW - AGES[world.age]
  const at = event ?? NOW - AGES.old
  const listing = (holding, problem) => {
    if (holding === 'unlisted') return UNLISTED
    if (holding === 'failing') return { listedAt: NOW, hasNextDay: false, problem }
    const times = { nothing: [], earlier: [EARLIER], event: [EARLIER, at] }[holding]
    return { listedAt: NOW, hasNextDay: true, spans: times.map(around) }
  }
  const { phoneOffline, status, cardState, chosen, phase, filter } = world
  return {
    ...{ phoneOffline, chosen, day, openedFor: event, planActive: world.plan, serverFailed: false },
    device: { status, cardState, lastSeenAt: new Date(NOW).toISOString() },
    cloud: listing(world.cloud, 'storage_unavailable'),
    card: listing(world.card, 'device_silent'),
    filtered: filter !== 'off',
    events: { off: [at], 'no event': [], 'the event': [at], 'another event': [2 * EARLIER] }[
      filter
    ],
    playhead: { phase, at, event, problem: 'damaged' },
  }
}

const cases = Object.entries(CHOICES)
  .reduce(
    (worlds, [name, values]) =>
      worlds.flatMap((world) => values.map((value) => ({ ...world, [name]: value }))),
    [{}]
  )
  .map((world) => {
    const known = knownIn(world)
    const source = sourceFor(known)
    return Object.assign(world, { source, held: world[source], notice: noticeFor(known) })
  })

const isYoung = ({ age }) => age === 'fresh' || age === 'recent'
const isListed = ({ held }) => ['nothing', 'earlier', 'event'].includes(held)
const cardWorks = ({ cardState, status }) => /ok|full/.test(cardState) && status === 'online'
const wantsEvent = ({ age, filter }) => age !== 'none' && /off|the event/.test(filter)
const opensAlert = (it) =>
  wantsEvent(it) && !it.chosen && !it.phoneOffline && it.phase === 'waiting'

/** What has to be so for each message to be true. */
const CLAIMS = {
  phone_offline: (it) => it.phoneOffline,
  no_plan: (it) =>
    it.plan === false && it.source === 'cloud' && !(wantsEvent(it) && it.held === 'event'),
  no_card: (it) => it.cardState === 'none' && it.chosen === 'card',
  card_error: (it) => it.cardState === 'error' && it.source === 'card' && it.status === 'online',
  device_offline: (it) => it.status === 'offline',
  device_silent: (it) => it.source === 'card' && it.card === 'failing',
  storage_unavailable: (it) => it.source === 'cloud' && it.cloud === 'failing',
  damaged: (it) => it.phase === 'failed',
  being_made: (it) =>
    it.plan &&
    it.status === 'online' &&
    it.source === 'cloud' &&
    isListed(it) &&
    isYoung(it) &&
    it.held !== 'event',
  no_recordings: (it) => it.held === 'nothing',
  not_recorded: (it) => wantsEvent(it) && it.held === 'earlier',
  no_events: (it) => it.filter === 'no event',
  events_not_recorded: (it) =>
    isListed(it) &&
    (it.filter === 'another event' || (it.filter === 'the event' && it.held !== 'event')),
  ended: (it) =>
    it.phase === 'ended' && isListed(it) && !(it.source === 'card' && it.age === 'fresh'),
}

function expectOfAll(when, holds) {
  const chosen = cases.filter(when)
  expect(chosen.length).toBeGreaterThan(0)
  expect(chosen.find((it) => !holds(it))).toBeUndefined()
}

test.each(Object.keys(CLAIMS))('%s is said only when it is true', (notice) => {
  expectOfAll((it) => it.notice === notice, CLAIMS[notice])
})

test('nothing else is said, and no message covers a picture that can play', () => {
  expectOfAll(
    (it) => it.notice,
    (it) => it.notice === 'loading' || it.notice in CLAIMS
  )
  expectOfAll(
    (it) =>
      it.phase === 'shown' &&
      !it.phoneOffline &&
      (it.source === 'cloud' || (it.source && cardWorks(it))),
    (it) => it.notice === undefined
  )
  expectOfAll(
    (it) => it.phase !== 'shown',
    (it) => it.notice !== undefined
  )
})

test('once all is known, only footage that is there or seconds away is waited for', () => {
  expectOfAll(
    (it) =>
      it.notice === 'loading' &&
      it.phase === 'waiting' &&
      isListed(it) &&
      it.plan !== undefined &&
      it.filter !== 'unknown',
    (it) =>
      it.held === 'event' ||
      (it.held === 'earlier' && it.age === 'none' && it.filter === 'off') ||
      (it.source === 'card' && it.age === 'fresh')
  )
})

test("the user's source is kept, and an alert plays from where it is, the cloud first", () => {
  expectOfAll(
    (it) => it.chosen,
    (it) => it.source === it.chosen
  )
  expectOfAll(
    (it) => opensAlert(it) && it.cloud === 'event',
    (it) => it.source === 'cloud' && it.notice === 'loading'
  )
  expectOfAll(
    (it) =>
      opensAlert(it) && !/event|unlisted/.test(it.cloud) && it.card === 'event' && cardWorks(it),
    (it) => it.source === 'card' && it.notice === 'loading'
  )
})

test('an alert that no clip holds, or will, names what keeps it from the card', () => {
  const missesCloud = (it) => opensAlert(it) && /nothing|earlier/.test(it.cloud)
  const needsCard = (it) =>
    missesCloud(it) &&
    it.cardState !== 'none' &&
    (it.plan === false || it.age === 'old' || it.status === 'offline' || it.card === 'failing')
  expectOfAll(
    (it) => needsCard(it) && it.status === 'offline',
    (it) => it.notice === 'device_offline'
  )
  expectOfAll(
    (it) => needsCard(it) && it.status === 'online' && it.cardState === 'error',
    (it) => it.notice === 'card_error'
  )
  expectOfAll(
    (it) => missesCloud(it) && cardWorks(it) && it.card === 'failing',
    (it) => it.notice === 'device_silent'
  )
})

test('with no card to play, a new alert names the plan, or waits for its clip', () => {
  const isNew = (it) => opensAlert(it) && isYoung(it) && /nothing|earlier/.test(it.cloud)
  expectOfAll(
    (it) => isNew(it) && it.plan === false && it.cardState === 'none',
    (it) => it.notice === 'no_plan'
  )
  expectOfAll(
    (it) =>
      isNew(it) && it.plan && it.status === 'online' && !cardWorks(it) && it.card !== 'failing',
    (it) => it.notice === 'being_made'
  )
})

test('a plan or events that the server failed to tell are not waited for', () => {
  const usual = cases.find((it) => it.notice === 'no_recordings' && it.source === 'cloud')
  for (const untold of [{ plan: undefined }, { filter: 'unknown' }]) {
    const known = knownIn({ ...usual, ...untold })
    expect(noticeFor(known)).toBe('loading')
    expect(noticeFor({ ...known, serverFailed: true })).toBe('unreachable')
  }
})
