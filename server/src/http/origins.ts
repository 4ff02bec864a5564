import type { IncomingMessage } from 'node:http'
import type { RequestHandler } from 'express'
import { Refusal } from '../refusal'

/** Only browsers must send an origin, and they cannot forge it. */
export function isForeign({ headers: { origin, host } }: IncomingMessage, allowed: string[]) {
  if (origin === undefined || allowed.includes(origin)) return false
  if (!URL.canParse(origin)) return true
  const { protocol, host: originHost } = new URL(origin)
  const own = `${protocol}//${host}`
  return !URL.canParse(own) || new URL(own).host !== originHost
}

export function originGuard(allowed: string[]): RequestHandler {
  return (request, response, next) => {
    if (isForeign(request, allowed)) {
      throw new Refusal(403, 'foreign_origin', 'Requests from other sites are refused')
    }
    const { origin } = request.headers
    if (origin === undefined || !allowed.includes(origin)) return next()
    response.vary('Origin').set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Headers': 'Authorization, Content-Type',
      'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    })
    if (request.method === 'OPTIONS') response.status(204).end()
    else next()
  }
}
