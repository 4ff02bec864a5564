import { act, screen } from 'expo-router/testing-library'
import { LOCAL_PUSH_TOKEN } from '@/lib/alerts/push/local-push'
import { pushService } from '@/lib/alerts/push/service'
import { CALL_SETUP_MS } from '@/lib/alerts/ring/call'
import { usePreconnect } from '@/lib/live'
import { startRinger } from '@/lib/platform/ringer'
import { openApp, pass, press } from '@/test/support/app'
import { away, fakeServer, losingReply, refusal } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'
import { alertPush, ringPush } from '@/test/support/pushes'

jest.mock('@/lib/alerts/push/service', () => {
  const { LocalPush } = jest.requireActual('@/lib/alerts/push/local-push')
  return { pushService: new LocalPush() }
})
jest.mock('@/lib/platform/ringer', () => ({ startRinger: jest.fn(() => jest.fn()) }))

const doorbell = makeDevice({ type: 'doorbell' })
const ANSWER = `POST /devices/${doorbell.id}/answer`

const receive = (push) => act(() => pushService.received.emit(push))
const call = () => screen.queryByText('Someone is at the door')

async function openAccountTab() {
  const server = fakeServer({
    'GET /devices': () => ({ items: [doorbell] }),
    'POST /push-tokens': () => null,
  })
  signInAs()
  await openApp('/account')
  act(() => server.socket().accept())
  await pass(0)
  return server
}

test('a call connects and sounds until its deadline, and a declined one stays silent', async () => {
  const server = await openAccountTab()
  expect(server.calls('POST /push-tokens')).toMatchObject([{ body: { token: LOCAL_PUSH_TOKEN } }])

  receive(ringPush())
  await pass(29_999)
  expect(call()).not.toBeNull()
  expect(usePreconnect).toHaveBeenLastCalledWith([doorbell])
  const stopTone = startRinger.mock.results[0].value
  expect(stopTone).not.toHaveBeenCalled()
  await pass(1)
  expect(call()).toBeNull()
  expect(stopTone).toHaveBeenCalled()

  receive(ringPush(uuid(201)))
  await press('Decline')
  receive(ringPush(uuid(201)))
  expect(call()).toBeNull()
  expect(server.calls(ANSWER)).toEqual([])

  act(() => pushService.opened.emit(alertPush()))
  expect(screen).toHavePathname(`/playback/${doorbell.id}`)
})

test('an answer that fails rings on, a loser is told, and the winner talks', async () => {
  const { routes } = await openAccountTab()
  receive(ringPush())
  routes[ANSWER] = away
  await press('Answer')
  expect(await screen.findByText(/not known whether/)).toBeTruthy()

  routes[ANSWER] = () => refusal(429, 'too_many_requests')
  await press('Answer')
  expect(call()).not.toBeNull()

  routes[ANSWER] = () => refusal(409, 'ring_answered')
  await press('Answer')
  expect(await screen.findByText('Answered on another phone.')).toBeTruthy()
  expect(screen).toHavePathname('/account')

  routes[ANSWER] = () => null
  receive(ringPush(uuid(201)))
  await press('Answer')
  expect(call()).toBeNull()
  expect(screen).toHavePathnameWithParams(`/live/${doorbell.id}?talk=1`)
})

test('a further press gives a ring its full time again, also on a phone that declined', async () => {
  await openAccountTab()
  receive(ringPush())
  await pass(29_000)
  receive(ringPush(uuid(200), 1))
  receive(ringPush(uuid(200), 1))
  expect(startRinger.mock.calls).toEqual([[30_000], [30_000]])
  await pass(29_000)
  await press('Decline')
  receive(ringPush(uuid(200), 2))
  expect(call()).not.toBeNull()
})

test('an answer wins although its reply is lost, or comes after the ring has run out', async () => {
  const { routes } = await openAccountTab()
  receive(ringPush())
  await pass(29_000)
  const lateWin = () => new Promise((resolve) => setTimeout(resolve, 2000, null))
  routes[ANSWER] = losingReply(() => void (routes[ANSWER] = lateWin))
  await press('Answer')
  await pass(2000)
  expect(screen).toHavePathnameWithParams(`/live/${doorbell.id}?talk=1`)
})

test('a phone takes presses from its answer on, but not if no talk follows', async () => {
  const server = await openAccountTab()
  const said = () =>
    server.socket().sent.flatMap((each) => (each.type === 'call' ? [each.deviceId] : []))
  server.routes[ANSWER] = () => null
  receive(ringPush())
  await press('Answer')
  act(() => server.socket().push({ type: 'call_press', deviceId: doorbell.id }))
  expect(said()).toEqual([doorbell.id, doorbell.id])
  expect(screen.getByText('The doorbell was pressed.')).toBeTruthy()

  // The server rang, since the phone's socket was away at that moment.
  receive(ringPush(uuid(201)))
  await pass(CALL_SETUP_MS)
  expect(call()).toBeNull()
  expect(server.calls(ANSWER).at(-1).body.ringId).toBe(uuid(201))
  expect(said().at(-1)).toBeNull()
})
