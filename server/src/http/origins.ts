import type { IncomingMessage } from 'node:http'
import { isIP } from 'node:net'
import { isHomeNetworkHost } from '@homecam/protocol'
import type { RequestHandler } from 'express'
import { Refusal } from '../base/errors'

/** Only browsers must send an origin, and they cannot forge it. */
export function originRefusal({ headers: { origin, host } }: IncomingMessage, allowed: string[]) {
  if (origin === undefined || allowed.includes(origin)) return undefined
  const page = URL.canParse(origin) ? new URL(origin) : undefined
  const own = `${page?.protocol}//${host}`
  if (!page || !URL.canParse(own) || new URL(own).host !== page.host) {
    return foreign('Requests from other sites are refused')
  }
  // Anyone can point a name of their own at this server, but cannot then show its certificate.
  if (page.protocol !== 'https:' && isInternetName(page.hostname)) {
    return foreign('Under this name, use HTTPS or give the address with --allow-origin')
  }
  return undefined
}

export function originGuard(allowed: string[]): RequestHandler {
  return (request, response, next) => {
    const refusal = originRefusal(request, allowed)
    if (refusal) throw refusal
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

/** Neither an IP address nor a name that only a home network gives out. */
export function isInternetName(hostname: string) {
  return !isIP(hostname.replace(/^\[|\]$/g, '')) && !isHomeNetworkHost(hostname)
}

function foreign(message: string) {
  return new Refusal(403, 'foreign_origin', message)
}
