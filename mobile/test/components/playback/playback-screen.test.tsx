import { encodeRecord } from '@homecam/protocol'
import { Stack } from 'expo-router'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import PlaybackRoute from '@/app/playback/[id]'
import { Providers } from '@/components/shell/providers'
import { queryClient } from '@/lib/base/api/query-client'
import { endSession } from '@/lib/base/session'
import { allMedia } from '@/lib/gallery/library'
import { posterName } from '@/lib/gallery/media'
import { files } from '@/lib/platform/files'
import { withFile } from '@/lib/platform/files/with-file'
import { useNetwork } from '@/lib/platform/network'
import { stillOf } from '@/lib/platform/still'
import { cache } from '@/lib/platform/storage'
import { FootageError } from '@/lib/playback/footage'
import { sweepPlaybackFiles } from '@/lib/playback/parts'
import { livePlayers } from '@/test/mocks/expo-video'
import { fakeServer } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'
import { emptyGallery, storeMedia } from '@/test/support/media'

const mockSources = {}
jest.mock('@/lib/playback/cloud', () => ({ cloudFootage: () => mockSources.cloud }))
jest.mock('@/lib/playback/card', () => ({ cardFootage: () => mockSources.card }))
jest.mock('@/components/gallery/last-capture', () => ({ LastCapture: () => null }))
jest.mock('@/lib/platform/still', () => ({ stillOf: jest.fn() }))

const NOON = new Date(2025, 0, 6, 12).getTime()
const second = (count) => NOON + count * 1000
const MIDNIGHT = new Date(2025, 0, 7).getTime()
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const playing = () => [...livePlayers].find((player) => player.playing)
const shownTime = () => screen.getByLabelText('Timeline').props['aria-valuetext'].slice(0, 8)
const contentOf = async (name) =>
  Buffer.from(await withFile(files, name, (file) => file.read(0, 1000))).toString('latin1')
const refusing = (problem) => () => Promise.reject(new FootageError(problem))
const chip = (name) => screen.getByRole('button', { name })

/** Pieces of ten seconds, with a keyframe each second and a clock of their own. */
function footageOf(starts, { rotatedFrom = Infinity, lost = [] } = {}) {
  const spans = starts.map((start) => ({ start, end: start + 10_000 }))
  async function* reel({ start }) {
    yield encodeRecord({ kind: 'clip', at: 0, shape: [64, 36], data: Uint8Array.of(1, 66, 0, 30) })
    if (start >= rotatedFrom) yield encodeRecord({ kind: 'rotation', at: 0, shape: [180, 0] })
    for (let at = 0; at < 10_000; at += 1000) {
      if (lost.includes(start + at)) continue
      yield encodeRecord({ kind: 'keyframe', at, data: Uint8Array.of(0, 0, 0, 1, 5) })
    }
  }
  return {
    spans: async (_, range) =>
      spans.filter(({ start, end }) => start < range.end && end > range.start),
    async piece(_, at) {
      const span = spans.find(({ end }) => end > at)
      return { ...span, reel: reel(span) }
    },
  }
}

function alertAt(at, type) {
  const occurredAt = new Date(at).toISOString()
  const rest = { deviceName: 'Porch', thumbnailPath: null, clipId: null, read: false }
  return { id: uuid(7), deviceId: uuid(100), channel: 0, type, occurredAt, ...rest }
}

async function open({ at = NOON, source = '', device = {}, alerts = [], active = true } = {}) {
  queryClient.clear()
  cache.clearAll()
  fakeServer({
    'GET /devices': () => ({ items: [makeDevice({ cardState: 'ok', ...device })] }),
    [`GET /devices/${uuid(100)}/cloud-plan`]: () => ({
      ...{ deviceId: uuid(100), active, retentionDays: 7, expiresAt: null },
      ...{ usedBytes: 0, quotaBytes: 1, quotaFull: false },
      ...{ oldestAt: new Date(Date.now() - 3 * 24 * 3_600_000).toISOString(), roomForDays: 4 },
    }),
    'GET /alerts': () => ({ items: alerts }),
  })
  renderRouter(
    { _layout: () => <Stack />, 'playback/[id]': PlaybackRoute },
    {
      initialUrl: `/playback/${uuid(100)}?at=${new Date(at).toISOString()}&source=${source}`,
      wrapper: Providers,
    }
  )
  await screen.findByLabelText('Timeline')
  await pass(100)
}

