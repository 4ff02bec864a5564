import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { type Endpoint, type EndpointName, endpoints, MAX_THUMBNAIL_BYTES } from '@homecam/protocol'
import express, { Router, type Request, type RequestHandler } from 'express'
import { z } from 'zod'
import { authenticateUser } from '../accounts/sessions'
import { requireOwnAlert } from '../alerts/list'
import type { UnderWay } from '../base/concurrency'
import { parseInput } from '../base/errors'
import { requireOwnClip } from '../clips/download'
import type { Context } from '../context'
import { authenticateDevice, requireOwnDevice } from '../devices/devices'
import { MAX_EVENT_BYTES, MAX_JSON_BYTES } from '../limits'
import { liftBodyDeadline } from './body-deadline'
import { handlers } from './handlers'
import type { Senders } from './senders'
import { endpointThrottles } from './throttles'

const ownerChecks = {
  owner: requireOwnDevice,
  alertOwner: requireOwnAlert,
  clipOwner: requireOwnClip,
}

const jpegSchema = z.custom(
  (body) => Buffer.isBuffer(body) && body.toString('hex', 0, 3) === 'ffd8ff',
  'The body is not a JPEG'
)

/** Mounts the table of endpoints. A caller is checked before any of the body is read. */
export function api(context: Context, senders: Senders, underWay: UnderWay) {
  const router = Router()
  const throttles = endpointThrottles(context, senders)
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint = endpoints[name]
    router[endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>](
      endpoint.path,
      underWay.track(admit(context, endpoint)),
      bodyReader(endpoint),
      throttles[name] ?? [],
      underWay.track(answer(context, name))
    )
  }
  return router
}

function admit(context: Context, endpoint: Endpoint): RequestHandler {
  return async (request, response, next) => {
    response.set('Cache-Control', 'no-store')
    response.locals.caller = await identify(context, endpoint, request)
    next()
  }
}

async function identify(context: Context, { access }: Endpoint, request: Request) {
  if (access === 'anyone') return undefined
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  if (access === 'device') return authenticateDevice(context, token)
  const session = await authenticateUser(context, token)
  if (access === 'user') return session
  return ownerChecks[access](context, session.userId, String(request.params.id))
}

function bodyReader(endpoint: Endpoint) {
  const type = () => true
  if (endpoint.upload === 'clip') return liftBodyDeadline
  if (endpoint.upload === 'jpeg') return express.raw({ limit: MAX_THUMBNAIL_BYTES, type })
  const limit = endpoint === endpoints.sendEvent ? MAX_EVENT_BYTES : MAX_JSON_BYTES
  return express.json({ limit, type })
}

function answer(context: Context, name: EndpointName): RequestHandler {
  const endpoint: Endpoint = endpoints[name]
  const handle = handlers[name] as (context: Context, call: object) => unknown
  const bodySchema = endpoint.upload === 'jpeg' ? jpegSchema : endpoint.body
  return async (request, response) => {
    const body = bodySchema && parseInput(bodySchema, request.body ?? {})
    const filled = Object.entries(request.query).filter(([, value]) => value !== '')
    const query = endpoint.query && parseInput(endpoint.query, Object.fromEntries(filled))
    const reply = await handle(context, { caller: response.locals.caller, body, query, request })
    if (reply === undefined) response.status(204).end()
    else if (Buffer.isBuffer(reply)) response.type('jpeg').send(reply)
    else if (reply instanceof Readable)
      await pipeline(reply, response.type('bin')).catch(ignoreHangUp)
    else response.json(reply)
  }
}

function ignoreHangUp(error: NodeJS.ErrnoException) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error
}
