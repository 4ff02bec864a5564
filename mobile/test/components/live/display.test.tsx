import InCallManager from 'react-native-incall-manager'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo, BackHandler } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { CONTROLS_FADE_AFTER_MS } from '@/lib/live/screen/immersive'
import { rtc } from '@/lib/platform/rtc'
import { button, openLive, pass, press, resize, update } from './harness'

jest.mock('expo-screen-orientation')
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))

const orientation = jest.requireMock('expo-screen-orientation')
const keepAwake = jest.requireMock('expo-keep-awake')

const fadingPart = () => screen.getAllByTestId('live-fading')[0]
const tapPicture = () => act(async () => fireGestureHandler(getByGestureTestId('zoom-tap')))

describe('full screen', () => {
  test("turns the phone, and the system's Back leaves it but not the screen", async () => {
    await openLive()
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    press('Full screen')
    expect(orientation.lockAsync).toHaveBeenCalledWith(orientation.OrientationLock.LANDSCAPE)

    const [, onBack] = listen.mock.lastCall
    act(() => expect(onBack()).toBe(true))
    expect(orientation.unlockAsync).toHaveBeenCalledTimes(1)
    expect(button('Full screen')).toBeOnTheScreen()
  })

  test('does not turn the phone for an upright picture', async () => {
    await openLive()
    update({ source: { fault: null, hasSound: true, size: { width: 1080, height: 1920 } } })
    press('Full screen')
    expect(button('Exit full screen')).toBeOnTheScreen()
    expect(orientation.lockAsync).not.toHaveBeenCalled()
  })
})

describe('controls over the picture', () => {
  const useScreenReader = (on: boolean) =>
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(on)

  beforeEach(() => {
    resize(844, 390)
    useScreenReader(false)
  })

  test('fade, and a tap brings them back or sends them away', async () => {
    await openLive()
    expect(fadingPart()).toBeVisible()
    await pass(CONTROLS_FADE_AFTER_MS)
    expect(fadingPart()).not.toBeVisible()
    await tapPicture()
    expect(fadingPart()).toBeVisible()
    await tapPicture()
    expect(fadingPart()).not.toBeVisible()
  })

  test.each([{ phase: 'reconnecting' }, { steppedDown: 'slow_link' }] as const)(
    'come back to tell of %j',
    async (news) => {
      await openLive()
      await pass(CONTROLS_FADE_AFTER_MS)
      update(news)
      expect(fadingPart()).toBeVisible()
    }
  )

  test('stay for a screen reader', async () => {
    useScreenReader(true)
    await openLive()
    await pass(CONTROLS_FADE_AFTER_MS * 3)
    expect(fadingPart()).toBeVisible()
  })
})

describe('the display', () => {
  test('stays awake until another screen covers the picture', async () => {
    await openLive()
    expect(keepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1)
    expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled()
    rtc.routeToLoudspeaker(false)
    expect(InCallManager.setKeepScreenOn).toHaveBeenCalledWith(true)
    await act(async () => router.push('/media/1'))
    expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1)
    rtc.routeToLoudspeaker(false)
    expect(InCallManager.setKeepScreenOn).toHaveBeenCalledTimes(1)
  })

  test('may refuse to stay awake, which breaks nothing', async () => {
    keepAwake.activateKeepAwakeAsync.mockRejectedValueOnce(new TypeError('No wake lock'))
    await openLive()
    await act(async () => press('Back'))
    expect(screen.getByText('Device List')).toBeOnTheScreen()
    expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled()
  })
})