async function press(name) {
  fireEvent.press(chip(name))
  await pass(100)
}

async function playToEnd() {
  act(() => playing().emit('playToEnd'))
  await pass(100)
}

beforeEach(async () => {
  await emptyGallery()
  useNetwork.setState({ offline: false })
  signInAs()
  jest.spyOn(files, 'freeBytes').mockResolvedValue(Infinity)
  stillOf.mockImplementation(async (uri, seconds) => {
    const picture = Buffer.from(`<${uri} ${Math.floor(seconds)}>`)
    return { jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, ...picture), width: 64, height: 36 }
  })
  mockSources.cloud = footageOf([second(0), second(600)])
  mockSources.card = footageOf([0, 10, 20, 30, 40, 50, 60].map(second))
})

test('it says how far back the chosen source goes', async () => {
  const cardOldestAt = new Date(Date.now() - 30 * 3_600_000).toISOString()
  await open({ device: { cardOldestAt, lastSeenAt: new Date().toISOString() } })
  expect(screen.getByText(/^Recorded back to \w+day, about 3 days$/)).toBeVisible()
  expect(screen.getByText(/cannot hold 7 days.* about 4 days/)).toBeVisible()
  await press('Memory card')
  expect(screen.getByText(/^Recorded back to \w+day, about 30 hours$/)).toBeVisible()
  expect(screen.queryByText(/cannot hold/)).toBeNull()
})

test('it plays at the event, goes on to the next clip at its speed, and leaves no file', async () => {
  await open({ at: second(5) })
  expect(chip('Cloud')).toBeSelected()
  expect(playing().currentTime).toBe(5)
  expect(livePlayers.size).toBe(2)
  await press('4×')
  await press('Unmute')
  await playToEnd()
  expect(shownTime()).toBe('12:10:00')
  expect(playing()).toMatchObject({ currentTime: 0, playbackRate: 4, muted: false })
  await playToEnd()
  expect(screen.getByText("End of this day's recordings")).toBeVisible()
  screen.unmount()
  await pass(100)
  expect(await files.list()).toEqual([])
})

test('an event with no clip plays from the card, and a filter skips to its type', async () => {
  const alerts = [alertAt(second(55), 'human'), alertAt(second(35), 'motion')]
  await open({ at: second(12), alerts: [...alerts, alertAt(second(12), 'human')] })
  expect(chip('Memory card')).toBeSelected()
  expect(playing().currentTime).toBe(2)
  await press('Person')
  await playToEnd()
  playing().currentTime = 2.1
  await pass(300)
  expect(shownTime()).toBe('12:00:50')
  await press('Previous event')
  expect(shownTime()).toBe('12:00:12')
  await press('Crying')
  expect(screen.getByText('No such events this day')).toBeVisible()
  expect(livePlayers.size).toBe(0)
})

test('an export joins pieces into one clip, and captures are dated from the recording', async () => {
  await open({ at: second(5), source: 'card' })
  await press('Snapshot')
  await press('Export clip')
  await press(/^0:30 from/)
  const createdAt = new Date(second(5)).toISOString()
  expect(allMedia()).toMatchObject([
    { kind: 'snapshot', createdAt },
    { kind: 'clip', createdAt, durationSec: 30 },
  ])
})

