import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { MAX_THUMBNAIL_BYTES } from '@homecam/protocol'
import express, { Router, type Request, type RequestHandler } from 'express'
import type { z } from 'zod'
import { authenticateUser } from '../accounts/sessions'
import { requireOwnAlert } from '../alerts/list'
import { requireOwnClip } from '../clips/download'
import type { Context } from '../context'
import { authenticateDevice, requireOwnDevice } from '../devices/devices'
import { MAX_EVENT_BYTES, MAX_JSON_BYTES } from '../limits'
import { Refusal } from '../refusal'
import type { UnderWay } from '../under-way'
import { liftBodyDeadline } from './body-deadline'
import type { Route } from './route'
import { routes } from './routes'
import type { Senders } from './senders'
import { routeThrottles } from './throttles'

const anyType = () => true
const readers = {
  json: express.json({ limit: MAX_JSON_BYTES, type: anyType }),
  jsonWithPicture: express.json({ limit: MAX_EVENT_BYTES, type: anyType }),
  jpeg: express.raw({ limit: MAX_THUMBNAIL_BYTES, type: anyType }),
  stream: liftBodyDeadline,
}
const ownerChecks = {
  owner: requireOwnDevice,
  alertOwner: requireOwnAlert,
  clipOwner: requireOwnClip,
}

/** Mounts the route table. A caller is checked before any of the body is read. */
export function api(context: Context, senders: Senders, underWay: UnderWay) {
  const router = Router()
  const throttles = routeThrottles(context, senders)
  for (const route of routes) {
    router[route.method](
      route.path,
      underWay.track(admit(context, route)),
      readers[route.format ?? 'json'],
      route.throttle ? throttles[route.throttle] : [],
      underWay.track(answer(context, route))
    )
  }
  return router
}

function admit(context: Context, route: Route): RequestHandler {
  return async (request, response, next) => {
    response.set('Cache-Control', 'no-store')
    response.locals.caller = await identify(context, route, request)
    next()
  }
}

async function identify(context: Context, { access }: Route, request: Request) {
  if (access === 'anyone') return undefined
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  if (access === 'device') return authenticateDevice(context, token)
  const session = await authenticateUser(context, token)
  if (access === 'user') return session
  return ownerChecks[access](context, session.userId, String(request.params.id))
}

function answer(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    const body = check(route.body, request.body ?? {})
    const filled = Object.entries(request.query).filter(([, value]) => value !== '')
    const query = check(route.query, Object.fromEntries(filled))
    const { caller } = response.locals
    const reply = await route.handle(context, { caller, body, query, request })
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

function check(schema: z.ZodType | undefined, input: unknown) {
  const result = schema?.safeParse(input)
  if (!result?.error) return result?.data
  const { path, message } = result.error.issues[0]!
  throw new Refusal(400, 'invalid_input', message, path.join('.') || null)
}
