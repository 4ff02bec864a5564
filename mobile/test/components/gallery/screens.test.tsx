import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { router, Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'
import { Linking } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import GalleryRoute from '@/app/(tabs)/gallery'
import MediaRoute from '@/app/media/[id]'
import { LastCapture } from '@/components/gallery/last-capture'
import { Providers } from '@/components/shell/providers'
import { queryClient } from '@/lib/base/api/query-client'
import { useToast } from '@/lib/base/toast'
import { useCaptures } from '@/lib/captures/store'
import { deviceListQuery } from '@/lib/devices/device-list'
import { allMedia, dateMedia, updateMedia } from '@/lib/gallery/library'
import { files } from '@/lib/platform/files'
import { storage } from '@/lib/platform/storage'
import { livePlayers } from '../../mocks/expo-video'
import { makeDevice, signInAs, uuid } from '../../support/fixtures'
import { emptyGallery, indexMedia, storeMedia } from '../../support/media'

jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }))

const CLIP = { kind: 'clip', durationSec: 12, createdAt: '2024-05-01T12:00:00.000Z' } as const
const GARDEN = { deviceId: uuid(101), deviceName: 'Garden' }

beforeEach(async () => {
  jest.clearAllMocks()
  await emptyGallery()
  signInAs()
  queryClient.clear()
  storage.clearAll()
  useCaptures.setState({ recordings: {}, transfers: {} })
})

async function show(initialUrl: string) {
  const routes = {
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => <LastCapture deviceId={uuid(100)} />,
    gallery: GalleryRoute,
    'media/[id]': MediaRoute,
  }
  renderRouter(routes, { initialUrl, wrapper: Providers })
  await act(async () => {})
}

const press = async (name: string | RegExp) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1))
const tiles = () => screen.queryAllByLabelText(/^(Picture|Clip),/)
const toast = () => useToast.getState().toast?.text

test("another account's items show neither in the grid nor by their address", async () => {
  const { id } = await storeMedia({ ownerId: uuid(2) })
  await show('/gallery')
  expect(screen.getByText('No captures yet')).toBeOnTheScreen()
  act(() => router.push(`/media/${id}`))
  expect(screen.getByText('Capture not found')).toBeOnTheScreen()
})

test('the grid marks lengths and states, sums the space, and filters', async () => {
  await storeMedia()
  await storeMedia({ ...CLIP, ...GARDEN, state: 'cut_short' })
  await show('/gallery')
  expect(screen.getByText('2 captures · 2 kB')).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Clip, Garden, .*, 0:12, Cut short$/)).toBeOnTheScreen()
  await press('Snapshots')
  expect(tiles()).toHaveLength(1)
  await press(/^Garden$/)
  await press('Show all')
  expect(tiles()).toHaveLength(2)
})

test('deleting several asks first, and spares what a filter hides', async () => {
  const kept = await storeMedia(CLIP)
  await storeMedia()
  await storeMedia({ state: 'on_camera' })
  await show('/gallery')
  await press('Select')
  await press('Select all')
  await press('Snapshots')
  await press('Delete')
  expect(screen.getByText('Delete 2 captures?')).toBeOnTheScreen()
  expect(allMedia()).toHaveLength(3)
  await press('Delete')
  await waitFor(() => expect(allMedia()).toEqual([kept]))
  expect(await files.list()).toEqual([kept.fileName])
})

test('saving several says how many failed', async () => {
  await storeMedia()
  await storeMedia()
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('full'))
  await show('/gallery')
  await press('Select')
  await press('Select all')
  await press('Save')
  await waitFor(() => expect(toast()).toMatch(/^Saved 1 of 2\./))
})

test('permission is asked at Save, write-only, and a refusal leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false } as never)
  await show(`/media/${(await storeMedia()).id}`)
  expect(requestPermissionsAsync).not.toHaveBeenCalled()
  await press('Save')
  await press('Open Settings')
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
  expect(openSettings).toHaveBeenCalled()
  expect(Asset.create).not.toHaveBeenCalled()
})

test('Last capture, then Share, hands over the stored file with no copy', async () => {
  const media = await storeMedia({ deviceName: '../Front <b>door</b>: 1/2' })
  indexMedia({ kind: 'clip', state: 'recording', createdAt: new Date().toISOString() })
  await show('/')
  await press('Last capture')
  await press('Share')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]
  expect(new File(uri).name).toBe('Front door 1-2 2025-01-06 14.03.22.jpg')
  expect(uri).toBe((await files.locate(media.fileName, 'image/jpeg')).uri)
  expect(options).toMatchObject({ mimeType: 'image/jpeg', UTI: 'public.jpeg' })
})

test('a clip has a player only while it is the page on screen', async () => {
  await storeMedia()
  await storeMedia(CLIP)
  await show('/')
  await press('Last capture')
  expect(livePlayers.size).toBe(0)
  const swipe = { translationX: -300, velocityX: 0 }
  act(() => fireGestureHandler(getByGestureTestId('pager-swipe'), [swipe, swipe]))
  await screen.findByRole('button', { name: 'Pause' })
  expect(livePlayers.size).toBe(1)
  await press('Back')
  expect(livePlayers.size).toBe(0)
})

test('deleting in the viewer shows the next item, and leaves after the last', async () => {
  await storeMedia()
  await storeMedia({ ...GARDEN, createdAt: CLIP.createdAt })
  await show('/gallery')
  await press(/^Picture, Porch/)
  await press('Delete')
  await press('Delete')
  await screen.findByText('1 of 1')
  await press('Delete')
  await press('Delete')
  expect(await screen.findByText('No captures yet')).toBeOnTheScreen()
})

