import { parsePairingCode } from '@homecam/protocol'
import { act, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { requestPermissionsAsync } from 'expo-notifications'
import QRCode from 'react-native-qrcode-svg'
import { i18n } from '@/lib/base/i18n'
import { fill, openApp, pass, press } from '@/test/support/app'
import { away, fakeServer, losingReply, refusal } from '@/test/support/fake-server'
import { makeDevice, SERVER, signInAs, uuid } from '@/test/support/fixtures'

// It draws on every frame, which makes two minutes of fake time slow.
jest.mock('react-native-countdown-circle-timer', () => ({ CountdownCircleTimer: () => null }))

const device = makeDevice({ type: 'doorbell', name: 'Doorbell' })
const [TOKEN, NEXT_TOKEN] = ['a'.repeat(32), 'b'.repeat(32)]
const OFFER = 'POST /devices/pairing-token'
const POLL = `GET /devices/${device.id}`
const RENAME = `PATCH /devices/${device.id}`
const offer =
  (token, deviceId = device.id) =>
  () => ({ token, deviceId, expiresAt: device.createdAt })
const drawnCode = () => parsePairingCode(screen.UNSAFE_getByType(QRCode).props.value).code

let server
beforeEach(async () => {
  server = fakeServer({
    'GET /devices': () => ({ items: [] }),
    [OFFER]: offer(TOKEN),
    [POLL]: () => ({ ...device, status: 'pairing' }),
    [RENAME]: ({ body }) => ({ ...device, ...body }),
  })
  signInAs()
  await openApp()
  act(() => server.socket().accept())
  await press('Add')
  await press('Doorbell')
})

test('a claimed device is named, appears online, and notifications are asked for', async () => {
  await press('Skip Wi-Fi')
  await press('Copy command')
  expect(setStringAsync).toHaveBeenCalledWith(
    `homecam camera --server ${SERVER} --type doorbell --pair ${TOKEN} --source SOURCE`
  )
  expect(screen.getByText(/works only on the server's own computer/)).toBeOnTheScreen()
  expect(screen.queryByText(/stand-in/)).toBeNull()
  server.routes[POLL] = () => device
  await fill({ Name: ' Front door ', 'Room (optional)': ' ' })
  const polls = server.calls(POLL).length
  await pass(10_000)
  expect(server.calls(POLL)).toHaveLength(polls)
  expect(requestPermissionsAsync).not.toHaveBeenCalled()
  await press('Save')
  await screen.findByRole('button', { name: 'Front door, Doorbell, Online' })
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('a device that is bound to another account is named as the cause during the wait', async () => {
  await press('Skip Wi-Fi')
  const error = { field: 'serial', code: 'bound_elsewhere', message: '' }
  act(() => server.socket().push({ type: 'claim_refused', deviceId: uuid(999), error }))
  expect(screen.queryByText('Device is bound to another account')).toBeNull()
  act(() => server.socket().push({ type: 'claim_refused', deviceId: device.id, error }))
  expect(screen.getByText('Device is bound to another account')).toBeOnTheScreen()
})

test("the default name is asked for in the user's language, and is the one suggested", async () => {
  await act(() => i18n.changeLanguage('es'))
  await press(i18n.t('devices.pairing.wifi.skip'))
  expect(server.calls(OFFER)).toMatchObject([{ body: { locale: 'es' } }])
  server.routes[POLL] = () => ({ ...device, name: 'Timbre' })
  await pass(2000)
  await press('Guardar')
  expect(server.calls(RENAME)).toMatchObject([{ body: { name: 'Timbre' } }])
})

test('the Wi-Fi is checked, drawn as typed, kept on the way back, and never sent', async () => {
  await fill({ 'Network name': '📲'.repeat(9), 'Wi-Fi password': 'short' })
  await press('Next')
  await screen.findByText(/too long for a Wi-Fi name/)
  await screen.findByText(/8 to 64 characters/)

  const wifi = { name: '"a;b:c\\の📲 ', password: ' hunter22 ' }
  await fill({ 'Network name': wifi.name, 'Wi-Fi password': wifi.password })
  await press('Next')
  await screen.findByLabelText('Pairing QR code')
  expect(drawnCode()).toEqual({ server: SERVER, token: TOKEN, wifi })

  await press('Back')
  await press('Back')
  await press('Doorbell')
  expect(screen.getByLabelText('Network name').props.value).toBe(wifi.name)
  expect(screen.getByLabelText('Wi-Fi password').props.value).toBe(wifi.password)
  expect(JSON.stringify(server.received)).not.toMatch(/hunter22|a;b/)
})

test('polling outlasts an outage, and a failed save keeps the name', async () => {
  await press('Skip Wi-Fi')
  server.routes[POLL] = server.routes[RENAME] = away
  await screen.findByText(/Can't reach the server/)
  server.routes[POLL] = () => device
  await fill({ Name: 'x'.repeat(31) })
  await press('Save')
  await screen.findByText('Use at most 30 characters.')
  await fill({ Name: 'Front door' })
  await press('Save')
  await screen.findByRole('button', { name: 'Try again' })
  await press('Back')
  await press('Cancel')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front door')
})

test('the wait ends after 120 s, and a retry replaces the token only once it is gone', async () => {
  await press('Skip Wi-Fi')
  await pass(119_000)
  expect(screen.queryByText('Pairing timed out')).toBeNull()
  await pass(2000)
  await press('Copy: Pairing token')
  expect(setStringAsync).toHaveBeenCalledWith(TOKEN)
  const polls = server.calls(POLL).length
  await pass(10_000)
  expect(server.calls(POLL)).toHaveLength(polls)

  server.routes[OFFER] = offer(NEXT_TOKEN, uuid(101))
  server.routes[`GET /devices/${uuid(101)}`] = () => ({ ...device, status: 'pairing' })
  await press('Try again')
  await screen.findByLabelText('Pairing QR code')
  expect(drawnCode().token).toBe(TOKEN)

  server.routes[POLL] = () => refusal(404, 'not_found')
  await press('Try again')
  await screen.findByLabelText('Pairing QR code')
  expect(drawnCode().token).toBe(NEXT_TOKEN)
})

test('a wait that ends without the server does not say that no device connected', async () => {
  await press('Skip Wi-Fi')
  server.routes[POLL] = away
  await pass(121_000)
  expect(screen.getByText(/not known whether the device connected/)).toBeOnTheScreen()
})

test('the demo offers its spare stand-in', async () => {
  server.routes['GET /health'] = () => ({ status: 'ok', signUp: 'open', demo: true })
  server.routes['POST /demo/stand-in'] = () => {}
  await press('Skip Wi-Fi')
  await press("Pair the demo's spare stand-in")
  const [{ body }] = server.calls('POST /demo/stand-in')
  expect(body).toEqual({ token: TOKEN, deviceType: 'doorbell' })
})

test("the stand-in's pairing goes on to the name when its reply is lost", async () => {
  server.routes['GET /health'] = () => ({ status: 'ok', signUp: 'open', demo: true })
  server.routes['POST /demo/stand-in'] = losingReply(() => (server.routes[POLL] = () => device))
  await press('Skip Wi-Fi')
  await press("Pair the demo's spare stand-in")
  // Less than the wait's own next look.
  await pass(100)
  expect(screen.getByLabelText('Name')).toBeOnTheScreen()
})
