import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Asset } from 'expo-media-library'
import { LeftCaptures } from '@/components/auth/left-captures'
import { endSession, saveSession } from '@/lib/base/session'
import { findMedia } from '@/lib/gallery/library'
import {
  MAX_TRIES,
  PAUSE_MS,
  checkPassword,
  forgetPassword,
  rememberPassword,
  startGallery,
} from '@/lib/gallery/owners'
import { files } from '@/lib/platform/files'
import { galleryStorage } from '@/lib/platform/storage'
import { makeSession, SERVER, signInAs, uuid } from '../../support/fixtures'
import { emptyGallery, storeMedia } from '../../support/media'
import { renderWithProviders } from '../../support/render'

const ELSEWHERE = 'https://elsewhere.example'
const signOut = () => endSession()
const beRefused = () => endSession({ byServer: true })
let mediaId: string
let stop: () => void

beforeEach(async () => {
  jest.clearAllMocks()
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

async function unlockWith(password: string) {
  fireEvent.changeText(screen.getByLabelText('Password of this account'), password)
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }))
}

const offered = () => ['Save', 'Delete'].filter((name) => screen.queryByRole('button', { name }))

describe.each([
  ['a sign-out', signOut],
  ['the server ended the sign-in', beRefused],
  [
    'the server ended it under an earlier release',
    () => {
      beRefused()
      galleryStorage.set(
        `owner.${uuid(1)}`,
        JSON.stringify({ email: 'home@example.com', server: SERVER })
      )
      galleryStorage.set('refused-owner', uuid(1))
    },
  ],
])('after %s', (_, leave) => {
  test.each([SERVER, ELSEWHERE])('the same address at %s inherits nothing', (server) => {
    leave()
    signInAnother('home@example.com', server)
    expect(findMedia(mediaId).ownerId).toBe(uuid(1))
  })

  test('saving and erasing take the password last used here', async () => {
    rememberPassword(uuid(1), 'an earlier password')
    rememberPassword(uuid(1), 'contraseña larga')
    leave()
    await openSheet()
    await unlockWith('an earlier password')
    await screen.findByText(/not the password/)
    expect(offered()).toEqual([])
    await unlockWith('contraseña larga'.normalize('NFD'))
    await screen.findByText(/^Unlocked/)
    expect(offered()).toEqual(['Save', 'Delete'])
    await userEvent.press(screen.getByRole('button', { name: 'Save' }))
    await waitFor(() => expect(Asset.create).toHaveBeenCalledTimes(1))
  })

  test('with no password known, erasing is all there is', async () => {
    leave()
    await openSheet()
    expect(offered()).toEqual(['Delete'])
    await userEvent.press(screen.getByRole('button', { name: 'Delete' }))
    await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
    await waitFor(() => expect(screen.queryByText('Captures of earlier sign-ins')).toBeNull())
    expect(await files.list()).toEqual([])
  })
})

test('guessing is paused', () => {
  rememberPassword(uuid(1), 'right')
  for (let tries = 0; tries < MAX_TRIES; tries++) checkPassword(uuid(1), 'guess')
  expect(checkPassword(uuid(1), 'right')).toBe('paused')
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + PAUSE_MS)
  expect(checkPassword(uuid(1), 'right')).toBe('right')
  clock.mockRestore()
})
