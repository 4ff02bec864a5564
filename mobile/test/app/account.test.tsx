import { fill, openApp, pass, press } from '@/test/support/app'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { endSession } from '@/lib/auth/session'
import { vault } from '@/lib/auth/vault'
import { countOnCamera } from '@/lib/captures'
import { allMedia } from '@/lib/gallery/library'
import { useNetwork } from '@/lib/network'
import { cache } from '@/lib/storage'
import { away, fakeServer, refusal } from '@/test/support/fake-server'
import { makeDevice, makeSession, SERVER, signInAs, uuid } from '@/test/support/fixtures'
import { storeMedia } from '@/test/support/media'

let server
beforeEach(async () => {
  server = fakeServer({ 'GET /devices': () => ({ items: [makeDevice()] }) })
  signInAs()
  await openApp()
  await screen.findByText('Porch')
  fireEvent.press(screen.getByLabelText('Account'))
  await pass(0)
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

test('the name and the language are saved to the profile, but not offline', async () => {
  let { user } = makeSession()
  server.routes['PATCH /account'] = away
  await fill({ 'Display name': ' Casa\tAzul ' })
  await press('Save name')
  server.routes['PATCH /account'] = ({ body }) => (user = { ...user, ...body })
  await press('Try again')
  expect(screen.queryByText('Save name')).toBeNull()
  await press('Español')
  expect(await screen.findByLabelText('Nombre')).toHaveDisplayValue('Casa Azul')
  expect(JSON.parse(vault.read()).user).toMatchObject({ displayName: 'Casa Azul', locale: 'es' })

  act(() => useNetwork.setState({ offline: true }))
  expect(screen.getByText(/^Sin conexión con tu servidor/)).toBeOnTheScreen()
  for (const name of ['English', 'Eliminar cuenta']) {
    expect(screen.getByRole('button', { name })).toBeDisabled()
  }
})

test('a refused notification permission leads to Settings', async () => {
  await screen.findByText('Not allowed yet')
  getPermissionsAsync
    .mockResolvedValueOnce({ granted: false, canAskAgain: true })
    .mockResolvedValueOnce({ granted: false, canAskAgain: false })
  await press('Allow notifications')
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1)
  expect(await screen.findByText('Open Settings')).toBeOnTheScreen()
})

test("deleting needs the password, and takes only this account's captures", async () => {
  await act(() => storeMedia())
  await act(() => storeMedia({ ownerId: uuid(2) }))
  await press('Delete account')
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
  server.routes['DELETE /account'] = () => refusal(403, 'wrong_password', 'password')
  await fill({ Password: 'password' })
  await press('Delete for good')
  expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen()
  expect(allMedia()).toHaveLength(2)

  // The socket's news of the end comes before the reply.
  server.routes['DELETE /account'] = () => {
    endSession({ byServer: true })
    return new Response(null, { status: 204 })
  }
  await press('Delete for good')
  expect(await screen.findByText('Create an account')).toBeOnTheScreen()
  expect(screen.queryByText(/sign-in has ended/)).toBeNull()
  expect(allMedia()).toMatchObject([{ ownerId: uuid(2) }])
})
