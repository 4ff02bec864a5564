import { encodePairingCode } from '@homecam/protocol'
import { close, flush } from '@sentry/react-native'
import { noteTyped } from '@/lib/base/sentry/private-texts'
import { addBreadcrumb, captureException, start } from '@/lib/base/sentry/sdk'

const TOKEN = 'Zk3_x9Qm-7TtL0aVb2Nc4Rd6Se8Uf1Wg'
const WIFI = { name: 'Casa Peña', password: 'tres tristes tigres' }

// The SDK starts a timer for good as it is imported.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers()
  const sdk = jest.requireActual('@sentry/react-native')
  jest.useRealTimers()
  return sdk
})

afterAll(() => close())

test('the real SDK sends the error and our breadcrumbs, nothing private, and fails silently', async () => {
  const fetch = jest.fn(async () => new Response('{}'))
  globalThis.fetch = fetch
  start('http://key@127.0.0.1:9/1')
  noteTyped('Password', 'correct horse')
  noteTyped('Network', WIFI.name)
  noteTyped('Network password', WIFI.password)

  addBreadcrumb({ category: 'route', data: { to: '/live/[id]' } })
  const privateTexts = [
    'correct horse',
    WIFI.name,
    `Bearer ${TOKEN}`,
    'home@example.com',
    'code 12345678',
    'rtsp://admin:hunter2@camera.local/main',
    'data:image/jpeg;base64,/9j/4AAQ',
    encodePairingCode({ server: 'http://192.168.1.20', token: TOKEN, wifi: WIFI }),
    '"tristes tig"... is not valid JSON',
  ]
  captureException(new TypeError(`Could not use ${privateTexts.join(' and ')}`))
  captureException({ password: 'hunter2' })
  await flush()

  const sent = fetch.mock.calls.map(([, { body }]) => Buffer.from(body).toString()).join('\n')
  expect(sent).toContain('"type":"TypeError","value":"Could not use [hidden] and')
  expect(sent).toContain('/live/[id]')
  expect(sent).not.toMatch(/horse|Casa|Zk3_|example\.com|12345678|hunter2|4AAQ|192\.168|tristes/)

  fetch.mockClear().mockRejectedValue(new TypeError('Network request failed'))
  const complaints = jest.spyOn(console, 'error')
  captureException(new Error('Another'))
  await flush()
  expect(fetch).toHaveBeenCalled()
  expect(complaints).not.toHaveBeenCalled()
})
