import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { captures as texts } from '@/lib/base/i18n/en/captures'
import { live } from '@/lib/base/i18n/en/live'
import { addMedia } from '@/lib/gallery/library'
import { useNetwork } from '@/lib/platform/network'
import { makeDevice, uuid } from '../../support/fixtures'
import { button, openLive, openScreen, pass, press, resize, update } from './harness'
import { captures, MOMENT, useCaptures, video, view } from './stand-ins'

const haptics = jest.requireMock('expo-haptics')
const [SOURCE] = makeDevice().channels

function record(device, changes = {}) {
  const recording = {
    mediaId: uuid(7),
    channel: 0,
    confirmed: true,
    startedAt: Date.now() - 6200,
    leadMs: 6200,
    bytes: 1_900_000,
    ...changes,
  }
  act(() => useCaptures.setState({ recordings: { [device.id]: recording } }))
}

describe.each([
  ['portrait', 390, 844],
  ['landscape', 844, 390],
])('in %s', (_name, width, height) => {
  beforeEach(() => resize(width, height))

  test('each snapshot names the moment, with a flash and a tick', async () => {
    const device = await openLive()
    expect(screen.queryByTestId('live-flash')).toBeNull()
    press('Snapshot')
    press('Snapshot')
    expect(captures.takeSnapshot.mock.calls).toEqual([
      [device, MOMENT],
      [device, MOMENT],
    ])
    expect(screen.getByTestId('live-flash')).toBeOnTheScreen()
    expect(haptics.impactAsync).toHaveBeenCalledTimes(2)
  })

  test('captures are visibly refused while the picture is not live', async () => {
    await openScreen()
    press('Snapshot')
    expect(screen.getByText(texts.notLive.snapshot)).toBeOnTheScreen()
    press('Record')
    expect(screen.getByText(texts.notLive.record)).toBeOnTheScreen()
    expect(captures.takeSnapshot).not.toHaveBeenCalled()
    expect(captures.startRecording).not.toHaveBeenCalled()
    expect(screen.queryByTestId('live-flash')).toBeNull()
  })

  test('a recording shows its timer, size and lead, and stops without a live picture', async () => {
    const device = await openLive()
    press('Record')
    expect(captures.startRecording).toHaveBeenCalledWith(device, MOMENT)
    record(device)
    await pass(3000)
    expect(screen.getByTestId('recording-timer')).toHaveTextContent('0:09')
    expect(screen.getByTestId('recording-size')).toHaveTextContent('1.9 MB')
    expect(screen.getByText('Includes the 6 seconds before you tapped')).toBeOnTheScreen()

    update({ phase: 'reconnecting' })
    press('Stop recording')
    expect(captures.stopRecording).toHaveBeenCalledWith(device.id)
  })

  test('a recording is not shown as one until the camera confirms it', async () => {
    const device = await openLive()
    record(device, { confirmed: false, leadMs: null })
    expect(screen.getByText(texts.recording.asked)).toBeOnTheScreen()
    expect(screen.queryByText('REC')).toBeNull()
    expect(screen.queryByTestId('recording-timer')).toBeNull()
    record(device, { leadMs: -22_000 })
    expect(screen.getByText('REC')).toBeOnTheScreen()
    expect(screen.getByText(/start is missing: it begins 22 seconds after/)).toBeOnTheScreen()
  })

  test('on another channel, a recording names its own and leads back to it', async () => {
    record(await openLive(makeDevice({ type: 'recorder', channels: [SOURCE, SOURCE] })))
    expect(button('Show channel 1')).toBeNull()
    update({ channel: 1 })
    expect(screen.getByTestId('recording-channel')).toHaveTextContent('Channel 1')
    expect(screen.getByText('Recording channel 1, not the one on screen')).toBeOnTheScreen()
    press('Show channel 1')
    expect(view.store.getState().channel).toBe(0)
  })

  test('sound starts muted, and says when there is none', async () => {
    await openLive()
    expect(video.rendered).toHaveBeenLastCalledWith({ picture: 'stream', muted: true, turn: 0 })
    press('Unmute')
    expect(video.rendered).toHaveBeenLastCalledWith({ picture: 'stream', muted: false, turn: 0 })
    press('Mute')
    update({ source: { ...SOURCE, hasSound: false } })
    press('No sound')
    expect(screen.getByText(live.refused.sound)).toBeOnTheScreen()
    expect(view.store.getState().muted).toBe(true)
  })

  test('quality switches, and a step down says why', async () => {
    await openLive()
    press('Quality: HD')
    expect(view.store.getState().quality).toBe('sd')
    press('Quality: SD')
    for (const steppedDown of ['slow_link', 'cannot_decode'] as const) {
      update({ steppedDown })
      expect(screen.getByText(live.notices[steppedDown])).toBeOnTheScreen()
    }
  })
})

