import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import { callServer } from '../../src/api/call'

async function* chunks() {
  yield Buffer.from('front ')
  yield Buffer.from('door')
}

test.each([
  ['a stream', () => Readable.from(chunks())],
  ['a generator', chunks],
])('a clip that is %s is sent as its bytes', async (_, body) => {
  const receipt = { clipId: randomUUID() }
  let received = ''
  const server = createServer(async (request, response) => {
    received = await text(request)
    response.end(JSON.stringify(receipt))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const query = { id: randomUUID(), channel: 0 }
  expect(await callServer(url, 'uploadClip', { query, body: body() })).toEqual(receipt)
  expect(received).toBe('front door')
})
