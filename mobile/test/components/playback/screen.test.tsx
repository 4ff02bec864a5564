import { encodeRecord } from '@homecam/protocol'
import { Stack } from 'expo-router'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import PlaybackRoute from '@/app/playback/[id]'
import { Providers } from '@/components/shell/providers'
import { queryClient } from '@/lib/api/query-client'
import { endSession } from '@/lib/auth/session'
import { files } from '@/lib/files'
import { allMedia } from '@/lib/gallery/library'
import { useNetwork } from '@/lib/network'
import { FootageError } from '@/lib/playback/footage'
import { sweepPlaybackFiles } from '@/lib/playback/temporary'
import { cache } from '@/lib/storage'
import { livePlayers } from '@/test/mocks/expo-video'
import { fakeServer } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'
import { emptyGallery, storeMedia } from '@/test/support/media'

const mockSources = {}
jest.mock('@/lib/cloud', () => ({ cloudFootage: () => mockSources.cloud }))
jest.mock('@/lib/card', () => ({ cardFootage: () => mockSources.card }))
jest.mock('@/lib/live', () => ({ suspendWatching: () => () => {} }))
jest.mock('@/components/gallery/last-capture', () => ({ LastCapture: () => null }))
jest.mock('@/lib/playback/grab-still', () => ({
  grabStill: async () => ({ jpeg: Uint8Array.of(1), width: 64, height: 36 }),
}))

const NOON = new Date(2025, 0, 6, 12).getTime()
const second = (count) => NOON + count * 1000
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const playing = () => [...livePlayers].find((player) => player.playing)
const shownTime = () => screen.getByLabelText('Timeline').props['aria-valuetext'].slice(0, 8)
const chip = (name) => screen.getByRole('button', { name })

/** Pieces of ten seconds, with a keyframe each second and a clock of their own. */
function footageOf(starts) {
  const spans = starts.map((start) => ({ start, end: start + 10_000 }))
  async function* reel() {
    yield encodeRecord({ kind: 'clip', at: 0, shape: [64, 36], data: Uint8Array.of(1, 66, 0, 30) })
    for (let at = 0; at < 10_000; at += 1000) {
      yield encodeRecord({ kind: 'keyframe', at, data: Uint8Array.of(0, 0, 0, 1, 5) })
    }
  }
  return {
    spans: async () => spans,
    piece: async (_, at) => ({ ...spans.find(({ end }) => end > at), reel: reel() }),
  }
}

function alertAt(at, type) {
  const occurredAt = new Date(at).toISOString()
  const rest = { deviceName: 'Porch', thumbnailPath: null, clipId: null, read: false }
  return { id: uuid(7), deviceId: uuid(100), channel: 0, type, occurredAt, ...rest }
}

async function open({ at = NOON, source = '', device = {}, alerts = [] } = {}) {
  queryClient.clear()
  cache.clearAll()
  fakeServer({
    'GET /devices': () => ({ items: [makeDevice({ cardState: 'ok', ...device })] }),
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
  mockSources.cloud = footageOf([second(0), second(600)])
  mockSources.card = footageOf([0, 10, 20, 30, 40, 50, 60].map(second))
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
  expect(screen.getByText('End of the recordings')).toBeVisible()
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
  jest.spyOn(files, 'freeBytes').mockResolvedValue(Infinity)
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

test('a clip that is still being made plays when it arrives', async () => {
  const at = Date.now()
  mockSources.cloud = footageOf([])
  await open({ at, device: { cardState: 'none' } })
  expect(screen.getByText('This clip is still being made')).toBeVisible()
  mockSources.cloud = footageOf([at - 5000])
  await pass(5000)
  expect(playing().currentTime).toBe(5)
})

test('each reason for no picture is named', async () => {
  const refusing = (problem) => () => Promise.reject(new FootageError(problem))
  const cases = [
    ['No cloud plan active', {}, { spans: refusing('no_plan') }],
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
