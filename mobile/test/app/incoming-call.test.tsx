import { act, screen } from 'expo-router/testing-library'
import { openApp, pass, press } from '@/test/support/app'
import { usePreconnect } from '@/lib/live'
import { LOCAL_PUSH_TOKEN } from '@/lib/push/local-push'
import { pushService } from '@/lib/push/service'
import { playLoop } from '@/lib/ring/play-loop'
import { away, fakeServer, refusal } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'
import { alertPush, ringPush } from '@/test/support/pushes'

jest.mock('@/lib/push/service', () => {
  const { LocalPush } = jest.requireActual('@/lib/push/local-push')
  return { pushService: new LocalPush() }
})
jest.mock('@/lib/ring/play-loop', () => ({ playLoop: jest.fn(() => jest.fn()) }))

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
  const stopTone = playLoop.mock.results[0].value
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
  expect(await screen.findByText(/reach/)).toBeTruthy()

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
