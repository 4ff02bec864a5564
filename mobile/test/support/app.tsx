import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { Text } from 'react-native'
import { useLocalSearchParams } from 'expo-router'
import * as tabs from '@/app/(tabs)/_layout'
import * as account from '@/app/(tabs)/account'
import * as alerts from '@/app/(tabs)/alerts'
import * as devices from '@/app/(tabs)/index'
import * as notFound from '@/app/+not-found'
import * as root from '@/app/_layout'
import * as addDevice from '@/app/add-device'
import * as alertLink from '@/app/alerts/[id]'
import * as settings from '@/app/settings/[id]'
import { queryClient } from '@/lib/base/api/query-client'
import { endSession } from '@/lib/base/session'
import { useNetwork } from '@/lib/platform/network'
import { cache, storage } from '@/lib/platform/storage'

beforeEach(() => {
  endSession()
  queryClient.clear()
  cache.clearAll()
  storage.clearAll()
  useNetwork.setState({ offline: false })
  jest.clearAllMocks()
})

/** The real routes on fake timers, less Live View and the gallery, which have their own tests. */
export async function openApp(initialUrl = '/') {
  renderRouter(
    {
      _layout: root,
      '+not-found': notFound,
      'add-device': addDevice,
      '(tabs)/_layout': tabs,
      '(tabs)/index': devices,
      '(tabs)/alerts': alerts,
      '(tabs)/account': account,
      '(tabs)/gallery': () => null,
      'settings/[id]': settings,
      'live/[id]': LiveRoute,
      'alerts/[id]': alertLink,
      'playback/[id]': () => null,
    },
    { initialUrl }
  )
  await pass(0)
}

export function pass(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms))
}

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
  await pass(0)
}

export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label)
    fireEvent.changeText(field, text)
    fireEvent(field, 'endEditing')
  }
  await pass(0)
}

function LiveRoute() {
  return <Text>Watching {useLocalSearchParams().id}</Text>
}
