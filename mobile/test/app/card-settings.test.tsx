import { DEFAULT_SETTINGS, Emitter } from '@homecam/protocol'
import { act, screen } from '@testing-library/react-native'
import { newId } from '@/lib/base/new-id'
import { cardFootage } from '@/lib/playback/card'
import { RemoteCard } from '@/lib/playback/remote-card'
import { openApp, press } from '@/test/support/app'
import { fakeServer } from '@/test/support/fake-server'
import { makeDevice, signInAs } from '@/test/support/fixtures'

jest.mock('@/lib/playback/card', () => ({ cardFootage: jest.fn() }))

async function openSettings(fields) {
  const device = { ...makeDevice(), cardState: 'ok', cardFreeMb: 150, ...fields }
  fakeServer({
    'GET /devices': () => ({ items: [device] }),
    [`GET /devices/${device.id}/settings`]: () => ({ ...DEFAULT_SETTINGS, deviceId: device.id }),
    [`GET /devices/${device.id}/cloud-plan`]: () => ({ active: false, retentionDays: 7 }),
  })
  signInAs()
  await openApp(`/settings/${device.id}`)
  await screen.findByText(/^150 MB free/)
  return device
}

test('a format is confirmed first, and its outcome is shown', async () => {
  const device = await openSettings({ status: 'online' })
  const replies = [{ type: 'card_refused', reason: 'card_error' }, { type: 'card_format' }]
  const send = jest.fn((text) => {
    const { type, id } = JSON.parse(text)
    if (type === 'card_format') line.messages.emit(JSON.stringify({ ...replies.shift(), id }))
    return true
  })
  const line = { send, opened: new Emitter(), messages: new Emitter(), hold: () => () => {} }
  cardFootage.mockReturnValue(new RemoteCard(device, line, newId))
  await press('Format card')
  expect(send).not.toHaveBeenCalled()
  await press('Delete recordings')
  await screen.findByText(/^The card couldn't be formatted/)
  await press('Format card')
  await press('Delete recordings')
  await screen.findByText('Card formatted')
})

test('a format whose reply is lost is called neither done nor failed', async () => {
  const device = await openSettings({ status: 'online' })
  const line = {
    send: () => true,
    opened: new Emitter(),
    messages: new Emitter(),
    hold: () => () => {},
  }
  cardFootage.mockReturnValue(new RemoteCard(device, line, newId))
  await press('Format card')
  await press('Delete recordings')
  await act(() => jest.advanceTimersByTimeAsync(16_000))
  await screen.findByText(/not known whether the card was formatted/)
  expect(screen.queryByText('Card formatted')).toBeNull()
})

test('a format waits for a connection, and is not repeated on the next', async () => {
  const device = await openSettings({ status: 'online' })
  const sent = []
  const line = {
    isOpen: false,
    send: (text) => line.isOpen && sent.push(JSON.parse(text).type) > 0,
    opened: new Emitter(),
    messages: new Emitter(),
    hold: () => () => {},
  }
  cardFootage.mockReturnValue(new RemoteCard(device, line, newId))
  await press('Format card')
  await press('Delete recordings')
  line.isOpen = true
  await act(() => line.opened.emit())
  expect(sent).toEqual(['card_format'])

  await act(() => line.opened.emit())
  await screen.findByText(/not known whether the card was formatted/)
  expect(sent).toEqual(['card_format', 'card_cancel'])
})

test("an offline device's card cannot be formatted", async () => {
  await openSettings({ status: 'offline' })
  expect(screen.getByRole('button', { name: 'Format card' })).toBeDisabled()
})
