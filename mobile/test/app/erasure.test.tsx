import { fill, openApp, pass, press } from '@/test/support/app'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { DEFAULT_SETTINGS } from '@homecam/protocol'
import { forgetErasures } from '@/lib/devices/erasures'
import { away, fakeServer, losingReply, refusal } from '@/test/support/fake-server'
import { makeDevice, signInAs, uuid } from '@/test/support/fixtures'

const PORCH = makeDevice({ cardState: 'ok' })
const SHED = makeDevice({ id: uuid(71), name: 'Shed', cardState: 'full', status: 'offline' })
const BARE = makeDevice({ id: uuid(72), name: 'Bare', cardState: 'none' })
const STATUS = 'POST /erasures/status'
const choose = () => fireEvent(screen.getByLabelText(/Also erase/), 'valueChange', true)

const deletions = () =>
  fetch.mock.calls
    .filter(([, { method }]) => method === 'DELETE')
    .map(([url]) => new URL(url).search)

let server
beforeEach(() => {
  forgetErasures()
  server = fakeServer({ 'GET /devices': () => ({ items: [PORCH, SHED, BARE] }) })
  jest.spyOn(globalThis, 'fetch')
  signInAs()
})

async function askToRemove(device) {
  const path = `/devices/${device.id}`
  Object.assign(server.routes, {
    [`GET ${path}/settings`]: () => ({ ...DEFAULT_SETTINGS, deviceId: device.id }),
    [`GET ${path}/cloud-plan`]: () => refusal(404, 'not_found'),
    [`GET ${path}`]: () => refusal(404, 'not_found'),
    [`DELETE ${path}`]: () => {},
  })
  await openApp(`/settings/${device.id}`)
  act(() => server.socket().accept())
  await screen.findByLabelText('Motion')
  await press('Remove device')
}

test('recordings stay unless erasing is chosen, and a cancelled choice is forgotten', async () => {
  await askToRemove(PORCH)
  choose()
  await press('Cancel')
  await press('Remove device')
  await screen.findByText(/Recordings stay on the card of Porch/)
  await press('Remove')
  await pass(5000)
  expect(deletions()).toEqual([''])
  expect(screen.queryByText(/eras/i)).toBeNull()
})

test('they are called erased only once the device has said so', async () => {
  await askToRemove(SHED)
  server.routes[STATUS] = away
  choose()
  await screen.findByText(/Shed is offline. Its recordings stay until/)
  await press('Remove')
  await screen.findByText(/not known yet whether the recordings were erased: Shed/)
  expect(deletions()).toEqual(['?erase=true'])
  server.routes[STATUS] = () => ({ ordered: [SHED.id], done: [] })
  await pass(2000)
  await screen.findByText(/Erasing is not confirmed yet: Shed/)
  server.routes[STATUS] = () => ({ ordered: [], done: [SHED.id] })
  await pass(2000)
  await screen.findByText('Recordings erased: Shed.')
  await press('Dismiss')
  expect(screen.queryByText(/erased/)).toBeNull()
})

test('after a lost reply, a device that is gone is not taken for erased', async () => {
  await askToRemove(PORCH)
  server.routes[`DELETE /devices/${PORCH.id}`] = losingReply(() => {})
  server.routes[STATUS] = () => ({ ordered: [], done: [] })
  choose()
  await press('Remove')
  expect(await screen.findByText(/Not erased: Porch/)).toBeOnTheScreen()
})

test("deleting the account names its cards, and then each one's outcome", async () => {
  server.routes['DELETE /account'] = () => new Response(null, { status: 204 })
  server.routes[STATUS] = () => ({ ordered: [SHED.id], done: [PORCH.id] })
  await openApp()
  await screen.findByText('Porch')
  fireEvent.press(screen.getByLabelText('Account'))
  await pass(0)
  await press('Delete account')
  await screen.findByText(/Recordings stay on the cards of Porch, Shed,/)
  choose()
  await fill({ Password: 'password' })
  await press('Delete for good')
  await screen.findByText(/Recordings erased: Porch. Erasing is not confirmed yet: Shed/)
  expect(server.calls('DELETE /account')[0].body.erase).toBe(true)
})
