import { openApp } from '../support/app'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Platform } from 'react-native'
import { fakeServer } from '../support/fake-server'
import { signInAs } from '../support/fixtures'

test('only a drag from the edge goes back, also on iOS 26', async () => {
  fakeServer({ 'GET /devices': () => ({ items: [] }) })
  signInAs()
  await openApp()
  act(() => router.push('/live/porch'))
  let page = screen.getByText('Watching porch')
  while (!page.props.screenId) page = page.parent
  const { fullScreenSwipeEnabled, gestureEnabled } = page.props
  expect(String(fullScreenSwipeEnabled)).toBe('false')
  expect(gestureEnabled).not.toBe(Platform.OS !== 'ios')
})
