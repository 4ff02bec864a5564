import { signOutToken } from '@homecam/protocol'
import { deliverSignOuts, signOut } from '@/lib/account/sign-out'
import { saveSession } from '@/lib/base/session'
import { networkChanges } from '@/lib/platform/network'
import { storage } from '@/lib/platform/storage'
import { away, fakeServer, refusal } from '@/test/support/fake-server'
import { makeSession, SERVER, uuid } from '@/test/support/fixtures'

const ROUTE = 'POST /auth/signout'
const refreshToken = `${uuid(7)}.3.${'s'.repeat(43)}`
const done = () => new Response(null, { status: 204 })
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms)
let stop: () => void

beforeEach(() => {
  jest.useFakeTimers()
  storage.clearAll()
  saveSession({ ...makeSession(), refreshToken, server: SERVER })
  stop = deliverSignOuts()
})
afterEach(() => {
  stop()
  jest.useRealTimers()
})

test.each([
  ['the server is away', away],
  ["a hotel's page answers", () => new Response('<h1>Welcome</h1>')],
  ['another server has the address', () => refusal(401, 'unauthorized')],
])('a sign-out made while %s is sent until its server confirms it', async (_, failure) => {
  const server = fakeServer({ [ROUTE]: failure })
  signOut()
  await pass(60_000)
  const failures = server.received.length
  server.routes[ROUTE] = done
  await pass(60 * 60_000)
  expect(server.received.slice(failures)).toMatchObject([
    { body: { refreshToken: signOutToken(refreshToken) } },
  ])
  expect(storage.getAllKeys()).toEqual([])
})

test('it outlives a restart, keeps no usable token, and goes only to its own server', async () => {
  fakeServer({ [ROUTE]: away })
  signOut()
  await pass(0)
  stop()
  expect(
    storage
      .getAllKeys()
      .map((key) => key + storage.getString(key))
      .join()
  ).not.toContain(refreshToken)

  saveSession({ ...makeSession(uuid(2)), server: 'https://elsewhere.example' })
  const server = fakeServer({ [ROUTE]: done })
  stop = deliverSignOuts()
  await pass(0)
  expect(server.received).toMatchObject([{ route: ROUTE, origin: SERVER, token: undefined }])
})

test('another network is tried at once', async () => {
  fakeServer({ [ROUTE]: away })
  signOut()
  await pass(0)
  const server = fakeServer({ [ROUTE]: done })
  networkChanges.emit()
  await pass(0)
  expect(server.calls(ROUTE)).toHaveLength(1)
})
