import { fill, openApp, pass, press } from '@/test/support/app'
import { act, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { away, fakeServer, refusal } from '@/test/support/fake-server'
import { makeDevice, SERVER, signInAs, uuid } from '@/test/support/fixtures'

const device = makeDevice({ type: 'doorbell', name: 'Doorbell' })
const POLL = `GET /devices/${device.id}`
const RENAME = `PATCH /devices/${device.id}`
const offer =
  (token, deviceId = device.id) =>
  () => ({ token, deviceId, expiresAt: device.createdAt })

let server
beforeEach(async () => {
  server = fakeServer({
    'GET /devices': () => ({ items: [] }),
    'POST /devices/pairing-token': offer('abc123'),
    [POLL]: () => ({ ...device, status: 'pairing' }),
    [RENAME]: ({ body }) => ({ ...device, ...body }),
  })
  signInAs()
  await openApp()
  act(() => server.socket().accept())
  await press('Add')
  await press('Doorbell')
})

test('a claimed device is named, and appears online', async () => {
  await press('Copy command')
  expect(setStringAsync).toHaveBeenCalledWith(
    `homecam camera --server ${SERVER} --type doorbell --pair abc123 --source SOURCE`
  )
  server.routes[POLL] = () => device
  await fill({ Name: ' Front door ', 'Room (optional)': ' ' })
  const polls = server.calls(POLL).length
  await pass(10_000)
  expect(server.calls(POLL)).toHaveLength(polls)
  await press('Save')
  expect(
    await screen.findByRole('button', { name: 'Front door, Doorbell, Online' })
  ).toBeOnTheScreen()
})

test('polling outlasts an outage, and a failed save keeps the name', async () => {
  server.routes[POLL] = server.routes[RENAME] = away
  await screen.findByText(/Can't reach the server/)
  server.routes[POLL] = () => device
  await fill({ Name: 'x'.repeat(31) })
  await press('Save')
  await screen.findByText('Use at most 30 characters.')
  await fill({ Name: 'Front door' })
  await press('Save')
  await screen.findByRole('button', { name: 'Try again' })
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front door')
})

test('an expired token can be replaced', async () => {
  server.routes[POLL] = () => refusal(404, 'not_found')
  await screen.findByText(/No device used this command in time/)
  server.routes[`GET /devices/${uuid(101)}`] = () => ({ ...device, status: 'pairing' })
  server.routes['POST /devices/pairing-token'] = offer('def456', uuid(101))
  await press('Try again')
  expect(await screen.findByText(/--type doorbell.*--pair def456/)).toBeOnTheScreen()
})
