import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Asset } from 'expo-media-library'
import { LeftCaptures } from '@/components/gallery/left-captures'
import { endSession, saveSession } from '@/lib/auth/session'
import { files } from '@/lib/files'
import { findMedia } from '@/lib/gallery/library'
import {
  checkPassword,
  forgetPassword,
  MAX_TRIES,
  PAUSE_MS,
  rememberPassword,
} from '@/lib/gallery/owner-proof'
import { startGallery } from '@/lib/gallery/start'
import { makeSession, SERVER, signInAs, uuid } from '../../support/fixtures'
import { emptyGallery, storeMedia } from '../../support/media'
import { renderWithProviders } from '../../support/render'

const ELSEWHERE = 'https://elsewhere.example'
const signOut = () => endSession()
const beRefused = () => endSession({ byServer: true })
let mediaId: string
let stop: () => void

beforeEach(async () => {
  await emptyGallery()
  signInAs()
  stop = startGallery()
  mediaId = (await storeMedia()).id
})
afterEach(() => {
  stop()
  forgetPassword(uuid(1))
})

function signInAnother(email: string, server: string) {
  const session = makeSession(uuid(2))
  saveSession({ ...session, user: { ...session.user, email }, server })
}

async function openSheet() {
  renderWithProviders(<LeftCaptures />)
  await userEvent.press(screen.getByRole('button', { name: 'Captures of earlier sign-ins' }))
  await screen.findByText('h•••@example.com')
}

test.each([
  ['stay from another address', beRefused, 'guest@example.com', SERVER, uuid(1)],
  ['stay from the same address on another server', signOut, 'home@example.com', ELSEWHERE, uuid(1)],
  ['pass to the account made again', signOut, 'home@example.com', SERVER, uuid(2)],
  ['follow an owner who never signed out', beRefused, 'home@example.com', ELSEWHERE, uuid(2)],
])('captures %s', (_, leave, email, server, ownerId) => {
  leave()
  signInAnother(email, server)
  expect(findMedia(mediaId).ownerId).toBe(ownerId)
})

test('they can be saved when the server ended the sign-in', async () => {
  beRefused()
  await openSheet()
  await userEvent.press(screen.getByRole('button', { name: 'Save' }))
  await waitFor(() => expect(Asset.create).toHaveBeenCalledTimes(1))
})

test('they cannot be saved by another account that has signed in since', async () => {
  beRefused()
  signInAnother('guest@example.com', SERVER)
  beRefused()
  await openSheet()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})

test('after a sign-out, only the owner’s password lets them be saved', async () => {
  rememberPassword(uuid(1), 'contraseña larga')
  signOut()
  await openSheet()
  async function unlockWith(password: string) {
    fireEvent.changeText(screen.getByLabelText('Password of this account'), password)
    await userEvent.press(screen.getByRole('button', { name: 'Unlock' }))
  }
  await unlockWith('a guest’s password')
  await screen.findByText(/not the password/)
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  await unlockWith('contraseña larga'.normalize('NFD'))
  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled()
  expect(findMedia(mediaId).ownerId).toBe(uuid(1))
})

test('guessing is paused', () => {
  rememberPassword(uuid(1), 'right')
  for (let tries = 0; tries < MAX_TRIES; tries++) checkPassword(uuid(1), 'guess')
  expect(checkPassword(uuid(1), 'right')).toBe('paused')
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + PAUSE_MS)
  expect(checkPassword(uuid(1), 'right')).toBe('right')
  clock.mockRestore()
})

test('after a sign-out with no password known, they can only be erased', async () => {
  signOut()
  await openSheet()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }))
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
  await waitFor(() => expect(screen.queryByText('Captures of earlier sign-ins')).toBeNull())
  expect(await files.list()).toEqual([])
})
