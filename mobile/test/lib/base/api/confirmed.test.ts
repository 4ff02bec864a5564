import { REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { z } from 'zod'
import { json, request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { describeUnsaved } from '@/lib/base/api/request-error'
import { away, fakeServer, neverAnswers, refusal } from '@/test/support/fake-server'
import { signInAs } from '@/test/support/fixtures'

const CALL = { path: '/lamp', read: json(z.object({ on: z.boolean(), name: z.string() })) }
const switchOn = () =>
  confirmed(
    () => request({ ...CALL, method: 'PATCH', body: { on: true } }),
    async () => ifHolds(await request(CALL), { on: true })
  )
const lamp = (on: boolean) => () => ({ on, name: 'Porch' })

beforeEach(() => signInAs())

describe.each([
  ['a broken connection', away],
  ["a proxy's error page", () => new Response('<h1>Gateway timeout</h1>', { status: 504 })],
  ['half a reply', () => new Response('{"on":')],
])('after %s', (_, lost) => {
  test('a change that is there has succeeded', async () => {
    fakeServer({ 'PATCH /lamp': lost, 'GET /lamp': lamp(true) })
    expect(await switchOn()).toEqual({ on: true, name: 'Porch' })
  })

  test('a change that is not there has failed', async () => {
    fakeServer({ 'PATCH /lamp': lost, 'GET /lamp': lamp(false) })
    expect(await switchOn().catch(describeUnsaved)).toBe(
      'Not saved. No answer came, and so far the server does not have this change.'
    )
  })

  test('nothing is claimed when the state cannot be read', async () => {
    fakeServer({ 'PATCH /lamp': lost, 'GET /lamp': away })
    expect(await switchOn().catch(describeUnsaved)).toMatch(/^No answer .* not known whether/)
  })
})

describe('after a timeout', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test.each([
    ['a change that is there has succeeded', true, { on: true, name: 'Porch' }],
    ['one that is not may still be made', false, expect.stringMatching(/^No answer .* not known/)],
  ])('%s', async (_, on, expected) => {
    fakeServer({ 'PATCH /lamp': neverAnswers, 'GET /lamp': lamp(on) })
    const outcome = switchOn().catch(describeUnsaved)
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)
    expect(await outcome).toEqual(expected)
  })
})

test("the server's own answer needs no second look", async () => {
  const server = fakeServer({ 'PATCH /lamp': lamp(true) })
  await switchOn()
  server.routes['PATCH /lamp'] = () => refusal(507, 'storage_full')
  await expect(switchOn()).rejects.toMatchObject({ code: 'storage_full' })
  expect(server.calls('GET /lamp')).toEqual([])
})
