import { MAX_THUMBNAIL_BYTES } from '@homecam/protocol'
import express, { Router, type Request, type RequestHandler } from 'express'
import { authenticateUser } from '../accounts/sessions'
import type { Context } from '../context'
import { authenticateDevice, requireOwnDevice } from '../devices/devices'
import { MAX_JSON_BYTES } from '../limits'
import { Refusal } from '../refusal'
import type { Route } from './route'
import { routes } from './routes'
import { guessThrottles } from './throttles'

const anyType = () => true
const readJson = express.json({ limit: MAX_JSON_BYTES, type: anyType })
const readUpload = express.raw({ limit: MAX_THUMBNAIL_BYTES, type: anyType })

/** Mounts the route table. A caller is checked before any of the body is read. */
export function api(context: Context) {
  const router = Router()
  const throttles = guessThrottles()
  for (const route of routes) {
    router[route.method](
      route.path,
      admit(context, route),
      route.upload ? readUpload : readJson,
      route.guessable ? throttles : [],
      answer(context, route)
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
  return requireOwnDevice(context, session.userId, String(request.params.id))
}

function answer(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    const body = checkBody(route, request.body ?? {})
    const reply = await route.handle(context, { caller: response.locals.caller, body })
    if (reply === undefined) response.status(204).end()
    else if (Buffer.isBuffer(reply)) response.type('jpeg').send(reply)
    else response.json(reply)
  }
}

function checkBody(route: Route, body: unknown) {
  const result = route.body?.safeParse(body)
  if (!result?.error) return result?.data
  const { path, message } = result.error.issues[0]!
  throw new Refusal(400, 'invalid_input', message, path.join('.') || null)
}
