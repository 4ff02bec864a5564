import { router, Stack } from 'expo-router'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { Dimensions, Text } from 'react-native'
import LiveRoute from '@/app/live/[id]'
import { Providers } from '@/components/shell/providers'
import { queryClient } from '@/lib/base/api/query-client'
import { useToast } from '@/lib/base/toast'
import { PICTURE_HEAD_START_MS } from '@/lib/live/screen/use-after-first-picture'
import { useDataNoticeSeen } from '@/lib/live/screen/use-data-notice'
import type { LiveMeasures, LiveState } from '@/lib/live/types'
import { useNetwork } from '@/lib/platform/network'
import { makeDevice, signInAs } from '../../support/fixtures'
import { CONNECTING, useCaptures, view } from './stand-ins'

jest.mock('@/lib/live', () => ({ useLiveView: () => jest.requireActual('./stand-ins').view }))
jest.mock('@/lib/captures', () => jest.requireActual('./stand-ins').captures)
jest.mock('@/components/live/video-view', () => jest.requireActual('./stand-ins'))
jest.mock('expo-haptics')

export const MEASURES: LiveMeasures = {
  width: 1280,
  height: 720,
  bitsPerSecond: 2_140_000,
  framesPerSecond: 29.8,
  delayMs: 84,
  roundTripMs: 12,
  loss: 0.015,
  signal: 'good',
  relayed: true,
}

beforeEach(() => {
  jest.clearAllMocks()
  view.store.setState(CONNECTING)
  useCaptures.setState({ recordings: {}, transfers: {} })
  useToast.setState({ toast: null })
  useDataNoticeSeen.setState(false)
  // Offline, so that no thumbnail is fetched.
  useNetwork.setState({ offline: true, mobileData: false })
  Dimensions.set({ window: windowOf(390, 844) })
})

/** Stops at the first render. */
export function tapDevice(device = makeDevice(), id = device.id) {
  signInAs()
  queryClient.setQueryData(['devices'], [device])
  renderRouter({
    _layout: () => (
      <Providers>
        <Stack screenOptions={{ headerShown: false }} />
      </Providers>
    ),
    index: () => <Text>Device List</Text>,
    'live/[id]': LiveRoute,
    'media/[id]': () => <Text>Viewer</Text>,
  })
  act(() => router.push(`/live/${id}`))
  return device
}

export async function openScreen(device = makeDevice()) {
  tapDevice(device)
  await pass(PICTURE_HEAD_START_MS)
  return device
}

export async function openLive(device = makeDevice()) {
  await openScreen(device)
  goLive()
  return device
}

export const update = (state: Partial<LiveState>) => act(() => view.store.setState(state))
export const goLive = () =>
  update({ phase: 'live', picture: 'stream', freshAt: Date.now(), measures: MEASURES })
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))
export const button = (name: string) => screen.queryByRole('button', { name })
export const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }))
export const resize = (width: number, height: number) =>
  act(() => Dimensions.set({ window: windowOf(width, height) }))

function windowOf(width: number, height: number) {
  return { width, height, scale: 2, fontScale: 1 }
}
