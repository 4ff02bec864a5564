import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { LOOPBACK } from '../support/ports'

/** Stands in for ntfy until this process ends, and notes the topic of each message. */
export async function startNtfy() {
  const topics: string[] = []
  const server = createServer((request, response) => {
    json(request).then(
      (message) => {
        topics.push((message as { topic: string }).topic)
        response.end()
      },
      () => response.destroy()
    )
  })
  await once(server.listen(0, LOOPBACK).unref(), 'listening')
  return { url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`, topics }
}
