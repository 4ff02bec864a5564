import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { alertListQuery } from '@/lib/alerts/lists'
import { queryClient } from '@/lib/base/api/query-client'
import { viewFor } from '@/lib/live/live-view'
import { openApp, pass, press } from '@/test/support/app'
import { away, fakeServer, losingReply, refusal } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'
import { alertPush } from '@/test/support/pushes'

const motion = alertPush().alert
const person = { ...motion, id: uuid(301), type: 'human', occurredAt: '2026-03-01T12:05:00.000Z' }
const row = (name) => screen.queryByRole('button', { name })

async function openWith(items, url = '/alerts') {
  const server = fakeServer({
    'GET /devices': () => ({ items: [makeDevice()] }),
    'GET /alerts': () => ({ items }),
    [`GET /alerts/${motion.id}`]: () => motion,
    [`PATCH /alerts/${motion.id}`]: () => ({ ...motion, read: true }),
  })
  signInAs()
  await openApp(url)
  act(() => server.socket().accept())
  await pass(100)
  return server
}

test('a new alert shows at once, a missed one after reconnecting, and both offline', async () => {
  const server = await openWith([])
  await screen.findByText('No alerts')
  act(() => server.socket().push(alertPush()))
  await screen.findByText('Motion detected')

  act(() => server.socket().drop())
  server.routes['GET /alerts'] = () => ({ items: [person, motion] })
  await pass(2000)
  act(() => server.socket().accept())
  await screen.findByText('Person detected')

  screen.unmount()
  queryClient.clear()
  server.routes['GET /alerts'] = away
  await openApp('/alerts?type=human')
  act(() => server.socket().drop())
  await screen.findByText(/Showing what was last seen/)
  expect([!!row(/^Person detected/), !!row(/^Motion detected/)]).toEqual([true, false])
  expect(row('Mark all read')).toBeDisabled()
})

test('an edit that fails is undone with a message, and one that succeeds stays', async () => {
  const { routes } = await openWith([person, motion])
  const remove = async (reply) => {
    routes[`DELETE /alerts/${motion.id}`] = (request) =>
      new Promise((resolve) => setTimeout(resolve, 50)).then(() => reply(request))
    fireEvent(row(/^Motion detected/), 'accessibilityAction')
    await pass(10)
    expect(row(/^Motion detected/)).toBeNull()
    await pass(100)
  }
  routes['POST /alerts/read'] = away
  await press('Mark all read')
  await screen.findByText(/^Not marked as read/)
  await remove(away)
  await screen.findByText(/^The alert was not deleted/)
  expect(row(/^Motion detected.*unread$/)).toBeOnTheScreen()

  await remove(() => {})
  expect(row(/^Motion detected/)).toBeNull()
})

test('an edit whose reply is lost stays, and one that cannot be checked is called unknown', async () => {
  const { routes } = await openWith([person, motion])
  // An earlier test's toast goes.
  await pass(10_000)
  routes['POST /alerts/read'] = losingReply(() => {
    const read = [person, motion].map((alert) => ({ ...alert, read: true }))
    const replies = [[], read]
    routes['GET /alerts'] = () => ({ items: replies.shift() ?? read })
  })
  await press('Mark all read')
  await pass(100)
  expect(row(/unread$/)).toBeNull()

  routes[`DELETE /alerts/${motion.id}`] = routes[`DELETE /alerts/${person.id}`] = away
  routes[`GET /alerts/${motion.id}`] = () => refusal(404, 'not_found')
  fireEvent(row(/^Motion detected/), 'accessibilityAction')
  await pass(100)
  expect([row(/^Motion detected/), screen.queryByText(/not (marked|deleted)/i)]).toEqual([
    null,
    null,
  ])

  routes[`GET /alerts/${person.id}`] = away
  fireEvent(row(/^Person detected/), 'accessibilityAction')
  await screen.findByText(/^No answer came/)
})

