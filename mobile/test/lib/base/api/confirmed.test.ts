import { REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { describeUnsaved } from '@/lib/base/api/request-error'
import { away, fakeServer, neverAnswers, refusal } from '@/test/support/fake-server'
import { makeSession, signInAs } from '@/test/support/fixtures'

const body = { displayName: 'Ana' }
const { user } = makeSession()
const renamed = { ...user, ...body }
const rename = () =>
  confirmed(
    () => request('editAccount', { body }),
    async () => ifHolds(await request('getAccount'), body)
  )

beforeEach(() => signInAs())

describe.each([
  ['a broken connection', away],
  ["a proxy's error page", () => new Response('<h1>Gateway timeout</h1>', { status: 504 })],
  ['half a reply', () => new Response('{"id":')],
])('after %s', (_, lost) => {
  test('a change that is there has succeeded', async () => {
    fakeServer({ 'PATCH /account': lost, 'GET /account': () => renamed })
    expect(await rename()).toEqual(renamed)
  })

  test('a change that is not there has failed', async () => {
    fakeServer({ 'PATCH /account': lost, 'GET /account': () => user })
    expect(await rename().catch(describeUnsaved)).toBe(
      'Not saved. No answer came, and so far the server does not have this change.'
    )
  })

  test('nothing is claimed when the state cannot be read', async () => {
    fakeServer({ 'PATCH /account': lost, 'GET /account': away })
    expect(await rename().catch(describeUnsaved)).toMatch(/^No answer .* not known whether/)
  })
})

describe('after a timeout', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test.each([
    ['a change that is there has succeeded', renamed, renamed],
    ['one that is not may still be made', user, expect.stringMatching(/^No answer .* not known/)],
  ])('%s', async (_, found, expected) => {
    fakeServer({ 'PATCH /account': neverAnswers, 'GET /account': () => found })
    const outcome = rename().catch(describeUnsaved)
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)
    expect(await outcome).toEqual(expected)
  })
})

test("the server's own answer needs no second look", async () => {
  const server = fakeServer({ 'PATCH /account': () => renamed })
  await rename()
  server.routes['PATCH /account'] = () => refusal(507, 'storage_full')
  await expect(rename()).rejects.toMatchObject({ code: 'storage_full' })
  expect(server.calls('GET /account')).toEqual([])
})
