import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { Asset } from 'expo-media-library'
import { LeftCaptures } from '@/components/gallery/left-captures'
import { endSession, saveSession } from '@/lib/auth/session'
import { files } from '@/lib/files'
import { findMedia } from '@/lib/gallery/library'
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
afterEach(() => stop())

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

test('after a sign-out they can only be erased', async () => {
  signOut()
  await openSheet()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }))
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
  await waitFor(() => expect(screen.queryByText('Captures of earlier sign-ins')).toBeNull())
  expect(await files.list()).toEqual([])
})
