import { REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { setNotificationHandler } from 'expo-notifications'
import { createVideoPlayer } from 'expo-video'
import { AppState, Platform, Vibration } from 'react-native'
import InCallManager from 'react-native-incall-manager'
import { holdCall, isInCall, LISTENING_MS } from '@/lib/alerts/ring/call'
import { followRings, isRinging } from '@/lib/alerts/ring/rings'
import { renewTokens } from '@/lib/base/api/client'
import { serverLine } from '@/lib/base/api/server-line'
import { useSession } from '@/lib/base/session'
import { fakeServer, neverAnswers } from '@/test/support/fake-server'
import { signInAs } from '@/test/support/fixtures'
import { ringPush } from '@/test/support/pushes'

/** Timers on another thread. The app's own are fake, and never advance, as in the background. */
let mockThread: { action(): void; ms: number }[] = []

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  scheduleOnRN: (action, ...args) => action(...args),
  scheduleOnRuntime(_, worklet) {
    const own = globalThis.setTimeout
    globalThis.setTimeout = (action, ms) => mockThread.push({ action, ms })
    worklet()
    globalThis.setTimeout = own
  },
}))
jest.mock('@/lib/live', () => ({}))
jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(() => ({ play() {}, pause() {}, release: jest.fn() })),
}))
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn(() => ({ create() {}, write() {} })),
}))

const onAndroid = Platform.OS === 'android' ? test : () => {}
const onIos = Platform.OS === 'ios' ? test : () => {}
let server, stopRings

function enterAppState(state) {
  AppState.currentState = state
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state)
}

function passOnThread(ms: number) {
  const timers = mockThread.map((timer) => ({ ...timer, ms: timer.ms - ms }))
  mockThread = timers.filter((timer) => timer.ms > 0)
  for (const { action } of timers.filter((timer) => timer.ms <= 0)) action()
}

beforeEach(() => {
  jest.useFakeTimers()
  mockThread = []
  enterAppState('active')
  server = fakeServer()
  signInAs()
  stopRings = followRings()
  serverLine.open()
  server.socket().accept()
})

afterEach(() => {
  stopRings()
  serverLine.close()
  jest.useRealTimers()
})

test('in front, no other thread keeps the time', () => {
  server.socket().drop()
  expect(mockThread).toEqual([])
})

test('a call with no talk ends when the user leaves the app', () => {
  const { deviceId } = ringPush().ring
  holdCall(deviceId, LISTENING_MS)
  enterAppState('background')
  expect(isInCall(deviceId)).toBe(false)
})

onAndroid("in Android's background, a lost socket is dialled until the server is back", () => {
  enterAppState('background')
  server.socket().drop()
  for (let dial = 0; dial < 3; dial++) {
    server.socket().drop()
    expect(server.openSockets()).toHaveLength(0)
    passOnThread(1000)
    expect(server.openSockets()).toHaveLength(1)
  }
  server.socket().accept()
  expect(serverLine.state).toBe('ready')
})

onAndroid("in Android's background, a socket that has died unnoticed is replaced", () => {
  const dead = server.socket()
  enterAppState('background')
  for (const ms of [15_000, 400, 1100]) passOnThread(ms)
  expect(dead.closed).toBe(true)
  expect(server.openSockets()).toHaveLength(1)
})

onAndroid("in Android's background, a hung renewal gives way to the next dial's", async () => {
  server.routes['POST /auth/refresh'] = neverAnswers
  enterAppState('background')
  const renewal = renewTokens(useSession.getState().accessToken)
  passOnThread(REQUEST_TIMEOUT_MS)
  await expect(renewal).rejects.toMatchObject({ code: 'timeout' })
})

onAndroid(
  'Android rings with its ringtone, which ends on time with no word from the server',
  () => {
    server.socket().push(ringPush())
    expect(InCallManager.startRingtone.mock.calls).toEqual([
      ['_DEFAULT_', expect.any(Array), 'default', 30],
    ])
    expect(createVideoPlayer).not.toHaveBeenCalled()
    enterAppState('background')
    passOnThread(29_999)
    expect(isRinging()).toBe(true)
    passOnThread(1)
    expect(isRinging()).toBe(false)
    expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1)
  }
)

onIos(
  "iOS plays the chime, and lets the ring's notification sound at the ringer's volume",
  async () => {
    jest.spyOn(Vibration, 'vibrate').mockReturnValue()
    server.socket().push(ringPush())
    server.socket().push({ type: 'ring_ended', ringId: ringPush().ring.id, answeredBy: null })
    expect(createVideoPlayer.mock.results[0].value.release).toHaveBeenCalled()
    const [{ handleNotification }] = setNotificationHandler.mock.lastCall
    expect(await handleNotification({ request: { content: { data: ringPush() } } })).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: true,
    })
  }
)
