import { fill, openApp, press } from '@/test/support/app'
import { fireEvent, screen } from '@testing-library/react-native'
import { vault } from '@/lib/auth/vault'
import { countOnCamera } from '@/lib/captures'
import { cache } from '@/lib/storage'
import { away, fakeServer } from '@/test/support/fake-server'
import { makeDevice, makeSession, SERVER, signInAs, uuid } from '@/test/support/fixtures'

let server
beforeEach(async () => {
  server = fakeServer({ 'GET /devices': () => ({ items: [makeDevice()] }) })
  signInAs()
  await openApp()
  await screen.findByText('Porch')
  fireEvent.press(screen.getByLabelText('Account'))
})

test('it names the account and the server', async () => {
  expect(await screen.findByText('home@example.com')).toBeOnTheScreen()
  expect(screen.getByText(SERVER)).toBeOnTheScreen()
})

test('signing out leaves no token, cache or socket for the next account', async () => {
  await press('Sign out')
  expect(server.calls('POST /auth/signout')[0].body).toEqual({ refreshToken: 'refresh-1' })
  expect([vault.read(), cache.getAllKeys(), server.openSockets()]).toEqual(['', [], []])

  server.routes['POST /auth/signin'] = () => makeSession(uuid(2))
  server.routes['GET /devices'] = away
  await fill({ 'Server address': SERVER, 'E-mail': 'next@example.com', Password: 'password' })
  await press('Sign in')
  expect(await screen.findByText('Your devices did not load')).toBeOnTheScreen()
})

test('it warns while captures are on a camera', async () => {
  countOnCamera.mockReturnValueOnce(2).mockReturnValueOnce(1)
  await press('Sign out')
  expect(screen.getByText(/^2 captures have not reached this phone/)).toBeOnTheScreen()
  await press('Cancel')
  expect(vault.read()).not.toBe('')
  await press('Sign out')
  await press('Sign out anyway')
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen()
})