test('a recorder switches among its channels, and shows which has no picture', async () => {
  await openLive(
    makeDevice({ type: 'recorder', channels: [SOURCE, { ...SOURCE, fault: 'silent' }] })
  )
  press('Channel 2 (no picture)')
  expect(button('Channel 2 (no picture)')).toBeSelected()
  resize(844, 390)
  press('Channel 2, switch to the next')
  expect(view.store.getState().channel).toBe(0)
})

test('going back stops a recording, and a screen on top does not', async () => {
  const device = await openLive()
  record(device)
  act(() => router.push(`/media/${uuid(7)}`))
  expect(screen.getByText('Viewer')).toBeOnTheScreen()
  act(() => router.back())
  expect(captures.stopRecording).not.toHaveBeenCalled()
  press('Back')
  expect(captures.stopRecording).toHaveBeenCalledWith(device.id)
})

test('a stopped clip shows its progress, and on mobile data can wait for Wi-Fi', async () => {
  const { id: deviceId, ownerId, name: deviceName } = await openLive()
  const id = uuid(8)
  const transfer = (changes) => {
    const state = { progress: 0.42, waitingFor: null, wifiOnly: false, ...changes }
    act(() => useCaptures.setState({ transfers: { [id]: state } }))
  }
  const createdAt = new Date().toISOString()
  act(() => {
    addMedia({ id, ownerId, deviceId, deviceName, createdAt, kind: 'clip', state: 'on_camera' })
  })
  transfer({ progress: null, waitingFor: 'camera' })
  expect(screen.getByText(texts.transfer.camera)).toBeOnTheScreen()
  expect(screen.queryByText(/%$/)).toBeNull()
  transfer({})
  expect(screen.getByRole('progressbar', { name: 'Saving the clip…' })).toHaveAccessibilityValue({
    now: 42,
  })
  expect(button(texts.transfer.leaveForWifi)).toBeNull()

  act(() => useNetwork.setState({ mobileData: true }))
  press(texts.transfer.leaveForWifi)
  expect(captures.setWifiOnly).toHaveBeenLastCalledWith(id, true)
  transfer({ wifiOnly: true, waitingFor: 'wifi' })
  expect(screen.getByText(texts.transfer.wifi)).toBeOnTheScreen()
  press(texts.transfer.useMobileData)
  expect(captures.setWifiOnly).toHaveBeenLastCalledWith(id, false)
})

describe('the data notice', () => {
  const notice = () => screen.queryByText(live.notices.mobileData)

  test('shows on mobile data only, until it is dismissed', async () => {
    await openLive()
    expect(notice()).toBeNull()
    act(() => useNetwork.setState({ mobileData: true }))
    expect(notice()).toBeOnTheScreen()
    press('Got it')
    expect(notice()).toBeNull()
  })

  test('shows in the first live view only', async () => {
    useNetwork.setState({ mobileData: true })
    const device = await openLive()
    expect(notice()).toBeOnTheScreen()
    press('Back')
    act(() => router.push(`/live/${device.id}`))
    await pass(1000)
    expect(button('Snapshot')).toBeOnTheScreen()
    expect(notice()).toBeNull()
  })
})
