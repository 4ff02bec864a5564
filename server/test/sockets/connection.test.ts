import {
  APP_SOCKET_PATH,
  DEVICE_SOCKET_PATH,
  MAX_SOCKET_MESSAGE_BYTES,
  SOCKET_UNAUTHORIZED,
} from '@homecam/protocol'
import { expect, test } from 'vitest'
import {
  ACCESS_TOKEN_LIFETIME_MS,
  MAX_MESSAGES_BEFORE_HELLO,
  MAX_SOCKETS_PER_CALLER,
  SOCKET_MESSAGE_RATE,
} from '../../src/limits'
import { connectApp, dial } from '../support/socket'
import { startStage } from '../support/stage'

async function connected() {
  const stage = await startStage()
  const owner = await stage.signUp()
  return { stage, owner, app: await connectApp(stage, owner) }
}

test('each socket takes only its own kind of token, and no signal before it', async () => {
  const { stage, owner } = await connected()
  const { secret, streamRoomId } = await stage.pair(owner)
  for (const [path, message] of [
    [APP_SOCKET_PATH, { type: 'hello', token: secret }],
    [DEVICE_SOCKET_PATH, { type: 'hello', token: owner.accessToken }],
    [
      APP_SOCKET_PATH,
      { type: 'signal', roomId: streamRoomId, peerId: 'peer-id-1', signal: { kind: 'bye' } },
    ],
  ]) {
    const client = await dial(stage, path)
    client.send(message)
    expect(await client.closeCode).toBe(SOCKET_UNAUTHORIZED)
  }
})

test('an open socket outlives its access token, which opens no new one', async () => {
  const { stage, owner, app } = await connected()
  await stage.pass(ACCESS_TOKEN_LIFETIME_MS)
  expect(await app.drain()).toEqual([])
  const late = await dial(stage, APP_SOCKET_PATH)
  late.send({ type: 'hello', token: owner.accessToken })
  expect(await late.closeCode).toBe(SOCKET_UNAUTHORIZED)
})

test('a malformed message gets its cause, and the socket goes on', async () => {
  const { app } = await connected()
  app.socket.send('{')
  app.send({ type: 'signal', roomId: 'room', peerId: '!' })
  expect(await app.drain()).toEqual([
    { type: 'error', message: 'The message is not JSON' },
    { type: 'error', message: expect.stringMatching(/^peerId: /) },
  ])
})

test('an unknown path is refused', async () => {
  await expect(dial(await startStage(), '/other')).rejects.toThrow('404')
})

test('a message over the size limit closes the socket', async () => {
  const { app } = await connected()
  app.socket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1))
  expect(await app.closeCode).toBe(1009)
})

test('the message rate is limited for each window', async () => {
  const { stage, app } = await connected()
  for (let window = 0; window < 2; window++) {
    await stage.pass(SOCKET_MESSAGE_RATE.windowMs)
    for (let i = 0; i < SOCKET_MESSAGE_RATE.limit; i++) app.send({ type: 'ping' })
    for (let i = 0; i < SOCKET_MESSAGE_RATE.limit; i++) await app.next()
  }
  app.send({ type: 'ping' })
  expect(await app.closeCode).toBe(1008)
})

test('only a few messages may come before the hello', async () => {
  const stranger = await dial(await startStage(), APP_SOCKET_PATH)
  for (let i = 0; i < MAX_MESSAGES_BEFORE_HELLO; i++) await stranger.drain()
  stranger.send({ type: 'ping' })
  expect(await stranger.closeCode).toBe(1008)
})

test('a sign-in with too many sockets loses its oldest', async () => {
  const { stage, owner, app } = await connected()
  for (let i = 1; i < MAX_SOCKETS_PER_CALLER; i++) await connectApp(stage, owner)
  expect(await app.drain()).toEqual([])
  await connectApp(stage, owner)
  expect(await app.closeCode).toBe(1006)
})