test.each([
  ['asked', /^The camera hasn't confirmed/],
  ['failed', /^This capture never reached/],
  ['on_camera', /^Still on the camera/],
  ['complete', /^This file is missing/],
] as const)('a clip that is %s with no file says so', async (state, text) => {
  await show(`/media/${indexMedia({ ...CLIP, state }).id}`)
  expect(await screen.findByText(text)).toBeOnTheScreen()
})

test('nothing is claimed of a capture that the camera has not confirmed', async () => {
  const { id } = indexMedia({ state: 'asked', stoppedBy: 'abandoned' })
  useCaptures.setState({ transfers: { [id]: { progress: 0.5, waitingFor: 'camera' } } } as never)
  await show('/gallery')
  await press(/^Picture, .*, Not confirmed$/)
  expect(screen.getAllByText(/camera/i)).toHaveLength(1)
  expect(screen.UNSAFE_queryAllByProps({ role: 'progressbar' })).toEqual([])
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()
})

test('the tile and the viewer name the channel and what is missing', async () => {
  const gaps = [
    { atSec: 2, durationSec: 3 },
    { atSec: 8, durationSec: 2 },
  ]
  await storeMedia({ ...CLIP, channel: 1, gaps, missingStartSec: 22 })
  await show('/gallery')
  expect(screen.getByText('CH2')).toBeOnTheScreen()
  expect(screen.getByText('Picture lost')).toBeOnTheScreen()
  await press(/^Clip, Porch, Channel 2, .*, 0:12, Picture lost, Start missing$/)
  await screen.findByRole('button', { name: 'Pause' })
  expect(screen.getByText('Channel 2')).toBeOnTheScreen()
  expect(screen.getByText(/lost at 0:02–0:05, 0:08–0:10/)).toBeOnTheScreen()
  expect(screen.getByText(/begins 0:22 after you tapped Record/)).toBeOnTheScreen()
  expect(screen.getAllByTestId('track-gap')).toHaveLength(2)
  expect(screen.queryByText('No picture from the camera here')).toBeNull()
  ;[...livePlayers][0].currentTime = 3
  expect(await screen.findByText('No picture from the camera here')).toBeOnTheScreen()
})

test('captures go by the name that their device has now, or had when it was removed', async () => {
  await storeMedia()
  await storeMedia(GARDEN)
  await show('/gallery')
  const renamed = makeDevice({ id: uuid(100), name: 'Gate' })
  act(() => void queryClient.setQueryData(deviceListQuery.queryKey, [renamed]))
  await press(/^Gate$/)
  expect(screen.getByLabelText(/^Picture, Gate,/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Garden$/ })).toBeOnTheScreen()
  expect(screen.queryByText('Porch')).toBeNull()
})

test('Last capture is the one that ended last, whatever their dates', async () => {
  const ago = (seconds: number) => new Date(Date.now() - seconds * 1000).toISOString()
  async function expectLast({ id }) {
    await press('Last capture')
    expect(screen).toHavePathname(`/media/${id}`)
    await press('Back')
  }
  const clip = indexMedia({ kind: 'clip', state: 'asked', createdAt: ago(20) })
  useCaptures.setState({ recordings: { [uuid(100)]: { mediaId: clip.id } } } as never)
  const during = indexMedia({ createdAt: ago(30) })
  await show('/')
  await expectLast(during)

  act(() => {
    indexMedia({ createdAt: ago(10) })
    updateMedia(clip.id, { state: 'on_camera' })
    useCaptures.setState({ recordings: {} })
  })
  await expectLast(clip)

  let after
  act(() => {
    after = indexMedia({ state: 'asked', createdAt: ago(0) })
    useCaptures.setState({ transfers: { [after.id]: {} } } as never)
    dateMedia(after.id, ago(5))
  })
  await expectLast(after)
})

test('after a restart, a clip is later than a snapshot taken during it', async () => {
  const clip = await storeMedia(CLIP)
  await storeMedia({ createdAt: '2024-05-01T12:00:08.000Z' })
  await show('/')
  await press('Last capture')
  expect(screen).toHavePathname(`/media/${clip.id}`)
})

test('a clip mixes with other sound while muted, and shows a pause that the system made', async () => {
  await show(`/media/${(await storeMedia(CLIP)).id}`)
  await screen.findByRole('button', { name: 'Pause' })
  const [player] = livePlayers
  expect(player.audioMixingMode).toBe('auto')
  act(() => player.pause())
  await press('Play')
  expect(player.playing).toBe(true)
})

test('the photo library gets an address from which Android can read the type', async () => {
  const media = await storeMedia({ deviceName: "Mum & Dad's (1), ñ+!~" })
  await show(`/media/${media.id}`)
  await press('Save')
  await waitFor(() => expect(Asset.create).toHaveBeenCalled())
  const [address] = jest.mocked(Asset.create).mock.calls[0]
  expect(address).toMatch(/\/[a-zA-Z_0-9.\-()%]+$/)
  const { uri } = await files.locate(media.fileName, 'image/jpeg')
  expect(decodeURIComponent(address)).toBe(decodeURIComponent(uri))
})

test('only storage that may be erased gets a notice, until it is dismissed', async () => {
  const notice = () => screen.queryByText(/may erase your captures/)
  const areKept = jest.spyOn(files, 'areKept')
  await storeMedia()
  await show('/gallery')
  await waitFor(() => expect(queryClient.getQueryData(['files-kept'])).toBe(true))
  expect(notice()).toBeNull()

  areKept.mockResolvedValueOnce(false)
  await act(() => queryClient.refetchQueries({ queryKey: ['files-kept'] }))
  await press('Download it')
  await waitFor(() => expect(Asset.create).toHaveBeenCalledTimes(1))
  await press('Hide this notice')
  expect(notice()).toBeNull()
})