test("the list follows another phone, and the badge counts a removed device's alerts", async () => {
  const server = await openWith([person, motion])
  server.routes['GET /alerts'] = () => ({ items: [{ ...person, deviceName: 'Shed' }] })
  act(() => server.socket().push({ type: 'changed', subject: 'alerts' }))
  const removed = makeDevice({ status: 'removed', unreadAlerts: 7 })
  act(() => server.socket().push({ type: 'device', device: removed }))
  await pass(100)
  const shown = [/^Person detected/, /^Motion detected/, 'Porch'].map((name) => !!row(name))
  expect(shown).toEqual([true, false, false])
  expect(screen.getByText('7', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('a run of changes reads a long list to its end only once', async () => {
  const [PAGES, CHANGES] = [6, 5]
  const server = await openWith([], '/')
  const pages = Array(PAGES).fill({ items: [motion], nextCursor: 'more' })
  queryClient.setQueryData(alertListQuery({}).queryKey, { pages, pageParams: [] })
  server.routes['GET /alerts'] = () =>
    new Promise((resolve) => setTimeout(() => resolve(pages[0]), 200))
  const before = server.calls('GET /alerts').length

  for (let change = 0; change < CHANGES; change++) {
    act(() => server.socket().push({ type: 'changed', subject: 'alerts' }))
    await pass(10)
  }
  await pass(5000)
  expect(server.calls('GET /alerts').length - before).toBe(CHANGES - 1 + PAGES)
})

test('a change does not read the days that Playback showed earlier', async () => {
  const server = await openWith([motion])
  await press(/^Motion detected/)
  await pass(100)
  expect(screen).toHavePathname(`/playback/${motion.deviceId}`)
  act(() => router.back())
  await pass(1000)
  const before = server.calls('GET /alerts').length
  act(() => server.socket().push({ type: 'changed', subject: 'alerts' }))
  await pass(100)
  expect(server.calls('GET /alerts').length - before).toBe(1)
})

test('an alert that was read stays read when the reply is lost', async () => {
  const { routes } = await openWith([{ ...motion, deviceId: uuid(101) }])
  routes[`PATCH /alerts/${motion.id}`] = losingReply(() => {
    routes[`GET /alerts/${motion.id}`] = () => ({ ...motion, read: true })
  })
  await press(/^Motion detected.*unread$/)
  await pass(100)
  expect([!!row(/^Motion detected/), !!row(/unread$/)]).toEqual([true, false])
})

test('a link marks its alert read and opens Playback at the event', async () => {
  const server = await openWith([motion], `/alerts/${motion.id}`)
  expect(screen).toHavePathname(`/playback/${motion.deviceId}`)
  expect(screen).toHaveSearchParams({ id: motion.deviceId, at: motion.occurredAt, channel: '0' })
  expect(server.calls(`PATCH /alerts/${motion.id}`)).toMatchObject([{ body: { read: true } }])
})

test('a link to a deleted alert leads to the list, since no retry can help', async () => {
  await openWith([motion], `/alerts/${person.id}`)
  await press('Show all alerts')
  expect(screen).toHavePathname('/alerts')
})

test("a removed device's alert says so, and an offline alert opens Live View", async () => {
  await openWith([
    { ...person, deviceId: uuid(101) },
    { ...motion, type: 'offline' },
  ])
  await press(/^Person detected/)
  await screen.findByText(/no longer among your devices/)
  await press(/^Went offline/)
  expect(screen).toHavePathname(`/live/${motion.deviceId}`)
  expect(viewFor).toHaveBeenCalledWith(motion.deviceId)
  expect(viewFor(motion.deviceId).preload).toHaveBeenCalled()
})

test('Account says that alerts need an open app until ntfy is on, then shows the topic', async () => {
  const unset = {
    email: true,
    sendsMail: false,
    ntfy: false,
    ntfyTopic: null,
    ntfyServer: 'http://127.0.0.1:2586',
  }
  const { routes } = await openWith([])
  routes['GET /account/delivery'] = () => unset
  routes['PATCH /account/delivery'] = ({ body }) => ({ ...unset, ...body, ntfyTopic: 'homecam-1' })
  fireEvent.press(screen.getByLabelText('Account'))
  await screen.findByText('Alerts arrive only while the app is open.')
  fireEvent(screen.getByLabelText('Send alerts to ntfy'), 'valueChange', true)
  await screen.findByText('homecam-1')
  expect(screen.queryByText(/only while the app is open/)).toBeNull()
})

test.each([
  ['alerts', /mails for alerts are used up/, /only while the app is open/],
  ['failing', /did not take the last mail/, /only while the app is open/],
  ['codes', /sign-in codes are used up/, /also arrive while the app is closed/],
])('Account says when mail is held back: %s', async (mailHold, hint, summary) => {
  const { routes } = await openWith([])
  const noNtfy = { ntfy: false, ntfyTopic: null, ntfyServer: null }
  routes['GET /account/delivery'] = () => ({ email: true, sendsMail: true, mailHold, ...noNtfy })
  fireEvent.press(screen.getByLabelText('Account'))
  expect(await screen.findByText(hint)).toBeOnTheScreen()
  expect(screen.getByText(summary)).toBeOnTheScreen()
})
