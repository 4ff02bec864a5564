import express, { type ErrorRequestHandler } from 'express'
import helmet from 'helmet'
import type { Context } from '../context'
import { notFound, Refusal } from '../refusal'
import { api } from './api'
import { originGuard } from './origins'
import { requestThrottle } from './throttles'
import { webApp } from './web-app'

export interface AppOptions {
  /** The folder of the web build, served under /app. */
  webRoot?: string
  /** Sites besides the server's own whose pages may call it. */
  allowedOrigins?: string[]
}

export function createApp(context: Context, { webRoot, allowedOrigins = [] }: AppOptions) {
  const app = express().use(securityHeaders(), originGuard(allowedOrigins), requestThrottle())
  if (webRoot) {
    app.get('/', (_, response) => response.redirect('/app/')).use('/app', webApp(webRoot))
  }
  return app
    .use(api(context))
    .use((_request, _response, next) => next(notFound('route')))
    .use(replyWithError(context))
}

/** Leaves out what breaks a page at a plain-HTTP home address, or is ignored there. */
function securityHeaders() {
  const local = ["'self'", 'blob:', 'data:']
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: local,
        mediaSrc: local,
        fontSrc: local,
        connectSrc: [...local, ...crashReportOrigins()],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  })
}

/** A web build made with the same variable sends its crash reports there. */
function crashReportOrigins() {
  const dsn = process.env.SENTRY_DSN ?? ''
  return URL.canParse(dsn) ? [new URL(dsn).origin] : []
}

function replyWithError({ log }: Context): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error)
    const refusal = toRefusal(error)
    if (refusal.status >= 500) log.error({ err: error }, 'A request failed')
    response.status(refusal.status).json(refusal)
  }
}

/** Express's own messages are not passed on, since they may quote a body with a password. */
function toRefusal(error: { status?: number; type?: string; limit?: number }) {
  if (error instanceof Refusal) return error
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
