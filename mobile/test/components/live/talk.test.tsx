import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { mediaDevices } from 'react-native-webrtc'
import { isInCall, LISTENING_MS } from '@/lib/alerts/ring/call'
import { useRings } from '@/lib/alerts/ring/rings'
import { i18n } from '@/lib/base/i18n'
import { ringPush } from '../../support/pushes'
import { button, openLive, pass, press, resize, update } from './harness'
import { view } from './stand-ins'

/** Returns the function that releases it. */
function giveMicrophone() {
  const release = jest.fn()
  const getAudioTracks = () => [{ addEventListener() {} }]
  mediaDevices.getUserMedia.mockResolvedValue({ getAudioTracks, release })
  return release
}

function touchTalk() {
  const { handlers } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({ props }) => props.children.props?.label === 'Talk').props.gesture
  act(() => handlers.onBegin({ absoluteX: 0, absoluteY: 0 }))
  return (absoluteY, lifted) => act(() => handlers.onFinalize({ absoluteX: 0, absoluteY }, lifted))
}

it('explains a denied microphone, and links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' })
  await openLive()
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled()
  press('Talk')
  await pass(10)
  expect(screen.getByText(/Talk needs the microphone/)).toBeTruthy()
  press('Open Settings')
  expect(openSettings).toHaveBeenCalled()
})

it('says that a device has no speaker before any press, and opens no microphone', async () => {
  const { id } = await openLive()
  mediaDevices.getUserMedia.mockClear()
  update({ hasSpeaker: false })
  expect(button('Talk')).toBeNull()
  expect(button('No speaker')).toBeTruthy()
  act(() => router.navigate(`/live/${id}?talk=1`))
  await pass(10)
  expect(screen.getByText(/Talk is off/)).toBeTruthy()
  expect(view.store.getState().muted).toBe(false)
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled()
  update({ hasSpeaker: true })
  expect(screen.queryByText(/Talk is off/)).toBeNull()
})

it('offers no talk while the device is out of reach', async () => {
  await openLive()
  for (const phase of ['device_offline', 'no_channel']) {
    update({ phase })
    expect(button('Talk')).toBeDisabled()
  }
  update({ phase: 'live' })
  expect(button('Talk')).toBeEnabled()
})

it('starts a call at each answer while the screen is open, and ends it on leaving', async () => {
  const release = giveMicrophone()
  const { id } = await openLive()
  const answer = async () => {
    act(() => router.navigate(`/live/${id}?talk=1`))
    await pass(10)
    expect(view.store.getState().muted).toBe(false)
  }

  await answer()
  press('Connecting…')
  expect(view.store.getState().muted).toBe(true)
  expect(button('Talk')).toBeTruthy()
  await answer()
  act(() => router.back())
  expect(release).toHaveBeenCalledTimes(2)
})

it.each([
  ['no speaker, until Live View is left', false, () => act(() => router.back())],
  ['no microphone, until its time is up', true, () => pass(LISTENING_MS)],
])('stays in an answered call with %s', async (_, hasSpeaker, end) => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' })
  const { id } = await openLive()
  update({ hasSpeaker })
  act(() => router.navigate(`/live/${id}?talk=1`))
  await pass(10)
  expect(screen.getByText(/Talk is off|Talk needs the microphone/)).toBeTruthy()
  expect(isInCall(id)).toBe(true)
  await end()
  expect(isInCall(id)).toBe(false)
})

it('closes the microphone under a ring, says so, and gives the sound back', async () => {
  const release = giveMicrophone()
  const { id } = await openLive()
  press('Talk')
  await pass(10)
  expect(isInCall(id)).toBe(true)
  act(() => useRings.setState({ rings: [ringPush().ring] }))
  expect(release).toHaveBeenCalledTimes(1)
  expect([isInCall(id), view.store.getState().muted]).toEqual([false, true])
  act(() => useRings.setState({ rings: [] }))
  expect(screen.getByText(/doorbell rang, so the microphone/)).toBeTruthy()
  expect(view.store.getState().muted).toBe(false)
  expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(1)
})

it.each([
  ['the finger lifts, far away', (lift) => lift(300, true)],
  ['the system takes the touch', (lift) => lift(0, false)],
  ['the phone is turned, and the button goes', () => resize(844, 390)],
])('holds the microphone open until %s', async (_, end) => {
  const release = giveMicrophone()
  await openLive()
  const lift = touchTalk()
  await pass(1000)
  expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(1)
  expect(release).not.toHaveBeenCalled()
  end(lift)
  expect(release).toHaveBeenCalledTimes(1)
})

it.each([
  ['a tap', 5, true, 1],
  ['a swipe', 100, true, 0],
  ['a cancelled touch', 0, false, 0],
])('after %s of %i px, with lifted %s, has opened %i microphones', async (_, y, lifted, count) => {
  const release = giveMicrophone()
  await openLive()
  touchTalk()(y, lifted)
  await pass(1000)
  expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(count)
  expect(release).not.toHaveBeenCalled()
})

it('shows an open microphone on the picture, and over a sheet that covers it', async () => {
  giveMicrophone()
  await openLive()
  const badges = () => screen.queryAllByText('Microphone on', { includeHiddenElements: true })
  press('Talk')
  await pass(10)
  expect(badges()).toHaveLength(1)
  press(i18n.t('live.details'))
  expect(badges()).toHaveLength(2)
  act(() => router.back())
  expect(badges()).toHaveLength(0)
})
