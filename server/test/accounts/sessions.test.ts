import { signOutToken } from '@homecam/protocol'
import { expect, test } from 'vitest'
import {
  ACCESS_TOKEN_LIFETIME_MS,
  REFRESH_REPEAT_WINDOW_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '../../src/limits'
import { PASSWORD, startHousehold, startStage } from '../support/stage'

async function signedIn() {
  const stage = await startStage()
  return {
    stage,
    first: await stage.signUp(),
    refresh: async ({ refreshToken }) => (await stage.post('/auth/refresh', { refreshToken })).body,
    works: async ({ accessToken: token }) =>
      (await stage.call('GET', '/devices', { token })).status === 200,
  }
}

test('an access token expires, and a refresh gives new tokens', async () => {
  const { stage, first, refresh, works } = await signedIn()
  await stage.pass(ACCESS_TOKEN_LIFETIME_MS)
  expect(await works(first)).toBe(false)
  const second = await refresh(first)
  expect(second.refreshToken).not.toBe(first.refreshToken)
  expect(await works(second)).toBe(true)
})

test('refreshes sent at once all get the same token', async () => {
  const { first, refresh, works } = await signedIn()
  const replies = await Promise.all([first, first, first].map(refresh))
  expect(new Set(replies.map(({ refreshToken }) => refreshToken)).size).toBe(1)
  expect(await works(await refresh(replies[0]))).toBe(true)
})

test('replies that were lost, even for days, sign nobody out', async () => {
  const { stage, first, refresh, works } = await signedIn()
  for (let day = 0; day < 3; day++) {
    await refresh(first)
    await stage.pass(24 * 60 * 60 * 1000)
  }
  expect(await works(await refresh(await refresh(first)))).toBe(true)
})

test('a replayed token ends its own sign-in and no other', async () => {
  const { stage, first, refresh, works } = await signedIn()
  const otherPhone = await stage.signIn(first)
  const third = await refresh(await refresh(first))
  expect(await refresh(first)).toMatchObject({ code: 'unauthorized' })
  expect(await refresh(third)).toMatchObject({ code: 'unauthorized' })
  expect([await works(third), await works(otherPhone)]).toEqual([false, true])
})

test('two holders of one token cannot both go on', async () => {
  const { stage, first, refresh, works } = await signedIn()
  const one = await refresh(first)
  await stage.pass(REFRESH_REPEAT_WINDOW_MS)
  const other = await refresh(first)
  expect(await refresh(one)).toMatchObject({ code: 'unauthorized' })
  expect(await works(other)).toBe(false)
})

test("an altered token is refused, and does not end the owner's sign-in", async () => {
  const { first, refresh, works } = await signedIn()
  for (const refreshToken of [first.refreshToken.replace('.0.', '.7.'), first.accessToken, 'ñ']) {
    expect(await refresh({ refreshToken })).not.toHaveProperty('accessToken')
  }
  expect(await works(first)).toBe(true)
})

test('signing out ends both tokens at once, and can be repeated', async () => {
  const { stage, first, refresh, works } = await signedIn()
  const signOut = () => stage.post('/auth/signout', { refreshToken: first.refreshToken })
  expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204])
  expect(await works(first)).toBe(false)
  expect(await refresh(first)).toMatchObject({ code: 'unauthorized' })
})

test('a sign-in that is never used ends', async () => {
  const { stage, first, refresh } = await signedIn()
  await stage.pass(SESSION_IDLE_LIFETIME_MS)
  expect(await refresh(first)).toMatchObject({ code: 'unauthorized' })
})

test('a sign-out token ends its sign-in, and does nothing else', async () => {
  const { stage, owner } = await startHousehold()
  const statusOf = async (path, refreshToken) => (await stage.post(path, { refreshToken })).status
  const token = signOutToken(owner.refreshToken)
  expect(await statusOf('/auth/refresh', token)).toBe(401)
  expect(await statusOf('/auth/signout', token.slice(0, -1))).toBe(401)
  expect((await stage.as(owner, 'GET', '/account')).status).toBe(200)
  expect(await statusOf('/auth/signout', token)).toBe(204)
  expect(await statusOf('/auth/refresh', owner.refreshToken)).toBe(401)
})

test("a token's status tells an ended sign-in from a deleted account", async () => {
  const { stage, owner } = await startHousehold()
  const other = await stage.signIn(owner)
  const ask = async ({ refreshToken }) => (await stage.post('/auth/status', { refreshToken })).body
  await stage.post('/auth/signout', other)
  expect([await ask(owner), await ask(other)]).toEqual([{ status: 'open' }, { status: 'ended' }])
  await stage.as(owner, 'DELETE', '/account', { password: PASSWORD })
  expect(await ask(owner)).toEqual({ status: 'erased' })
  expect(await ask({ refreshToken: `${owner.refreshToken}x` })).toMatchObject({
    code: 'unauthorized',
  })
})
