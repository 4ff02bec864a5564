import { on, once } from 'node:events'
import { APP_SOCKET_PATH, DEVICE_SOCKET_PATH } from '@homecam/protocol'
import { expect } from 'vitest'
import { WebSocket } from 'ws'

export async function dial(stage, path, options = {}) {
  const socket = new WebSocket(stage.server.url + path, options)
  const messages = on(socket, 'message')
  const closeCode = new Promise((resolve) => socket.on('close', resolve))
  await once(socket, 'open')
  const client = {
    socket,
    closeCode,
    send: (message) => socket.send(JSON.stringify(message)),
    next: async () => JSON.parse((await messages.next()).value[0]),
    /** All that has arrived unread. The pong proves that nothing else is on its way. */
    async drain() {
      client.send({ type: 'ping' })
      const unread: any[] = []
      for (let next = await client.next(); next.type !== 'pong'; next = await client.next()) {
        unread.push(next)
      }
      return unread
    },
  }
  return client
}

export const connectApp = (stage, session) => greet(stage, APP_SOCKET_PATH, session.accessToken)

export async function connectDevice(stage, device) {
  const client = await greet(stage, DEVICE_SOCKET_PATH, device.secret)
  const { type, ...config } = await client.next()
  expect(type).toBe('config')
  return { ...client, config }
}

async function greet(stage, path, token) {
  const client = await dial(stage, path)
  client.send({ type: 'hello', token })
  expect(await client.next()).toMatchObject({ type: 'ready' })
  return client
}
