import { signOutToken } from '@homecam/protocol'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { endSession, saveSession } from '@/lib/base/session'
import { countOnCamera } from '@/lib/captures'
import { allMedia } from '@/lib/gallery/library'
import { checkPassword, forgetPassword } from '@/lib/gallery/owners'
import { useNetwork } from '@/lib/platform/network'
import { vault } from '@/lib/platform/secure-store'
import { cache } from '@/lib/platform/storage'
import { fill, openApp, pass, press } from '@/test/support/app'
import { away, fakeServer, losingReply, refusal } from '@/test/support/fake-server'
import { makeDevice, makeSession, SERVER, signInAs, uuid } from '@/test/support/fixtures'
import { emptyGallery, storeMedia } from '@/test/support/media'

let server
beforeEach(async () => {
  await emptyGallery()
  forgetPassword(uuid(1))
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
  const refreshToken = `${uuid(7)}.0.${'s'.repeat(43)}`
  act(() => saveSession({ ...makeSession(), refreshToken, server: SERVER }))
  await press('Sign out')
  expect(server.calls('POST /auth/signout')[0].body).toEqual({
    refreshToken: signOutToken(refreshToken),
  })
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

test('a name and a way of delivery whose replies are lost show as saved', async () => {
  let { user } = makeSession()
  const delivery = { email: true, sendsMail: true, ntfy: false, ntfyTopic: null, ntfyServer: null }
  Object.assign(server.routes, {
    'GET /account': () => user,
    'PATCH /account': losingReply(({ body }) => (user = { ...user, ...body })),
    'GET /account/delivery': () => delivery,
    'PATCH /account/delivery': losingReply(({ body }) => Object.assign(delivery, body)),
  })
  act(() => server.socket().accept())
  await fill({ 'Display name': 'Casa' })
  await press('Save name')
  expect(await screen.findByText('Name saved')).toBeOnTheScreen()
  fireEvent(await screen.findByLabelText(/e-mail/i), 'valueChange', false)
  await pass(0)
  expect(await screen.findByText('Alerts arrive only while the app is open.')).toBeOnTheScreen()
  expect(screen.queryByText(/not saved/i)).toBeNull()
})

test("another phone's change to the profile arrives", async () => {
  server.routes['GET /account'] = () => ({ ...makeSession().user, displayName: 'Casa' })
  act(() => server.socket().accept())
  await screen.findByDisplayValue('Casa')
  server.routes['GET /account'] = () => ({ ...makeSession().user, displayName: 'Home' })
  act(() => server.socket().push({ type: 'changed', subject: 'account' }))
  expect(await screen.findByDisplayValue('Home')).toBeOnTheScreen()
})

test('a sign-in without a password can give one, which the server checks', async () => {
  await act(() => storeMedia())
  server.routes['POST /auth/signin'] = ({ body }) =>
    body.password === 'right' ? makeSession() : refusal(401, 'wrong_credentials', 'password')
  await press('Protect with my password')
  for (const [password, outcome, verdict] of [
    ['wrong', /password is wrong/, 'wrong'],
    ['right', 'Your captures are protected', 'right'],
  ]) {
    await fill({ 'Password of this account': password })
    await press('Protect with my password')
    await screen.findByText(outcome)
    expect(checkPassword(uuid(1), password)).toBe(verdict)
  }
  expect(server.calls('POST /auth/signout')).toHaveLength(1)
})

describe('when the reply to a deletion is lost', () => {
  const statusIs = (status) => (server.routes['POST /auth/status'] = () => ({ status }))

  async function deleteAccount(onServer = () => {}) {
    await act(() => storeMedia())
    server.routes['DELETE /account'] = losingReply(onServer)
    await press('Delete account')
    await fill({ Password: 'password' })
    await press('Delete for good')
  }

  test('the captures go once the server says that the account is gone', async () => {
    statusIs('erased')
    await deleteAccount()
    expect(await screen.findByText('The account was deleted.')).toBeOnTheScreen()
    expect(allMedia()).toEqual([])
  })

  test('they stay if the sign-in is still open', async () => {
    statusIs('open')
    await deleteAccount()
    expect(await screen.findByText(/so far the server does not have this change/)).toBeOnTheScreen()
    expect(allMedia()).toHaveLength(1)
  })

  test('an ended sign-in proves nothing, and the app keeps asking', async () => {
    statusIs('ended')
    await deleteAccount(() => endSession({ byServer: true }))
    await pass(20_000)
    expect(
      screen.getByText(/^It is not known yet whether the account was deleted/)
    ).toBeOnTheScreen()
    expect(screen.queryByText(/sign-in has ended/)).toBeNull()
    expect(allMedia()).toHaveLength(1)
    statusIs('erased')
    await pass(5000)
    expect(await screen.findByText('The account was deleted.')).toBeOnTheScreen()
    expect(allMedia()).toEqual([])
  })

  test('after Cancel, a later end of the account erases nothing', async () => {
    server.routes['POST /auth/status'] = away
    await deleteAccount()
    await screen.findByText(/not known whether this went through/)
    await press('Cancel')
    statusIs('erased')
    act(() => endSession({ byServer: true }))
    await pass(20_000)
    expect(screen.getByText(/sign-in has ended/)).toBeOnTheScreen()
    expect(allMedia()).toHaveLength(1)
  })
})
