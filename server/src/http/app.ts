import { isDiskFull } from '@homecam/protocol/disk'
import express, { type ErrorRequestHandler, type RequestHandler } from 'express'
import type { UnderWay } from '../base/concurrency'
import { notFound, Refusal, StorageOutage } from '../base/errors'
import type { Context } from '../context'
import { REQUEST_RATE } from '../limits'
import { api } from './api'
import { bodyDeadline } from './body-deadline'
import { originGuard } from './origins'
import { securityHeaders } from './security-headers'
import type { Senders } from './senders'
import { senderThrottle } from './throttles'
import { webApp } from './web-app'

/** What requests and socket dials are both judged by. */
export interface Gate {
  senders: Senders
  /** Sites whose pages may call the server, whatever `Host` says. */
  origins: string[]
}

export function createApp(
  context: Context,
  { senders, origins }: Gate,
  underWay: UnderWay,
  webRoot?: string
) {
  const app = express()
    .use(dateHeader(context), bodyDeadline, securityHeaders(), originGuard(origins))
    .use(senderThrottle(senders, REQUEST_RATE))
  if (webRoot) {
    app.get('/', (_, response) => response.redirect('/app/')).use('/app', webApp(webRoot))
  }
  return app
    .use(api(context, senders, underWay))
    .use((_request, _response, next) => next(notFound('route')))
    .use(replyWithError(context))
}

/** Devices take the time from it, so it comes from the clock that dates their alerts. */
function dateHeader({ now }: Context): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Date', new Date(now()).toUTCString())
    next()
  }
}

function replyWithError({ log }: Context): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error)
    const refusal = toRefusal(error)
    if (isDiskFull(error)) log.error({ err: error }, 'The disk is full. Make room on it')
    else if (refusal.status >= 500) log.error({ err: error }, 'A request failed')
    response.status(refusal.status).json(refusal)
  }
}

/** Express's own messages are not passed on, since they may quote a body with a password. */
function toRefusal(error: { status?: number; type?: string; limit?: number }) {
  if (error instanceof Refusal) return error
  if (isDiskFull(error)) {
    return new Refusal(507, 'storage_full', "The server's disk is full. Make room on it.")
  }
  if (error instanceof StorageOutage) {
    const message = 'The server cannot reach its storage. Try again later.'
    return new Refusal(503, 'storage_unavailable', message)
  }
  if (error.type === 'entity.too.large') {
    return new Refusal(413, 'too_large', `The body is larger than ${error.limit} bytes`)
  }
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'invalid_input', 'The body is not a JSON object')
  }
  if (error.status && error.status < 500) {
    return new Refusal(error.status, 'invalid_input', 'The request is malformed')
  }
  return new Refusal(500, 'server_error', 'The server failed. Its log has the cause.')
}