test('a snapshot while a seek loads is the frame on screen, under its own time', async () => {
  const channels = [0, 1].map(() => ({ fault: null, hasSound: false, size: null }))
  const alerts = [alertAt(second(55), 'human')]
  const { piece } = mockSources.card
  mockSources.card.piece = (_, at) => (at < second(50) ? piece(_, at) : new Promise(() => {}))
  await open({ at: second(5), source: 'card', alerts, device: { channels } })
  const player = playing()
  player.currentTime = 7.4
  await press('Next event')
  expect(shownTime()).toBe('12:00:55')
  await press('Snapshot')
  const [{ createdAt, channel, fileName }] = allMedia()
  expect({ createdAt, channel }).toEqual({
    createdAt: new Date(second(7)).toISOString(),
    channel: 0,
  })
  expect(await contentOf(fileName)).toContain(`<${player.source} 7>`)
  expect(await contentOf(fileName)).toContain('2025:01:06 12:00:07')
  expect((await files.list()).some((name) => player.source.endsWith(name))).toBe(true)
})

test('each part of a split export has its own first frame as poster, and names its losses', async () => {
  const lost = [12, 13, 14, 15, 16, 17].map(second)
  mockSources.card = footageOf([0, 10, 20, 30].map(second), { rotatedFrom: second(20), lost })
  await open({ at: second(5), source: 'card' })
  await press('Export clip')
  await press(/^0:30 from/)
  const clips = allMedia().sort((a, b) => a.createdAt.localeCompare(b.createdAt))
  expect(clips.map(({ createdAt }) => Date.parse(createdAt))).toEqual([second(5), second(20)])
  const [gap] = clips[0].gaps
  expect([gap.atSec, gap.durationSec].map(Math.round)).toEqual([7, 6])
  expect(clips[1].gaps).toBeUndefined()
  const posters = await Promise.all(clips.map(({ id }) => contentOf(posterName(id))))
  const [first, other] = posters.map((poster) => /<(.*) (\d+)>/.exec(poster))
  expect([first[2], other[2]]).toEqual(['5', '0'])
  expect(first[1]).not.toBe(other[1])
})

test('a new format at one size does not split an export', async () => {
  const nal = (...bytes) => [0, 0, 0, bytes.length, ...bytes]
  const { piece } = mockSources.card
  async function* reel(level) {
    yield encodeRecord({
      kind: 'clip',
      at: 0,
      shape: [64, 36],
      data: Uint8Array.of(1, 66, 0, level),
    })
    const data = Uint8Array.from([...nal(0x67, 66, 0, level, 0xff), ...nal(0x68, 0xce), ...nal(5)])
    for (let at = 0; at < 10_000; at += 1000) yield encodeRecord({ kind: 'keyframe', at, data })
  }
  mockSources.card.piece = async (_, at) => ({
    ...(await piece(_, at)),
    reel: reel(at < second(10) ? 30 : 21),
  })
  await open({ at: second(5), source: 'card' })
  await press('Export clip')
  await press(/^0:30 from/)
  expect(allMedia()).toMatchObject([{ durationSec: 30 }])
})

test.each(['cloud', 'card'])('the %s plays and exports across midnight', async (source) => {
  mockSources[source] = footageOf([-15, -5, 5, 15, 7200].map((count) => MIDNIGHT + count * 1000))
  await open({ at: MIDNIGHT - 3000, source })
  await press('Export clip')
  await press(/^0:10 from/)
  const createdAt = new Date(MIDNIGHT - 3000).toISOString()
  expect(allMedia()).toMatchObject([{ createdAt, durationSec: 10 }])

  await press('Play')
  const player = playing()
  player.currentTime = 7
  await pass(300)
  expect(shownTime()).toBe('12:00:02')
  expect(chip(/7.*choose a day/)).toBeVisible()
  expect(playing()).toBe(player)
  for (let pieces = 0; pieces < 3; pieces++) await playToEnd()
  expect(shownTime()).toMatch(/^0?2:00:00/)
  await press('Previous day')
  expect(shownTime()).toBe('11:59:45')
})

