import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import { text } from 'node:stream/consumers'

/** For what `fetch` cannot do: set `Host`, choose the sender's address, or trust an authority. */
export async function rawRequest(url: string, { body, ...options }: any = {}) {
  const client = url.startsWith('https:') ? https : http
  const [response] = await once(
    client.request(url, { agent: false, ...options }).end(JSON.stringify(body)),
    'response'
  )
  const certificate = response.socket.getPeerCertificate?.()
  const { statusCode: status, headers } = response
  return { status, headers, certificate, body: await text(response) }
}
