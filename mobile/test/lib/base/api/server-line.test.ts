import { SOCKET_UNAUTHORIZED } from '@homecam/protocol'
import { configure } from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { renewTokens } from '@/lib/base/api/client'
import { keepConnected, serverLine } from '@/lib/base/api/server-line'
import { endSession } from '@/lib/base/session'
import { useNetwork, watchNetwork } from '@/lib/platform/network'
import { reportNetwork } from '@/test/mocks/@react-native-community/netinfo'
import { fakeServer } from '@/test/support/fake-server'
import { makeSession, signInAs, uuid } from '@/test/support/fixtures'

const wifi = (details = {}) => ({
  type: 'wifi',
  isConnected: true,
  details: { ipAddress: '192.168.1.5', ...details },
})

let server
let stops

function enterAppState(state) {
  AppState.currentState = state
  AppState.addEventListener.mock.lastCall[1](state)
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
  server = fakeServer({ 'POST /auth/refresh': () => makeSession(uuid(1), 2) })
  stops = [watchNetwork(), keepConnected()]
  reportNetwork(wifi())
  signInAs()
  server.socket().accept()
})

afterEach(() => {
  endSession()
  stops.forEach((stop) => stop())
  jest.useRealTimers()
})

test('the socket opens at sign-in, with the token in no address, and closes at sign-out', () => {
  expect(server.socket().url).toBe('ws://127.0.0.1:8080/socket')
  expect(server.socket().sent).toEqual([{ type: 'hello', token: 'access-1' }])
  endSession()
  jest.advanceTimersByTime(60_000)
  expect(server.openSockets()).toEqual([])
})

test('it stays open in the background, and is checked on return', () => {
  enterAppState('background')
  expect(serverLine.state).toBe('ready')
  enterAppState('active')
  expect(server.socket().sent.at(-1)).toEqual({ type: 'ping' })
})

test('a refused token is renewed for the next dial', async () => {
  server.socket().drop(SOCKET_UNAUTHORIZED)
  await jest.advanceTimersByTimeAsync(1000)
  server.socket().accept()
  expect(server.socket().sent).toEqual([{ type: 'hello', token: 'access-2' }])
})

test('a token that a request has already renewed is not renewed again', async () => {
  await renewTokens('access-1')
  server.socket().drop(SOCKET_UNAUTHORIZED)
  await jest.advanceTimersByTimeAsync(1000)
  expect(server.calls('POST /auth/refresh')).toHaveLength(1)
})

test('another network replaces the socket, and a weaker signal does not', () => {
  const first = server.socket()
  reportNetwork(wifi({ strength: 20 }))
  expect(first.closed).toBe(false)
  reportNetwork({ type: 'cellular', isConnected: true, details: {} })
  expect(first.closed).toBe(true)
  expect(server.openSockets()).toHaveLength(1)
  expect(useNetwork.getState().mobileData).toBe(true)
})

test('the phone is offline from a failed dial until the server answers', () => {
  server.socket().drop()
  expect(useNetwork.getState().offline).toBe(false)
  server.socket().drop()
  expect(useNetwork.getState().offline).toBe(true)
  jest.advanceTimersByTime(1000)
  server.socket().accept()
  expect(useNetwork.getState().offline).toBe(false)
})

test("NetInfo's own probe is off", () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
})
