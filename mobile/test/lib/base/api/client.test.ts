import { REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { request } from '@/lib/base/api/client'
import { describeError } from '@/lib/base/api/request-error'
import { endSession, reloadSession, useSession } from '@/lib/base/session'
import { vault } from '@/lib/platform/secure-store'
import { away, fakeServer, neverAnswers, refusal } from '@/test/support/fake-server'
import { makeSession, SERVER, signInAs, uuid } from '@/test/support/fixtures'

const HEALTH = { status: 'ok', signUp: 'open' }
const ask = () => request('health')
const renewed = makeSession(uuid(1), 2)
const renewInAnotherTab = () => vault.write(JSON.stringify({ ...renewed, server: SERVER }))

function serverWithExpiredToken(refresh) {
  return fakeServer({
    'GET /health': ({ token }) => (token === 'access-2' ? HEALTH : refusal(401, 'unauthorized')),
    'POST /auth/refresh': refresh,
  })
}

beforeEach(() => signInAs())
afterEach(() => jest.useRealTimers())

test('concurrent requests share one refresh, whose tokens are stored', async () => {
  const server = serverWithExpiredToken(() => renewed)
  expect(await Promise.all([ask(), ask(), ask()])).toEqual([HEALTH, HEALTH, HEALTH])
  expect(server.calls('POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-1' },
  ])
  expect(reloadSession().refreshToken).toBe('refresh-2')
})

test('tokens that another tab renewed are used without a refresh', async () => {
  const server = serverWithExpiredToken(() => renewed)
  renewInAnotherTab()
  expect(await ask()).toEqual(HEALTH)
  expect(server.calls('POST /auth/refresh')).toEqual([])
})

test('a refresh that lost the race to another tab signs nobody out', async () => {
  serverWithExpiredToken(() => {
    renewInAnotherTab()
    return refusal(401, 'unauthorized')
  })
  expect(await ask()).toEqual(HEALTH)
})

test('a refused refresh ends the sign-in', async () => {
  serverWithExpiredToken(() => refusal(401, 'unauthorized'))
  await expect(ask()).rejects.toMatchObject({ code: 'signed_out' })
  expect(useSession.getState()).toMatchObject({ user: null, endedByServer: true })
  expect(vault.read()).toBe('')
})

test.each([
  ['unreachable', away],
  ['server_error', () => refusal(500, 'server_error')],
  ['rate_limited', () => refusal(429, 'rate_limited')],
  ['unreachable', () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
  ['bad_reply', () => new Response('<h1>Hotel Wi-Fi</h1>', { status: 401 })],
])('a refresh that fails as %s keeps the sign-in', async (code, refresh) => {
  serverWithExpiredToken(refresh)
  await expect(ask()).rejects.toMatchObject({ code })
  expect(reloadSession().refreshToken).toBe('refresh-1')
})

test('a second 401 is not refreshed again', async () => {
  const server = serverWithExpiredToken(() => makeSession(uuid(1), 3))
  await expect(ask()).rejects.toMatchObject({ status: 401 })
  expect(server.calls('POST /auth/refresh')).toHaveLength(1)
})

test('a refresh that returns after a sign-out does not sign in again', async () => {
  serverWithExpiredToken(() => {
    endSession()
    return renewed
  })
  await expect(ask()).rejects.toMatchObject({ code: 'signed_out' })
  expect(reloadSession().user).toBeNull()
})

test("one account's reply is not handed to the next", async () => {
  fakeServer({
    'GET /health': () => {
      signInAs(uuid(2))
      return HEALTH
    },
  })
  await expect(ask()).rejects.toMatchObject({ code: 'signed_out' })
})

test('a request gives up after ten seconds', async () => {
  jest.useFakeTimers()
  fakeServer({ 'GET /health': neverAnswers })
  const failed = jest.fn()
  ask().catch(failed)
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1)
  expect(failed).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }))
})

test('a reply of the wrong shape is refused', async () => {
  fakeServer({ 'GET /health': () => ({ status: 'fine' }) })
  await expect(ask()).rejects.toMatchObject({ code: 'bad_reply' })
})

test("a portal's page does not pass for an empty reply", async () => {
  fakeServer({ 'DELETE /alerts/1': () => new Response('<h1>Hotel Wi-Fi</h1>') })
  await expect(request('deleteAlert', { id: '1' })).rejects.toMatchObject({ code: 'bad_reply' })
})

test('an id from a link stays one segment of the path', async () => {
  const server = fakeServer()
  await expect(request('getAlert', { id: '../account' })).rejects.toMatchObject({ status: 404 })
  expect(server.received).toMatchObject([{ route: 'GET /alerts/..%2Faccount' }])
})

test("a refusal that the app has no text for is shown in the server's words", async () => {
  fakeServer({ 'GET /health': () => refusal(403, 'new_rule') })
  expect(await ask().catch(describeError)).toBe('Refused: new_rule')
})

test('a damaged stored sign-in reads as signed out', () => {
  vault.write('{"accessToken":')
  expect(reloadSession().user).toBeNull()
})