test('a filter that the opened alert does not pass goes to its own events', async () => {
  const alerts = [alertAt(second(5), 'motion'), alertAt(second(605), 'human')]
  await open({ at: second(5), alerts: [...alerts, alertAt(second(300), 'face')] })
  await press('Person')
  expect(shownTime()).toBe('12:10:00')
  expect(playing()).toBeDefined()
  await press('Face')
  expect(screen.getByText('These events have no recording here')).toBeVisible()
})

test('catching up with a card that still records is not its end', async () => {
  const at = Date.now() - 12_000
  mockSources.card = footageOf([at])
  await open({ at, source: 'card' })
  await playToEnd()
  expect(screen.queryByRole('alert')).toBeNull()
  expect(chip('Pause')).toBeVisible()
  mockSources.card = footageOf([at, at + 10_000])
  await pass(4000)
  await playToEnd()
  await pass(40_000)
  expect(screen.getByText("End of this day's recordings")).toBeVisible()
})

test('a silent device stays named between attempts, and its clip plays if it arrives', async () => {
  const at = Date.now() - 60_000
  mockSources.cloud = footageOf([])
  mockSources.card.spans = refusing('device_silent')
  await open({ at })
  mockSources.card.spans = () => new Promise(() => {})
  await pass(5000)
  expect(screen.getByText('The device does not answer')).toBeVisible()
  await press('Try again')
  expect(screen.queryByRole('alert')).toBeNull()
  mockSources.cloud = footageOf([at - 5000])
  await pass(5000)
  expect(chip('Cloud')).toBeSelected()
  expect(playing().currentTime).toBe(5)
})

test('the button follows a player that the system paused, but not one that is loading', async () => {
  await open()
  const player = playing()
  expect(player).toMatchObject({ muted: true, audioMixingMode: 'auto' })
  Object.assign(player, { playing: false, status: 'loading' })
  await pass(2000)
  expect(chip('Pause')).toBeVisible()
  player.status = 'readyToPlay'
  await pass(1000)
  await press('Play')
  expect(player.playing).toBe(true)
})

test('a clip that is still being made plays when it arrives', async () => {
  const at = Date.now()
  mockSources.cloud = footageOf([])
  await open({ at, device: { cardState: 'none' } })
  expect(screen.getByText('This clip has not arrived yet')).toBeVisible()
  mockSources.cloud = footageOf([at - 5000])
  await pass(5000)
  expect(playing().currentTime).toBe(5)
})

test('each reason for no picture is named', async () => {
  const cases = [
    ['No cloud plan active', { active: false }, footageOf([])],
    ['No recordings this day', {}, footageOf([])],
    ['Nothing recorded at this time', { at: second(300) }],
    ['This recording is damaged', {}, { piece: refusing('damaged') }],
    ['No card inserted', { source: 'card', device: { cardState: 'none' } }],
    ['The card cannot be read', { source: 'card', device: { cardState: 'error' } }],
    ['The device is offline', { source: 'card', device: { status: 'offline' } }],
  ]
  for (const [title, options, cloud] of cases) {
    mockSources.cloud = { ...footageOf([NOON]), ...cloud }
    await open({ source: 'cloud', ...options })
    expect(await screen.findByText(title)).toBeVisible()
    screen.unmount()
  }
  await open()
  act(() => useNetwork.setState({ offline: true }))
  expect(screen.getByText("Can't reach your server, so Playback is off.")).toBeVisible()
  expect(livePlayers.size).toBe(0)
})

test('files left by a kill or a sign-out are removed, and captures stay', async () => {
  const { fileName } = await storeMedia()
  const leaveFile = async () => (await files.open('playback/left.mp4')).close()
  jest.useFakeTimers()
  await leaveFile()
  const stop = sweepPlaybackFiles()
  await pass(0)
  expect(await files.list()).toEqual([fileName])
  await leaveFile()
  endSession()
  await pass(0)
  expect(await files.list()).toEqual([fileName])
  stop()
})
