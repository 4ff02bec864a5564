import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { mediaDevices } from 'react-native-webrtc'
import { button, openLive, pass, press, update } from '../live-screen/harness'
import { view } from '../live-screen/stand-ins'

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
})

it('offers no talk while the device is out of reach', async () => {
  await openLive()
  update({ phase: 'device_offline' })
  expect(button('Talk')).toBeDisabled()
  update({ phase: 'live' })
  expect(button('Talk')).toBeEnabled()
})

it('starts a call at each answer while the screen is open, and ends it on leaving', async () => {
  const release = jest.fn()
  const getAudioTracks = () => [{ addEventListener() {} }]
  mediaDevices.getUserMedia.mockResolvedValue({ getAudioTracks, release })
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
